/** Decides what, if anything, a driver needs to hear at one junction. */
import {
  armsAfter,
  carriagewayOf,
  endJunctionOf,
  isDrivable,
  lengthOfM,
  roadOf,
  turnBetweenDeg,
  type RoadNetwork,
} from '../graph/network';
import type { Road } from '../graph/road';
import { Rank } from '../graph/tags/roadClass';
import { directionOf, handOf, STRAIGHT_DEG, type Action } from './cue';
import { isSameRoad, labelOf } from './names';
import { MAX_ISLAND_M, meetsRoundabout } from './roundabout';

/** A road out of a junction, as the arriving driver sees it. */
interface Arm {
  road: Road;
  turnDeg: number;
  bendDeg: number;
  isDrivable: boolean;
  /** Whether it has the name or the number of the road that the car is on. */
  continues: boolean;
}

/** Within this, a road lies ahead, and a driver who is told nothing may take it. */
const AHEAD_DEG = 50;
/** By this much, one road looks straighter than another. */
const CLEARLY_DEG = 25;
/** From here on, a bend is a corner. */
const CORNER_DEG = 70;

function see(network: RoadNetwork, inEdge: number, edge: number): Arm {
  const turnDeg = turnBetweenDeg(network, inEdge, edge);
  return {
    road: roadOf(network, edge),
    turnDeg,
    bendDeg: Math.abs(turnDeg),
    isDrivable: isDrivable(network, edge),
    continues: isSameRoad(network, inEdge, edge),
  };
}

const isFastRoad = (network: RoadNetwork, edge: number) =>
  carriagewayOf(network, edge)!.isHighway ||
  (roadOf(network, edge).rank === Rank.trunk && !isDrivable(network, edge ^ 1));

/** How much an arm looks like the way on. One rank of road counts for one. */
function prominence(from: Road, { road, continues }: Arm): number {
  if (road.isLink && !from.isLink) return -Rank.service;
  return (continues ? 1.5 : 0) - road.rank;
}

/** Whether a driver who is told nothing would take `ours` sooner than `other`. */
function outshines(from: Road, ours: Arm, other: Arm): boolean {
  const lead = prominence(from, ours) - prominence(from, other);
  const straighterDeg = other.bendDeg - ours.bendDeg;
  if (!other.isDrivable)
    return ours.bendDeg <= AHEAD_DEG || (lead > 0 && other.bendDeg > AHEAD_DEG);
  if (other.bendDeg > AHEAD_DEG) {
    // The main road swings away, and ours leaves it.
    const isMain = other.continues && !other.road.isLink && other.road.rank < ours.road.rank;
    if (isMain && !ours.continues) return false;
    if (ours.bendDeg <= AHEAD_DEG) return straighterDeg >= CLEARLY_DEG || lead > 0;
    return ours.continues && (other.road.rank > ours.road.rank || straighterDeg >= 2 * CLEARLY_DEG);
  }
  // Where a motorway or a ramp divides, both branches look like the way on.
  const isDivide = from.isLink || (other.road.rank === Rank.motorway && !other.road.isLink);
  if (isDivide) return straighterDeg >= CLEARLY_DEG && lead > 0;
  return straighterDeg >= CLEARLY_DEG ? lead >= 0 : lead >= 1 && straighterDeg > -CLEARLY_DEG;
}

/** Two short arms that meet again, or that both flare into a roundabout, are one road. */
const isOtherSideOfIsland = (network: RoadNetwork, a: number, b: number) =>
  Math.max(lengthOfM(network, a), lengthOfM(network, b)) <= MAX_ISLAND_M &&
  (endJunctionOf(network, a) === endJunctionOf(network, b) ||
    (meetsRoundabout(network, a) && meetsRoundabout(network, b)));

/** The other arms of a junction that a driver could take for the way to go. */
function distractions(network: RoadNetwork, inEdge: number, outEdge: number): Arm[] {
  // Nobody on a street mistakes an alley or a driveway for it.
  const isOnStreet =
    Math.max(roadOf(network, inEdge).rank, roadOf(network, outEdge).rank) < Rank.service;
  return armsAfter(network, inEdge)
    .filter(
      (edge) => edge !== outEdge && !(isOnStreet && roadOf(network, edge).rank >= Rank.service),
    )
    .filter((edge) => !isOtherSideOfIsland(network, edge, outEdge))
    .map((edge) => see(network, inEdge, edge));
}

/** The action where `ours` and at least one other drivable arm lie ahead. `nearest` is one of them. */
function branchAction(from: Road, ours: Arm, nearest: Arm, ahead: Arm[]): Action {
  const hand = handOf(ours.turnDeg - nearest.turnDeg);
  const isMiddle = ahead.some((other) => handOf(ours.turnDeg - other.turnDeg) !== hand);
  const isSideRoad = ours.road.rank > nearest.road.rank && !from.isLink && !ours.road.isLink;
  const isEven = ours.bendDeg <= STRAIGHT_DEG || nearest.bendDeg > CLEARLY_DEG || from.isLink;
  if (isMiddle && ours.bendDeg <= STRAIGHT_DEG) return { kind: 'turn', direction: 'straight' };
  if (isEven && !isSideRoad) return { kind: 'fork', direction: hand };
  const isStraighter = ours.bendDeg + CLEARLY_DEG <= nearest.bendDeg;
  return { kind: 'turn', direction: isStraighter ? 'straight' : `slight_${hand}` };
}

/** Null where the way on is plain. */
export function actionAt(network: RoadNetwork, inEdge: number, outEdge: number): Action | null {
  if (outEdge === (inEdge ^ 1)) return { kind: 'turn', direction: 'uturn' };
  const from = roadOf(network, inEdge);
  const to = roadOf(network, outEdge);
  const ours = see(network, inEdge, outEdge);
  const turn: Action = { kind: 'turn', direction: directionOf(ours.turnDeg) };
  if (from.level === 'ferry') return to.level === 'ferry' ? null : turn;
  if (to.level === 'ferry') return { kind: 'ferry', direction: 'straight' };

  const others = distractions(network, inEdge, outEdge);
  const ahead = others
    .filter((other) => other.isDrivable && other.bendDeg <= AHEAD_DEG)
    .sort((a, b) => Math.abs(a.turnDeg - ours.turnDeg) - Math.abs(b.turnDeg - ours.turnDeg));
  const nearest = ahead.at(0);

  if (to.isLink && !from.isLink && others.some((other) => other.isDrivable)) {
    const direction = handOf(ours.turnDeg - (nearest?.turnDeg ?? 0));
    if (nearest && isFastRoad(network, inEdge)) return { kind: 'exit', direction };
    const isAhead = !nearest && ours.bendDeg <= STRAIGHT_DEG;
    if (to.rank <= Rank.trunk) return { kind: 'ramp', direction, isAhead };
  }
  // The graph lacks the ways that no car may use, so a mere corner may look like a junction.
  const isNewStreet = !ours.continues && !from.isLink && labelOf(network, outEdge) !== '';
  if (isNewStreet && ours.bendDeg >= CORNER_DEG) return turn;
  if (others.every((other) => outshines(from, ours, other))) {
    const joins = from.isLink && !to.isLink && others.some((other) => !other.road.isLink);
    return joins && isFastRoad(network, outEdge) ? { kind: 'merge', direction: 'straight' } : null;
  }
  return nearest && ours.bendDeg <= AHEAD_DEG ? branchAction(from, ours, nearest, ahead) : turn;
}
