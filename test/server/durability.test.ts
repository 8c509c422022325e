import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { createClient, UnreachableError } from '@driver-alert/contract';
import { HOUR_MS } from '@driver-alert/core';
import { migrate } from '@driver-alert/server/db/migrate';
import { openDatabase, openDataDir, sqliteFileIn } from '@driver-alert/server/db/open';
import { expect, test } from 'vitest';
import { ON_POSTGRES } from './support/databases';
import { north, report } from './support/hazards';
import { on, say } from './support/market';
import { bundle, maplessServer, newStorage, runNode, tempDir } from './support/processes';
import { dump, furnish, tableNames } from './support/scene';
import { openTown, startTown } from './support/town';

const partsOn = async (storage) => ({ parts: { database: await openDatabase(storage) } });

/** Only SQLite dies with the server, and has to recover. */
const KILLS = ON_POSTGRES ? 3 : 20;

test(`a server that is killed during writes, ${KILLS} times, loses none that it answered`, async () => {
  const storage = await newStorage();
  const town = await openTown(await partsOn(storage));
  const drivers = await Promise.all([1, 2, 3, 4].map(() => town.signIn()));
  await town.close();

  const program = await maplessServer();
  const answered: string[] = [];
  for (let round = 0; round < KILLS; round++) {
    const NOW_MS = String(town.clock.now() + round * HOUR_MS);
    const server = runNode(program, { ...storage, NOW_MS });
    const serverUrl = await server.listening();
    const fatalCount = answered.length + 1 + (round % 7);
    const keepReporting = async ({ token }) => {
      for (let place = 0; place < 10; place++) {
        const fields = { id: randomUUID(), type: 'pothole', ...north(200 * (10 * round + place)) };
        await report(createClient({ serverUrl, token, fetch }), fields);
        if (answered.push(fields.id) === fatalCount) server.stop('SIGKILL');
      }
    };
    for (const { reason } of await Promise.allSettled(drivers.map(keepReporting))) {
      if (reason) expect(reason).toBeInstanceOf(UnreachableError);
    }
    expect((await server.ended).status).toBeNull();
  }

  const { db } = await startTown(await partsOn(storage));
  const [reports, hazards, votes] = await Promise.all(
    ['reports', 'hazards', 'votes'].map((table) => db.selectFrom(table).selectAll().execute()),
  );
  expect(reports.map(({ id }) => id)).toEqual(expect.arrayContaining(answered));
  for (const { id, revision, confirmCount } of hazards) {
    const countIn = (rows) => rows.filter(({ hazardId }) => hazardId === id).length;
    expect([countIn(reports), countIn(votes)]).toEqual([revision, confirmCount]);
  }
}, 240_000);

const CAN_LIMIT_FILES = process.platform === 'linux' && !ON_POSTGRES;

test.runIf(CAN_LIMIT_FILES)(
  'a commit that the disk refuses gets a clear error, and heals',
  async () => {
    const storage = await newStorage();
    const town = await openTown(await partsOn(storage));
    const { token } = await town.signIn();
    await town.close();
    const server = runNode(await maplessServer(), {
      ...storage,
      NOW_MS: String(town.clock.now()),
    });
    const call = createClient({ serverUrl: await server.listening(), token, fetch });
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);

    limitFiles(0);
    await expect(report(call)).rejects.toThrow('disk is full');
    limitFiles('unlimited');
    expect((await report(call)).merged).toBe(false);
  },
);

test.skipIf(ON_POSTGRES)('a backup made during writes restores all that came before', async () => {
  const { DATA_DIR } = await newStorage();
  const { buyer, item, conversation } = await furnish(await startTown(await partsOn({ DATA_DIR })));
  const program = await bundle('apps/server/commands/backup.ts');
  const backupDir = join(tempDir(), 'monday');
  const backUp = (env = {}) => runNode([program, backupDir], { DATA_DIR, ...env }).ended;

  let result;
  backUp().then((ended) => (result = ended));
  while (!result) await say(buyer, conversation, 'And now?');
  expect(result.status).toBe(0);
  expect(statSync(sqliteFileIn(backupDir)).mode & 0o777).toBe(0o600);
  expect(await backUp()).toEqual({ status: 1, output: expect.stringContaining('exists already') });
  expect((await backUp({ DATA_DIR: tempDir() })).output).toMatch(/^DATA_DIR is wrong/);

  const restored = await startTown(await partsOn({ DATA_DIR: backupDir }));
  const fromStart = { ...on(conversation), query: { after: 0 } };
  const { messages } = await restored.client(buyer.token)('listMessages', fromStart);
  expect(messages.slice(0, 2).map(({ text }) => text)).toEqual(['Still available?', 'Yes']);
  expect((await fetch(restored.url + item.photoUrls[0])).status).toBe(200);
});

test.runIf(ON_POSTGRES)('a town moves from SQLite to PostgreSQL with every row', async () => {
  const storage = { ...(await newStorage()), DATA_DIR: tempDir() };
  const program = await bundle('apps/server/commands/moveToPostgres.ts');
  const move = () => runNode([program], storage).ended;
  const refusal = (words) => ({ status: 1, output: expect.stringContaining(words) });

  const after = await startTown(await partsOn(storage));
  const tables = (await tableNames(after.db)).filter((table) => table !== 'jobs');
  const before = await openTown({ parts: { database: await openDataDir(storage.DATA_DIR) } });
  const { buyer, conversation } = await furnish(before);
  for (let count = 0; count < 100; count++) await say(buyer, conversation);
  const rows = await dump(before.db, tables);
  expect(tables.filter((table) => rows[table].length === 0)).toEqual([]);

  expect(await move()).toEqual(refusal('A server is running on it'));
  await before.close();
  expect(await move()).toEqual({ status: 0, output: expect.stringContaining('messages: 102') });
  expect(await dump(after.db, tables)).toEqual(rows);
  expect((await say({ call: after.client(buyer.token) }, conversation)).seq).toBe(103);
  expect(await move()).toEqual(refusal('has accounts already'));
});

test('a database of a later release is left alone', async () => {
  const { db, servers } = await startTown(await partsOn(await newStorage()));
  await db.insertInto('migrations').values({ name: 'teleports' }).execute();
  await expect(migrate(servers[0].database)).rejects.toThrow('made by a newer release');
});
