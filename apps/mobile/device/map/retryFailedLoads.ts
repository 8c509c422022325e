import { SECOND_MS } from '@driver-alert/core';
import type { Map as GlMap } from 'maplibre-gl';

const RETRY_MS = 10 * SECOND_MS;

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
    if (!hasStyle) map.setStyle(styleUrl, { diff: false });
    else {
      for (const [id, { type }] of Object.entries(map.getStyle().sources)) {
        if (type === 'vector') map.refreshTiles(id);
      }
    }
  }, RETRY_MS);
  map.on('remove', () => clearInterval(timer));
}
