/** When to speak of a maneuver, and in which words. Prompts come by time, so at any speed in time. */
import type { Maneuver, RouteStep } from '../route';
import type { Units } from '../units';
import { nextLegIndex, type Course, type Leg } from './course';
import { speakInstruction, speakLanes, speakRoughDistance } from './words';

/** Seconds before a maneuver. The early prompt is for fast roads, where lanes take time to cross. */
const LEAD_S = { early: 60, prepare: 25, now: 7 };
const FAST_ROAD_MPS = 20;
/** A crawling car may speed up at any moment, so it is prompted as if it did 25 km/h. */
const SLOWEST_MPS = 7;
/** A prompt that the next would follow sooner than this is left out. */
const BREATH_S = 7;
/** A distance is not given again until it has shrunk to this share, however the car speeds up. */
const NEWS_SHARE = 0.6;
/** A maneuver that follows sooner gets no time for a prompt of its own, and is joined by "then". */
const THEN_S = LEAD_S.now + BREATH_S;
/** After a maneuver, a stretch longer than this is announced, so that silence does not worry. */
const LONG_STRETCH_S = 120;

/** The stages of one maneuver's prompts. Each is said at most once, and never after a later one. */
const STAGE = { none: 0, early: 1, prepare: 2, now: 3 };

export interface Prompted {
  legIndex: number;
  stage: number;
  /** How far off the maneuver was when it was last named. */
  namedAtM: number;
}

/** The router words an arrival as done; ahead of it, it is still to come. */
const ARRIVALS: Partial<Record<Maneuver, string>> = {
  arrive: 'you will arrive',
  arrive_left: 'your destination is on the left',
  arrive_right: 'your destination is on the right',
};

const clauseOf = (step: RouteStep) =>
  ARRIVALS[step.maneuver] ?? speakInstruction(step).replace(/^./, (first) => first.toLowerCase());

/** The maneuver after this leg's, if the two come in one breath. */
export function closeFollower({ legs }: Course, legIndex: number): Leg | undefined {
  const leg = legs[legIndex];
  const gapS = leg ? Math.min(leg.step.durationS, leg.lengthM / SLOWEST_MPS) : Infinity;
  return gapS <= THEN_S ? legs[legIndex + 1] : undefined;
}

function stageAt(leftS: number, speedMps: number): number {
  if (leftS <= LEAD_S.now) return STAGE.now;
  if (leftS <= LEAD_S.prepare) return STAGE.prepare;
  return leftS <= LEAD_S.early && speedMps >= FAST_ROAD_MPS ? STAGE.early : STAGE.none;
}

function wordManeuver(course: Course, legIndex: number, distance: string | null): string | null {
  const leg = course.legs[legIndex]!;
  const follower = closeFollower(course, legIndex);
  const then = follower ? `, then ${clauseOf(follower.step)}` : '';
  if (distance === null) {
    return leg.step.maneuver in ARRIVALS ? null : `${speakInstruction(leg.step)}${then}.`;
  }
  const lanes = speakLanes(leg.step);
  return `In ${distance}, ${clauseOf(leg.step)}${then}.${lanes ? ` ${lanes}` : ''}`;
}

export const describeManeuver = (step: RouteStep, distanceM: number, units: Units): string =>
  `In ${speakRoughDistance(distanceM, units)}, ${clauseOf(step)}.`;

/**
 * What is due at this point of the course, or null if nothing has changed. With nothing prompted
 * yet, as on a new route, the next maneuver is named however far off it is.
 */
export function promptAt(
  course: Course,
  last: Prompted | null,
  { alongM, speedMps }: { alongM: number; speedMps: number },
  units: Units,
): { prompted: Prompted; text: string | null } | null {
  const legIndex = nextLegIndex(course, alongM);
  const leg = course.legs[legIndex];
  if (!leg) return null;
  const leftM = leg.startM - alongM;
  const leftS = leftM / Math.max(SLOWEST_MPS, speedMps);
  const stage = stageAt(leftS, speedMps);
  const before = last?.legIndex === legIndex ? last : null;
  if (before && before.stage >= stage) return null;

  const prompted = { legIndex, stage, namedAtM: before?.namedAtM ?? Infinity };
  const distance = speakRoughDistance(leftM, units);
  if (stage === STAGE.now) return { prompted, text: wordManeuver(course, legIndex, null) };
  if (leftS > LONG_STRETCH_S) return { prompted, text: `Continue for ${distance}.` };

  const untilNextS = leftS - (stage === STAGE.prepare ? LEAD_S.now : LEAD_S.prepare);
  const isNews = stage !== STAGE.none && leftM <= prompted.namedAtM * NEWS_SHARE;
  if (last && !(isNews && untilNextS >= BREATH_S)) return { prompted, text: null };
  const text = wordManeuver(course, legIndex, distance);
  return { prompted: { ...prompted, namedAtM: leftM }, text };
}
