/** Decodes a PrimitiveBlock, after https://wiki.openstreetmap.org/wiki/PBF_Format. */
import { PbfReader } from 'pbf';
import type { OsmRelation, OsmWay, Tags } from './elements';
import type { OsmVisitor } from './extract';

export type ElementKind = OsmRelation['members'][number]['type'];

const NANODEGREES = 1e9;
const MEMBER_KINDS = ['node', 'way', 'relation'] as const;
const GROUP_KINDS = [undefined, 'node', 'node', 'way', 'relation'] as const;

interface Block {
  strings: string[];
  granularity: number;
  latOffset: number;
  lngOffset: number;
}

/** Shows the visitor what it asks for, and returns all the kinds that the block holds. */
export function visitBlock(bytes: Uint8Array, visitor: OsmVisitor): ElementKind[] {
  const pbf = new PbfReader(bytes);
  const block: Block = { strings: [], granularity: 100, latOffset: 0, lngOffset: 0 };
  const groups: PbfReader[] = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) pbf.readMessage((_, strings) => strings.push(pbf.readString()), block.strings);
    else if (field === 2) groups.push(new PbfReader(pbf.readBytes()));
    else if (field === 17) block.granularity = pbf.readVarint();
    else if (field === 19) block.latOffset = pbf.readVarint(true);
    else if (field === 20) block.lngOffset = pbf.readVarint(true);
  }

  const kinds = new Set<ElementKind>();
  const { node, way, relation } = visitor;
  for (const group of groups) {
    for (let field; (field = group.nextField());) {
      const kind = GROUP_KINDS[field];
      if (kind) kinds.add(kind);
      if (field === 1 && node) readNode(group, block, node);
      else if (field === 2 && node) readDenseNodes(group, block, node);
      else if (field === 3 && way) way(readWay(group, block));
      else if (field === 4 && relation) relation(readRelation(group, block));
    }
  }
  return [...kinds];
}

type NodeVisitor = NonNullable<OsmVisitor['node']>;

const endOfMessage = (pbf: PbfReader) => pbf.readVarint() + pbf.pos;
const toLat = (raw: number, block: Block) =>
  (block.latOffset + block.granularity * raw) / NANODEGREES;
const toLng = (raw: number, block: Block) =>
  (block.lngOffset + block.granularity * raw) / NANODEGREES;

function readDeltas(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i]! += values[i - 1]!;
  return values;
}

function toTags(keys: number[], values: number[], { strings }: Block): Tags {
  const tags: Record<string, string | undefined> = {};
  for (let i = 0; i < keys.length; i++) tags[strings[keys[i]!]!] = strings[values[i]!];
  return tags;
}

function readNode(pbf: PbfReader, block: Block, visit: NodeVisitor): void {
  const keys: number[] = [];
  const values: number[] = [];
  let [id, lat, lng] = [0, 0, 0];
  for (let field, end = endOfMessage(pbf); (field = pbf.nextField(end));) {
    if (field === 1) id = pbf.readSVarint();
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) lat = pbf.readSVarint();
    else if (field === 9) lng = pbf.readSVarint();
  }
  visit(id, toLat(lat, block), toLng(lng, block), keys.length ? toTags(keys, values, block) : null);
}

function readDenseNodes(pbf: PbfReader, block: Block, visit: NodeVisitor): void {
  let ids: number[] = [];
  let lats: number[] = [];
  let lngs: number[] = [];
  // Keys and values by turns, with a 0 after each node's.
  const tagStrings: number[] = [];
  for (let field, end = endOfMessage(pbf); (field = pbf.nextField(end));) {
    if (field === 1) ids = readDeltas(pbf);
    else if (field === 8) lats = readDeltas(pbf);
    else if (field === 9) lngs = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(tagStrings);
  }
  for (let i = 0, at = 0; i < ids.length; i++, at++) {
    let tags: Record<string, string | undefined> | null = null;
    for (; at < tagStrings.length && tagStrings[at] !== 0; at += 2) {
      (tags ??= {})[block.strings[tagStrings[at]!]!] = block.strings[tagStrings[at + 1]!];
    }
    visit(ids[i]!, toLat(lats[i]!, block), toLng(lngs[i]!, block), tags);
  }
}

function readWay(pbf: PbfReader, block: Block): OsmWay {
  const keys: number[] = [];
  const values: number[] = [];
  let id = 0;
  let nodeIds: number[] = [];
  for (let field, end = endOfMessage(pbf); (field = pbf.nextField(end));) {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) nodeIds = readDeltas(pbf);
  }
  return { id, nodeIds, tags: toTags(keys, values, block) };
}

function readRelation(pbf: PbfReader, block: Block): OsmRelation {
  const keys: number[] = [];
  const values: number[] = [];
  const roles: number[] = [];
  const kinds: number[] = [];
  let id = 0;
  let memberIds: number[] = [];
  for (let field, end = endOfMessage(pbf); (field = pbf.nextField(end));) {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) pbf.readPackedVarint(roles);
    else if (field === 9) memberIds = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(kinds);
  }
  const members = memberIds.map((memberId, i) => ({
    type: MEMBER_KINDS[kinds[i]!]!,
    id: memberId,
    role: block.strings[roles[i]!] ?? '',
  }));
  return { id, members, tags: toTags(keys, values, block) };
}
