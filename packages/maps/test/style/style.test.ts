import { readFileSync } from 'node:fs';
import { MAP_IMAGES, MAP_LAYERS, MAP_THEMES } from '@driver-alert/contract';
import { BUSINESS_CATEGORIES, HAZARD_TYPES, ROAD_WARNING_TYPES } from '@driver-alert/core';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { glyphRange, mapSprite } from '../../src/style/mapFiles';
import { mapStyle } from '../../src/style/mapStyle';
import { LAYER_GEOMETRY } from '../../src/tiles/schema';

const BASE_URL = 'https://town.example';
const region = { id: 'r1', locality: { bounds: { west: 10, south: 50, east: 11, north: 51 } } };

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
    expect([style.sprite, style.glyphs, ...style.sources.region.tiles]).toEqual(
      ['/map/sprite', '/map/glyphs/{fontstack}/{range}', '/map/tiles/r1/{z}/{x}/{y}'].map(
        (path) => BASE_URL + path,
      ),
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

test.each([1, 2])(
  'each marker in the %dx sprite differs from all others without its colour',
  async (pixelRatio) => {
    const { hazard, warning, business, ...plain } = MAP_IMAGES;
    const names = [
      ...Object.values(plain),
      ...HAZARD_TYPES.map(hazard),
      ...ROAD_WARNING_TYPES.map(warning),
      ...BUSINESS_CATEGORIES.flatMap((category) =>
        ['serving', 'open', 'closed', 'stale'].map((status) => business(category, status)),
      ),
    ];
    const { index, png } = await mapSprite(pixelRatio);
    const sheet = sharp(png);
    const shapes = await Promise.all(
      names.map((name) => {
        const { x: left, y: top, width, height } = index[name];
        return sheet.clone().extract({ left, top, width, height }).threshold(250).raw().toBuffer();
      }),
    );
    expect(new Set(shapes.map((pixels) => pixels.toString('base64'))).size).toBe(names.length);
  },
);

/** A range is a list of fonts (field 1), each with its glyphs (3), each with its code point (1). */
function codePointsIn(bytes) {
  const within = (field, read) => (tag, found, pbf) => tag === field && read(found, pbf);
  const message = (field, read) => within(field, (found, pbf) => pbf.readMessage(read, found));
  const codePoint = within(1, (found, pbf) => found.push(pbf.readVarint()));
  return new PbfReader(bytes).readFields(message(1, message(3, codePoint)), []);
}

test.each([...'añłğệωжשعकกაሀ’–€₹'])('the font has %s', async (letter) => {
  const first = letter.codePointAt(0) & ~255;
  const range = await glyphRange(`${first}-${first + 255}`);
  expect(codePointsIn(range)).toContain(letter.codePointAt(0));
});
