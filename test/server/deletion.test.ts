import { SIGNED_OUT_CLOSE_CODE } from '@driver-alert/contract';
import { hashOf } from '@driver-alert/server/features/accounts/secrets';
import { expect, test } from 'vitest';
import { hazardsNear, report, vote } from './support/hazards';
import {
  askAbout,
  businessesNear,
  flag,
  freshSpot,
  itemsNear,
  listBusiness,
  moderate,
  on,
  say,
  sell,
  upload,
  via,
} from './support/market';
import { dump, tableNames } from './support/scene';
import { race, sharedTown } from './support/town';

const town = await sharedTown();

const allTables = await tableNames(town.db);

async function tablesWith(traces) {
  const rows = await dump(town.db, allTables);
  return allTables.filter((table) => traces.some((trace) => rows[table].join().includes(trace)));
}

test('a deleted account leaves no trace in any table, and what others own stays', async () => {
  const [leaver, other] = [await town.signIn('Moderator'), await town.signIn()];
  await leaver.call('updateMe', { body: { displayName: 'Zq name' } });
  const [home, road] = [freshSpot(), freshSpot()];
  const [item, sold] = [
    await sell(leaver, { ...home, title: 'Zq desk' }),
    await sell(leaver, { ...home, title: 'Zq lamp' }),
  ];
  const truck = await listBusiness(leaver, {
    ...home,
    name: 'Zq truck',
    photoUrl: await upload(leaver),
  });
  const theirs = await sell(other);

  const threads = [await askAbout(leaver, theirs)];
  for (const listing of [item, sold, truck]) threads.push(await askAbout(other, listing));
  for (const thread of threads) {
    await say(other, thread, 'Mine to keep');
    await say(leaver, thread, 'Zq words', { sharePickup: thread.itemId === item.id });
  }
  await leaver.call('deleteItem', on(sold));
  const { hazard } = await report(leaver.call, road);
  await vote(leaver.call, (await report(other.call, { ...road, type: 'crash' })).hazard, 'gone');
  await flag(leaver, 'user', other, 'Zq reason');
  for (const [type, thing] of [
    ['item', item],
    ['user', leaver],
    ['report', hazard],
  ])
    await flag(other, type, thing);
  await moderate(leaver, 'dismiss', 'item', theirs);
  await leaver.call('blockUser', on(other));
  await other.call('blockUser', on(leaver));

  const photoIds = [...item.photoUrls, truck.photoUrl].map((url) => url.split('/').at(-1));
  const traces = [
    leaver.id,
    leaver.email,
    hashOf(leaver.email),
    'Zq ',
    '"zq',
    item.id,
    sold.id,
    truck.id,
    ...photoIds,
    String(home.lng),
  ];
  // A new table has to be filled above, or named here as holding nothing of any user.
  const impersonal = ['jobs', 'migrations'];
  expect([...(await tablesWith(traces)), ...impersonal].sort()).toEqual(allTables.sort());

  const [ownSocket, otherSocket] = [
    await leaver.listen([], 1),
    await other.listen([item, truck], 1),
  ];
  expect([await itemsNear(other, home), await businessesNear(other, home)]).toEqual([
    [item],
    [truck],
  ]);
  await leaver.call('deleteMe', {});

  expect(await tablesWith(traces)).toEqual([]);
  expect(await ownSocket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  await Promise.all(['itemGone', 'businessGone', 'conversationChanged'].map(otherSocket.next));
  expect([await itemsNear(other, home), await businessesNear(other, home)]).toEqual([[], []]);
  expect(await hazardsNear(other.call, road, 500)).toMatchObject([
    { goneCount: 0 },
    { goneCount: 0 },
  ]);
  const left = {
    counterpartName: 'Deleted user',
    closed: true,
    unreadCount: 0,
    lastMessage: { text: 'Mine to keep' },
  };
  expect((await other.call('listConversations', { query: {} })).conversations).toMatchObject(
    threads.map(() => left),
  );
  const { cases } = await (
    await town.signIn('Moderator')
  ).call('listCases', { query: { status: 'open' } });
  expect(cases).toMatchObject([{ targetId: hazard.id, owner: null }]);

  await other.call('deleteMe', {});
  expect(await tablesWith(threads.map(({ id }) => id))).toEqual([]);
});

test('nor does one that is deleted amid 50 writes by it and to it', async () => {
  const [leaver, moderator] = [await town.signIn('Zqracer'), await town.signIn('Moderator')];
  const buyers = await Promise.all([1, 2, 3, 4, 5].map(() => town.signIn()));
  const item = await sell(leaver, { title: 'Zq desk' });
  const thread = await askAbout(moderator, item);
  const writes = [
    (i) => sell(via(leaver, i), { title: 'Zq chair', photoUrls: item.photoUrls }),
    (i) => say(via(leaver, i), thread, 'Zq words'),
    (i) => say(via(moderator, i), thread),
    (i) => moderate(via(moderator, i), i % 2 ? 'hide' : 'restore', 'item', item),
    (i) => flag(via(buyers[i % 5], i), 'user', leaver),
    (i) => buyers[i % 5].via(i)('blockUser', on(leaver)),
    async (i) => say(buyers[i % 5], await askAbout(via(buyers[i % 5], i), item)),
  ];
  const outcomes = await race(51, (i) =>
    i === 10 ? leaver.call('deleteMe', {}) : writes[i % 7](i),
  );
  expect([outcomes.internal, outcomes.unavailable]).toEqual([undefined, undefined]);
  expect(await tablesWith([leaver.id, item.id, 'Zq ', 'Zqracer'])).toEqual([]);
});
