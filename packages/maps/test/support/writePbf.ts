import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmNode, OsmRelation, OsmWay, Tags } from '../../src/osm/elements';

export interface Elements {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: readonly number[]) =>
  values.map((value, i) => value - (values[i - 1] ?? 0));
const toRaw = (degrees: number) => Math.round(degrees * 1e7);

function frame(type: string, block: Uint8Array): Buffer {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(block)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** The start of an .osm.pbf file. */
export const pbfHeader = (features = ['OsmSchema-V0.6', 'DenseNodes']): Buffer =>
  frame(
    'OSMHeader',
    message((pbf) => features.forEach((feature) => pbf.writeStringField(4, feature))),
  );

/** One blob of an .osm.pbf file, with a group for each kind of element. */
export function pbfBlob({ nodes, ways, relations }: Elements, isDense = true): Buffer {
  // Index 0 is never a string's: it ends a dense node's tags.
  const strings = new Map<string | null, number>([[null, 0]]);
  const indexOf = (text = '') => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const element = (tags: Tags, write: (pbf: PbfWriter) => void) =>
    message((pbf) => {
      pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
      pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
      write(pbf);
    });
  const group = (field: number, elements: Uint8Array[]) =>
    message((pbf) => elements.forEach((bytes) => pbf.writeBytesField(field, bytes)));

  const writeDense = (pbf: PbfWriter) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => toRaw(lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => toRaw(lng))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(indexOf), 0]),
    );
  };
  const toNode = ({ id, lat, lng, tags }: OsmNode) =>
    element(tags, (pbf) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, toRaw(lat));
      pbf.writeSVarintField(9, toRaw(lng));
    });
  const toWay = ({ id, nodeIds, tags }: OsmWay) =>
    element(tags, (pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    });
  const toRelation = ({ id, members, tags }: OsmRelation) =>
    element(tags, (pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => indexOf(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map((member) => member.id)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type)),
      );
    });

  const groups = [
    isDense ? group(2, [message(writeDense)]) : group(1, nodes.map(toNode)),
    group(3, ways.map(toWay)),
    group(4, relations.map(toRelation)),
  ];
  const table = group(
    1,
    [...strings.keys()].map((text) => Buffer.from(text ?? '')),
  );
  return frame('OSMData', Buffer.concat([group(1, [table]), group(2, groups)]));
}
