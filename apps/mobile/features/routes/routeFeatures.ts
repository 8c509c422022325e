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

/** Each route's time, in the middle of the stretch that it shares with no other. */
export function timeLabels(routes: readonly Route[], chosenIndex: number) {
  const lines = routes.map((route) => ({ route, points: decodePolyline(route.polyline) }));
  return lines.flatMap(({ route, points }, index) => {
    const others = lines.filter((line) => line.route !== route);
    const shared = new Set(others.flatMap((line) => line.points.map(keyOf)));
    const own = points.filter((point) => !shared.has(keyOf(point)));
    const middle = own[Math.floor(own.length / 2)];
    const label = formatDuration(route.durationS);
    return middle && others.length > 0
      ? { ...middle, index, label, isChosen: index === chosenIndex }
      : [];
  });
}
