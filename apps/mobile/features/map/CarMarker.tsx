import { MAP_IMAGES } from '@driver-alert/contract';
import type { Sighting } from '@driver-alert/core';
import { useMemo } from 'react';
import type { MapLayer } from '../../device';
import { toPointFeatures } from './Pins';
import { glideCar, type Pose } from './pose';
import { MapSource } from './TownMap';
import { useGlide } from './useGlide';

const LAYERS: MapLayer[] = [
  {
    id: 'car',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      // Over a whole route, it would hide the first turns.
      'icon-size': ['interpolate', ['linear'], ['zoom'], 12, 0.55, 14, 0.75, 15.3, 1.25],
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];

/** An arrow, or a dot until the car has had a heading. */
export function CarMarker({ pose }: { pose: Pose | null }) {
  const shown = useGlide<Sighting | null>(pose, pose?.glideMs ?? 0, glideCar);
  const data = useMemo(() => {
    if (!shown) return toPointFeatures([]);
    const { lat, lng, headingDeg } = shown;
    const image = headingDeg === null ? MAP_IMAGES.position : MAP_IMAGES.car;
    const marker = { lat, lng, image, headingDeg: headingDeg ?? 0 };
    return toPointFeatures([marker]);
  }, [shown]);
  return <MapSource id="car" data={data} layers={LAYERS} />;
}
