import { describe, expect, test } from 'vitest';
import { drawRoads, each, mondayAt, motorway, primary, ramp, street } from '../support/drawRoads';

/** From A to D, the short way leads through the way and the node under test. */
const shortcut = (wayTags, nodeTags = undefined) =>
  drawRoads({
    drawing: `
      A-B-M-C-D
        |   |
        |   |
        E---F`,
    ways: { ...each('AB CD BEFC', street), BMC: { ...street, ...wayTags } },
    nodes: { M: nodeTags },
  });

describe('access', () => {
  test('a one-way street is driven one way', async () => {
    const map = await shortcut({ oneway: '-1' });
    expect([map.path('A', 'D'), map.path('D', 'A')]).toEqual(['ABEFCD', 'DCMBA']);
  });

  test.each(['destination', 'private'])(
    'a %s road serves only the ends of a trip',
    async (access) => {
      const map = await shortcut({ access });
      expect(map.ask('A', 'D', { alternatives: 3 }).routes.map(map.nodesOf)).toEqual(['ABEFCD']);
      expect([map.path('A', 'M'), map.path('M', 'D')]).toEqual(['ABM', 'MCD']);
      expect(map.best('A', 'M').durationS).toBeLessThan(60);
    },
  );

  test('a bollard stops through traffic, and can be reached from either side', async () => {
    const map = await shortcut({}, { barrier: 'bollard' });
    expect(map.path('A', 'D')).toBe('ABEFCD');
    expect([map.path('A', 'M'), map.path('D', 'M')]).toEqual(['ABM', 'DCM']);
    expect(map.path('A', map.near('M', 20))).toBe('ABEFC');
  });

  test('a road that closes at some hours is left out in those', async () => {
    const map = await shortcut({ 'motor_vehicle:conditional': 'no @ (08:00-20:00)' });
    expect(map.path('A', 'D', mondayAt('12:00'))).toBe('ABEFCD');
    expect(map.path('A', 'D', mondayAt('21:00'))).toBe('ABMCD');
    expect(map.path('E', map.near('B', 30), mondayAt('12:00'))).toBe('EB');
  });

  test('a reversible road runs the way that its hours say, and is shut between them', async () => {
    const conditional = 'yes @ (06:00-11:00); -1 @ (14:00-20:00)';
    const map = await shortcut({ oneway: 'reversible', 'oneway:conditional': conditional });
    const both = (time) => [map.path('A', 'D', mondayAt(time)), map.path('D', 'A', mondayAt(time))];
    expect(both('08:00')).toEqual(['ABMCD', 'DCFEBA']);
    expect(both('12:00')).toEqual(['ABEFCD', 'DCFEBA']);
    expect(both('17:00')).toEqual(['ABEFCD', 'DCMBA']);
  });

  test('a private gate lets a trip into the estate behind it', async () => {
    const map = await drawRoads({
      drawing: 'A---------B-G-C',
      ways: each('AB BGC', street),
      nodes: { G: { barrier: 'gate', access: 'private' } },
    });
    expect([map.path('A', 'C'), map.path('C', 'A')]).toEqual(['ABGC', 'CGBA']);
  });

  test('a private road is no way from one town to another, even as the only one', async () => {
    const map = await drawRoads({
      drawing: 'A----B--C----D',
      ways: { ...each('AB CD', street), BC: { ...street, access: 'private' } },
    });
    expect(map.path('A', 'D')).toBe('no_route');
  });

  test('a ferry takes its stated time and the wait to board', async () => {
    const map = await drawRoads({
      drawing: 'A-B------C-D',
      ways: {
        ...each('AB CD', street),
        BC: { route: 'ferry', motorcar: 'yes', duration: '00:20', name: 'Rhine Ferry' },
      },
    });
    expect(map.best('A', 'D').hasFerry).toBe(true);
    expect(map.best('A', 'D').durationS / 60).toBeCloseTo(31, 0);
    expect(map.prompts('A', 'D')).toEqual(['Take the ferry (Rhine Ferry)', 'Go straight']);
  });
});

describe('the time of arrival', () => {
  const timeS = async (...tags) => (await shortcut(...tags)).travelTimeS('A', 'D');

  test('counts signals that face the car, and rough surfaces', async () => {
    const plainS = await timeS({});
    const signal = { highway: 'traffic_signals' };
    expect(await timeS({}, signal)).toBeGreaterThan(plainS);
    expect(await timeS({}, { ...signal, 'traffic_signals:direction': 'backward' })).toBe(plainS);
    expect(await timeS({ surface: 'gravel' })).toBeGreaterThan(plainS);
  });

  test.each([
    ['Germany', undefined, 'SRL'],
    ['England', { lat: 52, lng: -1 }, 'SLR'],
  ])('counts turns, and most those across the oncoming lane, in %s', async (_, origin, order) => {
    const map = await drawRoads({ drawing: ' L\nABS\n R', ways: each('ABS LBR', street), origin });
    const [straightS, nearS, acrossS] = Array.from(order, (end) => map.travelTimeS('A', end));
    expect(nearS).toBeGreaterThan(straightS + 1);
    expect(acrossS).toBeGreaterThan(nearS + 1);
  });
});

describe('avoiding tolls', () => {
  test.each([
    ['road', { toll: 'yes' }, undefined],
    ['booth', {}, { barrier: 'toll_booth' }],
  ])('a toll %s is flagged, and driven round on request', async (_, wayTags, nodeTags) => {
    const map = await shortcut(wayTags, nodeTags);
    expect(map.best('A', 'D').hasTolls).toBe(true);
    expect(map.best('A', 'B').hasTolls).toBe(false);
    const { routes } = map.ask('A', 'D', { avoidTolls: true, alternatives: 3 });
    expect(routes.map((route) => [map.nodesOf(route), route.hasTolls])).toEqual([
      ['ABEFCD', false],
    ]);
  });

  test("a car park's booth is no toll", async () => {
    const map = await drawRoads({
      drawing: 'A---B-C---D',
      ways: { AB: street, BCD: { highway: 'service', service: 'driveway' } },
      nodes: { C: { barrier: 'toll_booth' } },
    });
    const route = map.best('A', 'D', { avoidTolls: true });
    expect([map.nodesOf(route), route.hasTolls]).toEqual(['ABCD', false]);
  });

  test('with no free way there is no route: not to the toll road, nor round it over private land', async () => {
    const map = await drawRoads({
      drawing: `
        A-------B--C-D
                E--F`,
      ways: {
        ...each('AB CD', street),
        BC: { ...primary, toll: 'yes' },
        BEFC: { ...street, access: 'private' },
      },
    });
    expect(map.path('A', 'D', { avoidTolls: true })).toBe('no_route');
    expect(map.path('A', map.near('B', 60), { avoidTolls: true })).toBe('no_route');
    expect(map.path('A', 'D', { avoidTolls: true, isReroute: true })).toBe('no_route');
  });
});

describe('avoiding highways', async () => {
  const map = await drawRoads({
    drawing: `
      M--N---------O---------P--Q
      A-B-----------C---------D-E`,
    ways: { MNOPQ: motorway, ...each('BN OC PD', ramp), ABCDE: street },
  });
  const avoid = { avoidHighways: true };
  const onMotorway = { ...map.near('N', 200), headingDeg: 90 };

  test('a route keeps off the motorway and its ramps', () => {
    expect(map.path('A', 'E')).toBe('ABNOPDE');
    expect(map.best('A', 'E').hasHighways).toBe(true);
    expect(map.path('A', 'E', avoid)).toBe('ABCDE');
    expect(map.best('A', 'E', avoid).hasHighways).toBe(false);
  });

  test('a ramp that leads only to a highway is one, and a ramp that leads off is not', () => {
    expect(map.best('A', map.near('B', 70, 70)).hasHighways).toBe(true);
    expect(map.path(map.near('O', 30, -30), 'E', avoid)).toBe('CDE');
  });

  test('only a reroute may start on one, and it takes the first way off', () => {
    expect(map.path(onMotorway, 'E', avoid)).toBe('no_route');
    const { routes } = map.ask(onMotorway, 'E', { ...avoid, isReroute: true, alternatives: 3 });
    expect(routes.map(map.nodesOf)).toEqual(['OCDE']);
  });

  test('a house that is nearer to the motorway than to its street is still reached', () => {
    expect(map.path('A', map.near('N', 500, -35), avoid)).toBe('AB');
  });
});
