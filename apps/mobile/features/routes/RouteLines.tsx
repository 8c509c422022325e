import { MAP_IMAGES, MAP_LAYERS } from '@driver-alert/contract';
import { formatDuration, hazardsOnPath, type Route } from '@driver-alert/core';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { MapLayer } from '../../device';
import { useAccount } from '../../runtime';
import { PALETTES, useThemeName } from '../../ui';
import { DESTINATION_PIN, LABEL_FONT, MapSource, toPointFeatures } from '../map';
import { labelSpots } from './labelSpots';
import { pathOf } from './pathOf';
import { toLineFeatures } from './routeFeatures';

const LINE_COLORS = {
  day: { chosen: '#2479FF', chosenEdge: '#0A4BB5', other: '#AFC8F2', otherEdge: '#6F8FC4' },
  night: { chosen: '#4C94FF', chosenEdge: '#0B2F6B', other: '#8499BF', otherEdge: '#1B2A45' },
};

const line = (id: string, isChosen: boolean, color: string, extraDp: number): MapLayer => ({
  id,
  type: 'line',
  filter: ['==', ['get', 'isChosen'], isChosen],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': [
      'interpolate',
      ['linear'],
      ['zoom'],
      12,
      4.5 + extraDp,
      14,
      6 + extraDp,
      17,
      15 + extraDp,
    ],
  },
});

/** Unseen symbols along the routes, which keep the map's names and shops off them. */
const CLEARANCE: MapLayer = {
  id: 'route-clearance',
  type: 'symbol',
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 30,
    'icon-image': MAP_IMAGES.clearance,
    'icon-allow-overlap': true,
  },
};

const linesIn = (colors: typeof LINE_COLORS.day) => [
  line('other-routes-edge', false, colors.otherEdge, 3),
  line('other-routes', false, colors.other, 0),
  line('route-edge', true, colors.chosenEdge, 4),
  line('route', true, colors.chosen, 1),
  CLEARANCE,
];
const LINE_LAYERS = { day: linesIn(LINE_COLORS.day), night: linesIn(LINE_COLORS.night) };

const MARK_LAYERS: MapLayer[] = [
  {
    id: 'route-times',
    type: 'symbol',
    filter: ['has', 'label'],
    layout: {
      'icon-image': ['case', ['get', 'isChosen'], MAP_IMAGES.chosenTag, MAP_IMAGES.priceTag],
      'icon-text-fit': 'both',
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONT,
      'text-size': 14,
      // Where the map is too small for them all, the chosen route's label is tried first.
      'symbol-sort-key': ['case', ['get', 'isChosen'], 0, 1],
    },
    paint: {
      'text-color': ['case', ['get', 'isChosen'], PALETTES.day.onAccent, PALETTES.day.text],
    },
  },
  { ...DESTINATION_PIN, filter: ['!', ['has', 'label']] },
];

/** Each route's time, where there is a choice. */
function useTimeLabels(routes: readonly Route[], chosenIndex: number) {
  const hazards = useStore(
    useAccount().nearby.hazards,
    ({ things }) => routes.length > 1 && things,
  );
  const spots = useMemo(() => {
    if (!hazards) return [];
    const paths = routes.map(pathOf);
    const pins = paths.flatMap((path) => hazardsOnPath(path, hazards));
    return labelSpots(paths, pins);
  }, [routes, hazards]);
  return useMemo(
    () =>
      routes.flatMap(({ durationS }, index) => {
        const spot = spots[index];
        const isChosen = index === chosenIndex;
        return spot ? { ...spot, index, isChosen, label: formatDuration(durationS) } : [];
      }),
    [spots, routes, chosenIndex],
  );
}

/** The routes on offer or, while navigating, the way ahead and any faster one beside it. */
export function RouteLines() {
  const { drive } = useAccount();
  const preview = useStore(drive.preview);
  const { plan, offer, arrivedAt } = useStore(drive.trip);
  const stepIndex = useStore(drive.guidance, (guidance) => guidance?.stepIndex ?? 1);

  const lines = useMemo(() => {
    if (preview.routes.length > 0 || !plan)
      return toLineFeatures(preview.routes, preview.chosenIndex, 0);
    const routes = offer ? [plan.route, offer.course.plan.route] : [plan.route];
    return toLineFeatures(routes, 0, plan.route.steps[stepIndex - 1]?.pointIndex ?? 0);
  }, [preview, plan, offer, stepIndex]);

  const labels = useTimeLabels(preview.routes, preview.chosenIndex);
  const destination = preview.destination ?? plan?.destination ?? arrivedAt;
  const marks = useMemo(
    () => toPointFeatures(destination ? [...labels, destination] : []),
    [labels, destination],
  );

  function choose({ properties }: Feature) {
    if (typeof properties?.index === 'number') drive.chooseRoute(properties.index);
  }
  const onPress = preview.routes.length > 0 ? choose : undefined;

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
