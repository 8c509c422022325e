import { MAP_FONT, MAP_LAYERS, type MapTheme } from '@driver-alert/contract';
import { keysOf } from '@driver-alert/core';
import type {
  ExpressionSpecification as Expression,
  SymbolLayerSpecification as SymbolLayer,
} from '@maplibre/maplibre-gl-style-spec';
import { ROAD_KINDS } from '../tiles/schema';
import { byKind, byZoom, from, isKind, orderIn } from './expressions';
import { EXIT_IMAGE, poiImage, shieldImage } from './mapImages';
import { PALETTES } from './palette';
import { POI_LAYERS, POI_LOOKS } from './pois';

const NEAR_ZOOM = 15;
const NEAR_ROAD_NAME_SIZE = byZoom([
  [NEAR_ZOOM, 12],
  [18, byKind({ service: 12, street: 14.5, primary: 15.5 })],
]);

/** Where two labels meet, that of the later layer stays. */
export function labelLayers(theme: MapTheme): SymbolLayer[] {
  const { text, halo } = PALETTES[theme];

  const label = (
    color: string | Expression,
    { layout, paint, ...layer }: Omit<SymbolLayer, 'type'>,
  ): SymbolLayer => ({
    type: 'symbol',
    ...layer,
    layout: {
      'text-font': [MAP_FONT],
      'text-field': ['get', 'name'],
      'text-max-width': 8,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.6, ...paint },
  });

  function pois(id: string) {
    const kinds = keysOf(POI_LOOKS).filter((kind) => POI_LOOKS[kind].layer === id);
    const minZooms = Object.fromEntries(kinds.map((kind) => [kind, POI_LOOKS[kind].minZoom]));
    return label(text.quiet, {
      id,
      ...from('pois'),
      filter: ['all', isKind(...kinds), ['>=', ['zoom'], byKind(minZooms)]],
      layout: {
        'symbol-sort-key': orderIn(kinds),
        'icon-image': byKind(Object.fromEntries(kinds.map((kind) => [kind, poiImage(kind)]))),
        'icon-padding': 22,
        'text-size': 11.5,
        'text-anchor': 'top',
        'text-offset': [0, 1.1],
        'text-padding': 10,
      },
    });
  }

  const roadNames = (id: string, size: number | Expression, spacingPx: number) =>
    label(text.road, {
      id,
      ...from('road_names'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': spacingPx,
        'symbol-sort-key': orderIn(ROAD_KINDS.toReversed()),
        // Names stand up on a tilted map, where flat ones are too foreshortened for a glance.
        'text-pitch-alignment': 'viewport',
        'text-max-angle': 30,
        'text-padding': 4,
        'text-size': size,
      },
    });

  return [
    label(text.quiet, {
      id: 'house-numbers',
      ...from('addresses'),
      minzoom: 18,
      layout: { 'text-field': ['get', 'number'], 'text-size': 10, 'text-padding': 10 },
    }),
    ...POI_LAYERS.map(pois),
    label(byKind({ water: text.water, park: text.park }), {
      id: 'nature-names',
      ...from('names'),
      filter: ['all', isKind('water', 'park'), ['>=', ['zoom'], ['get', 'rank']]],
      layout: { 'symbol-sort-key': ['get', 'rank'], 'text-size': 12, 'text-padding': 10 },
    }),
    // MapLibre wants room on a road for a name at its largest, so the small ones stand apart.
    { ...roadNames('far-road-names', 11, 170), maxzoom: NEAR_ZOOM },
    { ...roadNames('road-names', NEAR_ROAD_NAME_SIZE, 300), minzoom: NEAR_ZOOM },
    label(text.strong, {
      id: MAP_LAYERS.aboveRoute,
      ...from('road_refs'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': byZoom([
          [10, 220],
          [16, 600],
        ]),
        'symbol-sort-key': orderIn(ROAD_KINDS.toReversed()),
        'icon-image': shieldImage(theme),
        'icon-text-fit': 'both',
        'icon-text-fit-padding': [0, 2, 0, 2],
        'icon-rotation-alignment': 'viewport',
        'icon-padding': 20,
        'text-field': ['get', 'ref'],
        'text-rotation-alignment': 'viewport',
        'text-max-angle': 180,
        'text-size': 10,
      },
      paint: { 'text-halo-width': 0 },
    }),
    label('#FFFFFF', {
      id: 'exit-numbers',
      ...from('exits'),
      layout: {
        'icon-image': EXIT_IMAGE,
        'icon-text-fit': 'both',
        'icon-text-fit-padding': [0, 2, 0, 2],
        'icon-padding': 16,
        'text-field': ['concat', 'Exit ', ['get', 'ref']],
        'text-size': 10,
      },
      paint: { 'text-halo-width': 0 },
    }),
    label(text.quiet, {
      id: 'district-names',
      ...from('names'),
      maxzoom: 16,
      filter: isKind('district'),
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-size': byZoom([
          [12, 10],
          [15, 12.5],
        ]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 14,
      },
    }),
    label(text.strong, {
      id: 'town-names',
      ...from('names'),
      maxzoom: 15,
      filter: isKind('city', 'town', 'village'),
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-padding': 8,
        'text-size': byZoom([
          [7, byKind({ city: 14, town: 11, village: 10 })],
          [14, byKind({ city: 22, town: 18, village: 15 })],
        ]),
      },
    }),
  ];
}
