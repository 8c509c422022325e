/** The arrows of maneuvers and lanes, on a 48-unit grid. Each is drawn to the right and mirrored. */
import type { Town } from '@driver-alert/contract';
import type { RouteStep, TurnDirection } from '@driver-alert/core';

type DrivingSide = Town['drivingSide'];

export interface Arrow {
  shaft: string;
  /** Where the shaft ends, and which way the head points from there, clockwise from up. */
  tip: [x: number, y: number, deg: number];
  /** The road that is not taken. */
  ghost?: string;
  /** A share of the usual thickness. */
  weight?: number;
  isMirrored?: boolean;
}

type Bend = 'straight' | 'slight' | 'turn' | 'sharp' | 'uturn';

const BENDS: Record<TurnDirection, Bend> = {
  straight: 'straight',
  slight_left: 'slight',
  slight_right: 'slight',
  left: 'turn',
  right: 'turn',
  sharp_left: 'sharp',
  sharp_right: 'sharp',
  uturn: 'uturn',
};

const TURNS: Record<Bend, Arrow> = {
  straight: { shaft: 'M24 44V15', tip: [24, 15, 0] },
  slight: { shaft: 'M17 44V31q0-4 3-7l8-8', tip: [28, 16, 45] },
  turn: { shaft: 'M11 44V26a9 9 0 0 1 9-9h12', tip: [32, 17, 90] },
  sharp: { shaft: 'M11 44V13a5.5 5.5 0 0 1 9.4-3.9L33 22', tip: [33, 22, 135] },
  uturn: { shaft: 'M11 44V18a11.5 11.5 0 0 1 23 0v11', tip: [34, 29, 180] },
};

/** These share one stem, so that several can be laid over each other as on the road. */
const LANE_TURNS: Record<Bend, Arrow> = {
  straight: TURNS.straight,
  slight: { shaft: 'M24 44V36q0-4 3-7l8-8', tip: [35, 21, 45] },
  turn: { shaft: 'M24 44V34a7 7 0 0 1 7-7h5', tip: [36, 27, 90] },
  sharp: { shaft: 'M24 44V26q0-7 5-2l8 8', tip: [37, 32, 135] },
  uturn: { shaft: 'M24 44V24a7.5 7.5 0 0 1 15 0v7', tip: [39, 31, 180] },
};

const FORK: Arrow = {
  shaft: 'M22 44V33q0-4 3-8l7-9',
  tip: [32, 16, 38],
  ghost: 'M22 33q0-4-3-8L8 11',
};
const EXIT: Arrow = { shaft: 'M14 44V38q0-5 4-9l12-12', tip: [30, 17, 45], ghost: 'M14 38V5' };
const MERGE: Arrow = {
  shaft: 'M35 44v-2q0-4-3-7l-5-5q-3-3-3-7v-8',
  tip: [24, 15, 0],
  ghost: 'M13 44v-2q0-4 3-7l5-5q3-3 3-7',
};

const RING = { radius: 9, exitAt: 15, shift: 3 };
/** An exit drawn further round than this would lie over the entry. */
const WIDEST_EXIT_DEG = 130;

/** Drawn for traffic that keeps right, which goes round anticlockwise. */
function roundaboutArrow(exit: number, turnDeg: number): Arrow {
  // A turn right round has either sign, and only a first exit can lie sharply to the right.
  const signedDeg = exit > 1 && turnDeg > WIDEST_EXIT_DEG ? -180 : turnDeg;
  const deg = Math.max(-WIDEST_EXIT_DEG, Math.min(WIDEST_EXIT_DEG, signedDeg));
  const [right, up] = [Math.sin((deg * Math.PI) / 180), Math.cos((deg * Math.PI) / 180)];
  const { radius: r, exitAt, shift } = RING;
  const [x, y] = [24 - shift * right, 23 + shift * up];
  const at = (distance: number): [number, number] => [x + distance * right, y - distance * up];
  const arc = `A${r} ${r} 0 ${deg < 0 ? 1 : 0} 0 ${at(r).join(' ')}`;
  return {
    shaft: `M${x} 45V${y + r}${arc}L${at(exitAt).join(' ')}`,
    tip: [...at(exitAt), deg],
    ghost: `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
    weight: 0.8,
  };
}

/** A U-turn crosses the oncoming traffic. */
const goesLeft = (maneuver: string, side: DrivingSide) =>
  maneuver === 'uturn' ? side === 'right' : maneuver.endsWith('left');

export const laneArrow = (direction: TurnDirection, side: DrivingSide): Arrow => ({
  ...LANE_TURNS[BENDS[direction]],
  weight: 0.85,
  isMirrored: goesLeft(direction, side),
});

/** Null for what is not a matter of steering: a ferry, or the arrival. */
export function maneuverArrow(
  { maneuver, roundabout }: RouteStep,
  side: DrivingSide,
): Arrow | null {
  const isMirrored = goesLeft(maneuver, side);
  const keepsLeft = side === 'left';
  switch (maneuver) {
    case 'ferry':
    case 'arrive':
    case 'arrive_left':
    case 'arrive_right':
      return null;
    case 'depart':
      return TURNS.straight;
    case 'fork_left':
    case 'fork_right':
      return { ...FORK, isMirrored };
    case 'ramp_left':
    case 'ramp_right':
    case 'exit_left':
    case 'exit_right':
      return { ...EXIT, isMirrored };
    case 'merge':
      return { ...MERGE, isMirrored: keepsLeft };
    case 'roundabout': {
      const { exit, turnDeg } = roundabout ?? { exit: 2, turnDeg: 0 };
      return { ...roundaboutArrow(exit, keepsLeft ? -turnDeg : turnDeg), isMirrored: keepsLeft };
    }
    default:
      return { ...TURNS[BENDS[maneuver]], isMirrored };
  }
}
