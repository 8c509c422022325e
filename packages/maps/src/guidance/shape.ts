import { encodePolyline, type LatLng } from '@driver-alert/core';
import { flipOffsetM, positionAt, type Position } from '../graph/geometry';
import { startPointOf, UNITS_PER_DEGREE, type RoadNetwork } from '../graph/network';
import type { Leg } from './leg';

/** A route's line, with the index of the point at which each leg starts, and then of the last. */
export function drawShape(network: RoadNetwork, legs: readonly Leg[]) {
  const { lats, lngs, alongM } = network;
  const points: LatLng[] = [];
  const add = ({ lat, lng }: Position) =>
    points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });

  const pointIndices = [0];
  add(positionAt(network, legs[0]!.edge, legs[0]!.fromM));
  for (const { edge, fromM, toM } of legs) {
    const step = edge & 1 ? -1 : 1;
    const last = startPointOf(network, edge ^ 1);
    for (let point = startPointOf(network, edge) + step; point !== last; point += step) {
      const offsetM = flipOffsetM(network, edge, alongM[point]!);
      if (offsetM > fromM && offsetM < toM) add({ lat: lats[point]!, lng: lngs[point]! });
    }
    pointIndices.push(add(positionAt(network, edge, toM)) - 1);
  }
  return { polyline: encodePolyline(points), pointIndices };
}
