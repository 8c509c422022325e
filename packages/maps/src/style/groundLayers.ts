import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { LAND_KINDS } from '../tiles/schema';
import { byKind, byZoom, from, orderIn } from './expressions';
import type { Palette } from './palette';

export const groundLayers = (palette: Palette): LayerSpecification[] => [
  { id: 'ground', type: 'background', paint: { 'background-color': palette.ground } },
  {
    id: 'land',
    type: 'fill',
    ...from('land'),
    layout: { 'fill-sort-key': orderIn(LAND_KINDS) },
    paint: { 'fill-color': byKind(palette.land), 'fill-antialias': false },
  },
  {
    id: 'waterways',
    type: 'line',
    ...from('waterways'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': palette.water,
      'line-width': byZoom(
        [
          [9, byKind({ river: 1, stream: 0.3 })],
          [18, byKind({ river: 18, stream: 5 })],
        ],
        1.4,
      ),
    },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': palette.water } },
  { id: 'decks', type: 'fill', ...from('decks'), paint: { 'fill-color': palette.ground } },
  {
    id: 'footprints',
    type: 'fill',
    ...from('buildings'),
    filter: ['!', ['has', 'baseM']],
    paint: {
      'fill-color': palette.footprint,
      'fill-opacity': byZoom([
        [14, 0],
        [14.5, 1],
      ]),
      'fill-antialias': false,
    },
  },
];

/** Buildings rise as the map comes close, and stay glassy so that the road behind them shows. */
export const buildingLayer = (palette: Palette): LayerSpecification => ({
  id: 'buildings',
  type: 'fill-extrusion',
  ...from('buildings'),
  minzoom: 14.5,
  paint: {
    'fill-extrusion-color': palette.building,
    'fill-extrusion-height': byZoom([
      [14, 0],
      [15, ['get', 'heightM']],
    ]),
    'fill-extrusion-base': byZoom([
      [14, 0],
      [15, ['coalesce', ['get', 'baseM'], 0]],
    ]),
    'fill-extrusion-opacity': byZoom([
      [14.5, 0],
      [15, 0.8],
      [16.5, 0.45],
    ]),
  },
});
