/**
 * The map's features in SQLite. Neighbours of one layer and first zoom share a row of the R*Tree,
 * in the cells of a loose quadtree: a city then takes thousands of rows and not a million, and a
 * tile reads a few dozen.
 */
import { join } from 'node:path';
import { MAX_TILE_ZOOM } from '@driver-alert/contract';
import Database from 'better-sqlite3';
import { PbfWriter } from 'pbf';
import { boxOf, sizeOf, TILE_PX, unionOf, WORLD_UNITS, zoomToSpan, type Box } from './plane';
import { readRecords, writeRecord, type StoredFeature } from './records';
import type { Drawing, Geometry, TileLayer } from './schema';

const FILE = 'map.sqlite';
/** A tile then spans at most 8 × 8 cells of the features that first show in it. */
const MAX_CELL_DEPTH = 3;

interface Bundle {
  minZoom: number;
  box: Box;
  records: PbfWriter;
}

function bundleKey(box: Box, minZoom: number): number {
  const zoom = Math.min(
    MAX_TILE_ZOOM,
    minZoom + MAX_CELL_DEPTH,
    zoomToSpan(sizeOf(box), TILE_PX / 2),
  );
  const cellUnits = WORLD_UNITS >> zoom;
  const cell = (Math.floor(box[0] / cellUnits) << zoom) + Math.floor(box[1] / cellUnits);
  return (cell * 16 + zoom) * 16 + minZoom;
}

export function createFeatureWriter(dir: string) {
  const layers = new Map<TileLayer, Map<number, Bundle>>();

  return {
    add({ layer, minZoom: wantedZoom, properties }: Drawing, geometry: Geometry): void {
      const minZoom = Math.min(wantedZoom, MAX_TILE_ZOOM);
      const box = boxOf(geometry);
      const key = bundleKey(box, minZoom);
      let bundles = layers.get(layer);
      if (!bundles) layers.set(layer, (bundles = new Map<number, Bundle>()));
      let bundle = bundles.get(key);
      if (!bundle) bundles.set(key, (bundle = { minZoom, box, records: new PbfWriter() }));
      bundle.box = unionOf(bundle.box, box);
      writeRecord(bundle.records, { box, propertiesJson: JSON.stringify(properties), geometry });
    },

    remove(layer: TileLayer, isUnwanted: (feature: StoredFeature) => boolean): void {
      for (const bundle of layers.get(layer)?.values() ?? []) {
        const features = readRecords(bundle.records.finish(), bundle.box);
        bundle.records = new PbfWriter();
        for (const feature of features)
          if (!isUnwanted(feature)) writeRecord(bundle.records, feature);
      }
    },

    save(): void {
      const db = new Database(join(dir, FILE));
      db.transaction(() => {
        db.exec(`CREATE VIRTUAL TABLE bundles USING rtree_i32(
          id, min_x, max_x, min_y, max_y, min_zoom, max_zoom, +layer, +records)`);
        const insert =
          db.prepare(`INSERT INTO bundles (min_x, min_y, max_x, max_y, min_zoom, max_zoom, layer, records)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?)`);
        for (const [layer, bundles] of layers) {
          for (const { box, minZoom, records } of bundles.values()) {
            insert.run(...box, minZoom, MAX_TILE_ZOOM, layer, records.finish());
          }
        }
      })();
      db.close();
    },
  };
}

export function openFeatures(dir: string) {
  const db = new Database(join(dir, FILE), { readonly: true });
  const select = db.prepare<number[], { layer: TileLayer; records: Buffer }>(
    `SELECT layer, records FROM bundles
     WHERE max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ? AND min_zoom <= ?`,
  );
  return {
    /** What shows at a zoom within an area, in runs of one layer. */
    find: (area: Box, zoom: number) =>
      select
        .all(...area, zoom)
        .map(({ layer, records }) => ({ layer, features: readRecords(records, area) })),
    close: () => void db.close(),
  };
}
