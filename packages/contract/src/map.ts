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
  /** Holds the region's id, so that no cache answers with a style that names the last one's tiles. */
  style: (regionId: string, theme: MapTheme) => `/map/styles/${regionId}/${theme}.json`,
  /** Holds the region's id, so that a tile can be cached for good. */
  tile: (regionId: string, z: number | string, x: number | string, y: number | string) =>
    `/map/tiles/${regionId}/${z}/${x}/${y}`,
  /** Its two files end in `.json` and `.png`. */
  sprite: (pixelRatio: number) => `/map/sprite${pixelRatio > 1 ? '@2x' : ''}`,
  /** A range holds 256 code points, as in `0-255`. */
  glyphs: (font: string, range: string) => `/map/glyphs/${font}/${range}`,
};

/** Tiles of this zoom hold every detail, and closer views are drawn from them. */
export const MAX_TILE_ZOOM = 14;

/** The `text-font` of every label. */
export const MAP_FONT = 'NotoSans';

export const MAP_LAYERS = {
  /** A route goes just below this one: over buildings and street names, under signs and towns. */
  aboveRoute: 'road-shields',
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
  /** The same in the route's blue, for white text. */
  chosenTag: 'chosen-tag',
  /** These two point north. */
  car: 'car',
  arrowHead: 'arrow-head',
  position: 'position',
  /** Shows nothing. Set along a line, it keeps the labels of lower layers off it. */
  clearance: 'clearance',
  /** A pin: anchor it at the bottom. */
  destination: 'destination',
} as const;
