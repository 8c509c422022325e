/** Conditions on any table that has `cell`, `lat` and `lng`, in SQL that both databases take. */
import {
  cellOf,
  cellsIn,
  countCellsIn,
  METRES_PER_DEGREE,
  metresPerDegreeLng,
  type BBox,
  type LatLng,
} from '@driver-alert/core';
import { sql } from 'kysely';

const MAX_NAMED_CELLS = 36;

/** Of a large box, the whole band of latitude: one range of an index, and a town is not wide. */
export function inCellsOf(box: BBox) {
  if (countCellsIn(box) <= MAX_NAMED_CELLS)
    return sql<boolean>`cell in (${sql.join(cellsIn(box))})`;
  const first = cellOf({ lat: box.south, lng: box.west });
  const last = cellOf({ lat: box.north, lng: box.east });
  return sql<boolean>`cell between ${first} and ${last}`;
}

/** On a plane, which within a town errs by far less than a rounded distance shows. */
export function squaredDistanceM(from: LatLng) {
  // Adding a full turn rounds off differences so tiny that PostgreSQL would refuse to square them.
  const northM = sql`((lat + 360 - ${from.lat + 360}) * ${METRES_PER_DEGREE})`;
  const eastM = sql`((lng + 360 - ${from.lng + 360}) * ${metresPerDegreeLng(from.lat)})`;
  return sql<number>`(${northM} * ${northM} + ${eastM} * ${eastM})`;
}
