import type { Kysely } from 'kysely';
import { belongsTo, indexEach, primaryKey, required } from '../columns';

export interface Tables {
  photos: { id: string; ownerId: string; createdAtMs: number; thumbnail: Buffer; full: Buffer };
  /** `listing` is `item:ID` or `business:ID`. */
  photoUses: { listing: string; photoId: string };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('photos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', belongsTo('users'))
    .addColumn('createdAtMs', 'bigint', required)
    // SQLite reads a row from its start, so the largest column comes last.
    .addColumn('thumbnail', 'bytea', required)
    .addColumn('full', 'bytea', required)
    .execute();
  await indexEach(schema, 'photos', ['ownerId']);
  await schema.createIndex('photosByAge').on('photos').columns(['createdAtMs', 'id']).execute();

  await schema
    .createTable('photoUses')
    .addColumn('listing', 'text', required)
    .addColumn('photoId', 'text', belongsTo('photos'))
    .addPrimaryKeyConstraint('photoUsesKey', ['listing', 'photoId'])
    .execute();
  await indexEach(schema, 'photoUses', ['photoId']);
}
