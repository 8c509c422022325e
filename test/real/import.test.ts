import { gzipSync } from 'node:zlib';
import { openExtract, openRouter, openTiles, readManifest } from '@driver-alert/maps';
import { createOSMStream } from 'osm-pbf-parser-node';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DEMO_START, prepareDemoRegion } from '../../dev/demo/region';
import { scratchFolder } from '../../packages/maps/test/support/drawMap';
import { areasOver, featuresAt, isWet, tileAt } from '../../packages/maps/test/support/readTiles';
import { realExtractNames, realExtractPath, realRegion } from '../support/realRegion';

async function tilesOf(name) {
  const tiles = openTiles(await realRegion(name));
  onTestFinished(tiles.close);
  return tiles;
}

describe.each(realExtractNames())('%s', (name) => {
  test('is read element for element as osm-pbf-parser-node reads it', async () => {
    const line = (id, body, tags) => `${id} ${body} ${JSON.stringify(tags ?? {})}`;
    const position = (lat, lng) => [Math.round(lat * 1e7), Math.round(lng * 1e7)];
    const ours = [];
    const extract = await openExtract(realExtractPath(name));
    await extract({
      progress() {},
      node: (id, lat, lng, tags) => ours.push(line(id, position(lat, lng), tags)),
      way: ({ id, nodeIds, tags }) => ours.push(line(id, nodeIds, tags)),
      relation: ({ id, members, tags }) =>
        ours.push(
          line(
            id,
            members.map((m) => [m.type, m.id, m.role]),
            tags,
          ),
        ),
    });
    const theirs = [];
    for await (const { type, id, lat, lon, refs, members, tags } of createOSMStream(
      realExtractPath(name),
    )) {
      if (type)
        theirs.push(
          line(
            id,
            refs ?? members?.map((m) => [m.type, m.ref, m.role]) ?? position(lat, lon),
            tags,
          ),
        );
    }
    const firstDifference = theirs.findIndex((text, i) => text !== ours[i]);
    expect(ours[firstDifference]).toBe(theirs[firstDifference]);
    expect(ours.length).toBe(theirs.length);
  });

  test('has roads at its centre at every zoom, in tiles that a phone loads quickly', async () => {
    const tiles = await tilesOf(name);
    const { centre } = readManifest(await realRegion(name)).locality;
    for (let zoom = 7; zoom <= 14; zoom++) {
      expect(featuresAt(tiles, 'roads', centre, zoom).length).toBeGreaterThan(0);
      expect(gzipSync(tiles.tile(...tileAt(centre, zoom))).length).toBeLessThan(400_000);
    }
  });
});

test.each([
  ['andorra', 'Andorra', 'EUR', 'right', 'metric'],
  ['baltimore', 'Baltimore', 'USD', 'right', 'imperial'],
  ['liechtenstein', 'Liechtenstein', 'CHF', 'right', 'metric'],
  ['newport', 'Newport', 'GBP', 'left', 'imperial'],
  ['porto', 'Porto', 'EUR', 'right', 'metric'],
])('%s knows its name and customs', async (extract, name, currency, drivingSide, units) => {
  expect(readManifest(await realRegion(extract))).toMatchObject({
    name,
    currency,
    locality: { drivingSide, units },
  });
});

test.each([
  ['monaco', 'the Mediterranean', 'wet', 43.72, 7.44],
  ['monaco', 'Monte Carlo', 'dry', 43.7405, 7.4255],
  ['manhattan', 'the Hudson', 'wet', 40.752, -74.013],
  ['manhattan', 'the East River', 'wet', 40.742, -73.967],
  ['manhattan', 'Madison Square', 'dry', 40.742, -73.988],
  ['baltimore', 'the harbour', 'wet', 39.274, -76.582],
  ['baltimore', 'Patterson Park', 'dry', 39.291, -76.582],
  ['newport', 'the Severn', 'wet', 51.52, -2.96],
  ['newport', 'the hills to the north', 'dry', 51.65, -2.97],
  ['liechtenstein', 'Vaduz', 'dry', 47.14, 9.521],
])('in %s, %s is %s at every zoom', async (name, _, state, lat, lng) => {
  const tiles = await tilesOf(name);
  for (let zoom = 7; zoom <= 14; zoom++)
    expect(isWet(tiles, { lat, lng }, zoom), `zoom ${zoom}`).toBe(state === 'wet');
});

test('the Empire State Building has its height and its setbacks', async () => {
  const tiles = await tilesOf('manhattan');
  const heightAt = (lat, lng) =>
    Math.max(...areasOver(tiles, 'buildings', { lat, lng }).map(({ heightM }) => heightM));
  expect(heightAt(40.74844, -73.98566)).toBeGreaterThan(370);
  expect(heightAt(40.74818, -73.98505)).toSatisfy((heightM) => heightM > 10 && heightM < 120);
});

test('the demo has its river, and roads that join across its tiles, and is made once', async () => {
  const dir = scratchFolder();
  await prepareDemoRegion(dir);
  const { id, locality } = readManifest(dir);
  const tiles = openTiles(dir);
  onTestFinished(tiles.close);
  expect([isWet(tiles, { lat: -34.89, lng: -56.22 }), isWet(tiles, DEMO_START)]).toEqual([
    true,
    false,
  ]);

  const [cerro, carrasco] = [
    { lat: -34.885, lng: -56.255 },
    { lat: -34.885, lng: -56.06 },
  ];
  const options = { avoidTolls: false, avoidHighways: false, isReroute: false, departAtMs: 0 };
  const minutes = openRouter(dir, locality).travelTimeS(cerro, carrasco, options) / 60;
  expect(minutes).toSatisfy((value) => value > 15 && value < 60);

  await prepareDemoRegion(dir);
  expect(readManifest(dir).id).toBe(id);
});
