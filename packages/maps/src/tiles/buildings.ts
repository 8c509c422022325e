/** Buildings in 3-D, after https://wiki.openstreetmap.org/wiki/Simple_3D_Buildings. */
import { MAX_TILE_ZOOM } from '@driver-alert/contract';
import Flatbush from 'flatbush';
import { parseMeasure } from '../graph/tags/dimensions';
import type { Tags } from '../osm/elements';
import { isUnderground } from './areaTags';
import { areaOf, isInside, type Point } from './plane';
import type { StoredFeature } from './records';
import type { Drawing, Properties } from './schema';
import { tagTable } from './tagTable';

const LEVEL_M = 3.2;
/** More is a slip of the keyboard. */
const MAX_HEIGHT_M = 1000;
const ROOF_THICKNESS_M = 1;
const USUAL_HEIGHTS_M = { shed: 3, roof: 5, house: 6, block: 14, other: 8 };
/** Parts that cover this share of an outline are drawn in its place. Fewer stand on top of it. */
const MIN_COVERED_SHARE = 0.7;

const buildingKindOf = tagTable<keyof typeof USUAL_HEIGHTS_M>({
  shed: { building: 'garage garages shed hut kiosk carport greenhouse service' },
  roof: { building: 'roof' },
  house: { building: 'house detached semidetached_house terrace bungalow farm barn' },
  block: { building: 'apartments office hotel hospital church' },
  other: { building: '*', 'building:part': '*' },
});

const firstLikelyM = (...heightsM: number[]) => heightsM.find((m) => m > 0 && m <= MAX_HEIGHT_M);

export function buildingDrawing(tags: Tags): Drawing | undefined {
  const kind = buildingKindOf(tags);
  if (!kind || isUnderground(tags)) return undefined;
  const statedM = firstLikelyM(
    parseMeasure(tags.height),
    Number(tags['building:levels']) * LEVEL_M,
  );
  // Subway stations are often marked by their layer alone.
  if (statedM === undefined && Number(tags.layer) < 0) return undefined;
  const heightM = Math.ceil(statedM ?? USUAL_HEIGHTS_M[kind]);
  const baseM = firstLikelyM(
    parseMeasure(tags.min_height),
    Number(tags['building:min_level']) * LEVEL_M,
    kind === 'roof' ? heightM - ROOF_THICKNESS_M : 0,
  );
  const part = (tags['building:part'] ?? 'no') !== 'no' || undefined;
  return {
    layer: 'buildings',
    minZoom: MAX_TILE_ZOOM,
    properties: { heightM, baseM: baseM && baseM < heightM ? Math.floor(baseM) : undefined, part },
  };
}

export interface BuildingPart {
  anchor: Point;
  area: number;
}

/** Makes the test for an outline that its parts replace: drawn as well, it would hide their setbacks. */
export function replacedBy(parts: BuildingPart[]): (building: StoredFeature) => boolean {
  const index = new Flatbush(parts.length);
  for (const { anchor } of parts) index.add(...anchor);
  index.finish();
  return ({ box, geometry, propertiesJson }) => {
    const within = index.search(...box, (i) => isInside(parts[i]!.anchor, geometry));
    const covered = within.reduce((sum, i) => sum + parts[i]!.area, 0);
    return (
      covered > MIN_COVERED_SHARE * areaOf(geometry) &&
      !(JSON.parse(propertiesJson) as Properties).part
    );
  };
}
