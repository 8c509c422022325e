import {
  bboxAround,
  boxOfCells,
  cellBBox,
  cellOf,
  cellsIn,
  countCellsIn,
  HOUR_MS,
  SECOND_MS,
} from '@driver-alert/core';
import { compactGroups } from '@driver-alert/mobile/runtime/nearby/boxes';
import { createHoldings } from '@driver-alert/mobile/runtime/nearby/holdings';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { north, report } from '../server/support/hazards';
import { listBusiness, on, sell } from '../server/support/market';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

async function setUp() {
  const town = await startTown();
  const { call } = await town.signIn();
  const { hazard: police } = await report(call);
  return { call, police, app: await signedInApp(town) };
}

const types = (app) => app.hazards().things.map(({ type }) => type);

test('hazards near the car are loaded, and then pushed as they come and go', async () => {
  const { app, call, police } = await setUp();
  expect(types(app)).toEqual(['police']);
  await report(call, { type: 'crash', ...north(900) });
  await call('undoReport', { params: police });
  await eventually(() => types(app)).toEqual(['crash']);
});

test('what a push missed is found by the poll, after 30 s', async () => {
  const { app, call } = await setUp();
  const polls = () => app.wire.requests.filter((request) => request.startsWith('GET /hazards'));
  const before = polls().length;
  app.wire.isDeaf = true;
  await report(call, { type: 'crash' });
  app.pass(29 * SECOND_MS);
  await app.account.api('getMe', {});
  expect(polls()).toHaveLength(before);
  app.pass(SECOND_MS);
  await eventually(() => types(app)).toEqual(['police', 'crash']);
});

test('a poll brings no list while pushes keep the phone current, and brings what they missed', async () => {
  const { app, call, police } = await setUp();
  const { nearby, area } = app.account;
  const kinds = ['hazards', 'items', 'businesses'];
  const held = () => kinds.map((kind) => nearby[kind].getState().things);
  area.view({ centre: north(0), bounds: bboxAround(north(0), 300) });
  await eventually(() => nearby.businesses.getState().isLoaded).toBe(true);
  await report(call, { type: 'crash' });
  const [item, business] = [
    await sell({ call }),
    await listBusiness({ call }, { isMobile: false, address: '1 Main Street' }),
  ];
  await eventually(() => held().map(({ length }) => length)).toEqual([2, 1, 1]);

  const replies = app.recordPolls();
  const before = held();
  app.pass(30 * SECOND_MS);
  await app.settle();
  expect(replies.map(({ unchanged }) => unchanged)).toEqual([true, true, true]);
  expect(held()).toEqual(before);

  app.wire.isDeaf = true;
  await call('undoReport', { params: police });
  await call('updateItem', on(item, { priceCents: 1 }));
  await call('updateBusiness', on(business, { servingNow: true }));
  app.pass(30 * SECOND_MS);
  await eventually(held).toMatchObject([
    [{ type: 'crash' }],
    [{ priceCents: 1 }],
    [{ servingNow: true }],
  ]);
});

test('a reconnection catches up at once', async () => {
  const { app, call } = await setUp();
  app.phone.setLink('offline');
  await report(call, { type: 'crash' });
  app.phone.setLink('online');
  await eventually(() => types(app)).toEqual(['police', 'crash']);
});

test('hazards far along the route, and on a map of the whole world, are loaded too', async () => {
  const { app, call } = await setUp();
  await report(call, { type: 'crash', ...north(45_000) });
  await report(call, { type: 'pothole', ...north(-20_000) });
  app.account.area.want('route', [cellOf(north(45_000))]);
  app.account.area.view({
    centre: north(0),
    bounds: { west: -200, south: -85, east: 200, north: 85 },
  });
  await eventually(() => types(app).sort()).toEqual(['crash', 'police', 'pothole']);
  expect(app.account.events.isLive()).toBe(true);
});

test('the server is asked only for whole cells', async () => {
  const { app } = await setUp();
  app.account.area.view({ centre: north(9000), bounds: bboxAround(north(9000), 300) });
  await eventually(() => app.hazards().isLoaded).toBe(true);
  const boxes = app.wire.requests.flatMap((request) => /bbox=([^&]+)/.exec(request)?.[1] ?? []);
  expect(boxes.length).toBeGreaterThan(3);
  for (const text of boxes) {
    const [west, south, east, north] = text.split(',').map(Number);
    const box = { west, south, east, north };
    expect(box).toEqual(boxOfCells(cellsIn(box)));
  }
});

test('a poll that fails keeps the last hazards and marks them stale, until one succeeds', async () => {
  const { app } = await setUp();
  app.wire.fetch = () => Promise.reject();
  app.pass(30 * SECOND_MS);
  await eventually(() => app.hazards().isStale).toBe(true);
  const { things } = app.hazards();
  expect(things).toHaveLength(1);

  app.wire.fetch = fetch;
  app.pass(10 * SECOND_MS);
  await eventually(() => app.hazards().isStale).toBe(false);
  expect(app.hazards().things).toBe(things);
});

test("an answer for the map's view does not make the car's cells count as current", async () => {
  const { app } = await setUp();
  app.wire.fetch = () => Promise.reject();
  app.pass(30 * SECOND_MS);
  await eventually(() => app.hazards().isStale).toBe(true);
  app.wire.fetch = fetch;
  app.account.area.view({ centre: north(20_000), bounds: bboxAround(north(20_000), 300) });
  await eventually(app.hazards).toMatchObject({ isLoaded: true, isStale: true });
});

test('the last hazards outlast a restart offline, and still expire on time', async () => {
  const { app: first } = await setUp();
  first.pass(SECOND_MS);
  const app = await first.restart('offline');
  expect(types(app)).toEqual(['police']);
  app.pass(HOUR_MS);
  expect(types(app)).toEqual([]);
});

test('a pushed hazard is stored within two minutes, or as soon as the link is lost', async () => {
  const { app, call } = await setUp();
  const { storage } = app.phone;
  const stored = () => storage.get(storage.keys().find((key) => key.endsWith('.hazards')));
  await report(call, { type: 'crash' });
  await eventually(() => types(app)).toContain('crash');
  app.pass(SECOND_MS);
  expect(stored()).not.toContain('crash');
  app.pass(119 * SECOND_MS);
  expect(stored()).toContain('crash');

  await report(call, { type: 'pothole' });
  await eventually(() => types(app)).toContain('pothole');
  app.phone.setLink('offline');
  app.pass(SECOND_MS);
  expect(stored()).toContain('pothole');
});

test('a slow reply never undoes what events have said since it was asked for', async () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const events = fc.array(fc.tuple(id, fc.boolean()));
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(id), events, async (atFirst, since) => {
      const thing = (id, edition) => ({ id, edition, ...north(0) });
      const truth = new Map(atFirst.map((id) => [id, thing(id, -1)]));
      const cells = [cellOf(north(0))];
      const holdings = createHoldings([thing('a', -2)]);
      const slow = holdings.refill(cells, async () => ({ things: [...truth.values()] }));
      since.forEach(([id, isGone], edition) => {
        if (isGone) {
          truth.delete(id);
          holdings.remove(id);
        } else {
          truth.set(id, thing(id, edition));
          holdings.put(thing(id, edition));
        }
      });
      await slow;
      expect(new Set(holdings.all())).toEqual(new Set(truth.values()));
    }),
  );
});

test('an older revision never replaces a newer one', () => {
  const revised = (revision) => ({ id: 'a', revision, ...north(0) });
  const holdings = createHoldings([revised(2)], ({ revision }) => revision);
  holdings.put(revised(1));
  expect(holdings.all()).toEqual([revised(2)]);
});

test('what is held does not grow with the length of the drive', () => {
  const holdings = createHoldings([]);
  const counts = Array.from({ length: 300 }, (_, step) => {
    const place = north(step * 4000);
    holdings.keepOnly(new Set([cellOf(place)]));
    holdings.put({ id: String(step), ...place });
    return holdings.all().length;
  });
  expect(counts.at(-1)).toBe(counts[50]);
});

test("a route's cells are asked for in boxes that hold them all and little else", () => {
  const moves = fc.array(fc.tuple(fc.integer({ min: -1, max: 1 }), fc.nat(1)), {
    maxLength: 100,
    size: 'max',
  });
  fc.assert(
    fc.property(moves, (steps) => {
      const at = north(0);
      const { west, east } = cellBBox(cellOf(at));
      const walked = steps.map(([up, along]) =>
        cellOf({ lat: (at.lat += up * (east - west)), lng: (at.lng += along * (east - west)) }),
      );
      const cells = [...new Set(walked)];
      const groups = compactGroups(cells);
      expect(groups.flat()).toEqual(cells);
      for (const group of groups) {
        expect(cellsIn(boxOfCells(group))).toEqual(expect.arrayContaining(group));
        expect(countCellsIn(boxOfCells(group))).toBeLessThanOrEqual(4 * group.length);
      }
    }),
  );
});
