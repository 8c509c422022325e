/**
 * The smallest set of segments that parts the two ends of a cell, as a maximum flow. Each round is
 * one breadth-first search that augments along every path of its tree that still has room.
 */
import type { Skeleton } from './skeleton';

/** How much of a cell, at either end, is bound to its side. */
const TERMINAL_SHARE = 0.25;

const [UNREACHED, SOURCE, SINK] = [-1, -2, -3];

export class MinCut {
  /** By junction: the edge by which the search came to it, or one of the marks above. */
  private readonly cameBy: Int32Array;
  private readonly queue: Int32Array;
  /** By edge. That of an edge's reverse is its negative. */
  private readonly flow: Int8Array;
  private readonly flowing: number[] = [];

  /** The segments that leave a cell must have been cut, and so have no capacity. */
  constructor(private readonly skeleton: Skeleton) {
    this.cameBy = new Int32Array(skeleton.firstArm.length - 1);
    this.queue = new Int32Array(skeleton.firstArm.length - 1);
    this.flow = new Int8Array(skeleton.arms.length);
  }

  /**
   * Cuts the cell whose junctions are `line[from]` up to `line[to]`, in order along some direction.
   * Gives the cut's capacity for each junction of its smaller side, or Infinity as soon as that
   * cannot be under `toBeat`.
   */
  cut(line: Int32Array, from: number, to: number, toBeat: number): number {
    const { cameBy, queue, flow, flowing } = this;
    const { firstArm, arms, startJunction, capacity } = this.skeleton;
    const size = to - from;
    const terminals = Math.max(1, Math.floor(size * TERMINAL_SHARE));
    for (let i = 0; i < size; i++) {
      cameBy[line[from + i]!] = i < terminals ? SOURCE : i < size - terminals ? UNREACHED : SINK;
    }
    let frontier = 0;
    for (let i = from; i < from + terminals; i++) {
      if (this.facesOutward(line[i]!)) queue[frontier++] = line[i]!;
    }
    while (flowing.length > 0) flow[flowing.pop()!] = 0;

    for (let total = 0; total < (toBeat * size) / 2;) {
      const before = total;
      let reached = frontier;
      for (let i = 0; i < reached; i++) {
        const junction = queue[i]!;
        for (let arm = firstArm[junction]!; arm < firstArm[junction + 1]!; arm++) {
          const edge = arms[arm]!;
          if (flow[edge] === capacity[edge >> 1]) continue;
          const next = startJunction[edge ^ 1]!;
          if (cameBy[next] === SINK) total += this.augment(edge);
          else if (cameBy[next] === UNREACHED) cameBy[(queue[reached++] = next)] = edge;
        }
      }
      const near = terminals + reached - frontier;
      if (total === before) return total / Math.min(near, size - near);
      for (let i = frontier; i < reached; i++) cameBy[queue[i]!] = UNREACHED;
    }
    return Infinity;
  }

  /** After a cut that was completed. */
  isOnSourceSide(junction: number): boolean {
    return this.cameBy[junction] !== UNREACHED && this.cameBy[junction] !== SINK;
  }

  /** Whether a source has a neighbour that is none. No round needs to look at the others. */
  private facesOutward(junction: number): boolean {
    const { firstArm, arms, startJunction } = this.skeleton;
    for (let arm = firstArm[junction]!; arm < firstArm[junction + 1]!; arm++) {
      if (this.cameBy[startJunction[arms[arm]! ^ 1]!] !== SOURCE) return true;
    }
    return false;
  }

  private augment(lastEdge: number): number {
    const { cameBy, flow } = this;
    const { startJunction, capacity } = this.skeleton;
    let room = capacity[lastEdge >> 1]! - flow[lastEdge]!;
    for (let edge = lastEdge; edge >= 0 && room > 0; edge = cameBy[startJunction[edge]!]!) {
      room = Math.min(room, capacity[edge >> 1]! - flow[edge]!);
    }
    for (let edge = lastEdge; edge >= 0 && room > 0; edge = cameBy[startJunction[edge]!]!) {
      flow[edge]! += room;
      flow[edge ^ 1]! -= room;
      this.flowing.push(edge, edge ^ 1);
    }
    return room;
  }
}
