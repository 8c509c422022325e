import { distanceBetweenM, type LatLng } from '../geo';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../units';
import { isOpenAt, nextOpenChangeMs, type Schedule } from './schedule';

const TRACKING_INTERVAL_MS = 30 * SECOND_MS;
const TRACKING_DISTANCE_M = 100;

/** Tracking must not follow the owner home, so it always has an end. */
const OUT_OF_HOURS_TRACKING_MS = HOUR_MS;
const NEVER_CLOSED_TRACKING_MS = DAY_MS;

/** At closing time. Started outside the hours: after an hour, unless it has opened by then. */
export function trackingEndsAtMs(schedule: Schedule, startedAtMs: number): number {
  const changeMs = nextOpenChangeMs(schedule, startedAtMs);
  if (isOpenAt(schedule, startedAtMs)) return changeMs ?? startedAtMs + NEVER_CLOSED_TRACKING_MS;
  const limitMs = startedAtMs + OUT_OF_HOURS_TRACKING_MS;
  return changeMs !== null && changeMs <= limitMs ? trackingEndsAtMs(schedule, changeMs) : limitMs;
}

type TimedPoint = LatLng & { timeMs: number };

/** Kept here because iOS has no timed updates. */
export const isPositionDue = (lastSent: TimedPoint | null, now: TimedPoint): boolean =>
  lastSent === null ||
  now.timeMs - lastSent.timeMs >= TRACKING_INTERVAL_MS ||
  distanceBetweenM(lastSent, now) >= TRACKING_DISTANCE_M;
