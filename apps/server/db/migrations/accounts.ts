import type { Standing } from '@driver-alert/contract';
import type { HazardType, Units } from '@driver-alert/core';
import type { Generated, JSONColumnType, Kysely } from 'kysely';
import { belongsTo, indexEach, primaryKey, required } from '../columns';

export interface Tables {
  users: {
    id: string;
    email: string;
    displayName: string | null;
    trustScore: number;
    standing: Generated<Standing>;
    /** Not those that are on, so that a type which is added later alerts everyone. */
    mutedTypes: JSONColumnType<HazardType[]>;
    alertDistanceM: number;
    units: Units;
    mailUnread: boolean;
    createdAtMs: number;
  };
  /** A spent code keeps its row for an hour, to count the mails that its address has had. */
  signInCodes: { codeHash: string; emailHash: string; triesLeft: number; createdAtMs: number };
  /** `id` is the hash of the token. */
  sessions: { id: string; userId: string; renewedAtMs: number };
  /** Such as `item:ID`. It outlives what it names, so that no late repeat can make that again. */
  spentIds: { id: string; userId: string };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text')
    .addColumn('trustScore', 'integer', required)
    .addColumn('standing', 'text', (column) => column.notNull().defaultTo('visible'))
    .addColumn('mutedTypes', 'json', required)
    .addColumn('alertDistanceM', 'integer', required)
    .addColumn('units', 'text', required)
    .addColumn('mailUnread', 'boolean', required)
    .addColumn('createdAtMs', 'bigint', required)
    .execute();

  await schema
    .createTable('signInCodes')
    .addColumn('codeHash', 'text', primaryKey)
    .addColumn('emailHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('createdAtMs', 'bigint', required)
    .execute();
  await indexEach(schema, 'signInCodes', ['emailHash']);

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('renewedAtMs', 'bigint', required)
    .execute();
  await indexEach(schema, 'sessions', ['userId']);

  await schema
    .createTable('spentIds')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .execute();
  await indexEach(schema, 'spentIds', ['userId']);
}
