/** A car that carries a simulated phone, and gives it a fix each second of the phone's clock. */
import {
  decodePolyline,
  KPH_PER_MPS,
  movePoint,
  SECOND_MS,
  type Fix,
  type LatLng,
} from '@driver-alert/core';
import { createStore } from 'zustand/vanilla';
import { aheadOn, travel } from '../../path';
import type { SimulatedPhone } from './phone';
import type { Position } from './state';

/** When the clock is moved by an hour, the car does not drive for one. */
const LONGEST_STEP_MS = 10 * SECOND_MS;
const SWERVE_M = 120;

export interface CarState {
  position: (LatLng & Partial<Position>) | null;
  speedKph: number;
  /** What is left of the path that it drives. */
  ahead: LatLng[];
  /** Whether it takes each route that the app gives. */
  followsRoute: boolean;
  /** Off, its fixes go on showing the last speed where the path has ended. */
  parksAtEnd: boolean;
  hasSignal: boolean;
}

const NEW_CAR: CarState = {
  position: null,
  speedKph: 50,
  ahead: [],
  followsRoute: false,
  parksAtEnd: true,
  hasSignal: true,
};

/** `readRoute` gives the polyline of the route that the app is guiding along. */
export function createCar(
  { clock, moveTo }: SimulatedPhone,
  readRoute: () => string | null,
  initial?: Partial<CarState>,
) {
  const store = createStore<CarState>(() => ({ ...NEW_CAR, ...initial }));
  /** What is left of a recorded drive, with its times moved to the phone's clock. */
  let recording: Fix[] = [];
  let followed: string | null = null;
  let steppedAtMs = clock.now();

  function report(change: Partial<CarState>): void {
    store.setState(change);
    const { position, hasSignal } = store.getState();
    moveTo(hasSignal ? position : null);
  }

  function playRecording(): void {
    const due = recording.filter(({ timeMs }) => timeMs <= clock.now());
    recording = recording.slice(due.length);
    if (due.length > 0) report({ position: due.at(-1) });
  }

  function takeNewRoute(): void {
    const { position, followsRoute } = store.getState();
    if (!position || !followsRoute || readRoute() === followed) return;
    followed = readRoute();
    store.setState({ ahead: followed ? aheadOn(decodePolyline(followed), position) : [] });
  }

  function roll(durationMs: number): void {
    takeNewRoute();
    const { position, speedKph, ahead: path, parksAtEnd } = store.getState();
    if (!position) return;
    const speedMps = speedKph / KPH_PER_MPS;
    const { at, headingDeg, ahead } = travel(position, path, (speedMps * durationMs) / SECOND_MS);
    if (headingDeg !== null) report({ ahead, position: { ...at, headingDeg, speedMps } });
    else report({ ahead, position: parksAtEnd ? { ...position, speedMps: 0 } : position });
  }

  clock.every(SECOND_MS, () => {
    const durationMs = Math.min(Math.abs(clock.now() - steppedAtMs), LONGEST_STEP_MS);
    steppedAtMs = clock.now();
    if (recording.length > 0) playRecording();
    else roll(durationMs);
  });
  report({});

  function steer(change: Partial<CarState>): void {
    recording = [];
    followed = null;
    store.setState({ ahead: [], followsRoute: false, ...change });
  }

  return {
    store,
    hasRoute: () => readRoute() !== null,
    /** Puts it somewhere else at once. */
    place: (position: CarState['position']) => {
      steer({});
      report({ position });
    },
    drive: (path: LatLng[]) => steer({ ahead: path }),
    followRoute: () => steer({ followsRoute: true }),
    /** Turns right, road or no road, until the app has a new route to follow. */
    leaveRoute: () => {
      const { position } = store.getState();
      if (!position) return;
      const aside = movePoint(position, SWERVE_M, (position.headingDeg ?? 0) + 90);
      steer({ ahead: [aside], followsRoute: true });
      followed = readRoute();
    },
    play: (fixes: Fix[]) => {
      steer({});
      const shiftMs = clock.now() - (fixes[0]?.timeMs ?? 0);
      recording = fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs }));
    },
    stop: () => {
      const { position } = store.getState();
      steer({});
      report({ position: position && { ...position, speedMps: 0 } });
    },
  };
}

export type Car = ReturnType<typeof createCar>;
