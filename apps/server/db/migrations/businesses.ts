import type { Standing } from '@driver-alert/contract';
import type { BusinessCategory, Hours, LatLng } from '@driver-alert/core';
import type { JSONColumnType, Kysely } from 'kysely';
import { belongsTo, indexEach, primaryKey, required } from '../columns';

export interface Tables {
  /** Of a mobile business, the last position and no other. `cell` is null while it is off the map. */
  businesses: LatLng & {
    id: string;
    ownerId: string;
    name: string;
    /** The name as a search compares it. */
    words: string;
    category: BusinessCategory;
    isMobile: boolean;
    address: string;
    hours: JSONColumnType<Hours[]>;
    timeZone: string;
    photoUrl: string | null;
    cell: number | null;
    servingNow: boolean;
    trackingStartedAtMs: number | null;
    trackingEndsAtMs: number | null;
    lastPositionAtMs: number | null;
    standing: Standing;
    createdAtMs: number;
  };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('businesses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', (column) => belongsTo('users')(column).unique())
    .addColumn('name', 'text', required)
    .addColumn('words', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('isMobile', 'boolean', required)
    .addColumn('address', 'text', required)
    .addColumn('hours', 'json', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('cell', 'integer')
    .addColumn('servingNow', 'boolean', required)
    .addColumn('trackingStartedAtMs', 'bigint')
    .addColumn('trackingEndsAtMs', 'bigint')
    .addColumn('lastPositionAtMs', 'bigint')
    .addColumn('standing', 'text', required)
    .addColumn('createdAtMs', 'bigint', required)
    .execute();
  await indexEach(schema, 'businesses', ['cell', 'trackingEndsAtMs']);
}
