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
import { Refusal } from '../../refusal';
import { termsOf } from './keys';
import { selectItems, toItem, type ItemRow } from './rows';

const FIRST_RING_M = 500;
const RING_GROWTH = 4;

type Search = ParsedRequest<'browseItems'>['query'];

/** A place in the order. The items of one seller share a pin, so the id breaks ties. */
interface Mark {
  squaredM: number;
  id: string;
}

const writeCursor = ({ squaredM, id }: Mark) => `${squaredM}_${id}`;

function readCursor(cursor = '0_'): Mark {
  const [, squaredM, id = ''] = /^(\d{1,12})_([\da-f-]*)$/.exec(cursor) ?? [];
  if (squaredM === undefined) throw new Refusal('invalid_request', 'cursor: Not from this list');
  return { squaredM: Number(squaredM), id };
}

/** The matches after a mark and within `reachM`, nearest first. */
function selectRing(db: Db, search: Search, after: Mark, reachM: number) {
  const { minPriceCents = 0, maxPriceCents = Number.MAX_SAFE_INTEGER } = search;
  const [walked, ...others] = termsOf(search.q, search.category);
  const box = bboxAround(search, reachM);
  // Whole numbers, so that a cursor holds one exactly.
  const squaredM = sql<number>`round(${squaredDistanceM(search)})`;

  let ring = db
    .selectFrom('itemKeys')
    .select(['itemId', squaredM.as('squaredM')])
    .where('key', '=', walked.key)
    .where(inCellsOf(box))
    .where((eb) => eb.between('lat', box.south, box.north))
    .where((eb) => eb.between('priceCents', minPriceCents, maxPriceCents))
    .where(squaredM, '<', reachM ** 2 - 1)
    .where(sql<boolean>`(${squaredM}, "itemId") > (${after.squaredM}, ${after.id})`);
  if (walked.pattern) ring = ring.where('words', 'like', walked.pattern);
  for (const { key, pattern = '%' } of others) {
    const words = sql`(select words from "itemKeys" as other
      where other."itemId" = "itemKeys"."itemId" and other.key = ${key})`;
    ring = ring.where(words, 'like', pattern);
  }
  return ring.orderBy('squaredM').orderBy('itemId');
}

export async function browseItems(db: Db, search: Search): Promise<ApiReply<'browseItems'>> {
  const start = readCursor(search.cursor);
  // One more than a page tells whether there is another.
  const wanted = PER_REPLY.itemsInList + 1;
  const found: (ItemRow & Mark)[] = [];
  let reachM = 0;
  for (
    let widthM = FIRST_RING_M;
    found.length < wanted && reachM < search.radiusM;
    widthM *= RING_GROWTH
  ) {
    reachM = Math.min(search.radiusM, Math.sqrt(start.squaredM) + widthM);
    const ring = selectRing(db, search, found.at(-1) ?? start, reachM).limit(wanted - found.length);
    const rows = selectItems(db).innerJoin(ring.as('ring'), 'ring.itemId', 'items.id');
    found.push(
      ...(await rows.select('squaredM').orderBy('squaredM').orderBy('items.id').execute()),
    );
  }
  const page = found.slice(0, PER_REPLY.itemsInList);
  const last = found.length > page.length ? page.at(-1) : undefined;
  return { items: page.map(toItem), nextCursor: last ? writeCursor(last) : null };
}
