import { GeoJSONSource, Layer, type LayerProps } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';
import type { MapSourceProps } from './types';

export function MapSource({ id, data, layers, beforeId, cluster, onPress }: MapSourceProps) {
  // Handed an object, the library would write it out again at each render.
  const json = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource
      id={id}
      data={json}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoom={cluster?.maxZoom}
      onPress={
        onPress &&
        ((event) => {
          event.stopPropagation();
          const [feature] = event.nativeEvent.features;
          if (feature) onPress(feature);
        })
      }
    >
      {layers.map((layer) => (
        // The two MapLibre packages each declare the same style specification.
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={beforeId} />
      ))}
    </GeoJSONSource>
  );
}
