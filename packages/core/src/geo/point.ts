import { computeDestinationPoint, earthRadius, getDistance, getGreatCircleBearing } from 'geolib';

export interface LatLng {
  lat: number;
  lng: number;
}

/** Along a meridian, on the sphere that geolib measures on. */
export const METRES_PER_DEGREE = (earthRadius * Math.PI) / 180;

const DISTANCE_ACCURACY_M = 0.01;

export const metresPerDegreeLng = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

const toGeolib = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });

export const distanceBetweenM = (from: LatLng, to: LatLng): number =>
  getDistance(toGeolib(from), toGeolib(to), DISTANCE_ACCURACY_M);

export const nearestWithin = <Point extends LatLng>(
  radiusM: number,
  from: LatLng,
  points: readonly Point[],
): Point | undefined =>
  points
    .map((point) => ({ point, distanceM: distanceBetweenM(from, point) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)[0]?.point;

/** Clockwise from north. Two equal points give 0. */
export const bearingBetweenDeg = (from: LatLng, to: LatLng): number =>
  getGreatCircleBearing(toGeolib(from), toGeolib(to));

export function movePoint(from: LatLng, distanceM: number, bearingDeg: number): LatLng {
  const to = computeDestinationPoint(toGeolib(from), distanceM, bearingDeg, earthRadius);
  return { lat: to.latitude, lng: to.longitude };
}

/** The turn from one heading to another, in [-180, 180): positive is to the right. */
export const turnAngleDeg = (fromDeg: number, toDeg: number): number =>
  ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;

export const angleBetweenDeg = (aDeg: number, bDeg: number): number =>
  Math.abs(turnAngleDeg(aDeg, bDeg));
