import type { LatLng } from '../geo';
import { keysOf, type MapSymbol } from '../symbol';
import { DAY_MS, MINUTE_MS } from '../units';

/**
 * A new hazard type is one row here, and what drivers call it in `assistant/parse/hazardWords.ts`.
 * The contract, the sheet, the map and the voice follow.
 */
export const HAZARD_KINDS = {
  police: {
    label: 'Police',
    lifetimeMs: 60 * MINUTE_MS,
    color: '#1558D6',
    glyph:
      'M7 17v-5a5 5 0 0 1 10 0v5M5 17h14v4H5zM12 12v2M12 2v2M4.5 5l1.5 1.5M19.5 5L18 6.5M2 12h1.5M20.5 12H22',
  },
  hidden_police: {
    label: 'Hidden police',
    lifetimeMs: 60 * MINUTE_MS,
    color: '#3B3F9E',
    glyph:
      'M3 11h18M6 11l1.5-7L12 5.5 16.5 4l1.5 7M4 15h6.5v2a3.25 3.25 0 0 1-6.5 0zM13.5 15H20v2a3.25 3.25 0 0 1-6.5 0zM10.5 16h3',
  },
  mobile_camera: {
    label: 'Mobile camera',
    lifetimeMs: 60 * MINUTE_MS,
    color: '#00778A',
    glyph:
      'M6 3h12a1 1 0 0 1 1 1v9a1 1 0 0 1-1 1H6a1 1 0 0 1-1-1V4a1 1 0 0 1 1-1zM9.5 8.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M12 14v7M11 14l-4.5 7M13 14l4.5 7',
  },
  crash: {
    label: 'Crash',
    lifetimeMs: 120 * MINUTE_MS,
    color: '#D21F2B',
    glyph: 'M4 19v-4l2.5-5h11l2.5 5v4zM4 15h16M7 19v2M17 19v2M12 2v4M5.5 3.5L8 6.5M18.5 3.5L16 6.5',
  },
  pothole: {
    label: 'Pothole',
    lifetimeMs: 7 * DAY_MS,
    color: '#84542B',
    glyph: 'M2 13h4l1.5 5 3-1 2 3.5 4-2.5L18 13h4M12 3v8M9 8l3 3 3-3',
  },
  crime_scene: {
    label: 'Crime scene',
    lifetimeMs: 120 * MINUTE_MS,
    color: '#A3218E',
    glyph: 'M3 7h18v7H3zM10 7l-5 7M15.5 7l-5 7M21 7l-5 7M6 14v7M18 14v7M6 4v3M18 4v3',
  },
  road_hazard: {
    label: 'Road hazard',
    lifetimeMs: 7 * DAY_MS,
    color: '#C75300',
    glyph: 'M12 3.5L2.5 20h19zM12 10v4M12 17v.01',
  },
} as const satisfies Record<string, MapSymbol & { lifetimeMs: number }>;

export type HazardType = keyof typeof HAZARD_KINDS;
export const HAZARD_TYPES = keysOf(HAZARD_KINDS);

/** Where a driver saw a hazard, and which way the car was going, if it had a heading. */
export interface Sighting extends LatLng {
  headingDeg: number | null;
}

/** Fixed dangers, known from the map data before anyone has reported anything. */
export const ROAD_WARNING_KINDS = {
  speed_camera: {
    label: 'Speed camera',
    color: '#4A5261',
    glyph: 'M6 3h12v12H6zM9.5 9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M12 15v6M8 21h8',
  },
  level_crossing: {
    label: 'Railroad crossing',
    color: '#4A5261',
    glyph: 'M4 3l16 10M20 3L4 13M12 8v13M7 17v.01M17 17v.01M9 21h6',
  },
} as const satisfies Record<string, MapSymbol>;

export type RoadWarningType = keyof typeof ROAD_WARNING_KINDS;
export const ROAD_WARNING_TYPES = keysOf(ROAD_WARNING_KINDS);

export interface RoadWarning extends LatLng {
  id: string;
  type: RoadWarningType;
}
