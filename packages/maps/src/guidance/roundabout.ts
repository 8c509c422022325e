import {
  armsAfter,
  carriagewayOf,
  landmarkAfter,
  roadOf,
  turnBetweenDeg,
  type RoadNetwork,
} from '../graph/network';
import { Access } from '../graph/tags/access';
import { Rank } from '../graph/tags/roadClass';
import { directionOf, type Cue, type Hand } from './cue';
import { overallTurnDeg } from './heading';
import type { Leg } from './leg';

/** Far enough from the circle to be past the flare of its arms. */
const ARM_REACH_M = 50;

/** A driver counts the roads that could be taken, but no entry, driveway or private gate. */
function countsAsExit(network: RoadNetwork, edge: number): boolean {
  const { isRoundabout, rank } = roadOf(network, edge);
  const rules = carriagewayOf(network, edge)?.rules;
  if (!rules || isRoundabout || rank === Rank.driveway) return false;
  return rank < Rank.service || rules.every(({ usual }) => usual < Access.private);
}

/** The exits at the end of `inEdge` that a driver passes before `outEdge`: those nearer the kerb. */
function exitsBefore(network: RoadNetwork, inEdge: number, outEdge: number, drivingSide: Hand) {
  const towardKerbDeg = (edge: number) =>
    turnBetweenDeg(network, inEdge, edge) * (drivingSide === 'right' ? 1 : -1);
  const staysOn = roadOf(network, outEdge).isRoundabout;
  return armsAfter(network, inEdge).filter(
    (arm) => countsAsExit(network, arm) && (staysOn || towardKerbDeg(arm) > towardKerbDeg(outEdge)),
  ).length;
}

/** The cue for a roundabout that the route meets at the start of a leg, if it does. */
export function roundaboutAt(
  network: RoadNetwork,
  legs: readonly Leg[],
  at: number,
  drivingSide: Hand,
): Cue | null {
  const isCircle = (edge: number) => roadOf(network, edge).isRoundabout;
  const [inEdge, outEdge] = [legs[at - 1]!.edge, legs[at]!.edge];
  const isMini = landmarkAfter(network, inEdge)?.isMiniRoundabout && outEdge !== (inEdge ^ 1);
  if (!isMini && !isCircle(inEdge) && !armsAfter(network, inEdge).some(isCircle)) return null;

  let onto = at;
  while (onto < legs.length && isCircle(legs[onto]!.edge)) onto++;
  if (onto === legs.length) {
    if (isCircle(inEdge)) return null;
    return { action: { kind: 'roundabout', direction: 'straight' }, at, onto: onto - 1 };
  }
  // A driver who starts on the circle has no entry to count from.
  if (isCircle(inEdge)) {
    return { action: { kind: 'leave_roundabout', direction: drivingSide }, at: onto, onto };
  }

  let exit = 1;
  for (let i = at; i <= onto; i++) {
    exit += exitsBefore(network, legs[i - 1]!.edge, legs[i]!.edge, drivingSide);
  }
  const turnDeg = Math.round(overallTurnDeg(network, legs, at, onto, ARM_REACH_M));
  const direction = directionOf(turnDeg);
  return { action: { kind: 'roundabout', direction, exit: { exit, turnDeg } }, at, onto };
}
