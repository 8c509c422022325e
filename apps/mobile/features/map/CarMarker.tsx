import { MAP_IMAGES } from '@driver-alert/contract';
import type { Sighting } from '@driver-alert/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { MapLayer } from '../../device';
import { toPointFeatures } from './Pins';
import { between, type Pose } from './pose';
import { MapSource } from './TownMap';

const LAYERS: MapLayer[] = [
  {
    id: 'car',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      // Over a whole route, it would hide the first turns.
      'icon-size': ['interpolate', ['linear'], ['zoom'], 12, 0.55, 15, 1],
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];

/** Moves from wherever it is shown to each new pose, in the same time as the camera does. */
function useGlide(pose: Pose | null): Sighting | null {
  const [shown, setShown] = useState<Sighting | null>(pose);
  const shownNow = useEffectEvent(() => shown);

  useEffect(() => {
    const from = shownNow();
    const startMs = performance.now();
    let frame = requestAnimationFrame(function draw() {
      const elapsedMs = performance.now() - startMs;
      if (from && pose && elapsedMs < pose.glideMs) {
        setShown(between(from, pose, elapsedMs / pose.glideMs));
        frame = requestAnimationFrame(draw);
      } else setShown(pose);
    });
    return () => cancelAnimationFrame(frame);
  }, [pose]);

  return shown;
}

/** An arrow, or a dot until the car has had a heading. */
export function CarMarker({ pose }: { pose: Pose | null }) {
  const shown = useGlide(pose);
  const data = useMemo(() => {
    if (!shown) return toPointFeatures([]);
    const { lat, lng, headingDeg } = shown;
    const image = headingDeg === null ? MAP_IMAGES.position : MAP_IMAGES.car;
    const marker = { lat, lng, image, headingDeg: headingDeg ?? 0 };
    return toPointFeatures([marker]);
  }, [shown]);
  return <MapSource id="car" data={data} layers={LAYERS} />;
}
