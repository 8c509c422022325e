import { randomUUID } from 'node:crypto';
import {
  cellBBox,
  cellOf,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  movePoint,
  toIsoTime,
} from '@driver-alert/core';
import { describe, expect, test } from 'vitest';
import { hazardsNear, north, report, vote } from './support/hazards';
import { CENTRE } from './support/standIns';
import { outcomeOf, race, startTown } from './support/town';

async function startWith(count: number, options?) {
  const town = await startTown(options);
  const drivers = await Promise.all(Array.from({ length: count }, () => town.signIn()));
  return [town, ...drivers] as const;
}

const lifetimeMs = (hazard) => Date.parse(hazard.expiresAt) - Date.parse(hazard.createdAt);
const trustOf = async (driver) => (await driver.call('getMe', {})).user.trustScore;
const undo = async (driver, id) => (await driver.call('undoReport', { params: { id } })).hazard;

describe('a report', () => {
  test('reaches those who watch its cell, and tells nobody who filed it', async () => {
    const [town, ana, near, far] = await startWith(3, { servers: 2 });
    const sockets = [await near.listen([CENTRE], 1), await far.listen([north(10_000)], 1)];
    const { hazard, merged } = await report(ana.call, { type: 'pothole', headingDeg: 359.7 });
    expect([merged, hazard.headingDeg, lifetimeMs(hazard)]).toEqual([false, 0, 7 * DAY_MS]);
    expect(await sockets[0].next('hazardChanged')).toEqual({ type: 'hazardChanged', hazard });
    await sockets[1].flush();
    expect(sockets[1].events.map(({ type }) => type)).not.toContain('hazardChanged');

    const headers = { authorization: `Bearer ${near.token}` };
    const reply = await fetch(`${town.url}/hazards?bbox=-75,40,-74,41`, { headers });
    expect(await reply.json()).toEqual({ hazards: [hazard], nextCursor: null });
  });

  test('is listed in the boxes that hold it, at once and until it runs out', async () => {
    const [town, ana] = await startWith(1);
    expect(await hazardsNear(ana.call)).toEqual([]);
    const hazards = [];
    for (const distanceM of [0, 200, 400]) {
      hazards.push((await report(ana.call, north(distanceM))).hazard);
      town.clock.advance(MINUTE_MS);
    }
    expect(await hazardsNear(ana.call)).toEqual(hazards.toReversed());
    expect(await hazardsNear(ana.call, north(200), 100)).toEqual([hazards[1]]);
    town.clock.advance(58 * MINUTE_MS);
    expect(await hazardsNear(ana.call)).toEqual([hazards[2]]);
  });

  test('is announced once as it runs out, and is forgotten after 30 days', async () => {
    const [town, ana, ben] = await startWith(2, { servers: 2 });
    await vote(ben.call, (await report(ana.call)).hazard, 'gone');
    await undo(ana, randomUUID());
    const socket = await ben.listen([CENTRE]);
    await town.pass(HOUR_MS);
    const { hazard } = await socket.next('hazardChanged');
    expect(hazard).toMatchObject({ state: 'expired', revision: 3 });
    expect((await ana.call('listMyReports', {})).reports).toMatchObject([{ hazard }]);
    await town.pass(30 * DAY_MS);
    for (const table of ['hazards', 'reports', 'votes']) {
      expect(await town.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });

  test('lives on when a release has lengthened its lifetime', async () => {
    const [town, ana] = await startWith(1);
    const { hazard } = await report(ana.call);
    await town.db.updateTable('hazards').set({ expiresAtMs: town.clock.now() }).execute();
    await town.pass(MINUTE_MS);
    expect(await hazardsNear(ana.call)).toEqual([{ ...hazard, revision: 2 }]);
  });

  test('that is sent again changes nothing, and its id is no use to anyone else', async () => {
    const [, ana, ben] = await startWith(2, { servers: 2 });
    const id = randomUUID();
    expect(await race(50, (index) => report(ana.via(index), { id }))).toEqual({ ok: 50 });
    expect(await report(ana.call, { id })).toMatchObject({
      merged: false,
      hazard: { revision: 1 },
    });
    expect(await outcomeOf(report(ben.call, { id }))).toBe('conflict');
    expect(await outcomeOf(undo(ben, id))).toBe('not_found');
  });

  test("keeps its time for up to 15 minutes, however wrong the phone's clock is", async () => {
    const [town, ana] = await startWith(1);
    const at = (offsetMs) => toIsoTime(town.clock.now() + offsetMs);
    let place = 0;
    const filedAt = async (times) =>
      (await report(ana.call, { ...north(500 * ++place), ...times })).hazard.createdAt;

    expect(await filedAt({ createdAt: at(-15 * MINUTE_MS) })).toBe(at(-15 * MINUTE_MS));
    expect(await outcomeOf(filedAt({ createdAt: at(-15 * MINUTE_MS - 1) }))).toBe('report_too_old');
    expect(await filedAt({ createdAt: at(DAY_MS) })).toBe(at(0));
    const slow = { createdAt: at(-DAY_MS - MINUTE_MS), sentAt: at(-DAY_MS) };
    expect(await filedAt(slow)).toBe(at(-MINUTE_MS));
    const fast = { createdAt: at(DAY_MS), sentAt: at(DAY_MS + 16 * MINUTE_MS) };
    expect(await outcomeOf(filedAt(fast))).toBe('report_too_old');
  });

  test('is one of at most ten an hour, duplicates included, among 50 at once', async () => {
    const [town, ana] = await startWith(1, { servers: 2 });
    const outcomes = await race(50, (index) => report(ana.via(index), north((index % 5) * 4000)));
    expect(outcomes).toEqual({ ok: 10, report_limit: 40 });
    town.clock.advance(HOUR_MS - 1);
    expect(await outcomeOf(report(ana.call))).toBe('report_limit');
    town.clock.advance(1);
    expect(await outcomeOf(report(ana.call))).toBe('ok');
  });
});

describe('a duplicate', () => {
  test('confirms the nearest active hazard of its type within 150 m', async () => {
    const [town, ana, ben] = await startWith(2);
    await report(ana.call);
    const second = await report(ana.call, north(151));
    expect(second.merged).toBe(false);
    expect((await report(ben.call, { type: 'crash' })).merged).toBe(false);

    const sighting = { ...north(100), headingDeg: null };
    expect(await report(ben.call, sighting)).toMatchObject({
      merged: true,
      hazard: { id: second.hazard.id, confirmCount: 1, otherSightings: [sighting] },
    });
    town.clock.advance(HOUR_MS);
    expect((await report(ben.call, north(-10))).merged).toBe(false);
  });

  test('from the reporter, or from someone who has voted, changes no count', async () => {
    const [, ana, ben] = await startWith(2);
    const { hazard } = await report(ana.call);
    await vote(ben.call, hazard, 'gone');
    await report(ana.call, north(149));
    const merged = (await report(ben.call, north(50))).hazard;
    expect(merged).toMatchObject({ confirmCount: 0, goneCount: 1, expiresAt: hazard.expiresAt });
    expect(merged.otherSightings).toHaveLength(2);
  });

  test('merges also among 50 first reports at once, around the corner of four cells', async () => {
    const [town, ...drivers] = await startWith(10, { servers: 2 });
    const { south, west } = cellBBox(cellOf(CENTRE));
    const place = (index) => movePoint({ lat: south, lng: west }, 60, 45 + 90 * index);
    const outcomes = await race(50, (i) => report(drivers[i % 10].via(i >> 2), place(i)));
    expect(outcomes).toEqual({ ok: 50 });
    const rows = await town.db.selectFrom('hazards').selectAll().execute();
    expect(rows).toMatchObject([{ confirmCount: 9, revision: 50 }]);
  });
});

describe('a vote', () => {
  test('of "still there" adds half a lifetime, up to two, and earns trust once', async () => {
    const [, ana, ...voters] = await startWith(4);
    const { hazard } = await report(ana.call);
    const minutes = [];
    for (const { call } of voters) {
      minutes.push(lifetimeMs(await vote(call, hazard, 'still_there')) / MINUTE_MS);
    }
    expect(minutes).toEqual([90, 120, 120]);
    expect(await trustOf(ana)).toBe(1);
    expect((await voters[0].call('listMyReports', {})).votedHazardIds).toEqual([hazard.id]);
  });

  test('of "gone" ends an unconfirmed hazard at the third, and costs trust', async () => {
    const [town, ana, ...voters] = await startWith(7, { servers: 2 });
    const { hazard } = await report(ana.call);
    const outcomes = await race(6, (index) => vote(voters[index].via(index), hazard, 'gone'));
    expect(outcomes).toEqual({ ok: 3, hazard_ended: 3 });
    const rows = await town.db.selectFrom('hazards').selectAll().execute();
    expect(rows).toMatchObject([{ state: 'expired', goneCount: 3 }]);
    expect(await hazardsNear(ana.call)).toEqual([]);
    expect(await trustOf(ana)).toBe(-1);
  });

  test("is one for each user, among 50 at once, and never on one's own report", async () => {
    const [, ana, ben] = await startWith(2, { servers: 2 });
    const { hazard } = await report(ana.call);
    const cast = (index) => vote(ben.via(index), hazard, index < 25 ? 'gone' : 'still_there');
    expect(await race(50, cast)).toEqual({ ok: 25, already_voted: 25 });
    const [{ confirmCount, goneCount }] = await hazardsNear(ben.call);
    expect(confirmCount + goneCount).toBe(1);
    expect(await outcomeOf(vote(ana.call, hazard, 'still_there'))).toBe('own_report');
    expect(await outcomeOf(vote(ana.call, { id: randomUUID() }, 'gone'))).toBe('not_found');
  });
});

describe('Undo', () => {
  test('removes a new report for good, however often either is sent', async () => {
    const [, ana] = await startWith(1);
    const { id } = (await report(ana.call)).hazard;
    const removed = await undo(ana, id);
    expect(removed.state).toBe('removed');
    expect(await undo(ana, id)).toEqual(removed);
    expect((await report(ana.call, { id })).hazard).toEqual(removed);
    expect(await hazardsNear(ana.call)).toEqual([]);
    expect((await ana.call('listMyReports', {})).reports).toEqual([]);
  });

  test('takes back a confirm with all that it did, and never a confirmed report', async () => {
    const [, ana, ben] = await startWith(2);
    const { hazard } = await report(ana.call);
    const id = randomUUID();
    await report(ben.call, { id, ...north(50) });
    expect(await outcomeOf(undo(ana, hazard.id))).toBe('conflict');
    expect(await undo(ben, id)).toEqual({ ...hazard, revision: 3 });
    expect(await trustOf(ana)).toBe(0);
    expect(await vote(ben.call, hazard, 'gone')).toMatchObject({ goneCount: 1 });
  });

  test("leaves the caller's earlier vote and earlier report", async () => {
    const [, ana, ben] = await startWith(2);
    const { hazard } = await report(ana.call);
    const ids = [randomUUID(), randomUUID()];
    await report(ana.call, { id: ids[0] });
    expect(await undo(ana, ids[0])).toMatchObject({ state: 'active', otherSightings: [] });
    await vote(ben.call, hazard, 'still_there');
    await report(ben.call, { id: ids[1] });
    expect(await undo(ben, ids[1])).toMatchObject({ state: 'active', confirmCount: 1 });
  });

  test('holds when it overtakes its report', async () => {
    const [, ana] = await startWith(1);
    const id = randomUUID();
    expect(await undo(ana, id)).toBeNull();
    expect(await outcomeOf(report(ana.call, { id }))).toBe('conflict');
    expect(await hazardsNear(ana.call)).toEqual([]);
  });
});
