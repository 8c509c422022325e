/**
 * The edge-based graph that routes are found on. A *vertex* is a drivable edge of the network, and
 * a *turn* leads from one vertex to the next. An edge inside a restriction through ways has one
 * vertex for each history that a car can have there.
 */
import type { Locality } from '../region/part';
import { armsAfter, carriagewayOf, isDrivable, landmarkAfter, type RoadNetwork } from './network';
import { RestrictionMatcher } from './restrictionMatcher';
import type { Restriction } from './restrictions';
import { Access, atWorst, isAlways, type Rule } from './tags/access';
import { turnDelayS } from './turnDelay';

export interface TurnGraph {
  /** By edge: its vertex for a car with no history, which its others follow; -1 if it has none. */
  firstVertex: Int32Array;

  /** By vertex. Its turns are those from `firstTurn[v]` up to `firstTurn[v + 1]`. */
  edgeOf: Int32Array;
  firstTurn: Int32Array;

  /** By turn. The rules are those of its barrier and its timed bans. */
  target: Int32Array;
  delayS: Float32Array;
  rules: Record<number, Rule[] | undefined>;
}

/** The turns that a car may ever take at the end of its edge. */
function turnsAfter(network: RoadNetwork, matcher: RestrictionMatcher, history: readonly number[]) {
  const edge = history.at(-1)!;
  const barrier = landmarkAfter(network, edge)?.barrier;
  const access = Math.min(Access.private, atWorst(carriagewayOf(network, edge)!.rules));

  const turns = [];
  let isDeadEnd = true;
  for (const next of armsAfter(network, edge)) {
    const carriageway = carriagewayOf(network, next);
    if (!carriageway) continue;
    const rules = matcher.bansOn(history, next);
    if (barrier) rules.push(barrier);
    turns.push({ next, rules });
    if (Math.max(atWorst(rules), atWorst(carriageway.rules)) <= access) isDeadEnd = false;
  }
  // A street that goes on only as a private drive, or only at some hours, is a dead end too.
  if (isDeadEnd && isDrivable(network, edge ^ 1)) {
    turns.push({ next: edge ^ 1, rules: matcher.bansOn(history, edge ^ 1) });
  }
  return turns.filter(({ rules }) => !rules.some((rule) => isAlways(rule, Access.closed)));
}

/** Vertices are numbered in the order of `edges`, which lists every drivable edge. */
export function buildTurnGraph(
  network: RoadNetwork,
  edges: Int32Array,
  restrictions: readonly Restriction[],
  drivingSide: Locality['drivingSide'],
): TurnGraph {
  const matcher = new RestrictionMatcher(restrictions);
  const firstVertex = new Int32Array(network.traits.length).fill(-1);
  const edgeOf: number[] = [];
  for (const edge of edges) {
    firstVertex[edge] = edgeOf.length;
    matcher.historiesOn(edge).forEach(() => edgeOf.push(edge));
  }

  const firstTurn = [0];
  const target: number[] = [];
  const delayS: number[] = [];
  const rulesByTurn: TurnGraph['rules'] = {};
  for (const edge of edges) {
    for (const history of matcher.historiesOn(edge)) {
      for (const { next, rules } of turnsAfter(network, matcher, history)) {
        if (rules.length > 0) rulesByTurn[target.length] = rules;
        target.push(firstVertex[next]! + matcher.historyIndexAfter(history, next));
        delayS.push(turnDelayS(network, edge, next, drivingSide));
      }
      firstTurn.push(target.length);
    }
  }

  return {
    firstVertex,
    edgeOf: new Int32Array(edgeOf),
    firstTurn: new Int32Array(firstTurn),
    target: new Int32Array(target),
    delayS: new Float32Array(delayS),
    rules: rulesByTurn,
  };
}

/** -1 where there is none. */
export function findTurn({ firstTurn, target }: TurnGraph, from: number, to: number): number {
  for (let turn = firstTurn[from]!; turn < firstTurn[from + 1]!; turn++) {
    if (target[turn] === to) return turn;
  }
  return -1;
}

export function verticesOn({ firstVertex, edgeOf }: TurnGraph, edge: number): number[] {
  const vertices = [];
  for (let vertex = firstVertex[edge]!; edgeOf[vertex] === edge; vertex++) vertices.push(vertex);
  return vertices;
}
