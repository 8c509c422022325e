import { bboxAround, SECOND_MS } from '@driver-alert/core';
import { PER_REPLY } from '@driver-alert/server/limits';
import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { endpointQuery } from '../../apps/mobile/runtime/queries';
import { north } from '../server/support/hazards';
import { lowerLimits } from '../server/support/limits';
import { on, sell } from '../server/support/market';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

lowerLimits(PER_REPLY, { itemsOnMap: 2 });

async function meet() {
  const town = await startTown();
  const carla = await town.signIn('Carla');
  const item = await sell(carla);
  return { carla, item, app: await signedInApp(town) };
}

test("a blocked user's items leave the map and its drive-by alerts until the block is lifted", async () => {
  const { carla, app } = await meet();
  const items = () => app.account.nearby.items.getState().things;
  await eventually(items).toHaveLength(1);
  await app.account.outbox.submit('blockUser', on(carla));
  await eventually(items).toEqual([]);

  await Promise.all([app.next('itemChanged'), sell(carla)]);
  const polls = app.recordPolls();
  app.pass(30 * SECOND_MS);
  await app.settle();
  expect(items()).toEqual([]);
  expect(polls.find((reply) => 'items' in reply)).toMatchObject({ unchanged: true });
  await app.account.outbox.submit('unblockUser', on(carla));
  await eventually(items).toHaveLength(2);
});

test('the drive has every item of a cell that holds more than one reply', async () => {
  const town = await startTown();
  const carla = await town.signIn('Carla');
  await Promise.all([1, 2, 3, 4, 5].map(() => sell(carla)));
  const app = await signedInApp(town);
  await eventually(() => app.account.nearby.items.getState().things).toHaveLength(5);
});

test('a wide view has a sample of a crowded cell, and a close one all of it at once', async () => {
  const { carla, app } = await meet();
  const centre = north(20_000);
  await Promise.all([1, 2, 3, 4, 5].map(() => sell(carla, centre)));
  const { area, nearby } = app.account;
  area.view({ centre, bounds: bboxAround(centre, 8000) });
  await eventually(() => nearby.items.getState().things).toHaveLength(1 + 2);
  area.view({ centre, bounds: bboxAround(centre, 300) });
  await eventually(() => nearby.items.getState().things).toHaveLength(1 + 5);
});

test('an item that a buyer is looking at follows its sale and its deletion', async () => {
  const { carla, item, app } = await meet();
  const { api, queries } = app.account;
  const screen = new QueryObserver(
    queries,
    endpointQuery(api, 'getItem', { params: { id: item.id } }),
  );
  onTestFinished(screen.subscribe(() => undefined));
  const state = () => screen.getCurrentResult().data?.item.state;
  await eventually(state).toBe('active');
  await carla.call('updateItem', on(item, { state: 'sold' }));
  await eventually(state).toBe('sold');
  await carla.call('updateItem', on(item, { state: 'active' }));
  await carla.call('deleteItem', on(item));
  await eventually(() => screen.getCurrentResult().error?.code).toBe('not_found');
});

test("a seller's next edit starts from the last one, also if the signal goes right after it", async () => {
  const { app } = await meet();
  const { api, outbox, queries } = app.account;
  const { id } = await sell({ call: api });
  const query = endpointQuery(api, 'getItem', { params: { id } });
  await queries.query(query);
  await outbox.submit('updateItem', on({ id }, { priceCents: 0 }));
  expect(queries.getQueryData(query.queryKey)).toMatchObject({
    item: { priceCents: 0 },
    pickup: {},
  });
});
