/** Every route that the server registers, called as a guest, a stranger, a moderator and the owner. */
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { MAP_PATHS, SIGNED_OUT_CLOSE_CODE } from '@driver-alert/contract';
import { bboxAround } from '@driver-alert/core';
import { expect, test } from 'vitest';
import { report } from './support/hazards';
import { askAbout, businessBody, itemBody, photoForm, say } from './support/market';
import { openSocket } from './support/socket';
import { CENTRE } from './support/standIns';
import { sharedTown } from './support/town';

const registered = new Set<string>();
const noteRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const each of [method].flat()) if (each !== 'HEAD') registered.add(`${each} ${url}`);
  });
subscribe('fastify.initialization', noteRoutes);
const town = await sharedTown({
  servers: 1,
  settings: { METRICS_TOKEN: randomUUID() },
  parts: { webAppDir: import.meta.dirname },
});
unsubscribe('fastify.initialization', noteRoutes);

const [stranger, moderator, owner, buyer] = await Promise.all(
  ['Stranger', 'Moderator', 'Owner', 'Buyer'].map((name) => town.signIn(name)),
);
/** The owner comes last, so that what the others failed to delete is still there. */
const CALLERS = [{ token: undefined }, stranger, moderator, owner];

const [newItem, newBusiness] = [await itemBody(owner), businessBody()];
const { item } = await owner.call('createItem', { body: newItem });
const { business } = await owner.call('createBusiness', { body: newBusiness });
const { hazard } = await report(owner.call);
const thread = await askAbout(buyer, item);
await say(buyer, thread);
const photo = { id: item.photoUrls[0].split('/').at(-1) };

const box = { bbox: Object.values(bboxAround(CENTRE, 1000)).join() };
const target = { id: randomUUID(), targetType: 'item', targetId: item.id };

// The status for a guest, a stranger, a moderator and the owner.
const all = (status) => [status, status, status, status];
const ANYONE = all(200);
const SIGNED_IN = [401, 200, 200, 200];
const OWNER = [401, 403, 403, 200];
/** Nobody else is even told that the thing exists. */
const PRIVATE = [401, 404, 404, 200];
const NOT_OWNER = [401, 200, 200, 403];
const MODERATOR = [401, 403, 200, 403];

/** Run from top to bottom, so what deletes comes last. `of` fills the path's parameters. */
const TABLE = {
  'GET /*': [ANYONE, { path: '/support/town.ts' }],
  'OPTIONS *': [all(400), { path: '/me' }],
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /metrics': [all(403)],
  'GET /events': [[SIGNED_OUT_CLOSE_CODE, 'ready', 'ready', 'ready']],
  'GET /map/styles/:regionId/day.json': [ANYONE, { path: MAP_PATHS.style('fixed', 'day') }],
  'GET /map/styles/:regionId/night.json': [ANYONE, { path: MAP_PATHS.style('fixed', 'night') }],
  'GET /map/sprite.json': [ANYONE],
  'GET /map/sprite.png': [ANYONE],
  'GET /map/sprite@2x.json': [ANYONE],
  'GET /map/sprite@2x.png': [ANYONE],
  'GET /map/glyphs/NotoSans/:range': [ANYONE, { path: MAP_PATHS.glyphs('NotoSans', '0-255') }],
  'GET /map/tiles/:regionId/:z/:x/:y': [all(204), { path: MAP_PATHS.tile('fixed', 0, 0, 0) }],
  'POST /auth/link': [ANYONE, { body: { email: owner.email } }],
  'POST /auth/verify': [all(400), { body: { email: owner.email, code: 'GUESS' } }],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, { body: { units: 'metric' } }],

  'GET /town': [SIGNED_IN],
  'GET /town/postal-codes': [SIGNED_IN],
  'GET /road-warnings': [SIGNED_IN, { query: box }],
  'POST /routes': [SIGNED_IN, { body: { from: CENTRE, to: item } }],
  'GET /places': [SIGNED_IN, { query: { q: 'taco', ...CENTRE } }],
  'GET /places/at': [SIGNED_IN, { query: CENTRE }],
  'GET /assistant/weather': [SIGNED_IN, { query: CENTRE }],
  'POST /assistant/stops': [SIGNED_IN, { body: { category: 'fuel', from: CENTRE } }],
  'POST /assistant/questions': [SIGNED_IN, { body: { text: 'Why?' } }],

  'GET /hazards': [SIGNED_IN, { query: box }],
  'POST /hazards': [[401, 409, 409, 200], { body: hazard }],
  'POST /hazards/:id/votes': [NOT_OWNER, { of: hazard, body: { vote: 'gone' } }],
  'GET /me/reports': [SIGNED_IN],

  'POST /photos': [SIGNED_IN, { form: photoForm() }],
  'GET /photos/:id': [ANYONE, { of: photo }],
  'GET /photos/:id/thumbnail': [ANYONE, { of: photo }],
  'POST /items': [OWNER, { body: newItem }],
  'GET /items': [SIGNED_IN, { query: box }],
  'GET /items/nearby': [SIGNED_IN, { query: { ...CENTRE, radiusM: 1000 } }],
  'GET /me/items': [SIGNED_IN],
  'GET /items/:id': [SIGNED_IN, { of: item }],
  'PATCH /items/:id': [OWNER, { of: item, body: { priceCents: 1 } }],

  'POST /businesses': [OWNER, { body: newBusiness }],
  'GET /businesses': [SIGNED_IN, { query: box }],
  'GET /me/business': [SIGNED_IN],
  'GET /businesses/:id': [SIGNED_IN, { of: business }],
  'PATCH /businesses/:id': [OWNER, { of: business, body: { trackingOn: true } }],
  'PUT /businesses/:id/position': [OWNER, { of: business, body: CENTRE }],

  'POST /conversations': [NOT_OWNER, { body: { itemId: item.id } }],
  'GET /conversations': [SIGNED_IN],
  'GET /conversations/:id': [PRIVATE, { of: thread }],
  'GET /conversations/:id/messages': [PRIVATE, { of: thread }],
  'POST /conversations/:id/messages': [
    PRIVATE,
    { of: thread, body: { id: randomUUID(), text: 'Hi' } },
  ],
  'POST /conversations/:id/receipts': [PRIVATE, { of: thread, body: { state: 'read', seq: 1 } }],
  'PUT /me/blocks/:id': [SIGNED_IN, { of: buyer }],
  'DELETE /me/blocks/:id': [SIGNED_IN, { of: buyer }],
  'GET /me/blocks': [SIGNED_IN],
  'GET /me/notices': [SIGNED_IN],
  'POST /me/notices/read': [SIGNED_IN, { body: { upTo: item.createdAt } }],

  'POST /flags': [SIGNED_IN, { body: { ...target, reason: 'Spam' } }],
  'GET /moderation/cases': [MODERATOR, { query: { status: 'open' } }],
  'POST /moderation/actions': [MODERATOR, { body: { ...target, action: 'dismiss' } }],

  'DELETE /me/reports/:id': [PRIVATE, { of: hazard }],
  'DELETE /items/:id': [OWNER, { of: item }],
  'DELETE /businesses/:id': [OWNER, { of: business }],
  'DELETE /auth/session': [SIGNED_IN, { endsSession: true }],
  'DELETE /me': [SIGNED_IN],
};

async function greet(token = 'none') {
  const socket = await openSocket(town.url);
  const answer = await socket.hello(token).catch(async () => ({ type: await socket.closed }));
  socket.raw.close();
  return { status: answer.type, text: '' };
}

async function send(route, { token }, { path, of, query, body, form }) {
  if (route === 'GET /events') return greet(token);
  const [method, pattern] = route.split(' ');
  const url = `${town.url}${path ?? pattern.replace(':id', of?.id)}?${new URLSearchParams(query)}`;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(url, { method, headers, body: form ?? JSON.stringify(body) });
  return { status: response.status, text: await response.text() };
}

test('each registered route has a row in the table, and each row a route', () => {
  expect([...registered].sort()).toEqual(Object.keys(TABLE).sort());
});

test.each(Object.entries(TABLE))(
  '%s admits whom it should',
  async (route, [expected, request = {}]) => {
    const replies = [];
    for (const caller of CALLERS) {
      const signsInAgain = caller.token && request.endsSession;
      replies.push(
        await send(route, signsInAgain ? await town.signIn(caller.displayName) : caller, request),
      );
    }
    expect(replies.map(({ status }) => status)).toEqual(expected);

    const isAboutCaller = /^GET \/(me|conversations)\b/.test(route);
    const secrets = [owner.email, 'pickup":{"lat', thread.id, ...(isAboutCaller ? [owner.id] : [])];
    for (const { text } of replies.slice(0, -1)) {
      expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
    }
  },
);
