/** The entry point of a thread that holds one part of a region, and answers calls to it. */
import { workerData } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';
import type { Crash, RouteOptions, TripOptions } from '@driver-alert/core';
import { openPlaces, openRouter, openTiles, type Manifest } from '@driver-alert/maps';
import type { Trip } from './region';

export interface WorkerData {
  part: keyof Parts;
  dir: string;
  locality: Manifest['locality'];
}

/** With no method, it only asks whether the part has opened. */
export interface Call {
  method?: string;
  args?: unknown[];
}

function roads({ dir, locality }: WorkerData) {
  const router = openRouter(dir, locality);
  let appliedJson = '[]';
  /** Each call brings the crashes along, so a thread that was started anew is never behind. */
  const slowedBy = (crashesJson: string) => {
    if (crashesJson !== appliedJson) router.setCrashes(JSON.parse(crashesJson) as Crash[]);
    appliedJson = crashesJson;
    return router;
  };
  return {
    route: (crashesJson: string, { from, to }: Trip, options: RouteOptions) =>
      slowedBy(crashesJson).route(from, to, options),
    travelTimesS: (crashesJson: string, trips: Trip[], options: TripOptions) =>
      trips.map(({ from, to }) => slowedBy(crashesJson).travelTimeS(from, to, options)),
  };
}

function map({ dir }: WorkerData) {
  const tiles = openTiles(dir);
  return {
    tile(z: number, x: number, y: number): Uint8Array {
      const tile = tiles.tile(z, x, y);
      // Copied, because a view takes the whole of its buffer to the other thread.
      return new Uint8Array(tile.length === 0 ? tile : gzipSync(tile));
    },
  };
}

const places = ({ dir, locality }: WorkerData) => openPlaces(dir, locality);

export interface Parts {
  roads: ReturnType<typeof roads>;
  map: ReturnType<typeof map>;
  places: ReturnType<typeof places>;
}

const data = workerData as WorkerData;
const part = { roads, map, places }[data.part](data);

export default ({ method, args = [] }: Call): unknown =>
  method && Reflect.apply(Reflect.get(part, method) as () => unknown, part, args);
