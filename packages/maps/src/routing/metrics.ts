import type { TripOptions } from '@driver-alert/core';
import { Trait } from '../graph/network';
import type { Clock } from '../graph/tags/conditional';
import { verticesOn } from '../graph/turnGraph';
import { Recustomizer } from './cch/customize';
import { costsByAvoided, type Conditions, type Costs } from './costs';
import type { Roads } from './store';

export interface Metric {
  costs: Costs;
  /** Those of the hierarchy's arcs under these costs. */
  weights: Int32Array;
}

/** Keeps the four metrics in step with the hour and with the crashes. */
export class Metrics {
  private readonly verdicts = new Map<string, boolean | null>();
  private readonly conditions: Conditions = {
    clock: (condition) => this.verdicts.get(condition) ?? null,
    crashOffsetsM: new Map(),
  };
  private readonly metrics: Metric[];
  private readonly recustomizer: Recustomizer;

  constructor(private readonly roads: Roads) {
    const { network, graph, hierarchy, timedVertices } = roads;
    for (const [condition] of timedVertices) this.verdicts.set(condition, false);
    this.metrics = costsByAvoided(network, graph, this.conditions).map((costs, avoided) => ({
      costs,
      weights: roads.metrics[avoided]!,
    }));
    this.recustomizer = new Recustomizer(graph, hierarchy);
  }

  for({ avoidTolls, avoidHighways }: Pick<TripOptions, 'avoidTolls' | 'avoidHighways'>): Metric {
    return this.metrics[(avoidTolls ? Trait.toll : 0) | (avoidHighways ? Trait.highway : 0)]!;
  }

  setClock(clock: Clock): void {
    const changed = this.roads.timedVertices.filter(
      ([condition]) => clock(condition) !== this.verdicts.get(condition),
    );
    for (const [condition] of changed) this.verdicts.set(condition, clock(condition));
    this.reweigh(changed.flatMap(([, vertices]) => vertices));
  }

  setCrashOffsets(next: Conditions['crashOffsetsM']): void {
    const last = this.conditions.crashOffsetsM;
    this.conditions.crashOffsetsM = next;
    const edges = [...last.keys(), ...next.keys()].filter(
      (edge) => last.has(edge) !== next.has(edge),
    );
    this.reweigh(edges.flatMap((edge) => verticesOn(this.roads.graph, edge)));
  }

  private reweigh(vertices: number[]): void {
    if (vertices.length === 0) return;
    for (const { costs, weights } of this.metrics) {
      this.recustomizer.update(weights, vertices, costs.weightOf);
    }
  }
}
