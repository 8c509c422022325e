/**
 * Finds what a route's driver has to be told. A map draws one real crossing as several junctions
 * (a median, a slip lane, a staggered pair of streets), and those are joined into the one maneuver
 * that the driver sees.
 */
import { isDrivable, roadOf, Trait, turnBetweenDeg, type RoadNetwork } from '../graph/network';
import { Rank } from '../graph/tags/roadClass';
import { directionOf, type Cue, type Hand } from './cue';
import { actionAt } from './junction';
import { spanM, type Leg } from './leg';
import { isSameRoad, labelOf } from './names';
import { roundaboutAt } from './roundabout';

/** Two turns this close are one movement of the wheel. */
const ONE_CROSSING_M = 14;
const MAX_MEDIAN_M = 50;
const MAX_SLIP_LANE_M = 120;
const U_TURN_DEG = 145;

const isPlain = ({ action }: Cue) =>
  action.kind === 'fork' || (action.kind === 'turn' && action.direction !== 'uturn');

export function findCues(network: RoadNetwork, legs: readonly Leg[], drivingSide: Hand): Cue[] {
  const edgeAt = (leg: number) => legs[leg]!.edge;

  /** Back along the other carriageway of a divided road. */
  function isUTurn(at: number, onto: number): boolean {
    const [before, after] = [edgeAt(at - 1), edgeAt(onto)];
    return (
      Math.abs(turnBetweenDeg(network, before, after)) >= U_TURN_DEG &&
      !isDrivable(network, before ^ 1) &&
      !isDrivable(network, after ^ 1) &&
      (isSameRoad(network, before, after) || labelOf(network, before) === labelOf(network, after))
    );
  }

  function turnAcross(at: number, onto: number): Cue {
    const turnDeg = turnBetweenDeg(network, edgeAt(at - 1), edgeAt(onto));
    const direction = isUTurn(at, onto) ? 'uturn' : directionOf(turnDeg);
    return { action: { kind: 'turn', direction }, at, onto };
  }

  /** A short link between two ordinary roads is just the way to turn from one into the other. */
  function slipLaneAt(at: number): Cue | null {
    const isSlip = (leg: number) => {
      const { isLink, isRoundabout, rank } = roadOf(network, edgeAt(leg));
      return isLink && !isRoundabout && rank !== Rank.motorway;
    };
    const isOrdinary = (leg: number) => {
      const { isLink, isRoundabout } = roadOf(network, edgeAt(leg));
      return !isLink && !isRoundabout && !(network.traits[edgeAt(leg)]! & Trait.highway);
    };
    if (!isSlip(at) || !isOrdinary(at - 1)) return null;
    let onto = at + 1;
    for (; onto < legs.length && isSlip(onto); onto++) {
      if (actionAt(network, edgeAt(onto - 1), edgeAt(onto))) return null;
    }
    if (onto === legs.length || !isOrdinary(onto)) return null;
    return spanM(legs, at, onto) <= MAX_SLIP_LANE_M ? turnAcross(at, onto) : null;
  }

  function cueAt(at: number): Cue | null {
    const action = actionAt(network, edgeAt(at - 1), edgeAt(at));
    if (!action) return null;
    if (isUTurn(at, at)) return turnAcross(at, at);
    const slip = slipLaneAt(at);
    // A jughandle leaves on one side to turn to the other, and needs both of its steps.
    const hand = action.direction.endsWith('left') ? 'left' : 'right';
    const isOneTurn = slip?.action.direction.endsWith(hand) || slip?.action.direction === 'uturn';
    return isOneTurn ? slip : { action, at, onto: at };
  }

  const cues: Cue[] = [];
  for (let at = 1; at < legs.length; at++) {
    const cue = roundaboutAt(network, legs, at, drivingSide) ?? cueAt(at);
    if (!cue) continue;
    at = cue.onto;
    const last = cues.at(-1);
    const gapM = last && isPlain(last) && isPlain(cue) ? spanM(legs, last.at, cue.at) : Infinity;
    if (last && gapM <= (isUTurn(last.at, cue.onto) ? MAX_MEDIAN_M : ONE_CROSSING_M)) {
      cues[cues.length - 1] = turnAcross(last.at, cue.onto);
    } else {
      cues.push(cue);
    }
  }
  return cues;
}
