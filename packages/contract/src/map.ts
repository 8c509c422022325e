/** The map's files, and the names in them that the app builds its own layers on. */
import type {
  BusinessCategory,
  BusinessStatus,
  HazardType,
  RoadWarningType,
} from '@driver-alert/core';

export const MAP_THEMES = ['day', 'night'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

export const MAP_PATHS = {
  style: (theme: MapTheme) => `/map/${theme}.json`,
  /** Holds the region's id, so that a tile can be cached for good. */
  tile: (regionId: string, z: number | string, x: number | string, y: number | string) =>
    `/map/tiles/${regionId}/${z}/${x}/${y}`,
  /** MapLibre adds `.json` or `.png`, after `@2x` on a dense screen. */
  sprite: '/map/sprite',
  font: '/map/font.ttf',
};

/** Tiles of this zoom hold every detail, and closer views are drawn from them. */
export const MAX_TILE_ZOOM = 14;

/** The `text-font` of every label. */
export const MAP_FONT = 'Inter Medium';

export const MAP_LAYERS = {
  /** A route goes just below this one: under the labels, and where no building can hide it. */
  aboveRoute: 'house-numbers',
  /** The map's own restaurants and shops, for the layer toggles to hide. */
  food: 'poi-food',
  businesses: 'poi-shops',
} as const;

/** The sprite's images, made for an `icon-size` of 1. Anchor each at its centre unless noted. */
export const MAP_IMAGES = {
  /** A pin: anchor it at the bottom. */
  hazard: (type: HazardType) => `hazard-${type}`,
  warning: (type: RoadWarningType) => `warning-${type}`,
  business: (category: BusinessCategory, status: BusinessStatus) =>
    `business-${category}-${status}`,
  /** A white pill for dark text, which stretches with `icon-text-fit: both`. */
  priceTag: 'price-tag',
  /** Points north. */
  car: 'car',
  position: 'position',
  /** A pin: anchor it at the bottom. */
  destination: 'destination',
} as const;
