import { MAP_IMAGES, MAP_LAYERS } from '@driver-alert/contract';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { MapLayer } from '../../device';
import { useAccount } from '../../runtime';
import { PALETTES, useThemeName } from '../../ui';
import { LABEL_FONT, MapSource, toPointFeatures } from '../map';
import { timeLabels, toLineFeatures } from './routeFeatures';

const LINE_COLORS = {
  day: { chosen: '#2479FF', chosenEdge: '#0A4BB5', other: '#AFC8F2', otherEdge: '#6F8FC4' },
  night: { chosen: '#4C94FF', chosenEdge: '#0B2F6B', other: '#7487A8', otherEdge: '#1B2A45' },
};

const line = (id: string, isChosen: boolean, color: string, extraDp: number): MapLayer => ({
  id,
  type: 'line',
  filter: ['==', ['get', 'isChosen'], isChosen],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': ['interpolate', ['linear'], ['zoom'], 12, 4.5 + extraDp, 17, 11 + extraDp],
  },
});

const linesIn = (colors: typeof LINE_COLORS.day) => [
  line('other-routes-edge', false, colors.otherEdge, 3),
  line('other-routes', false, colors.other, 0),
  line('route-edge', true, colors.chosenEdge, 4),
  line('route', true, colors.chosen, 1),
];
const LINE_LAYERS = { day: linesIn(LINE_COLORS.day), night: linesIn(LINE_COLORS.night) };

const MARK_LAYERS: MapLayer[] = [
  {
    id: 'route-times',
    type: 'symbol',
    filter: ['has', 'label'],
    layout: {
      'icon-image': MAP_IMAGES.priceTag,
      'icon-text-fit': 'both',
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONT,
      'text-size': 14,
      'icon-allow-overlap': true,
      'text-allow-overlap': true,
      'symbol-sort-key': ['case', ['get', 'isChosen'], 1, 0],
    },
    paint: { 'text-color': ['case', ['get', 'isChosen'], PALETTES.day.accent, PALETTES.day.muted] },
  },
  {
    id: 'destination',
    type: 'symbol',
    filter: ['!', ['has', 'label']],
    layout: {
      'icon-image': MAP_IMAGES.destination,
      'icon-anchor': 'bottom',
      'icon-allow-overlap': true,
    },
  },
];

/** The routes on offer or, while navigating, the way ahead and any faster one beside it. */
export function RouteLines() {
  const { drive } = useAccount();
  const preview = useStore(drive.preview);
  const { plan, offer, arrivedAt } = useStore(drive.trip);
  const stepIndex = useStore(drive.guidance, (guidance) => guidance?.stepIndex ?? 1);

  const lines = useMemo(() => {
    if (preview.destination || !plan) return toLineFeatures(preview.routes, preview.chosenIndex, 0);
    const routes = offer ? [plan.route, offer.course.plan.route] : [plan.route];
    return toLineFeatures(routes, 0, plan.route.steps[stepIndex - 1]?.pointIndex ?? 0);
  }, [preview, plan, offer, stepIndex]);

  const marks = useMemo(() => {
    const destination = preview.destination ?? plan?.destination ?? arrivedAt;
    const labels = timeLabels(preview.routes, preview.chosenIndex);
    return toPointFeatures(destination ? [...labels, destination] : []);
  }, [preview, plan, arrivedAt]);

  function choose({ properties }: Feature) {
    if (typeof properties?.index === 'number') drive.chooseRoute(properties.index);
  }
  const onPress = preview.destination ? choose : undefined;

  return (
    <>
      <MapSource
        id="routes"
        data={lines}
        layers={LINE_LAYERS[useThemeName()]}
        beforeId={MAP_LAYERS.aboveRoute}
        onPress={onPress}
      />
      <MapSource id="route-marks" data={marks} layers={MARK_LAYERS} onPress={onPress} />
    </>
  );
}
