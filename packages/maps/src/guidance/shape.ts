import { flipOffsetM, positionAt } from '../graph/geometry';
import { startPointOf, type RoadNetwork } from '../graph/network';
import type { Leg } from './leg';

const SAME_POINT_M = 0.3;
const MAX_BYTES_PER_POINT = 12;

/** Shared by all writers, since each is done before the next begins. */
const bytes = Buffer.alloc(16_384);

/**
 * Writes an encoded polyline from the network's whole numbers. Core's `encodePolyline` gives the
 * same text, but its objects and strings take as long as the search for the route does.
 */
class PolylineWriter {
  lastIndex = -1;
  private text = '';
  private length = 0;
  private lat = 0;
  private lng = 0;

  add(lat: number, lng: number): void {
    if (this.length + MAX_BYTES_PER_POINT > bytes.length) this.flush();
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

  /** The text so far. */
  flush(): string {
    this.text += bytes.toString('latin1', 0, this.length);
    this.length = 0;
    return this.text;
  }

  private write(change: number): void {
    let bits = (change << 1) ^ (change >> 31);
    for (; bits >= 32; bits >>= 5) bytes[this.length++] = (32 | (bits & 31)) + 63;
    bytes[this.length++] = bits + 63;
  }
}

/** A route's line, with the index of the point at which each leg starts, and then of the last. */
export function drawShape(network: RoadNetwork, legs: readonly Leg[]) {
  const { lats, lngs, alongM } = network;
  const line = new PolylineWriter();
  const pointIndices = [0];
  line.addAt(network, legs[0]!.edge, legs[0]!.fromM);
  for (let index = 0; index < legs.length; index++) {
    const { edge, fromM, toM } = legs[index]!;
    const isLast = index === legs.length - 1;
    const step = edge & 1 ? -1 : 1;
    const end = startPointOf(network, edge ^ 1);
    for (let point = startPointOf(network, edge) + step; point !== end; point += step) {
      if (index === 0 || isLast) {
        const offsetM = flipOffsetM(network, edge, alongM[point]!);
        if (offsetM < fromM + SAME_POINT_M || offsetM > toM - SAME_POINT_M) continue;
      }
      line.add(lats[point]!, lngs[point]!);
    }
    if (isLast) line.addAt(network, edge, toM);
    else line.add(lats[end]!, lngs[end]!);
    pointIndices.push(line.lastIndex);
  }
  return { polyline: line.flush(), pointIndices };
}
