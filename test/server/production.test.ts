/** The server as a host runs it: bundled, on plain Node, with a real region and real mail. */
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { request } from 'node:http';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createClient, MAP_FONT, MAP_PATHS } from '@driver-alert/contract';
import { CRASH_DELAY_S } from '@driver-alert/core';
import { importRegion } from '@driver-alert/maps';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sketchToOsm } from '../../packages/maps/test/support/sketch';
import { ON_POSTGRES } from './support/databases';
import { hazardsNear, report, vote } from './support/hazards';
import { newStorage, runNode, tempDir } from './support/processes';
import { startSmtp } from './support/smtp';
import { openSocket } from './support/socket';

const PAGE = '<title>Driver Alert Navigation</title>';
let dist: string;

beforeAll(async () => {
  mkdirSync('.cache', { recursive: true });
  dist = mkdtempSync(resolve('.cache/server-'));
  mkdirSync(join(dist, 'web'));
  writeFileSync(join(dist, 'web/index.html'), PAGE);
  await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'apps/server/build/main.ts',
    dist,
  ]);
});
afterAll(() => rmSync(dist, { recursive: true }));

async function importStreet(name: string, dir: string) {
  const { xml, at } = sketchToOsm({
    drawing: 'A--B--C',
    ways: { ABC: { highway: 'primary', name } },
  });
  const source = join(tempDir(), 'town.osm');
  writeFileSync(source, xml);
  await importRegion(source, dir);
  return at;
}

test.skipIf(ON_POSTGRES)('the bundle holds nothing of the tooling', () => {
  // The bundler puts each file's path in a comment above its code.
  const sources = ['main.js', 'worker.js']
    .flatMap((name) => readFileSync(join(dist, name), 'utf8').match(/(?<=^\/\/ )\S+\.\w+$/gm))
    .map((source) => join('apps/server', source));
  expect(sources).toContain('packages/maps/src/routing/router.ts');
  const isProduct = (path) => /^(apps\/server|packages\/\w+\/src)\/|node_modules\//.test(path);
  expect(sources.filter((path) => !isProduct(path))).toEqual([]);
});

const failToStartOn = async (REGION_DIR: string) =>
  runNode([join(dist, 'main.js')], {
    REGION_DIR,
    PUBLIC_URL: 'https://alerts.example.org',
    SMTP_URL: (await startSmtp()).url,
    MAIL_FROM: 'alerts@example.org',
  }).ended;

test.skipIf(ON_POSTGRES)('a setting that leads nowhere stops the start with one line', async () => {
  expect(await failToStartOn('nowhere')).toEqual({
    status: 1,
    output: expect.stringMatching(/^REGION_DIR can't be used\. No region .*\n$/),
  });
});

test.skipIf(ON_POSTGRES)('a region that was copied in part is refused in words', async () => {
  const dir = join(tempDir(), 'region');
  await importStreet('Old Street', dir);
  truncateSync(join(dir, 'places.db'), 1000);
  expect((await failToStartOn(dir)).output).toContain('Copy or import it again.');
});

test('it serves a town, stops cleanly, and keeps all data under a new region', async () => {
  const smtp = await startSmtp();
  const env = {
    ...(await newStorage()),
    REGION_DIR: join(tempDir(), 'region'),
    PORT: '0',
    PUBLIC_URL: 'https://alerts.example.org',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'alerts@example.org',
  };
  const at = await importStreet('Old Street', env.REGION_DIR);
  const first = runNode([join(dist, 'main.js')], env);
  let serverUrl = await first.listening();
  const as = (token?) => createClient({ serverUrl, token, fetch });
  async function signIn(email) {
    await as()('requestLink', { body: { email } });
    return (await as()('verifyCode', { body: { email, code: smtp.mailbox.lastCode(email) } }))
      .token;
  }
  const [ana, ben] = await Promise.all(['ana@example.org', 'ben@example.org'].map(signIn));
  const trip = { body: { from: at('A'), to: at('C') } };
  const fastest = async () => (await as(ben)('findRoutes', trip)).routes[0];

  const page = await fetch(`${serverUrl}/sign-in`, { headers: { 'accept-encoding': 'br' } });
  expect([page.headers.get('content-encoding'), await page.text()]).toEqual(['br', PAGE]);
  for (const path of [MAP_PATHS.glyphs(MAP_FONT, '0-255'), `${MAP_PATHS.sprite(2)}.png`]) {
    expect((await (await fetch(serverUrl + path)).blob()).size).toBeGreaterThan(10_000);
  }
  const { regionId } = (await as(ana)('getTown', {})).town;
  const tile = await fetch(serverUrl + MAP_PATHS.tile(regionId, 14, 8647, 5556));
  expect(await tile.text()).toContain('Old Street');

  expect(await fastest()).toMatchObject({ name: 'Old Street', delayS: 0 });
  const { hazard } = await report(as(ana), { type: 'crash', ...at('B'), headingDeg: 90 });
  const confirmed = await vote(as(ben), hazard, 'still_there');
  await importStreet('New Street', env.REGION_DIR);
  expect(await fastest()).toMatchObject({ name: 'Old Street', delayS: CRASH_DELAY_S });

  // The stop comes while a request's body is on its way.
  const socket = await openSocket(serverUrl);
  const slow = request(`${serverUrl}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${ana}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const stopped = first.stop('SIGTERM');
  await socket.closed;
  const [reply] = await once(slow.end('{"displayName":"Ana"}'), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toEqual({ status: 0, output: expect.not.stringMatching(/warn|"err"/i) });

  serverUrl = await runNode([join(dist, 'main.js')], env).listening();
  expect(await fastest()).toMatchObject({ name: 'New Street', delayS: CRASH_DELAY_S });
  expect((await as(ana)('getTown', {})).town.regionId).not.toBe(regionId);
  expect((await as(ana)('getMe', {})).user.displayName).toBe('Ana');
  expect(await hazardsNear(as(ana), at('B'))).toEqual([confirmed]);
  if (!ON_POSTGRES) expect(statSync(env.DATA_DIR).mode & 0o777).toBe(0o700);
});
