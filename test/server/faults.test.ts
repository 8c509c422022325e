import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabaseUrl } from '@driver-alert/server/db/open';
import { openPostgres } from '@driver-alert/server/db/postgres';
import { createSmtpMailer } from '@driver-alert/server/smtp';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createSchema, ON_POSTGRES } from './support/databases';
import { hazardsNear, north, report } from './support/hazards';
import { startRelay } from './support/relay';
import { startSmtp } from './support/smtp';
import { openSocket } from './support/socket';
import { CENTRE } from './support/standIns';
import { outcomeOf, race, startTown } from './support/town';

const QUIET = { LOG_LEVEL: 'silent' };
const unavailable = (words: string) => ({
  status: 503,
  code: 'unavailable',
  message: expect.stringContaining(words),
});

test('a stopped mail server gives a clear error, uses up no mails, and heals', async () => {
  const smtp = await startSmtp();
  const mailer = createSmtpMailer(smtp.url, 'Alerts <alerts@example.org>');
  const town = await startTown({
    settings: { ...QUIET, RATE_LIMIT_FACTOR: '0.15' },
    parts: { mailer },
  });
  const email = 'ana+car@example.org';
  const ask = () => town.client()('requestLink', { body: { email } });

  smtp.isUp = false;
  await expect(ask()).rejects.toMatchObject(unavailable("mail couldn't be sent"));
  smtp.isUp = true;
  await ask();
  expect(smtp.mailbox.mails).toMatchObject([{ to: email, from: 'alerts@example.org' }]);
  const link = new URL(/https:\S+/.exec(smtp.mailbox.mails[0].text)[0]);
  const body = Object.fromEntries(new URLSearchParams(link.hash.slice(1)));
  expect((await town.client()('verifyCode', { body })).user.email).toBe(email);
});

test('a stop waits for a request whose client has hung up', async () => {
  const steps = [];
  async function send() {
    const { app } = town.servers[0];
    app.server.closeAllConnections();
    void app.close().then(() => steps.push('closed'));
    await once(app.server, 'close');
    await sleep(50);
    steps.push('worked');
  }
  const town = await startTown({ parts: { mailer: { send } } });
  const body = { email: 'ana@example.org' };
  await expect(town.client()('requestLink', { body })).rejects.toThrow();
  await expect.poll(() => steps).toEqual(['worked', 'closed']);
});

test('a check of the mail server tells a wrong login from a wrong address, and sends nothing', async () => {
  const smtp = await startSmtp();
  const diagnose = (url) => createSmtpMailer(url, 'alerts@example.org').diagnose();
  expect(await diagnose(smtp.url)).toBeNull();
  expect(await diagnose(smtp.url.replace('word', 'ward'))).toContain('user or password');
  expect(await diagnose(smtp.url.replace('smtp:', 'smtps:'))).toContain('smtps:// or smtp://');
  expect(smtp.mailbox.mails).toEqual([]);
});

test.runIf(ON_POSTGRES)('a database that takes no tables is blamed on its setting', async () => {
  const schema = await createSchema();
  await schema.drop();
  await expect(openDatabaseUrl(schema.url)).rejects.toThrow(/^DATABASE_URL can't be used\. .+$/);
});

/** Each database then fails a report with the error that it gives for a full disk. */
async function fillDisk(db) {
  const run = (statement: string) => sql.raw(statement).execute(db);
  if (ON_POSTGRES) {
    await run(
      `create function fail() returns trigger as 'begin raise disk_full; end' language plpgsql`,
    );
    await run('create trigger fill before insert on reports execute function fail()');
    return () => run('drop function if exists fail cascade');
  }
  await run('create table filler (bytes)');
  await run(`create trigger fill before insert on reports
    begin insert into filler values (zeroblob(100000)); end`);
  await run('pragma max_page_count = 1');
  return () => run('pragma max_page_count = 100000');
}

test('a full disk refuses a write whole, lets drivers read, and heals', async () => {
  const town = await startTown({ settings: QUIET });
  const ana = await town.signIn();
  const { hazard } = await report(ana.call, north(9000));
  const socket = await ana.listen([CENTRE]);
  const free = await fillDisk(town.db);
  onTestFinished(free);

  await expect(report(ana.call)).rejects.toMatchObject(unavailable('disk is full'));
  expect(await hazardsNear(ana.call)).toEqual([hazard]);
  await free();
  const filed = await report(ana.call);
  expect(filed.merged).toBe(false);
  expect((await socket.next('hazardChanged')).hazard).toEqual(filed.hazard);
});

test.runIf(ON_POSTGRES)('a server that loses PostgreSQL says so, and then catches up', async () => {
  const schema = await createSchema();
  onTestFinished(schema.drop);
  const relay = await startRelay(schema.url);
  const townOn = (url) => startTown({ settings: QUIET, parts: { database: openPostgres(url) } });
  const [steady, cutOff] = await Promise.all([townOn(schema.url), townOn(relay.url)]);
  const [ana, ben] = [await cutOff.signIn(), await cutOff.signIn()];
  const health = () => outcomeOf(cutOff.client()('health', {}));
  const socket = await ana.listen([CENTRE]);
  expect(await hazardsNear(ana.call)).toEqual([]);

  const id = randomUUID();
  const interrupted = cutOff.servers[0].context.writeAs(ana, async ({ db }) => {
    await db.updateTable('users').set({ trustScore: 99 }).execute();
    relay.cut();
  });
  await expect(interrupted).rejects.toThrow("can't reach its database");
  expect(await socket.closed).toBe(1013);
  await expect(report(ana.call, { id })).rejects.toMatchObject(unavailable('database'));
  await expect(ana.listen()).rejects.toThrow('Closed with 1013');
  expect(await health()).toBe('unavailable');

  const { hazard } = await report(steady.client(ben.token));
  await steady.client(ben.token)('signOut', {});
  relay.mend();
  await expect.poll(health, { timeout: 30_000 }).toBe('ok');

  expect(await hazardsNear(ana.call)).toEqual([hazard]);
  expect(await outcomeOf(hazardsNear(ben.call))).toBe('signed_out');
  expect((await ana.call('getMe', {})).user.trustScore).toBe(0);
  const again = await ana.listen([CENTRE]);
  expect(await race(20, () => report(ana.call, { id }))).toEqual({ ok: 20 });
  expect((await again.next('hazardChanged')).hazard.confirmCount).toBe(1);
});

test('the log tells what failed, and holds no place, address or secret', async () => {
  const smtp = await startSmtp();
  const lines: string[] = [];
  const town = await startTown({
    settings: { LOG_LEVEL: 'debug' },
    parts: {
      logStream: { write: (line) => lines.push(line) },
      mailer: createSmtpMailer(smtp.url, 'alerts@example.org'),
      routing: {
        route: (from) => Promise.reject(new RangeError(`No road\n    at ${from.lat}:1:1`)),
      },
    },
  });
  lines.length = 0;

  const email = 'ana@example.org';
  const ask = (address) => town.client()('requestLink', { body: { email: address } });
  await ask(email);
  const code = smtp.mailbox.lastCode(email);
  const { token } = await town.client()('verifyCode', { body: { email, code } });
  const call = town.client(token);
  await report(call);
  await hazardsNear(call, CENTRE, 0);
  await fetch(`${town.url}/nowhere?lat=${CENTRE.lat}`);
  await (
    await openSocket(`${town.url}/health?lat=${CENTRE.lat}&`)
  ).closed;
  const trip = { body: { from: CENTRE, to: north(500) } };
  expect(await outcomeOf(call('findRoutes', trip))).toBe('internal');
  expect(await outcomeOf(ask('nobody@example.org'))).toBe('unavailable');

  expect(lines.map((line) => JSON.parse(line)).filter(({ err }) => err)).toMatchObject([
    {
      route: '/routes',
      err: { type: 'RangeError', stack: expect.stringContaining('faults.test') },
    },
    { route: '/auth/link', err: { message: 'EENVELOPE' } },
  ]);
  for (const secret of ['40.705', '74.015', '@example.org', '127.0.0.1', code, token]) {
    expect(lines.join('')).not.toContain(secret);
  }
});
