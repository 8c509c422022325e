/** Asking for a new route: one request at a time, further apart after each that fails. */
import type { Route, RouteOrigin } from '../route';
import { SECOND_MS } from '../units';
import type { Car } from './car';
import { layOutCourse } from './course';
import type { Moment } from './events';
import { isOffRoute } from './matching';
import { announce, setOut, type Navigation } from './navigation';

/** A request that is unanswered for this long has failed: timers sleep in the background. */
export const ANSWER_WITHIN_MS = 10 * SECOND_MS;
const BACKOFF_MS = { first: 2 * SECOND_MS, longest: 30 * SECOND_MS };

export interface Rerouting {
  /** That of the request whose answer is awaited. */
  ticket: number | null;
  tries: number;
  retryAtMs: number;
}

const backoffMs = (tries: number) =>
  Math.min(BACKOFF_MS.longest, BACKOFF_MS.first * 2 ** (tries - 1));

export const originOf = ({ lat, lng, headingDeg }: Car): RouteOrigin => ({ lat, lng, headingDeg });

/** Back on the route, the car needs no other, and an answer that is still to come is dropped. */
export function rerouteIfOff(navigation: Navigation, car: Car, moment: Moment): Navigation {
  const { rerouting, progress, reckonedM } = navigation;
  if (!isOffRoute(progress)) return rerouting ? { ...navigation, rerouting: null } : navigation;
  if (reckonedM !== null || (rerouting && moment.nowMs < rerouting.retryAtMs)) return navigation;

  const ticket = moment.takeTicket();
  const tries = (rerouting?.tries ?? 0) + 1;
  moment.emit({ kind: 'reroute', ticket, from: originOf(car) });
  const retryAtMs = moment.nowMs + ANSWER_WITHIN_MS + backoffMs(tries);
  return { ...navigation, rerouting: { ticket, tries, retryAtMs }, detour: null };
}

export function takeReroute(
  navigation: Navigation,
  { ticket, route }: { ticket: number; route: Route | null },
  car: Car | null,
  moment: Moment,
): Navigation {
  if (navigation.rerouting?.ticket !== ticket) return navigation;
  if (route) {
    const next = setOut(layOutCourse({ ...navigation.course.plan, route }), car, moment);
    // On a road that the map lacks, one route after another is out of reach. That is no news.
    const isOffTheMap = !navigation.progress.match && !next.progress.match;
    return isOffTheMap ? next : announce(next, car, 'New route.', moment);
  }
  const { tries } = navigation.rerouting;
  if (tries === 1) {
    const text = "You have left the route, and I can't get a new one yet.";
    moment.say({ id: 'turn', channel: 'turn', text });
  }
  const retryAtMs = moment.nowMs + backoffMs(tries);
  return { ...navigation, rerouting: { ticket: null, tries, retryAtMs } };
}
