/**
 * The topology of a customizable contraction hierarchy (Dibbelt, Strasser and Wagner, 2016), in
 * the directed form of Buchhold et al. (2020). A vertex's number is its rank. There is an *arc*
 * from one vertex to another wherever a path joins them through lower vertices alone. No cost
 * plays a part, so every metric shares the hierarchy.
 *
 * An arc is kept at its lower end, in one of two *rows*: row 2v holds the arcs that lead up from v,
 * and row 2v + 1 those that come down to it. `row & 1` is called the row's *side*.
 */

import { groupByKey, lowerBound } from '../../graph/sorted';
import type { TurnGraph } from '../../graph/turnGraph';

export interface Hierarchy {
  /** By vertex, in the elimination tree; -1 for a root. An arc's upper end is an ancestor. */
  parent: Int32Array;

  /** The arcs of each row, by their upper ends in ascending order. */
  firstArc: Int32Array;
  upper: Int32Array;

  /** The same arcs as their upper ends see them, at 2 × upper + side, by ascending lower ends. */
  firstBelow: Int32Array;
  belowArc: Int32Array;
  belowVertex: Int32Array;
}

const rowBetween = (from: number, to: number) => (from < to ? 2 * from : 2 * to + 1);

/** The arc from one vertex to another, which must exist. */
export function arcBetween({ firstArc, upper }: Hierarchy, from: number, to: number): number {
  const row = rowBetween(from, to);
  return lowerBound(upper, Math.max(from, to), firstArc[row]!, firstArc[row + 1]!);
}

/** The upper end of each turn, and the turns of each row. */
function turnsByRow({ edgeOf, firstTurn, target }: TurnGraph) {
  const rows = new Int32Array(target.length);
  const upper = new Int32Array(target.length);
  for (let vertex = 0; vertex < edgeOf.length; vertex++) {
    for (let turn = firstTurn[vertex]!; turn < firstTurn[vertex + 1]!; turn++) {
      rows[turn] = rowBetween(vertex, target[turn]!);
      upper[turn] = Math.max(vertex, target[turn]!);
    }
  }
  return { upper, ...groupByKey(rows, 2 * edgeOf.length) };
}

/**
 * A row has its own turns, and whatever lies beyond each lower neighbour. A finished row waits at
 * one upper end after another, so that those neighbours are at hand with no list of them kept.
 */
function findArcs(graph: TurnGraph) {
  const rowCount = 2 * graph.edgeOf.length;
  const turns = turnsByRow(graph);
  const firstArc = new Int32Array(rowCount + 1);
  let upper = new Int32Array(rowCount);
  const lastSeenIn = new Int32Array(rowCount / 2).fill(-1);
  const firstWaiting = new Int32Array(rowCount).fill(-1);
  const nextWaiting = new Int32Array(rowCount);
  const waitsWith = new Int32Array(rowCount);

  function wait(row: number, arc: number): void {
    if (arc === firstArc[row + 1]) return;
    const at = 2 * upper[arc]! + (~row & 1);
    waitsWith[row] = arc;
    nextWaiting[row] = firstWaiting[at]!;
    firstWaiting[at] = row;
  }

  function add(row: number, vertex: number): void {
    if (lastSeenIn[vertex] === row) return;
    lastSeenIn[vertex] = row;
    upper[firstArc[row + 1]!++] = vertex;
  }

  for (let row = 0; row < rowCount; row++) {
    const start = (firstArc[row + 1] = firstArc[row]!);
    if (start + rowCount / 2 > upper.length) {
      const filled = upper;
      (upper = new Int32Array(2 * filled.length)).set(filled);
    }
    // A turn from a loop onto itself is on no shortest path.
    lastSeenIn[row >> 1] = row;
    for (let i = turns.first[row]!; i < turns.first[row + 1]!; i++) {
      add(row, turns.upper[turns.members[i]!]!);
    }
    for (let lower = firstWaiting[row]!, next; lower >= 0; lower = next) {
      const onward = lower ^ 1;
      for (let arc = firstArc[onward + 1]! - 1; arc >= firstArc[onward]!; arc--) {
        if (upper[arc]! <= row >> 1) break;
        add(row, upper[arc]!);
      }
      next = nextWaiting[lower]!;
      wait(lower, waitsWith[lower]! + 1);
    }
    if (firstArc[row + 1]! - start > 1) upper.subarray(start, firstArc[row + 1]).sort();
    wait(row, start);
  }
  return { firstArc, upper: upper.slice(0, firstArc[rowCount]) };
}

function viewFromAbove(firstArc: Int32Array, upper: Int32Array) {
  const keys = new Int32Array(upper.length);
  const lower = new Int32Array(upper.length);
  for (let row = 0; row < firstArc.length - 1; row++) {
    for (let arc = firstArc[row]!; arc < firstArc[row + 1]!; arc++) {
      keys[arc] = 2 * upper[arc]! + (row & 1);
      lower[arc] = row >> 1;
    }
  }
  const { first, members } = groupByKey(keys, firstArc.length - 1);
  return { firstBelow: first, belowArc: members, belowVertex: members.map((arc) => lower[arc]!) };
}

/** Liu's algorithm (1986): each vertex adopts the trees that hold its lower neighbours. */
function eliminationTree(firstBelow: Int32Array, belowVertex: Int32Array): Int32Array {
  const parent = new Int32Array(firstBelow.length >> 1).fill(-1);
  const ancestor = parent.slice();
  for (let vertex = 0; vertex < parent.length; vertex++) {
    for (let i = firstBelow[2 * vertex]!; i < firstBelow[2 * vertex + 2]!; i++) {
      for (let at = belowVertex[i]!, next; at >= 0 && at !== vertex; at = next) {
        next = ancestor[at]!;
        ancestor[at] = vertex;
        if (next < 0) parent[at] = vertex;
      }
    }
  }
  return parent;
}

export function contract(graph: TurnGraph): Hierarchy {
  const { firstArc, upper } = findArcs(graph);
  const below = viewFromAbove(firstArc, upper);
  return {
    parent: eliminationTree(below.firstBelow, below.belowVertex),
    firstArc,
    upper,
    ...below,
  };
}

/** Some vertices and all their ancestors, each once, in ascending order. */
export function withAncestors({ parent }: Hierarchy, vertices: number[]): number[] {
  // The lowest of the climbers takes a step, and two that meet go on as one.
  const climbers = vertices.toSorted((a, b) => b - a);
  const found: number[] = [];
  while (climbers.length > 0) {
    const vertex = climbers.pop()!;
    let at = climbers.length;
    if (at > 0 && climbers[at - 1] === vertex) continue;
    found.push(vertex);
    const next = parent[vertex]!;
    if (next < 0) continue;
    for (; at > 0 && climbers[at - 1]! < next; at--) climbers[at] = climbers[at - 1]!;
    climbers[at] = next;
  }
  return found;
}
