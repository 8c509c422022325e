import { bearingBetweenDeg, distanceBetweenM, movePoint, type LatLng } from '@driver-alert/core';

/** Goes `distanceM` from a point through those `ahead` of it, or as far as they lead. */
export function travel(from: LatLng, ahead: readonly LatLng[], distanceM: number) {
  let at = { lat: from.lat, lng: from.lng };
  let headingDeg: number | null = null;
  let leftM = distanceM;
  for (const [index, next] of ahead.entries()) {
    const legM = distanceBetweenM(at, next);
    if (legM === 0) continue;
    headingDeg = bearingBetweenDeg(at, next);
    if (legM > leftM) {
      return { at: movePoint(at, leftM, headingDeg), headingDeg, ahead: ahead.slice(index) };
    }
    at = { lat: next.lat, lng: next.lng };
    leftM -= legM;
  }
  return { at, headingDeg, ahead: [] };
}

/** The points of a path that lie ahead of a car on or beside it. */
export function aheadOn(path: readonly LatLng[], car: LatLng): LatLng[] {
  const detoursM = path.slice(1).map((to, index) => {
    const from = path[index] ?? to;
    return distanceBetweenM(from, car) + distanceBetweenM(car, to) - distanceBetweenM(from, to);
  });
  return path.slice(detoursM.indexOf(Math.min(...detoursM)) + 1);
}
