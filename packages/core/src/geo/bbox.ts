import { METRES_PER_DEGREE, metresPerDegreeLng, type LatLng } from './point';

/** Never crosses the antimeridian: `west` ≤ `east`. */
export interface BBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function bboxAround({ lat, lng }: LatLng, radiusM: number): BBox {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = radiusM / metresPerDegreeLng(Math.min(89, Math.abs(lat) + latSpan));
  return {
    west: Math.max(-180, lng - lngSpan),
    south: Math.max(-90, lat - latSpan),
    east: Math.min(180, lng + lngSpan),
    north: Math.min(90, lat + latSpan),
  };
}

export function bboxOf(points: Iterable<LatLng>): BBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    box.west = Math.min(box.west, lng);
    box.south = Math.min(box.south, lat);
    box.east = Math.max(box.east, lng);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

export const bboxCentre = (box: BBox): LatLng => ({
  lat: (box.south + box.north) / 2,
  lng: (box.west + box.east) / 2,
});

export const bboxContains = (box: BBox, { lat, lng }: LatLng): boolean =>
  lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
