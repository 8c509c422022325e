/** Runs a recorded drive through the drive engine, on the track's own clock. */
import {
  createDriveState,
  DEFAULT_ALERT_PREFS,
  SECOND_MS,
  speakingTimeMs,
  step,
  type DriveEffect,
  type DriveHazard,
  type DriveInput,
  type DriveItem,
  type DrivePrefs,
  type Fix,
  type Plan,
} from '@driver-alert/core';

/** A logger may take a point only every so often. A longer silence is a lost signal. */
const SAMPLING_GAP_MS = 30 * SECOND_MS;
/** So that a file that joins drives of different years is as quick as any. */
const MOST_TICKS_IN_A_GAP = 600;

export const DEFAULT_PREFS: DrivePrefs = {
  alertPrefs: DEFAULT_ALERT_PREFS,
  units: 'metric',
  voice: 'all',
  roadWarnings: true,
  driveByAlerts: true,
  userId: null,
};

interface Surroundings {
  plan?: Plan;
  hazards?: DriveHazard[];
  items?: DriveItem[];
}

/** `fix` is the last track point that had come when the effect did. No route request is answered. */
export function replay(
  fixes: readonly Fix[],
  { plan, hazards = [], items = [] }: Surroundings,
): { fix: number; effect: DriveEffect }[] {
  const log: { fix: number; effect: DriveEffect }[] = [];
  let state = createDriveState(DEFAULT_PREFS);
  let [fixIndex, nowMs, spokenAtMs] = [0, fixes[0]?.timeMs ?? 0, 0];

  function send(input: DriveInput) {
    const result = step(state, { ...input, nowMs });
    state = result.state;
    for (const effect of result.effects) {
      log.push({ fix: fixIndex, effect });
      if (effect.kind === 'speak') spokenAtMs = nowMs + speakingTimeMs(effect.text);
    }
  }

  function passTimeUntil(timeMs: number) {
    while (state.speech.current && spokenAtMs < timeMs) {
      nowMs = spokenAtMs;
      send({ kind: 'voiceDone', ticket: state.speech.current.ticket });
    }
    nowMs = timeMs;
  }

  send({ kind: 'hazards', hazards });
  send({ kind: 'items', items });
  send({ kind: 'startTrip', plan: plan ?? null });
  for (const [index, fix] of fixes.entries()) {
    const gapMs = fix.timeMs - nowMs;
    const tickMs = Math.max(SECOND_MS, gapMs / MOST_TICKS_IN_A_GAP);
    while (gapMs > SAMPLING_GAP_MS && nowMs + tickMs < fix.timeMs) {
      passTimeUntil(nowMs + tickMs);
      send({ kind: 'tick' });
    }
    passTimeUntil(fix.timeMs);
    fixIndex = index;
    send({ kind: 'fix', fix });
  }
  passTimeUntil(Infinity);
  return log;
}
