/** Fits geometry to one tile: clipped, thinned to what the zoom can show, and on the tile's grid. */
import { MAX_TILE_ZOOM } from '@driver-alert/contract';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { joinLines } from './joinLines';
import {
  encloses,
  isSamePoint,
  signedArea,
  TILE_PX,
  WORLD_UNITS,
  type Box,
  type Line,
  type Point,
} from './plane';
import type { StoredFeature } from './records';

const EXTENT = 4096;
/** The closest tiles are blown up many times, so they use the finest grid that MapLibre keeps. */
const FINE_EXTENT = 8192;
/** Shapes go on past the tile's edge, so that no stroke ends within sight. */
const MARGIN_PX = 8;
const TOLERANCE_PX = 0.3;
/** A kink too small to see in a road would still jumble the letters of its name. */
const LETTERING_TOLERANCE_PX = 0.7;

export function createCutter(zoom: number, column: number, row: number) {
  const isClosest = zoom === MAX_TILE_ZOOM;
  const extent = isClosest ? FINE_EXTENT : EXTENT;
  const size = WORLD_UNITS / 2 ** zoom;
  const [left, top] = [column * size, row * size];
  const margin = (size * MARGIN_PX) / TILE_PX;
  const area: Box = [left - margin, top - margin, left + size + margin, top + size + margin];
  const scale = extent / size;
  const shapeTolerancePx = isClosest ? 0 : TOLERANCE_PX;

  const toGrid = (point: Point): Point => [
    Math.round((point[0] - left) * scale),
    Math.round((point[1] - top) * scale),
  ];

  function thin(line: Line, tolerancePx: number): Line {
    if (tolerancePx === 0 || line.length < 3) return line;
    const points = line.map((point) => ({ x: point[0], y: point[1] }));
    return simplify(points, (size * tolerancePx) / TILE_PX).map(({ x, y }) => [x, y]);
  }

  function fit(line: Line, tolerancePx = shapeTolerancePx): Line {
    const fitted: Line = [];
    for (const point of thin(line, tolerancePx)) {
      const next = toGrid(point);
      if (fitted.length === 0 || !isSamePoint(next, fitted[fitted.length - 1]!)) fitted.push(next);
    }
    return fitted;
  }

  return {
    area,
    extent,

    /** MapLibre draws a label from the one tile that holds its point. */
    points: (features: StoredFeature[]): Point[] =>
      features
        .map(({ geometry }) => toGrid(geometry[0]![0]!))
        .filter(
          (point) => Math.min(point[0], point[1]) >= 0 && Math.max(point[0], point[1]) < extent,
        ),

    /** Joined, since a street comes in many short ways and its name needs room. */
    lines(features: StoredFeature[], { isOneway = false, isLettered = false }): Line[] {
      const pieces: Line[] = [];
      for (const { box, geometry } of features) {
        if (encloses(area, box)) pieces.push(geometry[0]!);
        else clipPolyline(geometry[0]!, area, pieces);
      }
      return joinLines(pieces, isOneway)
        .map((line) => fit(line, isLettered ? LETTERING_TOLERANCE_PX : shapeTolerancePx))
        .filter((line) => line.length > 1);
    },

    rings(features: StoredFeature[]): Line[] {
      const rings: Line[] = [];
      for (const { box, geometry } of features) {
        for (const ring of geometry) {
          const isOuter = ring === geometry[0];
          const fitted = fit(encloses(area, box) ? ring : clipPolygon(ring, area));
          // Only its winding tells a hole from an outer ring, and rounding can turn a sliver over.
          if (fitted.length > 2 && Math.sign(signedArea(fitted)) === (isOuter ? 1 : -1))
            rings.push(fitted);
          else if (isOuter) break;
        }
      }
      return rings;
    },
  };
}
