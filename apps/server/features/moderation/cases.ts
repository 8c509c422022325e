import type { FlagTarget, ModerationCase, ParsedRequest } from '@driver-alert/contract';
import { toIsoTime } from '@driver-alert/core';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/writes';
import { PER_REPLY } from '../../limits';
import { Refusal } from '../../refusal';
import { findUser, publicName } from '../accounts/service';
import { TARGET_KINDS } from './targets';

export type CaseRow = Selectable<Tables['cases']>;

export const findTarget = (db: Db, { targetType, targetId }: FlagTarget, nowMs: number) =>
  TARGET_KINDS[targetType].find(db, targetId, nowMs);

/** Locks the one case about a target, and starts it if need be. It outlives a deleted listing. */
export async function lockCase(tx: Tx, { targetType, targetId }: FlagTarget): Promise<CaseRow> {
  const { db, nowMs } = tx;
  const id = `${targetType}:${targetId}`;
  await tx.lock(`case:${id}`);
  const started = await db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst();
  if (started) return started;

  const target = await findTarget(db, { targetType, targetId }, nowMs);
  if (!target) throw new Refusal('not_found', 'This has been deleted.');
  const ownerId = targetType === 'report' ? null : target.ownerId;
  return db
    .insertInto('cases')
    .values({ id, targetType, targetId, ownerId, standing: 'visible' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

const dated = <Row extends { createdAtMs: number }>(row: Row) => ({
  ...row,
  createdAt: toIsoTime(row.createdAtMs),
});

/** Its flags and actions come newest first. Not even a moderator learns who flagged. */
export async function toCase(db: Db, row: CaseRow, nowMs: number): Promise<ModerationCase> {
  const target = await findTarget(db, row, nowMs);
  const ownerId = target?.ownerId ?? row.ownerId;
  const owner = ownerId === null ? undefined : await findUser(db, ownerId);
  const flags = await db
    .selectFrom('flags')
    .select(['id', 'reason', 'resolved', 'createdAtMs'])
    .where('caseId', '=', row.id)
    .orderBy('createdAtMs', 'desc')
    .limit(PER_REPLY.entriesInCase)
    .execute();
  const actions = await db
    .selectFrom('moderationActions as actions')
    .leftJoin('users', 'users.id', 'moderatorId')
    .select(['actions.id', 'action', 'note', 'actions.createdAtMs', 'displayName'])
    .where('caseId', '=', row.id)
    .orderBy('actions.createdAtMs', 'desc')
    .limit(PER_REPLY.entriesInCase)
    .execute();
  return {
    ...row,
    ...target?.shown,
    standing: target ? row.standing : 'removed',
    owner: owner ? { ...owner, displayName: publicName(owner.displayName) } : null,
    flags: flags.map(dated),
    actions: actions.map((action) => ({
      ...dated(action),
      moderatorName: action.displayName ?? 'A moderator',
    })),
  };
}

/** What has waited longest, or what was decided last. */
export async function listCases(
  db: Db,
  status: ParsedRequest<'listCases'>['query']['status'],
  nowMs: number,
): Promise<ModerationCase[]> {
  const some = db.selectFrom('cases').selectAll().limit(PER_REPLY.cases);
  const chosen =
    status === 'open'
      ? some.where('openedAtMs', 'is not', null).orderBy('openedAtMs')
      : some.where('openedAtMs', 'is', null).orderBy('decidedAtMs', 'desc');
  const cases = [];
  for (const row of await chosen.execute()) cases.push(await toCase(db, row, nowMs));
  return cases;
}
