import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import { use, useEffect, useEffectEvent } from 'react';
import { GlContext } from './glContext';
import type { MapLayer, MapSourceProps } from './types';

function add(map: GlMap, { id, layers, beforeId, cluster }: MapSourceProps) {
  map.addSource(id, {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
    ...(cluster && {
      cluster: true,
      clusterRadius: cluster.radius,
      clusterMaxZoom: cluster.maxZoom,
    }),
  });
  for (const layer of layers) map.addLayer({ ...layer, source: id }, beforeId);

  return () => {
    // React takes a map down before its sources.
    if (!map.getCanvas().isConnected) return;
    for (const layer of layers) map.removeLayer(layer.id);
    map.removeSource(id);
  };
}

/** MapLibre ignores a value that is already set. */
function restyle(map: GlMap, { id, filter, layout = {}, paint = {} }: MapLayer) {
  const entriesOf = (properties: object) => Object.entries(properties) as [never, never][];
  map.setFilter(id, filter);
  for (const [name, value] of entriesOf(layout)) map.setLayoutProperty(id, name, value);
  for (const [name, value] of entriesOf(paint)) map.setPaintProperty(id, name, value);
}

export function MapSource(props: MapSourceProps) {
  const { id, data, layers, onPress } = props;
  const { map, pressHandlers } = use(GlContext) ?? {};
  const addTo = useEffectEvent((target: GlMap) => add(target, props));

  useEffect(() => map && addTo(map), [map, id]);

  useEffect(() => void map?.getSource<GeoJSONSource>(id)?.setData(data), [map, id, data]);

  useEffect(() => {
    if (map) for (const layer of layers) restyle(map, layer);
  }, [map, layers]);

  useEffect(() => {
    if (onPress) pressHandlers?.set(id, onPress);
    return () => void pressHandlers?.delete(id);
  }, [pressHandlers, id, onPress]);

  return null;
}
