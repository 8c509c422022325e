import { MAP_PATHS, MAP_THEMES, MAX_TILE_ZOOM } from '@driver-alert/contract';
import { cellBBox } from '@driver-alert/core';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import { toEdges } from './coordinates';
import { MIN_OFFLINE_ZOOM, type OfflineArea } from './types';

/** A pack tries again by itself, and the map shows whatever has arrived. */
const ignore = () => undefined;

/** One pack for each cell and theme. Packs share their tiles, so each is fetched and stored once. */
export async function keepOffline({ serverUrl, regionId, cells }: OfflineArea): Promise<void> {
  const styleUrls = MAP_THEMES.map((theme) => serverUrl + MAP_PATHS.style(regionId, theme));
  const missing = new Map(
    cells.flatMap((cell) =>
      styleUrls.map((mapStyle) => [`${mapStyle} ${cell}`, { cell, mapStyle }]),
    ),
  );

  for (const pack of await OfflineManager.getPacks()) {
    if (missing.delete(String(pack.metadata.key))) {
      // A download that the app's end cut short does not go on by itself.
      if ((await pack.status()).state === 'inactive') await pack.resume();
    } else {
      OfflineManager.removeListener(pack.id);
      await OfflineManager.deletePack(pack.id);
    }
  }

  for (const [key, { cell, mapStyle }] of missing) {
    const zooms = { minZoom: MIN_OFFLINE_ZOOM, maxZoom: MAX_TILE_ZOOM };
    const pack = { mapStyle, bounds: toEdges(cellBBox(cell)), ...zooms, metadata: { key } };
    await OfflineManager.createPack(pack, ignore, ignore);
  }

  // Tiles that were merely looked at also tell where the phone has been.
  if (cells.length === 0) await OfflineManager.clearAmbientCache();
}
