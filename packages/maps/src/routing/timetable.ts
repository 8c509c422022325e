/** Which conditions of time ("Mo-Fr 07:00-09:00") the turns depend on, and when those hold. */
import { MINUTE_MS, SECOND_MS } from '@driver-alert/core';
import { LRUCache } from 'lru-cache';
import { carriagewayOf, type RoadNetwork } from '../graph/network';
import { isTimed } from '../graph/tags/access';
import type { Clock } from '../graph/tags/conditional';
import { findTurn, type TurnGraph } from '../graph/turnGraph';
import { createOpenCheck } from '../osm/openingHours';
import type { Locality } from '../region/part';
import type { Path } from './path';
import type { Roads } from './store';

const KEPT_VERDICTS = 10_000;
/** A ban must not catch a driver who takes half as long again as planned, and a little more. */
const LATE_FACTOR = 1.5;
const LATE_MARGIN_S = 60;
/** Signs give their hours in fives of minutes. */
const SAMPLE_MS = 5 * MINUTE_MS;

function conditionsOn(network: RoadNetwork, graph: TurnGraph, vertex: number, turn: number) {
  const before = carriagewayOf(network, graph.edgeOf[vertex]!)!.rules;
  const after = carriagewayOf(network, graph.edgeOf[graph.target[turn]!]!)!.rules;
  const own = graph.rules[turn];
  if (!own && !before.some(isTimed) && !after.some(isTimed)) return [];
  return [...before, ...(own ?? []), ...after]
    .flatMap((rule) => rule.exceptions)
    .flatMap((exception) => exception.conditions);
}

export function findTimedVertices(network: RoadNetwork, graph: TurnGraph): Roads['timedVertices'] {
  const found = new Map<string, Set<number>>();
  for (let vertex = 0; vertex < graph.edgeOf.length; vertex++) {
    for (let turn = graph.firstTurn[vertex]!; turn < graph.firstTurn[vertex + 1]!; turn++) {
      for (const condition of conditionsOn(network, graph, vertex, turn)) {
        found.set(condition, (found.get(condition) ?? new Set<number>()).add(vertex));
      }
    }
  }
  return [...found].map(([condition, vertices]) => [condition, [...vertices]]);
}

export function createTimetable({ network, graph, timedVertices }: Roads, locality: Locality) {
  const timed = new Set(timedVertices.flatMap(([, vertices]) => vertices));
  const isOpen = createOpenCheck(locality);
  const verdicts = new LRUCache<string, { holds: boolean | null }>({ max: KEPT_VERDICTS });

  function holdsAt(condition: string, timeMs: number): boolean | null {
    const key = `${Math.floor(timeMs / MINUTE_MS)} ${condition}`;
    if (!verdicts.has(key)) verdicts.set(key, { holds: isOpen(condition, timeMs) });
    return verdicts.get(key)!.holds;
  }

  function changesBetween(condition: string, fromMs: number, toMs: number): boolean {
    const atFirst = holdsAt(condition, fromMs);
    for (let timeMs = toMs; timeMs > fromMs; timeMs -= SAMPLE_MS) {
      if (holdsAt(condition, timeMs) !== atFirst) return true;
    }
    return false;
  }

  return {
    clockAt:
      (timeMs: number): Clock =>
      (condition) =>
        holdsAt(condition, timeMs),

    /** The conditions on a path's turns that may have changed by the time the car gets there. */
    changingAlong({ vertices, legs }: Path, departAtMs: number): string[] {
      const changing = [];
      let elapsedS = 0;
      for (let i = 0; timed.size > 0 && i < vertices.length - 1; i++) {
        elapsedS += legs[i]!.durationS;
        if (!timed.has(vertices[i]!)) continue;
        const turn = findTurn(graph, vertices[i]!, vertices[i + 1]!);
        const latestMs = departAtMs + (elapsedS * LATE_FACTOR + LATE_MARGIN_S) * SECOND_MS;
        for (const condition of conditionsOn(network, graph, vertices[i]!, turn)) {
          if (changesBetween(condition, departAtMs, latestMs)) changing.push(condition);
        }
      }
      return changing;
    },
  };
}
