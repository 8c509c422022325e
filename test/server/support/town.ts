/** A running service for a test: real servers and a real database, with stand-ins around them. */
import { createClient, RefusedError } from '@driver-alert/contract';
import { cellOf, type LatLng } from '@driver-alert/core';
import { createServer } from '@driver-alert/server/createServer';
import { openSqlite } from '@driver-alert/server/db/sqlite';
import type { ServerParts } from '@driver-alert/server/parts';
import { readSettings } from '@driver-alert/server/settings';
import { afterAll, onTestFinished } from 'vitest';
import { createMovableClock } from '../../../dev/clock';
import { fixedAssistant } from '../../../dev/fixedAssistant';
import { createMailbox } from '../../../dev/mailbox';
import { ON_POSTGRES } from './databases';
import { openSocket } from './socket';
import { borrowSchema } from './spareSchemas';
import { fixedRegion, fixedRoutes } from './standIns';

export const MODERATOR_EMAIL = 'moderator@example.org';
/** A Wednesday, at noon in Testville. */
const START_MS = Date.parse('2030-01-16T17:00:00Z');

interface TownOptions {
  /** On PostgreSQL; SQLite has one server whatever this says. */
  servers?: number;
  /** As the environment would give them. */
  settings?: Record<string, string>;
  parts?: Partial<ServerParts>;
}

/** For `beforeAll`: the caller closes it. */
export async function openTown(options: TownOptions = {}) {
  const clock = createMovableClock(() => START_MS);
  const mailbox = createMailbox();
  const schema = ON_POSTGRES && !options.parts?.database ? await borrowSchema() : undefined;
  const settings = readSettings({
    PUBLIC_URL: 'https://alerts.example.org',
    MODERATOR_EMAILS: MODERATOR_EMAIL,
    RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'error',
    ...options.settings,
  });

  async function startServer(index: number) {
    const database = options.parts?.database ?? schema?.open(index) ?? openSqlite(':memory:');
    const server = await createServer({
      settings,
      clock,
      mailer: mailbox,
      region: fixedRegion,
      routing: fixedRoutes,
      assistant: fixedAssistant,
      ...options.parts,
      database,
    });
    return { ...server, database, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
  }
  const count = schema ? (options.servers ?? 1) : 1;
  const servers = await Promise.all(
    Array.from({ length: count }, (_, index) => startServer(index)),
  );
  const urlOf = (index: number) => servers[index % count].url;
  const client = (token?: string, index = 0) =>
    createClient({ serverUrl: urlOf(index), token, fetch });

  let people = 0;
  /** Signs in by mail, as `name@example.org`, and sets the name. "Moderator" is one. */
  async function signIn(name = `Driver${++people}`) {
    const email = `${name.toLowerCase()}@example.org`;
    await client()('requestLink', { body: { email } });
    const code = mailbox.lastCode(email);
    const { token } = await client()('verifyCode', { body: { email, code } });
    const { user } = await client(token)('updateMe', { body: { displayName: name } });
    return {
      ...user,
      token,
      call: client(token),
      /** The same, on the server that this number falls to. */
      via: (index: number) => client(token, index),
      /** A signed-in socket that watches the cells of these points. */
      async listen(points: LatLng[] = [], index = 0) {
        const socket = await openSocket(urlOf(index));
        await socket.hello(token);
        await socket.watch(points.map(cellOf));
        return socket;
      },
    };
  }

  return {
    servers,
    url: urlOf(0),
    db: servers[0].database.db,
    clock,
    mailbox,
    client,
    signIn,
    /** Moves the clock, which otherwise stands still, and runs the timed jobs that fall due. */
    async pass(durationMs: number) {
      clock.advance(durationMs);
      await Promise.all(servers.map((server) => server.runDueJobs()));
    },
    async close() {
      await Promise.all(servers.map(({ app }) => app.close()));
      await Promise.all(servers.map(({ database }) => database.close()));
      await schema?.giveBack();
    },
  };
}

/** Closed when the test ends. */
export async function startTown(options?: TownOptions) {
  const town = await openTown(options);
  onTestFinished(town.close);
  return town;
}

/** One town, with two servers, for all the tests of a file. */
export async function sharedTown(options = {}) {
  const town = await openTown({ servers: 2, ...options });
  afterAll(town.close);
  return town;
}

/** The code that a call was refused with, or `ok`. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => (error instanceof RefusedError ? error.code : Promise.reject(error)),
  );

/** Starts `count` calls together, and counts their outcomes: `{ ok: 10, report_limit: 40 }`. */
export async function race(count: number, call: (index: number) => Promise<unknown>) {
  const outcomes = await Promise.all(Array.from({ length: count }, (_, i) => outcomeOf(call(i))));
  const tally: Record<string, number> = {};
  for (const outcome of outcomes) tally[outcome] = (tally[outcome] ?? 0) + 1;
  return tally;
}
