import type { RouteStep, TurnDirection } from '@driver-alert/core';

const HANDS = ['left', 'right'] as const;
export type Hand = (typeof HANDS)[number];

/** What a driver has to be told, before it is put into words. */
export type Action =
  | { kind: 'turn'; direction: TurnDirection }
  | { kind: 'fork' | 'exit'; direction: Hand }
  | { kind: 'ramp'; direction: Hand; isAhead: boolean }
  | { kind: 'merge' | 'ferry'; direction: 'straight' }
  /** With no way through, the route ends on the roundabout. */
  | { kind: 'roundabout'; direction: TurnDirection; way?: RouteStep['roundabout'] }
  | { kind: 'leave_roundabout'; direction: Hand };

/** An action at its place in a route. */
export interface Cue {
  action: Action;
  /** The leg at whose start it begins, and the first leg after it: not the same if it takes a while. */
  at: number;
  onto: number;
}

export const STRAIGHT_DEG = 30;
const SLIGHT_DEG = 55;
const SHARP_DEG = 140;

export const handOf = (turnDeg: number): Hand => (turnDeg < 0 ? 'left' : 'right');

export const handOfDirection = (direction: TurnDirection): Hand | undefined =>
  HANDS.find((hand) => direction.endsWith(hand));

export function directionOf(turnDeg: number): TurnDirection {
  const sizeDeg = Math.abs(turnDeg);
  if (sizeDeg <= STRAIGHT_DEG) return 'straight';
  if (sizeDeg <= SLIGHT_DEG) return `slight_${handOf(turnDeg)}`;
  return sizeDeg < SHARP_DEG ? handOf(turnDeg) : `sharp_${handOf(turnDeg)}`;
}
