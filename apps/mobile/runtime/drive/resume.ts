import { SECOND_MS, snapshotOf, type Plan, type TripSnapshot } from '@driver-alert/core';
import type { Connected } from '../account';
import type { Engine } from './engine';

/** Progress that is this much out of date is caught up by the first fix. */
const SAVE_PROGRESS_EVERY_MS = 15 * SECOND_MS;

/** Brings back the trip that was under way when the app last ran, and keeps this one for the next. */
export function resumeAndKeepTrip({ stored }: Connected, engine: Engine): void {
  const savedPlan = stored<{ plan: Plan | null }>('plan', 1, { plan: null });
  const savedTrip = stored<{ snapshot: TripSnapshot | null }>('trip', 1, { snapshot: null });
  const { snapshot } = savedTrip.getState();
  if (snapshot) engine.send({ kind: 'resumeTrip', snapshot, plan: savedPlan.getState().plan });

  const worthSaving = engine.slice(({ trip, navigation, movedAtMs }) => ({
    trip,
    plan: navigation?.course.plan ?? null,
    period: trip && Math.floor(movedAtMs / SAVE_PROGRESS_EVERY_MS),
  }));
  worthSaving.subscribe(({ plan }) => {
    if (plan !== savedPlan.getState().plan) savedPlan.setState({ plan });
    savedTrip.setState({ snapshot: snapshotOf(engine.store.getState()) });
  });
}
