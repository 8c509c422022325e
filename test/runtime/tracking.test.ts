import { HOUR_MS, SECOND_MS } from '@driver-alert/core';
import { expect, test } from 'vitest';
import { north } from '../server/support/hazards';
import { daily, listBusiness, on } from '../server/support/market';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

const emptied = (app) => eventually(() => app.outbox().pending).toEqual([]);
const positionsSent = (app) =>
  app.wire.requests.filter((each) => each.endsWith('/position')).length;
const needsBackground = (app) => app.phone.store.getState().backgroundNeeds.tracking;

async function arriveAt(app, northM, afterS = 1) {
  app.pass(afterS * SECOND_MS);
  app.phone.moveTo(north(northM));
  await emptied(app);
}

async function setUp() {
  const town = await startTown();
  const [app, owner] = [await signedInApp(town), await town.signIn('Ana')];
  const truck = await listBusiness(owner);
  const onServer = async () => (await owner.call('getBusiness', on(truck))).business;
  return { town, app, owner, truck, onServer, start: () => app.account.tracking.start(truck.id) };
}

test('behind a locked screen a position goes every 30 s or 100 m, and no more often', async () => {
  const { app, start, onServer } = await setUp();
  await start();
  app.phone.setForeground(false);
  const counts = [];
  for (const [northM, afterS] of [
    [0, 1],
    [90, 5],
    [110, 1],
    [110, 29],
    [110, 1],
  ]) {
    await arriveAt(app, northM, afterS);
    counts.push(positionsSent(app));
  }
  expect(counts).toEqual([1, 1, 2, 2, 3]);
  expect(await onServer()).toMatchObject(north(110));
});

test("it resumes after a restart, and the owner's other phone sends nothing", async () => {
  const { town, app: first, start, onServer } = await setUp();
  await start();
  const [app, atHome] = [await first.restart(), await signedInApp(town)];
  await arriveAt(app, 500);
  await arriveAt(atHome, 9000);
  expect([needsBackground(app), needsBackground(atHome)]).toEqual([true, false]);
  expect(await onServer()).toMatchObject(north(500));
});

test('it ends at closing time with no signal too, by the latest hours', async () => {
  const { app, owner, truck, start } = await setUp();
  await start();
  await owner.call('updateBusiness', on(truck, { hours: daily('09:00', '14:00') }));
  await arriveAt(app, 0);
  app.phone.setLink('offline');
  app.pass(HOUR_MS);
  expect(needsBackground(app)).toBe(true);
  app.pass(HOUR_MS);
  expect(needsBackground(app)).toBe(false);
});

test('it ends when it has been switched off elsewhere', async () => {
  const { app, owner, truck, start } = await setUp();
  await start();
  await owner.call('updateBusiness', on(truck, { trackingOn: false }));
  await arriveAt(app, 0);
  await eventually(() => needsBackground(app)).toBe(false);
});

test('switched off with no signal, it takes back the position that was waiting', async () => {
  const { app, truck, start, onServer } = await setUp();
  await start();
  app.phone.setLink('offline');
  app.phone.moveTo(north(500));
  app.account.tracking.stop(truck.id);
  app.phone.setLink('online');
  await arriveAt(app, 900);
  expect(await onServer()).toMatchObject({ trackingOn: false, lastPositionAt: null });
});

test('switched on with no signal, it says so and does not start later', async () => {
  const { app, start, onServer } = await setUp();
  app.phone.setLink('offline');
  await expect(start()).rejects.toThrow('connected');
  app.phone.setLink('online');
  await arriveAt(app, 900);
  expect(await onServer()).toMatchObject({ trackingOn: false, lastPositionAt: null });
});
