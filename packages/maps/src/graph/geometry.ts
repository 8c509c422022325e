/** Positions along the network's edges. Points lie so close that the earth between them is flat. */
import { METRES_PER_DEGREE, metresPerDegreeLng, type LatLng } from '@driver-alert/core';
import { lengthOfM, UNITS_PER_DEGREE, type RoadNetwork } from './network';
import { lowerBound } from './sorted';

/** In the network's units. */
export interface Position {
  lat: number;
  lng: number;
}

export const toPosition = ({ lat, lng }: LatLng): Position => ({
  lat: lat * UNITS_PER_DEGREE,
  lng: lng * UNITS_PER_DEGREE,
});

export const METRES_PER_LAT_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

export const metresPerLngUnit = (lat: number): number =>
  metresPerDegreeLng(lat / UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

export function flatDistanceM(lat: number, latSpan: number, lngSpan: number): number {
  return Math.sqrt((latSpan * METRES_PER_LAT_UNIT) ** 2 + (lngSpan * metresPerLngUnit(lat)) ** 2);
}

/** Clockwise from north, in [0, 360). */
export function flatBearingDeg(from: Position, to: Position): number {
  const eastM = (to.lng - from.lng) * metresPerLngUnit(from.lat);
  const northM = (to.lat - from.lat) * METRES_PER_LAT_UNIT;
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}

/** Turns a distance along an edge into one along its segment as drawn, or back. */
export const flipOffsetM = (network: RoadNetwork, edge: number, offsetM: number): number =>
  edge & 1 ? lengthOfM(network, edge) - offsetM : offsetM;

/** An offset beyond either end of the edge gives that end. */
export function positionAt(network: RoadNetwork, edge: number, offsetM: number): Position {
  const { firstPoint, alongM, lats, lngs } = network;
  const segment = edge >> 1;
  const atM = flipOffsetM(network, edge, offsetM);
  const next = lowerBound(alongM, atM, firstPoint[segment]! + 1, firstPoint[segment + 1]! - 1);
  const last = next - 1;
  const share = (atM - alongM[last]!) / (alongM[next]! - alongM[last]! || 1);
  const within = Math.max(0, Math.min(1, share));
  return {
    lat: lats[last]! + within * (lats[next]! - lats[last]!),
    lng: lngs[last]! + within * (lngs[next]! - lngs[last]!),
  };
}

/** Far enough to see past the kink that mappers draw at a junction, as a driver does. */
const BEARING_REACH_M = 18;

/** The way that an edge runs at an offset. */
export const bearingAroundDeg = (network: RoadNetwork, edge: number, offsetM: number): number =>
  flatBearingDeg(
    positionAt(network, edge, offsetM - BEARING_REACH_M),
    positionAt(network, edge, offsetM + BEARING_REACH_M),
  );
