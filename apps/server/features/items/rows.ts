import type { Item } from '@driver-alert/contract';
import { cellOf, toIsoTime } from '@driver-alert/core';
import type { InferResult } from 'kysely';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { publicName, standingOfListing } from '../accounts/service';
import { keyRowsOf } from './keys';

export const selectItems = (db: Db) =>
  db
    .selectFrom('items')
    .innerJoin('users', 'users.id', 'items.sellerId')
    .selectAll('items')
    .select(['users.displayName as sellerName', 'users.standing as ownerStanding']);

export type ItemRow = InferResult<ReturnType<typeof selectItems>>[number];

export const findItemRow = (db: Db, id: string): Promise<ItemRow | undefined> =>
  selectItems(db).where('items.id', '=', id).executeTakeFirst();

function stateOf(row: ItemRow): Item['state'] {
  const standing = standingOfListing(row);
  if (standing !== 'visible') return standing;
  return row.sold ? 'sold' : 'active';
}

/** Names each field: events pass through no schema, and the row holds the pickup point. */
export const toItem = (row: ItemRow): Item => ({
  id: row.id,
  sellerId: row.sellerId,
  sellerName: publicName(row.sellerName),
  title: row.title,
  priceCents: row.priceCents,
  currency: row.currency,
  category: row.category,
  description: row.description,
  photoUrls: row.photoUrls,
  lat: row.lat,
  lng: row.lng,
  state: stateOf(row),
  createdAt: toIsoTime(row.createdAtMs),
  updatedAt: toIsoTime(row.updatedAtMs),
});

export function announceItemGone({ publish }: Tx, { id, cell }: ItemRow): void {
  if (cell !== null) publish({ to: 'cells', cells: [cell], event: { type: 'itemGone', id } });
}

/**
 * Stores an item, puts it on the map or takes it off, and tells those who watch. `row.cell` is
 * where it was until now. The caller holds the seller's lock.
 */
export async function saveItem(tx: Tx, row: ItemRow): Promise<void> {
  const item = toItem(row);
  const cell = item.state === 'active' ? cellOf(item) : null;
  const { sellerName, ownerStanding, photoUrls, pickup, ...columns } = row;
  const json = { photoUrls: JSON.stringify(photoUrls), pickup: JSON.stringify(pickup) };
  const stored = { ...columns, ...json, cell };
  await tx.db
    .insertInto('items')
    .values(stored)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(stored))
    .execute();
  await tx.db.deleteFrom('itemKeys').where('itemId', '=', row.id).execute();

  if (cell === null) {
    announceItemGone(tx, row);
    return;
  }
  await tx.db.insertInto('itemKeys').values(keyRowsOf(item)).execute();
  const cells = [...new Set([cell, row.cell ?? cell])];
  tx.publish({ to: 'cells', cells, event: { type: 'itemChanged', item } });
}
