/** What other features may do to businesses. A writer holds the owner's lock. */
import type { Standing } from '@driver-alert/contract';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { moveListingPhotos } from '../photos/service';
import {
  announceBusinessGone,
  findBusinessOf,
  findBusinessRow,
  saveBusiness,
  toBusiness,
} from './rows';

export { findBusinessesNear } from './search';

/** In any state. */
export async function findBusiness(db: Db, id: string, nowMs: number) {
  const row = await findBusinessRow(db, id);
  return row && toBusiness(row, nowMs);
}

export async function setBusinessStanding(tx: Tx, id: string, standing: Standing): Promise<void> {
  const row = await findBusinessRow(tx.db, id);
  if (!row) return;
  if (standing !== 'visible' && row.photoUrl !== null) {
    const [moved = null] = await moveListingPhotos(tx, row.ownerId, `business:${id}`, [
      row.photoUrl,
    ]);
    row.photoUrl = moved;
  }
  await saveBusiness(tx, { ...row, standing });
}

/** After the owner's standing has changed. */
export async function refreshBusinessOf(tx: Tx, ownerId: string): Promise<void> {
  const row = await findBusinessOf(tx.db, ownerId);
  if (row) await saveBusiness(tx, row);
}

/** Before the owner's account is deleted, and the business with it. */
export async function withdrawBusinessOf(tx: Tx, ownerId: string): Promise<void> {
  const row = await findBusinessOf(tx.db, ownerId);
  if (row) announceBusinessGone(tx, row);
}
