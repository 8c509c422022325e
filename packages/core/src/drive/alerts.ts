/** An alert's life: raised once in a trip, counted down, passed, and soon after forgotten. */
import { distanceBetweenM } from '../geo';
import { MINUTE_MS, SECOND_MS, type Units } from '../units';
import {
  ABEAM_DEG,
  aheadWithinDeg,
  locate,
  viewpointOf,
  type DangerAhead,
  type Viewpoint,
} from './ahead';
import { DANGER_KINDS, isRoadWarning, type Danger } from './dangers';
import type { Moment } from './events';
import { isWaiting, type Line, type SpeechQueue } from './speech';
import type { DriveState } from './state';
import type { Trip } from './trip';
import { speakRoughDistance } from './words';

/** Only a driver who has reached a hazard can tell if it is still there, so the question stays. */
const ASK_AFTER_PASSING_MS = 10 * SECOND_MS;
/** A hazard that falls behind further off than this was not passed: the car has turned away. */
const IN_SIGHT_M = 150;
/** A distance that grows by more than this is to a later pass of the same spot. */
const RECEDING_M = 100;
/** A report filed shortly before setting off is as fresh as one filed on the way. */
const JUST_FILED_MS = 10 * MINUTE_MS;
/** A hazard may lie beside the route, and the car too. */
const SEARCH_MARGIN_M = 100;
/** What a fast car covers while its driver opens the assistant and speaks. */
const SPEAKING_UP_M = 1000;

export interface Alert extends DangerAhead {
  passedAtMs: number | null;
  isDismissed: boolean;
}

export const describeSide = ({ isOtherSide }: DangerAhead): string =>
  isOtherSide ? 'on the other side' : 'ahead';

export function describeDanger(danger: DangerAhead, units: Units): string {
  const distance = speakRoughDistance(danger.distanceM, units);
  return `${DANGER_KINDS[danger.type].label} ${describeSide(danger)}, in ${distance}.`;
}

const lineOf = (danger: DangerAhead, units: Units): Line => ({
  id: danger.id,
  channel: 'hazard',
  text: describeDanger(danger, units),
});

function isWanted(danger: Danger, state: DriveState, trip: Trip, nowMs: number): boolean {
  const { alertPrefs, roadWarnings } = state.prefs;
  if (isRoadWarning(danger.type)) return roadWarnings;
  const filedAtMs = state.filedAtMs.get(danger.id) ?? -Infinity;
  return (
    danger.expiresAtMs > nowMs &&
    alertPrefs.types.includes(danger.type) &&
    filedAtMs < trip.startedAtMs - JUST_FILED_MS
  );
}

function countDown(alert: Alert, danger: Danger, view: Viewpoint, nowMs: number): Alert | null {
  const ahead = locate(view, danger, alert.distanceM + RECEDING_M, () =>
    view.route ? 180 : ABEAM_DEG,
  );
  if (ahead) return { ...alert, distanceM: ahead.distanceM };
  const wasSeen =
    alert.distanceM <= IN_SIGHT_M ||
    danger.sightings.some((sighting) => distanceBetweenM(view, sighting) <= IN_SIGHT_M);
  return wasSeen && !isRoadWarning(alert.type)
    ? { ...alert, distanceM: 0, passedAtMs: nowMs }
    : null;
}

function raise(state: DriveState, trip: Trip, view: Viewpoint, moment: Moment): Alert[] {
  const reachM = state.prefs.alertPrefs.distanceM;
  const raised: Alert[] = [];
  for (const dangers of [state.hazards, state.warnings]) {
    for (const danger of dangers.near(view, reachM + SEARCH_MARGIN_M)) {
      if (trip.alertedIds.has(danger.id) || !isWanted(danger, state, trip, moment.nowMs)) continue;
      const ahead = locate(view, danger, reachM, aheadWithinDeg);
      if (ahead) raised.push({ ...ahead, passedAtMs: null, isDismissed: false });
    }
  }
  return raised.sort((a, b) => a.distanceM - b.distanceM);
}

/** The map has a point for each track of a crossing, and often one for each lane's camera. */
const isTwin = (a: Alert, b: Alert) =>
  isRoadWarning(a.type) && a.type === b.type && Math.abs(a.distanceM - b.distanceM) <= IN_SIGHT_M;

export function updateAlerts(state: DriveState, moment: Moment): DriveState {
  const { trip } = state;
  const view = viewpointOf(state);
  const alerts = state.alerts.flatMap((alert) => {
    if (alert.passedAtMs !== null) {
      return moment.nowMs - alert.passedAtMs < ASK_AFTER_PASSING_MS ? alert : [];
    }
    const danger = state.hazards.byId.get(alert.id) ?? state.warnings.byId.get(alert.id);
    if (!trip || !view || !danger || !isWanted(danger, state, trip, moment.nowMs)) return [];
    return countDown(alert, danger, view, moment.nowMs) ?? [];
  });

  const raised = trip && view ? raise(state, trip, view, moment) : [];
  if (state.alerts.length + raised.length === 0) return state;
  for (const alert of raised) {
    if (alerts.some((other) => isTwin(alert, other))) continue;
    const { id, type, distanceM, isOtherSide } = alert;
    const kind = isRoadWarning(type) ? 'warningAlert' : 'hazardAlert';
    moment.emit({ kind, id, type, distanceM: Math.round(distanceM), isOtherSide });
    moment.say(lineOf(alert, state.prefs.units));
    alerts.push(alert);
  }
  alerts.sort((a, b) => a.distanceM - b.distanceM);
  if (!trip || raised.length === 0) return { ...state, alerts };
  const alertedIds = new Set([...trip.alertedIds, ...raised.map(({ id }) => id)]);
  return { ...state, alerts, trip: { ...trip, alertedIds } };
}

/** Alerts that wait for the voice go nearest first, with the distance as it now is, and not once passed. */
export function rewordWaitingAlerts(
  speech: SpeechQueue,
  { alerts, prefs }: DriveState,
): SpeechQueue {
  const others = speech.waiting.filter(({ channel }) => channel !== 'hazard');
  if (others.length === speech.waiting.length) return speech;
  const lines = alerts
    .filter((alert) => alert.passedAtMs === null && !alert.isDismissed)
    .filter(({ id }) => isWaiting(speech, id))
    .map((alert) => lineOf(alert, prefs.units));
  return { ...speech, waiting: [...others, ...lines] };
}

/** What a spoken vote may mean: the hazards that have alerted and are still near, nearest first. */
export function alertedNearby({ car, trip, hazards, prefs }: DriveState): Danger[] {
  if (!car || !trip) return [];
  const distanceM = ({ sightings }: Danger) =>
    Math.min(...sightings.map((sighting) => distanceBetweenM(car, sighting)));
  return hazards
    .near(car, prefs.alertPrefs.distanceM + SPEAKING_UP_M)
    .filter(({ id }) => trip.alertedIds.has(id))
    .sort((a, b) => distanceM(a) - distanceM(b));
}
