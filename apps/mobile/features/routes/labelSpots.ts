import {
  distanceBetweenM,
  movePoint,
  pointAlong,
  type LatLng,
  type Path,
} from '@driver-alert/core';

const SPOTS_TRIED = 60;
/** Shares of the routes' extent. North is up, and a label is wider than it is tall. */
const CLEARANCE = { end: 0.22, beside: 0.24, above: 0.13 };
/** A pin's head stands about this far north of its point, by the same measure. */
const PIN_HEAD = 0.06;

const keyOf = ({ from, to }: Path['segments'][number]) =>
  [from.lat, from.lng, to.lat, to.lng].join();

/** The largest extent at which marks on these two points still stand apart. */
const roomBetween = (a: LatLng, b: LatLng) =>
  Math.max(
    distanceBetweenM(a, { lat: a.lat, lng: b.lng }) / CLEARANCE.beside,
    distanceBetweenM(a, { lat: b.lat, lng: a.lng }) / CLEARANCE.above,
  );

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
  const heads = pins.map((pin) => movePoint(pin, PIN_HEAD * extentM, 0));

  const placed: LatLng[] = [];
  for (const own of spots) {
    const choices = own.map(({ point, key }) => ({
      point,
      sharers: roads.filter((road) => road.has(key)).length,
    }));
    const rated = choices.map(({ point, sharers }) => {
      const room = Math.min(
        Math.min(...distancesM(point, ends)) / CLEARANCE.end,
        ...[...placed, ...heads].map((other) => roomBetween(point, other)),
      );
      if (room < extentM) return { point, rank: roads.length + 1, merit: room };
      // At a fork it would not be clear whose label it is.
      const moreShared = choices.filter((each) => each.sharers > sharers).map((each) => each.point);
      return {
        point,
        rank: sharers,
        merit: Math.min(...distancesM(point, [...ends, ...moreShared])),
      };
    });
    const best = rated.reduce((a, b) => ((a.rank - b.rank || b.merit - a.merit) <= 0 ? a : b));
    placed.push(best.point);
  }
  return placed;
}
