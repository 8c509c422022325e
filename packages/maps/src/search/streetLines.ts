import {
  bboxAround,
  decodePolyline,
  METRES_PER_DEGREE,
  metresPerDegreeLng,
} from '@driver-alert/core';
import type { BBox, LatLng } from '@driver-alert/core';
import type { Database } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { StoredEntry } from './schema';

const MAX_STREET_DISTANCE_M = 120;
const KEPT_STREETS = 5000;

/** The streets whose bounds meet a box. */
export const STREETS_IN_BOX = `
  SELECT id FROM street_bounds
  WHERE east >= :west AND west <= :east AND north >= :south AND south <= :north`;

/** On the plane around the point, which is exact enough at these distances. */
function distanceToLineM(point: LatLng, line: LatLng[]): number {
  const xScale = metresPerDegreeLng(point.lat) / METRES_PER_DEGREE;
  let leastSquare = Infinity;
  for (let at = 1; at < line.length; at++) {
    const x = (line[at - 1]!.lng - point.lng) * xScale;
    const y = line[at - 1]!.lat - point.lat;
    const dx = (line[at]!.lng - point.lng) * xScale - x;
    const dy = line[at]!.lat - point.lat - y;
    const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    leastSquare = Math.min(leastSquare, (x + share * dx) ** 2 + (y + share * dy) ** 2);
  }
  return Math.sqrt(leastSquare) * METRES_PER_DEGREE;
}

export function openStreetLines(db: Database) {
  const streetsIn = db.prepare<BBox, number>(STREETS_IN_BOX).pluck();
  const selectLines = db
    .prepare<[number], string>('SELECT polylines FROM street_lines WHERE street_id = ?')
    .pluck();
  const selectEntry = db.prepare<[number], StoredEntry>('SELECT * FROM entries WHERE id = ?');
  const lines = new LRUCache<number, LatLng[][]>({
    max: KEPT_STREETS,
    memoMethod: (id) => selectLines.get(id)?.split(' ').map(decodePolyline) ?? [],
  });

  /** The street that a point lies on or beside. */
  function streetAt(point: LatLng): StoredEntry | undefined {
    let nearest = { id: 0, distanceM: MAX_STREET_DISTANCE_M };
    for (const id of streetsIn.all(bboxAround(point, MAX_STREET_DISTANCE_M))) {
      for (const line of lines.memo(id)) {
        const distanceM = distanceToLineM(point, line);
        if (distanceM < nearest.distanceM) nearest = { id, distanceM };
      }
    }
    return selectEntry.get(nearest.id);
  }

  return { streetAt, linesOf: (streetId: number) => lines.memo(streetId) };
}
