import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@driver-alert/core';
import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/writes';
import { PER_USER } from '../../limits';

const UNUSED_LIFETIME_MS = DAY_MS;

export const photoUrlOf = (id: string): string => `/photos/${id}`;

export const isUnused = (eb: ExpressionBuilder<Tables, 'photos'>) =>
  eb.not(
    eb.exists(eb.selectFrom('photoUses').select('photoId').whereRef('photoId', '=', 'photos.id')),
  );

/** The id is random because it is all that guards the photo: an image view sends no token. */
export async function storePhoto(
  { db, nowMs }: Tx,
  ownerId: string,
  sizes: { full: Buffer; thumbnail: Buffer },
): Promise<string> {
  const surplus = db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(isUnused)
    .orderBy('createdAtMs', 'desc')
    .limit(1)
    .offset(PER_USER.unusedPhotos - 1);
  await db.deleteFrom('photos').where('id', 'in', surplus).execute();

  const id = randomUUID();
  await db
    .insertInto('photos')
    .values({ id, ownerId, createdAtMs: nowMs, ...sizes })
    .execute();
  return photoUrlOf(id);
}

const SWEPT_AT_ONCE = 200;

export async function sweepPhotos({ db, lock, nowMs }: Tx): Promise<void> {
  const unused = await db
    .selectFrom('photos')
    .select(['id', 'ownerId'])
    .where('createdAtMs', '<=', nowMs - UNUSED_LIFETIME_MS)
    .where(isUnused)
    .limit(SWEPT_AT_ONCE)
    .execute();
  if (unused.length === 0) return;
  // An owner may be putting one of them into a listing at this moment.
  await lock(...unused.map(({ ownerId }) => `user:${ownerId}`));
  const ids = unused.map(({ id }) => id);
  await db.deleteFrom('photos').where('id', 'in', ids).where(isUnused).execute();
}
