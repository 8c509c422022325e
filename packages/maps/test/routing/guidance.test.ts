import { decodePolyline, encodePolyline, KPH_PER_MPH } from '@driver-alert/core';
import { describe, expect, test } from 'vitest';
import {
  drawRoads,
  each,
  mondayAt,
  motorway,
  oneWay,
  primary,
  ramp,
  street,
} from '../support/drawRoads';

const named = (name, tags = street) => ({ ...tags, name });
const ENGLAND = { lat: 52, lng: -1 };

describe('streets', () => {
  test('a road that bends, changes its name or passes side streets needs no step', async () => {
    const map = await drawRoads({
      drawing: `
          X
        A-B-C-D-Z
          Y   |
              E-F`,
      ways: {
        ABC: named('First'),
        CDE: named('Second'),
        EF: named('Second'),
        XBY: named('Cross'),
        DZ: { highway: 'service', service: 'driveway' },
      },
    });
    expect(map.prompts('A', 'F')).toEqual([]);
  });

  test('a corner into another street is a turn, though no car could go elsewhere', async () => {
    const map = await drawRoads({
      drawing: `
        P-B-C
          |
          A`,
      ways: {
        AB: named('Hill Street'),
        BC: named('High Street'),
        PB: named('High Street', { highway: 'pedestrian' }),
      },
    });
    expect(map.prompts('A', 'C')).toEqual(['Turn right onto High Street']);
  });

  test('a turn is called by its angle, onto the name or number on the sign', async () => {
    const map = await drawRoads({
      drawing: `
             L S
                
        A----B---C
          H  
             R`,
      ways: {
        ABC: named('Main Street'),
        BL: { ...street, ref: 'K 12' },
        BS: named('Slant Road'),
        BR: { ...named('Mill Lane'), ref: 'B 3;B 37' },
        BH: street,
      },
    });
    expect(Array.from('LSRH', (end) => map.prompts('A', end))).toEqual([
      ['Turn left onto K 12'],
      ['Bear left onto Slant Road'],
      ['Turn right onto Mill Lane (B 3)'],
      ['Turn sharp right'],
    ]);
  });

  test('where the main road turns off, both ways on are called', async () => {
    const map = await drawRoads({
      drawing: 'A-B-C\n  D',
      ways: { ABD: named('Main Road', primary), BC: named('Farm Lane') },
    });
    expect(map.prompts('A', 'D')).toEqual(['Turn right to stay on Main Road']);
    expect(map.prompts('A', 'C')).toEqual(['Go straight onto Farm Lane']);
  });

  test('steps lie on the line and add up to the route', async () => {
    const map = await drawRoads({
      drawing: 'A-M-B-C\n    D\n    E',
      ways: each('AMBC BDE', street),
      origin: { lat: -33.9, lng: 151.2 },
    });
    const { steps, polyline, distanceM, durationS } = map.best('A', 'E');
    expect(
      steps.map((step) => [step.maneuver, step.pointIndex, Math.round(step.distanceM)]),
    ).toEqual([
      ['depart', 0, 400],
      ['right', 2, 200],
      ['arrive', 4, 0],
    ]);
    expect(distanceM).toBeCloseTo(600, 0);
    expect(steps[0].durationS + steps[1].durationS).toBeCloseTo(durationS, 0);
    expect(polyline).toBe(encodePolyline(decodePolyline(polyline)));
    expect(map.nodesOf({ polyline })).toBe('AMBDE');
  });

  test('the arrival names the side that the destination is on', async () => {
    const map = await drawRoads({ drawing: 'A---B', ways: { AB: street } });
    const arrival = (from, to) => map.best(from, to).steps.at(-1);
    const house = map.near('A', 200, 15);
    expect(arrival('A', house).instruction).toBe('Arrive at your destination, on the left');
    expect(arrival('B', house).maneuver).toBe('arrive_right');
    expect(arrival('A', map.near('B', 30)).maneuver).toBe('arrive');
  });

  test('the lanes of a turn say which to take', async () => {
    const map = await drawRoads({
      drawing: '  L\nA-B-C\n  R',
      ways: {
        AB: { ...oneWay, 'turn:lanes': 'left|left;through|through' },
        ...each('BC LBR', street),
      },
    });
    expect(map.best('A', 'L').steps[1].lanes).toEqual([
      { directions: ['left'], follow: 'left' },
      { directions: ['left', 'straight'], follow: 'left' },
      { directions: ['straight'], follow: null },
    ]);
    expect(map.best('A', 'R').steps[1].lanes).toBeUndefined();
  });
});

describe('a crossing that is drawn as several junctions', () => {
  test('a U-turn across a median is one step, and so is a turn across it', async () => {
    const map = await drawRoads({
      drawing: `
               X
               |
        F------E------D
        A------B------C`,
      ways: { ...each('ABC DEF', named('Broadway', oneWay)), BE: street, EX: named('Oak Street') },
      gridM: 18,
    });
    expect(map.prompts('A', 'F')).toEqual(['Make a U-turn to stay on Broadway']);
    expect(map.prompts('A', 'X')).toEqual(['Turn left onto Oak Street']);
  });

  test('a slip lane is one turn', async () => {
    const map = await drawRoads({
      drawing: `
        A---B-C---D

              E
              F`,
      ways: {
        ABCD: named('Main Road', primary),
        CEF: named('South Road', primary),
        BE: { highway: 'primary_link', oneway: 'yes' },
      },
      gridM: 15,
    });
    expect(map.path('A', 'F')).toBe('ABEF');
    expect(map.prompts('A', 'F')).toEqual(['Turn right onto South Road']);
  });

  test('a staggered crossing is straight on', async () => {
    const map = await drawRoads({
      drawing: `
             X
        A----B
             C----D
             Y`,
      ways: { AB: named('West Street'), XBCY: named('Main Road'), CD: named('East Street') },
      gridM: 10,
    });
    expect(map.prompts('A', 'D')).toEqual(['Go straight onto East Street']);
  });

  test('a way that was mapped twice is no fork', async () => {
    const map = await drawRoads({ drawing: 'A-BC-D', ways: each('ABCD BC', street), gridM: 30 });
    expect(map.prompts('A', 'D')).toEqual([]);
  });
});

describe('motorways', async () => {
  const map = await drawRoads({
    drawing: `
                                      Q
      M------N------O-----------P
      A--B-----C       R---S          U
                           T`,
    ways: {
      MNOP: { ...named('Rhine Valley Motorway', motorway), ref: 'A 5' },
      PQ: { ...motorway, ref: 'A 5' },
      PU: { ...motorway, ref: 'A 67' },
      ABC: primary,
      BN: ramp,
      OR: { ...ramp, destination: 'Heidelberg;Eppelheim', 'destination:ref': 'B 37' },
      RS: { ...ramp, destination: 'Heidelberg' },
      RT: { ...ramp, destination: 'Eppelheim' },
    },
    nodes: { O: { highway: 'motorway_junction', ref: '37' } },
  });

  test('a ramp, a merge, an exit and a fork each say what the sign says', () => {
    const steps = map.best('A', 'T').steps.slice(1, -1);
    expect(steps.map((step) => [step.maneuver, step.instruction])).toEqual([
      ['ramp_left', 'Take the ramp on the left towards A 5'],
      ['merge', 'Merge onto A 5'],
      ['exit_right', 'Take exit 37 towards B 37: Heidelberg, Eppelheim'],
      ['fork_right', 'Keep right towards Eppelheim'],
    ]);
    expect(steps[2]).toMatchObject({ exitNumber: '37', roadName: 'B 37: Heidelberg, Eppelheim' });
  });

  test('ramps pass in silence, but where the motorway divides both branches are called', () => {
    expect(map.prompts('M', 'Q')).toEqual(['Keep left to stay on A 5']);
    expect(map.prompts('M', 'U')).toEqual(['Keep right onto A 67']);
  });
});

describe('roundabouts', () => {
  const roundabout = (ring, arms, origin = undefined) =>
    drawRoads({
      drawing: `
             N

             n
        W---w e---E
             s

             S`,
      ways: {
        [ring]: { ...street, junction: 'roundabout' },
        ...{ Nn: named('North'), Ee: named('East'), Ss: named('South'), Ww: named('West') },
        ...arms,
      },
      gridM: 20,
      origin,
    });
  const exitsFromSouth = (map, ends) =>
    Array.from(ends, (end) => map.best('S', end).steps[1].roundabout);

  test('exits are counted anticlockwise where traffic keeps right', async () => {
    const map = await roundabout('senws', {});
    expect(exitsFromSouth(map, 'ENW')).toEqual([
      { exit: 1, turnDeg: 90 },
      { exit: 2, turnDeg: 0 },
      { exit: 3, turnDeg: -90 },
    ]);
    expect(map.prompts('S', 'W')).toEqual(['At the roundabout, take the 3rd exit onto West']);
    expect(map.best('S', 'W').steps[1]).toMatchObject({ pointIndex: 1, endIndex: 4 });
  });

  test.each([
    ['an entry-only arm', oneWay],
    ['a driveway', { highway: 'service', service: 'driveway' }],
    ['a footpath', { highway: 'footway' }],
  ])('%s is no exit, on either side of the road', async (_, tags) => {
    const right = await roundabout('senws', { Ee: tags });
    expect(exitsFromSouth(right, 'NW').map(({ exit }) => exit)).toEqual([1, 2]);
    const left = await roundabout('swnes', { Ww: tags }, ENGLAND);
    expect(exitsFromSouth(left, 'NE').map(({ exit }) => exit)).toEqual([1, 2]);
  });

  test('a trip may start or end on the circle', async () => {
    const map = await roundabout('senws', {});
    expect(map.prompts(map.near('s', 10, 10), 'W')).toEqual(['Exit the roundabout onto West']);
    expect(map.prompts('S', 'n')).toEqual(['Enter the roundabout']);
  });

  test('a mini-roundabout counts its exits clockwise where traffic keeps left', async () => {
    const map = await drawRoads({
      drawing: ' N\nWOE\n S',
      ways: each('NOS WOE', street),
      nodes: { O: { highway: 'mini_roundabout' } },
      origin: ENGLAND,
    });
    expect(exitsFromSouth(map, 'WNE').map(({ exit }) => exit)).toEqual([1, 2, 3]);
  });
});

describe('speed limits', async () => {
  const limited = (maxspeed, more = {}) => ({ ...primary, maxspeed, ...more });
  const map = await drawRoads({
    drawing: 'A-B-C-D-E-F-G-H',
    ways: {
      ...each('AB BC', limited('55 mph')),
      CD: primary,
      DE: limited('70', { 'maxspeed:backward': '100' }),
      EF: limited('none'),
      FG: limited('DE:urban', { 'maxspeed:conditional': '30 @ (22:00-06:00)' }),
      GH: limited('100', { 'maxspeed:conditional': '80 @ wet' }),
    },
  });
  const limits = (...trip) => map.best(...trip).speedLimits.map(Object.values);

  test('are given where the data has one that is sure, and nowhere else', () => {
    expect(limits('A', 'H')).toEqual([
      [0, 2, 55 * KPH_PER_MPH],
      [3, 4, 70],
      [5, 6, 50],
    ]);
  });

  test("are those of the car's direction", () => {
    expect(limits('E', 'D')).toEqual([[0, 1, 100]]);
  });

  test('are those in force when the car gets there', () => {
    expect(limits('F', 'G', mondayAt('21:59:50'))).toEqual([[0, 1, 50]]);
    expect(limits('A', 'G', mondayAt('21:59:50')).at(-1)).toEqual([5, 6, 30]);
  });
});
