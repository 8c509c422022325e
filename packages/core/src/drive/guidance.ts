/** What the screen shows of a drive, read off the engine's state. */
import type { RouteStep } from '../route';
import type { Car } from './car';
import { limitKphAt, nextLegIndex } from './course';
import { remainingSOf } from './crashes';
import { goesWrongWay, isOffRoute } from './matching';
import { alongOf, isReckoned, type Navigation } from './navigation';
import { pointAlong } from './path';
import { closeFollower } from './prompts';
import type { DriveState } from './state';

/** A car nearer to its route than this is drawn on it. */
const SNAP_M = 20;

/** `joining`: not yet on the first road. `offRoute`: a request for a new route has failed. */
type GuidanceStatus = 'onRoute' | 'joining' | 'gpsLost' | 'rerouting' | 'offRoute';

export interface Guidance {
  status: GuidanceStatus;
  /** The next maneuver. Null on a route that has no steps. */
  step: RouteStep | null;
  stepIndex: number;
  toStepM: number;
  /** The one after it, where that follows at once. */
  thenStep: RouteStep | null;
  alongM: number;
  remainingM: number;
  remainingS: number;
  limitKph: number | null;
}

function statusOf({ reckonedM, rerouting, progress }: Navigation): GuidanceStatus {
  if (reckonedM !== null) return 'gpsLost';
  if (!rerouting) return progress.match ? 'onRoute' : 'joining';
  return rerouting.tries === 1 && rerouting.ticket !== null ? 'rerouting' : 'offRoute';
}

export function guidanceOf({ navigation }: DriveState): Guidance | null {
  if (!navigation) return null;
  const { course, progress } = navigation;
  const alongM = alongOf(navigation);
  const stepIndex = nextLegIndex(course, alongM);
  const leg = course.legs[stepIndex];
  return {
    status: statusOf(navigation),
    step: leg?.step ?? null,
    stepIndex,
    toStepM: Math.max(0, (leg?.startM ?? course.path.lengthM) - alongM),
    thenStep: closeFollower(course, stepIndex)?.step ?? null,
    alongM,
    remainingM: course.path.lengthM - alongM,
    remainingS: remainingSOf(navigation),
    limitKph: progress.match && !isOffRoute(progress) ? limitKphAt(course, alongM) : null,
  };
}

/** The car as it is drawn: on the line of the route that it follows, also through a tunnel. */
export function shownCarOf({ car, navigation }: DriveState): Car | null {
  if (!car || !navigation) return car;
  const { course, progress, lastFix } = navigation;
  const isOnLine = progress.strayFixes === 0 && (progress.match?.offsetM ?? Infinity) <= SNAP_M;
  if (!isReckoned(navigation) && !isOnLine) return car;
  const onLine = pointAlong(course.path, alongOf(navigation));
  // A car that has yet to turn round is not shown as if it had.
  if (!isReckoned(navigation) && goesWrongWay(car, onLine)) return car;
  return { ...car, ...onLine, speedMps: lastFix.speedMps };
}
