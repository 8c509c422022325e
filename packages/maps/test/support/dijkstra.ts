/** The oracle of the hierarchy: plain Dijkstra on the turn graph, under the same costs. */
import fc from 'fast-check';
import FlatQueue from 'flatqueue';
import { expect } from 'vitest';
import { lengthOfM } from '../../src/graph/network';
import { findTurn, verticesOn } from '../../src/graph/turnGraph';
import { customize, UNREACHABLE } from '../../src/routing/cch/customize';
import { Search } from '../../src/routing/cch/search';
import { Metrics } from '../../src/routing/metrics';
import { Trip } from '../../src/routing/path';
import { loadRoads } from '../../src/routing/store';

const TOGGLES = [false, true].flatMap((avoidTolls) =>
  [false, true].map((avoidHighways) => ({ avoidTolls, avoidHighways })),
);

/** The cost from a spot to the start of every vertex. */
function dijkstra({ edgeOf, firstVertex, firstTurn, target }, costs, start) {
  const least = new Float64Array(edgeOf.length).fill(UNREACHABLE);
  const queue = new FlatQueue();
  function leave(vertex, cost, fromM) {
    for (let turn = firstTurn[vertex]; turn < firstTurn[vertex + 1]; turn++) {
      const next = cost + costs.ofLeaving(vertex, turn, fromM);
      if (next < least[target[turn]]) queue.push(target[turn], (least[target[turn]] = next));
    }
  }
  leave(firstVertex[start.edge], 0, start.offsetM);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const vertex = queue.pop();
    if (cost === least[vertex]) leave(vertex, cost, 0);
  }
  return least;
}

const lastCost = (costs, end) => costs.ofStretch(end.edge, 0, end.offsetM);

function leastCost(graph, costs, least, start, end) {
  const options = verticesOn(graph, end.edge).map((vertex) => least[vertex] + lastCost(costs, end));
  if (start.edge === end.edge && start.offsetM <= end.offsetM) {
    options.push(costs.ofStretch(end.edge, start.offsetM, end.offsetM));
  }
  return Math.min(...options) < UNREACHABLE ? Math.min(...options) : null;
}

/** Adds a path up turn by turn, so a path that is no walk of the graph fails. */
function walkedCost(graph, costs, { vertices, legs }, end) {
  return vertices.slice(1).reduce(
    (sum, next, i) => {
      const turn = findTurn(graph, vertices[i], next);
      return turn < 0 ? NaN : sum + costs.ofLeaving(vertices[i], turn, legs[i].fromM);
    },
    lastCost(costs, end),
  );
}

/**
 * Holds random trips against the oracle under all four metrics: as imported, with crashes on those
 * very trips and all timed rules in force, and with half of the crashes lifted again. Gives the
 * number of trips that had a route.
 */
export function expectSameAsDijkstra(dir, { startCount, endCount }) {
  const roads = loadRoads(dir);
  const { network, graph, hierarchy } = roads;
  const metrics = new Metrics(roads);
  const search = new Search(hierarchy);
  const draws = fc.noBias(fc.tuple(fc.nat(graph.edgeOf.length - 1), fc.nat(100)));
  const ends = fc.sample(draws, { numRuns: endCount, seed: 1 }).map(([vertex, percent]) => {
    const edge = graph.edgeOf[vertex];
    return { edge, offsetM: lengthOfM(network, edge) * (percent / 100) };
  });

  const busy = new Map();
  let routed = 0;
  function compare() {
    for (const metric of TOGGLES.map((toggles) => metrics.for(toggles))) {
      const fresh = customize(graph, hierarchy, metric.costs.weightOf);
      expect(fresh.findIndex((weight, arc) => weight !== metric.weights[arc])).toBe(-1);
      for (const start of ends.slice(0, startCount)) {
        const least = dijkstra(graph, metric.costs, start);
        for (const end of ends) {
          const path = new Trip(roads, metric, [start], [end]).bestPath(search);
          expect(path?.cost ?? null).toBe(leastCost(graph, metric.costs, least, start, end));
          if (!path || path.legs.length === 1) continue;
          expect(walkedCost(graph, metric.costs, path, end)).toBe(path.cost);
          const { edge, toM } = path.legs[path.legs.length >> 1];
          busy.set(edge, [toM / 2]);
          routed++;
        }
      }
    }
  }

  compare();
  const crashes = [...busy].slice(0, endCount);
  metrics.setCrashOffsets(new Map(crashes));
  metrics.setClock(() => true);
  compare();
  metrics.setCrashOffsets(new Map(crashes.slice(crashes.length >> 1)));
  metrics.setClock(() => false);
  compare();
  return routed;
}
