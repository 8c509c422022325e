/** The queries on a region's places. They fetch likely candidates; `rank.ts` has the last word. */
import { join } from 'node:path';
import {
  bboxAround,
  decodePolyline,
  METRES_PER_DEGREE,
  metresPerDegreeLng,
} from '@driver-alert/core';
import type { BBox, LatLng, RoadWarning } from '@driver-alert/core';
import Database from 'better-sqlite3';
import { DISTANCE_COST, DISTANCE_SCALE_M, UNTYPED_NAME_COST } from './rank';
import type { Reading } from './readings';
import { PLACES_FILE, type StoredEntry } from './schema';
import { openStreetLines, STREETS_IN_BOX } from './streetLines';

const MAX_CANDIDATES = 40;
/** Each is tried until enough is found. The last spans the globe. */
const NEAREST_RADII_M = [1500, 6000, 24_000, 100_000, 20_000_000];
/** A missing house is looked for beside one whose number differs by at most this. */
const MAX_NUMBER_GAP = 50;

export interface House extends LatLng {
  key: string;
  number: string;
}

const IN_BOX = 'lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east';
const DISTANCE_M = `sqrt(pow((lat - :lat) * ${METRES_PER_DEGREE}, 2) + pow((lng - :lng) * :lngM, 2))`;
/** `rank.ts`, as far as it can be known from lengths alone. */
const ROUGH_COST = `
  ${DISTANCE_COST} * ln(1 + ${DISTANCE_M} / ${DISTANCE_SCALE_M}) - prominence
  + ${UNTYPED_NAME_COST} * max(0, 1 - :typedLength / shortest_spelling)`;
/** "12" also finds "12a" and "12-14" and, while it is still being typed, "120". */
const HOUSE_MATCHES = `
  key BETWEEN :key AND :key || '~' AND (:isUnfinished OR key NOT GLOB :key || '[0-9]*')`;

const origin = ({ lat, lng }: LatLng) => ({ lat, lng, lngM: metresPerDegreeLng(lat) });
const circle = (centre: LatLng, radiusM: number) => ({
  ...origin(centre),
  ...bboxAround(centre, radiusM),
  radiusM,
});
const houseParameters = (house: Reading['house']) => ({
  key: house?.key ?? null,
  isUnfinished: house?.isUnfinished ? 1 : 0,
});

export type Store = ReturnType<typeof openStore>;

export function openStore(dir: string) {
  const db = new Database(join(dir, PLACES_FILE), { readonly: true });
  const query = <Row>(sql: string) => db.prepare<[object], Row>(sql);

  const matching = query<StoredEntry>(`
    SELECT * FROM entries WHERE id IN (
      SELECT id FROM entry_words(:expression) JOIN entries ON id = entry_words.rowid
      WHERE (:categories IS NULL OR category IN (SELECT value FROM json_each(:categories)))
        AND (NOT :isStreet OR category = 'street')
        AND (:key IS NULL OR EXISTS (SELECT 1 FROM houses WHERE street_id = id AND ${HOUSE_MATCHES}))
      ORDER BY ${ROUGH_COST} LIMIT ${MAX_CANDIDATES})`);
  const nearest = query<StoredEntry>(`
    SELECT * FROM entries WHERE id IN (
      SELECT id FROM entries INDEXED BY entries_by_category
      WHERE category IN (SELECT value FROM json_each(:categories))
        AND ${IN_BOX} AND ${DISTANCE_M} <= :radiusM
      ORDER BY ${DISTANCE_M} LIMIT +:count)`);
  const houses = query<House>(`
    SELECT * FROM houses WHERE street_id = :id AND ${HOUSE_MATCHES} ORDER BY length(key) LIMIT 3`);
  const neighbour = query<House>(`
    SELECT *, abs(CAST(key AS INTEGER) - :number) AS gap FROM houses
    WHERE street_id = :id AND gap <= ${MAX_NUMBER_GAP} AND key GLOB '[0-9]*'
    ORDER BY gap % 2, gap LIMIT 1`);
  const venueAt = query<StoredEntry>(`
    SELECT * FROM entries INDEXED BY entries_by_position
    WHERE ${IN_BOX} AND category NOT IN ('street', 'town', 'postal_code')
    ORDER BY ${DISTANCE_M} LIMIT 1`);
  const houseAt = query<House & { id: number }>(`
    SELECT *, street_id AS id FROM houses WHERE street_id IN (${STREETS_IN_BOX}) AND ${IN_BOX}
    ORDER BY ${DISTANCE_M} LIMIT 1`);
  const entry = query<StoredEntry>('SELECT * FROM entries WHERE id = :id');
  const warnings = query<RoadWarning>(`SELECT id, type, lat, lng FROM warnings WHERE ${IN_BOX}`);
  const postalCodes = db.prepare<[], LatLng & { code: string }>(`
    SELECT name AS code, round(lat, 4) AS lat, round(lng, 4) AS lng FROM entries
    WHERE category = 'postal_code' ORDER BY name`);
  const column = (sql: string) => db.prepare<[], string>(sql).pluck().all();

  return {
    words: column('SELECT term FROM vocabulary'),
    categories: column(`
      SELECT DISTINCT category FROM entries
      WHERE category NOT IN ('street', 'town', 'postal_code', 'building', 'private')`),

    /** `expression` is in FTS5's query syntax. */
    matching: (expression: string, { terms, categories, house, crossing }: Reading, near: LatLng) =>
      matching.all({
        ...origin(near),
        ...houseParameters(house),
        expression,
        categories: categories ? JSON.stringify(categories) : null,
        isStreet: crossing ? 1 : 0,
        typedLength: categories ? Infinity : terms.map(({ text }) => text).join(' ').length,
      }),

    /** In no particular order. */
    nearest(categories: readonly string[], near: LatLng, count: number): StoredEntry[] {
      let found: StoredEntry[] = [];
      for (const radiusM of NEAREST_RADII_M) {
        found = nearest.all({
          ...circle(near, radiusM),
          categories: JSON.stringify(categories),
          count,
        });
        if (found.length === count) break;
      }
      return found;
    },

    housesOn: (id: number, house: Reading['house']) =>
      houses.all({ id, ...houseParameters(house) }),
    /** The house with the nearest number, on the same side of the street if there is one. */
    neighbourOn: (id: number, number: number) => neighbour.get({ id, number }),

    venueAt: (point: LatLng, radiusM: number) => venueAt.get(circle(point, radiusM)),
    houseAt(point: LatLng, radiusM: number) {
      const house = houseAt.get(circle(point, radiusM));
      return house && { house, street: entry.get(house)! };
    },
    ...openStreetLines(db),
    roundaboutPoints: () => column('SELECT polyline FROM roundabouts').flatMap(decodePolyline),

    warningsIn: (box: BBox) => warnings.all(box),
    postalCodes: () => postalCodes.all(),
    close: () => void db.close(),
  };
}
