/** Streams an .osm file, as the OpenStreetMap site, Overpass, osmium and JOSM write it. */
import { createReadStream } from 'node:fs';
import { SaxesParser } from 'saxes';
import type { OsmRelation } from './elements';
import { RegionError, type Extract, type OsmVisitor } from './extract';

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
  const notOsm = () => new RegionError(`${label} is not an OpenStreetMap extract.`);
  let isOsm = false;
  let tags: Attributes | null = null;
  let nodeIds: number[] = [];
  let members: Member[] = [];

  parser.on('error', () => {
    throw isOsm
      ? new RegionError(`${label} is cut off or damaged at line ${parser.line}.`)
      : notOsm();
  });
  parser.on('opentag', ({ name, attributes }) => {
    const { k, v, ref, type, role = '' }: Attributes = attributes;
    isOsm ||= name === 'osm';
    if (!isOsm) throw notOsm();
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
    else if (name === 'bounds') {
      visitor.bounds?.({
        west: read('minlon'),
        south: read('minlat'),
        east: read('maxlon'),
        north: read('maxlat'),
      });
    }
  });
  return parser;
}

export function xmlExtract(path: string, label: string, sizeBytes: number): Extract {
  return async (visitor) => {
    const parser = createParser(label, visitor);
    const stream = createReadStream(path, 'utf8');
    for await (const text of stream) {
      parser.write(text as string);
      visitor.progress(stream.bytesRead / sizeBytes);
    }
    parser.close();
  };
}
