import { DAY_MS, HOUR_MS, MINUTE_MS, movePoint, toIsoTime } from '@driver-alert/core';
import { findBusinessesNear } from '@driver-alert/server/features/businesses/service';
import { beforeEach, describe, expect, test } from 'vitest';
import { report } from './support/hazards';
import {
  businessBody,
  businessesNear,
  cellsAround,
  daily,
  freshSpot,
  listBusiness,
  on,
  via,
} from './support/market';
import { outcomeOf, race, sharedTown } from './support/town';

const town = await sharedTown();
const driver = await town.signIn();
const FIRST_NOON_MS = town.clock.now();
const inHours = (hours) => toIsoTime(town.clock.now() + hours * HOUR_MS);

// Each test starts at noon.
beforeEach(() => town.pass(DAY_MS - ((town.clock.now() - FIRST_NOON_MS) % DAY_MS)));

async function openTruck(fields = {}) {
  const [owner, spot] = [await town.signIn(), freshSpot()];
  const truck = await listBusiness(owner, { ...spot, ...fields });
  const change = async (body) => (await owner.call('updateBusiness', on(truck, body))).business;
  const move = async (to) => (await owner.call('moveBusiness', on(truck, to))).business;
  return { owner, spot, truck, change, move };
}

describe('a business', () => {
  test('takes its time zone from where it stands', async () => {
    const { truck, change } = await openTruck({ isMobile: false });
    expect(truck.timeZone).toBe('America/New_York');
    expect((await change({ lat: 41.15, lng: -8.61 })).timeZone).toBe('Europe/Lisbon');
  });

  test('has hours that close later than they open', async () => {
    await expect(openTruck({ hours: daily('18:00', '02:00') })).rejects.toThrow('later than');
    expect((await openTruck({ hours: daily('18:00', '24:00') })).truck.hours).toHaveLength(7);
  });

  test("is an account's only one, however many are sent at once, and may be sent again", async () => {
    const [owner, repeater, body] = [await town.signIn(), await town.signIn(), businessBody()];
    expect(await race(20, (i) => listBusiness(via(owner, i)))).toEqual({
      ok: 1,
      limit_reached: 19,
    });
    expect(await race(20, (i) => repeater.via(i)('createBusiness', { body }))).toEqual({ ok: 20 });
  });

  test('shows that it is serving, and leaves the map for good when it is deleted', async () => {
    const { owner, spot, truck, change } = await openTruck();
    const socket = await driver.listen([spot], 1);
    expect(await businessesNear(driver, spot)).toEqual([truck]);
    await change({ servingNow: true });
    expect(await businessesNear(driver, spot)).toEqual([{ ...truck, servingNow: true }]);
    await owner.call('deleteBusiness', on(truck));
    expect(await socket.next('businessGone')).toMatchObject({ id: truck.id });
    expect(await outcomeOf(listBusiness(owner, { ...spot, id: truck.id }))).toBe('conflict');
    expect(await businessesNear(driver, spot)).toEqual([]);
    expect(await owner.call('getMyBusiness', {})).toEqual({ business: null });
  });

  test('is found by pieces of its name or by its category: most matches first, then nearest', async () => {
    const near = { lat: 10, lng: 10 };
    const shops = [
      ['Café Sol', 'restaurant'],
      ['Sol Shoes', 'shop'],
      ['Café Luna', 'restaurant'],
    ];
    for (const [index, [name, category]] of shops.entries()) {
      await openTruck({ name, category, ...movePoint(near, 9000 - index * 4000, 90) });
    }
    const find = async (fragments, categories = []) => {
      const search = { userId: driver.id, near, fragments, categories, limit: 5 };
      return (await findBusinessesNear(town.servers[0].context, search)).map(({ name }) => name);
    };
    expect(await find(['cafe', 'sol'])).toEqual(['Café Sol', 'Café Luna', 'Sol Shoes']);
    expect(await find([], ['shop'])).toEqual(['Sol Shoes']);
    expect(await find([])).toEqual([]);
  });
});

test('a search from a hair beside a business finds it', async () => {
  const { truck } = await openTruck({ lat: 1e-200, lng: 0 });
  const search = {
    userId: driver.id,
    near: { lat: 0, lng: 0 },
    fragments: ['taco'],
    categories: [],
    limit: 5,
  };
  expect(await findBusinessesNear(town.servers[0].context, search)).toEqual([truck]);
});

test("the map's kept reply lasts only until something in it changes or runs out", async () => {
  const spot = freshSpot();
  const count = async () =>
    (await driver.call('listHazards', { query: { bbox: cellsAround(spot) } })).hazards.length;
  expect(await count()).toBe(0);
  await report(driver.call, spot);
  expect([await count(), await count()]).toEqual([1, 1]);
  town.clock.advance(HOUR_MS);
  expect(await count()).toBe(0);
});

describe('tracking', () => {
  test('moves the marker live, also for those who watch the cell that it leaves', async () => {
    const { spot, change, move } = await openTruck();
    await change({ trackingOn: true });
    const to = movePoint(spot, 5000, 0);
    const sockets = [await driver.listen([spot], 1), await driver.listen([to], 1)];
    await businessesNear(driver, spot);
    const business = await move(to);
    expect(business).toMatchObject({ ...to, lastPositionAt: inHours(0) });
    for (const { events } of sockets) {
      await expect.poll(() => events).toContainEqual({ type: 'businessChanged', business });
    }
    expect(await businessesNear(driver, spot)).toEqual([]);
  });

  test('takes no position while it is off, and is not for a fixed business', async () => {
    const { spot, change, move } = await openTruck();
    expect(await outcomeOf(move(spot))).toBe('tracking_off');
    await change({ trackingOn: true });
    await move(spot);
    expect(await change({ isMobile: false })).toMatchObject({
      trackingOn: false,
      lastPositionAt: null,
    });
    expect(await outcomeOf(change({ trackingOn: true }))).toBe('conflict');
  });

  test('ends at closing time to the minute, and drivers are told', async () => {
    const { spot, change, move } = await openTruck();
    expect((await change({ trackingOn: true })).trackingEndsAt).toBe(inHours(5));
    town.clock.advance(5 * HOUR_MS - 1);
    await move(spot);
    expect(await businessesNear(driver, spot)).toMatchObject([{ trackingOn: true }]);
    town.clock.advance(1);
    expect(await outcomeOf(move(movePoint(spot, 500, 0)))).toBe('tracking_off');
    await town.pass(0);
    await expect
      .poll(() => businessesNear(driver, spot))
      .toMatchObject([{ ...spot, trackingOn: false }]);
  });

  test('outside the hours lasts one hour, which no repeat or edit drags out', async () => {
    const { change } = await openTruck({ hours: daily('06:00', '10:00') });
    const trackingEndsAt = inHours(1);
    await change({ trackingOn: true });
    await town.pass(30 * MINUTE_MS);
    expect(await change({ trackingOn: true })).toMatchObject({ trackingEndsAt });
    expect(await change({ hours: daily('06:00', '11:00') })).toMatchObject({ trackingEndsAt });
  });

  test("follows a change of the hours, and a form's old position does not move the truck", async () => {
    const { spot, change, move } = await openTruck();
    await change({ trackingOn: true });
    const { lat } = await move(movePoint(spot, 500, 0));
    const edited = await change({ ...spot, hours: daily('09:00', '20:00') });
    expect(edited).toMatchObject({ lat, trackingEndsAt: inHours(8) });
    await town.pass(2 * HOUR_MS);
    expect(await change({ hours: daily('09:00', '13:00') })).toMatchObject({ trackingOn: false });
  });
});
