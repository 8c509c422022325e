import { bboxAround } from '@driver-alert/core';
import { createAssistantProvider } from '@driver-alert/server/features/assistant/providers/index';
import { afterAll, expect, test } from 'vitest';
import { openRegionFromSource } from '../../dev/openRegion';
import { drawMap } from '../../packages/maps/test/support/drawMap';
import { listBusiness, on } from './support/market';
import { startTown } from './support/town';

const fuel = (name, hours?) => ({ amenity: 'fuel', name, opening_hours: hours });

const { dir, at } = await drawMap({
  gridM: 200,
  drawing: `
    Z-b-Ac---B-a--C
             |
             |
             d`,
  ways: { ZbAcBaC: { highway: 'primary', name: 'Main Street' }, Bd: { highway: 'residential' } },
  nodes: {
    a: fuel('Ahead'),
    b: fuel('Behind'),
    c: fuel('Closed', 'off'),
    d: fuel('Downhill'),
    B: { highway: 'speed_camera' },
    C: { 'addr:street': 'Main Street', 'addr:housenumber': '9', 'addr:postcode': '97450' },
  },
});
const region = await openRegionFromSource(dir);
afterAll(region.close);

const signIn = async (parts?) => (await startTown({ parts: { region, ...parts } })).signIn();
const stops = async ({ call }, body?) =>
  (await call('findStops', { body: { category: 'fuel', from: at('A'), ...body } })).places;
const namesOf = (places) => places.map(({ name }) => name);

test("the region's addresses, postal codes and warnings are served", async () => {
  const { call } = await signIn();
  expect(await call('searchPlaces', { query: { q: 'main st 9', ...at('A') } })).toMatchObject({
    places: [{ name: 'Main Street 9', ...at('C'), openNow: null }],
  });
  expect((await call('describePoint', { query: at('C') })).place.name).toBe('Main Street 9');
  expect((await call('listPostalCodes', {})).postalCodes).toMatchObject([{ code: '97450' }]);
  expect(
    await call('listRoadWarnings', { query: { bbox: bboxAround(at('B'), 100) } }),
  ).toMatchObject({ warnings: [{ type: 'speed_camera' }] });
});

test('a listed business is found by name and by kind until it is deleted', async () => {
  const ana = await signIn();
  const search = async (q) => (await ana.call('searchPlaces', { query: { q, ...at('A') } })).places;
  const truck = await listBusiness(ana, {
    name: 'Taquería Azul',
    category: 'food_truck',
    hours: [],
    ...at('B'),
  });
  expect(await search('taqeria')).toMatchObject([{ businessId: truck.id, openNow: null }]);

  await ana.call(
    'updateBusiness',
    on(truck, { servingNow: true, isMobile: true, trackingOn: true }),
  );
  expect(await search('food')).toMatchObject([{ detail: 'Main Street', openNow: true }]);
  expect(namesOf(await stops(ana, { category: 'food_truck' }))).toEqual(['Taquería Azul']);

  await ana.call('deleteBusiness', on(truck));
  expect(await search('taqueria')).toEqual([]);
});

test("a blocked owner's business is in no search and no stop of the one who blocks", async () => {
  const town = await startTown({ parts: { region } });
  const [owner, ana] = [await town.signIn(), await town.signIn()];
  const truck = await listBusiness(owner, { hours: [], ...at('B') });
  const found = async (person) => [
    ...(await person.call('searchPlaces', { query: { q: 'taco', ...at('A') } })).places,
    ...(await stops(person, { category: 'food_truck' })),
  ];
  await ana.call('blockUser', on(owner));
  expect(await found(ana)).toEqual([]);
  expect(namesOf(await found(owner))).toEqual([truck.name, truck.name]);
});

test('with no trip the stops are the three nearest, and a closed one gives way', async () => {
  expect(namesOf(await stops(await signIn()))).toEqual(['Behind', 'Downhill', 'Ahead']);
});

test('on a trip the stops are ranked by the time that they add', async () => {
  const trip = { to: at('C'), ahead: [at('B')], avoidTolls: false, avoidHighways: false };
  const found = await stops(await signIn(), { from: { ...at('A'), headingDeg: 90 }, trip });
  expect(namesOf(found)).toEqual(['Ahead', 'Behind', 'Downhill']);
  expect(found[0].detourS).toBeLessThan(5);
});

test('of the stops that are all on the way, the nearest comes first', async () => {
  // The direct trip, and then the legs to and from each stop, nearest first.
  const travelTimesS = async () => [100, 50, 90, 50, 60, 50, 50, null, null];
  const trip = { to: at('C'), ahead: [], avoidTolls: false, avoidHighways: false };
  const found = await stops(await signIn({ region: { ...region, travelTimesS } }), { trip });
  expect(found.map(({ name, detourS }) => [name, detourS])).toEqual([
    ['Behind', 40],
    ['Downhill', 10],
    ['Ahead', 0],
  ]);
});

test('a brand narrows the stops, unless there is none of it', async () => {
  const ana = await signIn();
  expect(namesOf(await stops(ana, { query: 'downhill gas station' }))).toEqual(['Downhill']);
  expect(await stops(ana, { query: 'zzz gas station' })).toHaveLength(3);
});

test('with no provider set there is no weather and no answer', async () => {
  const { call } = await signIn({ assistant: createAssistantProvider({ MAIL_FROM: '' }, Date) });
  expect(await call('getWeather', { query: at('A') })).toEqual({ weather: null });
  expect(await call('ask', { body: { text: 'Why?' } })).toEqual({ answer: null });
});
