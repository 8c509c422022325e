/** The confirmed crashes on a route, and what they do to the time that is left. */
import { angleBetweenDeg } from '../geo';
import { CRASH_DELAY_S } from '../route';
import { shareLeftAt } from './course';
import { passAhead, type Danger } from './dangers';
import { SAME_WAY_DEG } from './matching';
import { alongOf, type Navigation } from './navigation';
import type { Path } from './path';

/** Nearer than what alerts: a crash on the street beside the route holds nobody up. */
const ON_THE_ROAD_M = 30;

export interface CrashOnRoute {
  id: string;
  alongM: number;
}

/** Each lies at the head of its queue: the last spot at which a driver going this way saw it. */
export const crashesOn = (path: Path, crashes: readonly Danger[]): CrashOnRoute[] =>
  crashes.flatMap(({ id, type, sightings }) => {
    const seenAtM = sightings.flatMap((sighting) => {
      const pass = passAhead(path, 0, sighting, type);
      if (!pass || pass.offsetM > ON_THE_ROAD_M) return [];
      const turnedDeg = angleBetweenDeg(sighting.headingDeg ?? pass.headingDeg, pass.headingDeg);
      return turnedDeg <= SAME_WAY_DEG ? pass.alongM : [];
    });
    return seenAtM.length > 0 ? { id, alongM: Math.max(...seenAtM) } : [];
  });

export const crashesAhead = (navigation: Navigation): CrashOnRoute[] =>
  navigation.crashes.filter(({ alongM }) => alongM > alongOf(navigation));

/**
 * A crash counts in full until it is passed or cleared, whether or not the router knew of it. Only
 * a delay whose crash the phone has never seen is spread over the route.
 */
export function remainingSOf(navigation: Navigation): number {
  const { course, seenCrashIds } = navigation;
  const { durationS, delayS } = course.plan.route;
  const spreadS = durationS - Math.min(delayS, seenCrashIds.size * CRASH_DELAY_S);
  return (
    spreadS * shareLeftAt(course, alongOf(navigation)) +
    crashesAhead(navigation).length * CRASH_DELAY_S
  );
}
