/** The map's plane: Web Mercator in whole units, with x to the east and y to the south. */
import { METRES_PER_DEGREE, type BBox } from '@driver-alert/core';
import pointInPolygon from 'point-in-polygon-hao';

export type Point = [x: number, y: number];
/** A ring is a line that ends where it starts. */
export type Line = Point[];
/** An outer ring, clockwise, and then its holes, anticlockwise. */
export type Polygon = Line[];
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** A unit is 15 cm at the equator. */
export const WORLD_UNITS = 2 ** 28;
export const TILE_PX = 512;
const MAX_LAT = 85.051;
const MIN_MARGIN_DEG = 10_000 / METRES_PER_DEGREE;

export function project(lat: number, lng: number): Point {
  const sin = Math.sin((Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180);
  return [
    Math.round((0.5 + lng / 360) * WORLD_UNITS),
    Math.round((0.5 - Math.atanh(sin) / (2 * Math.PI)) * WORLD_UNITS),
  ];
}

export const projectBounds = ({ west, south, east, north }: BBox): Box => [
  ...project(north, west),
  ...project(south, east),
];

/** How far a region's map reaches: well past its roads, so that the sea runs to the horizon. */
export const mapBounds = ({ west, south, east, north }: BBox): BBox => {
  const marginDeg = Math.max(MIN_MARGIN_DEG, east - west, north - south);
  return {
    west: Math.max(-180, west - marginDeg),
    south: Math.max(-MAX_LAT, south - marginDeg),
    east: Math.min(180, east + marginDeg),
    north: Math.min(MAX_LAT, north + marginDeg),
  };
};

export function boxOf(lines: readonly Line[]): Box {
  let [minX, minY, maxX, maxY] = [WORLD_UNITS, WORLD_UNITS, 0, 0];
  for (const line of lines) {
    for (const point of line) {
      minX = Math.min(minX, point[0]);
      minY = Math.min(minY, point[1]);
      maxX = Math.max(maxX, point[0]);
      maxY = Math.max(maxY, point[1]);
    }
  }
  return [minX, minY, maxX, maxY];
}

export const unionOf = (a: Box, b: Box): Box => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

export const centreOf = (box: Box): Point => [(box[0] + box[2]) >> 1, (box[1] + box[3]) >> 1];

export const cornersOf = ([minX, minY, maxX, maxY]: Box): Point[] => [
  [minX, minY],
  [maxX, minY],
  [maxX, maxY],
  [minX, maxY],
];

export const sizeOf = (box: Box): number => Math.max(box[2] - box[0], box[3] - box[1]);

export const overlaps = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

export const encloses = (outer: Box, inner: Box): boolean =>
  outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];

export const isSamePoint = (a: Point, b: Point): boolean => a[0] === b[0] && a[1] === b[1];

export const isRing = (line: Line): boolean =>
  line.length > 3 && isSamePoint(line[0]!, line.at(-1)!);

/** A point on the edge is not inside. */
export const isInside = (point: Point, polygon: Polygon): boolean =>
  pointInPolygon(point, polygon) === true;

/** Positive for a clockwise ring. */
export function signedArea(ring: Line): number {
  const originX = ring[0]![0];
  let sum = 0;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    sum += (ring[i]![0] + ring[j]![0] - 2 * originX) * (ring[i]![1] - ring[j]![1]);
  }
  return sum / 2;
}

export const areaOf = (polygon: Polygon): number =>
  polygon.reduce((sum, ring) => sum + signedArea(ring), 0);

export const clockwise = (ring: Line): Line => (signedArea(ring) < 0 ? ring.toReversed() : ring);

/** The first zoom at which a length on the plane takes up so many pixels. */
export const zoomToSpan = (lengthUnits: number, px: number): number =>
  Math.max(0, Math.ceil(Math.log2((px * WORLD_UNITS) / (TILE_PX * lengthUnits))));
