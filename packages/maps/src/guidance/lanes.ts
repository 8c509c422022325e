import type { Lane, TurnDirection } from '@driver-alert/core';
import { handOfDirection, type Action, type Hand } from './cue';

/** The arrows that can mean an action, from the likeliest. Paint and geometry seldom agree exactly. */
function arrowsFor({ kind, direction }: Action, drivingSide: Hand): TurnDirection[] {
  if (kind === 'merge' || kind === 'ferry') return [];
  if (direction === 'uturn') return ['uturn', drivingSide === 'right' ? 'left' : 'right'];
  const hand = handOfDirection(direction);
  if (!hand) return ['straight'];
  if (kind === 'turn' || kind === 'roundabout') {
    return [direction, hand, `slight_${hand}`, `sharp_${hand}`];
  }
  return kind === 'fork' ? [`slight_${hand}`, hand, 'straight'] : [`slight_${hand}`, hand];
}

/** Undefined where no lane fits: the arrows are then those of a junction farther on. */
export function lanesFor(
  arrows: TurnDirection[][] | undefined,
  action: Action,
  drivingSide: Hand,
): Lane[] | undefined {
  if (!arrows) return undefined;
  const follow = arrowsFor(action, drivingSide).find((arrow) =>
    arrows.some((lane) => lane.includes(arrow)),
  );
  if (!follow) return undefined;
  return arrows.map((directions) => ({
    directions,
    follow: directions.includes(follow) ? follow : null,
  }));
}
