/**
 * Ranks the edges by nested dissection. Inertial flow (Schild and Sommer, 2015) halves a cell by
 * lining its junctions up in four directions and taking the best minimum cut between the ends of a
 * line. The segments of a cut separate the edge-based graph too (Buchhold, Wagner, Zeitz and
 * Zündorf, "Customizable Contraction Hierarchies with Turn Costs", 2020), so their edges rank above
 * both halves, and the much larger turn graph never has to be cut itself.
 */
import { METRES_PER_LAT_UNIT, metresPerLngUnit } from '../../graph/geometry';
import { isDrivable, startPointOf, type RoadNetwork } from '../../graph/network';
import { groupByKey } from '../../graph/sorted';
import { MinCut } from './minCut';
import { findSkeleton, type Skeleton } from './skeleton';

const DIRECTIONS = [
  { east: 1, north: 0 },
  { east: 0, north: 1 },
  { east: 1, north: 1 },
  { east: 1, north: -1 },
];

function lineUp(network: RoadNetwork, junctions: Int32Array): Int32Array[] {
  const { firstArm, arms, lats, lngs } = network;
  const points = junctions.map((junction) => startPointOf(network, arms[firstArm[junction]!]!));
  const lngScale = metresPerLngUnit(lats[0] ?? 0) / METRES_PER_LAT_UNIT;
  const steps = 4 * junctions.length;
  return DIRECTIONS.map(({ east, north }) => {
    const along = points.map((point) => east * lngScale * lngs[point]! + north * lats[point]!);
    const least = along.reduce((a, b) => Math.min(a, b), Infinity);
    const span = along.reduce((a, b) => Math.max(a, b - least), 1);
    const keys = along.map((value) => ((value - least) / span) * steps);
    return groupByKey(keys, steps + 1).members.map((index) => junctions[index]!);
  });
}

/** The edges of the skeleton, from the highest rank down. A cell is the same range of each line. */
function dissect(skeleton: Skeleton, lines: Int32Array[]): number[] {
  const { firstArm, arms, startJunction, capacity } = skeleton;
  const size = lines[0]!.length;
  const minCut = new MinCut(skeleton);
  const isNear = new Uint8Array(firstArm.length - 1);
  const farSide = new Int32Array(size);
  const ranked: number[] = [];

  /** Ranks the segments that lead from these junctions to any that is not near. */
  function rankCut(from: number, to: number): void {
    const first = ranked.length;
    for (let i = from; i < to; i++) {
      const junction = lines[0]![i]!;
      for (let arm = firstArm[junction]!; arm < firstArm[junction + 1]!; arm++) {
        const edge = arms[arm]!;
        if (capacity[edge >> 1] === 0 || isNear[startJunction[edge ^ 1]!]) continue;
        capacity[edge >> 1] = 0;
        ranked.push(edge);
      }
    }
    // Edges that cross the same way need no shortcuts between them while the others stand.
    for (let i = ranked.length - 1; i >= first; i--) ranked.push(ranked[i]! ^ 1);
  }

  /** Moves the near junctions to the front, in their order. Gives where the far ones start. */
  function partition(line: Int32Array, from: number, to: number): number {
    let [near, far] = [from, 0];
    for (let i = from; i < to; i++) {
      if (isNear[line[i]!]) line[near++] = line[i]!;
      else farSide[far++] = line[i]!;
    }
    for (let i = 0; i < far; i++) line[near + i] = farSide[i]!;
    return near;
  }

  function halve(from: number, to: number): void {
    if (to - from === 1) {
      // All that a lone junction has left are loops, which lead back to itself.
      isNear[lines[0]![from]!] = 0;
      rankCut(from, to);
      return;
    }
    let best = Infinity;
    for (const line of lines) {
      const sparsity = minCut.cut(line, from, to, best);
      if (sparsity >= best) continue;
      best = sparsity;
      for (let i = from; i < to; i++) isNear[line[i]!] = Number(minCut.isOnSourceSide(line[i]!));
    }
    let middle = from;
    for (const line of lines) middle = partition(line, from, to);
    rankCut(from, middle);
    halve(from, middle);
    halve(middle, to);
  }

  if (size > 0) halve(0, size);
  return ranked;
}

/** Every drivable edge, from the least important to the most. */
export function orderEdges(network: RoadNetwork): Int32Array {
  const { skeleton, junctions, takenOut } = findSkeleton(network);
  const edges = takenOut.concat(dissect(skeleton, lineUp(network, junctions)).reverse());
  return new Int32Array(edges.filter((edge) => isDrivable(network, edge)));
}
