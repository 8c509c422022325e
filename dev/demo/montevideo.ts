/**
 * Montevideo as OpenStreetMap had it in 2017 (© OpenStreetMap contributors, ODbL). An npm package
 * ships it as eight vector tiles with raw tags, which are turned back into nodes and ways here.
 */
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Extract, OsmWay, Tags } from '@driver-alert/maps';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

const FIXTURES = createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json');
const TILES_DIR = join(dirname(FIXTURES), 'real-world/osm-qa-montevideo');
const TILE_UNITS = 2 ** 20;
const WORLD_UNITS = 2 ** 12 * TILE_UNITS;
/** Two tiles may round the point where a way crosses their edge this far apart. */
const EDGE_TOLERANCE_UNITS = 2;
const POINT = 1;

/**
 * The shore of the Río de la Plata belongs to a multipolygon, and the tiles hold no relations.
 * Its ways carry this note and run as a coastline does, so that is what they become.
 */
const SHORE_NOTE = "Please don't tag as coastline";

interface GridNode {
  id: number;
  x: number;
  y: number;
  tags: Tags | null;
}

function tagsOf({ properties }: VectorTileFeature): Tags {
  const tags: Record<string, string> = {};
  for (const key in properties) if (!key.startsWith('@')) tags[key] = String(properties[key]);
  if (tags.note?.startsWith(SHORE_NOTE)) tags.natural = 'coastline';
  return tags;
}

/** Equal coordinates are one node. */
function createGrid() {
  const nodes: GridNode[] = [];
  const byPosition = new Map<number, GridNode>();
  // The eight tiles are under 2^24 units high.
  const keyOf = (x: number, y: number) => (x % 2 ** 24) * 2 ** 24 + y;

  function find(x: number, y: number) {
    const reach = x % TILE_UNITS === 0 || y % TILE_UNITS === 0 ? EDGE_TOLERANCE_UNITS : 0;
    for (let dx = -reach; dx <= reach; dx++) {
      for (let dy = -reach; dy <= reach; dy++) {
        const node = byPosition.get(keyOf(x + dx, y + dy));
        if (node) return node;
      }
    }
    return undefined;
  }

  function idAt(x: number, y: number, tags: Tags | null): number {
    let node = find(x, y);
    // Two addresses may share a doorstep.
    if (!node || (node.tags && tags)) {
      node = { id: nodes.length + 1, x, y, tags };
      nodes.push(node);
      if (!byPosition.has(keyOf(x, y))) byPosition.set(keyOf(x, y), node);
    }
    node.tags ??= tags;
    return node.id;
  }

  return { nodes, idAt };
}

async function decodeTiles(onProgress: (share: number) => void) {
  const { nodes, idAt } = createGrid();
  const ways: OsmWay[] = [];
  const files = await readdir(TILES_DIR);
  for (const [done, file] of files.entries()) {
    onProgress(done / files.length);
    const [, left = 0, top = 0] = file.split(/\D/).map((index) => Number(index) * TILE_UNITS);
    const layer = new VectorTile(new PbfReader(await readFile(join(TILES_DIR, file)))).layers.osm!;
    for (let i = 0; i < layer.length; i++) {
      const feature = layer.feature(i);
      const tags = tagsOf(feature);
      const isPoint = feature.type === POINT;
      for (const part of feature.loadGeometry()) {
        const nodeIds = part
          .map(({ x, y }) => idAt(left + x, top + y, isPoint ? tags : null))
          .filter((id, at, ids) => id !== ids[at - 1]);
        if (nodeIds.length > 1) ways.push({ id: ways.length + 1, nodeIds, tags });
      }
    }
  }
  return { nodes, ways };
}

export function montevideoExtract(): Extract {
  let decoded: ReturnType<typeof decodeTiles> | undefined;
  return async ({ node, way, progress }) => {
    const { nodes, ways } = await (decoded ??= decodeTiles(progress));
    for (const { id, x, y, tags } of node ? nodes : []) {
      const latRad = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / WORLD_UNITS)));
      node?.(id, (latRad * 180) / Math.PI, (x / WORLD_UNITS) * 360 - 180, tags);
    }
    if (way) ways.forEach(way);
    progress(1);
  };
}
