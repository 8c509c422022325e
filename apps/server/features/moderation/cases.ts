import type { FlagTarget, ModerationCase, ParsedRequest } from '@driver-alert/contract';
import { toIsoTime } from '@driver-alert/core';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/writes';
import { PER_REPLY } from '../../limits';
import { Refusal } from '../../refusal';
import { findUser, publicName } from '../accounts/service';
import { selectMessagesBetween } from '../messages/service';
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

/**
 * No flag names who raised it. Its messages end where it was raised: what follows stays private,
 * and cannot crowd out what the flag is about.
 */
async function flagsOf(db: Db, { id, targetType, targetId }: CaseRow) {
  const rows = await db
    .selectFrom('flags')
    .select(['id', 'userId', 'reason', 'resolved', 'createdAtMs'])
    .where('caseId', '=', id)
    .orderBy('createdAtMs', 'desc')
    .limit(PER_REPLY.entriesInCase)
    .execute();
  const flags: ModerationCase['flags'] = [];
  for (const { userId, ...flag } of rows) {
    const hasMessages = targetType === 'user' && flags.length < PER_REPLY.flagsWithMessages;
    const latest = selectMessagesBetween(db, userId, targetId, flag.createdAtMs);
    const messages = hasMessages ? await latest.limit(PER_REPLY.messagesOfFlag).execute() : [];
    flags.push({
      ...dated(flag),
      messages: messages.reverse().map(({ senderId, ...message }) => ({
        ...dated(message),
        isFromFlagged: senderId === targetId,
      })),
    });
  }
  return flags;
}

/** Its flags and actions come newest first. */
export async function toCase(db: Db, row: CaseRow, nowMs: number): Promise<ModerationCase> {
  const target = await findTarget(db, row, nowMs);
  const ownerId = target?.ownerId ?? row.ownerId;
  const owner = ownerId === null ? undefined : await findUser(db, ownerId);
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
    flags: await flagsOf(db, row),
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
