import { truncateSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { decodePolyline, routeSchema } from '@driver-alert/core';
import { describe, expect, test } from 'vitest';
import { openRouter } from '../../src/routing/router';
import { drawRoads, each, oneWay, primary, street } from '../support/drawRoads';

describe('on a single street', async () => {
  const map = await drawRoads({
    drawing: 'A---B',
    ways: { AB: { ...street, name: 'Elm Street' } },
  });

  test('a route runs between the points on the road that are nearest its ends', () => {
    const [west, east] = [map.near('A', 100, 20), map.near('A', 250, -20)];
    expect(map.best(west, east).distanceM).toBeCloseTo(150, 0);
    expect(map.best(east, west).steps[0].instruction).toBe('Head west on Elm Street');
    expect(map.travelTimeS(west, east)).toBeCloseTo(map.best(west, east).durationS, 0);
  });

  test.each([0, 100, 400])(
    'a trip to its own start, %d m along, is a route of no length',
    (eastM) => {
      const { routes } = map.ask(map.near('A', eastM), map.near('A', eastM), { alternatives: 3 });
      expect(routes).toHaveLength(1);
      const route = routeSchema.parse(routes[0]);
      expect(route).toMatchObject({ distanceM: 0, durationS: 0 });
      expect(route.steps.map((step) => step.maneuver)).toEqual(['depart', 'arrive']);
      expect(decodePolyline(route.polyline)).toHaveLength(2);
    },
  );

  test('a point far beyond the roads is outside the region', () => {
    expect(map.path('A', map.near('B', 3000))).toBe('outside_region');
    expect(map.path({ lat: -90, lng: 180 }, 'B')).toBe('outside_region');
    expect(map.travelTimeS('A', map.near('B', 3000))).toBeNull();
  });
});

test('a lone one-way street routes forward and not back', async () => {
  const map = await drawRoads({ drawing: 'A-B---C', ways: each('AB BC', oneWay) });
  expect([map.path('A', 'C'), map.path('C', 'A')]).toEqual(['ABC', 'no_route']);
});

test('a point just behind on a one-way loop is reached by going round', async () => {
  const map = await drawRoads({ drawing: 'A--B\nD--C', ways: { ABCDA: oneWay } });
  expect(map.path(map.near('A', 200), map.near('A', 100))).toBe('BCDA');
});

test('a region whose roads are all closed to cars has no routes', async () => {
  const map = await drawRoads({ drawing: 'A-B', ways: { AB: { ...street, access: 'no' } } });
  expect(map.path('A', 'B')).toBe('no_route');
});

test('a region with a cut-off file does not open', async () => {
  const { dir, manifest } = await drawRoads({ drawing: 'A-B', ways: { AB: street } });
  truncateSync(join(dir, 'roads', readdirSync(join(dir, 'roads'))[0]), 1);
  expect(() => openRouter(dir, manifest.locality)).toThrow(/damaged/);
});

describe('with a heading', () => {
  const missedTurn = (gridM) =>
    drawRoads({
      drawing: `
        A-B-C-D
          |   |
          E---F`,
      ways: { ABCD: { ...street, name: 'High Street' }, ...each('BE DFE', street) },
      gridM,
    });

  test("after a missed turn the route goes on in the car's direction", async () => {
    const map = await missedTurn(100);
    const car = map.near('B', 100);
    expect(map.path(car, 'E')).toBe('BE');
    const { routes } = map.ask({ ...car, headingDeg: 90 }, 'E', { alternatives: 3 });
    expect(routes.map(map.nodesOf)).toEqual(['CDFE']);
  });

  test('unless that costs far more, and then it says to turn round', async () => {
    const map = await missedTurn(1000);
    const route = map.best({ ...map.near('B', 100), headingDeg: 90 }, 'E');
    expect(map.nodesOf(route)).toBe('BE');
    expect(route.steps[0].instruction).toBe('Make a U-turn and head west on High Street');
  });

  test('a car is on the carriageway that runs its way, though the other is nearer', async () => {
    const map = await drawRoads({
      drawing: 'D---------C\nA---------B',
      ways: each('AB BC CD DA', oneWay),
      gridM: 20,
    });
    const car = map.near('A', 100, 14);
    expect(map.path({ ...car, headingDeg: 85 }, 'B')).toBe('B');
    expect(map.path({ ...car, headingDeg: null }, 'B')).toBe('DAB');
  });
});

test.each(['tunnel', 'bridge'])(
  'a start by a %s is on the surface street, unless its heading says otherwise',
  async (level) => {
    const map = await drawRoads({
      drawing: `
        C
      A-+-B
        D`,
      ways: { ...each('AB BD', street), CD: { ...primary, [level]: 'yes' } },
    });
    const start = map.near('A', 200, 12);
    expect(map.path(start, 'D')).toBe('BD');
    expect(map.path({ ...start, headingDeg: 180 }, 'D')).toBe('D');
  },
);

describe('networks that do not connect', async () => {
  const map = await drawRoads({
    drawing: `
      A-------------------B          P---Q
                       X-Y               R`,
    ways: each('AB XY PQ QR', street),
    gridM: 50,
  });

  test('each has its own routes, however small', () => {
    expect([map.path('P', 'R'), map.path('X', 'Y'), map.path('B', 'A')]).toEqual([
      'PQR',
      'XY',
      'BA',
    ]);
  });

  test('an end on a fenced-off scrap moves to the nearby road that connects', () => {
    expect(map.best('A', 'X').distanceM).toBeCloseTo(850, 0);
    expect(map.best('Y', 'A').distanceM).toBeCloseTo(950, 0);
  });

  test('no route leads to a network that is not nearby', () => {
    expect([map.path('A', 'R'), map.path('R', 'X')]).toEqual(['no_route', 'no_route']);
  });

  test('nor from one bank of a river to the other', async () => {
    const banks = await drawRoads({
      drawing: 'A---------B\nC--------D',
      ways: each('AB CD', street),
    });
    expect(banks.path('A', 'D')).toBe('no_route');
  });
});

test('a way that the border of the extract cuts keeps its pieces', async () => {
  const map = await drawRoads({ drawing: 'A--B      C--D', ways: { ABzCD: street } });
  expect([map.path('A', 'B'), map.path('D', 'C'), map.path('A', 'D')]).toEqual([
    'AB',
    'DC',
    'no_route',
  ]);
});
