import type { Hazard } from '@driver-alert/contract';
import { hasHazardEnded, toIsoTime } from '@driver-alert/core';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/schema';

export type HazardRow = Selectable<Tables['hazards']>;

const shown = (state: HazardRow['state']) => (state === 'withdrawn' ? 'removed' : state);

export const stateAt = (row: HazardRow, nowMs: number): HazardRow['state'] =>
  row.state === 'active' && hasHazardEnded(row, nowMs) ? 'expired' : row.state;

/** Field by field, since events and kept replies pass no schema that would strip the reporter. */
export const toHazard = (row: HazardRow, nowMs: number): Hazard => ({
  id: row.id,
  type: row.type,
  lat: row.lat,
  lng: row.lng,
  headingDeg: row.headingDeg,
  createdAt: toIsoTime(row.createdAtMs),
  expiresAt: toIsoTime(row.expiresAtMs),
  confirmCount: row.confirmCount,
  goneCount: row.goneCount,
  state: shown(stateAt(row, nowMs)),
  otherSightings: row.otherSightings,
  revision: row.revision,
});

/** The state is a literal, or the planner could not use the indexes that hold only these rows. */
export const selectActive = (db: Db) =>
  db.selectFrom('hazards').where('state', '=', sql.lit('active'));

export const hazardsById = async (db: Db, ids: string[]): Promise<HazardRow[]> =>
  ids.length === 0 ? [] : db.selectFrom('hazards').selectAll().where('id', 'in', ids).execute();

export const reportById = (db: Db, id: string) =>
  db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();

export async function countReportsSince(db: Db, userId: string, sinceMs: number): Promise<number> {
  const { count } = await db
    .selectFrom('reports')
    .select(db.fn.count<number>('hazardId').as('count'))
    .where('userId', '=', userId)
    .where('receivedAtMs', '>', sinceMs)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those that have not been taken back. */
export const selectStandingReports = (db: Db) =>
  db.selectFrom('reports').where('sighting', 'is not', null);

export async function activeHazardIdsVotedOn(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('votes')
    .innerJoin('hazards', 'hazards.id', 'votes.hazardId')
    .select('hazardId')
    .where('userId', '=', userId)
    .where('state', '=', 'active')
    .execute();
  return rows.map(({ hazardId }) => hazardId);
}
