import { distanceBetweenM } from '@driver-alert/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listedFilterOf } from '../../src';
import { drawPlaces } from './drawPlaces';

const road = (name, tags?) => ({ highway: 'residential', name, ...tags });
const house = (number, street, tags?) => ({
  'addr:housenumber': number,
  'addr:street': street,
  ...tags,
});

const newport = await drawPlaces({
  origin: { lat: 51.59, lng: -3 },
  gridM: 200,
  drawing: `
    A-1-2-B-3-C                             K-4-L
    f   T   g                                 V
    D---E   F---G   H---I                     h
    m   p   w   s   u   x
    M---N   O---P   Q-R
                    |
                    S`,
  ways: {
    ABC: road('Main Street', { ref: 'B 4591' }),
    KL: road('Main Street'),
    DE: road("Saint John's Road"),
    FG: road('St. Mary Street'),
    HI: road('West 5th Avenue'),
    MN: road('Avenida 18 de Julio'),
    OP: road('Mainwaring Close'),
    QRSQ: {},
  },
  nodes: {
    T: { place: 'town', name: 'Newport' },
    V: { place: 'village', name: 'Magor' },
    1: house('12', 'Main Street', { 'addr:postcode': 'NP20 1AA' }),
    2: house('14A;16', 'MAIN STREET'),
    3: house('120', 'Main Street'),
    4: house('12', 'Main Street'),
    m: house('1234', 'Avenida 18 de Julio'),
    x: { 'addr:housenumber': '7' },
    f: { amenity: 'fuel', name: 'Shell' },
    g: { amenity: 'fuel' },
    h: { amenity: 'fuel', name: 'Magor Services', brand: 'Shell' },
    p: { amenity: 'restaurant', name: 'Café São João', cuisine: 'pizza' },
    w: { shop: 'supermarket', name: 'Walmart', opening_hours: '08:00-20:00; PH off' },
    s: { leisure: 'park', name: 'Gas Works Park' },
    u: { amenity: 'fuel', access: 'private' },
  },
  relations: [
    {
      tags: { type: 'multipolygon', amenity: 'hospital', name: 'Royal Gwent' },
      members: { outer: 'QRSQ' },
    },
    { tags: { type: 'associatedStreet', name: 'West 5th Avenue' }, members: { house: 'x' } },
  ],
});
const { at } = newport;
const search = (query, from = 'A', listed?) => newport.places.search(query, at(from), 0, listed);
const names = (...args) => search(...args).map(({ name }) => name);

describe('what is found', () => {
  test.each([
    ['st johns rd', "Saint John's Road"],
    ['  SAINT  JOHN’S ROAD. ', "Saint John's Road"],
    ['saint mary st', 'St. Mary Street'],
    ['w fifth ave', 'West 5th Avenue'],
    ['west 5 avenue', 'West 5th Avenue'],
    ['west 5ht avenue', 'West 5th Avenue'],
    ['cafe sao joao', 'Café São João'],
    ['royal gw', 'Royal Gwent'],
    ['the royal gwent hospital', 'Royal Gwent'],
    ['wal mart', 'Walmart'],
    ['mainstreet', 'Main Street'],
    ['b4591', 'Main Street'],
    ['12 main', '12 Main Street'],
    ['main st 12', '12 Main Street'],
    ['14 a main st', '14A Main Street'],
    ['14 main st', '14A Main Street'],
    ['16 main', '16 Main Street'],
    ['7 west 5th', '7 West 5th Avenue'],
    ['18 de julio 1234', '1234 Avenida 18 de Julio'],
    ['18 de julio', 'Avenida 18 de Julio'],
    ['12 Main Street, Newport NP20 1AA, Wales, United Kingdom', '12 Main Street'],
    ['np201aa', 'NP20 1AA'],
    ['magor', 'Magor'],
    ['pizza', 'Café São João'],
    ['groceries near me', 'Walmart'],
    ['gas works', 'Gas Works Park'],
    ['petrol in magor', 'Magor Services'],
  ])('"%s" finds %s first', (query, name) => {
    expect(names(query)[0]).toBe(name);
  });

  test('German street names are found joined, apart, shortened and with either kind of umlaut', async () => {
    const { places, at } = await drawPlaces({
      drawing: 'A-1-B-C-D',
      ways: { AB: road('Hauptstraße'), BC: road('Berliner Straße'), CD: road('Mühlweg') },
      nodes: { 1: house('5', 'Hauptstraße') },
    });
    const first = (query) => places.search(query, at('A'), 0)[0]?.name;
    for (const query of ['hauptstr 5', 'Hauptstr. 5', 'haupt strasse 5', 'hauptstr5']) {
      expect(first(query), query).toBe('Hauptstraße 5');
    }
    expect(['berlinerstr', 'muehlweg', 'muhlweg'].map(first)).toEqual([
      'Berliner Straße',
      'Mühlweg',
      'Mühlweg',
    ]);
  });

  test('any one wrong, missing, extra or swapped letter is forgiven', () => {
    const word = 'mainwaring';
    for (let i = 0; i < word.length - 1; i++) {
      for (const slip of [
        `x${word[i + 1]}`,
        word[i + 1],
        `x${word[i]}${word[i + 1]}`,
        word[i + 1] + word[i],
      ]) {
        const query = `${word.slice(0, i)}${slip}${word.slice(i + 2)} close`;
        expect(names(query), query).toContain('Mainwaring Close');
      }
    }
  });

  test('a place stays in the results at every keystroke', () => {
    const typed = "saint john's road";
    for (let length = 2; length <= typed.length; length++) {
      expect(names(typed.slice(0, length)), typed.slice(0, length)).toContain("Saint John's Road");
    }
  });

  test('a house that the map lacks is not invented: its street is offered, by the nearest number', () => {
    expect(search('118 main street')[0]).toMatchObject({
      name: 'Main Street',
      detail: 'Near number 120, Newport',
      ...at('3'),
    });
  });

  test('nonsense, and a street with another number, find nothing', () => {
    expect(
      ['xyzzy', '"', '* OR (', 'qqq zzz', 'west 6th avenue'].flatMap((query) => search(query)),
    ).toEqual([]);
  });

  test('any text at all gets an answer', () => {
    const word = fc.constantFrom(
      '12',
      'a',
      'the',
      'of',
      'main',
      'gas',
      'NEAR',
      'AND',
      '"',
      'ß',
      '½',
      '東',
      'near me',
    );
    const query = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.array(word).map((words) => words.join(' ')),
    );
    fc.assert(
      fc.property(query, (text) => search(text).length <= 10),
      { numRuns: 150 },
    );
  });
});

describe('intersections', async () => {
  const { places, at } = await drawPlaces({
    drawing: `
        E   G   I     K
      A1B---C-------D r
        F m H   J    q s-L
      T     N-O       t`,
    gridM: 30,
    ways: {
      ABCDq: road('Main Street'),
      EBF: road('2nd Avenue'),
      GCHN: road('Avenida 18 de Julio'),
      NO: road('Isla de Flores'),
      IJ: road('Flyover Road', { bridge: 'yes' }),
      qtsrq: road(undefined, { junction: 'roundabout' }),
      rK: road('Treinta y Tres'),
      sL: road('Conde Road'),
    },
    nodes: {
      T: { place: 'town', name: 'Newport' },
      1: house('12', 'Main Street'),
      m: { shop: 'clothes', name: 'Main & Company' },
    },
  });
  const find = (query) => places.search(query, at('A'), 0);

  test.each([
    ['Main St & 2nd Ave', 'Main Street & 2nd Avenue', 'B'],
    ['main and second', 'Main Street & 2nd Avenue', 'B'],
    ['2 at main, newport', '2nd Avenue & Main Street', 'B'],
    ['the corner of mian street and 2nd', 'Main Street & 2nd Avenue', 'B'],
    ['Main & 2nd, Newport, Wales', 'Main Street & 2nd Avenue', 'B'],
    ['main/2nd', 'Main Street & 2nd Avenue', 'B'],
    ['18 y Main', 'Avenida 18 de Julio & Main Street', 'C'],
    ['Main esq. 18 de Jul', 'Main Street & Avenida 18 de Julio', 'C'],
    ['main esquina con 18', 'Main Street & Avenida 18 de Julio', 'C'],
    ['18 de julio e isla de flores', 'Avenida 18 de Julio & Isla de Flores', 'N'],
    ['treinta y tres y main', 'Treinta y Tres & Main Street', 'r'],
    ['main and con', 'Main Street & Conde Road', 'q'],
  ])('"%s" finds %s first', (query, name, node) => {
    const [place] = find(query);
    expect(place).toMatchObject({ name, category: 'intersection', detail: 'Newport' });
    expect(distanceBetweenM(place, at(node))).toBeLessThan(1);
  });

  test.each(['main & flyover', '2nd and 18 de julio', 'main and main'])('"%s" is none', (query) => {
    expect(find(query).map(({ category }) => category)).not.toContain('intersection');
  });

  test('a shop with "and" in its name, and a house with its corner, are still found', () => {
    expect(find('main and company')[0].name).toBe('Main & Company');
    expect(find('Main 12 esq. 2nd')[0]).toMatchObject({ category: 'address', ...at('1') });
  });

  test('streets that meet twice give one row, at the nearer corner', async () => {
    const { places, at } = await drawPlaces({
      drawing: `
        A-B---C-D
          E---F`,
      gridM: 60,
      ways: { ABCD: road('Stow Hill'), BEFC: road('Clifton Road') },
    });
    const from = (node) => places.search('stow hill & clifton road', at(node), 0);
    expect([from('B'), from('C')]).toMatchObject([[{ distanceM: 0 }], [{ distanceM: 0 }]]);
  });
});

describe('motorway junctions', async () => {
  const exit = (ref, name?) => ({ highway: 'motorway_junction', ref, name });
  const link = { highway: 'motorway_link' };
  const draw = (ref, origin) =>
    drawPlaces({
      origin,
      gridM: 200,
      drawing: `
            a b       c   d
        A-B---------C---D-E
        F---------G-------H
              f e`,
      ways: {
        ABCDE: { highway: 'motorway', ref },
        HGF: { highway: 'motorway', ref },
        Cc: { highway: 'motorway', ref: 'A48(M)' },
        Bab: link,
        Gef: link,
        Dd: link,
      },
      nodes: {
        B: exit('27', 'High Cross'),
        G: exit('27', 'High Cross'),
        C: exit('28A-B'),
        D: exit(undefined, 'Castleton'),
      },
    });
  const maps = {
    Wales: await draw('M4', { lat: 51.59, lng: -3 }),
    Maryland: await draw('I 95', { lat: 39.3, lng: -76.6 }),
  };
  const find = ({ places, at }, query, from = 'A') => places.search(query, at(from), 0);

  test.each([
    ['Wales', 'M4 Junction 27', 'M4 J27, m4 j 27, M4 junction 27, jct 27, junction 27 of the M4'],
    ['Wales', 'M4 Junction 27', 'm4 exit 27, high cross, High Cross interchange, J27 High Cross'],
    ['Wales', 'M4 Junction 28A/28B', 'M4 J28, j28b'],
    ['Maryland', 'I 95 Exit 27', 'I-95 exit 27, i95 exit 27, interstate 95 exit 27, exit 27'],
    ['Maryland', 'I 95 Exit 27', 'I-95 north exit 27, exit 27 on I-95'],
    ['Maryland', 'I 95 Exit Castleton', 'castleton, the Castleton exit, salida Castleton'],
  ])('in %s, %s is found by: %s', (map, name, queries) => {
    for (const query of queries.split(', '))
      expect(find(maps[map], query)[0]?.name, query).toBe(name);
  });

  test('a junction is one row, on the slip road of the nearer carriageway', () => {
    expect(find(maps.Wales, 'M4 J27', 'A')).toMatchObject([maps.Wales.at('a')]);
    expect(find(maps.Wales, 'M4 J27', 'H')).toMatchObject([maps.Wales.at('e')]);
  });

  test('the road comes before its junctions', () => {
    expect(find(maps.Wales, 'M4')[0].name).toBe('M4');
  });
});

test('British hours that mention bank holidays are understood', () => {
  const openOn = (day) =>
    newport.places.search('walmart', at('A'), Date.parse(`${day}T12:00Z`))[0].openNow;
  expect(['2030-12-23', '2030-12-25'].map(openOn)).toEqual([true, false]);
});

describe('the order', () => {
  test('of two namesakes the nearer comes first, each with its town and distance', () => {
    expect(search('12 main street').slice(0, 2)).toMatchObject([
      { ...at('1'), detail: 'Newport', distanceM: Math.round(distanceBetweenM(at('A'), at('1'))) },
      { ...at('4'), detail: 'Magor' },
    ]);
    expect(search('12 main street', 'K')[0].detail).toBe('Magor');
  });

  test('naming the town outweighs nearness', () => {
    expect(search('12 main street magor')[0]).toMatchObject(at('4'));
  });

  test('"gas" lists the public stations by distance, also one with no name', () => {
    expect(search('gas').filter(({ category }) => category === 'fuel')).toMatchObject([
      { name: 'Shell' },
      { name: 'Gas station' },
      { name: 'Magor Services' },
    ]);
    expect(names('gas')[0]).toBe('Shell');
  });
});

describe('listed businesses', () => {
  const listed = (name, node, category = 'food_truck') => ({
    id: `id of ${name}`,
    name,
    category,
    address: '',
    openNow: true,
    ...at(node),
  });

  test('are ranked among the places of the map by the same rule', () => {
    const trucks = [listed('Shelly Tacos', 'D')];
    expect(names('shell', 'A', trucks)[0]).toBe('Shell');
    expect(names('food', 'A', trucks)).toEqual(['Shelly Tacos', 'Café São João']);
    expect(search('shely tacos', 'A', trucks)[0]).toMatchObject({
      businessId: 'id of Shelly Tacos',
      openNow: true,
    });
  });

  test('take the place of the same shop on the map', () => {
    expect(search('walmart', 'A', [listed('WALMART', 'w', 'shop')])).toMatchObject([
      { name: 'WALMART' },
    ]);
  });

  test('are fetched by fragments that survive a typo', () => {
    for (const query of ['xacos', 'tcaos', 'tacox', 'taos', 'TÁCOS']) {
      expect(
        listedFilterOf(query).fragments.some((part) => 'tacos'.includes(part)),
        query,
      ).toBe(true);
    }
    expect(listedFilterOf('food trucks').categories).toEqual(['food_truck']);
  });
});

describe('pasted coordinates', () => {
  test.each([
    '-34.9, -56.25',
    '(-34.90 -56.250)',
    '−34,9; −56,25',
    '34.9S 56.25W',
    `34°54'00.0"S 56°15'00.0"W`,
    'S 34° 54.000 W 56° 15.000',
    'geo:-34.9,-56.25?z=3',
    'https://www.openstreetmap.org/#map=17/-34.9/-56.25',
    'https://www.google.com/maps/place/X/@-34.8,-56.1,17z/data=!3d-34.9!4d-56.25',
  ])('%s is that point', (query) => {
    expect(search(query)).toMatchObject([{ category: 'coordinates', lat: -34.9, lng: -56.25 }]);
  });

  test.each(['12 34', '4000-123', '50 N 100 W', '95.1, 10.2', '1.5 main st 2.5'])(
    '%s is no point',
    (query) => {
      expect(search(query).map(({ category }) => category)).not.toContain('coordinates');
    },
  );
});
