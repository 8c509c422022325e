/** What the tiles hold: the importer writes it and the style reads it. */
import type { Line } from './plane';

/** The geometry types, by their numbers in a vector tile. */
export const POINT = 1;
export const LINE = 2;
export const POLYGON = 3;

export const LAYER_GEOMETRY = {
  /** `kind`, a `LandKind`. */
  land: POLYGON,
  water: POLYGON,
  /** `kind`: river or stream. */
  waterways: LINE,
  /** Piers and bridge decks: ground above the water. */
  decks: POLYGON,
  /** `kind`, a `TrackKind`. */
  tracks: LINE,
  /** `kind`, a `RoadKind`; `level`, from `ROAD_LEVELS`; `ramp`; `oneway`. */
  roads: LINE,
  /** `kind`, a `RoadKind`; `name`. */
  road_names: LINE,
  /** `kind`, a `RoadKind`; `ref`. */
  road_refs: LINE,
  /** `ref`, the number of a highway's exit. */
  exits: POINT,
  /** `heightM`, and `baseM` where it starts above the ground. */
  buildings: POLYGON,
  /** `number`. */
  addresses: POINT,
  /** `kind`, a `PoiKind`; `name`. */
  pois: POINT,
  /** `kind`, a `SettlementKind`, water or park; `name`; `rank`, lowest first. */
  names: POINT,
} as const;
export type TileLayer = keyof typeof LAYER_GEOMETRY;

/** From the bottom up, as they are painted. */
export const LAND_KINDS = [
  'town',
  'industry',
  'campus',
  'rock',
  'grass',
  'park',
  'wood',
  'sand',
  'ice',
  'pitch',
] as const;
export type LandKind = (typeof LAND_KINDS)[number];

/** From the least to the most important. */
export const ROAD_KINDS = [
  'service',
  'street',
  'tertiary',
  'secondary',
  'primary',
  'trunk',
  'motorway',
] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];

export const ROAD_LEVELS = { tunnel: -1, surface: 0, bridge: 1 };

export type TrackKind = 'path' | 'pedestrian' | 'rail' | 'ferry' | 'runway' | 'taxiway' | 'pier';
export type SettlementKind = 'city' | 'town' | 'village' | 'district';

export type Properties = Record<string, string | number | boolean | undefined>;

/** How an element is drawn, apart from where. */
export interface Drawing {
  layer: TileLayer;
  minZoom: number;
  properties: Properties;
}

/** A point is one line of one point, and a polygon is its rings. */
export type Geometry = Line[];
