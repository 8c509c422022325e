/** What a seller does to an item. */
import { priceSchema, type ParsedRequest } from '@driver-alert/contract';
import { PRICE_TOO_HIGH } from '@driver-alert/core';
import type { Tx } from '../../db/writes';
import { PER_USER } from '../../limits';
import { Refusal } from '../../refusal';
import { refuseSuspended, standingOfListing } from '../accounts/service';
import { closeThreadsAbout, refreshThreads } from '../messages/service';
import { setListingPhotos } from '../photos/service';
import { pinFor } from './pins';
import { announceItemGone, findItemRow, saveItem, type ItemRow } from './rows';

export const itemGone = () => new Refusal('not_found', 'This item is no longer listed.');

async function findOwnItem(tx: Tx, sellerId: string, id: string): Promise<ItemRow | undefined> {
  await tx.lock(`item:${id}`);
  const row = await findItemRow(tx.db, id);
  if (row && row.sellerId !== sellerId) throw new Refusal('forbidden', 'This is not your item.');
  return row;
}

export async function createItem(
  tx: Tx,
  sellerId: string,
  { lat, lng, ...fields }: ParsedRequest<'createItem'>['body'],
): Promise<ItemRow> {
  const repeated = await findOwnItem(tx, sellerId, fields.id);
  if (repeated) return repeated;

  const seller = await refuseSuspended(tx, sellerId);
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
    sellerName: seller.displayName,
    ownerStanding: seller.standing,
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
  tx: Tx,
  sellerId: string,
  id: string,
  { lat, lng, state, ...fields }: ParsedRequest<'updateItem'>['body'],
): Promise<ItemRow> {
  const before = await findOwnItem(tx, sellerId, id);
  if (!before) throw itemGone();
  if (standingOfListing(before) === 'removed') {
    throw new Refusal('forbidden', "A moderator has removed this item, so it can't be changed.");
  }

  let row = { ...before, ...fields, updatedAtMs: tx.nowMs };
  if (!priceSchema.safeParse(row).success) throw new Refusal('invalid_request', PRICE_TOO_HIGH);
  if (state) row.sold = state === 'sold';
  // An item that is read and sent back carries its pin, which is no new pickup point.
  const isOwnPin = lat === before.lat && lng === before.lng;
  if (lat !== undefined && lng !== undefined && !isOwnPin) {
    row = { ...row, ...(await pinFor(tx, sellerId, { lat, lng })), pickup: { lat, lng } };
  }
  if (fields.photoUrls) await setListingPhotos(tx, sellerId, `item:${id}`, fields.photoUrls);
  await saveItem(tx, row);
  await refreshThreads(tx, { itemId: id });
  return row;
}

export async function deleteItem(tx: Tx, sellerId: string, id: string): Promise<void> {
  const row = await findOwnItem(tx, sellerId, id);
  if (!row) return;
  await closeThreadsAbout(tx, { itemId: id }, row.title);
  await setListingPhotos(tx, sellerId, `item:${id}`, []);
  await tx.db.deleteFrom('items').where('id', '=', id).execute();
  announceItemGone(tx, row);
}
