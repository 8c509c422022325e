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

const turnsRoundAt = (start: Spot) => start.isAgainstHeading && start.gapM <= ON_THE_ROAD_M;
const setOffCost = (start: Spot) => (turnsRoundAt(start) ? RELUCTANCE_S * COST_PER_S : 0);

export class Trip {
  /** The search sets out from the vertices after the start, so that it can come back round to it. */
  readonly sources: (Label & { start: Spot })[] = [];
  readonly targets: Label[] = [];

  constructor(
    readonly roads: Pick<Roads, 'network' | 'graph'>,
    readonly metric: Metric,
    private readonly starts: Spot[],
    private readonly ends: Spot[],
  ) {
    const { graph } = roads;
    const { costs } = metric;
    for (const start of starts) {
      const vertex = graph.firstVertex[start.edge]!;
      for (let turn = graph.firstTurn[vertex]!; turn < graph.firstTurn[vertex + 1]!; turn++) {
        const cost = setOffCost(start) + costs.ofLeaving(vertex, turn, start.offsetM);
        this.sources.push({ vertex: graph.target[turn]!, cost, start });
      }
    }
    this.sources.sort((a, b) => a.cost - b.cost);
    for (const { edge, offsetM } of ends) {
      // Never nothing, so that a trip to a junction does not go on into a road that starts there.
      const cost = Math.max(1, costs.ofStretch(edge, 0, offsetM));
      for (const vertex of verticesOn(graph, edge)) this.targets.push({ vertex, cost });
    }
  }

  bestPath(search: Search): Path | null {
    const direct = this.pathWithinOneEdge();
    const top = search.run(this.metric.weights, this.sources, this.targets, direct?.cost);
    if (!top) return direct;
    const before = search.trace(Side.source, top.vertex).reverse();
    const after = search.trace(Side.target, top.vertex);
    return this.pathThrough(before.concat(top.vertex, after), top.cost);
  }

  /** Takes the vertices from one of `sources` to one of `targets`. */
  pathThrough(vertices: number[], cost: number): Path {
    const { start } = this.sources.find(({ vertex }) => vertex === vertices[0])!;
    const end = this.ends.find(({ edge }) => edge === this.roads.graph.edgeOf[vertices.at(-1)!])!;
    return this.measure(start, vertices, end, cost);
  }

  private pathWithinOneEdge(): Path | null {
    let best: Path | null = null;
    for (const start of this.starts) {
      const end = this.ends.find(({ edge }) => edge === start.edge);
      if (!end || end.offsetM < start.offsetM) continue;
      const cost =
        setOffCost(start) + this.metric.costs.ofStretch(start.edge, start.offsetM, end.offsetM);
      if (!best || cost < best.cost) best = this.measure(start, [], end, cost);
    }
    return best;
  }

  private measure(start: Spot, onward: number[], end: Spot, cost: number): Path {
    const { network, graph } = this.roads;
    const { costs } = this.metric;
    const vertices = [graph.firstVertex[start.edge]!].concat(onward);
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
