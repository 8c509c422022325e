/**
 * How well each edge is connected. A *network* here is a strongly connected component of the turn
 * graph, found as by Tarjan (1972): roads on which a car can get from anywhere to anywhere.
 */
import { carriagewayOf, lengthOfM, type RoadNetwork } from './network';
import { Access, atWorst } from './tags/access';
import type { TurnGraph } from './turnGraph';

/** Sizes of networks by edge, as lengths that count each direction of a road. */
export interface Reach {
  /** The largest that the edge leads to, and the largest that leads to it. */
  onwardM: Float32Array;
  inwardM: Float32Array;
  /** Its own, if only what is always open to all may be driven. */
  publicM: Float32Array;
}

/** In `finished`, each component comes whole, and after all those that it leads to. */
function findComponents(
  { edgeOf, firstTurn, target }: TurnGraph,
  mayTake: (turn: number) => boolean,
) {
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
        const next = mayTake(nextTurn[vertex]!) ? target[nextTurn[vertex]!]! : vertex;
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

/** By component. A vertex that is one by itself is on no round trip, and so in no network. */
function sizesM(network: RoadNetwork, { edgeOf }: TurnGraph, component: Int32Array): Float32Array {
  const counts = new Int32Array(component.length);
  for (const id of component) counts[id]!++;
  const lengthsM = new Float32Array(component.length);
  component.forEach((id, vertex) => {
    if (counts[id]! > 1) lengthsM[id]! += lengthOfM(network, edgeOf[vertex]!);
  });
  return lengthsM;
}

export function measureReach(network: RoadNetwork, graph: TurnGraph): Reach {
  const { edgeOf, firstTurn, target, rules } = graph;

  function byEdge(lengthsM: Float32Array, component: Int32Array): Float32Array {
    const largestM = new Float32Array(network.traits.length);
    edgeOf.forEach((edge, vertex) => {
      largestM[edge] = Math.max(largestM[edge]!, lengthsM[component[vertex]!]!);
    });
    return largestM;
  }

  const { component, finished } = findComponents(graph, () => true);
  function forEachTurn(vertices: number[], visit: (from: number, to: number) => void): void {
    for (const vertex of vertices) {
      for (let turn = firstTurn[vertex]!; turn < firstTurn[vertex + 1]!; turn++) {
        visit(component[vertex]!, component[target[turn]!]!);
      }
    }
  }
  const onwardM = sizesM(network, graph, component);
  const inwardM = onwardM.slice();
  forEachTurn(finished, (from, to) => (onwardM[from] = Math.max(onwardM[from]!, onwardM[to]!)));
  forEachTurn(
    finished.reverse(),
    (from, to) => (inwardM[to] = Math.max(inwardM[to]!, inwardM[from]!)),
  );

  const { component: publicComponent } = findComponents(graph, (turn) => {
    const road = carriagewayOf(network, edgeOf[target[turn]!]!)!;
    return atWorst(road.rules) === Access.open && atWorst(rules[turn] ?? []) === Access.open;
  });
  return {
    onwardM: byEdge(onwardM, component),
    inwardM: byEdge(inwardM, component),
    publicM: byEdge(sizesM(network, graph, publicComponent), publicComponent),
  };
}
