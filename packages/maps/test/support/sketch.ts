import { METRES_PER_DEGREE, metresPerDegreeLng, type LatLng } from '@driver-alert/core';
import type { Tags } from '../../src/osm/elements';

/**
 * A small map in ASCII. Each letter or digit is a node; all else is for the eye. Like any extract,
 * it needs a road.
 *
 *     { drawing: `
 *         A--B
 *            |
 *            D`,
 *       ways: { AB: { highway: 'primary' }, BD: { highway: 'residential' } },
 *       relations: [{ tags: { type: 'restriction', restriction: 'no_right_turn' },
 *                     members: { from: 'AB', via: 'B', to: 'BD' } }] }
 */
export interface Sketch {
  drawing: string;
  /** Tags by the way's nodes, in order. A node that is not drawn counts as cut off. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** Members by role. One character names a node, and more name a way. */
  relations?: { tags: Tags; members: Record<string, string | string[]> }[];
  /** From one column or row to the next. 100 by default. */
  gridM?: number;
  /** Where the top row meets the leftmost column. In Germany by default. */
  origin?: LatLng;
}

const DEFAULT_ORIGIN = { lat: 50, lng: 10 };

const escapeXml = (text: string) => text.replace(/[<&"\n]/g, (char) => `&#${char.charCodeAt(0)};`);
const roundDeg = (degrees: number) => Math.round(degrees * 1e7) / 1e7;
const nodeId = (name: string) => name.codePointAt(0)!;

const tagsXml = (tags: Tags = {}) =>
  Object.entries(tags)
    .map(([key, value]) =>
      value === undefined ? '' : `<tag k="${escapeXml(key)}" v="${escapeXml(value)}"/>`,
    )
    .join('');

function placeNodes({ drawing, gridM = 100, origin = DEFAULT_ORIGIN }: Sketch) {
  const marks = drawing.split('\n').flatMap((line, row) =>
    [...line.matchAll(/[\p{L}\d]/gu)].map((match) => ({
      name: match[0],
      row,
      column: match.index,
    })),
  );
  const top = Math.min(...marks.map(({ row }) => row));
  const left = Math.min(...marks.map(({ column }) => column));
  const positions = new Map<string, LatLng>();
  for (const { name, row, column } of marks) {
    if (positions.has(name)) throw new Error(`Node ${name} is drawn twice.`);
    positions.set(name, {
      lat: roundDeg(origin.lat - ((row - top) * gridM) / METRES_PER_DEGREE),
      lng: roundDeg(origin.lng + ((column - left) * gridM) / metresPerDegreeLng(origin.lat)),
    });
  }
  return positions;
}

/** The text of the sketch's .osm file, with the positions of its nodes and the ids of its ways. */
export function sketchToOsm(sketch: Sketch) {
  const { ways, nodes = {}, relations = [] } = sketch;
  const positions = placeNodes(sketch);
  /** 0, which no way has, for one that is not in the sketch. */
  const wayId = (name: string) => Object.keys(ways).indexOf(name) + 1;

  function at(name: string): LatLng {
    const position = positions.get(name);
    if (!position) throw new Error(`Node ${name} is not drawn.`);
    return position;
  }

  const memberXml = (role: string, name: string) =>
    name.length === 1
      ? `<member type="node" ref="${nodeId(name)}" role="${role}"/>`
      : `<member type="way" ref="${wayId(name)}" role="${role}"/>`;

  const xml = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...[...positions].map(
      ([name, { lat, lng }]) =>
        `<node id="${nodeId(name)}" lat="${lat}" lon="${lng}">${tagsXml(nodes[name])}</node>`,
    ),
    ...Object.entries(ways).map(([name, tags]) => {
      const refs = Array.from(name, (node) => `<nd ref="${nodeId(node)}"/>`);
      return `<way id="${wayId(name)}">${refs.join('')}${tagsXml(tags)}</way>`;
    }),
    ...relations.map(({ tags, members }, index) => {
      const refs = Object.entries(members).flatMap(([role, names]) =>
        [names].flat().map((name) => memberXml(role, name)),
      );
      return `<relation id="${index + 1}">${refs.join('')}${tagsXml(tags)}</relation>`;
    }),
    '</osm>',
  ].join('\n');
  return { xml, at, wayId };
}
