import createCompiler from 'osrm-text-instructions';
import type { Action, Hand } from './cue';
import type { Sign } from './sign';

const compiler = createCompiler('v5');

const OSRM_TYPES: Record<Action['kind'], string> = {
  turn: 'turn',
  fork: 'fork',
  exit: 'off ramp',
  ramp: 'on ramp',
  merge: 'merge',
  ferry: 'notification',
  roundabout: 'roundabout',
  leave_roundabout: 'exit roundabout',
};

export function wordAction(action: Action, sign: Sign, staysOnRoad: boolean, drivingSide: Hand) {
  const continues = action.kind === 'turn' && staysOnRoad;
  return compiler.compile('en', {
    maneuver: {
      type: continues ? 'continue' : OSRM_TYPES[action.kind],
      modifier: action.direction.replace('_', ' '),
      exit: action.kind === 'roundabout' ? action.exit?.exit : undefined,
    },
    mode: action.kind === 'ferry' ? 'ferry' : 'driving',
    driving_side: drivingSide,
    name: sign.road,
    ref: sign.ref,
    // The phrase for a numbered exit has room for a destination only.
    destinations: sign.towards || (sign.exitNumber && sign.road),
    exits: sign.exitNumber,
  });
}

export function wordDeparture(bearingDeg: number, sign: Sign, turnsRound: boolean): string {
  const maneuver = { type: 'depart', bearing_after: bearingDeg };
  const text = compiler.compile('en', { maneuver, name: sign.road, ref: sign.ref });
  return turnsRound ? text.replace('Head', 'Make a U-turn and head') : text;
}

/** The library's own words are for a driver who is already there. */
export const wordArrival = (hand: Hand | null): string =>
  hand ? `Arrive at your destination, on the ${hand}` : 'Arrive at your destination';
