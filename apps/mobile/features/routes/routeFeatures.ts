import { decodePolyline, formatDuration, type LatLng, type Route } from '@driver-alert/core';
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

const keyOf = ({ lat, lng }: LatLng) => `${lat},${lng}`;

/** Each route's time, in the middle of the stretch that it shares with the fewest others. */
export function timeLabels(routes: readonly Route[], chosenIndex: number) {
  if (routes.length < 2) return [];
  const lines = routes.map(({ polyline, durationS }) => {
    const points = decodePolyline(polyline);
    return { points, keys: new Set(points.map(keyOf)), label: formatDuration(durationS) };
  });
  return lines.flatMap(({ points, label }, index) => {
    const sharers = points
      .map(keyOf)
      .map((key) => lines.filter(({ keys }) => keys.has(key)).length);
    const fewest = Math.min(...new Set(sharers));
    const own = points.filter((_, at) => sharers[at] === fewest);
    const middle = own[Math.floor(own.length / 2)];
    return middle ? { ...middle, index, label, isChosen: index === chosenIndex } : [];
  });
}
