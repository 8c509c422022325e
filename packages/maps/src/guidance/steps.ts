import { turnAngleDeg, type LatLng, type Maneuver, type RouteStep } from '@driver-alert/core';
import {
  bearingAroundDeg,
  flatBearingDeg,
  flatDistanceM,
  positionAt,
  toPosition,
} from '../graph/geometry';
import { carriagewayOf, type RoadNetwork } from '../graph/network';
import { handOf, type Action, type Cue, type Hand } from './cue';
import { findCues } from './cues';
import { lanesFor } from './lanes';
import { rounded, spanM, spanS, type Leg } from './leg';
import { labelOf } from './names';
import { signAt, signFrom } from './sign';
import { wordAction, wordArrival, wordDeparture } from './wording';

/** A destination nearer to the road's middle than this, or to its line, is on neither side. */
const ROADSIDE_M = 3;
const ROADSIDE_DEG = 30;

function maneuverOf(action: Action): Maneuver {
  switch (action.kind) {
    case 'turn':
      return action.direction;
    case 'fork':
    case 'exit':
    case 'ramp':
      return `${action.kind}_${action.direction}`;
    case 'leave_roundabout':
      return `exit_${action.direction}`;
    default:
      return action.kind;
  }
}

function sideOfArrival(network: RoadNetwork, { edge, toM }: Leg, destination: LatLng): Hand | null {
  const [stop, goal] = [positionAt(network, edge, toM), toPosition(destination)];
  if (flatDistanceM(stop.lat, goal.lat - stop.lat, goal.lng - stop.lng) < ROADSIDE_M) return null;
  const turnDeg = turnAngleDeg(bearingAroundDeg(network, edge, toM), flatBearingDeg(stop, goal));
  return Math.abs(Math.abs(turnDeg) - 90) < 90 - ROADSIDE_DEG ? handOf(turnDeg) : null;
}

interface Course {
  legs: readonly Leg[];
  /** The point of the polyline at which each leg starts, and then the last point. */
  pointIndices: readonly number[];
  turnsRound: boolean;
  destination: LatLng;
  drivingSide: Hand;
}

export function buildSteps(network: RoadNetwork, course: Course): RouteStep[] {
  const { legs, pointIndices, drivingSide } = course;
  const cues = findCues(network, legs, drivingSide);

  const step = (
    maneuver: Maneuver,
    instruction: string,
    roadName: string,
    at: number,
    until: number,
  ): RouteStep => ({
    maneuver,
    instruction,
    distanceM: rounded(spanM(legs, at, until)),
    durationS: rounded(spanS(legs, at, until)),
    pointIndex: pointIndices[at]!,
    roadName,
  });

  function departure(until: number): RouteStep {
    const sign = signFrom(network, legs, 0, until);
    const bearingDeg = bearingAroundDeg(network, legs[0]!.edge, legs[0]!.fromM);
    return step('depart', wordDeparture(bearingDeg, sign, course.turnsRound), sign.road, 0, until);
  }

  function stepFor(cue: Cue, until: number): RouteStep {
    const { action, at } = cue;
    const inEdge = legs[at - 1]!.edge;
    const sign = signAt(network, legs, cue, until);
    const words = wordAction(action, sign, sign.road === labelOf(network, inEdge), drivingSide);
    const made = step(maneuverOf(action), words, sign.towards || sign.road, at, until);
    const lanes = lanesFor(carriagewayOf(network, inEdge)!.lanes, action, drivingSide);
    if (lanes) made.lanes = lanes;
    if (sign.exitNumber) made.exitNumber = sign.exitNumber;
    if (action.kind === 'roundabout' && action.exit) made.roundabout = action.exit;
    return made;
  }

  const hand = sideOfArrival(network, legs.at(-1)!, course.destination);
  return [
    departure(cues[0]?.at ?? legs.length),
    ...cues.map((cue, index) => stepFor(cue, cues[index + 1]?.at ?? legs.length)),
    step(hand ? `arrive_${hand}` : 'arrive', wordArrival(hand), '', legs.length, legs.length),
  ];
}
