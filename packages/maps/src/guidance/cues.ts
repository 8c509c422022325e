/**
 * Finds what a route's driver has to be told. A map draws one real crossing as several junctions
 * (a median, a slip lane, a staggered pair of streets), and those are joined into the one maneuver
 * that the driver sees.
 */
import { isDrivable, roadOf, Trait, turnBetweenDeg, type RoadNetwork } from '../graph/network';
import { Rank } from '../graph/tags/roadClass';
import { directionOf, handOfDirection, type Cue, type Hand } from './cue';
import { actionAt } from './junction';
import { spanM, type Leg } from './leg';
import { isSameRoad, labelOf } from './names';
import { roundaboutAt } from './roundabout';

/** Two turns this close are one movement of the wheel. */
const ONE_TURN_M = 14;
/** This soon after a turn, a driver who goes straight is only crossing the rest of the junction. */
const CROSSING_M = 30;
const MAX_MEDIAN_M = 50;
const MAX_SLIP_LANE_M = 120;
const U_TURN_DEG = 145;

/** Back along the other carriageway of a divided road. */
function isUTurn(network: RoadNetwork, legs: readonly Leg[], at: number, onto: number): boolean {
  const [before, after] = [legs[at - 1]!.edge, legs[onto]!.edge];
  return (
    !isDrivable(network, before ^ 1) &&
    !isDrivable(network, after ^ 1) &&
    Math.abs(turnBetweenDeg(network, before, after)) >= U_TURN_DEG &&
    (isSameRoad(network, before, after) || labelOf(network, before) === labelOf(network, after))
  );
}

function turnAcross(network: RoadNetwork, legs: readonly Leg[], at: number, onto: number): Cue {
  const turnDeg = turnBetweenDeg(network, legs[at - 1]!.edge, legs[onto]!.edge);
  const direction = isUTurn(network, legs, at, onto) ? 'uturn' : directionOf(turnDeg);
  return { action: { kind: 'turn', direction }, at, onto };
}

function roleOf(network: RoadNetwork, leg?: Leg): 'slip lane' | 'ordinary' | 'other' {
  if (!leg || network.traits[leg.edge]! & Trait.highway) return 'other';
  const { isLink, isRoundabout, rank } = roadOf(network, leg.edge);
  if (isRoundabout || rank === Rank.motorway) return 'other';
  return isLink ? 'slip lane' : 'ordinary';
}

/** A short link between two ordinary roads is just the way to turn from one into the other. */
function slipLaneAt(network: RoadNetwork, legs: readonly Leg[], at: number): Cue | null {
  let onto = at;
  for (; roleOf(network, legs[onto]) === 'slip lane'; onto++) {
    if (onto > at && actionAt(network, legs[onto - 1]!.edge, legs[onto]!.edge)) return null;
  }
  if (onto === at || spanM(legs, at, onto) > MAX_SLIP_LANE_M) return null;
  const joins = [legs[at - 1], legs[onto]].every((leg) => roleOf(network, leg) === 'ordinary');
  return joins ? turnAcross(network, legs, at, onto) : null;
}

function cueAt(network: RoadNetwork, legs: readonly Leg[], at: number): Cue | null {
  const action = actionAt(network, legs[at - 1]!.edge, legs[at]!.edge);
  if (!action) return null;
  if (isUTurn(network, legs, at, at)) return turnAcross(network, legs, at, at);
  const slip = slipLaneAt(network, legs, at);
  if (slip?.action.direction === 'uturn') return slip;
  // A jughandle leaves on one side to turn to the other, and needs both of its steps.
  const hand = slip && handOfDirection(slip.action.direction);
  return hand && hand === handOfDirection(action.direction) ? slip : { action, at, onto: at };
}

const isPlain = ({ action }: Cue) =>
  action.kind === 'fork' || (action.kind === 'turn' && action.direction !== 'uturn');

/** The one cue that stands for two in a row; null if the driver needs both. */
function join(network: RoadNetwork, legs: readonly Leg[], first: Cue, second: Cue): Cue | null {
  if (!isPlain(first) || !isPlain(second)) return null;
  const gapM = spanM(legs, first.at, second.at);
  const maxGapM = isUTurn(network, legs, first.at, second.onto) ? MAX_MEDIAN_M : ONE_TURN_M;
  if (gapM <= maxGapM) return turnAcross(network, legs, first.at, second.onto);
  const isCrossing = second.action.direction === 'straight' && gapM <= CROSSING_M;
  return isCrossing ? { ...first, onto: second.onto } : null;
}

export function findCues(
  network: RoadNetwork,
  waysOn: Int32Array,
  legs: readonly Leg[],
  drivingSide: Hand,
): Cue[] {
  const cues: Cue[] = [];
  for (let at = 1; at < legs.length; at++) {
    if (waysOn[legs[at - 1]!.edge] === legs[at]!.edge) continue;
    const cue = roundaboutAt(network, legs, at, drivingSide) ?? cueAt(network, legs, at);
    if (!cue) continue;
    const joined = cues.length > 0 && join(network, legs, cues.at(-1)!, cue);
    if (joined) cues[cues.length - 1] = joined;
    else cues.push(cue);
    at = cue.onto;
  }
  return cues;
}
