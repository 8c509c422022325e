/** The real map, which also lists itself so that a test can ask what it has drawn. */
import { mapKit } from '@driver-alert/mobile/device/map';
import { GlContext } from '@driver-alert/mobile/device/map/glContext';
import type { MapKit, MapViewProps } from '@driver-alert/mobile/device/map/types';
import type { Map as GlMap } from 'maplibre-gl';
import { use, useEffect } from 'react';

export const maps = new Set<GlMap>();

function Observer() {
  const map = use(GlContext)?.map;
  useEffect(() => {
    if (!map) return;
    maps.add(map);
    return () => void maps.delete(map);
  }, [map]);
  return null;
}

function View({ children, ...props }: MapViewProps) {
  return (
    <mapKit.View {...props}>
      {children}
      <Observer />
    </mapKit.View>
  );
}

export const observedMapKit: MapKit = { ...mapKit, View };
