import { once } from 'node:events';
import {
  lstatSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MAX_PBF_BYTES } from '../../src/osm/errors';
import { importRegion } from '../../src/region/importRegion';
import { readManifest, REGION_FORMAT } from '../../src/region/manifest';
import { drawMap, scratchFolder } from '../support/drawMap';
import { sketchToOsm } from '../support/sketch';
import { pbfHeader } from '../support/writePbf';

const STREET = { drawing: 'A-B-C', ways: { ABC: { highway: 'residential' } } };
const { xml } = sketchToOsm(STREET);

function fileOf(content, name = 'town.osm') {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

const newDir = () => join(scratchFolder(), 'region');

describe('where a region lies', () => {
  test.each([
    [39.29, -76.61, 'US', 'America/New_York', 'right', 'imperial', 'USD'],
    [51.58, -2.99, 'GB', 'Europe/London', 'left', 'imperial', 'GBP'],
    [-34.9, -56.17, 'UY', 'America/Montevideo', 'right', 'metric', 'UYU'],
    [22.3, 114.17, 'HK', 'Asia/Hong_Kong', 'left', 'metric', 'HKD'],
    [25, -45, null, 'Etc/GMT+3', 'right', 'metric', 'USD'],
  ])(
    '%d, %d has the customs of %s',
    async (lat, lng, countryCode, timeZone, drivingSide, units, currency) => {
      const { dir } = await drawMap({ ...STREET, origin: { lat, lng } });
      expect(readManifest(dir)).toMatchObject({
        currency,
        locality: { countryCode, timeZone, drivingSide, units },
      });
    },
  );

  test('its bounds are those of its roads, not of a border or of nodes cut off', async () => {
    const { manifest, at } = await drawMap({
      drawing: 'A-B------C',
      ways: { xAB: { highway: 'primary' }, BC: { boundary: 'administrative' } },
    });
    expect(manifest.locality.bounds).toEqual({
      west: at('A').lng,
      east: at('B').lng,
      south: 50,
      north: 50,
    });
  });

  test('it is named by the host, or after its chief town, or after its file', async () => {
    const nodes = {
      A: { place: 'town', name: 'Small', population: '900' },
      B: { place: 'town', name: 'Large', population: '40000' },
    };
    const source = fileOf(xml, 'new-york-latest.osm');
    expect((await drawMap({ ...STREET, nodes })).manifest.name).toBe('Large');
    expect((await importRegion(source, newDir())).name).toBe('New York');
    expect((await importRegion(source, newDir(), { name: 'Gotham' })).name).toBe('Gotham');
  });
});

describe('replacing a region', () => {
  test('a new import takes the place of the last, under a new id', async () => {
    const dir = newDir();
    const first = await importRegion(fileOf(xml), dir);
    const second = await importRegion(fileOf(xml), dir);
    expect(second.id).not.toBe(first.id);
    expect(readManifest(dir)).toEqual(second);
    expect(readdirSync(dirname(dir))).toEqual(['region']);
  });

  test.each([
    ['is cut off', xml.slice(0, -10), 'cut off or damaged'],
    ['has no roads', xml.replace('highway', 'barrier'), 'holds no roads'],
    ['has a node off the globe', xml.replace('lat="50"', 'lat="95"'), 'node 65'],
    [
      'crosses the antimeridian',
      xml.replace('lon="10"', 'lon="179.999"').replaceAll('lon="10.00', 'lon="-179.99'),
      'both sides of the 180th meridian',
    ],
    ['has a decimal comma', xml.replace('lat="50"', 'lat="50,1"'), 'node 65'],
  ])('a file that %s leaves the last region, and nothing else', async (_, content, message) => {
    const dir = newDir();
    const last = await importRegion(fileOf(xml), dir);
    await expect(importRegion(fileOf(content), dir)).rejects.toThrow(message);
    expect(readManifest(dir)).toEqual(last);
    expect(readdirSync(dirname(dir))).toEqual(['region']);
  });

  test('an import that is stopped in its last step leaves nothing behind', async () => {
    const dir = newDir();
    const stop = new AbortController();
    const onProgress = ({ step }) => step === 'Drawing the map' && stop.abort(new Error('Stopped'));
    await expect(
      importRegion(fileOf(xml), dir, { onProgress, signal: stop.signal }),
    ).rejects.toThrow('Stopped');
    expect(readdirSync(dirname(dir))).toEqual([]);
  });

  test('a folder with anything in it but a region is never replaced', async () => {
    for (const dir of [scratchFolder(), (await drawMap(STREET)).dir]) {
      writeFileSync(join(dir, 'users.sqlite'), 'precious');
      await expect(importRegion(fileOf(xml), dir)).rejects.toThrow('holds users.sqlite');
      expect(readFileSync(join(dir, 'users.sqlite'), 'utf8')).toBe('precious');
    }
  });

  test('a link to the folder stays a link', async () => {
    const [dir, link] = [newDir(), newDir()];
    mkdirSync(dir);
    symlinkSync(dir, link);
    const manifest = await importRegion(fileOf(xml), link);
    expect(lstatSync(link).isSymbolicLink()).toBe(true);
    expect(readManifest(dir)).toEqual(manifest);
  });

  test('a region of another format is refused by name, and can be imported anew', async () => {
    const { dir, manifest } = await drawMap(STREET);
    writeFileSync(join(dir, 'region.json'), JSON.stringify({ format: 99, files: manifest.files }));
    expect(() => readManifest(dir)).toThrow(/has format 99.*npm run region/);
    await importRegion(fileOf(xml), dir);
    expect(readManifest(dir).format).toBe(REGION_FORMAT);
  });

  test('a folder with no region says how to get one', () => {
    expect(() => readManifest(newDir())).toThrow(/No region.*npm run region/);
  });
});

describe('from a URL', () => {
  async function serve(answer) {
    const server = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}/hof?bbox=1.5,2.5`;
  }

  test('the extract is downloaded, and each step reports that it is done', async () => {
    const shares = {};
    const onProgress = ({ step, share }) => (shares[step] = share);
    const manifest = await importRegion(await serve((response) => response.end(xml)), newDir(), {
      onProgress,
    });
    expect(manifest.name).toBe('Hof');
    expect(Object.keys(shares).slice(0, 3)).toEqual([
      'Downloading',
      'Reading nodes',
      'Reading ways',
    ]);
    expect(new Set(Object.values(shares))).toEqual(new Set([1]));
  });

  test.each([
    ['a missing file', (response) => response.writeHead(404).end(), 'the server answered 404'],
    [
      'a broken connection',
      (response) =>
        response.writeHead(200, { 'content-length': 999 }).write('<osm>', () => response.destroy()),
      'could not be downloaded',
    ],
    [
      'too large a file, at its first bytes,',
      (response) =>
        response.writeHead(200, { 'content-length': MAX_PBF_BYTES + 1 }).write(pbfHeader()),
      'larger than a region can be',
    ],
  ])('%s is refused with its cause', async (_, answer, message) => {
    await expect(importRegion(await serve(answer), newDir())).rejects.toThrow(message);
  });
});
