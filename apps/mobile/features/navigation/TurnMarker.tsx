import { MAP_IMAGES } from '@driver-alert/contract';
import { pointAlong, type Path, type RouteStep } from '@driver-alert/core';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { MapLayer } from '../../device';
import { toLngLat } from '../../device/map/coordinates';
import { useAccount } from '../../runtime';
import { MapSource, toPointFeatures } from '../map';
import { useGuidance } from './useGuidance';

const ARROW_M = { before: 26, after: 26 };
/** Above this speed the camera draws back, and the arrow grows to match. */
const TOWN_MPS = 10;
const [FAR_ZOOM, NEAR_ZOOM] = [15, 17];
const FAR_SCALE = 0.7;

const stroke = (id: string, color: string, widthDp: number): MapLayer => ({
  id,
  type: 'line',
  minzoom: FAR_ZOOM,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': [
      'interpolate',
      ['linear'],
      ['zoom'],
      FAR_ZOOM,
      widthDp * FAR_SCALE,
      NEAR_ZOOM,
      widthDp,
    ],
  },
});

/** The white shaft goes last, and so covers the head's rim where the two meet. */
const LAYERS: MapLayer[] = [
  stroke('turn-edge', '#0A3A8C', 14),
  {
    id: 'turn-head',
    type: 'symbol',
    minzoom: FAR_ZOOM,
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': MAP_IMAGES.arrowHead,
      'icon-size': ['interpolate', ['linear'], ['zoom'], FAR_ZOOM, 1.2 * FAR_SCALE, NEAR_ZOOM, 1.2],
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
    },
  },
  stroke('turn', 'white', 10),
];

function arrowThrough(path: Path, approach: RouteStep, step: RouteStep): Feature[] {
  const { pointIndex, endIndex = pointIndex } = step;
  const scale = Math.max(1, approach.distanceM / (approach.durationS || Infinity) / TOWN_MPS);
  const fromM = (path.pointsAlongM[pointIndex] ?? 0) - scale * ARROW_M.before;
  const toM = (path.pointsAlongM[endIndex] ?? 0) + scale * ARROW_M.after;
  const bendsM = path.pointsAlongM.filter((alongM) => alongM > fromM && alongM < toM);
  const coordinates = [fromM, ...bendsM, toM].map((alongM) => toLngLat(pointAlong(path, alongM)));
  return [
    { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: {} },
    ...toPointFeatures([pointAlong(path, toM)]).features,
  ];
}

/** The next maneuver as an arrow on the road, which tells one side street from the next. */
export function TurnMarker() {
  const { plan, path } = useStore(useAccount().drive.trip);
  const stepIndex = useGuidance((guidance) => guidance.stepIndex) ?? 0;
  const data = useMemo((): FeatureCollection => {
    // The last step is the arrival, which has its pin.
    const turns = plan?.route.steps.slice(0, -1) ?? [];
    const [approach, step] = [turns[stepIndex - 1], turns[stepIndex]];
    const features = path && approach && step ? arrowThrough(path, approach, step) : [];
    return { type: 'FeatureCollection', features };
  }, [plan, path, stepIndex]);
  return <MapSource id="turn" data={data} layers={LAYERS} />;
}
