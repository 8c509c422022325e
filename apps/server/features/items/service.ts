/** What other features may do to items. A writer holds the seller's lock. */
import type { Standing } from '@driver-alert/contract';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { moveListingPhotos } from '../photos/service';
import { announceItemGone, findItemRow, saveItem, selectItems, toItem } from './rows';

const itemsOf = (db: Db, sellerId: string) =>
  selectItems(db).where('sellerId', '=', sellerId).execute();

/** In any state. */
export async function findItem(db: Db, id: string) {
  const row = await findItemRow(db, id);
  return row && { item: toItem(row), pickup: row.pickup };
}

export async function setItemStanding(tx: Tx, id: string, standing: Standing): Promise<void> {
  const row = await findItemRow(tx.db, id);
  if (!row) return;
  if (standing !== 'visible') {
    row.photoUrls = await moveListingPhotos(tx, row.sellerId, `item:${id}`, row.photoUrls);
  }
  await saveItem(tx, { ...row, standing });
}

/** Each item gets a new version, which polls then find. One event for each cell renews the cache. */
export async function announceSellerName({ db, publish }: Tx, sellerId: string): Promise<void> {
  await db
    .updateTable('items')
    .set((eb) => ({ updatedAtMs: eb('updatedAtMs', '+', 1) }))
    .where('sellerId', '=', sellerId)
    .execute();
  const byCell = new Map((await itemsOf(db, sellerId)).map((row) => [row.cell, row]));
  for (const [cell, row] of byCell) {
    const event = { type: 'itemChanged', item: toItem(row) } as const;
    if (cell !== null) publish({ to: 'cells', cells: [cell], event });
  }
}

/** After the seller's standing has changed. */
export async function refreshItemsOf(tx: Tx, sellerId: string): Promise<void> {
  for (const row of await itemsOf(tx.db, sellerId)) await saveItem(tx, row);
}

/** Before the seller's account is deleted, and the items with it. */
export async function withdrawItemsOf(tx: Tx, sellerId: string): Promise<void> {
  for (const row of await itemsOf(tx.db, sellerId)) announceItemGone(tx, row);
}
