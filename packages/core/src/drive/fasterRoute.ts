/** The offer of a way round a crash that was confirmed after the route was chosen. */
import { CRASH_DELAY_S, type Route } from '../route';
import { SECOND_MS, speakDuration } from '../units';
import type { Car } from './car';
import { layOutCourse, type Course } from './course';
import { crashesAhead, crashesOn, remainingSOf } from './crashes';
import type { Danger } from './dangers';
import type { Moment } from './events';
import { OFF_ROUTE_M } from './matching';
import { announce, setOut, type Navigation } from './navigation';
import { passesNear } from './path';
import { ANSWER_WITHIN_MS, originOf } from './reroute';
import { isQueued, silence, type SpeechQueue } from './speech';

const RETRY_MS = 30 * SECOND_MS;
const OFFER_STANDS_MS = 45 * SECOND_MS;
const LEAST_SAVING_S = 60;
const OFFER_LINE_ID = 'offer';
const CRASH_NEWS = 'There is a crash on your route.';

export type Detour =
  | { stage: 'seeking'; ticket: number | null; askAtMs: number }
  | { stage: 'offered'; course: Course; savedS: number; lapsesAtMs: number };

/** A way round is sought once for each crash ahead that the route's time does not allow for. */
export function noteCrashes(
  navigation: Navigation,
  confirmed: readonly Danger[],
  { nowMs }: Moment,
): Navigation {
  const { path, plan } = navigation.course;
  const crashes = crashesOn(path, confirmed);
  const seenCrashIds = new Set([...navigation.seenCrashIds, ...crashes.map(({ id }) => id)]);
  const noted = { ...navigation, crashes, seenCrashIds };
  const isNews = crashesAhead(noted).some(({ id }) => !navigation.seenCrashIds.has(id));
  return isNews && seenCrashIds.size * CRASH_DELAY_S > plan.route.delayS
    ? { ...noted, detour: { stage: 'seeking', ticket: null, askAtMs: nowMs } }
    : noted;
}

/** Asks when it is time to, and withdraws an offer that is old or whose turning was passed. */
export function tendDetour(navigation: Navigation, car: Car, moment: Moment): Navigation {
  const { detour } = navigation;
  if (!detour || navigation.rerouting) return navigation;
  if (detour.stage === 'offered') {
    const isOpen = passesNear(detour.course.path, car, OFF_ROUTE_M).length > 0;
    return isOpen && moment.nowMs < detour.lapsesAtMs
      ? navigation
      : { ...navigation, detour: null };
  }
  if (moment.nowMs < detour.askAtMs) return navigation;
  const ticket = moment.takeTicket();
  moment.emit({ kind: 'seekFasterRoute', ticket, from: originOf(car) });
  const askAtMs = moment.nowMs + ANSWER_WITHIN_MS + RETRY_MS;
  return { ...navigation, detour: { stage: 'seeking', ticket, askAtMs } };
}

export function offerIfFaster(
  navigation: Navigation,
  { ticket, route }: { ticket: number; route: Route | null },
  confirmed: readonly Danger[],
  moment: Moment,
): Navigation {
  const { detour } = navigation;
  if (detour?.stage !== 'seeking' || detour.ticket !== ticket || !route) return navigation;
  const course = layOutCourse({ ...navigation.course.plan, route });
  const ahead = crashesAhead(navigation);
  if (ahead.length === 0) return { ...navigation, detour: null };
  const stillMet = new Set(crashesOn(course.path, confirmed).map(({ id }) => id));
  const savedS = remainingSOf(navigation) - route.durationS;
  if (ahead.every(({ id }) => stillMet.has(id)) || savedS < LEAST_SAVING_S) {
    const text = `${CRASH_NEWS} It adds about ${speakDuration(CRASH_DELAY_S)}.`;
    moment.say({ id: 'delay', channel: 'offer', text });
    return { ...navigation, detour: null };
  }

  const text = `${CRASH_NEWS} A faster route saves ${speakDuration(savedS)}.`;
  moment.say({ id: OFFER_LINE_ID, channel: 'offer', text });
  const lapsesAtMs = moment.nowMs + OFFER_STANDS_MS;
  return { ...navigation, detour: { stage: 'offered', course, savedS, lapsesAtMs } };
}

export function answerOffer(
  navigation: Navigation,
  isAccepted: boolean,
  car: Car | null,
  moment: Moment,
): Navigation {
  if (navigation.detour?.stage !== 'offered') return navigation;
  return isAccepted
    ? announce(
        setOut(navigation.detour.course, car, moment),
        car,
        'Taking the faster route.',
        moment,
      )
    : { ...navigation, detour: null };
}

/** An offer that was answered or has lapsed is not spoken, nor taken up again after a turn. */
export const hushPastOffer = (
  speech: SpeechQueue,
  navigation: Navigation | null,
  moment: Moment,
): SpeechQueue =>
  navigation?.detour?.stage !== 'offered' && isQueued(speech, OFFER_LINE_ID)
    ? silence(speech, ({ id }) => id === OFFER_LINE_ID, moment)
    : speech;
