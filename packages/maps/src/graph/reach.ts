/**
 * How well each edge is connected. A *network* here is a strongly connected component of the turn
 * graph, found as by Tarjan (1972): roads on which a car can get from anywhere to anywhere.
 */
import { lengthOfM, type RoadNetwork } from './network';
import type { TurnGraph } from './turnGraph';

/** By edge: the length of the largest network that it leads to, and that leads to it. */
export interface Reach {
  onwardM: Float32Array;
  inwardM: Float32Array;
}

/** In `finished`, each component comes whole, and after all those that it leads to. */
function findComponents({ edgeOf, firstTurn, target }: TurnGraph) {
  const component = new Int32Array(edgeOf.length).fill(-1);
  const visitedAt = new Int32Array(edgeOf.length);
  const lowest = new Int32Array(edgeOf.length);
  const nextTurn = firstTurn.slice();
  const open: number[] = [];
  const finished: number[] = [];
  let time = 0;

  for (let root = 0; root < edgeOf.length; root++) {
    const path = visitedAt[root] ? [] : [root];
    while (path.length > 0) {
      const vertex = path[path.length - 1]!;
      if (!visitedAt[vertex]) {
        visitedAt[vertex] = lowest[vertex] = ++time;
        open.push(vertex);
      }
      if (nextTurn[vertex]! < firstTurn[vertex + 1]!) {
        const next = target[nextTurn[vertex]!]!;
        if (!visitedAt[next]) {
          path.push(next);
          continue;
        }
        if (component[next]! < 0) lowest[vertex] = Math.min(lowest[vertex]!, lowest[next]!);
        nextTurn[vertex]!++;
        continue;
      }
      path.pop();
      while (lowest[vertex] === visitedAt[vertex] && component[vertex]! < 0) {
        const member = open.pop()!;
        component[member] = vertex;
        finished.push(member);
      }
    }
  }
  return { component, finished };
}

export function measureReach(network: RoadNetwork, graph: TurnGraph): Reach {
  const { edgeOf, firstTurn, target } = graph;
  const { component, finished } = findComponents(graph);

  // A vertex that is a component by itself is on no round trip, and so in no network.
  const sizes = new Int32Array(edgeOf.length);
  for (const id of component) sizes[id]!++;
  const ownM = new Float32Array(edgeOf.length);
  component.forEach((id, vertex) => {
    if (sizes[id]! > 1) ownM[id]! += lengthOfM(network, edgeOf[vertex]!);
  });

  function spread(
    order: number[],
    pass: (largestM: Float32Array, from: number, to: number) => void,
  ) {
    const largestM = ownM.slice();
    for (const vertex of order) {
      for (let turn = firstTurn[vertex]!; turn < firstTurn[vertex + 1]!; turn++) {
        pass(largestM, component[vertex]!, component[target[turn]!]!);
      }
    }
    const byEdge = new Float32Array(network.traits.length);
    edgeOf.forEach((edge, vertex) => {
      byEdge[edge] = Math.max(byEdge[edge]!, largestM[component[vertex]!]!);
    });
    return byEdge;
  }

  return {
    onwardM: spread(finished, (m, from, to) => (m[from] = Math.max(m[from]!, m[to]!))),
    inwardM: spread(finished.toReversed(), (m, from, to) => (m[to] = Math.max(m[to]!, m[from]!))),
  };
}
