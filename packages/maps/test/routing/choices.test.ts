import { CRASH_DELAY_S } from '@driver-alert/core';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { expectSameAsDijkstra } from '../support/dijkstra';
import {
  drawRoads,
  each,
  motorway,
  oneWay,
  primary,
  restriction,
  street,
} from '../support/drawRoads';

const named = (name) => ({ ...primary, name });
const choices = (map, from, to, alternatives = 3) => map.ask(from, to, { alternatives }).routes;

describe('alternatives', () => {
  test('come fastest first, each named by its main road, and no more than were asked for', async () => {
    const map = await drawRoads({
      drawing: `
           E-------------F
        A-B---------------C-D

           G-------------H`,
      ways: {
        ...each('AB CD', named('Gate')),
        BC: named('Middle'),
        BEFC: named('North'),
        BGHC: named('South'),
      },
    });
    expect(choices(map, 'A', 'D').map((route) => route.name)).toEqual(['Middle', 'North', 'South']);
    expect(choices(map, 'C', 'B').map(map.nodesOf)).toEqual(['CB', 'CFEB', 'CHGB']);
    expect(choices(map, 'A', 'D', 2).map(map.nodesOf)).toEqual(['ABCD', 'ABEFCD']);
  });

  const bypass = { drawing: 'AB-----CD\n\n E-----F', ways: each('AB BC CD BEFC', primary) };

  test('may be half as slow again if that is under three minutes', async () => {
    expect(choices(await drawRoads({ ...bypass, gridM: 500 }), 'A', 'D')).toHaveLength(2);
  });

  test('are never both 30% and three minutes slower', async () => {
    expect(choices(await drawRoads({ ...bypass, gridM: 1000 }), 'A', 'D')).toHaveLength(1);
  });

  test('share at most 80% with the best route', async () => {
    const map = await drawRoads({
      ...bypass,
      drawing: 'A----------B--C----------D\n           E--F',
    });
    expect(choices(map, 'A', 'D')).toHaveLength(1);
  });

  test('take no turn round a block or into a dead end', async () => {
    const map = await drawRoads({
      drawing: `
          F-G
          E
        A-B-C-D
            H`,
      ways: each('AB BC CD BE EFGE CH', primary),
    });
    expect(choices(map, 'A', 'D')).toHaveLength(1);
  });
});

describe('a confirmed crash', async () => {
  const map = await drawRoads({
    drawing: `
      A---B--M--C---D
          E-----F`,
    ways: each('AB BM MC CD BEFC', primary),
  });
  const crashAt = (...sightings) => map.router.setCrashes([{ id: 'crash', sightings }]);
  const eastbound = (letter, eastM) => ({ ...map.near(letter, eastM), headingDeg: 90 });
  afterEach(() => map.router.setCrashes([]));

  test('moves routes in its direction only, until it ends', () => {
    crashAt(eastbound('B', 100));
    expect([map.path('A', 'D'), map.path('D', 'A')]).toEqual(['ABEFCD', 'DCMBA']);
    expect(map.path('A', 'D', { avoidTolls: true, avoidHighways: true })).toBe('ABEFCD');
    map.router.setCrashes([]);
    expect(map.path('A', 'D')).toBe('ABMCD');
  });

  test('delays a road with no way round, and does not close it', () => {
    const clearS = map.best('A', 'D').durationS;
    crashAt(eastbound('A', 200));
    expect(map.best('A', 'D').delayS).toBe(CRASH_DELAY_S);
    expect(map.best('A', 'D').durationS).toBeCloseTo(clearS + CRASH_DELAY_S);
    expect(map.best('A', 'D').steps[0].durationS).toBeLessThanOrEqual(clearS);
  });

  test('delays no trip that starts past it or ends before it', () => {
    crashAt(eastbound('A', 200));
    expect(map.best(map.near('A', 250), 'D').delayS).toBe(0);
    expect(map.best('A', map.near('A', 150)).delayS).toBe(0);
  });

  test('counts once, however many drivers sight it along its queue', () => {
    crashAt(eastbound('C', -50), eastbound('C', 40), eastbound('C', 80));
    expect(map.best(eastbound('C', -70), 'D').delayS).toBeLessThanOrEqual(CRASH_DELAY_S);
    crashAt(eastbound('B', -50), eastbound('B', 40));
    expect(map.best('A', map.near('B', 60)).delayS).toBe(CRASH_DELAY_S);
  });

  test('delays both directions where it was sighted with no heading', () => {
    crashAt({ ...map.near('A', 200), headingDeg: null });
    expect([map.best('A', 'D').delayS, map.best('D', 'A').delayS]).toEqual([
      CRASH_DELAY_S,
      CRASH_DELAY_S,
    ]);
  });

  test('delays nothing from the middle of a field', () => {
    crashAt({ ...map.near('A', 200, 150), headingDeg: 90 });
    expect(map.best('A', 'D').delayS).toBe(0);
  });
});

test('on any map the hierarchy finds the cost that plain Dijkstra finds', async () => {
  const rows = ['ABCDE', 'FGHIJ', 'KLMNO', 'PQRST', 'UVWXY'];
  const columns = rows.map((_, column) => rows.map((row) => row[column]).join(''));
  const lines = [...rows, ...columns].map((line) => [0, 1, 2, 3].map((i) => line.slice(i, i + 2)));
  const tags = fc.constantFrom(
    ...[street, street, primary, oneWay, motorway, { highway: 'footway' }],
    { ...street, oneway: '-1' },
    { ...primary, toll: 'yes' },
    { ...street, access: 'private' },
    { ...primary, 'access:conditional': 'no @ (07:00-09:00)' },
  );
  const ways = fc.record(each([...lines.flat(), 'GHMG', 'AG'].join(' '), tags));
  const ban = fc
    .tuple(
      fc.constantFrom('no_straight_on', 'only_straight_on'),
      fc.constantFrom(...lines),
      fc.nat(1),
    )
    .map(([kind, line, from]) => restriction(kind, line.slice(from).join(' ')));

  let routed = 0;
  await fc.assert(
    fc.asyncProperty(fc.noBias(ways), fc.array(ban, { maxLength: 8 }), async (ways, relations) => {
      const { dir } = await drawRoads({ drawing: rows.join('\n'), ways, relations });
      routed += expectSameAsDijkstra(dir, { startCount: 5, endCount: 12 });
    }),
    { numRuns: 15 },
  );
  expect(routed).toBeGreaterThan(3000);
});
