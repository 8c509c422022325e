/** Decides what, if anything, a driver needs to hear at one junction. */
import {
  armsAfter,
  carriagewayOf,
  isDrivable,
  roadOf,
  turnBetweenDeg,
  type RoadNetwork,
} from '../graph/network';
import type { Road } from '../graph/road';
import { Rank } from '../graph/tags/roadClass';
import { directionOf, handOf, STRAIGHT_DEG, type Action } from './cue';
import { isSameRoad } from './names';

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
    if (other.continues && !ours.continues && other.road.rank < ours.road.rank) return false;
    if (ours.bendDeg <= AHEAD_DEG) return straighterDeg >= CLEARLY_DEG || lead > 0;
    return ours.continues && (other.road.rank > ours.road.rank || straighterDeg >= 2 * CLEARLY_DEG);
  }
  // Where a motorway or a ramp divides, both branches look like the way on.
  const isDivide = from.isLink || (other.road.rank === Rank.motorway && !other.road.isLink);
  if (isDivide) return straighterDeg >= CLEARLY_DEG && lead > 0;
  return straighterDeg >= CLEARLY_DEG ? lead >= 0 : lead >= 1 && straighterDeg > -CLEARLY_DEG;
}

export function actionAt(network: RoadNetwork, inEdge: number, outEdge: number): Action | null {
  if (outEdge === (inEdge ^ 1)) return { kind: 'turn', direction: 'uturn' };
  const [from, to] = [roadOf(network, inEdge), roadOf(network, outEdge)];
  if (to.level === 'ferry' && from.level !== 'ferry')
    return { kind: 'ferry', direction: 'straight' };

  const see = (edge: number): Arm => {
    const turnDeg = turnBetweenDeg(network, inEdge, edge);
    return {
      road: roadOf(network, edge),
      turnDeg,
      bendDeg: Math.abs(turnDeg),
      isDrivable: isDrivable(network, edge),
      continues: isSameRoad(network, inEdge, edge),
    };
  };
  const ours = see(outEdge);
  const turn: Action = { kind: 'turn', direction: directionOf(ours.turnDeg) };
  if (from.level === 'ferry') return to.level === 'ferry' ? null : turn;

  // Nobody on a street mistakes an alley or a driveway for it.
  const leastRank = Math.max(from.rank, to.rank) < Rank.service ? Rank.street : Rank.driveway;
  const others = armsAfter(network, inEdge)
    .filter((edge) => edge !== outEdge && roadOf(network, edge).rank <= leastRank)
    .map(see);
  const rivals = others.filter((other) => !outshines(from, ours, other));
  const [ahead] = others
    .filter((other) => other.isDrivable && other.bendDeg <= AHEAD_DEG)
    .sort((a, b) => Math.abs(a.turnDeg - ours.turnDeg) - Math.abs(b.turnDeg - ours.turnDeg));
  const hand = handOf(ours.turnDeg - (ahead?.turnDeg ?? 0));

  const takesRamp = to.isLink && !from.isLink && (ahead !== undefined || rivals.length > 0);
  if (takesRamp && ahead && isFastRoad(network, inEdge)) return { kind: 'exit', direction: hand };
  if (takesRamp && to.rank <= Rank.trunk) return { kind: 'ramp', direction: hand };

  if (rivals.length === 0) {
    const joins = from.isLink && !to.isLink && others.some((other) => !other.road.isLink);
    return joins && isFastRoad(network, outEdge) ? { kind: 'merge', direction: 'straight' } : null;
  }
  if (!ahead || ours.bendDeg > AHEAD_DEG) return turn;
  const isSideRoad = to.rank > ahead.road.rank && !from.isLink && !to.isLink;
  if (!isSideRoad && (ours.bendDeg <= STRAIGHT_DEG || ahead.bendDeg > CLEARLY_DEG || from.isLink)) {
    return { kind: 'fork', direction: hand };
  }
  const isStraighter = ours.bendDeg + CLEARLY_DEG <= ahead.bendDeg;
  return { kind: 'turn', direction: isStraighter ? 'straight' : `slight_${hand}` };
}
