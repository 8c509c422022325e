import { distanceBetweenM, pointAlong, type LatLng, type Path } from '@driver-alert/core';

const SPOTS_TRIED = 60;
/** How far a label keeps from each, as a share of the routes' extent. */
const CLEARANCE = { end: 0.22, other: 0.16 };

const keyOf = ({ from, to }: Path['segments'][number]) =>
  [from.lat, from.lng, to.lat, to.lng].join();

/** Evenly spaced points of a path, each with the key of the stretch of road that it lies on. */
function spotsOn(path: Path) {
  const stepM = path.lengthM / SPOTS_TRIED || 1;
  const spots: { point: LatLng; key: string }[] = [];
  for (const segment of path.segments) {
    while (spots.length * stepM <= segment.startM + segment.lengthM) {
      const { lat, lng } = pointAlong(path, spots.length * stepM);
      spots.push({ point: { lat, lng }, key: keyOf(segment) });
    }
  }
  return spots;
}

/**
 * Where each route's label goes: clear of both ends, the pins and the other labels, and
 * within that on a stretch that the route shares with the fewest others.
 */
export function labelSpots(paths: readonly Path[], pins: readonly LatLng[] = []): LatLng[] {
  const roads = paths.map(({ segments }) => new Set(segments.map(keyOf)));
  const spots = paths.map(spotsOn);
  const ends = paths.flatMap((path) => [pointAlong(path, 0), pointAlong(path, path.lengthM)]);
  const distancesM = (from: LatLng, to: LatLng[]) => to.map((each) => distanceBetweenM(from, each));
  const extentM = Math.max(...spots.flat().flatMap(({ point }) => distancesM(point, ends)));

  const placed: LatLng[] = [];
  for (const choices of spots) {
    const rated = choices.map(({ point, key }) => {
      const room = Math.min(
        Math.min(...distancesM(point, ends)) / CLEARANCE.end,
        Math.min(...distancesM(point, [...placed, ...pins])) / CLEARANCE.other,
      );
      const sharers = roads.filter((road) => road.has(key)).length;
      return { point, room, rank: room < extentM ? roads.length + 1 : sharers };
    });
    const best = rated.reduce((a, b) => ((a.rank - b.rank || b.room - a.room) <= 0 ? a : b));
    placed.push(best.point);
  }
  return placed;
}
