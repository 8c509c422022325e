import {
  SECOND_MS,
  type Crash,
  type LatLng,
  type RouteOptions,
  type RouteOrigin,
  type RoutingRefusal,
  type RoutingResult,
  type TripOptions,
} from '@driver-alert/core';
import { describeRoutes } from '../guidance/describe';
import type { Locality } from '../region/part';
import { AlternativeFinder } from './alternatives';
import { Search } from './cch/search';
import { placeCrashes } from './crashes';
import { createConnector } from './ends';
import { Metrics } from './metrics';
import type { Path } from './path';
import { createSnap } from './snap';
import { loadRoads } from './store';
import { createTimetable } from './timetable';

export interface Router {
  /** Routes come fastest first. */
  route(from: RouteOrigin, to: LatLng, options: RouteOptions): RoutingResult;
  /** The duration of the best route, with no steps or geometry; null where there is none. */
  travelTimeS(from: RouteOrigin, to: LatLng, options: TripOptions): number | null;
  /** Takes the whole current set, and applies the difference from the last one. */
  setCrashes(crashes: readonly Crash[]): void;
}

export function openRouter(dir: string, locality: Locality): Router {
  const roads = loadRoads(dir);
  const metrics = new Metrics(roads);
  const timetable = createTimetable(roads, locality);
  const snap = createSnap(roads.network, roads.segmentIndex);
  const search = new Search(roads.hierarchy);
  const alternatives = new AlternativeFinder(roads, search);
  const connect = createConnector(roads, locality.bounds, snap, search);

  /**
   * Plans by the rules in force at departure. A rule on the way that may change before the car
   * gets there is then taken at its strictest, and the trip is planned again.
   */
  function findPaths(
    from: RouteOrigin,
    to: LatLng,
    options: RouteOptions,
  ): Path[] | RoutingRefusal {
    const atDeparture = timetable.clockAt(options.departAtMs);
    const unsure = new Set<string>();
    for (;;) {
      metrics.setClock((condition) => (unsure.has(condition) ? null : atDeparture(condition)));
      const found = connect(from, to, metrics.for(options), options.isReroute);
      if ('refusal' in found) return found;
      const paths = alternatives.find(found.trip, found.best, options.alternatives);
      const changing = paths.flatMap((path) => timetable.changingAlong(path, options.departAtMs));
      if (changing.every((condition) => unsure.has(condition))) return paths;
      for (const condition of changing) unsure.add(condition);
    }
  }

  return {
    route(from, to, options) {
      const paths = findPaths(from, to, options);
      if ('refusal' in paths) return paths;
      const routes = describeRoutes(roads.network, roads.waysOn, paths, {
        destination: to,
        drivingSide: locality.drivingSide,
        clockAfter: (elapsedS) => timetable.clockAt(options.departAtMs + elapsedS * SECOND_MS),
      });
      return { routes };
    },

    travelTimeS(from, to, options) {
      const paths = findPaths(from, to, { ...options, alternatives: 1 });
      return 'refusal' in paths ? null : paths[0]!.durationS;
    },

    setCrashes: (crashes) => metrics.setCrashOffsets(placeCrashes(roads.network, snap, crashes)),
  };
}
