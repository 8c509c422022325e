import { randomUUID } from 'node:crypto';
import { PER_REPLY } from '@driver-alert/server/limits';
import { describe, expect, test } from 'vitest';
import { hazardsNear, report } from './support/hazards';
import { lowerLimits } from './support/limits';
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
import { outcomeOf, race, sharedTown } from './support/town';

lowerLimits(PER_REPLY, { messagesOfFlag: 3 });

const town = await sharedTown();
const [moderator, witness] = [await town.signIn('Moderator'), await town.signIn()];

const caseOf = async ({ id }, status = 'open') =>
  (await moderator.call('listCases', { query: { status } })).cases.find(
    ({ targetId }) => targetId === id,
  );
const trustOf = async ({ call }) => (await call('getMe', {})).user.trustScore;
const noticesOf = async ({ call }) => (await call('listNotices', {})).notices;

describe.each([
  {
    type: 'report',
    field: 'hazard',
    make: async ({ call }, spot) => (await report(call, spot)).hazard,
    near: ({ call }, spot) => hazardsNear(call, spot, 2000),
  },
  { type: 'item', field: 'item', make: sell, near: itemsNear },
  { type: 'business', field: 'business', make: listBusiness, near: businessesNear },
])('a flagged $type', ({ type, field, make, near }) => {
  test('waits as one case, with itself in view and one flag for each user', async () => {
    const owner = await town.signIn();
    const thing = await make(owner, freshSpot());
    await race(6, (i) => flag(via(i < 3 ? witness : moderator, i), type, thing));
    expect(await caseOf(thing)).toMatchObject({
      [field]: thing,
      standing: 'visible',
      owner: { id: owner.id, trustScore: 0 },
      flags: [{ reason: 'Spam' }, { reason: 'Spam' }],
    });

    await moderate(moderator, 'dismiss', type, thing);
    expect(await caseOf(thing)).toBeUndefined();
    expect(await caseOf(thing, 'decided')).toMatchObject({
      flags: [{ resolved: true }, { resolved: true }],
    });
    expect(await noticesOf(owner)).toEqual([]);
  });

  test('is hidden, removed and restored; each is recorded, and its owner is told', async () => {
    const [owner, spot] = [await town.signIn(), freshSpot()];
    const thing = await make(owner, spot);
    const steps = [
      ['hide', 'hidden', 0, 0],
      ['remove', 'removed', 0, -5],
      ['restore', 'restored', 1, 0],
    ];
    for (const [action, word, shown, trust] of steps) {
      town.clock.advance(1);
      await moderate(moderator, action, type, thing, { note: `Why we ${action}` });
      expect([(await near(witness, spot)).length, await trustOf(owner)]).toEqual([shown, trust]);
      const [{ title, body }] = await noticesOf(owner);
      expect(`${title} ${body}`).toMatch(new RegExp(`was ${word}.*Why we ${action}`, 's'));
    }
    const recorded = steps.toReversed().map(([action]) => ({ action, moderatorName: 'Moderator' }));
    expect((await caseOf(thing, 'decided')).actions).toMatchObject(recorded);
  });
});

test("an owner's edit does not bring back what was hidden, and what was removed takes none", async () => {
  const [owner, spot] = [await town.signIn(), freshSpot()];
  const [item, truck] = [await sell(owner, spot), await listBusiness(owner, spot)];
  const thread = await askAbout(witness, item);
  async function after(action) {
    await moderate(moderator, action, 'item', item);
    await moderate(moderator, action, 'business', truck);
    const tries = [
      owner.call('updateItem', on(item, { state: 'active', title: 'Mended' })),
      owner.call('updateBusiness', on(truck, { name: 'Mended', trackingOn: true })),
      say(witness, thread),
      witness.call('getItem', on(item)),
      witness.call('getBusiness', on(truck)),
    ];
    const outcomes = await Promise.all(tries.map(outcomeOf));
    expect([await itemsNear(witness, spot), await businessesNear(witness, spot)]).toEqual([[], []]);
    return outcomes.join(' ');
  }
  expect(await after('hide')).toBe('ok ok ok not_found not_found');
  expect(await after('remove')).toBe('forbidden forbidden conversation_closed not_found not_found');
});

test('the photos of what is taken down leave their addresses, and only owner and moderators learn the new ones', async () => {
  const owner = await town.signIn();
  const item = await sell(owner);
  const truck = await listBusiness(owner, { photoUrl: await upload(owner) });
  const thread = await askAbout(witness, item);
  const moved = [
    (await moderate(moderator, 'hide', 'item', item)).item.photoUrls[0],
    (await moderate(moderator, 'remove', 'business', truck)).business.photoUrl,
  ];
  const statusOf = async (url) => (await fetch(town.url + url)).status;
  const urls = [item.photoUrls[0], truck.photoUrl, ...moved];
  expect(await Promise.all(urls.map(statusOf))).toEqual([404, 404, 200, 200]);
  expect((await owner.call('getItem', on(item))).item.photoUrls).toEqual([moved[0]]);
  expect((await witness.call('getConversation', on(thread))).conversation.photoUrl).toBeNull();
});

test('a removal costs trust once, however often and by however many it is sent', async () => {
  const owner = await town.signIn();
  const [item, id] = [await sell(owner), randomUUID()];
  await race(20, (i) => moderate(via(moderator, i), 'remove', 'item', item, i < 15 ? { id } : {}));
  expect([await trustOf(owner), (await noticesOf(owner)).length]).toEqual([-5, 1]);
  await moderate(moderator, 'restore', 'item', item);
  expect(await moderate(moderator, 'remove', 'item', item, { id })).toMatchObject({
    standing: 'visible',
  });
});

test('a suspended user shows nothing and sends nothing, and a restore brings back only what was visible', async () => {
  const [user, spot] = [await town.signIn(), freshSpot()];
  const [fine, bad] = [await sell(user, spot), await sell(user, spot)];
  await listBusiness(user, spot);
  const thread = await askAbout(witness, fine);
  await moderate(moderator, 'hide', 'item', bad);
  await flag(witness, 'user', user);

  await moderate(moderator, 'hide', 'user', user);
  expect([await itemsNear(witness, spot), await businessesNear(witness, spot)]).toEqual([[], []]);
  const tries = [
    sell(user),
    say(user, thread),
    report(user.call, spot),
    flag(user, 'user', witness),
  ];
  expect(await race(4, (i) => tries[i])).toEqual({ suspended: 4 });

  await moderate(moderator, 'restore', 'user', user);
  expect(await itemsNear(witness, spot)).toEqual([fine]);
  expect(await businessesNear(witness, spot)).toHaveLength(1);
  expect(await outcomeOf(say(user, thread))).toBe('ok');
});

test('a flag on a user shows what the two last wrote each other before it, and nothing else', async () => {
  const [seller, buyer] = [await town.signIn(), await town.signIn()];
  const [desk, lamp] = [await sell(seller), await sell(seller)];
  const threads = [await askAbout(buyer, desk), await askAbout(buyer, lamp)];
  for (const [person, thread, text] of [
    [buyer, threads[0], 'Too long ago'],
    [seller, threads[0], 'Pay first'],
    [buyer, threads[1], 'No'],
    [seller, threads[1], 'Or else'],
    [witness, await askAbout(witness, desk), "Another buyer's"],
    [buyer, await askAbout(buyer, await sell(witness)), 'To another seller'],
  ]) {
    town.clock.advance(1);
    await say(person, thread, text, { sharePickup: person === seller });
  }
  await flag(buyer, 'user', seller);
  await flag(buyer, 'item', desk);
  town.clock.advance(1);
  await say(seller, threads[0], 'After the flag');

  const { flags } = await caseOf(seller);
  expect(flags[0].messages).toMatchObject([
    { text: 'Pay first', isFromFlagged: true },
    { text: 'No', isFromFlagged: false },
    { text: 'Or else', isFromFlagged: true },
  ]);
  expect((await caseOf(desk)).flags).toMatchObject([{ messages: [] }]);
  const headers = { authorization: `Bearer ${moderator.token}` };
  const wire = await (await fetch(`${town.url}/moderation/cases?status=open`, { headers })).text();
  for (const secret of [buyer.id, threads[0].id, 'pickup']) expect(wire).not.toContain(secret);
});

test('a late repeat of a flag that was replaced does not open its case again', async () => {
  const item = await sell(await town.signIn());
  const body = { id: randomUUID(), targetType: 'item', targetId: item.id, reason: 'First' };
  await witness.call('flag', { body });
  await flag(witness, 'item', item, 'Second');
  await moderate(moderator, 'dismiss', 'item', item);
  await witness.call('flag', { body });
  expect(await caseOf(item, 'decided')).toMatchObject({ flags: [{ reason: 'Second' }] });
});

test('a seller cannot shake off a case by deleting the item', async () => {
  const seller = await town.signIn();
  const item = await sell(seller);
  await flag(witness, 'item', item, 'Stolen');
  await seller.call('deleteItem', on(item));
  expect(await caseOf(item)).toMatchObject({ standing: 'removed', owner: { id: seller.id } });
  await moderate(moderator, 'dismiss', 'item', item);
  expect(await caseOf(item)).toBeUndefined();
  expect(await outcomeOf(flag(witness, 'item', { id: randomUUID() }))).toBe('not_found');
});

test("a case stays open while anyone's flag does, and closes with the last flagger's account", async () => {
  const [item, flaggers] = [await sell(witness), [await town.signIn(), await town.signIn()]];
  for (const flagger of flaggers) await flag(flagger, 'item', item);
  await flaggers[0].call('deleteMe', {});
  expect((await caseOf(item)).flags).toHaveLength(1);
  await flaggers[1].call('deleteMe', {});
  expect([await caseOf(item), await caseOf(item, 'decided')]).toEqual([undefined, undefined]);
});
