/** What an owner does to a business. */
import type { Business, ParsedRequest } from '@driver-alert/contract';
import type { LatLng } from '@driver-alert/core';
import timeZoneAt from '@photostructure/tz-lookup';
import { spendId } from '../../db/spentIds';
import type { UserTx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { refuseSuspended, standingOfListing } from '../accounts/service';
import { closeThreadsAbout } from '../messages/service';
import { setListingPhotos } from '../photos/service';
import {
  announceBusinessGone,
  findBusinessOf,
  findBusinessRow,
  isTracking,
  saveBusiness,
  toBusiness,
  type BusinessRow,
} from './rows';
import { keepTracking, NOT_TRACKING } from './tracking';

export const businessGone = () => new Refusal('not_found', 'This business is no longer listed.');

const placedAt = ({ lat, lng }: LatLng) => ({ lat, lng, timeZone: timeZoneAt(lat, lng) });

const setPhoto = (tx: UserTx, { id, ownerId }: BusinessRow, photoUrl: string | null) =>
  setListingPhotos(tx, ownerId, `business:${id}`, photoUrl === null ? [] : [photoUrl]);

async function findOwnBusiness(tx: UserTx, id: string) {
  await tx.lock(`business:${id}`);
  const row = await findBusinessRow(tx.db, id);
  if (row && row.ownerId !== tx.user.id)
    throw new Refusal('forbidden', 'This is not your business.');
  return row;
}

async function getChangeable(tx: UserTx, id: string): Promise<BusinessRow> {
  const row = await findOwnBusiness(tx, id);
  if (!row) throw businessGone();
  if (standingOfListing(row) !== 'removed') return row;
  throw new Refusal('forbidden', "A moderator has removed this business, so it can't be changed.");
}

export async function createBusiness(
  tx: UserTx,
  fields: ParsedRequest<'createBusiness'>['body'],
): Promise<Business> {
  const repeated = await findOwnBusiness(tx, fields.id);
  if (repeated) return toBusiness(repeated, tx.nowMs);
  if (!(await spendId(tx, `business:${fields.id}`))) {
    throw new Refusal('conflict', 'This business was deleted.');
  }

  refuseSuspended(tx.user);
  if (await findBusinessOf(tx.db, tx.user.id)) {
    throw new Refusal('limit_reached', 'You have listed a business already.');
  }
  const row: BusinessRow = {
    ...fields,
    ...placedAt(fields),
    ...NOT_TRACKING,
    ownerId: tx.user.id,
    ownerStanding: tx.user.standing,
    standing: 'visible',
    servingNow: false,
    lastPositionAtMs: null,
    cell: null,
    createdAtMs: tx.nowMs,
  };
  await setPhoto(tx, row, row.photoUrl);
  return saveBusiness(tx, row);
}

export async function updateBusiness(
  tx: UserTx,
  id: string,
  { lat, lng, trackingOn, ...fields }: ParsedRequest<'updateBusiness'>['body'],
): Promise<Business> {
  const row = { ...(await getChangeable(tx, id)), ...fields };
  if (trackingOn && !row.isMobile) {
    throw new Refusal('conflict', 'Only a mobile business can share its location.');
  }
  if (fields.photoUrl !== undefined) await setPhoto(tx, row, fields.photoUrl);

  // While it is tracked only its phone moves it: a form holds where it was when it was opened.
  if (row.isMobile && (trackingOn ?? isTracking(row, tx.nowMs))) {
    return saveBusiness(tx, { ...row, ...keepTracking(row, tx.nowMs) });
  }
  const point = { lat: lat ?? row.lat, lng: lng ?? row.lng };
  const isWhereLastSeen = row.isMobile && point.lat === row.lat && point.lng === row.lng;
  const lastPositionAtMs = isWhereLastSeen ? row.lastPositionAtMs : null;
  return saveBusiness(tx, { ...row, ...NOT_TRACKING, ...placedAt(point), lastPositionAtMs });
}

export async function moveBusiness(tx: UserTx, id: string, to: LatLng) {
  const row = await getChangeable(tx, id);
  if (!isTracking(row, tx.nowMs)) throw new Refusal('tracking_off', 'Live location is off.');
  return saveBusiness(tx, { ...row, ...placedAt(to), lastPositionAtMs: tx.nowMs });
}

export async function deleteBusiness(tx: UserTx, id: string): Promise<void> {
  const row = await findOwnBusiness(tx, id);
  await spendId(tx, `business:${id}`);
  if (!row) return;
  await closeThreadsAbout(tx, { businessId: id }, row.name);
  await setPhoto(tx, row, null);
  await tx.db.deleteFrom('businesses').where('id', '=', id).execute();
  announceBusinessGone(tx, row);
}
