import { SECOND_MS } from '@driver-alert/core';
import type { Map as GlMap } from 'maplibre-gl';

const RETRY_MS = 10 * SECOND_MS;

function reloadParts(map: GlMap): void {
  const { sources, sprite } = map.getStyle();
  for (const [id, { type }] of Object.entries(sources)) {
    if (type === 'vector') map.refreshTiles(id);
  }
  if (typeof sprite === 'string' && map.listImages().length === 0) map.setSprite(sprite);
}

/** The native map tries again by itself. A browser's would keep its holes after a dead spot. */
export function retryFailedLoads(map: GlMap, styleUrl: string): void {
  let hasStyle = false;
  let hasFailed = false;
  map.on('style.load', () => (hasStyle = true));
  map.on('error', ({ error }) => {
    hasFailed = true;
    console.warn(error);
  });

  const timer = setInterval(() => {
    if (!hasFailed || !navigator.onLine) return;
    hasFailed = false;
    if (hasStyle) reloadParts(map);
    else map.setStyle(styleUrl, { diff: false });
  }, RETRY_MS);
  map.on('remove', () => clearInterval(timer));
}
