import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { endpoints, MAP_FONT, MAP_PATHS } from '@driver-alert/contract';
import { describe, expect, test, vi } from 'vitest';
import { report } from './support/hazards';
import { tempDir } from './support/processes';
import { fixedRegion } from './support/standIns';
import { startTown } from './support/town';

async function startApp(options?) {
  const town = await startTown(options);
  const { app } = town.servers[0];
  return { town, app, get: (url: string, headers = {}) => app.inject({ url, headers }) };
}

test('all that a browser can open carries the security headers, and any origin may call', async () => {
  const { app, get } = await startApp();
  for (const url of ['/health', '/me', '/nowhere']) {
    expect((await get(url)).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  }
  const headers = {
    origin: 'https://other-town.example',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization',
  };
  expect((await app.inject({ method: 'OPTIONS', url: '/me', headers })).headers).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization',
  });
});

test('a wrong request is refused with the name of its field', async () => {
  const { call } = await (await startTown()).signIn();
  await expect(report(call, { lat: 91 })).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
    message: expect.stringMatching(/^lat: /),
  });
});

test.for(['text/plain;charset=UTF-8', 'application/x-www-form-urlencoded'])(
  'JSON that goes as %s, the default of fetch or curl, is told which header to set',
  async (type) => {
    const { app } = await startApp();
    const request = { headers: { 'content-type': type }, body: '{"email":"ana@example.org"}' };
    const reply = await app.inject({ method: 'POST', url: '/auth/link', ...request });
    expect(reply.json().error.message).toContain('Set content-type to application/json');
  },
);

test('a request that needs no body may still call its empty one JSON', async () => {
  const { town, app } = await startApp();
  const { token } = await town.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  expect((await app.inject({ method: 'PATCH', url: '/me', headers })).statusCode).toBe(400);
  const url = `/me/blocks/${(await town.signIn()).id}`;
  expect((await app.inject({ method: 'PUT', url, headers })).statusCode).toBe(200);
  expect((await app.inject({ method: 'DELETE', url: '/me', headers })).statusCode).toBe(200);
});

test('a proxy that does not pass WebSockets is told so', async () => {
  const reply = await (await startApp()).get('/events');
  expect(reply.json().error.message).toContain('Upgrade header');
});

test('the OpenAPI document describes every endpoint of the contract', async () => {
  const { paths } = (await (await startApp()).get('/openapi.json')).json();
  for (const [name, { method, path, summary, access }] of Object.entries(endpoints)) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]).toMatchObject({
      operationId: name,
      summary,
      security: access === 'guest' ? [] : [{ session: [] }],
    });
  }
  const bodyOf = (path, type) => paths[path].post.requestBody.content[type].schema;
  expect(bodyOf('/hazards', 'application/json').required).toContain('headingDeg');
  expect(bodyOf('/photos', 'multipart/form-data').required).toEqual(['photo']);
});

describe('metrics', () => {
  test('are off unless the host sets a token', async () => {
    expect((await (await startApp()).get('/metrics')).statusCode).toBe(404);
  });

  test('need that token, and count requests by route, events and sockets', async () => {
    const METRICS_TOKEN = 'sixteen-characters';
    const { town, get } = await startApp({ settings: { METRICS_TOKEN } });
    const moderator = await town.signIn('Moderator');
    const socket = await moderator.listen([fixedRegion.town.centre]);
    await report(moderator.call);
    await socket.next('hazardChanged');

    const scrape = (token) => get('/metrics', { authorization: `Bearer ${token}` });
    expect((await scrape(moderator.token)).statusCode).toBe(403);
    const { body } = await scrape(METRICS_TOKEN);
    expect(body).toContain('seconds_count{method="POST",route="/hazards",status="200"} 1');
    expect(body).toContain('driver_alert_events_total{type="hazardChanged"} 1');
    expect(body).toContain('driver_alert_sockets 1');
  });
});

test("the web app answers for a screen's path, and only its hashed files are kept", async () => {
  const webAppDir = tempDir();
  const bundle = `/js/index-${'0f'.repeat(16)}.js`;
  mkdirSync(join(webAppDir, 'js'));
  writeFileSync(join(webAppDir, 'index.html'), '<title>App</title>');
  writeFileSync(join(webAppDir, bundle), 'start()');
  const { url } = await startTown({ parts: { webAppDir } });

  for (const path of ['/', '/sign-in', '/item/12']) {
    const page = await fetch(url + path, { headers: { accept: 'text/html' } });
    expect([page.status, await page.text()]).toEqual([200, '<title>App</title>']);
    expect(page.headers.get('cache-control')).toBe('no-cache');
  }
  expect((await fetch(`${url}/sign-in`)).status).toBe(200);
  expect((await fetch(url + bundle)).headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${url}/js/gone.js`)).status).toBe(404);
});

describe('the map', () => {
  test('has its tiles cut once, compressed for who takes that, and kept for good', async () => {
    const tile = vi.fn(async (zoom) => new Uint8Array(zoom === 0 ? [] : gzipSync('roads')));
    const { get } = await startApp({ parts: { region: { ...fixedRegion, tile } } });
    const path = MAP_PATHS.tile('fixed', 14, 1, 2);

    const [plain, packed] = await Promise.all([
      get(path),
      get(path, { 'accept-encoding': 'gzip' }),
    ]);
    expect([plain.body, String(gunzipSync(packed.rawPayload))]).toEqual(['roads', 'roads']);
    expect(packed.headers['cache-control']).toContain('immutable');
    expect(tile.mock.calls).toEqual([[14, 1, 2]]);

    expect((await get(MAP_PATHS.tile('last', 14, 1, 2))).headers['cache-control']).toBe('no-cache');
    expect((await get(MAP_PATHS.tile('fixed', 0, 0, 0))).statusCode).toBe(204);
    expect((await get(MAP_PATHS.tile('fixed', 1, 2, 0))).statusCode).toBe(400);
  });

  test('answers for each range of its font, as an offline pack asks for all', async () => {
    const { get } = await startApp();
    const ask = (range) => get(MAP_PATHS.glyphs(MAP_FONT, range));
    expect((await ask('1024-1279')).rawPayload.length).toBeGreaterThan(10_000);
    expect(await ask('57344-57599')).toMatchObject({ statusCode: 200, body: '' });
    for (const range of ['1-256', '0-511', '00-255', '..%2F0-255']) {
      expect((await ask(range)).statusCode, range).toBe(400);
    }
  });

  test('has a style that points to the public address, and is not sent twice', async () => {
    const { get } = await startApp();
    const { body, headers } = await get(MAP_PATHS.style('fixed', 'night'));
    expect(body).toContain('https://alerts.example.org/map/tiles/fixed/{z}/{x}/{y}');
    const again = await get(MAP_PATHS.style('fixed', 'night'), { 'if-none-match': headers.etag });
    expect(again.statusCode).toBe(304);
  });
});
