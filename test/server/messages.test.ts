import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@driver-alert/core';
import { PER_REPLY } from '@driver-alert/server/limits';
import { describe, expect, test, vi } from 'vitest';
import { lowerLimits } from './support/limits';
import { askAbout, listBusiness, on, say, sell, via } from './support/market';
import { outcomeOf, race, sharedTown } from './support/town';

lowerLimits(PER_REPLY, { conversations: 2 });

const town = await sharedTown();
const upTo = (last, first = 1) => Array.from({ length: last - first + 1 }, (_, i) => first + i);
const threadsOf = ({ call }, cursor?) => call('listConversations', { query: { cursor } });

async function meet() {
  const [seller, buyer] = [await town.signIn(), await town.signIn()];
  const item = await sell(seller);
  const thread = await askAbout(buyer, item);
  return {
    seller,
    buyer,
    item,
    thread,
    seenBy: async ({ call }) => (await call('getConversation', on(thread))).conversation,
    mark: ({ call }, state, seq) => call('acknowledgeMessages', on(thread, { state, seq })),
  };
}

describe('a thread', () => {
  test('is one for a subject and a buyer, also when opened 50 times at once', async () => {
    const [owner, buyer] = [await town.signIn(), await town.signIn()];
    const truck = await listBusiness(owner);
    const threads = await Promise.all(upTo(50).map((i) => askAbout(via(buyer, i), truck)));
    expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
    expect(threads[0]).toMatchObject({ subject: 'Taco Wheels', ownerId: owner.id, closed: false });
  });

  test('reaches the seller with its first message: in the list, on the socket and in the inbox', async () => {
    const { seller, buyer, item, thread } = await meet();
    const socket = await seller.listen([], 1);
    expect(await threadsOf(seller)).toEqual({ conversations: [], nextCursor: null });

    const message = await say(buyer, thread, ` ${'ü'.repeat(1990)}\r\n<b>Hi</b> `);
    expect(message.text).toBe(`${'ü'.repeat(1990)}\n<b>Hi</b>`);
    expect(await socket.next('messageAdded')).toEqual({ type: 'messageAdded', message });
    const { conversations } = await threadsOf(seller);
    expect(conversations).toEqual([(await socket.next('conversationChanged')).conversation]);
    expect(conversations).toMatchObject([
      {
        counterpartName: buyer.displayName,
        unreadCount: 1,
        lastMessage: message,
        photoUrl: item.photoUrls[0],
      },
    ]);
    const { notice } = await socket.next('noticeAdded');
    expect(notice).toMatchObject({ body: message.text, conversationId: thread.id, read: false });
    expect(await seller.call('listNotices', {})).toEqual({ notices: [notice] });
  });

  test('has one order for both sides when 60 messages come at once, and pages both ways', async () => {
    const { seller, buyer, thread } = await meet();
    const sockets = [await seller.listen([], 0), await buyer.listen([], 1)];
    const sent = await Promise.all(
      upTo(60).map((i) => say(via(i % 3 ? buyer : seller, i), thread, `${i}`)),
    );
    sent.sort((a, b) => a.seq - b.seq);
    expect(sent.map(({ seq }) => seq)).toEqual(upTo(60));
    for (const socket of sockets) {
      for (const message of sent)
        expect((await socket.next('messageAdded')).message).toEqual(message);
    }

    const page = (query) => buyer.call('listMessages', { ...on(thread), query });
    expect(await page({})).toEqual({ messages: sent.slice(10), hasMore: true });
    expect(await page({ before: 11 })).toEqual({ messages: sent.slice(0, 10), hasMore: false });
    expect(await page({ after: 0 })).toEqual({ messages: sent.slice(0, 50), hasMore: true });
    expect(await page({ after: 50 })).toEqual({ messages: sent.slice(50), hasMore: false });
  });

  test('takes a repeated message once, and still answers the repeat after it has closed', async () => {
    const { seller, buyer, item, thread, seenBy } = await meet();
    const id = randomUUID();
    expect(await race(10, (i) => say(via(buyer, i), thread, 'Hi', { id }))).toEqual({ ok: 10 });
    expect(await outcomeOf(say(seller, thread, 'Mine', { id }))).toBe('conflict');

    await seller.call('deleteItem', on(item));
    expect(await seenBy(seller)).toMatchObject({
      closed: true,
      subject: 'Oak desk',
      unreadCount: 1,
    });
    expect(await say(buyer, thread, 'Hi', { id })).toMatchObject({ seq: 1 });
    expect(await outcomeOf(say(buyer, thread))).toBe('conversation_closed');
  });

  test("shows the other side's new name at once", async () => {
    const { seller, buyer, thread } = await meet();
    const socket = await seller.listen();
    await say(buyer, thread);
    await socket.next('conversationChanged');
    await buyer.call('updateMe', { body: { displayName: 'Renamed' } });
    expect((await socket.next('conversationChanged')).conversation.counterpartName).toBe('Renamed');
  });

  test('shows the sale and goes on after it, though no new one starts', async () => {
    const { seller, buyer, item, thread, seenBy } = await meet();
    await seller.call('updateItem', on(item, { state: 'sold' }));
    expect([thread.sold, (await seenBy(buyer)).sold]).toEqual([false, true]);
    expect(await outcomeOf(say(buyer, await askAbout(buyer, item)))).toBe('ok');
    expect(await outcomeOf(say(seller, thread))).toBe('ok');
    expect(await outcomeOf(askAbout(await town.signIn(), item))).toBe('not_found');
  });

  test('tells the sender how far it is delivered and read, and never goes back', async () => {
    const { seller, buyer, thread, seenBy, mark } = await meet();
    for (const text of ['One', 'Two']) await say(buyer, thread, text);
    await mark(seller, 'delivered', 1);
    expect(await seenBy(buyer)).toMatchObject({
      counterpartDeliveredSeq: 1,
      counterpartReadSeq: 0,
    });
    await mark(seller, 'read', 99);
    await mark(seller, 'read', 1);
    expect(await seenBy(buyer)).toMatchObject({
      counterpartDeliveredSeq: 2,
      counterpartReadSeq: 2,
    });
    expect((await seller.call('listNotices', {})).notices).toMatchObject([
      { body: 'Two', read: true },
    ]);
    await say(buyer, thread, 'Three');
    expect(await seenBy(seller)).toMatchObject({ unreadCount: 1 });
  });

  test('is closed both ways by a block, until that is lifted', async () => {
    const { seller, buyer, thread, seenBy } = await meet();
    await seller.call('blockUser', on(buyer));
    expect((await seller.call('listBlocks', {})).users).toMatchObject([{ id: buyer.id }]);
    expect(await seenBy(seller)).toMatchObject({ closed: true, blockedByMe: true });
    expect(await seenBy(buyer)).toMatchObject({ closed: true, blockedByMe: false });
    const another = await sell(seller);
    const tries = [say(buyer, thread), say(seller, thread), askAbout(buyer, another)];
    expect(await Promise.all(tries.map(outcomeOf))).toEqual(['blocked', 'blocked', 'blocked']);

    await buyer.call('unblockUser', on(seller));
    expect(await outcomeOf(say(buyer, thread))).toBe('blocked');
    await seller.call('unblockUser', on(buyer));
    expect(await outcomeOf(say(buyer, thread))).toBe('ok');
  });
});

test('threads are paged latest first, each once, also where their times are the same', async () => {
  const [seller, buyer] = [await town.signIn(), await town.signIn()];
  const sent = [];
  for (const pauseMs of [0, 1, 0, 0, 1]) {
    town.clock.advance(pauseMs);
    sent.unshift(await say(buyer, await askAbout(buyer, await sell(seller))));
  }
  const pages = [await threadsOf(seller)];
  while (pages.at(-1).nextCursor) pages.push(await threadsOf(seller, pages.at(-1).nextCursor));

  expect(pages.map(({ conversations }) => conversations.length)).toEqual([2, 2, 1]);
  const listed = pages.flatMap((page) => page.conversations.map(({ lastMessage }) => lastMessage));
  expect(new Set(listed)).toEqual(new Set(sent));
  expect(listed).toMatchObject(sent.map(({ createdAt }) => ({ createdAt })));
  expect(await outcomeOf(threadsOf(seller, 'page 2'))).toBe('invalid_request');
});

test('the inbox is marked read up to a time, and no further', async () => {
  const { seller, buyer, item, thread } = await meet();
  const { createdAt } = await say(buyer, thread, 'Seen');
  town.clock.advance(1);
  const latecomer = await town.signIn();
  await say(latecomer, await askAbout(latecomer, item), 'Unseen');
  await seller.call('markNoticesRead', { body: { upTo: createdAt } });
  expect((await seller.call('listNotices', {})).notices).toMatchObject([
    { body: 'Unseen', read: false },
    { body: 'Seen', read: true },
  ]);
});

describe('a message that stays unread', () => {
  const remindersTo = ({ email }) =>
    town.mailbox.mailsTo(email).filter(({ subject }) => subject.includes('unread'));

  test('sends one e-mail after 10 minutes, and none more until the thread has been read', async () => {
    const { seller, buyer, thread, mark } = await meet();
    await say(buyer, thread);
    await town.pass(9 * MINUTE_MS);
    await say(buyer, thread);
    expect(remindersTo(seller)).toEqual([]);
    await town.pass(MINUTE_MS);
    expect(remindersTo(seller)).toMatchObject([
      { text: expect.stringContaining(`/chats/${thread.id}`) },
    ]);
    await say(buyer, thread);
    await town.pass(HOUR_MS);
    expect(remindersTo(seller)).toHaveLength(1);

    await mark(seller, 'read', 3);
    await say(buyer, thread);
    await town.pass(10 * MINUTE_MS);
    expect([remindersTo(seller).length, remindersTo(buyer).length]).toEqual([2, 0]);
  });

  test('sends none if it is read in time, or the user has turned them off', async () => {
    const { seller, buyer, thread, mark } = await meet();
    await say(buyer, thread);
    await say(seller, thread);
    await mark(seller, 'read', 1);
    await buyer.call('updateMe', { body: { mailUnread: false } });
    await town.pass(HOUR_MS);
    expect([...remindersTo(seller), ...remindersTo(buyer)]).toEqual([]);
  });

  test('sends it later if the mail server was down', async () => {
    const { seller, buyer, thread } = await meet();
    await town.pass(HOUR_MS);
    await say(buyer, thread);
    vi.spyOn(town.mailbox, 'send').mockRejectedValueOnce(new Error('Down'));
    await town.pass(10 * MINUTE_MS);
    expect(remindersTo(seller)).toHaveLength(0);
    await town.pass(10 * MINUTE_MS);
    expect(remindersTo(seller)).toHaveLength(1);
  });
});
