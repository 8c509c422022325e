import { angleBetweenDeg, distanceBetweenM, nearestWithin, type LatLng } from '../geo';
import type { Sighting } from './kinds';

export const MERGE_DISTANCE_M = 150;

/** Enough to cover every carriageway within the merge distance, and a bound on a hazard's size. */
const MAX_OTHER_SIGHTINGS = 16;

/** Of the active hazards of a report's type, the one that it is a duplicate of. */
export function findDuplicate<Hazard extends LatLng>(
  report: LatLng,
  hazards: readonly Hazard[],
): Hazard | undefined {
  return nearestWithin(MERGE_DISTANCE_M, report, hazards);
}

/** A degree of heading weighs as a metre does. Having none differs from having one by the most. */
function difference(a: Sighting, b: Sighting): number {
  const headingGapDeg =
    a.headingDeg === null || b.headingDeg === null
      ? Number(a.headingDeg !== b.headingDeg) * 180
      : angleBetweenDeg(a.headingDeg, b.headingDeg);
  return distanceBetweenM(a, b) + headingGapDeg;
}

/** Past the limit, the sighting that is most like another gives way. */
export function withSighting(others: readonly Sighting[], added: Sighting): Sighting[] {
  const all = [...others, added];
  if (all.length <= MAX_OTHER_SIGHTINGS) return all;
  const novelty = all.map((sighting, index) =>
    Math.min(...all.slice(0, index).map((earlier) => difference(earlier, sighting))),
  );
  const leastNovel = novelty.lastIndexOf(Math.min(...novelty));
  return all.filter((_, index) => index !== leastNovel);
}

export function withoutSighting(others: readonly Sighting[], removed: Sighting): Sighting[] {
  const found = others.findIndex(
    ({ lat, lng, headingDeg }) =>
      lat === removed.lat && lng === removed.lng && headingDeg === removed.headingDeg,
  );
  return others.filter((_, index) => index !== found);
}
