/** A trip between spots in the middle of edges, put as a question to the hierarchy and back. */
import { lengthOfM } from '../graph/network';
import { TURN_ROUND_S } from '../graph/turnDelay';
import { findTurn, verticesOn } from '../graph/turnGraph';
import type { Leg } from '../guidance/leg';
import { Side, type Label, type Search } from './cch/search';
import { COST_PER_S } from './costs';
import type { Metric } from './metrics';
import type { Spot } from './snap';
import type { Roads } from './store';

export interface Path {
  /** In step with `legs`. */
  vertices: number[];
  legs: Leg[];
  cost: number;
  durationS: number;
  distanceM: number;
  /** Whether the car must first turn round where it is. */
  turnsRound: boolean;
}

/** A driver would rather go on for this much longer than turn round in the road. */
const RELUCTANCE_S = 150;
/** Farther from the road than this, a car has yet to join it and can do so either way. */
const ON_THE_ROAD_M = 30;

const turnsRoundAt = (start: Spot) =>
  start.isAgainstHeading === true && start.gapM <= ON_THE_ROAD_M;
const setOffCost = (start: Spot) => (turnsRoundAt(start) ? RELUCTANCE_S * COST_PER_S : 0);

/** Those that pass, or all of them if none does. */
function preferring(spots: Spot[], passes: (spot: Spot) => boolean): Spot[] {
  return spots.some(passes) ? spots.filter(passes) : spots;
}

/**
 * How many of a path's vertices come before its source. From the middle of an edge, the search
 * sets out at the vertices after it, so that it can come back round to that edge.
 */
export const countBeforeSource = (startOffsetM: number): number => (startOffsetM > 0 ? 1 : 0);

export class Trip {
  readonly sources: (Label & { start: Spot })[];
  readonly targets: (Label & { end: Spot })[];

  constructor(
    readonly roads: Pick<Roads, 'network' | 'graph'>,
    readonly metric: Metric,
    private readonly starts: Spot[],
    private readonly ends: Spot[],
  ) {
    // At a junction, a trip leaves by an edge that starts there and arrives by one that ends there.
    this.sources = preferring(
      starts,
      (spot) => spot.offsetM === 0 && spot.isAgainstHeading === null,
    )
      .flatMap((start) => this.sourcesAt(start))
      .sort((a, b) => a.cost - b.cost);
    this.targets = preferring(ends, (spot) => spot.offsetM > 0).flatMap((end) => {
      const cost = metric.costs.ofStretch(end.edge, 0, end.offsetM);
      return verticesOn(roads.graph, end.edge).map((vertex) => ({ vertex, cost, end }));
    });
  }

  bestPath(search: Search): Path | null {
    const direct = this.pathWithinOneEdge();
    const top = search.run(this.metric.weights, this.sources, this.targets);
    if (!top || (direct && direct.cost <= top.cost)) return direct;
    const before = search.trace(Side.source, top.vertex).reverse();
    const after = search.trace(Side.target, top.vertex);
    return this.pathThrough(before.concat(top.vertex, after), top.cost);
  }

  /** Takes the vertices from one of `sources` to one of `targets`. */
  pathThrough(searched: number[], cost: number): Path {
    const { firstVertex } = this.roads.graph;
    const { start } = this.sources.find(({ vertex }) => vertex === searched[0])!;
    const { end } = this.targets.find(({ vertex }) => vertex === searched.at(-1))!;
    const before = [firstVertex[start.edge]!].slice(0, countBeforeSource(start.offsetM));
    return this.measure(start, before.concat(searched), end, cost);
  }

  private sourcesAt(start: Spot) {
    const { firstVertex, firstTurn, target } = this.roads.graph;
    const vertex = firstVertex[start.edge]!;
    if (countBeforeSource(start.offsetM) === 0) return [{ vertex, cost: setOffCost(start), start }];
    const sources = [];
    for (let turn = firstTurn[vertex]!; turn < firstTurn[vertex + 1]!; turn++) {
      const cost = setOffCost(start) + this.metric.costs.ofLeaving(vertex, turn, start.offsetM);
      sources.push({ vertex: target[turn]!, cost, start });
    }
    return sources;
  }

  private pathWithinOneEdge(): Path | null {
    let best: Path | null = null;
    for (const start of this.starts) {
      const end = this.ends.find(({ edge }) => edge === start.edge);
      if (!end || end.offsetM < start.offsetM) continue;
      const cost =
        setOffCost(start) + this.metric.costs.ofStretch(start.edge, start.offsetM, end.offsetM);
      if (!best || cost < best.cost)
        best = this.measure(start, [this.roads.graph.firstVertex[start.edge]!], end, cost);
    }
    return best;
  }

  private measure(start: Spot, vertices: number[], end: Spot, cost: number): Path {
    const { network, graph } = this.roads;
    const { costs } = this.metric;
    const turnsRound = turnsRoundAt(start);
    const path: Path = { vertices, legs: [], cost, durationS: 0, distanceM: 0, turnsRound };
    for (let i = 0; i < vertices.length; i++) {
      const edge = graph.edgeOf[vertices[i]!]!;
      const isLast = i === vertices.length - 1;
      const fromM = i === 0 ? start.offsetM : 0;
      const toM = isLast ? end.offsetM : lengthOfM(network, edge);
      const delayS = costs.crashDelayS(edge, fromM, toM);
      let durationS = costs.drivingS(edge, fromM, toM) + delayS;
      if (i === 0 && turnsRound) durationS += TURN_ROUND_S;
      if (!isLast) durationS += graph.delayS[findTurn(graph, vertices[i]!, vertices[i + 1]!)]!;
      path.legs.push({ edge, fromM, toM, durationS, delayS });
      path.durationS += durationS;
      path.distanceM += toM - fromM;
    }
    return path;
  }
}
