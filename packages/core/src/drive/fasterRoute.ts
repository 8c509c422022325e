/** The offer of a way round a crash that was confirmed after the route was chosen. */
import { CRASH_DELAY_S, type Route } from '../route';
import { SECOND_MS } from '../units';
import type { Car } from './car';
import { layOutCourse, remainingSAt, type Course } from './course';
import { isOtherSide, passAhead, type Danger } from './dangers';
import type { Moment } from './events';
import { OFF_ROUTE_M } from './matching';
import { alongOf, announce, setOut, type Navigation } from './navigation';
import { passesNear, type Path } from './path';
import { ANSWER_WITHIN_MS, originOf } from './reroute';

const RETRY_MS = 30 * SECOND_MS;
const OFFER_STANDS_MS = 45 * SECOND_MS;
const LEAST_SAVING_S = 60;

export type Detour =
  | { stage: 'seeking'; ticket: number | null; askAtMs: number }
  | { stage: 'offered'; course: Course; savedS: number; lapsesAtMs: number };

function crashesOn(path: Path, alongM: number, crashes: readonly Danger[]): Danger[] {
  return crashes.filter((crash) =>
    crash.sightings.some((sighting) => {
      const pass = passAhead(path, alongM, sighting, crash.type);
      return pass !== undefined && !isOtherSide([sighting], pass.headingDeg);
    }),
  );
}

/** The crashes ahead, and what they will cost beyond what the route's time already allows for. */
function weigh(navigation: Navigation, crashes: readonly Danger[]) {
  const { path, plan } = navigation.course;
  const ahead = crashesOn(path, alongOf(navigation), crashes);
  const unforeseenS = crashesOn(path, 0, crashes).length * CRASH_DELAY_S - plan.route.delayS;
  return { ahead, delayS: Math.min(unforeseenS, ahead.length * CRASH_DELAY_S) };
}

export function noteCrashes(
  navigation: Navigation,
  crashes: readonly Danger[],
  { nowMs }: Moment,
): Navigation {
  const { ahead, delayS } = weigh(navigation, crashes);
  const isNews = ahead.some(({ id }) => !navigation.weighedCrashIds.includes(id));
  if (!isNews || delayS < LEAST_SAVING_S) return navigation;
  return {
    ...navigation,
    weighedCrashIds: ahead.map(({ id }) => id),
    detour: { stage: 'seeking', ticket: null, askAtMs: nowMs },
  };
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
  crashes: readonly Danger[],
  moment: Moment,
): Navigation {
  const { detour } = navigation;
  if (detour?.stage !== 'seeking' || detour.ticket !== ticket || !route) return navigation;
  const course = layOutCourse({ ...navigation.course.plan, route });
  const { ahead, delayS } = weigh(navigation, crashes);
  const savedS = remainingSAt(navigation.course, alongOf(navigation)) + delayS - route.durationS;
  const goesRound = crashesOn(course.path, 0, ahead).length < ahead.length;
  if (!goesRound || savedS < LEAST_SAVING_S) return { ...navigation, detour: null };

  const minutes = Math.round(savedS / 60);
  const saving = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const text = `There is a crash on your route. A faster route saves ${saving}.`;
  moment.say({ id: 'offer', channel: 'offer', text });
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
