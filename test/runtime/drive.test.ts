import { cellOf, distanceBetweenM, MINUTE_MS, movePoint, SECOND_MS } from '@driver-alert/core';
import { expect, test } from 'vitest';
import { north, report } from '../server/support/hazards';
import { sell } from '../server/support/market';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

const DEPOT = { name: 'the Depot', ...north(20_000) };

async function setUp(place = async () => undefined, options = {}) {
  const town = await startTown();
  const other = await town.signIn();
  await place(other);
  const app = await signedInApp(town, options);
  return { app, other, drive: app.account.drive };
}

const phoneOf = (app) => app.phone.store.getState();

async function passBy(app, ...places) {
  for (const place of places) {
    app.pass(SECOND_MS);
    app.phone.moveTo({ speedMps: 14, headingDeg: 0, ...place });
    await new Promise(setImmediate);
  }
}

test('the screen and background location are held for a trip, and no longer', async () => {
  const { app, drive } = await setUp();
  const held = () => [phoneOf(app).wakeLocks, phoneOf(app).backgroundNeeds.drive];
  expect(held()).toEqual([0, false]);
  await passBy(app, north(14));
  await drive.navigateTo(DEPOT);
  expect(held()).toEqual([1, true]);
  drive.endTrip();
  expect(held()).toEqual([0, false]);

  await passBy(app, north(28), { ...north(30), speedMps: 0 });
  expect(held()).toEqual([1, true]);
  app.pass(31 * MINUTE_MS);
  expect(held()).toEqual([0, false]);

  drive.startAlerts();
  await app.session.signOut();
  expect(held()).toEqual([0, false]);
});

test('with the screen locked, an alert is spoken and is a notification until it is passed', async () => {
  const { app, drive } = await setUp(async ({ call }) => {
    await report(call, north(1000));
    await report(call, { type: 'crash', ...north(1600), headingDeg: 180 });
  });
  drive.startAlerts();
  app.phone.setForeground(false);
  await passBy(app, north(100), north(300));
  expect(phoneOf(app).spoken).toEqual(['Police ahead, in half a mile.']);
  expect(phoneOf(app).notifications).toMatchObject([{ title: 'Police', body: '0.4 mi ahead' }]);
  await passBy(app, north(900), north(1050));
  expect(phoneOf(app).notifications).toMatchObject([
    { title: 'Crash', body: '0.4 mi on the other side' },
  ]);
});

test('an app that is killed mid-trip resumes its route offline, and alerts nothing twice', async () => {
  const { app, drive } = await setUp(async ({ call }) => {
    await report(call, north(700));
    await report(call, { type: 'crash', ...north(1300) });
  });
  await drive.navigateTo(DEPOT);
  await passBy(app, north(100));

  const again = await app.restart('offline');
  expect(phoneOf(again).backgroundNeeds.drive).toBe(true);
  await passBy(again, north(600));
  expect(again.account.drive.guidance.getState().remainingM).toBeCloseTo(19_400, -1);
  expect(phoneOf(again).spoken).toEqual([expect.stringMatching(/^Crash/)]);
});

test('hazards are loaded for the way ahead, and let go of at End', async () => {
  const { app, drive } = await setUp(({ call }) => report(call, north(15_000)));
  await drive.navigateTo(DEPOT);
  await eventually(() => app.hazards().things).toHaveLength(1);
  await passBy(app, north(100), north(9000));
  expect(app.account.area.store.getState().route).not.toContain(cellOf(north(0)));
  drive.endTrip();
  expect(app.account.area.store.getState().route).toEqual([]);
});

test("the driver's own report neither alerts nor asks whether it is still there", async () => {
  const { app, drive } = await setUp();
  await passBy(app, north(14));
  await app.account.reports.file('police', { ...north(40), headingDeg: 0 }).outcome;
  await passBy(app, north(20));
  expect(app.hazards().things).toHaveLength(1);
  expect([drive.alerts.getState(), phoneOf(app).spoken]).toEqual([[], []]);
});

test('a passed item is logged on the phone, shown at a stop, and not told again after a restart', async () => {
  const { app, drive } = await setUp((seller) => sell(seller, north(600)));
  await passBy(app, north(100), north(600));
  expect(drive.driveBy.log.getState().notices).toMatchObject([{ item: { title: 'Oak desk' } }]);
  expect(drive.driveBy.cards.getState()).toEqual([]);
  await passBy(app, { ...north(610), speedMps: 0 });
  expect(drive.driveBy.cards.getState()).toHaveLength(1);

  const again = await app.restart();
  await eventually(() => again.account.nearby.items.getState().things).toHaveLength(1);
  await passBy(again, north(100), north(600));
  expect(phoneOf(again).spoken).toEqual([]);
});

test("with the screen locked, an item's notification waits until the car stops", async () => {
  const { app } = await setUp((seller) => sell(seller, north(600)));
  await passBy(app, north(100));
  app.phone.setForeground(false);
  await passBy(app, north(600));
  expect([phoneOf(app).spoken.length, phoneOf(app).notifications]).toEqual([1, []]);
  await passBy(app, { ...north(610), speedMps: 0 });
  expect(phoneOf(app).notifications).toMatchObject([{ body: 'Oak desk · $25' }]);
});

test('listening that a hazard cuts into starts again, and its caller gets the second hearing', async () => {
  const { app, drive } = await setUp(({ call }) => report(call, north(700)));
  const heard = drive.voice.listen(() => app.phone.device.recogniser.listen(() => undefined));
  await eventually(() => phoneOf(app).isListening).toBe(true);
  await passBy(app, north(14));
  await eventually(() => [phoneOf(app).spoken.length, phoneOf(app).isListening]).toEqual([1, true]);
  app.phone.say('number one');
  expect(await heard).toEqual({ kind: 'words', text: 'number one' });
});

test('a reroute keeps what the driver avoids, and tells the server no name', async () => {
  const { app, drive } = await setUp();
  app.runtime.settings.setState({ avoidTolls: true });
  await drive.navigateTo(DEPOT);
  const [bodies, { fetch }] = [[], app.wire];
  app.wire.fetch = (url, init) => {
    if (url.endsWith('/routes')) bodies.push(JSON.parse(init.body));
    return fetch(url, init);
  };
  await passBy(app, ...[60, 70, 80].map((eastM) => movePoint(north(20), eastM, 90)));
  await eventually(() => phoneOf(app).spoken.at(-1)).toBe('New route.');
  expect(bodies).toMatchObject([{ avoidTolls: true, isReroute: true, from: { headingDeg: 0 } }]);
  expect(bodies[0].to).toEqual(north(20_000));
});

test('routes that come late for a destination that was left behind are dropped', async () => {
  const { app, drive } = await setUp();
  drive.showRoutes(DEPOT);
  drive.closeRoutes();
  await app.account.api('findRoutes', { body: { from: north(0), to: north(1) } });
  expect(drive.preview.getState()).toMatchObject({ destination: null, routes: [] });
});

test('a fix tells only the readers of the car and the guidance, and a tick tells nobody', async () => {
  const { app, drive } = await setUp();
  await drive.navigateTo(DEPOT);
  await passBy(app, north(14));
  const told = [];
  for (const [name, part] of Object.entries({ ...drive, ...drive.driveBy })) {
    part.subscribe?.(() => told.push(name));
  }
  await passBy(app, north(28));
  expect(told).toEqual(['car', 'guidance']);
});

test('a trip goes on after a stop on the way, also restarted and with no network', async () => {
  const { app, drive } = await setUp();
  await drive.navigateTo(DEPOT);
  await drive.navigateTo({ name: 'a Wrong Stop', ...north(900) }, { isStop: true });
  await drive.navigateTo({ name: 'the Pump', ...north(300) }, { isStop: true });

  const again = await app.restart('offline');
  await passBy(again, north(100), north(200), north(290), north(400));
  expect(phoneOf(again).spoken.join(' ')).toContain('arrived at the Pump. Next is the Depot.');
  expect(again.account.drive.trip.getState()).toMatchObject({
    plan: { destination: DEPOT },
    arrivedAt: null,
  });
  expect(again.account.drive.guidance.getState().remainingM).toBeCloseTo(19_600, -1);
});

test('another route to a stop keeps the destination that follows it', async () => {
  const { drive } = await setUp();
  await drive.navigateTo(DEPOT);
  await drive.navigateTo({ name: 'the Pump', ...north(300) }, { isStop: true });
  drive.showRoutes(drive.trip.getState().plan.destination);
  await eventually(() => drive.preview.getState().isLoading).toBe(false);
  await drive.startRoute();
  expect(drive.trip.getState().plan.onward.destination).toEqual(DEPOT);
});

test('a trip that was ended by mistake resumes offline, and alerts nothing twice', async () => {
  const { app, drive } = await setUp(({ call }) => report(call, north(700)));
  await drive.navigateTo(DEPOT);
  await passBy(app, north(100));
  app.phone.setLink('offline');
  const resume = drive.keepTrip();
  drive.endTrip();
  await passBy(app, north(130));
  resume();
  await passBy(app, north(160));
  expect(drive.guidance.getState().remainingM).toBeCloseTo(19_840, -1);
  expect(phoneOf(app).spoken.filter((line) => line.startsWith('Police'))).toHaveLength(1);
});

test('no report is placed at a fix that the car may have left behind', async () => {
  const { app, drive } = await setUp();
  const northAfter = (durationMs) => {
    app.phone.moveTo(null);
    app.pass(durationMs);
    const sighting = drive.sighting();
    return sighting && Math.round(distanceBetweenM(north(0), sighting));
  };
  expect(northAfter(5 * MINUTE_MS), 'standing').toBe(0);

  app.phone.setForeground(false);
  app.pass(5 * MINUTE_MS);
  app.phone.setForeground(true);
  expect(northAfter(0), 'back from a pocket').toBeNull();

  await passBy(app, { ...north(10), accuracyM: 150 });
  expect(northAfter(0), 'vague').toBeNull();

  await passBy(app, north(100));
  expect([northAfter(2 * SECOND_MS), northAfter(20 * SECOND_MS)], 'lost').toEqual([100, null]);

  await drive.navigateTo(DEPOT);
  await passBy(app, north(200));
  expect(northAfter(20 * SECOND_MS), 'lost on a route').toBe(480);
  app.phone.setForeground(false);
  app.phone.setForeground(true);
  expect(northAfter(SECOND_MS), 'back from a pocket on a route').toBeNull();
});

test('route options start anew once a fix shows the car to be elsewhere', async () => {
  const { app, drive } = await setUp();
  drive.showRoutes(DEPOT);
  await passBy(app, north(5000));
  await eventually(() => drive.preview.getState().routes[0]?.distanceM).toBeCloseTo(15_000, -1);
});
