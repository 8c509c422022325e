import type { ApiReply, Hazard } from '@driver-alert/contract';
import { canUndoReport, toIsoTime, withoutSighting } from '@driver-alert/core';
import type { Db } from '../../db/database';
import type { UserTx } from '../../db/writes';
import { PER_REPLY } from '../../limits';
import { Refusal } from '../../refusal';
import { lockHazard, saveHazard } from './changes';
import {
  activeHazardIdsVotedOn,
  reportById,
  selectStandingReports,
  stateAt,
  toHazard,
} from './queries';
import { retractVote } from './votes';

export async function listOwnReports(
  db: Db,
  userId: string,
  nowMs: number,
): Promise<ApiReply<'listMyReports'>> {
  const rows = await selectStandingReports(db)
    .innerJoin('hazards', 'hazards.id', 'reports.hazardId')
    .selectAll('hazards')
    .select(['reports.id as reportId', 'reports.createdAtMs as reportedAtMs', 'merged'])
    .where('userId', '=', userId)
    .orderBy('receivedAtMs', 'desc')
    .limit(PER_REPLY.ownReports)
    .execute();
  return {
    reports: rows.map((row) => ({
      id: row.reportId,
      createdAt: toIsoTime(row.reportedAtMs),
      merged: row.merged,
      hazard: toHazard(row, nowMs),
    })),
    votedHazardIds: await activeHazardIdsVotedOn(db, userId),
  };
}

/** A report that timed out on the phone may yet arrive. This row makes the server refuse it. */
async function forestall({ db, nowMs, user }: UserTx, id: string): Promise<null> {
  await db
    .insertInto('reports')
    .values({
      id,
      userId: user.id,
      merged: false,
      confirmed: false,
      createdAtMs: nowMs,
      receivedAtMs: nowMs,
    })
    .execute();
  return null;
}

export async function undoReport(tx: UserTx, id: string): Promise<Hazard | null> {
  const report = await reportById(tx.db, id);
  if (!report) return forestall(tx, id);
  if (report.userId !== tx.user.id) throw new Refusal('not_found', 'You have no such report.');
  if (report.hazardId === null) return null;

  const before = await lockHazard(tx, report.hazardId);
  if (!report.sighting || stateAt(before, tx.nowMs) !== 'active') return toHazard(before, tx.nowMs);
  if (!canUndoReport(report, before)) {
    throw new Refusal('conflict', 'Another driver has confirmed this report, so it stays.');
  }

  await tx.db.updateTable('reports').set({ sighting: null }).where('id', '=', id).execute();
  const after = report.confirmed ? await retractVote(tx, before) : { ...before };
  if (report.merged) after.otherSightings = withoutSighting(after.otherSightings, report.sighting);

  const standing = selectStandingReports(tx.db).select('id').where('hazardId', '=', before.id);
  const isVouchedFor = after.confirmCount > 0 || (await standing.limit(1).executeTakeFirst());
  return saveHazard(tx, before, isVouchedFor ? after : { ...after, state: 'withdrawn' });
}
