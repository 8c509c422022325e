import { LIMITS, SIGNED_OUT_CLOSE_CODE } from '@driver-alert/contract';
import { cellOf, MINUTE_MS } from '@driver-alert/core';
import { SOCKET_LIMITS } from '@driver-alert/server/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { north, report } from './support/hazards';
import { openSocket } from './support/socket';
import { CENTRE } from './support/standIns';
import { startTown } from './support/town';

const [BROKE_RULE, TOO_BIG, TRY_AGAIN, DROPPED] = [1008, 1009, 1013, 1006];

const noticeTo = (user, body: string) => ({
  to: 'user',
  userId: user.id,
  event: {
    type: 'noticeAdded',
    notice: {
      id: user.id,
      kind: 'moderation',
      title: 'Notice',
      body,
      conversationId: null,
      targetType: null,
      createdAt: user.createdAt,
      read: false,
    },
  },
});

test('a socket is closed for a wrong token, a frame out of turn, and one past the limits', async () => {
  const town = await startTown();
  const hello = { type: 'hello', token: (await town.signIn()).token };
  const closeCodeAfter = async (...frames) => {
    const socket = await openSocket(town.url);
    frames.forEach(socket.send);
    return socket.closed;
  };
  const cells = Array.from({ length: LIMITS.watchedCells + 1 }, (_, cell) => cell);

  expect(await closeCodeAfter({ type: 'hello', token: 'wrong' })).toBe(SIGNED_OUT_CLOSE_CODE);
  expect(await closeCodeAfter({ type: 'watch', cells: [1] })).toBe(BROKE_RULE);
  expect(await closeCodeAfter(hello, hello)).toBe(BROKE_RULE);
  expect(await closeCodeAfter(hello, { type: 'watch', cells })).toBe(BROKE_RULE);
  expect(await closeCodeAfter('x'.repeat(SOCKET_LIMITS.frameBytes))).toBe(TOO_BIG);
});

test('frames are answered in order, and a watch replaces the one before', async () => {
  const town = await startTown();
  const ana = await town.signIn();
  const socket = await openSocket(town.url);
  socket.send({ type: 'hello', token: ana.token });
  socket.send({ type: 'watch', cells: [cellOf(CENTRE)] });
  socket.send({ type: 'watch', cells: [cellOf(north(9000))] });
  await socket.flush();
  await report(ana.call);
  const { hazard } = await report(ana.call, north(9000));

  expect((await socket.next('hazardChanged')).hazard).toEqual(hazard);
  const types = socket.events.map(({ type }) => type);
  expect(types).toEqual(['ready', 'watching', 'watching', 'pong', 'hazardChanged']);
});

test('events of any size reach another server whole, in order, and only on commit', async () => {
  const town = await startTown({ servers: 2 });
  const ana = await town.signIn();
  const socket = await ana.listen([], 1);
  const { write } = town.servers[0].context;

  const failing = write(async (tx) => {
    tx.publish(noticeTo(ana, 'rolled back'));
    throw new Error('No');
  });
  await expect(failing).rejects.toThrow('No');
  const bodies = ['same', 'same', '🚗'.repeat(9000), `it's "quoted" \\ {a,b}\u2028`];
  await write(async (tx) => bodies.forEach((body) => tx.publish(noticeTo(ana, body))));

  for (const body of bodies) expect((await socket.next('noticeAdded')).notice.body).toBe(body);
});

test("one socket too many closes the user's oldest", async () => {
  const ana = await (await startTown()).signIn();
  const sockets = [];
  while (sockets.length <= SOCKET_LIMITS.perUser) sockets.push(await ana.listen());
  expect(await sockets[0].closed).toBe(TRY_AGAIN);
  expect(await sockets[1].flush()).toMatchObject({ type: 'pong' });
});

test('a socket that sends too many frames in a minute is closed', async () => {
  const town = await startTown({ settings: { RATE_LIMIT_FACTOR: '0.01' } });
  const socket = await (await town.signIn()).listen();
  town.clock.advance(MINUTE_MS);
  for (let frame = 0; frame < SOCKET_LIMITS.framesPerMinute / 100; frame++) await socket.flush();
  socket.send({ type: 'ping' });
  expect(await socket.closed).toBe(BROKE_RULE);
});

test('a client that stops reading is dropped', async () => {
  const town = await startTown();
  const ana = await town.signIn();
  const socket = await ana.listen();
  const { app, context } = town.servers[0];
  const [served] = app.websocketServer.clients;

  socket.raw.pause();
  const message = noticeTo(ana, 'x'.repeat(100_000));
  for (let sent = 0; sent < 1000 && served.readyState === served.OPEN; sent++) {
    expect(served.bufferedAmount).toBeLessThan(2 * SOCKET_LIMITS.unreadBytes);
    context.bus.hear([message]);
  }
  socket.raw.resume();
  expect(await socket.closed).toBe(DROPPED);
});

test('a socket is dropped if it says no hello, or stops answering pings', async () => {
  const town = await startTown();
  const ana = await town.signIn();
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const [silent, lost, alive] = [
    await openSocket(town.url),
    await ana.listen(),
    await ana.listen(),
  ];
  lost.raw.pong = () => undefined;

  for (let minute = 0; minute < 2; minute++) {
    vi.advanceTimersByTime(MINUTE_MS);
    await alive.flush();
  }
  expect(await Promise.all([silent.closed, lost.closed])).toEqual([DROPPED, DROPPED]);
});
