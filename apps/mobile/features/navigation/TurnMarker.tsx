import {
  measurePath,
  movePoint,
  pointAlong,
  type LatLng,
  type Route,
  type RouteStep,
} from '@driver-alert/core';
import type { MultiLineString } from 'geojson';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { MapLayer } from '../../device';
import { toLngLat } from '../../device/map/coordinates';
import { useAccount } from '../../runtime';
import { PALETTES } from '../../ui';
import { MapSource } from '../map';
import { useGuidance } from './useGuidance';

const ARROW_M = { before: 24, after: 34, barb: 11 };
const BARB_DEG = 140;
/** Above this speed the camera draws back, and the arrow grows to match. */
const TOWN_MPS = 10;

const stroke = (id: string, color: string, widthDp: number): MapLayer => ({
  id,
  type: 'line',
  minzoom: 15,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': ['interpolate', ['linear'], ['zoom'], 15, widthDp * 0.75, 17, widthDp],
  },
});

const LAYERS = [
  stroke('turn-edge', PALETTES.day.inverse, 10),
  stroke('turn', PALETTES.day.onInverse, 6.5),
];

function arrowThrough({ polyline, steps }: Route, step: RouteStep): LatLng[][] {
  const { pointIndex, endIndex = pointIndex } = step;
  const approach = steps[steps.indexOf(step) - 1] ?? step;
  const scale = Math.max(1, approach.distanceM / (approach.durationS || Infinity) / TOWN_MPS);
  const path = measurePath(polyline);
  const fromM = (path.pointsAlongM[pointIndex] ?? 0) - scale * ARROW_M.before;
  const toM = (path.pointsAlongM[endIndex] ?? 0) + scale * ARROW_M.after;
  const bendsM = path.pointsAlongM.filter((alongM) => alongM > fromM && alongM < toM);
  const tip = pointAlong(path, toM);
  const barb = (deg: number) => movePoint(tip, scale * ARROW_M.barb, tip.headingDeg + deg);
  return [
    [fromM, ...bendsM, toM].map((alongM) => pointAlong(path, alongM)),
    [barb(BARB_DEG), tip, barb(-BARB_DEG)],
  ];
}

/** The next maneuver as an arrow on the road, which tells one side street from the next. */
export function TurnMarker() {
  const route = useStore(useAccount().drive.trip, ({ plan }) => plan?.route);
  const step = useGuidance((guidance) => guidance.step);
  const data = useMemo((): MultiLineString => {
    const lines = route && step && step !== route.steps.at(-1) ? arrowThrough(route, step) : [];
    return { type: 'MultiLineString', coordinates: lines.map((line) => line.map(toLngLat)) };
  }, [route, step]);
  return <MapSource id="turn" data={data} layers={LAYERS} />;
}
