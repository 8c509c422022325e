import { bboxAround } from '@driver-alert/core';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { drawPlaces } from './drawPlaces';

const fuel = (name, hours?) => ({ amenity: 'fuel', name, opening_hours: hours });

const { places, at } = await drawPlaces({
  gridM: 60,
  drawing: `
      a   b     c   d   e   1
    A-----------B-----------C-----------D
                                        f

    g
                z`,
  ways: { ABCD: { highway: 'primary', name: 'Ringweg' } },
  nodes: {
    a: fuel('Day', 'Mo-Su 08:00-18:00; PH off'),
    b: fuel('Night', 'Su 02:00-03:00'),
    c: fuel('Vague', '"on request"'),
    d: fuel('Broken', 'ask the dog'),
    e: fuel('Unknown'),
    f: fuel('Ahead'),
    g: fuel('Aside'),
    1: { 'addr:street': 'Ringweg', 'addr:housenumber': '9', 'addr:postcode': '97450' },
  },
});

describe('the nearest of a kind', () => {
  const nearest = (...way) => places.nearest('fuel', way.map(at), 0);

  test('come by distance, each with the street that it lies on', () => {
    expect(nearest('A').slice(0, 3)).toMatchObject([
      { name: 'Day', detail: 'Ringweg' },
      { name: 'Aside' },
      { name: 'Night' },
    ]);
  });

  test('on a route, one beside the way ahead comes before one off to the side', () => {
    const names = (...way) =>
      nearest(...way)
        .map(({ name }) => name)
        .filter((name) => /Ahead|Aside/.test(name));
    expect(names('B')).toEqual(['Aside', 'Ahead']);
    expect(names('B', 'C', 'D')).toEqual(['Ahead', 'Aside']);
  });

  test('are none where the region has none', () => {
    expect(places.nearest('pharmacy', [at('A')], 0)).toEqual([]);
  });
});

test('a point is named by its place, else its house, else its street', () => {
  expect(['a', '1', 'B', 'z'].map((node) => places.at(at(node), 0)?.name)).toEqual([
    'Day',
    'Ringweg 9',
    'Ringweg',
    undefined,
  ]);
});

test('postal codes are listed with their positions', () => {
  expect(places.postalCodes()).toEqual([
    { code: '97450', lat: expect.closeTo(at('1').lat, 3), lng: expect.closeTo(at('1').lng, 3) },
  ]);
});

describe('openNow', () => {
  afterEach(() => vi.unstubAllEnvs());
  const openAt = (name, time) => places.search(name, at('A'), Date.parse(time))[0].openNow;

  test.each(['UTC', 'America/New_York', 'Asia/Tokyo'])(
    "follows the region's clock, also on the night that it changes, on a server in %s",
    (zone) => {
      vi.stubEnv('TZ', zone);
      expect(openAt('Day', '2030-03-30T06:30Z')).toBe(false);
      expect(openAt('Day', '2030-03-31T06:30Z')).toBe(true);
      // It is 02:30 in Germany, an hour that New York skips on this day.
      expect(openAt('Night', '2030-03-10T01:30Z')).toBe(true);
    },
  );

  test("knows the country's public holidays", () => {
    expect(openAt('Day', '2030-10-03T10:00Z')).toBe(false);
  });

  test('is null where the hours are vague, broken or missing', () => {
    expect(['Vague', 'Broken', 'Unknown'].map((name) => openAt(name, '2030-01-16T10:00Z'))).toEqual(
      [null, null, null],
    );
  });
});

test('a crossing of several tracks is one warning, and one on a path or a dead line is none', async () => {
  const crossing = { railway: 'level_crossing' };
  const { places, at } = await drawPlaces({
    gridM: 10,
    drawing: `
         EFG       H
      A--123-------4------c------B
         |
         |
         |
         |
      C--5--D`,
    ways: {
      A1234cB: { highway: 'primary' },
      C5D: { highway: 'footway' },
      E15: { railway: 'rail' },
      F2: { railway: 'rail' },
      G3: { railway: 'rail' },
      H4: { railway: 'abandoned' },
    },
    nodes: {
      1: crossing,
      2: crossing,
      3: crossing,
      4: crossing,
      5: crossing,
      c: { highway: 'speed_camera' },
    },
  });
  expect(places.warningsIn(bboxAround(at('A'), 1000))).toMatchObject([
    { type: 'level_crossing', lng: expect.closeTo(at('2').lng, 6) },
    { type: 'speed_camera', ...at('c') },
  ]);
  expect(places.warningsIn(bboxAround(at('c'), 20))).toHaveLength(1);
});
