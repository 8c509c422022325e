import { SECOND_MS, type Fix } from '@driver-alert/core';
import { promptsAnswered } from '../permissions/answered';
import { permissions } from '../permissions/permissions';
import { foreground } from '../screen';
import type { LocationSource } from '../types';
import { toFix } from './toFix';

const REPEAT_AFTER_MS = 3 * SECOND_MS;
const AT_REST_MPS = 0.5;

const listeners = new Set<(fix: Fix) => void>();
let watchId: number | undefined;
let repeat: ReturnType<typeof setTimeout> | undefined;

const stopRepeating = () => clearTimeout(repeat);

/** A browser tells only of changes. Silence at speed is a tunnel; at rest it means "still here". */
function deliver(fix: Fix): void {
  stopRepeating();
  if ((fix.speedMps ?? 0) < AT_REST_MPS) {
    repeat = setTimeout(() => deliver({ ...fix, timeMs: Date.now() }), REPEAT_AFTER_MS);
  }
  for (const listener of listeners) listener(fix);
}

/** Watching would prompt, so it waits until the app has explained itself and asked. */
function reconcile(): void {
  void permissions.check('location').then((state) => {
    if (state === 'granted' && listeners.size > 0) {
      watchId ??= navigator.geolocation.watchPosition(
        (reading) => deliver(toFix(reading)),
        stopRepeating,
        { enableHighAccuracy: true },
      );
    } else if (watchId !== undefined) {
      navigator.geolocation.clearWatch(watchId);
      watchId = undefined;
      stopRepeating();
    }
  });
}

foreground.subscribe(reconcile);
promptsAnswered.subscribe(reconcile);

/** A browser gives no fixes to a page that is out of sight. */
const noBackground = () => undefined;

export const location: LocationSource = {
  watch(listener) {
    listeners.add(listener);
    reconcile();
    return () => {
      listeners.delete(listener);
      reconcile();
    };
  },
  setBackgroundNeed: noBackground,
};

export const defineLocationTask = noBackground;
