import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { RestrictionMatcher } from '../../src/graph/restrictionMatcher';
import { drawRoads, each, mondayAt, oneWay, restriction, street } from '../support/drawRoads';

describe('through a node', () => {
  const crossing = (...relations) =>
    drawRoads({
      drawing: `
           D-E
           | |
        A--B-C
           |
           F`,
      ways: each('AB BC BD BF CED', street),
      relations,
    });

  test('a banned turn is driven round, and binds no other approach', async () => {
    const map = await crossing(restriction('no_left_turn', 'AB B BD'));
    expect(map.path('A', 'D')).toBe('ABCED');
    expect(map.path('F', 'D')).toBe('FBD');
    expect(map.path('D', 'A')).toBe('DBA');
  });

  test('an only-turn bans every other', async () => {
    const map = await crossing(restriction('only_straight_on', 'AB B BC'));
    expect(map.path('A', 'F')).toBe('ABCEDBF');
  });

  test('a car may turn round at a dead end', async () => {
    const map = await crossing(restriction('only_right_turn', 'AB B BF'));
    expect(map.path('A', 'D')).toBe('ABFBD');
    expect(map.prompts('A', 'D')).toEqual(['Turn right', 'Make a U-turn']);
  });

  test('no_entry binds each of its from ways', async () => {
    const members = { from: ['AB', 'BF'], via: 'B', to: 'BD' };
    const map = await crossing({ tags: { type: 'restriction', restriction: 'no_entry' }, members });
    expect([map.path('A', 'D'), map.path('F', 'D')]).toEqual(['ABCED', 'FBCED']);
  });

  test('a broken relation is skipped and counted', async () => {
    const map = await crossing(
      restriction('no_left_turn', 'AB C BD'),
      restriction('only_straight_on', 'AB B XY'),
      restriction('no_left_turn', 'AB BD'),
      restriction('no_u_turn', 'CED E CED'),
      restriction('no_u_turn', 'AB CED BD'),
      restriction('no_right_turn', 'AB B BF'),
    );
    expect(map.path('A', 'D')).toBe('ABD');
    expect(map.manifest.counts).toMatchObject({
      'turn restrictions': 1,
      'turn restrictions skipped': 5,
    });
  });

  test.each([
    { 'restriction:conditional': 'no_left_turn @ (Mo-Fr 07:00-09:00)' },
    { restriction: 'no_left_turn', 'restriction:conditional': 'none @ (09:00-07:00)' },
    {
      restriction: 'no_left_turn',
      day_on: 'Monday',
      day_off: 'Friday',
      hour_on: '7',
      hour_off: '9',
    },
  ])("a timed ban holds in its hours, by the region's clock: %j", async (tags) => {
    const map = await crossing(restriction(tags, 'AB B BD'));
    const paths = ['06:30', '07:00', '08:59', '09:00', '08:00'].map((time) =>
      map.path('A', 'D', mondayAt(time)),
    );
    expect(paths).toEqual(['ABD', 'ABCED', 'ABCED', 'ABD', 'ABCED']);
  });

  test('a ban that begins while the car is on its way is obeyed', async () => {
    const tags = { 'restriction:conditional': 'no_left_turn @ (07:00-09:00)' };
    const map = await crossing(restriction(tags, 'AB B BD'));
    const { routes } = map.ask('A', 'D', { ...mondayAt('06:59:50'), alternatives: 3 });
    expect(routes.map(map.nodesOf)).toEqual(['ABCED']);
  });

  test('a ban whose hours cannot be read always holds', async () => {
    const tags = { 'restriction:conditional': 'no_left_turn @ (school days)' };
    expect((await crossing(restriction(tags, 'AB B BD'))).path('A', 'D')).toBe('ABCED');
  });
});

describe('through ways', () => {
  const dividedRoad = (...relations) =>
    drawRoads({
      drawing: `
           X
        H--G--F---E
           M  |   |
        A--B--C---D
           Y`,
      ways: { ...each('AB BC CD DE EF FG GH CF YB GX', oneWay), ...each('BM MG', street) },
      relations,
    });

  test('no U-turn across a divided road binds neither a left turn nor a car that joins midway', async () => {
    const map = await dividedRoad(restriction('no_u_turn', 'AB BM MG GH'));
    expect(map.path('A', 'H')).toBe('ABCFGH');
    expect(map.path('A', 'X')).toBe('ABMGX');
    expect(map.path('Y', 'H')).toBe('YBMGH');
    expect(map.path('M', 'H')).toBe('MGH');
    expect(map.path('A', map.near('M', 0, 50))).toBe('ABM');
  });

  test('via ways may be listed in any order', async () => {
    const map = await dividedRoad(restriction('no_u_turn', 'AB MG BM GH'));
    expect(map.path('A', 'H')).toBe('ABCFGH');
  });

  test('bans that overlap are each obeyed', async () => {
    const map = await dividedRoad(
      restriction('only_straight_on', 'AB B BC'),
      restriction('no_right_turn', 'AB BC CF FG GX'),
      restriction('no_straight_on', 'BC CF FG GH'),
    );
    expect(map.path('A', 'X')).toBe('ABCDEFGX');
    expect(map.path('A', 'H')).toBe('ABCDEFGH');
    expect(map.path(map.near('B', 50), 'X')).toBe('CFGX');
  });

  test('an only-turn through ways holds all the way, for those who entered by its from way', async () => {
    const map = await dividedRoad(restriction('only_straight_on', 'AB BC CD'));
    expect(map.path('A', 'H')).toBe('ABCDEFGH');
    expect(map.path('Y', 'F')).toBe('YBCF');
  });

  test('the matcher bans just what a look back along the whole drive would', () => {
    const edges = (minLength, maxLength) => fc.array(fc.nat(2), { minLength, maxLength });
    const rule = fc.record({ usual: fc.constantFrom('no', 'only'), edges: edges(2, 5) });
    const endsWith = (drive, part) => drive.slice(-part.length).join() === part.join();
    const bans = ({ usual, edges }, drive, next) =>
      usual === 'no'
        ? endsWith([...drive, next], edges)
        : edges.some((edge, i) => i > 0 && edge !== next && endsWith(drive, edges.slice(0, i)));

    fc.assert(
      fc.property(fc.array(rule, { maxLength: 5 }), edges(8, 20), (rules, drive) => {
        const matcher = new RestrictionMatcher(
          rules.map(({ usual, edges }) => ({ kind: { usual, exceptions: [] }, edges })),
        );
        let history = drive.slice(0, 1);
        drive.slice(1).forEach((next, i) => {
          const isBanned = rules.some((one) => bans(one, drive.slice(0, i + 1), next));
          expect(matcher.bansOn(history, next).length > 0).toBe(isBanned);
          history = matcher.historiesOn(next)[matcher.historyIndexAfter(history, next)];
        });
      }),
      { numRuns: 300 },
    );
  });
});
