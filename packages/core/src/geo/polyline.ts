import polyline from '@mapbox/polyline';
import type { LatLng } from './point';

export const POLYLINE_PRECISION = 6;

export const encodePolyline = (points: readonly LatLng[]): string =>
  polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );

export const decodePolyline = (encoded: string): LatLng[] =>
  polyline.decode(encoded, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
