import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoTime } from '@driver-alert/core';
import { partIn } from '@driver-alert/mobile/runtime/reports';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { hazardsNear, north, report } from '../server/support/hazards';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

async function setUp(options?) {
  const town = await startTown();
  const [app, witness] = [await signedInApp(town, options), await town.signIn()];
  const onServer = () => hazardsNear(witness.call);
  return {
    town,
    app,
    witness,
    onServer,
    typesOnServer: async () => (await onServer()).map(({ type }) => type),
  };
}

const file = (app, type) => app.account.reports.file(type, { ...north(0), headingDeg: 0 });
const emptied = (app) => eventually(() => app.outbox().pending).toEqual([]);
const writes = (app) =>
  app.wire.requests.filter((request) => /^(POST \/hazards|PATCH|DELETE)/.test(request));
const onWrites = (app, answer) => {
  app.wire.fetch = (url, init) => (init.method === 'GET' ? fetch(url, init) : answer(url, init));
};

test('writes made offline are sent in order after a restart', async () => {
  const { app: first } = await setUp();
  first.phone.setLink('offline');
  first.account.preferences.update({ displayName: 'Anna' });
  expect(await file(first, 'crash').outcome).toBeNull();
  first.account.preferences.update({ displayName: 'Ana' });

  const app = await first.restart();
  await emptied(app);
  expect(writes(app)).toEqual(['PATCH /me', 'POST /hazards', 'PATCH /me']);
  expect((await app.account.api('getMe', {})).user.displayName).toBe('Ana');
});

test.each([0, -5 * HOUR_MS, 5 * HOUR_MS])(
  'a queued report keeps its time with the clock off by %i ms',
  async (skewMs) => {
    const { town, app, onServer } = await setUp({ skewMs });
    const seenAt = toIsoTime(town.clock.now());
    app.phone.setLink('offline');
    file(app, 'crash');
    app.pass(14 * MINUTE_MS);
    app.phone.setLink('online');
    await emptied(app);
    expect(await onServer()).toMatchObject([{ createdAt: seenAt }]);
  },
);

test('a report is dropped with a notice after 15 minutes, and other writes wait on', async () => {
  const { app } = await setUp();
  app.phone.setLink('offline');
  await file(app, 'crash').outcome;
  app.account.preferences.update({ units: 'metric' });
  app.pass(15 * MINUTE_MS + SECOND_MS);
  expect((await app.restart('offline')).outbox()).toMatchObject({
    pending: [{ name: 'updateMe' }],
    failed: [{ name: 'reportHazard', reason: 'There was no connection for 15 minutes.' }],
  });
});

test('a refused write is kept as failed, and holds up no other', async () => {
  const { app, typesOnServer } = await setUp();
  app.account.reports.vote(randomUUID(), 'gone');
  await file(app, 'crash').outcome;
  expect(app.outbox().failed).toMatchObject([{ name: 'voteOnHazard' }]);
  expect(await typesOnServer()).toEqual(['crash']);
});

test('a refusal that a form is waiting for goes to the form alone', async () => {
  const { app } = await setUp();
  const submitted = app.account.outbox.submit('updateMe', { body: { displayName: 'x' } });
  await expect(submitted).rejects.toMatchObject({ code: 'invalid_request' });
  expect(app.outbox()).toEqual({ pending: [], failed: [] });
});

test('a write whose answer is lost is sent again, and counts once', async () => {
  const { app, onServer } = await setUp();
  onWrites(app, (url, init) => fetch(url, init).then(() => Promise.reject()));
  expect(await file(app, 'crash').outcome).toBeNull();
  onWrites(app, fetch);
  app.pass(SECOND_MS);
  await emptied(app);
  expect(writes(app)).toHaveLength(2);
  expect(await onServer()).toMatchObject([{ confirmCount: 0, otherSightings: [] }]);
});

test('tries at a server that is down grow rarer, and never stop', async () => {
  const { app } = await setUp();
  app.wire.fetch = () => Promise.reject();
  await file(app, 'crash').outcome;
  const triesIn = async (seconds) => {
    const before = writes(app).length;
    for (let second = 0; second < seconds; second++) {
      app.pass(SECOND_MS);
      await setImmediate();
    }
    return writes(app).length - before;
  };
  app.wire.isDeaf = true;
  expect(await triesIn(31)).toBeGreaterThanOrEqual(5);
  expect(await triesIn(30)).toBeOneOf([1, 2]);
});

test('a write that keeps making the server fail is given up, so that the rest go', async () => {
  const { app, typesOnServer } = await setUp();
  const fault = { error: { code: 'internal', message: 'Something went wrong.' } };
  onWrites(app, async (url, init) =>
    init.body.includes('police') ? Response.json(fault, { status: 500 }) : fetch(url, init),
  );
  file(app, 'police');
  file(app, 'crash');
  await eventually(() => (app.pass(SECOND_MS), app.outbox().failed)).toHaveLength(1);
  await eventually(typesOnServer).toEqual(['crash']);
});

test("one account's writes are never sent as another's", async () => {
  const { app, typesOnServer } = await setUp();
  app.phone.setLink('offline');
  file(app, 'police');
  await app.session.signOut();
  app.phone.setLink('online');
  await app.signIn('bruno');
  await file(app, 'crash').outcome;
  expect(await typesOnServer()).toEqual(['crash']);
});

test('a write takes the place of a waiting one with its id', async () => {
  const { app } = await setUp();
  for (const displayName of ['One', 'Two', 'Three']) {
    app.account.outbox.enqueue('updateMe', { body: { displayName } }, { id: 'name' });
  }
  await emptied(app);
  expect(writes(app)).toHaveLength(2);
  expect((await app.account.api('getMe', {})).user.displayName).toBe('Three');
});

test('a report that is undone before it was tried never reaches the server', async () => {
  const { app } = await setUp();
  app.phone.setLink('offline');
  app.account.reports.undo(file(app, 'crash').id);
  expect(app.outbox().pending).toEqual([]);
  expect(writes(app)).toEqual([]);
});

test('a report that is undone while under way is taken back on the server', async () => {
  const { app, onServer } = await setUp();
  const { id } = file(app, 'crash');
  app.account.reports.undo(id);
  await emptied(app);
  expect(writes(app)).toEqual(['POST /hazards', `DELETE /me/reports/${id}`]);
  expect([await onServer(), app.hazards().things]).toEqual([[], []]);
});

test('an undone duplicate frees the vote again, and a vote that comes too late troubles nobody', async () => {
  const { app, witness } = await setUp();
  const { reports } = app.account;
  const { hazard } = await report(witness.call);
  const part = () => partIn(reports.own.getState(), hazard.id);
  const { id, outcome } = file(app, 'police');
  await outcome;
  expect(part()).toBe('reported');
  reports.undo(id);
  await eventually(part).toBeNull();

  await witness.call('undoReport', { params: hazard });
  reports.vote(hazard.id, 'gone');
  await eventually(app.outbox).toEqual({ pending: [], failed: [] });
});

test('with timers asleep, fixes alone end a hung request and send it again', async () => {
  const town = await startTown();
  const sleeping = { ...town.clock, every: () => () => undefined };
  const app = await signedInApp(town, { clock: sleeping });
  app.account.drive.startAlerts();
  app.phone.setForeground(false);
  app.phone.setLink('stalled');
  const { outcome } = file(app, 'crash');

  town.clock.advance(9 * SECOND_MS);
  app.phone.moveTo(north(100));
  expect(await Promise.race([outcome, setImmediate('still waiting')])).toBeNull();

  app.phone.setLink('online');
  town.clock.advance(SECOND_MS);
  app.phone.moveTo(north(110));
  await emptied(app);
  expect(app.hazards().things).toMatchObject([{ type: 'crash' }]);
});
