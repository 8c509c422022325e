import { flipOffsetM, positionAt } from '../graph/geometry';
import { startPointOf, type RoadNetwork } from '../graph/network';
import type { Leg } from './leg';

const MAX_BYTES_PER_POINT = 12;
const SAME_POINT_M = 0.3;

/**
 * Writes an encoded polyline from the network's whole numbers. Core's `encodePolyline` gives the
 * same text, but its objects and strings take longer than the search for the route does.
 */
class PolylineWriter {
  lastIndex = -1;
  private readonly bytes: Buffer;
  private length = 0;
  private lat = 0;
  private lng = 0;

  constructor(maxPoints: number) {
    this.bytes = Buffer.allocUnsafe(maxPoints * MAX_BYTES_PER_POINT);
  }

  add(lat: number, lng: number): void {
    this.write(lat - this.lat);
    this.write(lng - this.lng);
    this.lat = lat;
    this.lng = lng;
    this.lastIndex++;
  }

  addAt(network: RoadNetwork, edge: number, offsetM: number): void {
    const { lat, lng } = positionAt(network, edge, offsetM);
    this.add(Math.round(lat), Math.round(lng));
  }

  toString(): string {
    return this.bytes.toString('latin1', 0, this.length);
  }

  private write(change: number): void {
    let bits = (change << 1) ^ (change >> 31);
    for (; bits >= 32; bits >>= 5) this.bytes[this.length++] = (32 | (bits & 31)) + 63;
    this.bytes[this.length++] = bits + 63;
  }
}

/** A route's line, with the index of the point at which each leg starts, and then of the last. */
export function drawShape(network: RoadNetwork, legs: readonly Leg[]) {
  const { firstPoint, lats, lngs, alongM } = network;
  const line = new PolylineWriter(
    legs.reduce((sum, { edge }) => sum + firstPoint[(edge >> 1) + 1]! - firstPoint[edge >> 1]!, 0),
  );
  const lastLeg = legs.at(-1);
  const pointIndices = [0];
  line.addAt(network, legs[0]!.edge, legs[0]!.fromM);
  for (const leg of legs) {
    const { edge, fromM, toM } = leg;
    const step = edge & 1 ? -1 : 1;
    const end = startPointOf(network, edge ^ 1);
    for (let point = startPointOf(network, edge) + step; point !== end; point += step) {
      const offsetM = flipOffsetM(network, edge, alongM[point]!);
      if (offsetM > fromM + SAME_POINT_M && offsetM < toM - SAME_POINT_M)
        line.add(lats[point]!, lngs[point]!);
    }
    if (leg === lastLeg) line.addAt(network, edge, toM);
    else line.add(lats[end]!, lngs[end]!);
    pointIndices.push(line.lastIndex);
  }
  return { polyline: line.toString(), pointIndices };
}
