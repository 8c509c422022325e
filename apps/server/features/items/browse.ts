/**
 * The list, nearest pin first. It reads a ring around the buyer, and then wider ones until a page
 * is full, so a page costs much the same in a village as in a city.
 */
import type { ApiReply, ParsedRequest } from '@driver-alert/contract';
import { bboxAround } from '@driver-alert/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { inCellsOf, squaredDistanceM } from '../../db/space';
import { PER_REPLY } from '../../limits';
import { pageOf, readCursor, type Mark } from '../../paging';
import { selectBlockedBy } from '../messages/service';
import { termsOf } from './keys';
import { selectItems, toItem, type ItemRow } from './rows';

const FIRST_RING_M = 500;
const RING_GROWTH = 4;

type Search = ParsedRequest<'browseItems'>['query'] & { buyerId: string };

/** The matches after a mark and within `reachM`, nearest first. Their rank is the squared distance. */
function selectRing(db: Db, search: Search, after: Mark, reachM: number) {
  const { minPriceCents = 0, maxPriceCents = Number.MAX_SAFE_INTEGER } = search;
  const [walked, ...others] = termsOf(search.q, search.category);
  const box = bboxAround(search, reachM);
  // Whole numbers, so that a cursor holds one exactly.
  const squaredM = sql<number>`round(${squaredDistanceM(search)})`;
  const unwanted = db
    .selectFrom('items')
    .select('id')
    .where('sellerId', 'in', selectBlockedBy(db, search.buyerId));

  let ring = db
    .selectFrom('itemKeys')
    .select(['itemId', squaredM.as('rank')])
    .where('key', '=', walked.key)
    .where(inCellsOf(box))
    .where((eb) => eb.between('lat', box.south, box.north))
    .where((eb) => eb.between('priceCents', minPriceCents, maxPriceCents))
    .where('itemId', 'not in', unwanted)
    .where(squaredM, '<', reachM ** 2 - 1)
    .where(sql<boolean>`(${squaredM}, "itemId") > (${after.rank}, ${after.id})`);
  if (walked.pattern) ring = ring.where('words', 'like', walked.pattern);
  for (const { key, pattern = '%' } of others) {
    const words = sql`(select words from "itemKeys" as other
      where other."itemId" = "itemKeys"."itemId" and other.key = ${key})`;
    ring = ring.where(words, 'like', pattern);
  }
  return ring.orderBy('rank').orderBy('itemId');
}

export async function browseItems(db: Db, search: Search): Promise<ApiReply<'browseItems'>> {
  const start = search.cursor === undefined ? { rank: 0, id: '' } : readCursor(search.cursor);
  const wanted = PER_REPLY.itemsInList + 1;
  const found: (ItemRow & Mark)[] = [];
  let reachM = 0;
  for (
    let widthM = FIRST_RING_M;
    found.length < wanted && reachM < search.radiusM;
    widthM *= RING_GROWTH
  ) {
    reachM = Math.min(search.radiusM, Math.sqrt(start.rank) + widthM);
    const ring = selectRing(db, search, found.at(-1) ?? start, reachM).limit(wanted - found.length);
    const rows = selectItems(db).innerJoin(ring.as('ring'), 'ring.itemId', 'items.id');
    found.push(...(await rows.select('rank').orderBy('rank').orderBy('items.id').execute()));
  }
  const { page, nextCursor } = pageOf(found, PER_REPLY.itemsInList, (row) => row);
  return { items: page.map(toItem), nextCursor };
}
