import {
  distanceBetweenM,
  SECOND_MS,
  turnAngleDeg,
  type Fix,
  type Sighting,
} from '@driver-alert/core';

/** A parked car's fixes wander by a few metres. The map neither shows that nor draws a frame for it. */
const DRIFT_M = 8;
const CREEP_MPS = 0.5;

/** Further than a car gets between two fixes: it was out of sight, and there is no way to glide. */
const JUMP_M = 300;
const LONGEST_GLIDE_MS = 1.5 * SECOND_MS;

/** The share of each new speed in `paceMps`. */
const PACE_WEIGHT = 0.15;

/** The car as the map shows it. */
export interface Pose extends Sighting {
  timeMs: number;
  /** How long it takes to get here from the pose before. */
  glideMs: number;
  /** The speed, smoothed so that the zoom does not pump. */
  paceMps: number;
}

export function nextPose(last: Pose | null, fix: Fix | null): Pose | null {
  if (!fix) return null;
  const { lat, lng, headingDeg, timeMs } = fix;
  const speedMps = fix.speedMps ?? 0;
  const place = { lat, lng, headingDeg, timeMs };
  const movedM = last ? distanceBetweenM(last, fix) : Infinity;
  if (!last || movedM > JUMP_M) return { ...place, glideMs: 0, paceMps: speedMps };

  const isAtRest = movedM === 0 || (movedM < DRIFT_M && speedMps < CREEP_MPS);
  if (isAtRest && headingDeg === last.headingDeg) return last;
  return {
    ...place,
    glideMs: Math.min(LONGEST_GLIDE_MS, Math.max(0, fix.timeMs - last.timeMs)),
    paceMps: last.paceMps + PACE_WEIGHT * (speedMps - last.paceMps),
  };
}

/** The way from one pose to the next, turning the short way round. Null where there is none to go. */
export function glideCar(from: Sighting | null, to: Sighting | null) {
  if (!from || !to) return null;
  const turnDeg =
    from.headingDeg === null || to.headingDeg === null
      ? 0
      : turnAngleDeg(from.headingDeg, to.headingDeg);
  if (from.lat === to.lat && from.lng === to.lng && turnDeg === 0) return null;
  return (share: number): Sighting => ({
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    headingDeg: to.headingDeg === null ? null : to.headingDeg - turnDeg * (1 - share),
  });
}
