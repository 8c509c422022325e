/** The car's speed and heading, steadied against the drift of a receiver at rest. */
import { angleBetweenDeg, bearingBetweenDeg, distanceBetweenM } from '../geo';
import { SECOND_MS } from '../units';
import type { Fix } from './fix';

/** Under this speed the course over ground is noise, and the last good heading holds. */
export const MOVING_MPS = 2;

/**
 * How far the car must have come for two positions to give a course. Drift wanders to and fro, so
 * the sharper the turn that it suggests, the more ground it takes to be believed.
 */
const BASELINE_M = { straightOn: 8, reversed: 40, first: 15 };

/** The latest fix with its gaps filled in. `headingDeg` is null until the car has first moved. */
export interface Car extends Fix {
  speedMps: number;
  /** Where the course was last taken. */
  anchor: Fix;
}

export const isMoving = (car: { speedMps: number }): boolean => car.speedMps >= MOVING_MPS;

export const secondsBetween = (from: Fix, to: Fix): number => (to.timeMs - from.timeMs) / SECOND_MS;

function baselineM(heldDeg: number | null, courseDeg: number): number {
  if (heldDeg === null) return BASELINE_M.first;
  const { straightOn, reversed } = BASELINE_M;
  return straightOn + ((reversed - straightOn) * angleBetweenDeg(heldDeg, courseDeg)) / 180;
}

/** Works out from positions what the receiver left out. */
function infer(car: Car, fix: Fix): Car {
  const courseDeg = bearingBetweenDeg(car.anchor, fix);
  const coveredM = distanceBetweenM(car.anchor, fix);
  const hasLeft = coveredM >= Math.max(baselineM(car.headingDeg, courseDeg), fix.accuracyM ?? 0);
  const speedSince = (from: Fix) => {
    const elapsedS = secondsBetween(from, fix);
    return elapsedS > 0 ? distanceBetweenM(from, fix) / elapsedS : car.speedMps;
  };
  const speedMps =
    fix.speedMps ?? Math.min(speedSince(car), hasLeft ? Infinity : speedSince(car.anchor));
  const hasCourse = hasLeft && isMoving({ speedMps });
  return {
    ...fix,
    speedMps,
    headingDeg: hasCourse ? (fix.headingDeg ?? courseDeg) : car.headingDeg,
    anchor: hasLeft ? fix : car.anchor,
  };
}

export function moveCar(car: Car | null, fix: Fix): Car {
  if (car && (fix.speedMps === null || fix.headingDeg === null)) return infer(car, fix);
  const speedMps = fix.speedMps ?? 0;
  const headingDeg = isMoving({ speedMps }) ? fix.headingDeg : (car?.headingDeg ?? null);
  return { ...fix, speedMps, headingDeg, anchor: fix };
}
