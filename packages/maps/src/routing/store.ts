/**
 * The roads' files in a region. Each typed array is a file of its own, in the machine's byte order,
 * so opening is one read apiece with nothing to decode. What is left is one small JSON file.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RoadNetwork } from '../graph/network';
import type { Reach } from '../graph/reach';
import type { TurnGraph } from '../graph/turnGraph';
import { RegionError } from '../osm/errors';
import type { Hierarchy } from './cch/hierarchy';

export interface Roads {
  network: RoadNetwork;
  graph: TurnGraph;
  reach: Reach;
  hierarchy: Hierarchy;
  /** By the set of traits avoided: the arcs' weights, with no crash and no condition in force. */
  metrics: Int32Array[];
  /** The vertices whose turns depend on each condition of time. */
  timedVertices: [condition: string, vertices: number[]][];
  /** A Flatbush of the segments; null where there is none. */
  segmentIndex: Uint8Array | null;
  /** By edge: the one after it that needs no prompt. */
  waysOn: Int32Array;
}

const FOLDER = 'roads';
const ROOT_FILE = 'roads.json';
const ARRAY_TYPES = { Uint8Array, Uint16Array, Int32Array, Float32Array };

interface StoredArray {
  arrayType: keyof typeof ARRAY_TYPES;
  file: string;
  length: number;
}

export function saveRoads(dir: string, roads: Roads): void {
  mkdirSync(join(dir, FOLDER));
  let count = 0;
  const root = JSON.stringify(roads, (key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    const array = value as Int32Array;
    const file = `${count++}-${key}.bin`;
    writeFileSync(join(dir, FOLDER, file), array);
    return { arrayType: array[Symbol.toStringTag], file, length: array.length };
  });
  writeFileSync(join(dir, FOLDER, ROOT_FILE), root);
}

export function loadRoads(dir: string): Roads {
  const root = readFileSync(join(dir, FOLDER, ROOT_FILE), 'utf8');
  return JSON.parse(root, (_, value: Partial<StoredArray> | null) => {
    if (value?.arrayType === undefined) return value;
    const bytes = readFileSync(join(dir, FOLDER, value.file!));
    const ArrayType = ARRAY_TYPES[value.arrayType];
    if (bytes.length !== value.length! * ArrayType.BYTES_PER_ELEMENT) {
      throw new RegionError(`The roads of the region in ${dir} are damaged. Import it again.`);
    }
    return new ArrayType(bytes.buffer, bytes.byteOffset, value.length);
  }) as Roads;
}
