import { bboxAround, SECOND_MS } from '@driver-alert/core';
import { movePoint } from '@driver-alert/core';
import { PER_REPLY } from '@driver-alert/server/limits';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { endpointQuery } from '../../apps/mobile/runtime/queries';
import { north } from '../server/support/hazards';
import { lowerLimits } from '../server/support/limits';
import { itemBody, listBusiness, on, sell } from '../server/support/market';
import { CENTRE } from '../server/support/standIns';
import { startTown } from '../server/support/town';
import { eventually, signedInApp } from './support/app';

lowerLimits(PER_REPLY, { itemsOnMap: 2, itemsInList: 2 });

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

/** A list of two pages, with the first in. Its items lie 1, 2 and 3 km to the north. */
async function browse() {
  const town = await startTown();
  const carla = await town.signIn('Carla');
  const away = (km) => sell(carla, { title: `${km} km`, ...movePoint(CENTRE, km * 1000, 0) });
  const [nearest] = await Promise.all([1, 2, 3].map(away));
  const app = await signedInApp(town);
  const { queries, market } = app.account;
  const list = new InfiniteQueryObserver(queries, market.listQuery({}));
  await list.refetch();
  return { app, list, nearest };
}

const titlesOf = ({ pages }) => pages.flatMap(({ items }) => items.map(({ title }) => title));

test('a list keeps its order while a passenger pages through it, and takes a new one when renewed', async () => {
  const { app, list } = await browse();
  app.phone.moveTo(movePoint(CENTRE, 3000, 0));
  expect(titlesOf((await list.fetchNextPage()).data)).toEqual(['1 km', '2 km', '3 km']);
  expect(titlesOf((await list.refetch()).data)).toEqual(['3 km', '2 km', '1 km']);
});

test("the market's first page and the user's business are there after a start with no signal", async () => {
  const { app, list, nearest } = await browse();
  const { api, queries, market } = app.account;
  const myBusiness = endpointQuery(api, 'getMyBusiness', {});
  await listBusiness({ call: api });
  await Promise.all([queries.query(myBusiness), list.fetchNextPage()]);

  const { account } = await app.restart('offline');
  const kept = ({ queryKey }) => account.queries.getQueryData(queryKey);
  expect(titlesOf(kept(market.listQuery({})))).toEqual(['1 km', '2 km']);
  expect(account.market.knownItem(nearest.id)).toEqual(nearest);
  expect(kept(myBusiness).business.name).toBe('Taco Wheels');
});

test("a draft goes when the server takes its editor's save, and outlasts Mark sold", async () => {
  const { app } = await meet();
  const { api, outbox, drafts } = app.account;
  const { id, ...fields } = await itemBody({ call: api });
  const keys = () => Object.keys(drafts.items.store.getState());
  drafts.items.store.setState({ new: { id, photos: [] } });
  await outbox.submit('createItem', { body: { id, ...fields } });
  drafts.items.store.setState({ [id]: { id, photos: [] } });
  await outbox.submit('updateItem', on({ id }, { state: 'sold' }));
  expect(keys()).toEqual([id]);
  await outbox.submit('updateItem', on({ id }, fields));
  expect(keys()).toEqual([]);
});
