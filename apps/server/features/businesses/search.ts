import type { Business } from '@driver-alert/contract';
import { bboxAround, type BusinessCategory, type LatLng } from '@driver-alert/core';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inCellsOf, squaredDistanceM } from '../../db/space';
import { selectBlockedBy } from '../messages/service';
import { selectBusinesses, toBusiness } from './rows';

const SEARCH_RADIUS_M = 50_000;

interface BusinessSearch {
  /** Who searches: the businesses of those whom they block are left out. */
  userId: string;
  near: LatLng;
  /** Pieces of the words that `wordsOf` gives. */
  fragments: string[];
  categories: BusinessCategory[];
  limit: number;
}

/** Those on the map with any of the fragments or categories: the most matches first, then the nearest. */
export async function findBusinessesNear(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { userId, near, fragments, categories, limit }: BusinessSearch,
): Promise<Business[]> {
  const tests = [
    ...fragments.map((fragment) => sql<boolean>`words like ${`%${fragment}%`}`),
    ...categories.map((category) => sql<boolean>`category = ${category}`),
  ];
  if (tests.length === 0) return [];
  const points = tests.map((test) => sql`cast(${test} as integer)`);
  const rows = await selectBusinesses(db)
    .where(inCellsOf(bboxAround(near, SEARCH_RADIUS_M)))
    .where((eb) => eb.or(tests))
    .where('ownerId', 'not in', selectBlockedBy(db, userId))
    .orderBy(sql.join(points, sql` + `), 'desc')
    .orderBy(squaredDistanceM(near))
    .limit(limit)
    .execute();
  return rows.map((row) => toBusiness(row, clock.now()));
}
