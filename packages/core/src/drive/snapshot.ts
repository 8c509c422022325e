/** What of a trip outlasts the app's process. The plan is large and seldom changes: keep it apart. */
import { layOutCourse, type Plan } from './course';
import type { Moment } from './events';
import { NO_PROGRESS } from './matching';
import { navigationOn } from './navigation';
import { pointAlong } from './path';
import type { DriveState } from './state';
import { endTripAtRest } from './trip';

/** Plain JSON, with no position in it. */
export interface TripSnapshot {
  startedAtMs: number;
  movedAtMs: number;
  alertedIds: string[];
  /** Null with no route, or before the car has reached it. */
  alongM: number | null;
}

export function snapshotOf({ trip, navigation, movedAtMs }: DriveState): TripSnapshot | null {
  if (!trip) return null;
  const alongM = navigation?.progress.match ? navigation.progress.alongM : null;
  return { startedAtMs: trip.startedAtMs, movedAtMs, alertedIds: [...trip.alertedIds], alongM };
}

function resumeNavigation(plan: Plan, alongM: number | null, nowMs: number) {
  const course = layOutCourse(plan);
  if (alongM === null) return navigationOn(course, NO_PROGRESS, nowMs);
  const match = { ...pointAlong(course.path, alongM), offsetM: 0 };
  return navigationOn(course, { ...NO_PROGRESS, alongM, match }, nowMs);
}

export function resumeTrip(
  state: DriveState,
  plan: Plan | null,
  { startedAtMs, movedAtMs, alertedIds, alongM }: TripSnapshot,
  moment: Moment,
): DriveState {
  const trip = { startedAtMs, alertedIds: new Set(alertedIds) };
  const navigation = plan && resumeNavigation(plan, alongM, moment.nowMs);
  return endTripAtRest({ ...state, trip, navigation, movedAtMs }, null, moment);
}
