import { availableParallelism } from 'node:os';
import type { RoutingProvider } from '@driver-alert/core';
import { mapAssets, readManifest, RegionError } from '@driver-alert/maps';
import type { Region } from './region';
import { startPart } from './threads';

const MAX_TILE_THREADS = 4;

/**
 * Routes, searches and tiles each have threads of their own, so a burst of one kind holds up
 * neither the others nor the alerts.
 */
export async function openRegion(
  dir: string,
): Promise<Region & RoutingProvider & { close(): Promise<void> }> {
  const manifest = readManifest(dir);
  const { id, name, currency, locality } = manifest;
  const tileThreads = Math.min(MAX_TILE_THREADS, Math.ceil(availableParallelism() / 4));
  const roads = startPart({ part: 'roads', dir, locality }, 1);
  const places = startPart({ part: 'places', dir, locality }, 1);
  const map = startPart({ part: 'map', dir, locality }, tileThreads);

  const parts = [roads, places, map];
  const close = async () => {
    await Promise.all(parts.map((part) => part.close()));
  };
  const opening = Promise.all([mapAssets(), ...parts.map((part) => part.opened)]);
  const [mapFiles] = await opening.catch(async (error: unknown) => {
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
    mapFiles,
    tile: map.remote.tile,
    route: (from, to, options) => roads.remote.route(crashesJson, { from, to }, options),
    travelTimesS: (trips, options) => roads.remote.travelTimesS(crashesJson, trips, options),
    setCrashes(crashes) {
      crashesJson = JSON.stringify(crashes);
    },
    close,
  };
}
