import { SECOND_MS, type DrivePrefs } from '@driver-alert/core';
import type { Connected } from '../account';
import { track, type Engine } from './engine';

export function readPrefs({ profile, settings }: Connected): DrivePrefs {
  const { alertPrefs, units, id } = profile.getState().user;
  const { voice, roadWarnings, driveByAlerts } = settings.getState();
  return { alertPrefs, units, voice, roadWarnings, driveByAlerts, userId: id };
}

const thingsOf = <Thing>({ things }: { things: Thing[] }) => things;

/** Tells the engine of all that it decides by: fixes, time, preferences and the surroundings. */
export function feedEngine(account: Connected, { send }: Engine): void {
  const { device, nearby, reports, profile, settings } = account;
  const sendPrefs = () => send({ kind: 'prefs', prefs: readPrefs(account) });
  const subscriptions = [
    profile.subscribe(sendPrefs),
    settings.subscribe(sendPrefs),
    track(nearby.hazards, thingsOf, (hazards) => send({ kind: 'hazards', hazards })),
    track(nearby.warnings, thingsOf, (warnings) => send({ kind: 'warnings', warnings })),
    track(nearby.items, thingsOf, (items) => send({ kind: 'items', items })),
    track(
      reports.own,
      ({ reportedAtMs }) => reportedAtMs,
      (times) => send({ kind: 'ownReports', filedAtMs: new Map(Object.entries(times)) }),
    ),
    device.location.watch((fix) =>
      send({ kind: 'fix', fix, isInBackground: !device.foreground.get() }),
    ),
    // Not the account's tick, which runs ahead of each fix and would find the signal still lost.
    device.clock.every(SECOND_MS, () => send({ kind: 'tick' })),
  ];
  subscriptions.forEach(account.onDispose);
}
