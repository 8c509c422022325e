import { MAP_PATHS, MAX_TILE_ZOOM, type MapTheme } from '@driver-alert/contract';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Manifest } from '../region/manifest';
import { mapBounds } from '../tiles/plane';
import { SOURCE } from './expressions';
import { buildingLayer, groundLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import { PALETTES } from './palette';
import { roadLayers } from './roadLayers';

interface StyleOptions {
  /** The server's address as the app reaches it: MapLibre Native takes no relative URLs. */
  baseUrl: string;
  theme: MapTheme;
  region: Pick<Manifest, 'id' | 'locality'>;
}

/** One style for phone and web, so it uses only what MapLibre Native can draw too. */
export function mapStyle({ baseUrl, theme, region }: StyleOptions): StyleSpecification {
  const palette = PALETTES[theme];
  const { west, south, east, north } = mapBounds(region.locality.bounds);
  const urlOf = (path: string) => baseUrl.replace(/\/$/, '') + path;
  return {
    version: 8,
    name: theme,
    sprite: urlOf(MAP_PATHS.sprite(1)),
    // MapLibre Native would leave a font file out of its offline packs, and wrap no label in it.
    glyphs: urlOf(MAP_PATHS.glyphs('{fontstack}', '{range}')),
    light: { anchor: 'viewport', position: [1.15, 225, 35], intensity: palette.lightIntensity },
    sources: {
      [SOURCE]: {
        type: 'vector',
        tiles: [urlOf(MAP_PATHS.tile(region.id, '{z}', '{x}', '{y}'))],
        maxzoom: MAX_TILE_ZOOM,
        bounds: [west, south, east, north],
        attribution: '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>',
      },
    },
    layers: [
      ...groundLayers(palette),
      ...roadLayers(palette),
      buildingLayer(palette),
      ...labelLayers(theme),
    ],
  };
}
