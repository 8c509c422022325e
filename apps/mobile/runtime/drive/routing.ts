import { isRefusal, type ApiRequest } from '@driver-alert/contract';
import { bboxAround, cellsIn, pointAlong, type Path, type Route } from '@driver-alert/core';
import type { Connected } from '../account';
import type { Engine } from './engine';

/** Each can be shown or spoken as it stands. */
export const ROUTE_FAILURES = {
  offline: "New routes can't be found while you're offline.",
  avoided: 'There is no route without the roads that you avoid.',
  noRoute: 'No road leads there.',
  outsideRegion: "That trip goes beyond this town's map.",
  unavailable: 'Routes unavailable',
};
export type RouteFailure = keyof typeof ROUTE_FAILURES;

type RouteRequest = ApiRequest<'findRoutes'>['body'];
export type FoundRoutes = { routes: Route[]; failure: RouteFailure | null };

function failureOf(error: unknown, { avoidTolls, avoidHighways }: RouteRequest): RouteFailure {
  if (isRefusal(error, 'no_route')) return avoidTolls || avoidHighways ? 'avoided' : 'noRoute';
  return isRefusal(error, 'outside_region') ? 'outsideRegion' : 'unavailable';
}

/** Never rejects. */
export async function findRoutes(account: Connected, body: RouteRequest): Promise<FoundRoutes> {
  if (!account.device.network.online.get()) return { routes: [], failure: 'offline' };
  // The server needs no more of a destination than where it is.
  const to = { lat: body.to.lat, lng: body.to.lng };
  try {
    const { routes } = await account.api('findRoutes', { body: { ...body, to } });
    return { routes, failure: null };
  } catch (error) {
    return { routes: [], failure: failureOf(error, body) };
  }
}

/** Far enough ahead for a way round a crash to be worth taking, and to outlast a dead spot. */
const WATCHED_AHEAD_M = 100_000;
const REWATCH_EVERY_M = 1000;
const SAMPLE_EVERY_M = 200;

/** The cells that a stretch of a path touches or runs close to, nearest first. */
export function cellsAlong(path: Path, fromM = 0, toM = Infinity): number[] {
  const cells = new Set<number>();
  const endM = Math.min(toM, path.lengthM) + SAMPLE_EVERY_M;
  for (let alongM = fromM; alongM < endM; alongM += SAMPLE_EVERY_M) {
    const around = bboxAround(pointAlong(path, alongM), SAMPLE_EVERY_M);
    for (const cell of cellsIn(around)) cells.add(cell);
  }
  return [...cells];
}

/** Answers the engine's requests for routes, and keeps the hazards of the way ahead loaded. */
export function serveRoutes(account: Connected, engine: Engine): void {
  engine.onEffect((effect) => {
    const plan = engine.store.getState().navigation?.course.plan;
    if (!plan || (effect.kind !== 'reroute' && effect.kind !== 'seekFasterRoute')) return;
    const { destination: to, avoidTolls, avoidHighways } = plan;
    const { from, ticket } = effect;
    const request = { from, to, avoidTolls, avoidHighways, alternatives: 1, isReroute: true };
    void findRoutes(account, request).then(({ routes }) =>
      engine.send({ kind: 'routeAnswer', ticket, route: routes[0] ?? null }),
    );
  });

  const wayAhead = engine.slice(({ navigation }) => ({
    path: navigation?.course.path,
    fromM: Math.floor((navigation?.progress.alongM ?? 0) / REWATCH_EVERY_M) * REWATCH_EVERY_M,
  }));
  wayAhead.subscribe(({ path, fromM }) =>
    account.area.want('route', path ? cellsAlong(path, fromM, fromM + WATCHED_AHEAD_M) : []),
  );
}
