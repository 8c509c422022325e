/**
 * The elimination-tree query. A shortest path climbs the hierarchy and then descends, and all that
 * a vertex can climb to are its ancestors. So each side relaxes the arcs of its ancestors in order,
 * with no priority queue, and the best path runs through the vertex where the two sum least.
 */
import { lowerBound } from '../../graph/sorted';
import { UNREACHABLE } from './customize';
import { withAncestors, type Hierarchy } from './hierarchy';

/** The two halves of a search. Each climbs by the rows of the side with its number. */
export const Side = { source: 0, target: 1 } as const;
export type Side = (typeof Side)[keyof typeof Side];

/** A vertex, with the cost between its start and one end of the trip. */
export interface Label {
  vertex: number;
  cost: number;
}

/** Holds one search at a time: each `run` forgets the last. */
export class Search {
  /** At 2 × vertex + side, as is `previous`: the neighbour that the cost came from, or -1. */
  private readonly costs: Int32Array;
  private readonly previous: Int32Array;
  private weights: Int32Array = new Int32Array();
  private visited: number[] = [];

  constructor(private readonly hierarchy: Hierarchy) {
    this.costs = new Int32Array(2 * hierarchy.parent.length).fill(UNREACHABLE);
    this.previous = new Int32Array(2 * hierarchy.parent.length);
  }

  /** The highest vertex of the best path, with that path's cost; null if none is under `limit`. */
  run(weights: Int32Array, sources: Label[], targets: Label[], limit = UNREACHABLE): Label | null {
    const { costs } = this;
    for (const vertex of this.visited) costs[2 * vertex] = costs[2 * vertex + 1] = UNREACHABLE;
    this.weights = weights;
    this.visited = withAncestors(this.hierarchy, [
      ...this.plant(sources, Side.source),
      ...this.plant(targets, Side.target),
    ]);

    const best = { vertex: -1, cost: limit };
    for (const vertex of this.visited) {
      if (this.costVia(vertex) < best.cost) best.cost = this.costVia((best.vertex = vertex));
      if (costs[2 * vertex]! < limit) this.climb(2 * vertex);
      if (costs[2 * vertex + 1]! < limit) this.climb(2 * vertex + 1);
    }
    return best.vertex < 0 ? null : best;
  }

  /**
   * The vertices that the search visited and that lie on a path of at most `limit`. Climbing gives
   * only upper bounds, so this goes back down the same vertices and makes both their costs exact.
   */
  settleWithin(limit: number): number[] {
    const within = [];
    // Every such path has a highest vertex, whose costs the climb has already made exact.
    let i = this.visited.findLastIndex((vertex) => this.costVia(vertex) <= limit);
    for (; i >= 0; i--) {
      const vertex = this.visited[i]!;
      const fromSource = this.descend(2 * vertex);
      if (fromSource <= limit && fromSource + this.descend(2 * vertex + 1) <= limit)
        within.push(vertex);
    }
    return within.reverse();
  }

  costOf(side: Side, vertex: number): number {
    return this.costs[2 * vertex + side]!;
  }

  costVia(vertex: number): number {
    return this.costs[2 * vertex]! + this.costs[2 * vertex + 1]!;
  }

  /** The other end of the arc by which a side reached a vertex; -1 at the side's own end. */
  previousOf(side: Side, vertex: number): number {
    return this.previous[2 * vertex + side]!;
  }

  /** The path's vertices from the one after `vertex` to a side's end, or to the first in `until`. */
  trace(side: Side, vertex: number, until?: { has(vertex: number): boolean }): number[] {
    const path: number[] = [];
    const ahead: Label[] = [];
    for (let near = this.labelOf(side, vertex)!; ;) {
      let far = ahead.pop() ?? this.labelOf(side, this.previousOf(side, near.vertex));
      if (!far) return path;
      for (let middle; (middle = this.split(side, near, far)); far = middle) ahead.push(far);
      path.push((near = far).vertex);
      if (until?.has(near.vertex)) return path;
    }
  }

  /**
   * The vertex on which the path is at `cost` from the start of `vertex`, toward a side's end.
   * Null if that is on the edge of the end itself, or beyond.
   */
  labelAway(side: Side, vertex: number, cost: number): Label | null {
    let near = this.labelOf(side, vertex)!;
    const wanted = near.cost - cost;
    let far: Label | null = near;
    while (far && far.cost > wanted)
      far = this.labelOf(side, this.previousOf(side, (near = far).vertex));
    for (let middle; far && (middle = this.split(side, near, far));) {
      if (middle.cost > wanted) near = middle;
      else far = middle;
    }
    // A label stands at the start of its vertex.
    return side === Side.source ? far : far && near;
  }

  /** Passes a vertex's cost up the arcs of one of its rows. */
  private climb(row: number): void {
    const { costs, previous, weights } = this;
    const { firstArc, upper } = this.hierarchy;
    const base = costs[row]!;
    for (let arc = firstArc[row]!, end = firstArc[row + 1]!; arc < end; arc++) {
      const at = (upper[arc]! << 1) | (row & 1);
      const cost = (base + weights[arc]!) | 0;
      if (cost >= costs[at]!) continue;
      costs[at] = cost;
      previous[at] = row >> 1;
    }
  }

  /** Takes a vertex's cost from the vertices above it where that is less, and gives it. */
  private descend(at: number): number {
    const { costs, previous, weights } = this;
    const { firstArc, upper } = this.hierarchy;
    let least = costs[at]!;
    for (let arc = firstArc[at ^ 1]!, end = firstArc[(at ^ 1) + 1]!; arc < end; arc++) {
      const cost = (costs[(upper[arc]! << 1) | (at & 1)]! + weights[arc]!) | 0;
      if (cost >= least) continue;
      least = cost;
      previous[at] = upper[arc]!;
    }
    return (costs[at] = least);
  }

  private labelOf(side: Side, vertex: number): Label | null {
    return vertex < 0 ? null : { vertex, cost: this.costOf(side, vertex) };
  }

  private plant(labels: Label[], side: Side): number[] {
    return labels.map(({ vertex, cost }) => {
      this.costs[2 * vertex + side] = Math.min(cost, this.costOf(side, vertex));
      this.previous[2 * vertex + side] = -1;
      return vertex;
    });
  }

  /**
   * The third vertex of the triangle that gave an arc its weight; null where the arc is a turn.
   * It tends to rank high, so the scan starts at the top.
   */
  private split(side: Side, near: Label, far: Label): Label | null {
    const { weights } = this;
    const { firstBelow, belowArc, belowVertex } = this.hierarchy;
    const nearAt = 2 * near.vertex + side;
    const farAt = 2 * far.vertex + (side ^ 1);
    const nearFirst = firstBelow[nearAt]!;
    const farFirst = firstBelow[farAt]!;
    let i = firstBelow[nearAt + 1]! - 1;
    let j = firstBelow[farAt + 1]! - 1;
    if (i < nearFirst || j < farFirst) return null;
    if (near.vertex > far.vertex) i = lowerBound(belowVertex, belowVertex[j]!, nearFirst, i);
    else j = lowerBound(belowVertex, belowVertex[i]!, farFirst, j);
    while (i >= nearFirst && j >= farFirst) {
      const vertex = belowVertex[i]!;
      if (vertex > belowVertex[j]!) i--;
      else if (vertex < belowVertex[j]!) j--;
      else {
        const cost = near.cost - weights[belowArc[i--]!]!;
        if (cost - weights[belowArc[j--]!]! === far.cost) return { vertex, cost };
      }
    }
    return null;
  }
}
