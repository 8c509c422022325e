import type { Feature } from 'geojson';
import type { Map as GlMap } from 'maplibre-gl';
import { createContext } from 'react';

/** A browser's map whose style has loaded. */
export interface LoadedMap {
  map: GlMap;
  /** By the id of the source. */
  pressHandlers: Map<string, (feature: Feature) => void>;
}

export const GlContext = createContext<LoadedMap | null>(null);
