import { decodePolyline, type Route } from '@driver-alert/core';
import type { FeatureCollection } from 'geojson';
import { toLngLat } from '../../device/map/coordinates';

/** The chosen route is drawn from `fromIndex` on: what lies before that point has been driven. */
export const toLineFeatures = (
  routes: readonly Route[],
  chosenIndex: number,
  fromIndex: number,
): FeatureCollection => ({
  type: 'FeatureCollection',
  features: routes.map(({ id, polyline }, index) => {
    const isChosen = index === chosenIndex;
    const points = decodePolyline(polyline);
    // A line needs two points.
    const ahead = points.slice(isChosen ? Math.min(fromIndex, points.length - 2) : 0);
    return {
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: ahead.map(toLngLat) },
      properties: { id, index, isChosen },
    };
  }),
});
