/** The words of each step: short enough to speak, with what to do first and what to look for last. */
import type { TurnDirection } from '@driver-alert/core';
import type { Action, Hand } from './cue';
import type { Sign } from './sign';

const TURNS: Record<TurnDirection, string> = {
  straight: 'Go straight',
  slight_left: 'Bear left',
  left: 'Turn left',
  sharp_left: 'Turn sharp left',
  slight_right: 'Bear right',
  right: 'Turn right',
  sharp_right: 'Turn sharp right',
  uturn: 'Make a U-turn',
};
const COMPASS = 'north northeast east southeast south southwest west northwest'.split(' ');

const ordinal = (count: number) => ['1st', '2nd', '3rd'][count - 1] ?? `${count}th`;
const roadOn = ({ road, ref }: Sign) => (ref ? `${road} (${ref})` : road);

function whatToDo(action: Action, { exitNumber }: Sign, drivingSide: Hand): string {
  switch (action.kind) {
    case 'turn':
      return TURNS[action.direction];
    case 'fork':
      return `Keep ${action.direction}`;
    case 'exit': {
      const exit = exitNumber ? `Take exit ${exitNumber}` : 'Take the exit';
      return action.direction === drivingSide ? exit : `${exit} on the ${action.direction}`;
    }
    case 'ramp':
      return action.isAhead ? 'Take the ramp' : `Take the ramp on the ${action.direction}`;
    case 'merge':
      return 'Merge';
    case 'ferry':
      return 'Take the ferry';
    case 'roundabout':
      if (!action.way) return 'Enter the roundabout';
      return `At the roundabout, take the ${ordinal(action.way.exit)} exit`;
    case 'leave_roundabout':
      return 'Exit the roundabout';
  }
}

export function wordAction(action: Action, sign: Sign, staysOnRoad: boolean, drivingSide: Hand) {
  const deed = whatToDo(action, sign, drivingSide);
  if (action.kind === 'roundabout' && !action.way) return deed;
  if (action.kind === 'ferry') return sign.road ? `${deed} (${sign.road})` : deed;
  if (sign.towards) return `${deed} towards ${sign.towards}`;
  if (sign.road) return `${deed} ${staysOnRoad ? 'to stay on' : 'onto'} ${roadOn(sign)}`;
  return action.kind === 'fork' ? `${deed} at the fork` : deed;
}

export function wordDeparture(bearingDeg: number, sign: Sign, turnsRound: boolean): string {
  const point = COMPASS[Math.round((bearingDeg / 360) * COMPASS.length) % COMPASS.length]!;
  const deed = turnsRound ? `${TURNS.uturn} and head ${point}` : `Head ${point}`;
  return sign.road ? `${deed} on ${roadOn(sign)}` : deed;
}

export const wordArrival = (hand: Hand | null): string =>
  hand ? `Arrive at your destination, on the ${hand}` : 'Arrive at your destination';
