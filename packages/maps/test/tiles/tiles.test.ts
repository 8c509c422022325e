import { distanceBetweenM } from '@driver-alert/core';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildingDrawing } from '../../src/tiles/buildings';
import { joinLines } from '../../src/tiles/joinLines';
import { openTiles } from '../../src/tiles/tiles';
import { drawMap } from '../support/drawMap';
import { areasOver, featuresAt } from '../support/readTiles';

const STREET = { highway: 'residential' };

async function drawTiles(sketch) {
  const { dir, at, manifest } = await drawMap({ gridM: 10, ...sketch });
  const tiles = openTiles(dir);
  onTestFinished(tiles.close);
  const features = (layer, zoom) => featuresAt(tiles, layer, at('A'), zoom);
  const nodeAt = ([lng, lat]) =>
    sketch.drawing.match(/\w/g).find((node) => distanceBetweenM(at(node), { lat, lng }) < 0.3);
  return {
    tiles,
    at,
    manifest,
    features,
    properties: (layer, zoom) => features(layer, zoom).map(({ properties }) => properties),
    /** Each line of a layer, spelled by the nodes that it passes within 30 cm. */
    lines: (layer) =>
      features(layer).map(({ geometry }) => geometry.coordinates.map(nodeAt).join('')),
    over: (layer, node) => areasOver(tiles, layer, at(node)),
  };
}

describe('roads', () => {
  test('the lesser a road, the closer the zoom at which it appears', async () => {
    const { properties } = await drawTiles({
      drawing: 'A---B---C---D',
      ways: { AB: { highway: 'motorway' }, BC: STREET, CD: { highway: 'service' } },
    });
    const kindsAt = (zoom) =>
      properties('roads', zoom)
        .map(({ kind }) => kind)
        .sort();
    expect(kindsAt(9)).toEqual(['motorway']);
    expect(kindsAt(12)).toEqual(['motorway', 'street']);
    expect(kindsAt(14)).toEqual(['motorway', 'service', 'street']);
  });

  test('a name and a number run on unbroken over bridges and through tunnels', async () => {
    const road = { highway: 'primary', name: 'Rúa Ελλάδα', ref: 'N 1; E 70' };
    const { lines, properties } = await drawTiles({
      drawing: 'A-B-C-D',
      ways: { AB: road, CB: { ...road, bridge: 'yes' }, CD: { ...road, tunnel: 'yes' } },
    });
    expect(properties('roads').map(({ level }) => level)).toEqual([0, 1, -1]);
    expect(lines('road_names')).toEqual(['AD']);
    expect(properties('road_names')).toEqual([{ kind: 'primary', name: 'Rúa Ελλάδα' }]);
    expect(properties('road_refs')).toEqual([{ kind: 'primary', ref: 'N 1' }]);
  });

  test('a one-way street runs the way that its traffic does', async () => {
    const { lines } = await drawTiles({
      drawing: 'A-B-C-D',
      ways: {
        AB: { ...STREET, oneway: 'yes' },
        CB: { ...STREET, oneway: '-1' },
        DC: { ...STREET, oneway: 'yes' },
      },
    });
    expect(lines('roads')).toEqual(['ABC', 'DC']);
  });

  test.each([
    [{ junction: 'roundabout' }, true],
    [{ oneway: 'reverse' }, true],
    [{ oneway: 'yes', 'oneway:conditional': '-1 @ (16:00-19:00)' }, undefined],
  ])(
    'a road with %o has arrows where the router finds it one-way at all hours',
    async (tags, oneway) => {
      const { properties } = await drawTiles({
        drawing: 'A-B',
        ways: { AB: { ...STREET, ...tags } },
      });
      expect(properties('roads')).toEqual([{ kind: 'street', level: 0, oneway }]);
    },
  );

  test('an exit shows its number', async () => {
    const nodes = { A: { highway: 'motorway_junction', ref: '26;27', name: 'Malpas' } };
    const { properties } = await drawTiles({ drawing: 'A-B', ways: { AB: STREET }, nodes });
    expect(properties('exits')).toEqual([{ ref: '26' }]);
  });

  test('no road is drawn across the nodes that were cut off', async () => {
    const { lines } = await drawTiles({ drawing: 'A-B C-D', ways: { ABxCD: STREET } });
    expect(lines('roads')).toEqual(['AB', 'CD']);
  });

  test('a road is in each tile that it crosses, also where it has no node', async () => {
    const { properties } = await drawTiles({ drawing: 'R-A-S', gridM: 5000, ways: { RS: STREET } });
    expect(properties('roads')).toEqual([{ kind: 'street', level: 0 }]);
  });

  test('joining lines loses no segment, and turns none of a one-way round', () => {
    const line = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 2, maxLength: 4 });
    fc.assert(
      fc.property(fc.array(line), fc.boolean(), (lines, keepDirection) => {
        const segmentsOf = (all) =>
          all
            .flatMap((points) => points.slice(1).map((point, i) => [points[i], point]))
            .map((ends) => String(keepDirection ? ends : ends.sort()))
            .sort();
        expect(segmentsOf(joinLines(lines, keepDirection))).toEqual(segmentsOf(lines));
      }),
    );
  });
});

describe('buildings', () => {
  test.each([
    [{ height: '21' }, { heightM: 21 }],
    [{ height: '20,5 m' }, { heightM: 21 }],
    [{ height: '100 ft' }, { heightM: 31 }],
    [{ height: `100'6"` }, { heightM: 31 }],
    [{ height: 'tall', 'building:levels': '10' }, { heightM: 32 }],
    [{ height: '99999' }, { heightM: 8 }],
    [{ building: 'garage' }, { heightM: 3 }],
    [{ building: 'roof' }, { heightM: 5, baseM: 4 }],
    [
      { height: '30', min_height: '12' },
      { heightM: 30, baseM: 12 },
    ],
    [{ height: '10', min_height: '12' }, { heightM: 10 }],
    [{ building: 'no' }, undefined],
    [{ location: 'underground' }, undefined],
  ])('%o stands as %o', (tags, properties) => {
    expect(buildingDrawing({ building: 'yes', ...tags })?.properties).toEqual(properties);
  });

  const drawing = `
    R A---B-C
    | | 1 |2|
    S F---E-D`;
  const outline = { RS: STREET, ACDFA: { building: 'yes', height: '90' } };
  const tower = { BCDEB: { 'building:part': 'yes', height: '120' } };

  test('parts that fill an outline are drawn in its place', async () => {
    const ways = { ...outline, ...tower, ABEFA: { 'building:part': 'yes', height: '20' } };
    const { over } = await drawTiles({ drawing, ways });
    expect(over('buildings', '1')).toMatchObject([{ heightM: 20 }]);
    expect(over('buildings', '2')).toMatchObject([{ heightM: 120 }]);
  });

  test('a building of which only the tower is a part keeps its body', async () => {
    const { over } = await drawTiles({ drawing, ways: { ...outline, ...tower } });
    expect(over('buildings', '1')).toEqual([{ heightM: 90 }]);
  });
});

describe('areas and labels', () => {
  const drawing = `
    R A-------B
    | | E---F |
    S |1| 2 | |
      | H---G |
      D-------C`;

  test('a courtyard is open, and the label stands on the building around it', async () => {
    const tags = { type: 'multipolygon', building: 'yes', tourism: 'museum', name: 'Louvre' };
    const { over, features, tiles } = await drawTiles({
      drawing,
      ways: { RS: STREET, ABCDA: {}, EFGHE: {} },
      relations: [{ tags, members: { outer: 'ABCDA', inner: 'EFGHE' } }],
    });
    expect([over('buildings', '1').length, over('buildings', '2').length]).toEqual([1, 0]);
    const [{ geometry, properties }] = features('pois');
    const [lng, lat] = geometry.coordinates;
    expect(properties).toEqual({ kind: 'landmark', name: 'Louvre' });
    expect(areasOver(tiles, 'buildings', { lat, lng })).toHaveLength(1);
  });

  test('a forest with most of its edge missing is left out, and counted', async () => {
    const { properties, manifest } = await drawTiles({
      drawing,
      ways: { RS: STREET, ABC: {} },
      relations: [
        { tags: { type: 'multipolygon', landuse: 'forest' }, members: { outer: ['ABC', 'gone'] } },
      ],
    });
    expect(properties('land')).toEqual([]);
    expect(manifest.counts['areas left out as incomplete']).toBe(1);
  });

  test('towns are named from afar, and places and doors only from close by', async () => {
    const { properties } = await drawTiles({
      drawing: 'A-B 1 2 3 4',
      ways: { AB: STREET },
      nodes: {
        1: { place: 'town', name: 'Hof' },
        2: { amenity: 'fuel' },
        3: { 'addr:housenumber': '12a' },
        4: { shop: 'bakery' },
      },
    });
    expect(properties('names', 8)).toMatchObject([{ kind: 'town', name: 'Hof' }]);
    expect([...properties('pois', 13), ...properties('addresses', 13)]).toEqual([]);
    expect([...properties('pois'), ...properties('addresses')]).toEqual([
      { kind: 'fuel' },
      { number: '12a' },
    ]);
  });
});

test('a tile with nothing in it, or one that does not exist, has no bytes', async () => {
  const { tiles } = await drawTiles({ drawing: 'A-B', ways: { AB: STREET } });
  for (const address of ['14/0/0', '15/17294/11113', '-1/0/0', '3/8/0', '2.5/0/0', 'NaN/0/0']) {
    expect(tiles.tile(...address.split('/').map(Number)), address).toHaveLength(0);
  }
});
