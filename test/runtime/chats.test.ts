import { PER_REPLY } from '@driver-alert/server/limits';
import { expect, test } from 'vitest';
import { isSameTurn } from '../../apps/mobile/runtime/chats/thread';
import { lowerLimits } from '../server/support/limits';
import { askAbout, say, sell } from '../server/support/market';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

lowerLimits(PER_REPLY, { conversations: 2, messages: 4 });

/** Ana, on the app, has a thread open with Carla, who sells. */
async function openThread(earlierCount = 0) {
  const town = await startTown();
  const carla = await town.signIn('Carla');
  const app = await signedInApp(town);
  const thread = await askAbout({ call: app.account.api }, await sell(carla));
  await say({ call: app.account.api }, thread, '0');
  let count = 0;
  const write = async (howMany) => {
    for (let i = 0; i < howMany; i++) await say(carla, thread, String(++count));
  };
  await write(earlierCount);

  const { chats, queries } = app.account;
  const load = () => queries.query(chats.threadQuery(thread.id));
  await load();
  const texts = (on = app) =>
    on.account.chats.threads.getState()[thread.id]?.messages.map(({ text }) => text);
  const carlasView = async () =>
    (await carla.call('getConversation', { params: thread })).conversation;
  return { town, app, carla, chats, id: thread.id, write, load, texts, carlasView };
}

const upTo = (last) => Array.from({ length: last + 1 }, (_, index) => String(index));

test('a thread that missed pushes catches up with no gap, repeat or change of order', async () => {
  const { app, write, load, texts } = await openThread();
  app.wire.isDeaf = true;
  await write(10);
  app.wire.isDeaf = false;
  await Promise.all([write(5), load()]);
  await eventually(texts).toEqual(upTo(15));
});

test.each([1, 3, 4])(
  'after a restore that lost three messages, %i new ones all show and are read',
  async (count) => {
    const { town, app, chats, id, write, texts, carlasView } = await openThread();
    chats.view(id);
    await write(3);
    await eventually(carlasView).toMatchObject({ counterpartReadSeq: 4 });
    app.phone.setLink('offline');
    await town.db.deleteFrom('messages').where('seq', '>', 1).execute();
    await town.db.updateTable('conversations').set({ lastSeq: 1 }).execute();
    await town.db.updateTable('conversationSides').set({ deliveredSeq: 1, readSeq: 1 }).execute();

    await write(count);
    app.phone.setLink('online');
    await eventually(() => texts()?.at(-1)).toBe(String(3 + count));
    await Promise.all([chats.loadEarlier(id), write(1)]);
    await eventually(texts).toEqual(['0', ...upTo(4 + count).slice(4)]);
    await eventually(carlasView).toMatchObject({ counterpartReadSeq: count + 2 });
  },
);

test('a long thread opens at its end and pages back to its start', async () => {
  const { chats, id, texts } = await openThread(10);
  expect(texts().at(-1)).toBe('10');
  expect(texts()).not.toContain('0');
  while (chats.threads.getState()[id].hasEarlier) {
    await Promise.all([chats.loadEarlier(id), chats.loadEarlier(id)]);
  }
  expect(texts()).toEqual(upTo(10));
});

test('a message is delivered to a locked phone, and read only once its thread is in view', async () => {
  const { app, chats, id, write, carlasView } = await openThread();
  chats.view(id);
  app.phone.setForeground(false);
  await write(1);
  await eventually(carlasView).toMatchObject({ counterpartDeliveredSeq: 2 });
  expect((await carlasView()).counterpartReadSeq).toBeLessThan(2);
  await eventually(() => app.phone.store.getState().notifications).toMatchObject([{ body: '1' }]);

  app.phone.setForeground(true);
  await eventually(carlasView).toMatchObject({ counterpartReadSeq: 2 });
  await eventually(() => app.phone.store.getState().notifications).toEqual([]);
});

test('a thread that is read offline loses its badge at once, and the sender learns later', async () => {
  const { app, chats, id, write, carlasView } = await openThread();
  const unreadCount = () => chats.conversations.getState().byId[id].unreadCount;
  await write(1);
  await eventually(unreadCount).toBe(1);
  app.phone.setLink('offline');
  chats.view(id)();
  expect(unreadCount()).toBe(0);
  app.phone.setLink('online');
  await eventually(carlasView).toMatchObject({ counterpartReadSeq: 2 });
});

test('a message that came in a tunnel is notified once the signal is back', async () => {
  const { app, write } = await openThread();
  app.phone.setLink('offline');
  app.pass(5000);
  await write(1);
  app.phone.setLink('online');
  await eventually(() => app.phone.store.getState().notifications).toMatchObject([{ body: '1' }]);
});

test('a thread and its unsent messages outlast a restart offline, and go out in order', async () => {
  const { app, chats, id, texts } = await openThread();
  app.phone.setLink('offline');
  chats.send(id, '1');
  chats.send(id, '2');
  const restarted = await app.restart('offline');
  expect(texts(restarted)).toEqual(['0']);
  restarted.phone.setLink('online');
  await eventually(() => texts(restarted)).toEqual(upTo(2));
});

test("a deleted account's messages go from the other side's phone too", async () => {
  const { carla, chats, id, load, texts } = await openThread(2);
  await carla.call('deleteMe', {});
  await eventually(() => chats.conversations.getState().byId[id].counterpartName).toBe(
    'Deleted user',
  );
  await load();
  expect(texts()).toEqual(['0']);
});

test('the list pages back to the oldest conversation, and keeps its length when it is refreshed', async () => {
  const town = await startTown();
  const [ana, carla] = [await town.signIn('ana'), await town.signIn('Carla')];
  for (let count = 0; count < 5; count++) await say(ana, await askAbout(ana, await sell(carla)));
  const { chats, queries } = (await signedInApp(town)).account;
  const countAfter = async (...loads) => {
    await Promise.all(loads);
    return Object.keys(chats.conversations.getState().byId).length;
  };

  expect(await countAfter()).toBe(2);
  expect(await countAfter(chats.loadMore(), chats.loadMore())).toBe(4);
  expect(await countAfter(queries.query(chats.listQuery))).toBe(4);
  expect(await countAfter(chats.loadMore())).toBe(5);
  expect(chats.conversations.getState().nextCursor).toBeNull();
});

test('a message costs one receipt in view and one out of view, and a restart none', async () => {
  const { app, chats, id, write, carlasView } = await openThread();
  const receiptsOf = ({ wire }) =>
    wire.requests.filter((request) => /^P\w+ \/conversations\/.*\/(?!messages)/.test(request));
  const leave = chats.view(id);
  await write(1);
  await eventually(carlasView).toMatchObject({ counterpartReadSeq: 2 });
  leave();
  await write(1);
  await eventually(carlasView).toMatchObject({ counterpartDeliveredSeq: 3 });
  await app.settle();

  const restarted = await app.restart();
  await restarted.next('pong');
  await restarted.settle();
  expect([app, restarted].map((each) => receiptsOf(each).length)).toEqual([2, 0]);
});

test('messages share a caption only while its sender, time and delivery state hold for each', () => {
  const at = (seq, minute, senderId = 'ana') => ({
    seq,
    senderId,
    createdAt: `2030-01-01T12:0${minute}Z`,
  });
  const thread = { counterpartDeliveredSeq: 9, counterpartReadSeq: 2 };
  const nexts = [at(2, 4), at(2, 5), at(2, 0, 'carla'), at(3, 0)];
  expect(nexts.map((next) => isSameTurn(at(1, 0), next, thread))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

/** With no signal, Ana writes first to a seller, and her app is ended. */
async function writeFirstOffline() {
  const town = await startTown();
  const [carla, app] = [await town.signIn('Carla'), await signedInApp(town)];
  const item = await sell(carla);
  app.phone.setLink('offline');
  const { chats } = app.account;
  const id = await chats.open({ about: { itemId: item.id }, ownerId: carla.id });
  chats.send(id, 'First');
  return { town, app, carla, item, id };
}

test.each([[[]], [['From the tablet']]])(
  'a first message that is written offline joins the one thread, after %j',
  async (earlier) => {
    const { town, app, carla, item, id } = await writeFirstOffline();
    const tablet = await town.signIn('Ana');
    for (const text of earlier) await say(tablet, await askAbout(tablet, item), text);

    const { threads } = (await app.restart()).account.chats;
    const texts = () => threads.getState()[id].messages.map(({ text }) => text);
    await eventually(texts).toEqual([...earlier, 'First']);
    const { conversations } = await carla.call('listConversations', { query: {} });
    expect(conversations).toMatchObject([{ id, lastMessage: { text: 'First' } }]);
  },
);

test('a first message whose listing has gone meanwhile is kept, and the reason is told', async () => {
  const { app: before, carla, item, id } = await writeFirstOffline();
  await carla.call('deleteItem', { params: item });
  const app = await before.restart();
  await eventually(() => app.outbox().failed).toMatchObject([
    { reason: 'This listing is no longer available.' },
    { request: { body: { text: 'First' } } },
  ]);
  const { chats, queries } = app.account;
  await queries.query(chats.listQuery);
  expect(Object.keys(chats.conversations.getState().byId)).toEqual([id]);
});
