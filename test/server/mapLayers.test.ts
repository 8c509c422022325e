import { randomUUID } from 'node:crypto';
import { checksumOf } from '@driver-alert/contract';
import { boxOfCells, cellOf, MINUTE_MS, toIsoTime } from '@driver-alert/core';
import { Bus } from '@driver-alert/server/bus';
import { COMPRESS_FROM_BYTES } from '@driver-alert/server/http/serialized';
import { createMapLayer } from '@driver-alert/server/mapLayers/layer';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { north } from './support/hazards';

const PLACES = [0, 4000, 8000].map(north);
const bbox = boxOfCells(PLACES.map(cellOf));

const thingAt = (place, fields = {}) => ({ id: randomUUID(), revision: 1, ...place, ...fields });

function layerOf(things, maxPerReply = 10) {
  const [bus, clock] = [new Bus(), { now: () => 0 }];
  bus.setLive(true);
  const read = async (cells) => things.filter((thing) => cells.includes(cellOf(thing)));
  const layer = { name: 'things', maxPerReply, cellsPerQuery: 2, changedBy: ['changed'], read };
  const answer = createMapLayer({ bus, clock }, layer);
  const list = async (query?) => JSON.parse((await answer({ bbox, ...query })).json);
  return { bus, clock, answer, list };
}

test('the pages of an area are bounded, and together hold each of its things', async () => {
  const places = fc.array(fc.constantFrom(...PLACES), { maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(places, fc.integer({ min: 1, max: 8 }), async (points, size) => {
      const things = points.map((place) => thingAt(place));
      // Each passes itself off as the next.
      things.forEach((thing, at) => (thing.title = `🚗,{"id":"${things[at + 1]?.id}"`));
      const { list } = layerOf(things, size);
      const pages = [await list()];
      while (pages.at(-1).nextCursor && pages.length <= things.length) {
        pages.push(await list({ cursor: pages.at(-1).nextCursor }));
      }
      expect(Math.max(...pages.map((page) => page.things.length))).toBeLessThanOrEqual(size);
      expect(pages.length).toBeLessThanOrEqual(1 + Math.ceil(things.length / size));
      const byId = (all) => Object.fromEntries(all.map((thing) => [thing.id, thing]));
      expect(byId(pages.flatMap((page) => page.things))).toEqual(byId(things));
    }),
  );
});

test('a cell that is left out counts neither in the list nor in the checksum', async () => {
  const things = PLACES.map((place) => thingAt(place));
  const { list } = layerOf(things);
  expect((await list({ cells: '0111' })).things).toEqual(things.slice(1));
  const checksum = checksumOf(things[1]) + checksumOf(things[2]);
  expect((await list({ cells: '0111', checksum })).unchanged).toBe(true);
  expect((await list({ checksum })).things).toEqual(things);
});

test('a large reply is shared until something in it changes or runs out', async () => {
  const text = 'x'.repeat(COMPRESS_FROM_BYTES);
  const things = [thingAt(PLACES[0], { text }), thingAt(PLACES[1], { expiresAt: toIsoTime(1) })];
  const { bus, clock, answer, list } = layerOf(things);
  expect(await answer({ bbox })).toBe(await answer({ bbox }));

  things[0].revision++;
  bus.hear([{ to: 'cells', cells: [cellOf(PLACES[0])], event: { type: 'changed' } }]);
  expect((await list()).things).toEqual(things);
  clock.now = () => 1;
  expect((await list()).things).toEqual([things[0]]);
});

test('a shared reply is let go within a minute', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const uptime = vi.spyOn(performance, 'now').mockReturnValue(1);
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());
  const { answer } = layerOf([thingAt(PLACES[0], { text: 'x'.repeat(COMPRESS_FROM_BYTES) })]);
  const shared = await answer({ bbox });
  uptime.mockReturnValue(MINUTE_MS);
  vi.advanceTimersByTime(MINUTE_MS);
  expect(Object.is(await answer({ bbox }), shared)).toBe(false);
});
