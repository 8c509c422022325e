import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bboxAround,
  bboxContains,
  bearingBetweenDeg,
  angleBetweenDeg,
  cellBBox,
  cellOf,
  cellsIn,
  countCellsIn,
  decodePolyline,
  distanceBetweenM,
  encodePolyline,
  movePoint,
  turnAngleDeg,
} from '../src';

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const point = fc.record({ lat: degrees(80), lng: degrees(175) });
const bearing = fc.integer({ min: 0, max: 359 });
const metres = fc.integer({ min: 50, max: 20_000 });

test('a moved point lies at that distance and bearing', () => {
  fc.assert(
    fc.property(point, metres, bearing, (from, distanceM, bearingDeg) => {
      const to = movePoint(from, distanceM, bearingDeg);
      expect(distanceBetweenM(from, to)).toBeCloseTo(distanceM, 1);
      expect(angleBetweenDeg(bearingBetweenDeg(from, to), bearingDeg)).toBeLessThan(0.01);
    }),
  );
});

test('the box around a point, and its cells, hold everything within the radius', () => {
  fc.assert(
    fc.property(point, metres, bearing, (centre, radiusM, bearingDeg) => {
      const box = bboxAround(centre, radiusM);
      const edge = movePoint(centre, radiusM - 0.01, bearingDeg);
      expect(bboxContains(box, edge)).toBe(true);
      expect(cellsIn(box)).toContain(cellOf(edge));
      expect(cellsIn(box)).toHaveLength(countCellsIn(box));
    }),
  );
});

test("a cell's box touches that cell alone", () => {
  fc.assert(
    fc.property(point, (at) => {
      expect(cellsIn(cellBBox(cellOf(at)))).toEqual([cellOf(at)]);
      expect(bboxContains(cellBBox(cellOf(at)), at)).toBe(true);
    }),
  );
});

test('a polyline keeps six decimals', () => {
  fc.assert(
    fc.property(fc.array(point), (points) => {
      expect(decodePolyline(encodePolyline(points))).toEqual(points);
    }),
  );
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 180, 90],
  [0, 180, -180],
])('the turn from %i° to %i° is %i°', (from, to, turn) =>
  expect(turnAngleDeg(from, to)).toBe(turn),
);
