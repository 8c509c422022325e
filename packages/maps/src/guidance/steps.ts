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

/** A step before it is known how far the next one lies. */
type Prompt = Omit<RouteStep, 'distanceM' | 'durationS' | 'pointIndex'>;

function departure(network: RoadNetwork, { legs, turnsRound }: Course, until: number): Prompt {
  const sign = signFrom(network, legs, 0, until);
  const bearingDeg = bearingAroundDeg(network, legs[0]!.edge, legs[0]!.fromM);
  const instruction = wordDeparture(bearingDeg, sign, turnsRound);
  return { maneuver: 'depart', instruction, roadName: sign.road };
}

function promptFor(
  network: RoadNetwork,
  { legs, pointIndices, drivingSide }: Course,
  cue: Cue,
  until: number,
): Prompt {
  const { action } = cue;
  const inEdge = legs[cue.at - 1]!.edge;
  const sign = signAt(network, legs, cue, until);
  const staysOnRoad =
    (action.kind === 'turn' || action.kind === 'fork') && sign.road === labelOf(network, inEdge);
  return {
    maneuver: maneuverOf(action),
    instruction: wordAction(action, sign, staysOnRoad, drivingSide),
    roadName: sign.towards || sign.road,
    exitNumber: sign.exitNumber || undefined,
    roundabout: action.kind === 'roundabout' ? action.way : undefined,
    endIndex: action.kind === 'roundabout' ? pointIndices[cue.onto] : undefined,
    lanes: lanesFor(carriagewayOf(network, inEdge)!.lanes, action, drivingSide),
  };
}

function arrival(network: RoadNetwork, { legs, destination }: Course): Prompt {
  const hand = sideOfArrival(network, legs.at(-1)!, destination);
  return {
    maneuver: hand ? `arrive_${hand}` : 'arrive',
    instruction: wordArrival(hand),
    roadName: '',
  };
}

function place(
  prompt: Prompt,
  { legs, pointIndices }: Course,
  at: number,
  until: number,
): RouteStep {
  return Object.assign(prompt, {
    distanceM: rounded(spanM(legs, at, until)),
    durationS: rounded(spanS(legs, at, until)),
    pointIndex: pointIndices[at]!,
  });
}

export function buildSteps(network: RoadNetwork, waysOn: Int32Array, course: Course): RouteStep[] {
  const end = course.legs.length;
  const cues = findCues(network, waysOn, course.legs, course.drivingSide);
  const untilFirst = cues[0]?.at ?? end;
  return [
    place(departure(network, course, untilFirst), course, 0, untilFirst),
    ...cues.map((cue, index) => {
      const until = cues[index + 1]?.at ?? end;
      return place(promptFor(network, course, cue, until), course, cue.at, until);
    }),
    place(arrival(network, course), course, end, end),
  ];
}
