import { checksumOf, LIMITS, thumbnailUrl } from '@driver-alert/contract';
import { bboxAround, cellOf, DAY_MS, distanceBetweenM, movePoint } from '@driver-alert/core';
import { PER_REPLY, PER_USER } from '@driver-alert/server/limits';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { lowerLimits } from './support/limits';
import {
  askAbout,
  flag,
  freshSpot,
  itemBody,
  itemsNear,
  moderate,
  on,
  photoForm,
  picture,
  say,
  sell,
  upload,
  via,
} from './support/market';
import { outcomeOf, race, sharedTown } from './support/town';

lowerLimits(PER_USER, { items: 25, unusedPhotos: 5 });
lowerLimits(PER_REPLY, { itemsOnMap: 12, itemsInList: 4 });

const town = await sharedTown();
const buyer = await town.signIn('Bea');
const statusOf = async (path) => (await fetch(town.url + path)).status;

async function browse(query) {
  const items = [];
  let cursor;
  do {
    const page = await buyer.call('browseItems', { query: { radiusM: 5000, ...query, cursor } });
    expect(page.items.length).toBeLessThanOrEqual(PER_REPLY.itemsInList);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

describe('an item', () => {
  test('is on the map of every server from its listing until it is sold', async () => {
    const [seller, spot] = [await town.signIn(), freshSpot()];
    const socket = await buyer.listen([spot], 1);
    expect(await itemsNear(via(buyer, 1), spot)).toEqual([]);

    const item = await sell(seller, { ...spot, title: '  Größerer   Tisch ', currency: 'usd' });
    expect(item).toMatchObject({ title: 'Größerer Tisch', currency: 'USD', state: 'active' });
    await socket.watch([cellOf(item)]);
    await expect.poll(() => itemsNear(via(buyer, 1), spot)).toEqual([item]);

    await seller.call('updateItem', on(item, { state: 'sold' }));
    expect(await socket.next('itemGone')).toMatchObject({ id: item.id });
    expect([...(await itemsNear(via(buyer, 1), spot)), ...(await browse(spot))]).toEqual([]);
    expect((await seller.call('listMyItems', {})).items).toMatchObject([{ state: 'sold' }]);
  });

  test("shows a poll its seller's new name, and an edit within the same millisecond", async () => {
    const seller = await town.signIn();
    let held = await sell(seller, freshSpot());
    async function poll() {
      const query = { bbox: bboxAround(held, 100), checksum: checksumOf(held) };
      const { items } = await buyer.call('listItems', { query });
      return (held = items[0] ?? held);
    }
    await poll();
    await seller.call('updateMe', { body: { displayName: 'Renamed' } });
    expect(await poll()).toMatchObject({ sellerName: 'Renamed' });
    await seller.call('updateItem', on(held, { priceCents: 0 }));
    expect(await poll()).toMatchObject({ priceCents: 0 });
  });

  test('is made once by 50 repeats at once, and no late repeat brings it back', async () => {
    const seller = await town.signIn();
    const body = await itemBody(seller, freshSpot());
    expect(await race(50, (i) => seller.via(i)('createItem', { body }))).toEqual({ ok: 50 });
    expect((await seller.call('listMyItems', {})).items).toHaveLength(1);

    // Another listing keeps the photo, so that nothing but the id stands in the repeat's way.
    const other = await sell(seller, { photoUrls: body.photoUrls });
    expect(await race(2, (i) => seller.via(i)('deleteItem', on(body)))).toEqual({ ok: 2 });
    expect(await outcomeOf(seller.call('createItem', { body }))).toBe('conflict');
    expect(await outcomeOf(sell(buyer, { id: body.id }))).toBe('conflict');
    expect((await seller.call('listMyItems', {})).items).toEqual([other]);
  });

  test('stays deleted when the deletion overtakes its listing', async () => {
    const body = await itemBody(buyer);
    await buyer.call('deleteItem', on(body));
    expect(await outcomeOf(buyer.call('createItem', { body }))).toBe('conflict');
  });

  test("costs at most 1,000,000 in its currency's major unit, also after an edit", async () => {
    const seller = await town.signIn();
    const item = await sell(seller, { priceCents: 100_000_000 });
    for (const change of [{ currency: 'JPY' }, { priceCents: 100_000_001 }]) {
      await expect(seller.call('updateItem', on(item, change))).rejects.toThrow('1,000,000');
      await expect(sell(seller, { priceCents: 100_000_000, ...change })).rejects.toThrow(
        '1,000,000',
      );
    }
  });

  test('is refused past the number that one seller may have', async () => {
    const seller = await town.signIn();
    const fields = { ...freshSpot(), photoUrls: [await upload(seller)] };
    const outcomes = await race(PER_USER.items + 3, (i) => sell(via(seller, i), fields));
    expect(outcomes).toEqual({ ok: PER_USER.items, limit_reached: 3 });
  });
});

describe('among many items', () => {
  const centre = freshSpot();
  const all = [];
  const titles = (items) => items.map(({ title }) => title);

  beforeAll(async () => {
    const seller = await town.signIn();
    const photoUrls = [await upload(seller)];
    const goods = [
      ...Array.from({ length: 14 }, (_, i) => [i < 6 ? 0 : i * 60, `Carpentry book ${i}`, {}]),
      [2500, 'Persian carpet', { priceCents: 90_000 }],
      [4000, 'Vélo rouge', { category: 'sports', description: 'A red bicycle, 100% steel' }],
      [4600, 'Red sofa', { priceCents: 0 }],
    ];
    for (const [distanceM, title, fields] of goods) {
      const at = movePoint(centre, distanceM, 0);
      all.push(await sell(seller, { ...at, title, photoUrls, ...fields }));
    }
  });

  test('the list pages through each once, nearest first, also where pins are the same', async () => {
    const nearest = (a, b) =>
      distanceBetweenM(centre, a) - distanceBetweenM(centre, b) || (a.id < b.id ? -1 : 1);
    const items = await browse(centre);
    expect(items.toSorted(nearest)).toEqual(all.toSorted(nearest));
    const stepsM = items.slice(1).map((item, i) => nearest(item, items[i]));
    expect(Math.min(...stepsM)).toBeGreaterThan(-0.5);
  });

  test.each([
    [{ q: 'CARPET' }, ['Persian carpet']],
    [{ q: 'sofas' }, ['Red sofa']],
    [{ q: 'bicycles' }, ['Vélo rouge']],
    [{ q: 'bikes' }, ['Vélo rouge']],
    [{ q: 'velo' }, ['Vélo rouge']],
    [{ q: 'p' }, ['Persian carpet']],
    [{ q: 'red' }, ['Vélo rouge', 'Red sofa']],
    [{ q: 'red bicy' }, ['Vélo rouge']],
    [{ q: "100% '_" }, ['Vélo rouge']],
    [{ q: 'red', radiusM: 4300 }, ['Vélo rouge']],
    [{ q: 'red', radiusM: 100_000 }, ['Vélo rouge', 'Red sofa']],
    [{ q: 'red', category: 'furniture' }, ['Red sofa']],
    [{ q: 'zither' }, []],
    [{ category: 'sports' }, ['Vélo rouge']],
    [{ maxPriceCents: 0 }, ['Red sofa']],
    [{ minPriceCents: 90_000, maxPriceCents: 90_000 }, ['Persian carpet']],
  ])('the filter %j finds %j', async (filter, found) => {
    expect(titles(await browse({ ...centre, ...filter }))).toEqual(found);
  });

  test("the list leaves out a blocked seller's items, for the one who blocks", async () => {
    const { call } = await town.signIn();
    await call('blockUser', on({ id: all[0].sellerId }));
    const query = { ...centre, radiusM: 5000 };
    expect(await call('browseItems', { query })).toEqual({ items: [], nextCursor: null });
    expect(await browse(centre)).toHaveLength(all.length);
  });

  test('a zoomed-out map thins the crowd and keeps the outskirts', async () => {
    const query = { bbox: bboxAround(centre, 5000) };
    const { items, nextCursor } = await buyer.call('listItems', { query });
    expect([items.length, nextCursor]).toEqual([PER_REPLY.itemsOnMap, expect.any(String)]);
    expect(titles(items)).toEqual(expect.arrayContaining(['Vélo rouge', 'Red sofa']));
  });
});

test("the map's pages bring every item of a crowded cell, though some go between pages", async () => {
  const [seller, spot] = [await town.signIn(), freshSpot()];
  const photoUrls = [await upload(seller)];
  const places = [...Array(PER_USER.items - 1).fill(spot), movePoint(spot, 4000, 0)];
  const all = await Promise.all(places.map((at) => sell(seller, { ...at, photoUrls })));
  const pageAt = (cursor?) =>
    buyer.call('listItems', { query: { bbox: bboxAround(spot, 5000), cursor } });
  async function from(cursor) {
    const { items, nextCursor } = await pageAt(cursor);
    expect(items.length).toBeLessThanOrEqual(PER_REPLY.itemsOnMap);
    return [...items, ...(nextCursor ? await from(nextCursor) : [])];
  }
  const idsOf = (items) => new Set(items.map(({ id }) => id));

  const first = await pageAt();
  const rest = await from(first.nextCursor);
  expect(idsOf([...first.items, ...rest])).toEqual(idsOf(all));

  await seller.call('deleteItem', on(first.items[0]));
  expect(await from(first.nextCursor)).toEqual(rest);
  await seller.call('deleteItem', on(rest[0]));
  expect(await from(first.nextCursor)).toEqual(expect.arrayContaining(rest.slice(1)));
});

describe('the pickup point', () => {
  /** Every point in some JSON, however deep. */
  function pointsIn(value) {
    if (typeof value !== 'object' || value === null) return [];
    return [...('lat' in value ? [value] : []), ...Object.values(value).flatMap(pointsIn)];
  }

  test('is in no reply or event to a buyer or a moderator, until the seller sends it', async () => {
    const [seller, moderator, home] = [
      await town.signIn(),
      await town.signIn('Moderator'),
      freshSpot(),
    ];
    const socket = await buyer.listen([45, 135, 225, 315].map((deg) => movePoint(home, 200, deg)));
    const item = await sell(seller, home);
    await seller.call('updateItem', on(item, { title: 'Pine desk', ...home }));
    const thread = await askAbout(buyer, item);
    await say(buyer, thread);
    await say(seller, thread, 'Yes');
    await flag(buyer, 'item', item);
    expect(await outcomeOf(say(buyer, thread, 'Where?', { sharePickup: true }))).toBe('forbidden');

    const box = Object.values(bboxAround(home, 500)).join();
    const paths = [
      `/items?bbox=${box}`,
      `/items/nearby?lat=${home.lat}&lng=${home.lng}&radiusM=500`,
      `/items/${item.id}`,
      '/conversations',
      `/conversations/${thread.id}/messages`,
      '/me/notices',
      '/moderation/cases?status=open',
    ];
    // As they come over the wire: the client would strip a field that should not be there.
    const read = async ({ token }, path) =>
      (await fetch(town.url + path, { headers: { authorization: `Bearer ${token}` } })).json();
    const replies = await Promise.all(
      paths.flatMap((path) => [read(buyer, path), read(moderator, path)]),
    );
    for (const action of ['hide', 'restore'])
      replies.push(await moderate(moderator, action, 'item', item));
    for (let heard = 0; heard < 3; heard++) await socket.next('itemChanged');

    const seen = [replies, socket.events];
    expect(pointsIn(seen).length).toBeGreaterThan(10);
    expect(pointsIn(seen).filter((point) => distanceBetweenM(point, home) < 40)).toEqual([]);
    for (const degrees of [home.lat, home.lng]) expect(JSON.stringify(seen)).not.toContain(degrees);

    expect((await seller.call('getItem', on(item))).pickup).toEqual(home);
    await say(seller, thread, 'Here', { sharePickup: true });
    const { messages } = await buyer.call('listMessages', { ...on(thread), query: {} });
    expect(messages.map(({ pickup }) => pickup)).toEqual([null, null, home]);
  });

  test('cannot be closed in on: boxes and circles answer for the pin alone', async () => {
    const home = freshSpot();
    const { lat, lng } = await sell(await town.signIn(), home);
    const probe = async (at) => [
      (await itemsNear(buyer, at, 20)).length,
      (await browse({ ...at, radiusM: 39 })).length,
    ];
    expect(await probe(home)).toEqual([0, 0]);
    expect(await probe({ lat, lng })).toEqual([1, 1]);
  });

  test('stays where it is when the item is sent back as it was read', async () => {
    const [seller, home] = [await town.signIn(), freshSpot()];
    const item = await sell(seller, home);
    expect(await seller.call('updateItem', on(item, item))).toMatchObject({
      item: { lat: item.lat, lng: item.lng },
      pickup: home,
    });
  });

  test('cannot be averaged: items listed at once, edited, or deleted and listed anew share one pin', async () => {
    const [seller, home] = [await town.signIn(), freshSpot()];
    const drifted = (i) => movePoint(home, 20, i * 40);
    const photoUrls = [await upload(seller)];
    const items = await Promise.all(
      [0, 1, 2, 3, 4, 5].map((i) => sell(via(seller, i), { ...drifted(i), photoUrls })),
    );
    const edited = await seller.call('updateItem', on(items[0], drifted(6)));
    for (const item of items) await seller.call('deleteItem', on(item));
    const pins = [...items, edited.item, await sell(seller, drifted(7))];
    expect(new Set(pins.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(1);

    const neighbours = await sell(await town.signIn(), home);
    expect(neighbours.lat).not.toBe(pins[0].lat);
  });
});

describe('a photo', () => {
  test('is turned upright, stripped of its metadata and kept in two sizes', async () => {
    const exif = { IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitude: '40/1 42/1 18/1' } };
    const sideways = picture(2000, 1000).withExif(exif).withMetadata({ orientation: 6 });
    const url = await upload(buyer, await sideways.jpeg().toBuffer());
    for (const [path, size] of [
      [url, [800, 1600]],
      [thumbnailUrl(url), [240, 480]],
    ]) {
      const response = await fetch(town.url + path);
      const { width, height, format, exif, icc } = await sharp(
        await response.arrayBuffer(),
      ).metadata();
      expect([width, height, format, exif, icc]).toEqual([...size, 'jpeg', undefined, undefined]);
      expect(response.headers.get('content-type')).toBe('image/jpeg');
    }
  });

  test('is refused if it is none, is cut off, or is too large', async () => {
    const jpeg = await picture(400, 400).jpeg().toBuffer();
    // Its header claims 8,000 × 8,000 pixels that it does not hold: decoding it would fail.
    const huge = Buffer.from(jpeg);
    huge.writeUInt32BE(8000 * 0x10001, jpeg.indexOf('ffc0', 0, 'hex') + 5);
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const files = [
      '',
      'hello',
      svg,
      jpeg.subarray(0, -400),
      huge,
      Buffer.alloc(LIMITS.photoBytes + 1),
    ];
    const outcomes = await Promise.all(files.map((bytes) => outcomeOf(upload(buyer, bytes))));
    expect(outcomes).toEqual([...Array(4).fill('not_a_photo'), 'too_large', 'too_large']);
    await expect(buyer.call('uploadPhoto', { form: photoForm(jpeg, 'file') })).rejects.toThrow(
      '"photo"',
    );
  });

  test("can be named only by its owner's listings", async () => {
    for (const url of [await upload(await town.signIn()), 'https://example.org/a.jpg']) {
      expect(await outcomeOf(sell(buyer, { photoUrls: [url] }))).toBe('photo_missing');
    }
  });

  test('goes with the last listing that shows it', async () => {
    const [shared, other] = [await upload(buyer), await upload(buyer)];
    const first = await sell(buyer, { photoUrls: [shared] });
    const second = await sell(buyer, { photoUrls: [shared, other] });
    await buyer.call('deleteItem', on(first));
    expect(await statusOf(shared)).toBe(200);
    await buyer.call('updateItem', on(second, { photoUrls: [other] }));
    expect([await statusOf(shared), await statusOf(other)]).toEqual([404, 200]);
  });

  test('that no listing shows makes room for newer ones, and is swept after a day', async () => {
    const seller = await town.signIn();
    const urls = (await sell(seller)).photoUrls;
    for (let count = 0; count <= PER_USER.unusedPhotos; count++) {
      town.clock.advance(1);
      urls.push(await upload(seller));
    }
    expect(await Promise.all(urls.map(statusOf))).toEqual([200, 404, 200, 200, 200, 200, 200]);
    await town.pass(DAY_MS);
    expect(await Promise.all(urls.map(statusOf))).toEqual([200, 404, 404, 404, 404, 404, 404]);
  });
});
