/** Looks at a region's tiles through an independent decoder, as a map client would. */
import type { LatLng } from '@driver-alert/core';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import pointInPolygon from 'point-in-polygon-hao';
import type { Tiles } from '../../src/tiles/tiles';

export function tileAt(
  { lat, lng }: LatLng,
  zoom: number,
): [zoom: number, column: number, row: number] {
  const fromTop = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return [zoom, Math.floor(((lng + 180) / 360) * 2 ** zoom), Math.floor(fromTop * 2 ** zoom)];
}

/** One layer of the tile around a point, as GeoJSON. */
export function featuresAt(tiles: Tiles, name: string, point: LatLng, zoom = 14) {
  const [, column, row] = tileAt(point, zoom);
  const layer = new VectorTile(new PbfReader(tiles.tile(zoom, column, row))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
    layer!.feature(i).toGeoJSON(column, row, zoom),
  );
}

/** The properties of the layer's polygons that lie over a point. */
export const areasOver = (tiles: Tiles, name: string, point: LatLng, zoom = 14) =>
  featuresAt(tiles, name, point, zoom)
    .filter(({ geometry }) => {
      if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return false;
      const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
      return polygons.some((rings) => pointInPolygon([point.lng, point.lat], rings));
    })
    .map(({ properties }) => ({ ...properties }));

export const isWet = (tiles: Tiles, point: LatLng, zoom = 14): boolean =>
  areasOver(tiles, 'water', point, zoom).length > 0;
