import type { Business } from '@driver-alert/contract';
import { cellOf, toIsoTime, wordsOf } from '@driver-alert/core';
import type { InferResult } from 'kysely';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { standingOfListing } from '../accounts/service';

export const selectBusinesses = (db: Db) =>
  db
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'businesses.ownerId')
    .selectAll('businesses')
    .select('users.standing as ownerStanding');

export type BusinessRow = Omit<InferResult<ReturnType<typeof selectBusinesses>>[number], 'words'>;

export const findBusinessRow = (db: Db, id: string): Promise<BusinessRow | undefined> =>
  selectBusinesses(db).where('businesses.id', '=', id).executeTakeFirst();

export const findBusinessOf = (db: Db, ownerId: string): Promise<BusinessRow | undefined> =>
  selectBusinesses(db).where('ownerId', '=', ownerId).executeTakeFirst();

/** By the clock, so that tracking ends on time however late the timed job comes. */
export const isTracking = (row: BusinessRow, nowMs: number): boolean =>
  nowMs < (row.trackingEndsAtMs ?? 0) && standingOfListing(row) !== 'removed';

const toTime = (timeMs: number | null) => (timeMs === null ? null : toIsoTime(timeMs));

export function toBusiness(row: BusinessRow, nowMs: number): Business {
  const standing = standingOfListing(row);
  const trackingOn = isTracking(row, nowMs);
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    category: row.category,
    isMobile: row.isMobile,
    address: row.address,
    hours: row.hours,
    timeZone: row.timeZone,
    photoUrl: row.photoUrl,
    lat: row.lat,
    lng: row.lng,
    servingNow: row.servingNow,
    trackingOn,
    trackingEndsAt: trackingOn ? toTime(row.trackingEndsAtMs) : null,
    lastPositionAt: toTime(row.lastPositionAtMs),
    state: standing === 'visible' ? 'active' : standing,
  };
}

export function announceBusinessGone({ publish }: Tx, { id, cell }: BusinessRow): void {
  if (cell !== null) publish({ to: 'cells', cells: [cell], event: { type: 'businessGone', id } });
}

/**
 * Stores a business, puts it on the map or takes it off, and tells those who watch. `row.cell` is
 * where it was until now. The caller holds the owner's lock.
 */
export async function saveBusiness(tx: Tx, row: BusinessRow): Promise<Business> {
  const business = toBusiness(row, tx.nowMs);
  const cell = business.state === 'active' ? cellOf(business) : null;
  const { ownerStanding, hours, ...columns } = row;
  const words = wordsOf(row.name).join(' ');
  const stored = { ...columns, hours: JSON.stringify(hours), words, cell };
  await tx.db
    .insertInto('businesses')
    .values(stored)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(stored))
    .execute();

  if (cell === null) announceBusinessGone(tx, row);
  else {
    const cells = [...new Set([cell, row.cell ?? cell])];
    tx.publish({ to: 'cells', cells, event: { type: 'businessChanged', business } });
  }
  return business;
}
