import type { ParsedRequest } from '@driver-alert/contract';
import type { Tx } from '../../db/writes';
import { refuseSuspended } from '../accounts/service';
import { lockCase } from './cases';

/** A user has one open flag on a thing, the latest, so that nobody can pass for a crowd. */
export async function flag(
  tx: Tx,
  userId: string,
  { id, reason, ...target }: ParsedRequest<'flag'>['body'],
): Promise<void> {
  const { db, nowMs } = tx;
  if (await db.selectFrom('flags').select('id').where('id', '=', id).executeTakeFirst()) return;
  await refuseSuspended(tx, userId);

  const { id: caseId, openedAtMs } = await lockCase(tx, target);
  const own = { caseId, userId, resolved: false };
  await db
    .deleteFrom('flags')
    .where((eb) => eb.and(own))
    .execute();
  await db
    .insertInto('flags')
    .values({ ...own, id, reason, createdAtMs: nowMs })
    .execute();
  await db
    .updateTable('cases')
    .set({ openedAtMs: openedAtMs ?? nowMs })
    .where('id', '=', caseId)
    .execute();
}
