import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { isUnused, photoUrlOf } from './uploads';

/**
 * Makes these the photos of an item or a business. Each has to be its owner's upload. A photo
 * that it drops is deleted, unless another listing shows it too.
 */
export async function setListingPhotos(
  { db }: Tx,
  ownerId: string,
  listing: `${'item' | 'business'}:${string}`,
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
