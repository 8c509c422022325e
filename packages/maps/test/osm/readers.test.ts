import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_PBF_BYTES, RegionError } from '../../src/osm/errors';
import { NodeStore } from '../../src/osm/nodeStore';
import { openExtract } from '../../src/osm/source';
import { scratchFolder } from '../support/drawMap';
import { pbfBlob, pbfHeader } from '../support/writePbf';

const path = join(scratchFolder(), 'town');

async function read(content) {
  writeFileSync(path, content);
  const found = { nodes: [], ways: [], relations: [] };
  const extract = await openExtract(path);
  await extract({
    progress() {},
    node: (id, lat, lng, tags) => found.nodes.push({ id, lat, lng, tags: tags ?? {} }),
    way: (way) => found.ways.push(way),
    relation: (relation) => found.relations.push(relation),
  });
  return found;
}

const TOWN = {
  nodes: [
    { id: -1, lat: -34.9, lng: -56.1, tags: { name: 'Café "A & B"' } },
    { id: 12_000_000_001, lat: -34.9000001, lng: -56.2, tags: {} },
  ],
  ways: [{ id: -7, nodeIds: [12_000_000_001, -1, 5], tags: { highway: 'primary' } }],
  relations: [{ id: 3, members: [{ type: 'way', id: -7, role: '' }], tags: { type: 'route' } }],
};

const id = fc.oneof(
  fc.integer({ min: -50, max: 50 }),
  fc.integer({ min: -(2 ** 40), max: 2 ** 40 }),
);
const degrees = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((raw) => raw / 1e7);

describe('.osm.pbf', () => {
  const file = Buffer.concat([pbfHeader(), pbfBlob(TOWN)]);

  test('every element is read as it was written, with dense nodes or plain', async () => {
    const text = fc.string({ unit: 'grapheme' });
    const tags = fc.dictionary(fc.stringMatching(/^[a-z:]{1,8}$/), text, { maxKeys: 3 });
    const member = fc.record({ type: fc.constantFrom('node', 'way', 'relation'), id, role: text });
    const elements = fc.record({
      nodes: fc.array(fc.record({ id, lat: degrees(90), lng: degrees(180), tags })),
      ways: fc.array(fc.record({ id, nodeIds: fc.array(id), tags })),
      relations: fc.array(fc.record({ id, members: fc.array(member), tags })),
    });
    await fc.assert(
      fc.asyncProperty(elements, fc.boolean(), async (written, isDense) => {
        expect(await read(Buffer.concat([pbfHeader(), pbfBlob(written, isDense)]))).toEqual(
          written,
        );
      }),
      { numRuns: 40 },
    );
  });

  test('a file that ends anywhere within a blob is refused', async () => {
    for (let length = pbfHeader().length + 1; length < file.length; length++) {
      await expect(read(file.subarray(0, length))).rejects.toThrow('is cut off or damaged');
    }
  });

  test('a changed byte is never misread', async () => {
    for (let at = 0; at < file.length; at++) {
      const result = await read(file.with(at, file[at] ^ 0x55)).catch((error) => error);
      if (!(result instanceof RegionError)) expect(result, `byte ${at}`).toEqual(TOWN);
    }
  });

  test('a history file, which holds deleted roads, is refused', async () => {
    await expect(read(pbfHeader(['HistoricalInformation']))).rejects.toThrow('not a plain extract');
  });

  test('a file past the largest size is refused unread', async () => {
    writeFileSync(path, file);
    truncateSync(path, MAX_PBF_BYTES + 1);
    await expect(openExtract(path)).rejects.toThrow('larger than a region can be');
  });
});

describe('.osm', () => {
  const xml = (more = '') => `<?xml version='1.0' encoding='UTF-8'?>
    <osm version="0.6">
      <bounds minlat="-35" minlon="-57" maxlat="-34" maxlon="-56"/>
      <relation id="3"><member type="way" ref="-7"/><tag k="type" v="route"/></relation>
      <way id="-7"><nd ref="12000000001"/><nd ref="-1"/><nd ref="5"/><tag k="highway" v="primary"/></way>
      <node id='-1' lat='-34.9' lon='-56.1'><tag k='name' v='Café "A &amp; B"'/></node>
      <node id="12000000001" lon="-56.2" lat="-34.9000001"/>${more}
    </osm>`;

  test('elements are read in any order, with either kind of quotes', async () => {
    expect(await read(xml())).toEqual(TOWN);
  });

  test('a byte-order mark, a blank first line and Windows line ends change nothing', async () => {
    expect(await read(`\uFEFF\r\n  ${xml().replaceAll('\n', '\r\n')}`)).toEqual(TOWN);
  });

  test('what an editor has deleted is left out', async () => {
    const deleted = '<way id="8" action="delete"/><node id="9" visible="false"/>';
    expect(await read(xml(deleted))).toEqual(TOWN);
  });

  test.each([
    ['a cut-off file', xml().slice(0, -30), 'is cut off or damaged at line 7'],
    ['a query that timed out', xml('<remark>runtime error</remark>'), 'is cut off or damaged'],
    ['another encoding', Buffer.from(xml(), 'latin1'), '.osm in UTF-8'],
    ['a web page', '<!DOCTYPE html><html></html>', 'is not an OpenStreetMap extract'],
    ['JSON', '{"elements":[]}', 'is not an OpenStreetMap extract'],
    ['a picture', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'is not an OpenStreetMap extract'],
    ['zeros', Buffer.alloc(100), 'is not an OpenStreetMap extract'],
    ['an empty file', '', 'is empty'],
  ])('%s is refused with its cause', async (_, content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});

test('a way finds its nodes whatever their ids and order, and NaN for those cut off', () => {
  const node = fc.record({ id, lat: degrees(90), lng: degrees(180) });
  const nodes = fc.uniqueArray(node, { selector: (n) => n.id, maxLength: 3000, size: 'max' });
  fc.assert(
    fc.property(nodes, fc.array(id), (added, others) => {
      const store = new NodeStore();
      for (const { id, lat, lng } of added) store.add(id, lat, lng);
      const byId = new Map(added.map((n) => [n.id, n]));
      const nodeIds = [...byId.keys(), 0, ...others, ...[...byId.keys()].reverse()];
      const { lats, lngs } = store.locate({ id: 1, nodeIds, tags: {} });
      expect(lats).toEqual(nodeIds.map((n) => byId.get(n)?.lat ?? NaN));
      expect(lngs).toEqual(nodeIds.map((n) => byId.get(n)?.lng ?? NaN));
    }),
    { numRuns: 8 },
  );
});
