/**
 * Fixes come from a plain watch while the app is on the screen, and from a system task while a
 * drive or tracking needs them behind a locked one. `reconcile` alone starts and stops the two.
 */
import { isOldNews, MINUTE_MS, SECOND_MS, type Fix } from '@driver-alert/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { waitAtMost } from '../deadline';
import { promptsAnswered } from '../permissions/answered';
import { ifPrecise } from '../permissions/ifPrecise';
import { foreground } from '../screen';
import type { BackgroundNeed, LocationSource } from '../types';
import { toFix } from './toFix';

/** The system keeps this name across restarts and updates of the app. */
const TASK_NAME = 'location';
const RETRY_MS = 5 * SECOND_MS;
/** How long timers go on after the last fix, for guidance through a tunnel. */
const TASK_RUN_MS = 4 * MINUTE_MS;
/** With one more run, this stays under the ten minutes after which expo-task-manager stops timers. */
const UNBROKEN_RUNS_MS = 5 * MINUTE_MS;

/** iOS ignores `timeInterval`, and with any `distanceInterval` a parked truck would fall silent. */
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

const NOTICES: Record<BackgroundNeed, string> = {
  drive: 'Alerts and guidance are on.',
  tracking: 'Your business is sharing its live location.',
};

const listeners = new Set<(fix: Fix) => void>();
const needs = new Set<BackgroundNeed>();
let areNeedsKnown = false;
let lastFix: Fix | undefined;
let watch: Location.LocationSubscription | undefined;
let endTaskRun: (() => void) | undefined;
let lastBreakMs = Date.now();
let reconciled = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

/** Both sources give the same readings while both run. */
function deliver(reading: Location.LocationObject): void {
  const fix = toFix(reading);
  if (lastFix && isOldNews(lastFix, fix)) return;
  lastFix = fix;
  for (const listener of listeners) listener(fix);
}

function endWatch(): void {
  watch?.remove();
  watch = undefined;
}

async function reconcileWatch(): Promise<void> {
  const { granted } = await Location.getForegroundPermissionsAsync().then(ifPrecise);
  if (granted && foreground.get() && listeners.size > 0) {
    watch ??= await Location.watchPositionAsync(
      // Android offers to switch location on: once is enough, and not at each retry.
      { ...EVERY_FIX, mayShowUserSettingsDialog: retry === undefined },
      deliver,
      () => {
        endWatch();
        retryLater();
      },
    );
  } else {
    endWatch();
  }
}

async function reconcileTask(): Promise<void> {
  if (!areNeedsKnown) return;
  const { granted } = await Location.getBackgroundPermissionsAsync();
  if (!granted || needs.size === 0) {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  } else if (foreground.get()) {
    // Android starts a foreground service only from the screen. Starting again is harmless, and
    // brings back a service that the system has ended.
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...EVERY_FIX,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Driver Alert',
        notificationBody: [...needs].map((need) => NOTICES[need]).join(' '),
        // expo-speech shuts its engine down for good when the app is swiped away. A process that
        // the service kept alive after that would be mute.
        killServiceOnDestroy: true,
      },
    });
  }
}

/** Neither source starts while the phone's location is switched off, and nothing tells when it is on again. */
function retryLater(): void {
  clearTimeout(retry);
  retry = setTimeout(reconcile, RETRY_MS);
}

function reconcile(): void {
  reconciled = reconciled
    .then(reconcileWatch)
    .catch(retryLater)
    .then(reconcileTask)
    .catch(retryLater);
}

foreground.subscribe(reconcile);
promptsAnswered.subscribe(reconcile);

export const location: LocationSource = {
  watch(listener) {
    listeners.add(listener);
    reconcile();
    return () => {
      listeners.delete(listener);
      reconcile();
    };
  },
  setBackgroundNeed(need, isOn) {
    if (isOn === needs.has(need)) return;
    if (isOn) needs.add(need);
    else needs.delete(need);
    reconcile();
  },
};

/**
 * Android runs timers only during a task, and ends an app with no screen 2 s after the last one,
 * in mid-sentence or mid-request. So each run lasts until the next has begun, but for a break now
 * and then, which alone restarts the library's ten minutes.
 */
const outlastLastRun = () =>
  waitAtMost(TASK_RUN_MS, null, (done) => {
    endTaskRun?.();
    endTaskRun = done;
    if (Date.now() - lastBreakMs < UNBROKEN_RUNS_MS) return;
    lastBreakMs = Date.now();
    done();
  });

/**
 * To be called at the top of the entry point, since the system may start the app for this task
 * alone. Until the app is `restored`, fixes wait, and a task left from the last run is left on.
 */
export function defineLocationTask(restored: Promise<unknown>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    await restored;
    data?.locations?.forEach(deliver);
    if (Platform.OS === 'android') await outlastLastRun();
  });
  void restored.then(() => {
    areNeedsKnown = true;
    reconcile();
  });
}
