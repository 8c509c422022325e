/** A route laid out by distance, to read off what holds at any point of it. */
import type { LatLng } from '../geo';
import type { Route, RouteStep } from '../route';
import { KPH_PER_MPS } from '../units';
import { lastStartedBy, measurePath, type Path } from './path';

/** The sign turns red above this multiple of the limit. */
const SPEEDING_FACTOR = 1.05;
/** A maneuver stays up this far past its point, or drift at a stop line would take it away. */
const MANEUVER_DONE_M = 12;

export interface Destination extends LatLng {
  name: string;
  /** Its street or town. */
  detail?: string;
  /** Set where it is a listed business. */
  businessId?: string;
}

/** What the driver chose. A reroute changes the route and keeps the rest. */
export interface Plan {
  route: Route;
  destination: Destination;
  avoidTolls: boolean;
  avoidHighways: boolean;
  /** Makes the destination a stop on the way. It is routed in advance, so going on needs no signal. */
  onward?: Plan;
}

/** A step of the route, from its maneuver up to the next. */
export interface Leg {
  step: RouteStep;
  startM: number;
  lengthM: number;
  /** Where the maneuver is behind the car. Until then it is the one that is shown. */
  doneM: number;
  /** The sum of the steps' durations before this one. */
  startS: number;
}

export interface Course {
  plan: Plan;
  path: Path;
  legs: readonly Leg[];
  limits: readonly { startM: number; endM: number; kph: number }[];
}

export function layOutCourse(plan: Plan): Course {
  const { polyline, steps, speedLimits } = plan.route;
  const path = measurePath(polyline);
  const alongM = (pointIndex = Infinity) => path.pointsAlongM[pointIndex] ?? path.lengthM;
  let elapsedS = 0;
  const legs = steps.map((step, index) => {
    const [startM, startS] = [alongM(step.pointIndex), elapsedS];
    elapsedS += step.durationS;
    const doneM = alongM(step.endIndex ?? step.pointIndex) + MANEUVER_DONE_M;
    return { step, startM, startS, doneM, lengthM: alongM(steps[index + 1]?.pointIndex) - startM };
  });
  const limits = speedLimits.map(({ fromIndex, toIndex, kph }) => ({
    startM: alongM(fromIndex),
    endM: alongM(toIndex),
    kph,
  }));
  return { plan, path, legs, limits };
}

/** The leg whose maneuver is to be made next. The first one only departs, so it is never next. */
export function nextLegIndex({ legs }: Course, alongM: number): number {
  let index = Math.max(1, lastStartedBy(legs, alongM) + 1);
  while (index > 1 && alongM < legs[index - 1]!.doneM) index--;
  return index;
}

export function limitKphAt({ limits }: Course, alongM: number): number | null {
  const limit = limits[lastStartedBy(limits, alongM)];
  return limit && alongM <= limit.endM ? limit.kph : null;
}

export const isSpeeding = (speedMps: number, limitKph: number): boolean =>
  speedMps * KPH_PER_MPS > limitKph * SPEEDING_FACTOR;

/** Of the driving time. The steps say how that is spread along the route; with none, it is even. */
export function shareLeftAt({ path, legs }: Course, alongM: number): number {
  const [leg, last] = [legs[lastStartedBy(legs, alongM)], legs.at(-1)];
  const stepsS = last ? last.startS + last.step.durationS : 0;
  const shareDone =
    leg && stepsS > 0
      ? (leg.startS + (leg.step.durationS * (alongM - leg.startM)) / (leg.lengthM || 1)) / stepsS
      : alongM / (path.lengthM || 1);
  return 1 - shareDone;
}
