/** Streams an .osm file, as the OpenStreetMap site, Overpass, osmium and JOSM write it. */
import { createReadStream } from 'node:fs';
import { SaxesParser } from 'saxes';
import type { OsmRelation } from './elements';
import { damaged, notAnExtract } from './errors';
import type { Extract, OsmVisitor } from './extract';

type Attributes = Record<string, string | undefined>;
type Member = OsmRelation['members'][number];

const isElement = (name: string | undefined) =>
  name === 'node' || name === 'way' || name === 'relation';

/** An editor's file keeps what its user deleted, marked as such. */
const isDeleted = ({ action, visible }: Attributes) => action === 'delete' || visible === 'false';

/** NaN for a blank, which `Number` alone would read as 0. */
const toNumber = (text: string | undefined) => (text?.trim() ? Number(text) : NaN);

function createParser(label: string, visitor: OsmVisitor) {
  const parser = new SaxesParser();
  let isOsm = false;
  let tags: Attributes | null = null;
  let nodeIds: number[] = [];
  let members: Member[] = [];

  parser.on('error', () => {
    throw isOsm ? damaged(label, `line ${parser.line}`) : notAnExtract(label);
  });
  parser.on('opentag', ({ name, attributes }) => {
    const { k, v, ref, type, role = '' }: Attributes = attributes;
    isOsm ||= name === 'osm';
    // Overpass ends a reply with a remark when it gives up halfway.
    if (!isOsm || name === 'remark') parser.fail(name);
    if (name === 'nd') nodeIds.push(toNumber(ref));
    else if (name === 'tag' && k) (tags ??= {})[k] = v;
    else if (name === 'member' && isElement(type)) members.push({ type, id: toNumber(ref), role });
    else if (isElement(name)) [tags, nodeIds, members] = [null, [], []];
  });
  parser.on('closetag', ({ name, attributes }) => {
    if (isDeleted(attributes)) return;
    const read = (key: string) => toNumber(attributes[key]);
    if (name === 'node') visitor.node?.(read('id'), read('lat'), read('lon'), tags);
    else if (name === 'way') visitor.way?.({ id: read('id'), nodeIds, tags: tags ?? {} });
    else if (name === 'relation') visitor.relation?.({ id: read('id'), members, tags: tags ?? {} });
  });
  return parser;
}

/** Strict, since another encoding would garble every name without a sign. */
async function* decodeUtf8(chunks: AsyncIterable<Uint8Array>, label: string) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    try {
      yield decoder.decode(chunk, { stream: true });
    } catch {
      throw notAnExtract(label);
    }
  }
}

export function xmlExtract(path: string, label: string, sizeBytes: number): Extract {
  return async (visitor) => {
    const parser = createParser(label, visitor);
    const stream = createReadStream(path);
    for await (const text of decodeUtf8(stream, label)) {
      // XML allows nothing before its declaration, where a pasted file often has a blank line.
      parser.write(parser.position === 0 ? text.trimStart() : text);
      visitor.progress(stream.bytesRead / sizeBytes);
    }
    parser.close();
  };
}
