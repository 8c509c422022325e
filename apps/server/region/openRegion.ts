import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { RoutingProvider } from '@driver-alert/core';
import { readManifest, RegionError } from '@driver-alert/maps';
import type { Region } from './region';
import { startPart } from './threads';

const MAX_TILE_THREADS = 4;

/**
 * Routes, searches and tiles each have threads of their own, so a burst of one kind holds up
 * neither the others nor the alerts. They run `workerFile`, the bundle of `worker.ts`, which the
 * build puts beside the server's own.
 */
export async function openRegion(
  dir: string,
  workerFile = join(import.meta.dirname, 'worker.js'),
): Promise<Region & RoutingProvider & { close(): Promise<void> }> {
  const manifest = readManifest(dir);
  const { id, name, currency, locality } = manifest;
  const tileThreads = Math.min(MAX_TILE_THREADS, Math.ceil(availableParallelism() / 4));
  const roads = startPart(workerFile, { part: 'roads', dir, locality }, 1);
  const places = startPart(workerFile, { part: 'places', dir, locality }, 1);
  const map = startPart(workerFile, { part: 'map', dir, locality }, tileThreads);

  const parts = [roads, places, map];
  const close = async () => {
    await Promise.all(parts.map((part) => part.close()));
  };
  await Promise.all(parts.map((part) => part.opened)).catch(async (error: unknown) => {
    await close();
    if (error instanceof Error) throw error;
    // SQLite's errors lose their class and their words on the way out of a thread.
    throw new RegionError(`A file of the region in ${dir} can't be read. Copy or import it again.`);
  });

  let crashesJson = '[]';
  return {
    manifest,
    town: { ...locality, regionId: id, name, currency },
    places: places.remote,
    tile: map.remote.tile,
    route: (from, to, options) => roads.remote.route(crashesJson, { from, to }, options),
    travelTimesS: (trips, options) => roads.remote.travelTimesS(crashesJson, trips, options),
    setCrashes(crashes) {
      crashesJson = JSON.stringify(crashes);
    },
    close,
  };
}
