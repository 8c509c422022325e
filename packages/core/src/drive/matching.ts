/**
 * Where on its route the car is. Of the passes that the line makes near a fix, only those that the
 * car could have reached since its last match count, and heading decides among them. So progress
 * does not jump where a route crosses itself, doubles back or ends beside its start.
 */
import { angleBetweenDeg, distanceBetweenM, type LatLng } from '../geo';
import { isMoving, secondsBetween, type Car } from './car';
import { isVague } from './fix';
import { passesNear, pointAlong, type Pass, type Path } from './path';

export const OFF_ROUTE_M = 40;
const OFF_ROUTE_FIXES = 3;
const ARRIVAL_M = 40;
/** A car that looks for the way out may get this much further from the first road, and go this far. */
const CAR_PARK_M = { away: 75, across: 300 };
/** A road is at most about this much longer than what the fixes show of it. */
const WINDING = 2;
/** What a pass costs, in metres of offset, for facing the other way and for each metre skipped. */
const COST = { opposed: 40, perMetreSkipped: 0.1 };
export const SAME_WAY_DEG = 60;
const WRONG_WAY_DEG = 135;

export interface Progress {
  alongM: number;
  /** The last fix that matched, and how far from the line it was. Null until one has. */
  match: (LatLng & { offsetM: number }) | null;
  /** The first fix, where that was not on the route. */
  setOffAt: LatLng | null;
  /** Fixes in a row that did not follow on from `alongM`, and that were off the route outright. */
  strayFixes: number;
  offFixes: number;
}

export const NO_PROGRESS: Progress = {
  alongM: 0,
  match: null,
  setOffAt: null,
  strayFixes: 0,
  offFixes: 0,
};

export const isOffRoute = (progress: Progress): boolean => progress.offFixes >= OFF_ROUTE_FIXES;

export const hasArrived = (path: Path, { match, alongM }: Progress): boolean =>
  match !== null && path.lengthM - alongM <= ARRIVAL_M;

const turnedDeg = (car: Car, pass: Pick<Pass, 'headingDeg'>) =>
  car.headingDeg === null ? 0 : angleBetweenDeg(car.headingDeg, pass.headingDeg);

export const goesSameWay = (car: Car, pass: Pick<Pass, 'headingDeg'>): boolean =>
  turnedDeg(car, pass) <= SAME_WAY_DEG;

export const goesWrongWay = (car: Car, pass: Pick<Pass, 'headingDeg'>): boolean =>
  turnedDeg(car, pass) >= WRONG_WAY_DEG;

function matchAt(progress: Progress, car: Car, alongM: number, offsetM: number): Progress {
  const match = { lat: car.lat, lng: car.lng, offsetM };
  return { ...progress, alongM, match, strayFixes: 0, offFixes: 0 };
}

/** Whether the way between two fixes is as long as the way through the route's end would be. */
function passedEnd(path: Path, progress: Progress, car: Car, drivenM: number): boolean {
  if (!progress.match || progress.strayFixes > 0 || isVague(car)) return false;
  const beyondM = distanceBetweenM(pointAlong(path, path.lengthM), car);
  return path.lengthM - progress.alongM + beyondM <= drivenM + ARRIVAL_M;
}

/** Null for a fix that is too vague to say anything. */
export function matchFix(path: Path, progress: Progress, before: Car, car: Car): Progress | null {
  const toleranceM = Math.max(OFF_ROUTE_M, car.accuracyM ?? 0);
  const passes = passesNear(path, car, toleranceM);
  if (isVague(car) && passes.length > 0) return null;

  const sinceMatchM = distanceBetweenM(progress.match ?? pointAlong(path, 0), car);
  const bySpeedM = Math.min(before.speedMps, car.speedMps) * secondsBetween(before, car);
  const drivenM = Math.max(sinceMatchM, bySpeedM);
  const costOf = (pass: Pass) =>
    pass.offsetM +
    (COST.opposed * turnedDeg(car, pass)) / 180 +
    COST.perMetreSkipped * Math.abs(pass.alongM - progress.alongM - sinceMatchM);
  passes.sort((a, b) => costOf(a) - costOf(b));

  const next = passes.find(({ alongM }) => {
    const gainM = alongM - progress.alongM;
    return gainM >= -toleranceM && gainM <= drivenM * WINDING + toleranceM;
  });
  if (next) return matchAt(progress, car, Math.max(progress.alongM, next.alongM), next.offsetM);
  if (passedEnd(path, progress, car, sinceMatchM)) return matchAt(progress, car, path.lengthM, 0);

  // A driver who keeps to another part of the route has taken a short cut, or gone back.
  const strayFixes = progress.strayFixes + 1;
  const elsewhere = passes.find((pass) => goesSameWay(car, pass));
  if (elsewhere && isMoving(car) && strayFixes >= OFF_ROUTE_FIXES) {
    return matchAt(progress, car, elsewhere.alongM, elsewhere.offsetM);
  }

  const setOffAt = progress.setOffAt ?? car;
  const isInCarPark =
    !progress.match &&
    sinceMatchM <= distanceBetweenM(setOffAt, pointAlong(path, 0)) + CAR_PARK_M.away &&
    distanceBetweenM(setOffAt, car) <= CAR_PARK_M.across;
  const isOff = !isInCarPark && passes.every((pass) => isMoving(car) && goesWrongWay(car, pass));
  return { ...progress, setOffAt, strayFixes, offFixes: isOff ? progress.offFixes + 1 : 0 };
}
