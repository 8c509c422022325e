import type { Hazard } from '@driver-alert/contract';
import type { HazardLife, HazardVote, Sighting } from '@driver-alert/core';
import { sql, type JSONColumnType, type Kysely } from 'kysely';
import { belongsTo, indexEach, mayBelongTo, outlives, primaryKey, required } from '../columns';

interface HazardsTable extends HazardLife, Sighting {
  /** That of the report which made it. */
  id: string;
  reporterId: string | null;
  cell: number;
  expiresAtMs: number;
  /** `withdrawn` is removed by Undo. It may say `active` for some seconds past `expiresAtMs`. */
  state: Hazard['state'] | 'withdrawn';
  otherSightings: JSONColumnType<Sighting[]>;
  revision: number;
}

/** One act of reporting. */
interface ReportsTable {
  id: string;
  userId: string;
  /** Null where the Undo overtook the report, which is then refused should it still arrive. */
  hazardId: string | null;
  /** Null once taken back. */
  sighting: JSONColumnType<Sighting | null, string | null, null>;
  merged: boolean;
  /** Whether it cast the user's vote on the hazard that it merged into. */
  confirmed: boolean;
  createdAtMs: number;
  receivedAtMs: number;
}

export interface Tables {
  hazards: HazardsTable;
  reports: ReportsTable;
  votes: { hazardId: string; userId: string; vote: HazardVote; createdAtMs: number };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('hazards')
    .addColumn('id', 'text', primaryKey)
    .addColumn('reporterId', 'text', outlives('users'))
    .addColumn('type', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('headingDeg', 'integer')
    .addColumn('cell', 'integer', required)
    .addColumn('createdAtMs', 'bigint', required)
    .addColumn('expiresAtMs', 'bigint', required)
    .addColumn('confirmCount', 'integer', required)
    .addColumn('goneCount', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('otherSightings', 'json', required)
    .addColumn('revision', 'integer', required)
    .execute();
  await schema
    .createIndex('activeHazardsByCell')
    .on('hazards')
    .columns(['cell', 'type'])
    .where(sql.ref('state'), '=', 'active')
    .execute();
  await schema
    .createIndex('activeHazardsByExpiry')
    .on('hazards')
    .columns(['type', 'expiresAtMs'])
    .where(sql.ref('state'), '=', 'active')
    .execute();
  await indexEach(schema, 'hazards', ['createdAtMs', 'reporterId']);

  await schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('hazardId', 'text', mayBelongTo('hazards'))
    .addColumn('sighting', 'json')
    .addColumn('merged', 'boolean', required)
    .addColumn('confirmed', 'boolean', required)
    .addColumn('createdAtMs', 'bigint', required)
    .addColumn('receivedAtMs', 'bigint', required)
    .execute();
  await schema
    .createIndex('reportsByUser')
    .on('reports')
    .columns(['userId', 'receivedAtMs'])
    .execute();
  await indexEach(schema, 'reports', ['hazardId']);

  await schema
    .createTable('votes')
    .addColumn('hazardId', 'text', belongsTo('hazards'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('vote', 'text', required)
    .addColumn('createdAtMs', 'bigint', required)
    .addPrimaryKeyConstraint('oneVoteEach', ['hazardId', 'userId'])
    .execute();
  await indexEach(schema, 'votes', ['userId']);
}
