import {
  armsAfter,
  carriagewayOf,
  endJunctionOf,
  landmarkAfter,
  lengthOfM,
  roadOf,
  turnBetweenDeg,
  type RoadNetwork,
} from '../graph/network';
import { Access } from '../graph/tags/access';
import { Rank } from '../graph/tags/roadClass';
import { directionOf, handOf, type Cue, type Hand } from './cue';
import { overallTurnDeg } from './heading';
import type { Leg } from './leg';

/** Far enough from the circle to be past the flare of its arms. */
const ARM_REACH_M = 50;
export const MAX_ISLAND_M = 60;

const isCircle = (network: RoadNetwork, edge: number) => roadOf(network, edge).isRoundabout;

/** Whether an edge ends on a roundabout, be it only a painted one. */
export function meetsRoundabout(network: RoadNetwork, edge: number): boolean {
  const junction = endJunctionOf(network, edge);
  for (let arm = network.firstArm[junction]!; arm < network.firstArm[junction + 1]!; arm++) {
    if (isCircle(network, network.arms[arm]!)) return true;
  }
  return landmarkAfter(network, edge)?.isMiniRoundabout === true;
}

/** A driver counts the roads that could be taken, but no entry, driveway or private gate. */
function countsAsExit(network: RoadNetwork, edge: number): boolean {
  const { isRoundabout, rank } = roadOf(network, edge);
  const rules = carriagewayOf(network, edge)?.rules;
  if (!rules || isRoundabout || rank === Rank.driveway) return false;
  return rank < Rank.service || rules.every(({ usual }) => usual < Access.private);
}

/** The same for two short arms that meet again, and otherwise an arm's own. */
const mouthOf = (network: RoadNetwork, arm: number) =>
  lengthOfM(network, arm) <= MAX_ISLAND_M ? endJunctionOf(network, arm) : ~arm;

/** The exits at the end of `inEdge` that a driver passes before `outEdge`: those nearer the kerb. */
function exitsBefore(network: RoadNetwork, inEdge: number, outEdge: number, drivingSide: Hand) {
  const exits = armsAfter(network, inEdge).filter(
    (arm) => arm !== outEdge && countsAsExit(network, arm),
  );
  if (isCircle(network, outEdge)) return exits;
  const oursDeg = turnBetweenDeg(network, inEdge, outEdge);
  return exits.filter(
    (arm) => handOf(turnBetweenDeg(network, inEdge, arm) - oursDeg) === drivingSide,
  );
}

/** The cue for a roundabout that the route meets at the start of a leg, if it does. */
export function roundaboutAt(
  network: RoadNetwork,
  legs: readonly Leg[],
  at: number,
  drivingSide: Hand,
): Cue | null {
  const inEdge = legs[at - 1]!.edge;
  if (!meetsRoundabout(network, inEdge) || legs[at]!.edge === (inEdge ^ 1)) return null;

  let onto = at;
  while (onto < legs.length && isCircle(network, legs[onto]!.edge)) onto++;
  if (onto === legs.length) {
    if (isCircle(network, inEdge)) return null;
    return { action: { kind: 'roundabout', direction: 'straight' }, at, onto: onto - 1 };
  }
  // A driver who starts on the circle has no entry to count from.
  if (isCircle(network, inEdge)) {
    return { action: { kind: 'leave_roundabout', direction: drivingSide }, at: onto, onto };
  }

  // The two sides of a splitter island are one exit, even if nobody has tagged them one-way.
  const passed = new Set<number>();
  for (let i = at; i <= onto; i++) {
    for (const arm of exitsBefore(network, legs[i - 1]!.edge, legs[i]!.edge, drivingSide)) {
      passed.add(mouthOf(network, arm));
    }
  }
  passed.delete(mouthOf(network, inEdge ^ 1));
  const exit = passed.add(mouthOf(network, legs[onto]!.edge)).size;
  const turnDeg = Math.round(overallTurnDeg(network, legs, at, onto, ARM_REACH_M));
  const direction = directionOf(turnDeg);
  return { action: { kind: 'roundabout', direction, way: { exit, turnDeg } }, at, onto };
}
