import { MAP_FONT, MAP_PATHS, MAP_THEMES, MAX_TILE_ZOOM } from '@driver-alert/contract';
import { cellBBox } from '@driver-alert/core';
import { MercatorCoordinate } from 'maplibre-gl';
import { MIN_OFFLINE_ZOOM, type OfflineArea } from './types';

/** Everything that the map needs to draw one cell. */
function* pathsFor(regionId: string, cell: number) {
  const sprite = MAP_PATHS.sprite(devicePixelRatio);
  yield* MAP_THEMES.map((theme) => MAP_PATHS.style(regionId, theme));
  yield* [`${sprite}.json`, `${sprite}.png`];
  // A letter whose range can't be had is drawn in the browser's own font.
  yield MAP_PATHS.glyphs(MAP_FONT, '0-255');

  const { west, south, east, north } = cellBBox(cell);
  const from = MercatorCoordinate.fromLngLat([west, north]);
  const to = MercatorCoordinate.fromLngLat([east, south]);
  for (let zoom = MAX_TILE_ZOOM; zoom >= MIN_OFFLINE_ZOOM; zoom--) {
    const tilesAcross = 2 ** zoom;
    for (let x = Math.floor(from.x * tilesAcross); x < to.x * tilesAcross; x++) {
      for (let y = Math.floor(from.y * tilesAcross); y < to.y * tilesAcross; y++) {
        yield MAP_PATHS.tile(regionId, zoom, x, y);
      }
    }
  }
}

/** Fills the cache from which the service worker answers for the map's files. */
export async function keepOffline({ serverUrl, regionId, cells }: OfflineArea): Promise<void> {
  // A page that is served over plain HTTP has no cache storage.
  if (!isSecureContext) return;
  const cache = await caches.open('map');
  const paths = cells.flatMap((cell) => [...pathsFor(regionId, cell)]);
  const missing = new Set(paths.map((path) => serverUrl + path));
  for (const request of await cache.keys()) {
    if (!missing.delete(request.url)) await cache.delete(request);
  }
  // One at a time, to leave the line to what is on the screen.
  for (const url of missing) await cache.add(new Request(url, { priority: 'low' }));
}
