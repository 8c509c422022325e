/** What a seller does to an item. */
import { priceSchema, type ParsedRequest } from '@driver-alert/contract';
import { PRICE_TOO_HIGH } from '@driver-alert/core';
import { spendId } from '../../db/spentIds';
import type { UserTx } from '../../db/writes';
import { PER_USER } from '../../limits';
import { Refusal } from '../../refusal';
import { refuseSuspended, standingOfListing } from '../accounts/service';
import { closeThreadsAbout, refreshThreadsAbout } from '../messages/service';
import { setListingPhotos } from '../photos/service';
import { pinFor } from './pins';
import { announceItemGone, findItemRow, saveItem, type ItemRow } from './rows';

export const itemGone = () => new Refusal('not_found', 'This item is no longer listed.');

async function findOwnItem(tx: UserTx, id: string): Promise<ItemRow | undefined> {
  await tx.lock(`item:${id}`);
  const row = await findItemRow(tx.db, id);
  if (row && row.sellerId !== tx.user.id) throw new Refusal('forbidden', 'This is not your item.');
  return row;
}

export async function createItem(
  tx: UserTx,
  { lat, lng, ...fields }: ParsedRequest<'createItem'>['body'],
): Promise<ItemRow> {
  const repeated = await findOwnItem(tx, fields.id);
  if (repeated) return repeated;
  if (!(await spendId(tx, `item:${fields.id}`))) {
    throw new Refusal('conflict', 'This item was deleted.');
  }

  refuseSuspended(tx.user);
  const sellerId = tx.user.id;
  const { count } = await tx.db
    .selectFrom('items')
    .select(tx.db.fn.countAll<number>().as('count'))
    .where('sellerId', '=', sellerId)
    .executeTakeFirstOrThrow();
  if (count >= PER_USER.items) {
    throw new Refusal('limit_reached', `You have ${count} items. Delete one to list another.`);
  }

  await setListingPhotos(tx, sellerId, `item:${fields.id}`, fields.photoUrls);
  const row: ItemRow = {
    ...fields,
    ...(await pinFor(tx, sellerId, { lat, lng })),
    pickup: { lat, lng },
    sellerId,
    sellerName: tx.user.displayName,
    ownerStanding: tx.user.standing,
    standing: 'visible',
    sold: false,
    cell: null,
    createdAtMs: tx.nowMs,
    updatedAtMs: tx.nowMs,
  };
  await saveItem(tx, row);
  return row;
}

export async function updateItem(
  tx: UserTx,
  id: string,
  { lat, lng, state, ...fields }: ParsedRequest<'updateItem'>['body'],
): Promise<ItemRow> {
  const sellerId = tx.user.id;
  const before = await findOwnItem(tx, id);
  if (!before) throw itemGone();
  if (standingOfListing(before) === 'removed') {
    throw new Refusal('forbidden', "A moderator has removed this item, so it can't be changed.");
  }

  // Phones take the time as the item's version, so it grows whatever the servers' clocks say.
  let row = { ...before, ...fields, updatedAtMs: Math.max(tx.nowMs, before.updatedAtMs + 1) };
  if (!priceSchema.safeParse(row).success) throw new Refusal('invalid_request', PRICE_TOO_HIGH);
  if (state) row.sold = state === 'sold';
  // An item that is read and sent back carries its pin, which is no new pickup point.
  const isOwnPin = lat === before.lat && lng === before.lng;
  if (lat !== undefined && lng !== undefined && !isOwnPin) {
    row = { ...row, ...(await pinFor(tx, sellerId, { lat, lng })), pickup: { lat, lng } };
  }
  if (fields.photoUrls) await setListingPhotos(tx, sellerId, `item:${id}`, fields.photoUrls);
  await saveItem(tx, row);
  await refreshThreadsAbout(tx, { itemId: id });
  return row;
}

export async function deleteItem(tx: UserTx, id: string): Promise<void> {
  const row = await findOwnItem(tx, id);
  // Its listing may have timed out on the phone, and be yet to arrive.
  await spendId(tx, `item:${id}`);
  if (!row) return;
  await closeThreadsAbout(tx, { itemId: id }, row.title);
  await setListingPhotos(tx, row.sellerId, `item:${id}`, []);
  await tx.db.deleteFrom('items').where('id', '=', id).execute();
  announceItemGone(tx, row);
}
