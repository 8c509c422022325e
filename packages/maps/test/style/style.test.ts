import { readFileSync } from 'node:fs';
import { MAP_IMAGES, MAP_LAYERS, MAP_PATHS, MAP_THEMES } from '@driver-alert/contract';
import { BUSINESS_CATEGORIES, HAZARD_TYPES, ROAD_WARNING_TYPES } from '@driver-alert/core';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { mapAssets } from '../../src/style/mapAssets';
import { mapStyle } from '../../src/style/mapStyle';
import { LAYER_GEOMETRY } from '../../src/tiles/schema';

const BASE_URL = 'https://town.example';
const region = { id: 'r1', locality: { bounds: { west: 10, south: 50, east: 11, north: 51 } } };
const assets = await mapAssets();
const bodyOf = (path) => assets.find((asset) => asset.path === path).body;

/** The reference as its source has it, with the release of each SDK that first drew a thing. */
const reference = JSON.parse(
  readFileSync(
    new URL('../src/reference/v8.json', import.meta.resolve('@maplibre/maplibre-gl-style-spec')),
  ),
);

const operatorsIn = (value) =>
  Array.isArray(value) ? [value[0], ...value.flatMap(operatorsIn)] : [];

describe.each(MAP_THEMES)('the %s style', (theme) => {
  const style = mapStyle({ baseUrl: `${BASE_URL}/`, theme, region });

  test('is valid', () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('uses only what MapLibre Native draws on both Android and iOS', () => {
    const used = Object.keys(style).map((name) => [name, reference.$root[name]]);
    for (const { type, layout, paint, filter } of style.layers) {
      const known = { ...reference[`layout_${type}`], ...reference[`paint_${type}`] };
      for (const [name, value] of Object.entries({ ...layout, ...paint, filter })) {
        used.push(
          [name, known[name]],
          ...operatorsIn(value).map((word) => [word, reference.expression_name.values[word]]),
        );
      }
    }
    const rated = used.filter(([, entry]) => entry?.['sdk-support']);
    expect(rated.length).toBeGreaterThan(100);
    for (const [name, entry] of rated) {
      const { android, ios } = entry['sdk-support']['basic functionality'];
      expect(`${android} ${ios}`, name).toMatch(/^[\d.]+ [\d.]+$/);
    }
  });

  test("takes every file from the town's own server", () => {
    expect([
      style.sprite,
      ...Object.values(style['font-faces']),
      ...style.sources.region.tiles,
    ]).toEqual(
      ['/map/sprite', '/map/font.ttf', '/map/tiles/r1/{z}/{x}/{y}'].map((path) => BASE_URL + path),
    );
  });

  test('draws every layer of the tiles', () => {
    const drawn = style.layers.flatMap((layer) => layer['source-layer'] ?? []);
    expect(new Set(drawn)).toEqual(new Set(Object.keys(LAYER_GEOMETRY)));
  });

  test('has the layers that the app names, and nothing but labels over the route', () => {
    const ids = style.layers.map(({ id }) => id);
    expect(ids).toEqual(expect.arrayContaining(Object.values(MAP_LAYERS)));
    const above = style.layers.slice(ids.indexOf(MAP_LAYERS.aboveRoute));
    expect(new Set(above.map(({ type }) => type))).toEqual(new Set(['symbol']));
  });
});

test.each(['', '@2x'])(
  'each marker in sprite%s differs from all others without its colour',
  async (density) => {
    const { hazard, warning, business, ...plain } = MAP_IMAGES;
    const names = [
      ...Object.values(plain),
      ...HAZARD_TYPES.map(hazard),
      ...ROAD_WARNING_TYPES.map(warning),
      ...BUSINESS_CATEGORIES.flatMap((category) =>
        ['serving', 'open', 'closed', 'stale'].map((status) => business(category, status)),
      ),
    ];
    const index = JSON.parse(bodyOf(`${MAP_PATHS.sprite}${density}.json`));
    const sheet = sharp(bodyOf(`${MAP_PATHS.sprite}${density}.png`));
    const shapes = await Promise.all(
      names.map((name) => {
        const { x: left, y: top, width, height } = index[name];
        return sheet.clone().extract({ left, top, width, height }).threshold(250).raw().toBuffer();
      }),
    );
    expect(new Set(shapes.map((pixels) => pixels.toString('base64'))).size).toBe(names.length);
  },
);

test('the font is TrueType, which is what MapLibre Native reads', () => {
  expect(bodyOf(MAP_PATHS.font).readUInt32BE()).toBe(0x00010000);
});
