/** When a trip begins and ends. Alerts come only during one, and each of them once. */
import { distanceBetweenM, type LatLng } from '../geo';
import { HOUR_MS, KPH_PER_MPS, MINUTE_MS } from '../units';
import { isMoving, MOVING_MPS, secondsBetween, type Car } from './car';
import { layOutCourse, type Destination, type Plan } from './course';
import type { Moment } from './events';
import { announce, setOut } from './navigation';
import { silence } from './speech';
import type { DriveState } from './state';

const SELF_START_MPS = 15 / KPH_PER_MPS;
const TRIP_REST_MS = 30 * MINUTE_MS;
/** A signal that was lost on the move and stays lost this long was lost in a garage. */
const SIGNAL_GONE_MS = 2 * HOUR_MS;
/** A rest of this length ends the drive for which alerts were turned off. A red light does not. */
const PAUSE_REST_MS = 5 * MINUTE_MS;
/** A car this near to where it arrived is looking for a space. */
const PARKING_M = 300;

export interface Trip {
  startedAtMs: number;
  alertedIds: ReadonlySet<string>;
}

/** After an arrival, or after alerts were turned off, no trip starts by itself for a while. */
export interface Pause {
  /** Driving away from here ends the pause. */
  near: LatLng | null;
  /** The destination, until the driver has seen that it was reached. */
  arrivedAt: Destination | null;
}

export function startTrip(state: DriveState, plan: Plan | null, moment: Moment): DriveState {
  if (state.trip && !plan) return state;
  const { car } = state;
  moment.emit({ kind: 'tripStarted' });
  // What the driver was told of a moment ago is no news in the trip that follows.
  const alertedIds = new Set(state.alerts.map(({ id }) => id));
  return {
    ...state,
    trip: { startedAtMs: moment.nowMs, alertedIds },
    navigation: plan && announce(setOut(layOutCourse(plan), car, moment), car, null, moment),
    pause: null,
    movedAtMs: moment.nowMs,
  };
}

function endTrip(state: DriveState, pause: Pause | null, { nowMs, emit }: Moment): DriveState {
  emit({ kind: 'tripEnded' });
  const alerts = state.alerts.map((alert) => ({ ...alert, passedAtMs: nowMs, isDismissed: true }));
  return { ...state, trip: null, navigation: null, pause, alerts, movedAtMs: nowMs };
}

/** Ending a route leaves alerts free to come on again. Turning alerts off does not. */
export function endTripByTap(state: DriveState, moment: Moment): DriveState {
  if (!state.trip) return state;
  const speech = silence(state.speech, ({ channel }) => channel !== 'assistant', moment);
  const pause = state.navigation ? null : { near: null, arrivedAt: null };
  return endTrip({ ...state, speech }, pause, moment);
}

export function arrive(state: DriveState, plan: Plan, at: Car, moment: Moment): DriveState {
  const { destination, route, onward } = plan;
  const side = /^arrive_(.+)/.exec(route.steps.at(-1)?.maneuver ?? '')?.[1];
  const text = `You have arrived at ${destination.name}${side ? `, on the ${side}` : ''}.`;
  if (onward) {
    const navigation = setOut(layOutCourse(onward), at, moment);
    const news = `${text} Next is ${onward.destination.name}.`;
    return { ...state, navigation: announce(navigation, at, news, moment) };
  }
  moment.emit({ kind: 'arrived' });
  moment.say({ id: 'turn', channel: 'turn', text });
  return endTrip(state, { near: at, arrivedAt: destination }, moment);
}

/**
 * Ends a trip with no route after a long rest. A gap in the fixes counts as rest only if `next`,
 * the fix that ends it, shows that the car has not been driving meanwhile.
 */
export function endTripAtRest(state: DriveState, next: Car | null, moment: Moment): DriveState {
  const { trip, navigation, car } = state;
  const restMs = moment.nowMs - state.movedAtMs;
  if (!trip || navigation || restMs < TRIP_REST_MS) return state;
  const mayHaveDriven =
    car !== null &&
    isMoving(car) &&
    restMs < SIGNAL_GONE_MS &&
    (!next || distanceBetweenM(car, next) >= MOVING_MPS * secondsBetween(car, next));
  return mayHaveDriven ? state : { ...endTrip(state, null, moment), alerts: [] };
}

function isPauseOver(pause: Pause, car: Car, restMs: number): boolean {
  const hasLeft = pause.near !== null && distanceBetweenM(pause.near, car) > PARKING_M;
  return hasLeft || restMs >= PAUSE_REST_MS;
}

/** Notes the car's movement, which starts a trip if the app is open. */
export function noteMovement(
  state: DriveState,
  car: Car,
  isAppOpen: boolean,
  moment: Moment,
): DriveState {
  const restMs = moment.nowMs - state.movedAtMs;
  const pause = state.pause && !isPauseOver(state.pause, car, restMs) ? state.pause : null;
  const moved = { ...state, car, pause, movedAtMs: isMoving(car) ? moment.nowMs : state.movedAtMs };
  const isDriving = car.speedMps > SELF_START_MPS && car.headingDeg !== null;
  return isDriving && isAppOpen && !pause ? startTrip(moved, null, moment) : moved;
}
