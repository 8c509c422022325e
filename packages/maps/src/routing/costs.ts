/** What driving costs: its time, and steep penalties for what a trip may do only if it must. */
import { CRASH_DELAY_S, KPH_PER_MPS } from '@driver-alert/core';
import {
  carriagewayOf,
  endsAtTollPoint,
  lengthOfM,
  Trait,
  type RoadNetwork,
} from '../graph/network';
import { Access, strictestAccess } from '../graph/tags/access';
import type { Clock } from '../graph/tags/conditional';
import type { TurnGraph } from '../graph/turnGraph';
import { UNREACHABLE, type WeightOf } from './cch/customize';

export const COST_PER_S = 10;
/** A car on an avoided road goes far out of its way to leave it at the first chance. */
const AVOIDED_FACTOR = 200;
/**
 * For each step into stricter access, and more than any detour. So a restricted road is entered
 * only where a trip can't otherwise leave its start or reach its end.
 */
export const RESTRICTED_COST = 2 ** 23;

/** All that changes costs from one moment to the next. */
export interface Conditions {
  clock: Clock;
  /** By edge: where along it the crashes lie. */
  crashOffsetsM: ReadonlyMap<number, readonly number[]>;
}

/** The costs for trips that avoid one set of traits. */
export class Costs {
  constructor(
    private readonly network: RoadNetwork,
    private readonly graph: TurnGraph,
    private readonly conditions: Conditions,
    private readonly avoided: number,
  ) {}

  isAvoided(edge: number): boolean {
    return (this.network.traits[edge]! & this.avoided) !== 0;
  }

  accessTo(edge: number): Access {
    return strictestAccess(carriagewayOf(this.network, edge)!.rules, this.conditions.clock);
  }

  drivingS(edge: number, fromM: number, toM: number): number {
    return ((toM - fromM) * KPH_PER_MPS) / carriagewayOf(this.network, edge)!.speedKph;
  }

  /** Crashes on one edge share one queue. */
  crashDelayS(edge: number, fromM: number, toM: number): number {
    const offsetsM = this.conditions.crashOffsetsM.get(edge);
    return offsetsM?.some((offsetM) => offsetM >= fromM && offsetM <= toM) ? CRASH_DELAY_S : 0;
  }

  ofStretch(edge: number, fromM: number, toM: number): number {
    const timeS = this.drivingS(edge, fromM, toM) + this.crashDelayS(edge, fromM, toM);
    const cost = Math.round(timeS * COST_PER_S) * (this.isAvoided(edge) ? AVOIDED_FACTOR : 1);
    return Math.min(UNREACHABLE, cost);
  }

  /** From an offset on a vertex's edge to its end, and through one of its turns. */
  ofLeaving(vertex: number, turn: number, fromM: number): number {
    const edge = this.graph.edgeOf[vertex]!;
    const cost = this.ofStretch(edge, fromM, lengthOfM(this.network, edge));
    return Math.min(UNREACHABLE, Math.max(1, cost + this.ofTurn(edge, turn)));
  }

  readonly weightOf: WeightOf = (vertex, turn) => this.ofLeaving(vertex, turn, 0);

  /** How much stricter access gets at a turn from an edge: Infinity where it is closed. */
  stepsIntoRestricted(from: number, turn: number): number {
    const { rules, edgeOf, target } = this.graph;
    const passage = rules[turn] ? strictestAccess(rules[turn], this.conditions.clock) : Access.open;
    const access = Math.max(passage, this.accessTo(edgeOf[target[turn]!]!));
    return access === Access.closed ? Infinity : Math.max(0, access - this.accessTo(from));
  }

  private ofTurn(from: number, turn: number): number {
    const { network, graph } = this;
    const to = graph.edgeOf[graph.target[turn]!]!;
    const paysToll = this.avoided & Trait.toll && endsAtTollPoint(network, from);
    if ((paysToll || this.isAvoided(to)) && !this.isAvoided(from)) return Infinity;
    const penalty = this.stepsIntoRestricted(from, turn) * RESTRICTED_COST;
    return Math.round(graph.delayS[turn]! * COST_PER_S) + penalty;
  }
}

/** The costs of each combination of toggles, by its set of traits. */
export const costsByAvoided = (network: RoadNetwork, graph: TurnGraph, conditions: Conditions) =>
  [0, Trait.toll, Trait.highway, Trait.toll | Trait.highway].map(
    (avoided) => new Costs(network, graph, conditions, avoided),
  );
