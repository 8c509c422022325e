/**
 * Gives a hierarchy its weights. An arc weighs the least of its own turn, if it is one, and of its
 * lower triangles: the pairs of arcs that join its ends through a vertex below both. Rows are
 * worked from the bottom up, so that those pairs are final when they are read.
 */
import { lowerBound } from '../../graph/sorted';
import { findTurn, type TurnGraph } from '../../graph/turnGraph';
import { arcBetween, withAncestors, type Hierarchy } from './hierarchy';

/** The weight of what cannot be driven. Three of them still add up within 32 bits. */
export const UNREACHABLE = 2 ** 29;

/** From the start of a vertex through one of its turns: a whole number from 1 to `UNREACHABLE`. */
export type WeightOf = (vertex: number, turn: number) => number;

/** The weights of all arcs. */
export function customize(graph: TurnGraph, hierarchy: Hierarchy, weightOf: WeightOf): Int32Array {
  const { firstTurn, target } = graph;
  const { parent, firstArc, upper, firstBelow, belowArc, belowVertex } = hierarchy;
  const weights = new Int32Array(upper.length).fill(UNREACHABLE);
  for (let vertex = 0; vertex < parent.length; vertex++) {
    for (let turn = firstTurn[vertex]!; turn < firstTurn[vertex + 1]!; turn++) {
      if (target[turn] === vertex) continue;
      weights[arcBetween(hierarchy, vertex, target[turn]!)] = weightOf(vertex, turn);
    }
  }

  const least = new Int32Array(parent.length);
  for (let row = 0; row < 2 * parent.length; row++) {
    const end = firstArc[row + 1]!;
    for (let arc = firstArc[row]!; arc < end; arc++) least[upper[arc]!] = weights[arc]!;
    for (let i = firstBelow[row ^ 1]!; i < firstBelow[(row ^ 1) + 1]!; i++) {
      const toLower = weights[belowArc[i]!]!;
      const lowerRow = 2 * belowVertex[i]! + (row & 1);
      const first = firstArc[lowerRow]!;
      for (let arc = firstArc[lowerRow + 1]! - 1; arc >= first && upper[arc]! > row >> 1; arc--) {
        least[upper[arc]!] = Math.min(least[upper[arc]!]!, toLower + weights[arc]!);
      }
    }
    for (let arc = firstArc[row]!; arc < end; arc++) weights[arc] = least[upper[arc]!]!;
  }
  return weights;
}

/** Partial customization: it reweighs only the arcs that a change can have reached. */
export class Recustomizer {
  private readonly isStale: Uint8Array;
  /** By vertex: the weight between it and the vertex whose row is being worked. */
  private readonly toLower: Int32Array;

  constructor(
    private readonly graph: TurnGraph,
    private readonly hierarchy: Hierarchy,
  ) {
    this.isStale = new Uint8Array(hierarchy.upper.length);
    this.toLower = new Int32Array(hierarchy.parent.length).fill(UNREACHABLE);
  }

  /** Makes `weights` what `customize` would give, after the turns of some vertices have changed. */
  update(weights: Int32Array, changed: Iterable<number>, weightOf: WeightOf): void {
    const { firstTurn, target } = this.graph;
    const lowerEnds = [];
    for (const vertex of changed) {
      for (const next of target.subarray(firstTurn[vertex], firstTurn[vertex + 1])) {
        if (next === vertex) continue;
        this.isStale[arcBetween(this.hierarchy, vertex, next)] = 1;
        lowerEnds.push(Math.min(vertex, next));
      }
    }
    for (const vertex of withAncestors(this.hierarchy, lowerEnds)) {
      this.reweighRow(weights, 2 * vertex, weightOf);
      this.reweighRow(weights, 2 * vertex + 1, weightOf);
    }
  }

  private reweighRow(weights: Int32Array, row: number, weightOf: WeightOf): void {
    const { graph, isStale, toLower } = this;
    const { firstArc, upper, firstBelow, belowArc, belowVertex } = this.hierarchy;
    if (!isStale.subarray(firstArc[row], firstArc[row + 1]).includes(1)) return;
    const vertex = row >> 1;
    const [belowFrom, belowTo] = [firstBelow[row ^ 1]!, firstBelow[(row ^ 1) + 1]!];
    const lowest = belowFrom < belowTo ? belowVertex[belowFrom]! : vertex;
    for (let i = belowFrom; i < belowTo; i++) toLower[belowVertex[i]!] = weights[belowArc[i]!]!;

    for (let arc = firstArc[row]!; arc < firstArc[row + 1]!; arc++) {
      if (!isStale[arc]) continue;
      isStale[arc] = 0;
      const from = row & 1 ? upper[arc]! : vertex;
      const turn = findTurn(graph, from, row & 1 ? vertex : upper[arc]!);
      let weight = turn < 0 ? UNREACHABLE : weightOf(from, turn);
      const above = 2 * upper[arc]! + (row & 1);
      let i = lowerBound(belowVertex, lowest, firstBelow[above]!, firstBelow[above + 1]!);
      for (; belowVertex[i]! < vertex; i++) {
        weight = Math.min(weight, toLower[belowVertex[i]!]! + weights[belowArc[i]!]!);
      }
      if (weight !== weights[arc]) this.spread(weights, row, arc, Math.min(weight, weights[arc]!));
      weights[arc] = weight;
    }
    for (let i = belowFrom; i < belowTo; i++) toLower[belowVertex[i]!] = UNREACHABLE;
  }

  /** Marks the arcs whose best triangle held this arc before its change, or does after it. */
  private spread(weights: Int32Array, row: number, arc: number, lesserWeight: number): void {
    const { hierarchy, isStale } = this;
    const { firstArc, upper } = hierarchy;
    for (let other = firstArc[row ^ 1]!; other < firstArc[(row ^ 1) + 1]!; other++) {
      if (upper[other] === upper[arc]) continue;
      const top =
        row & 1
          ? arcBetween(hierarchy, upper[arc]!, upper[other]!)
          : arcBetween(hierarchy, upper[other]!, upper[arc]!);
      if (lesserWeight + weights[other]! <= weights[top]!) isStale[top] = 1;
    }
  }
}
