import { randomUUID } from 'node:crypto';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { isUnused, photoUrlOf } from './uploads';

type Listing = `${'item' | 'business'}:${string}`;

/**
 * Makes these the photos of an item or a business. Each has to be its owner's upload. A photo
 * that it drops is deleted, unless another listing shows it too.
 */
export async function setListingPhotos(
  { db }: Tx,
  ownerId: string,
  listing: Listing,
  urls: string[],
): Promise<void> {
  const uploads = db.selectFrom('photos').select('id').where('ownerId', '=', ownerId);
  const chosen = (await uploads.execute()).filter(({ id }) => urls.includes(photoUrlOf(id)));
  if (chosen.length < new Set(urls).size) {
    throw new Refusal('photo_missing', 'A photo is not among your uploads. Add it again.');
  }

  const dropped = await db
    .deleteFrom('photoUses')
    .where('listing', '=', listing)
    .returning('photoId')
    .execute();
  for (const { id } of chosen) {
    await db.insertInto('photoUses').values({ listing, photoId: id }).execute();
  }
  for (const { photoId } of dropped) {
    await db.deleteFrom('photos').where('id', '=', photoId).where(isUnused).execute();
  }
}

/**
 * Gives a listing's photos new addresses, and returns those. The address is all that guards a
 * photo, so this takes them from all who can no longer read the listing.
 */
export async function moveListingPhotos(tx: Tx, ownerId: string, listing: Listing, urls: string[]) {
  const uses = tx.db.selectFrom('photoUses').select('photoId').where('listing', '=', listing);
  const photos = await tx.db.selectFrom('photos').selectAll().where('id', 'in', uses).execute();
  const newUrls = new Map<string, string>();
  for (const photo of photos) {
    const copy = { ...photo, id: randomUUID() };
    await tx.db.insertInto('photos').values(copy).execute();
    newUrls.set(photoUrlOf(photo.id), photoUrlOf(copy.id));
  }
  const moved = urls.flatMap((url) => newUrls.get(url) ?? []);
  await setListingPhotos(tx, ownerId, listing, moved);
  return moved;
}
