import { MAP_IMAGES } from '@driver-alert/contract';
import { HAZARD_KINDS, hazardsOnPath } from '@driver-alert/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { MapLayer } from '../../device';
import { useAccount, useSetting, writesTo } from '../../runtime';
import { showToast } from '../../ui';
import {
  MapSource,
  openMapSheet,
  Pins,
  toPointFeatures,
  useMapSheet,
  useShownRoutes,
  type PinLook,
} from '../map';
import { HazardSheet } from './HazardSheet';

/** Close up, hazards are the largest pins. The one whose sheet is open stands out among them. */
const lookWith = (openId: string): PinLook => ({
  layout: {
    'icon-image': ['get', 'image'],
    'icon-anchor': 'bottom',
    'icon-allow-overlap': true,
    'icon-size': [
      'interpolate',
      ['linear'],
      ['zoom'],
      12,
      0.7,
      16,
      ['case', ['==', ['get', 'id'], openId], 1.5, 1.2],
    ],
  },
  paint: { 'icon-opacity': ['case', ['get', 'isQueued'], 0.6, 1] },
});

const WARNING_LAYERS: MapLayer[] = [
  { id: 'warnings', type: 'symbol', minzoom: 13, layout: { 'icon-image': ['get', 'image'] } },
];

function RoadWarnings({ isShown }: { isShown: boolean }) {
  const warnings = useStore(useAccount().nearby.warnings, ({ things }) => things);
  const data = useMemo(() => {
    const signs = warnings.map(({ lat, lng, type }) => ({
      lat,
      lng,
      image: MAP_IMAGES.warning(type),
    }));
    return toPointFeatures(isShown ? signs : []);
  }, [warnings, isShown]);
  return <MapSource id="warnings" data={data} layers={WARNING_LAYERS} />;
}

/** The Hazards layer: fixed warnings, drivers' reports, and, fainter, the user's unsent ones. */
export function HazardPins() {
  const { nearby, outbox } = useAccount();
  const [{ hazards: isShown }] = useSetting('layers');
  const hazards = useStore(nearby.hazards, ({ things }) => things);
  const queued = useStore(
    outbox.store,
    useShallow(({ pending }) =>
      writesTo('reportHazard', pending).map(({ request }) => request.body),
    ),
  );

  const routes = useShownRoutes();

  const pins = useMemo(() => {
    if (!isShown) return [];
    // Over whole routes, only those that their cards count.
    const known = routes ? routes.flatMap((path) => hazardsOnPath(path, hazards)) : hazards;
    const all = [...queued, ...known].map(({ id, lat, lng, type }, index) => ({
      id,
      lat,
      lng,
      image: MAP_IMAGES.hazard(type),
      isQueued: index < queued.length,
    }));
    // Routes share hazards, and a report's push can overtake its reply.
    return [...new Map(all.map((pin) => [pin.id, pin])).values()];
  }, [hazards, queued, routes, isShown]);

  const sheet = useMapSheet();
  const openId = (sheet?.type === HazardSheet && sheet.key) || '';
  const look = useMemo(() => lookWith(openId), [openId]);

  function open(id: string) {
    if (hazards.some((hazard) => hazard.id === id)) openMapSheet(<HazardSheet key={id} id={id} />);
    else showToast('Your report is waiting for a connection');
  }

  return (
    <>
      <RoadWarnings isShown={isShown && !routes} />
      <Pins
        id="hazards"
        pins={pins}
        look={look}
        clusterColor={HAZARD_KINDS.road_hazard.color}
        mattersOnRoutes
        onPress={open}
      />
    </>
  );
}
