import type { Standing } from '@driver-alert/contract';
import type { ItemCategory, LatLng } from '@driver-alert/core';
import type { JSONColumnType, Kysely } from 'kysely';
import { belongsTo, indexEach, primaryKey, required } from '../columns';

export interface Tables {
  /** `lat` and `lng` are the pin. `cell` is null while the item is off the map. */
  items: LatLng & {
    id: string;
    sellerId: string;
    title: string;
    priceCents: number;
    currency: string;
    category: ItemCategory;
    description: string;
    photoUrls: JSONColumnType<string[]>;
    pickup: JSONColumnType<LatLng>;
    cell: number | null;
    sold: boolean;
    standing: Standing;
    createdAtMs: number;
    updatedAtMs: number;
  };
  /** The list's index: an item on the map has a row for each key that it can be found under. */
  itemKeys: LatLng & {
    key: string;
    words: string;
    cell: number;
    priceCents: number;
    itemId: string;
  };
  /** Each pin that a seller was given, and the point that it was drawn for. It outlives its items. */
  pins: LatLng & { sellerId: string; pin: JSONColumnType<LatLng>; usedAtMs: number };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const tableOfPoints = (name: string) =>
    schema
      .createTable(name)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required);

  await tableOfPoints('items')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sellerId', 'text', belongsTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('priceCents', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('photoUrls', 'json', required)
    .addColumn('pickup', 'json', required)
    .addColumn('cell', 'integer')
    .addColumn('sold', 'boolean', required)
    .addColumn('standing', 'text', required)
    .addColumn('createdAtMs', 'bigint', required)
    .addColumn('updatedAtMs', 'bigint', required)
    .execute();
  await indexEach(schema, 'items', ['sellerId', 'cell']);

  await tableOfPoints('itemKeys')
    .addColumn('key', 'text', required)
    .addColumn('words', 'text', required)
    .addColumn('cell', 'integer', required)
    .addColumn('priceCents', 'bigint', required)
    .addColumn('itemId', 'text', belongsTo('items'))
    .addPrimaryKeyConstraint('itemKeysKey', ['itemId', 'key'])
    .execute();
  await schema
    .createIndex('itemKeysByPlace')
    .on('itemKeys')
    .columns(['key', 'cell', 'lat', 'lng', 'priceCents', 'itemId'])
    .execute();

  await tableOfPoints('pins')
    .addColumn('sellerId', 'text', belongsTo('users'))
    .addColumn('pin', 'json', required)
    .addColumn('usedAtMs', 'bigint', required)
    .addPrimaryKeyConstraint('pinsKey', ['sellerId', 'lat', 'lng'])
    .execute();
}
