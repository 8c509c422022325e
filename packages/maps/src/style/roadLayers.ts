import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { ROAD_KINDS, ROAD_LEVELS, type RoadKind, type TrackKind } from '../tiles/schema';
import { byKind, byZoom, from, isKind, orderIn } from './expressions';
import { ONEWAY_IMAGE } from './mapImages';
import type { Palette } from './palette';

const WIDTH_ZOOMS = [6, 10, 12, 14, 16, 18, 20];
const WIDTHS_PX: Record<RoadKind, number[]> = {
  service: [0, 0, 0, 0.8, 4, 13, 46],
  street: [0, 0, 0.8, 2.4, 9, 28, 100],
  tertiary: [0, 0.8, 1.4, 3.6, 12, 34, 120],
  secondary: [0.3, 1.2, 1.8, 4.4, 14, 40, 140],
  primary: [0.6, 1.6, 2.3, 5, 16, 46, 160],
  trunk: [0.8, 1.9, 2.7, 5.5, 17, 48, 170],
  motorway: [1, 2.3, 3.1, 6, 18, 52, 180],
};
const EDGES_PX = [0, 0, 0.4, 0.8, 1, 1.5, 2.5];
const MIN_EDGED_ZOOM = 12;
const RAMP_WIDTH_SHARE = 0.6;
const WIDTH_GROWTH = 1.6;

function roadWidth(edgeCount: number): Expression {
  const share: Expression = ['case', ['has', 'ramp'], RAMP_WIDTH_SHARE, 1];
  const stops = WIDTH_ZOOMS.map((zoom, i): [number, Expression] => {
    const widths = byKind(
      Object.fromEntries(ROAD_KINDS.map((kind) => [kind, WIDTHS_PX[kind][i]!])),
    );
    return [zoom, ['+', ['*', widths, share], edgeCount * EDGES_PX[i]!]];
  });
  return byZoom(stops, WIDTH_GROWTH);
}

/** All edges go under all surfaces, so that the roads of one level flow into each other. */
function roadsAt(level: keyof typeof ROAD_LEVELS, palette: Palette): LineLayerSpecification[] {
  const stroke = (
    name: string,
    color: Expression,
    edgeCount: number,
    isRound: boolean,
  ): LineLayerSpecification => ({
    id: `${level}-${name}`,
    type: 'line',
    ...from('roads'),
    filter: ['==', ['get', 'level'], ROAD_LEVELS[level]],
    layout: {
      'line-cap': isRound ? 'round' : 'butt',
      'line-join': 'round',
      'line-sort-key': orderIn(ROAD_KINDS),
    },
    paint: {
      'line-color': color,
      'line-width': roadWidth(edgeCount),
      'line-opacity': level === 'tunnel' ? 0.35 : 1,
    },
  });
  // A glide from dark to white would pass through the ground's own colour.
  const surface: Expression = [
    'step',
    ['zoom'],
    byKind(palette.roadFromAfar),
    MIN_EDGED_ZOOM,
    byKind(palette.road),
  ];
  return [
    {
      ...stroke('edges', byKind(palette.roadEdge), 2, level === 'surface'),
      minzoom: MIN_EDGED_ZOOM,
    },
    stroke('roads', surface, 0, level !== 'tunnel'),
  ];
}

function track(
  kind: TrackKind,
  color: string,
  [farPx, nearPx]: [number, number],
  dashes?: number[],
): LineLayerSpecification {
  return {
    id: `track-${kind}`,
    type: 'line',
    ...from('tracks'),
    filter: isKind(kind),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': byZoom(
        [
          [11, farPx],
          [18, nearPx],
        ],
        WIDTH_GROWTH,
      ),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

export const roadLayers = (palette: Palette): LayerSpecification[] => [
  track('ferry', palette.ferry, [0.7, 2], [4, 3]),
  track('pier', palette.ground, [0.5, 14]),
  track('taxiway', palette.paving, [0.5, 50]),
  track('runway', palette.rail, [2, 130]),
  ...roadsAt('tunnel', palette),
  { ...track('path', palette.path, [0.6, 2], [2, 1.5]), minzoom: 15 },
  track('pedestrian', palette.paving, [0.4, 16]),
  ...roadsAt('surface', palette),
  track('rail', palette.rail, [0.6, 2.2]),
  ...roadsAt('bridge', palette),
  {
    id: 'oneway-arrows',
    type: 'symbol',
    ...from('roads'),
    minzoom: 16,
    filter: [
      'all',
      ['has', 'oneway'],
      ['!=', ['get', 'level'], ROAD_LEVELS.tunnel],
      ['!', isKind('service')],
    ],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 160,
      'icon-image': ONEWAY_IMAGE,
      'icon-size': byZoom([
        [16, 0.65],
        [18, 1],
      ]),
      'icon-rotation-alignment': 'map',
    },
  },
];
