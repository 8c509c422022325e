import { KPH_PER_MPH } from '@driver-alert/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readRoad } from '../../src/graph/road';
import { Access, readAccess, strictestAccess } from '../../src/graph/tags/access';
import { readBarrier } from '../../src/graph/tags/barrier';
import { possibleValues } from '../../src/graph/tags/conditional';
import { fitsCar } from '../../src/graph/tags/dimensions';
import { readDurationS } from '../../src/graph/tags/duration';
import { readMaxspeed } from '../../src/graph/tags/maxspeed';
import { readRestriction } from '../../src/graph/tags/restriction';
import { readSignpost } from '../../src/graph/tags/signs';
import { slowForSurface } from '../../src/graph/tags/surface';
import { isTollPoint, readToll } from '../../src/graph/tags/toll';
import { readTurnLanes } from '../../src/graph/tags/turnLanes';

/** "a=1 & b=2" */
const tagsOf = (text) => Object.fromEntries(text.split(' & ').map((tag) => tag.split(/=(.*)/)));
const holding =
  (...conditions) =>
  (condition) =>
    conditions.includes(condition);

test.each([
  ['access=no', 'closed'],
  ['access=no & motor_vehicle=yes', 'open'],
  ['access=yes & vehicle=no', 'closed'],
  ['vehicle=no & motor_vehicle=no & motorcar=destination', 'destination'],
  ['access=no & bicycle=yes & hgv=yes', 'closed'],
  ['access=private', 'private'],
  ['access=permit', 'private'],
  ['access=customers', 'destination'],
  ['access=permissive', 'open'],
  ['motor_vehicle=agricultural;forestry', 'closed'],
  ['motor_vehicle=agricultural;destination', 'destination'],
  ['access=psv', 'closed'],
  ['access=no & motorcar=unknown', 'closed'],
  ['vehicle:forward=no', 'closed'],
  ['vehicle:backward=no', 'open'],
  ['access:conditional=no @ (weight>7.5)', 'open'],
  ['access:conditional=no @ (7:30-19:00 AND weight>7.5)', 'open'],
  ['access:conditional=no @ (weight>1)', 'closed'],
  ['access:conditional=no @ snow', 'open'],
  ['access=no & access:conditional=yes @ delivery', 'closed'],
  ['motorcar=yes & vehicle:conditional=no @ (7:00-9:00)', 'open'],
  ['vehicle=yes & motorcar:conditional=no @ (7:00-9:00)', 'closed'],
])('access: %s is at worst %s', (tags, access) => {
  const rule = readAccess(tagsOf(tags), 'forward', Access.open);
  expect(strictestAccess([rule], () => null)).toBe(Access[access]);
});

test.each([
  ['highway=residential', 'both'],
  ['highway=residential & oneway=yes', 'forward'],
  ['highway=residential & oneway=1', 'forward'],
  ['highway=residential & oneway=-1', 'backward'],
  ['highway=residential & oneway=alternating', 'both'],
  ['highway=residential & oneway=reversible', 'neither'],
  ['highway=residential & oneway=yes & oneway:bicycle=no', 'forward'],
  ['highway=residential & oneway=yes & oneway:motorcar=no', 'both'],
  ['highway=residential & oneway=no & oneway:motor_vehicle=yes', 'forward'],
  ['highway=residential & junction=roundabout', 'forward'],
  ['highway=residential & junction=circular', 'forward'],
  ['highway=motorway', 'forward'],
  ['highway=motorway & oneway=no', 'both'],
  ['highway=motorway_link', 'both'],
  ['highway=footway & access=yes', 'neither'],
  ['highway=construction', 'neither'],
  ['highway=track', 'neither'],
  ['highway=track & motor_vehicle=yes', 'both'],
  ['highway=pedestrian & motorcar=destination', 'both'],
  ['highway=service & service=emergency_access', 'neither'],
  ['highway=service & area=yes', 'neither'],
  ['highway=primary & smoothness=impassable', 'neither'],
  ['highway=primary & hov=designated', 'neither'],
  ['route=ferry', 'neither'],
  ['route=ferry & motorcar=yes', 'both'],
  ['route=ferry & ferry=primary', 'both'],
  ['route=ferry & motor_vehicle=no', 'neither'],
])('direction: a car may drive %s in %s', (tags, expected) => {
  const { forward, backward } = readRoad(tagsOf(tags), 1000) ?? {};
  expect(['neither', 'forward', 'backward', 'both'][!!forward + 2 * !!backward]).toBe(expected);
});

test.each([
  ['highway=motorway', true],
  ['highway=primary & motorroad=yes', true],
  ['highway=trunk & oneway=yes & maxspeed=90', true],
  ['highway=trunk & oneway=yes & maxspeed=60 mph', true],
  ['highway=trunk & oneway=yes & maxspeed=none', true],
  ['highway=trunk & oneway=yes & maxspeed=55 mph', false],
  ['highway=trunk & oneway=yes', false],
  ['highway=trunk & maxspeed=100', false],
  ['highway=primary & oneway=yes & maxspeed=100', false],
])('highway: %s is one: %s', (tags, isHighway) => {
  expect(readRoad(tagsOf(tags), 1000).forward.isHighway).toBe(isHighway);
});

describe('maxspeed', () => {
  test.each([
    ['maxspeed=50', 50],
    ['maxspeed=50 km/h', 50],
    ['maxspeed=55 mph', 55 * KPH_PER_MPH],
    ['maxspeed=30MPH', 30 * KPH_PER_MPH],
    ['maxspeed=DE:urban', 50],
    ['maxspeed=DE:rural', 100],
    ['maxspeed=DE:zone30', 30],
    ['maxspeed=DE:zone:20', 20],
    ['maxspeed=DE:motorway', 'none'],
    ['maxspeed=RU:urban', 60],
    ['maxspeed=GB:nsl_single', 60 * KPH_PER_MPH],
    ['maxspeed=GB:zone20', 20 * KPH_PER_MPH],
    ['maxspeed=XX:urban', null],
    ['maxspeed=none', 'none'],
    ['maxspeed=walk', null],
    ['maxspeed=signals', null],
    ['maxspeed=50;70', null],
    ['maxspeed=fast', null],
    ['maxspeed=0', null],
    ['maxspeed=-30', null],
    ['maxspeed=500', null],
    ['maxspeed:type=GB:nsl_dual', 70 * KPH_PER_MPH],
    ['zone:maxspeed=DE:30', 30],
    ['maxspeed=signals & source:maxspeed=DE:urban', null],
    ['maxspeed=70 & maxspeed:forward=50', 50],
    ['maxspeed=70 & maxspeed:backward=50', 70],
    ['maxspeed=70 & maxspeed:hgv=50', 70],
    ['highway=residential', null],
  ])('%s gives %s', (tags, limit) => {
    expect(readMaxspeed(tagsOf(tags), 'forward').usual).toBe(limit);
  });

  test.each([
    ['30 @ (22:00-06:00)', holding(), [50]],
    ['30 @ (22:00-06:00)', holding('22:00-06:00'), [30]],
    ['30@22:00-06:00', holding('22:00-06:00'), [30]],
    ['30 @ (Mo 7:00-9:00; Tu 8:00-9:00)', holding('Mo 7:00-9:00; Tu 8:00-9:00'), [30]],
    ['40 @ Mo; 30 @ 7:00-9:00', holding('Mo', '7:00-9:00'), [30]],
    ['30 @ (Mo AND 7:00-9:00)', holding('Mo'), [50]],
    ['30 @ wet', () => null, [30, 50]],
    ['30 @ (weight>7.5)', () => null, [50]],
    ['30 @ trailer', () => null, [50]],
    ['rubbish', () => null, [50]],
  ])('50, but %s (case %#)', (conditional, clock, limits) => {
    const tags = { maxspeed: '50', 'maxspeed:conditional': conditional };
    expect(possibleValues(readMaxspeed(tags, 'forward'), clock)).toEqual(limits);
  });
});

test.each([
  ['barrier=bollard', 'closed'],
  ['barrier=shrub', 'closed'],
  ['barrier=bollard & motor_vehicle=yes', 'open'],
  ['barrier=gate', 'open'],
  ['barrier=lift_gate & access=private', 'private'],
  ['barrier=gate & locked=yes', 'private'],
  ['barrier=gate & access=no & foot=yes', 'closed'],
  ['barrier=cattle_grid', 'open'],
  ['barrier=toll_booth', 'open'],
  ['barrier=kerb', 'open'],
  ['barrier=kerb & kerb=raised', 'closed'],
  ['barrier=height_restrictor & maxheight=2.1', 'open'],
  ['barrier=height_restrictor & maxheight=1.4', 'closed'],
  ['highway=crossing & access=no', 'open'],
])('barrier: %s is %s', (tags, access) => {
  expect(readBarrier(tagsOf(tags)).usual).toBe(Access[access]);
});

test.each([
  ['maxheight=3.5', true],
  ['maxheight=default', true],
  ['maxheight=1,5 m', false],
  [`maxwidth=6'6"`, true],
  [`maxwidth=5'`, false],
  ['maxweight=3.5', true],
  ['maxweight=900 kg', false],
])('dimensions: a car fits %s: %s', (tags, fits) => {
  expect(fitsCar(tagsOf(tags))).toBe(fits);
});

test.each([
  ['toll=yes', true],
  ['toll=no', false],
  ['toll:hgv=yes & toll:N3=yes', false],
  ['toll=yes & toll:motorcar=no', false],
  ['toll:backward=yes', false],
  ['toll:conditional=yes @ (Mo-Fr)', true],
  ['barrier=toll_booth', true],
  ['highway=toll_gantry', true],
  ['highway=toll_gantry & toll:hgv=yes', false],
])('toll: %s charges a car: %s', (text, charges) => {
  const tags = tagsOf(text);
  expect(readToll(tags, 'forward') || isTollPoint(tags)).toBe(charges);
});

test.each([
  ['surface=asphalt', 60],
  ['surface=sett', 38],
  ['surface=gravel', 24],
  ['surface=asphalt & smoothness=very_horrible', 8],
])('surface: %s turns 60 km/h into %d', (tags, kph) => {
  expect(slowForSurface(tagsOf(tags), 60)).toBe(kph);
});

test.each([
  ['20', 1200],
  ['01:10', 4200],
  ['00:07:30', 450],
  ['PT1H5M', 3900],
  ['a while', null],
  ['Perhaps', null],
  [undefined, null],
])('duration: %s is %s seconds', (duration, seconds) => {
  expect(readDurationS({ duration })).toBe(seconds);
});

test.each([
  ['restriction=no_left_turn', ['no']],
  ['restriction=only_straight_on', ['only']],
  ['restriction=no_entry', ['no']],
  ['restriction=no_right_turn_on_red', null],
  ['restriction=give_way', null],
  ['restriction=no_left_turn & except=psv;bicycle', ['no']],
  ['restriction=no_left_turn & except=psv; motorcar', null],
  ['restriction:motorcar=no_left_turn', ['no']],
  ['restriction:hgv=no_left_turn', null],
  ['type=restriction:hgv & restriction=no_left_turn', null],
  ['type=restriction:motorcar & restriction=no_left_turn', ['no']],
  ['restriction:conditional=no_left_turn @ (Mo-Fr 07:00-09:00)', ['no', 'none']],
  ['restriction:conditional=no_left_turn @ (length>6)', null],
  ['restriction=no_left_turn & restriction:conditional=none @ Su', ['none', 'no']],
])('restriction: %s is %j to a car', (tags, kinds) => {
  const kind = readRestriction({ type: 'restriction', ...tagsOf(tags) });
  expect(kind && possibleValues(kind, () => null)).toEqual(kinds);
});

test.each([
  ['destination=Frankfurt', true, 'Frankfurt'],
  [
    'destination=Frankfurt; Darmstadt;Mainz & destination:ref=A 5;A 67',
    true,
    'A 5: Frankfurt, Darmstadt',
  ],
  ['destination:street=Main Street', true, 'Main Street'],
  ['destination=Frankfurt', false, undefined],
  ['destination:forward=Basel & destination:backward=Frankfurt', false, 'Basel'],
])('signpost: %s (one-way: %s) reads %s', (tags, isOneWay, text) => {
  expect(readSignpost(tagsOf(tags), 'forward', isOneWay)).toBe(text);
});

test.each([
  ['turn:lanes=left|through;right', true, [['left'], ['straight', 'right']]],
  ['turn:lanes=reverse||merge_to_left', true, [['uturn'], ['straight'], ['straight']]],
  ['turn:lanes=left|right', false, undefined],
  ['turn:lanes:forward=left|none', false, [['left'], ['straight']]],
])('lanes: %s (one-way: %s)', (tags, isOneWay, lanes) => {
  expect(readTurnLanes(tagsOf(tags), 'forward', isOneWay)).toEqual(lanes);
});

test('whatever its tags hold, a road has a speed that a car can drive', () => {
  const keys = ['maxspeed', 'access', 'oneway', 'toll', 'maxheight', 'duration', 'turn:lanes'];
  const key = fc.constantFrom(...keys, ...keys.map((name) => `${name}:conditional`));
  const unit = fc.constantFrom(...'0 5 no @ ( ) ; : - mph weight> P constructor'.split(' '), ' ');
  const kind = fc.constantFrom({ highway: 'primary' }, { route: 'ferry', motorcar: 'yes' });
  fc.assert(
    fc.property(kind, fc.dictionary(key, fc.string({ unit })), (base, tags) => {
      const speedKph = readRoad({ ...base, ...tags }, 1000)?.forward?.speedKph ?? 1;
      return speedKph > 0 && Number.isFinite(speedKph);
    }),
  );
});
