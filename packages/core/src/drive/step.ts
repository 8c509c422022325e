/**
 * The drive engine: a state and an event go in, a new state and effects come out. It reads no
 * clock and does no I/O, so the screen, the background task and a replay all drive alike.
 */
import { rewordWaitingAlerts, updateAlerts } from './alerts';
import { moveCar } from './car';
import { indexHazards, indexWarnings } from './dangers';
import { indexItems, passItems } from './driveBy';
import type { DriveEffect, DriveEvent, Moment } from './events';
import { answerOffer, hushPastOffer, noteCrashes, offerIfFaster, tendDetour } from './fasterRoute';
import { isFromMasts, isOldNews, type Fix } from './fix';
import { hasArrived } from './matching';
import { follow, reckon, type Navigation } from './navigation';
import { rerouteIfOff, takeReroute } from './reroute';
import { resumeTrip } from './snapshot';
import { advanceSpeech, enqueue, finishLine, silence, type Line } from './speech';
import type { DriveState } from './state';
import { arrive, endTripAtRest, endTripByTap, noteMovement, startTrip } from './trip';

const navigate = (state: DriveState, change: (navigation: Navigation) => Navigation) =>
  state.navigation ? { ...state, navigation: change(state.navigation) } : state;

function takeFix(before: DriveState, fix: Fix, isAppOpen: boolean, moment: Moment): DriveState {
  if (before.car && isOldNews(before.car, fix)) return before;
  if (before.trip && before.car && isFromMasts(fix)) return passTime(before, moment);
  const car = moveCar(before.car, fix);
  let state = noteMovement(endTripAtRest(before, car, moment), car, isAppOpen, moment);
  if (state.navigation) {
    const navigation = follow(state.navigation, before.car ?? car, car, moment);
    state = hasArrived(navigation.course.path, navigation.progress)
      ? arrive(state, navigation.course.plan, car, moment)
      : { ...state, navigation: tendDetour(rerouteIfOff(navigation, car, moment), car, moment) };
  }
  state = updateAlerts(state, moment);
  return { ...state, driveBy: passItems(state, car, moment) };
}

function passTime(before: DriveState, moment: Moment): DriveState {
  const state = endTripAtRest(before, null, moment);
  return updateAlerts(
    navigate(state, (navigation) => reckon(navigation, moment)),
    moment,
  );
}

function apply(state: DriveState, event: DriveEvent, moment: Moment): DriveState {
  const { car, driveBy, speech } = state;
  switch (event.kind) {
    case 'fix':
      return takeFix(state, event.fix, !event.isInBackground, moment);
    case 'tick':
      return passTime(state, moment);
    case 'prefs':
      return { ...state, prefs: event.prefs };
    case 'hazards':
      return { ...state, hazards: indexHazards(event.hazards) };
    case 'warnings':
      return { ...state, warnings: indexWarnings(event.warnings) };
    case 'items':
      return { ...state, driveBy: { ...driveBy, near: indexItems(event.items) } };
    case 'ownReports':
      return { ...state, filedAtMs: event.filedAtMs };
    case 'noticedItems':
      return { ...state, driveBy: { ...driveBy, noticedAtMs: event.noticedAtMs } };
    case 'startTrip':
      if (event.opening) moment.say({ id: 'opening', channel: 'opening', text: event.opening });
      return startTrip(state, event.plan, moment);
    case 'resumeTrip':
      return resumeTrip(state, event.plan, event.snapshot, moment);
    case 'endTrip':
      return endTripByTap(state, moment);
    case 'routeAnswer':
      return navigate(state, (navigation) =>
        navigation.rerouting
          ? takeReroute(navigation, event, car, moment)
          : offerIfFaster(navigation, event, state.hazards.confirmedCrashes, moment),
      );
    case 'answerOffer':
      return navigate(state, (navigation) =>
        answerOffer(navigation, event.isAccepted, car, moment),
      );
    case 'dismissAlert': {
      const alerts = state.alerts.map((alert) =>
        alert.id === event.id ? { ...alert, isDismissed: true } : alert,
      );
      return { ...state, alerts };
    }
    case 'dismissArrival':
      return { ...state, pause: state.pause && { ...state.pause, arrivedAt: null } };
    case 'dismissItems': {
      const cardIds = driveBy.cardIds.filter((id) => !event.ids.includes(id));
      return { ...state, driveBy: { ...driveBy, cardIds } };
    }
    case 'askForVoice':
      moment.say({ id: event.id, channel: 'assistant', text: event.text });
      return state;
    case 'hush':
      return { ...state, speech: silence(speech, (line) => line.channel === 'assistant', moment) };
    case 'voiceDone':
      return { ...state, speech: finishLine(speech, event.ticket) };
  }
}

export function step(
  before: DriveState,
  event: DriveEvent,
): { state: DriveState; effects: DriveEffect[] } {
  const effects: DriveEffect[] = [];
  const lines: Line[] = [];
  let { lastTicket } = before;
  const moment: Moment = {
    nowMs: event.nowMs,
    prefs: event.kind === 'prefs' ? event.prefs : before.prefs,
    emit: (effect) => effects.push(effect),
    say: (line) => lines.push(line),
    takeTicket: () => ++lastTicket,
  };
  let state = apply(before, event, moment);
  if (state.hazards !== before.hazards || state.navigation?.course !== before.navigation?.course) {
    const { confirmedCrashes } = state.hazards;
    state = navigate(state, (navigation) => noteCrashes(navigation, confirmedCrashes, moment));
  }
  const queued = rewordWaitingAlerts(lines.reduce(enqueue, state.speech), state);
  const speech = advanceSpeech(hushPastOffer(queued, state.navigation, moment), moment);
  return { state: { ...state, speech, lastTicket }, effects };
}
