import { MAX_TILE_ZOOM } from '@driver-alert/contract';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { createCutter } from './cutter';
import type { StoredFeature } from './records';
import { LAYER_GEOMETRY, LINE, POINT, POLYGON, type Properties, type TileLayer } from './schema';
import { openFeatures } from './store';

export interface Tiles {
  /** A Mapbox Vector Tile, not compressed. It has no bytes where there is nothing to draw. */
  tile(zoom: number, column: number, row: number): Uint8Array;
  close(): void;
}

/** Features that look alike become one, which keeps a tile small and quick to draw. */
function cut(
  cutter: ReturnType<typeof createCutter>,
  layer: TileLayer,
  alike: StoredFeature[],
): Feature[] {
  const tags = JSON.parse(alike[0]!.propertiesJson) as Properties;
  const type = LAYER_GEOMETRY[layer];
  switch (type) {
    case POINT:
      return [{ type, tags, geometry: cutter.points(alike) }];
    case POLYGON:
      return [{ type, tags, geometry: cutter.rings(alike) }];
    case LINE:
      // Lines stay apart: where MapLibre joins two features of one name, it keeps only their first lines.
      return cutter
        .lines(alike, { isOneway: 'oneway' in tags, isLettered: 'name' in tags })
        .map((line) => ({ type, tags, geometry: [line] }));
  }
}

const isIndexBelow = (index: number, count: number) =>
  Number.isInteger(index) && index >= 0 && index < count;

export function openTiles(dir: string): Tiles {
  const { find, close } = openFeatures(dir);

  function tile(zoom: number, column: number, row: number): Uint8Array {
    if (
      !isIndexBelow(zoom, MAX_TILE_ZOOM + 1) ||
      !isIndexBelow(column, 2 ** zoom) ||
      !isIndexBelow(row, 2 ** zoom)
    ) {
      return new Uint8Array();
    }
    const cutter = createCutter(zoom, column, row);
    const groupsByLayer = new Map<TileLayer, Map<string, StoredFeature[]>>();
    for (const { layer, features } of find(cutter.area, zoom)) {
      const groups = groupsByLayer.get(layer) ?? new Map<string, StoredFeature[]>();
      groupsByLayer.set(layer, groups);
      for (const feature of features) {
        if (!groups.get(feature.propertiesJson)?.push(feature))
          groups.set(feature.propertiesJson, [feature]);
      }
    }

    const layers: Record<string, { features: Feature[] }> = {};
    for (const [layer, groups] of groupsByLayer) {
      const features = [...groups.values()]
        .flatMap((alike) => cut(cutter, layer, alike))
        .filter(({ geometry }) => geometry.length > 0);
      if (features.length > 0) layers[layer] = { features };
    }
    return fromGeojsonVt(layers, { version: 2, extent: cutter.extent });
  }

  return { tile, close };
}
