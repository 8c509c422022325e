import { randomUUID } from 'node:crypto';
import { bboxAround, cellBBox, cellOf, cellsIn, HOUR_MS } from '@driver-alert/core';
import { cellsToRead } from '@driver-alert/server/mapLayers/cellsToRead';
import { newHazard } from '@driver-alert/server/features/hazards/reports';
import {
  MAX_BODY_BYTES,
  PER_REPLY,
  REQUESTS_PER_MINUTE,
  SIGN_IN_MAILS_PER_HOUR,
} from '@driver-alert/server/limits';
import { describe, expect, test } from 'vitest';
import { hazardsNear, north, report } from './support/hazards';
import { CENTRE } from './support/standIns';
import { outcomeOf, race, startTown } from './support/town';

const settings = { RATE_LIMIT_FACTOR: '1' };

describe('sign-in mail', () => {
  test('is limited for each address, across servers', async () => {
    const town = await startTown({ servers: 2, settings: { RATE_LIMIT_FACTOR: '5' } });
    const ask = (index) =>
      town.client(undefined, index)('requestLink', { body: { email: 'ana@example.org' } });
    const allowed = 5 * SIGN_IN_MAILS_PER_HOUR;
    expect(await race(allowed + 10, ask)).toEqual({ ok: allowed, rate_limited: 10 });
    expect(town.mailbox.mails).toHaveLength(allowed);
    town.clock.advance(HOUR_MS);
    expect(await outcomeOf(ask(0))).toBe('ok');
  });

  test.for([
    ['nobody', '', 429],
    ['another proxy', '192.0.2.9', 429],
    ['this proxy', '192.0.2.9, 127.0.0.0/8', 200],
  ])('is limited for each client, with %s believed about who that is', async (row) => {
    const [, TRUSTED_PROXIES, status] = row;
    const { servers } = await startTown({ settings: { ...settings, TRUSTED_PROXIES } });
    const ask = (client: string) =>
      servers[0].app.inject({
        method: 'POST',
        url: '/auth/link',
        headers: { 'x-forwarded-for': client },
        body: { email: `${randomUUID()}@example.org` },
      });
    for (let mail = 0; mail < REQUESTS_PER_MINUTE.requestLink; mail++) await ask('203.0.113.1');

    const refused = await ask('203.0.113.1');
    expect(refused.json().error.code).toBe('rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await ask('203.0.113.2')).statusCode).toBe(status);
  });
});

test('a request rate is counted for each account and each endpoint', async () => {
  const town = await startTown({ settings: { RATE_LIMIT_FACTOR: '0.2' } });
  const [ana, ben] = [await town.signIn(), await town.signIn()];
  const route = ({ call }) => call('findRoutes', { body: { from: CENTRE, to: north(500) } });
  const allowed = REQUESTS_PER_MINUTE.findRoutes / 5;
  expect(await race(allowed + 1, () => route(ana))).toEqual({ ok: allowed, rate_limited: 1 });
  expect([await outcomeOf(route(ben)), await outcomeOf(report(ana.call))]).toEqual(['ok', 'ok']);
});

test('a body or an area past its limit is refused', async () => {
  const town = await startTown();
  const { call, token } = await town.signIn();
  expect(await outcomeOf(report(call, { note: 'x'.repeat(MAX_BODY_BYTES) }))).toBe('too_large');
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${town.url}/hazards?bbox=-5,50,-2,53`, { headers })).status).toBe(200);
  const world = await fetch(`${town.url}/hazards?bbox=-180,-90,180,90`, { headers });
  expect((await world.json()).error.message).toBe('bbox: This area is too large: zoom in');
});

test('of a wide box, only the cells that hold something are read', async () => {
  const town = await startTown();
  await report((await town.signIn()).call);
  const shown = town.db.selectFrom('hazards').select('cell');
  expect(await cellsToRead(town.db, shown, cellsIn(bboxAround(CENTRE, 100_000)))).toEqual([
    cellOf(CENTRE),
  ]);
});

test('a view of more hazards than a reply holds thins the crowded place, oldest first', async () => {
  const town = await startTown();
  const { call, token } = await town.signIn();
  const row = (point, ageMs) => ({
    ...newHazard({
      ...point,
      id: randomUUID(),
      type: 'pothole',
      headingDeg: null,
      reporterId: null,
      createdAtMs: town.clock.now() - ageMs,
    }),
    otherSightings: '[]',
  });
  const crowd = Array.from({ length: PER_REPLY.hazardsOnMap }, (_, ageMs) => row(CENTRE, ageMs));
  const lone = row(north(60_000), HOUR_MS);
  await town.db
    .insertInto('hazards')
    .values([...crowd, lone])
    .execute();

  const wide = await call('listHazards', { query: { bbox: bboxAround(CENTRE, 80_000) } });
  expect(wide.nextCursor).not.toBeNull();
  expect(wide.hazards.map(({ id }) => id)).toEqual(
    [...crowd.slice(0, -1), lone].map(({ id }) => id),
  );
  expect(await hazardsNear(call)).toHaveLength(crowd.length);

  const { west, south, east, north: top } = cellBBox(cellOf(CENTRE));
  const cell = await fetch(`${town.url}/hazards?bbox=${[west, south, east, top]}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(cell.headers.get('content-encoding')).toBe('gzip');
  expect((await cell.json()).hazards).toHaveLength(crowd.length);
});
