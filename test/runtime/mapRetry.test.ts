import { EventEmitter } from 'node:events';
import { retryFailedLoads } from '@driver-alert/mobile/device/map/retryFailedLoads';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => void vi.useRealTimers().unstubAllGlobals());

test.each([
  ['its style', { hasStyle: false, images: [] }, ['style']],
  ['a tile', { hasStyle: true, images: ['car'] }, ['region']],
  ['its sprite', { hasStyle: true, images: [] }, ['region', 'sprite']],
])("a browser's map that lost %s asks for it again, once", (_, { hasStyle, images }, expected) => {
  vi.useFakeTimers()
    .stubGlobal('navigator', { onLine: true })
    .stubGlobal('console', { warn: vi.fn() });
  const ask = vi.fn();
  const map = Object.assign(new EventEmitter(), {
    getStyle: () => ({
      sprite: 'sprite',
      sources: { region: { type: 'vector' }, pins: { type: 'geojson' } },
    }),
    listImages: () => images,
    setStyle: ask,
    refreshTiles: ask,
    setSprite: ask,
  });
  retryFailedLoads(map, 'style');
  if (hasStyle) map.emit('style.load');
  map.emit('error', {});
  vi.advanceTimersByTime(60_000);
  expect(ask.mock.calls.map(([what]) => what)).toEqual(expected);
});
