import { MAP_FONT, MAP_IMAGES } from '@driver-alert/contract';
import type { LatLng } from '@driver-alert/core';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import type { MapLayer, SymbolLayer } from '../../device';
import { fromLngLat, toLngLat } from '../../device/map/coordinates';
import { useShownRoutes, zoomInOn } from './mapView';
import { MapSource } from './TownMap';

/** From the zoom at which the map follows a car, every pin stands by itself. */
const CLUSTER = { radius: 44, maxZoom: 14 };

/** The `text-font` of any label. */
export const LABEL_FONT: ['literal', string[]] = ['literal', [MAP_FONT]];

export const DESTINATION_PIN: SymbolLayer = {
  id: 'destination',
  type: 'symbol',
  layout: {
    'icon-image': MAP_IMAGES.destination,
    'icon-anchor': 'bottom',
    'icon-allow-overlap': true,
  },
};

/** Each point's other fields become its feature's properties. */
export const toPointFeatures = (points: readonly LatLng[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: points.map(({ lat, lng, ...properties }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat({ lat, lng }) },
    properties,
  })),
});

export type PinLook = Pick<SymbolLayer, 'layout' | 'paint' | 'minzoom'>;

interface PinsProps {
  id: string;
  /** With only the fields that `look` reads. Compared by identity, as is `look`. */
  pins: readonly (LatLng & { id: string })[];
  look: PinLook;
  /** Dark enough for a white count. */
  clusterColor: string;
  /** Keeps them in sight while whole routes are shown. Other pins would hide the routes then. */
  mattersOnRoutes?: boolean;
  onPress: (id: string) => void;
}

const layersOf = (id: string, look: PinLook, clusterColor: string): MapLayer[] => [
  {
    id: `${id}-clusters`,
    type: 'circle',
    filter: ['has', 'point_count'],
    paint: {
      'circle-color': clusterColor,
      'circle-radius': ['step', ['get', 'point_count'], 14, 10, 17, 100, 20],
      'circle-stroke-color': 'white',
      'circle-stroke-width': 2,
    },
  },
  {
    id: `${id}-counts`,
    type: 'symbol',
    filter: ['has', 'point_count'],
    layout: {
      'text-field': ['to-string', ['get', 'point_count']],
      'text-font': LABEL_FONT,
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': 'white' },
  },
  { id, type: 'symbol', filter: ['!', ['has', 'point_count']], ...look },
];

/** Pins that gather into counted clusters where they crowd. A press on a cluster zooms in. */
export function Pins({
  id,
  pins,
  look,
  clusterColor,
  mattersOnRoutes = false,
  onPress,
}: PinsProps) {
  const isShown = useShownRoutes() === null || mattersOnRoutes;
  const data = useMemo(() => toPointFeatures(isShown ? pins : []), [pins, isShown]);
  const layers = useMemo(() => layersOf(id, look, clusterColor), [id, look, clusterColor]);

  function press({ geometry, properties }: Feature) {
    if (typeof properties?.id === 'string') onPress(properties.id);
    else if (geometry.type === 'Point') zoomInOn(fromLngLat(geometry.coordinates));
  }

  return <MapSource id={id} data={data} layers={layers} cluster={CLUSTER} onPress={press} />;
}
