import {
  distanceBetweenM,
  measurePath,
  MINUTE_MS,
  pointAlong,
  type Destination,
  type Plan,
  type RouteOrigin,
} from '@driver-alert/core';
import { createStore } from 'zustand';
import type { Connected } from '../account';
import type { Engine } from './engine';
import { cellsAlong, findRoutes, ROUTE_FAILURES, type FoundRoutes } from './routing';

/** A car that has stood this long is not at a light, and may leave its space either way. */
const PARKED_MS = 3 * MINUTE_MS;
/** A fix this far from the last shows that the routes start where the car no longer is. */
const LEAP_M = 300;

interface Preview extends FoundRoutes {
  /** Null while Route options is closed. */
  destination: Destination | null;
  isLoading: boolean;
  chosenIndex: number;
}

interface StartOptions {
  /** The trip under way goes on afterwards. */
  isStop?: boolean;
  opening?: string;
}

const CLOSED: Preview = {
  destination: null,
  isLoading: false,
  routes: [],
  failure: null,
  chosenIndex: 0,
};

/** From a destination to a plan: by way of the route options, or straight to the fastest. */
export function createPreview(
  account: Connected,
  engine: Engine,
  setOff: (plan: Plan, opening?: string) => void,
) {
  const { settings, whereabouts, device, area } = account;
  const preview = createStore(() => CLOSED);
  let lastRequest = 0;

  function avoided() {
    const { avoidTolls, avoidHighways } = settings.getState();
    return { avoidTolls, avoidHighways };
  }

  function origin(): RouteOrigin {
    const { car, movedAtMs } = engine.store.getState();
    if (!car) return whereabouts.getState().here;
    const isParked = account.clock.nowMs() - movedAtMs > PARKED_MS;
    return { lat: car.lat, lng: car.lng, headingDeg: isParked ? null : car.headingDeg };
  }

  async function showRoutes(destination: Destination) {
    const request = ++lastRequest;
    preview.setState({ ...CLOSED, destination, isLoading: true });
    const found = await findRoutes(account, { from: origin(), to: destination, ...avoided() });
    if (request !== lastRequest) return;
    preview.setState({ ...found, isLoading: false });
    const cells = found.routes.flatMap(({ polyline }) => cellsAlong(measurePath(polyline)));
    area.want('preview', [...new Set(cells)]);
  }

  function reloadRoutes() {
    const { destination } = preview.getState();
    if (destination) void showRoutes(destination);
  }

  function closeRoutes() {
    lastRequest++;
    preview.setState(CLOSED);
    area.want('preview', []);
  }

  async function planFastest(from: RouteOrigin, destination: Destination): Promise<Plan> {
    const request = { from, to: destination, ...avoided(), alternatives: 1 };
    const { routes, failure } = await findRoutes(account, request);
    const [route] = routes;
    if (!route) throw new Error(ROUTE_FAILURES[failure ?? 'unavailable']);
    return { route, destination, ...avoided() };
  }

  /** A new stop takes the place of any other. Another route to the same stop keeps what follows. */
  async function start(plan: Plan, { isStop, opening }: StartOptions) {
    const current = engine.store.getState().navigation?.course.plan;
    let onward = current?.destination === plan.destination ? current.onward : undefined;
    if (current && isStop) {
      const path = measurePath(plan.route.polyline);
      const { destination } = current.onward ?? current;
      onward = await planFastest(pointAlong(path, path.lengthM), destination);
    }
    setOff({ ...plan, onward }, opening);
    closeRoutes();
  }

  const subscriptions = [
    settings.subscribe(({ avoidTolls, avoidHighways }, before) => {
      if (avoidTolls !== before.avoidTolls || avoidHighways !== before.avoidHighways)
        reloadRoutes();
    }),
    device.network.online.subscribe((isOnline) => {
      if (isOnline && preview.getState().failure) reloadRoutes();
    }),
    engine.store.subscribe(({ car }, before) => {
      if (!car || car === before.car) return;
      if (!before.car || distanceBetweenM(before.car, car) > LEAP_M) reloadRoutes();
    }),
  ];
  subscriptions.forEach(account.onDispose);

  return {
    preview,
    showRoutes: (destination: Destination) => void showRoutes(destination),
    reloadRoutes,
    closeRoutes,
    chooseRoute: (chosenIndex: number) => preview.setState({ chosenIndex }),

    // Each of these two throws an error whose message can be shown or spoken.
    startRoute: async (options: StartOptions = {}) => {
      const { destination, routes, chosenIndex } = preview.getState();
      const route = routes[chosenIndex];
      if (destination && route) await start({ route, destination, ...avoided() }, options);
    },
    navigateTo: async (destination: Destination, options: StartOptions = {}) =>
      start(await planFastest(origin(), destination), options),
  };
}
