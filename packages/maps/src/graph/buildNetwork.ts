/** Cuts the collected ways into segments, at their ends, their landmarks and wherever they meet. */
import type { RoadCollector } from './collector';
import { bearingAroundDeg, flatDistanceM } from './geometry';
import type { RoadNetwork } from './network';
import { groupByKey, lowerBound } from './sorted';
import { markTraits } from './traits';

/** Rows of 2^13 units of latitude are about a kilometre tall. */
const ROW_BITS = 13;

/** Where the network's parts came from, for the relations that name them. */
export interface Provenance {
  /** By junction. */
  nodeIds: number[];
  /** By segment. Those of one way follow each other, in the way's order. */
  wayIds: Float64Array;
}

/** Ways that lie near each other come together, so that a route reads few places in memory. */
function sortByPlace({ ways, lats, lngs }: RoadCollector): void {
  const rowOf = ({ from }: { from: number }) => lats[from]! >> ROW_BITS;
  ways.sort((a, b) => rowOf(a) - rowOf(b) || lngs[a.from]! - lngs[b.from]!);
}

/** The junction at each of the collected nodes, or -1; and the node id of each junction. */
function findJunctions({ nodeIds, ways, landmarks }: RoadCollector) {
  const ends = ways.flatMap(({ from, to }) => [nodeIds[from]!, nodeIds[to - 1]!]);
  // A node is a junction if it comes twice in this list.
  const mentions = new Float64Array(nodeIds.concat(ends, [...landmarks.keys()])).sort();
  const sortedIds = mentions.filter((id, i) => id === mentions[i + 1] && id !== mentions[i + 2]);

  const ids: number[] = [];
  const numbers = new Int32Array(sortedIds.length).fill(-1);
  const junctionAt = new Int32Array(nodeIds.length).fill(-1);
  let segmentCount = -ways.length;
  for (const { from, to } of ways) {
    for (let at = from; at < to; at++) {
      const found = lowerBound(sortedIds, nodeIds[at]!, 0, sortedIds.length - 1);
      if (sortedIds[found] !== nodeIds[at]) continue;
      if (numbers[found]! < 0) numbers[found] = ids.push(nodeIds[at]!) - 1;
      junctionAt[at] = numbers[found]!;
      segmentCount++;
    }
  }
  return { ids, junctionAt, segmentCount };
}

function allocate(collected: RoadCollector, segmentCount: number) {
  // A junction inside a way ends one segment and starts the next, so its point is kept twice.
  const pointCount = collected.nodeIds.length + segmentCount - collected.ways.length;
  return {
    roads: collected.roads.values,
    names: collected.names.values,
    roadIndex: new Int32Array(segmentCount),
    nameIndex: new Int32Array(segmentCount),
    firstPoint: new Int32Array(segmentCount + 1),
    lengthM: new Float32Array(segmentCount),
    lats: new Int32Array(pointCount),
    lngs: new Int32Array(pointCount),
    alongM: new Float32Array(pointCount),
    startJunction: new Int32Array(2 * segmentCount),
    bearingDeg: new Float32Array(2 * segmentCount),
    waitS: new Uint16Array(2 * segmentCount),
    traits: new Uint8Array(2 * segmentCount),
  };
}

/** Makes the collected nodes from `first` to `last` the points and halts of a segment. */
function laySegment(
  { nodeIds, lats, lngs, halts }: RoadCollector,
  into: ReturnType<typeof allocate>,
  segment: number,
  first: number,
  last: number,
): void {
  let point = into.firstPoint[segment]!;
  let alongM = 0;
  for (let at = first; at <= last; at++, point++) {
    const lat = (into.lats[point] = lats[at]!);
    const lng = (into.lngs[point] = lngs[at]!);
    if (at > first) alongM += flatDistanceM(lat, lat - lats[at - 1]!, lng - lngs[at - 1]!);
    into.alongM[point] = alongM;

    // A halt at a junction counts for the edges that arrive there.
    const halt = halts.get(nodeIds[at]!);
    if (halt && at > first && halt.faces !== 'backward') into.waitS[2 * segment]! += halt.waitS;
    if (halt && at < last && halt.faces !== 'forward') into.waitS[2 * segment + 1]! += halt.waitS;
  }
  into.firstPoint[segment + 1] = point;
  into.lengthM[segment] = alongM;
}

export function buildNetwork(collected: RoadCollector) {
  sortByPlace(collected);
  const { ids, junctionAt, segmentCount } = findJunctions(collected);
  const parts = allocate(collected, segmentCount);
  const provenance: Provenance = { nodeIds: ids, wayIds: new Float64Array(segmentCount) };

  let segment = 0;
  for (const way of collected.ways) {
    for (let first = way.from, last = first + 1; last < way.to; last++) {
      if (junctionAt[last]! < 0) continue;
      provenance.wayIds[segment] = way.id;
      parts.roadIndex[segment] = way.roadIndex;
      parts.nameIndex[segment] = way.nameIndex;
      parts.startJunction[2 * segment] = junctionAt[first]!;
      parts.startJunction[2 * segment + 1] = junctionAt[last]!;
      laySegment(collected, parts, segment++, first, last);
      first = last;
    }
  }

  const { first: firstArm, members: arms } = groupByKey(parts.startJunction, ids.length);
  const network: RoadNetwork = { ...parts, firstArm, arms, landmarks: {} };
  ids.forEach((id, junction) => {
    if (collected.landmarks.has(id)) network.landmarks[junction] = collected.landmarks.get(id);
  });
  for (let edge = 0; edge < 2 * segmentCount; edge++) {
    network.bearingDeg[edge] = bearingAroundDeg(network, edge, 0);
  }
  markTraits(network);
  return { network, provenance };
}
