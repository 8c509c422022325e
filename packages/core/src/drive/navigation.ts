/** Following a route: from a fix, or the lack of one, to progress and prompts. */
import { SECOND_MS } from '../units';
import { isMoving, type Car } from './car';
import type { Course } from './course';
import type { CrashOnRoute } from './crashes';
import type { Moment } from './events';
import type { Detour } from './fasterRoute';
import { goesSameWay, isOffRoute, matchFix, NO_PROGRESS, type Progress } from './matching';
import { pointAlong } from './path';
import { promptAt, type Prompted } from './prompts';
import type { Rerouting } from './reroute';
import { speakInstruction } from './words';

/** Some receivers fall silent in a standing car, where nothing is lost by waiting. */
const GPS_LOST_MS = { moving: 5 * SECOND_MS, standing: 60 * SECOND_MS };

export interface Navigation {
  course: Course;
  /** As far as fixes have shown. Only this can arrive or leave the route. */
  progress: Progress;
  /** When the last usable fix came, and the speed at that time. */
  lastFix: { atMs: number; speedMps: number };
  /** While GPS is lost, how far along the car would be at that speed. */
  reckonedM: number | null;
  prompted: Prompted | null;
  /** Set while the car is off the route. */
  rerouting: Rerouting | null;
  detour: Detour | null;
  crashes: readonly CrashOnRoute[];
  /** Those that have cleared too. */
  seenCrashIds: ReadonlySet<string>;
}

export const alongOf = (navigation: Navigation): number =>
  navigation.reckonedM ?? navigation.progress.alongM;

export const isReckoned = (navigation: Navigation): boolean =>
  alongOf(navigation) > navigation.progress.alongM;

export const navigationOn = (course: Course, progress: Progress, nowMs: number): Navigation => ({
  course,
  progress,
  lastFix: { atMs: nowMs, speedMps: 0 },
  reckonedM: null,
  prompted: null,
  rerouting: null,
  detour: null,
  crashes: [],
  seenCrashIds: new Set(),
});

function prompt(
  navigation: Navigation,
  moment: Moment,
  opening: (string | null)[] = [],
): Navigation {
  const at = { alongM: alongOf(navigation), speedMps: navigation.lastFix.speedMps };
  const due = promptAt(navigation.course, navigation.prompted, at, moment.prefs.units);
  const text = [...opening, due?.text].filter(Boolean).join(' ');
  // One id for all: a prompt that is still waiting when the next falls due is out of date.
  if (text) moment.say({ id: 'turn', channel: 'turn', text });
  return due ? { ...navigation, prompted: due.prompted } : navigation;
}

/** Starts on a course from where the car is. */
export function setOut(course: Course, car: Car | null, { nowMs }: Moment): Navigation {
  const progress = (car && matchFix(course.path, NO_PROGRESS, car, car)) ?? NO_PROGRESS;
  const lastFix = { atMs: nowMs, speedMps: car?.speedMps ?? 0 };
  return { ...navigationOn(course, progress, nowMs), lastFix };
}

/**
 * A route's first words. `news` says why it replaces another. The way to set off is left unsaid
 * only where the car is already going that way.
 */
export function announce(
  navigation: Navigation,
  car: Car | null,
  news: string | null,
  moment: Moment,
): Navigation {
  const { course, progress } = navigation;
  const departure = course.legs[0] ? speakInstruction(course.legs[0].step) : 'Follow the route';
  const isUnderWay =
    news && car && progress.match && goesSameWay(car, pointAlong(course.path, progress.alongM));
  return prompt(navigation, moment, [news, isUnderWay ? null : `${departure}.`]);
}

/** With no fix for a while, as in a tunnel, the car is taken to go on along the route. */
export function reckon(navigation: Navigation, moment: Moment): Navigation {
  const { course, progress, lastFix } = navigation;
  const silentMs = moment.nowMs - lastFix.atMs;
  if (silentMs < GPS_LOST_MS[isMoving(lastFix) ? 'moving' : 'standing']) return navigation;
  if (!isMoving(lastFix) || !progress.match || isOffRoute(progress)) {
    return { ...navigation, reckonedM: progress.alongM };
  }
  const drivenM = (lastFix.speedMps * silentMs) / SECOND_MS;
  const reckonedM = Math.min(course.path.lengthM, progress.alongM + drivenM);
  return prompt({ ...navigation, reckonedM }, moment);
}

export function follow(navigation: Navigation, before: Car, car: Car, moment: Moment): Navigation {
  const progress = matchFix(navigation.course.path, navigation.progress, before, car);
  if (!progress) return reckon(navigation, moment);
  const lastFix = { atMs: moment.nowMs, speedMps: car.speedMps };
  const moved = { ...navigation, progress, lastFix, reckonedM: null };
  return progress.strayFixes === 0 ? prompt(moved, moment) : moved;
}
