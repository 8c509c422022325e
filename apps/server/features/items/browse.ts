/**
 * The list, nearest pin first. It reads a ring around the buyer, and then wider ones until a page
 * is full, so a page costs much the same in a village as in a city.
 */
import type { ApiReply, ParsedRequest } from '@driver-alert/contract';
import { bboxAround, wordsOf } from '@driver-alert/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { inCellsOf, squaredDistanceM } from '../../db/space';
import { PER_REPLY } from '../../limits';
import { Refusal } from '../../refusal';
import { hasWords, keysOfSearch } from './keys';
import { selectItems, toItem, type ItemRow } from './rows';

const FIRST_RING_M = 500;
const RING_GROWTH = 4;
/** A search whose keys match far more than its words do ends here, with a short page. */
const MAX_READS = 40;

type Search = ParsedRequest<'browseItems'>['query'];

/** A place in the order. The items of one seller share a pin, so the id breaks ties. */
interface Mark {
  squaredM: number;
  id: string;
}

function readCursor(cursor = '-1_'): Mark {
  const [, squaredM, id = ''] = /^(-1|\d{1,12})_([\da-f-]*)$/.exec(cursor) ?? [];
  if (squaredM === undefined) throw new Refusal('invalid_request', 'cursor: Not from this list');
  return { squaredM: Number(squaredM), id };
}

const writeCursor = ({ squaredM, id }: Mark) => `${squaredM}_${id}`;

/** The next candidates after a mark, as far out as `reachM`. */
function readRing(db: Db, search: Search, words: string[], after: Mark, reachM: number) {
  const { minPriceCents = 0, maxPriceCents = Number.MAX_SAFE_INTEGER } = search;
  const [key, ...otherKeys] = keysOfSearch(words, search.category);
  const box = bboxAround(search, reachM);
  const squaredM = sql<number>`round(${squaredDistanceM(search)})`;

  let ring = db
    .selectFrom('itemKeys')
    .select(['itemId', squaredM.as('squaredM')])
    .where('key', '=', key)
    .where(inCellsOf(box))
    .where((eb) => eb.between('lat', box.south, box.north))
    .where((eb) => eb.between('priceCents', minPriceCents, maxPriceCents))
    .where(squaredM, '<', reachM ** 2 - 1)
    .where(sql<boolean>`(${squaredM}, "itemId") > (${after.squaredM}, ${after.id})`);
  if (otherKeys.length > 0) {
    const matched = sql`(select count(*) from "itemKeys" as other
      where other."itemId" = "itemKeys"."itemId" and other.key in (${sql.join(otherKeys)}))`;
    ring = ring.where(matched, '=', otherKeys.length);
  }
  const nearest = ring
    .orderBy('squaredM')
    .orderBy('itemId')
    .limit(PER_REPLY.itemsInList + 1);
  return selectItems(db)
    .innerJoin(nearest.as('nearest'), 'nearest.itemId', 'items.id')
    .select('squaredM')
    .orderBy('squaredM')
    .orderBy('items.id')
    .execute();
}

export async function browseItems(db: Db, search: Search): Promise<ApiReply<'browseItems'>> {
  const words = wordsOf(search.q ?? '');
  const page: ItemRow[] = [];
  const reply = (next?: Mark) => ({
    items: page.map(toItem),
    nextCursor: next ? writeCursor(next) : null,
  });

  let after = readCursor(search.cursor);
  const startM = Math.sqrt(Math.max(0, after.squaredM));
  let widthM = FIRST_RING_M;
  for (let reads = 0; reads < MAX_READS; reads++) {
    const reachM = Math.min(search.radiusM, startM + widthM);
    const candidates = await readRing(db, search, words, after, reachM);
    for (const candidate of candidates) {
      if (hasWords(candidate, words)) {
        if (page.length === PER_REPLY.itemsInList) return reply(after);
        page.push(candidate);
      }
      after = candidate;
    }
    if (candidates.length > PER_REPLY.itemsInList) continue;
    if (reachM === search.radiusM) return reply();
    widthM *= RING_GROWTH;
  }
  return reply(after);
}
