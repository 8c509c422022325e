import type { ParsedRequest } from '@driver-alert/contract';
import { spendId } from '../../db/spentIds';
import type { UserTx } from '../../db/writes';
import { refuseSuspended } from '../accounts/service';
import { lockCase } from './cases';

/** A user has one open flag on a thing, the latest, so that nobody can pass for a crowd. */
export async function flag(
  tx: UserTx,
  { id, reason, ...target }: ParsedRequest<'flag'>['body'],
): Promise<void> {
  const { db, nowMs, user } = tx;
  if (!(await spendId(tx, `flag:${id}`))) return;
  refuseSuspended(user);

  const { id: caseId, openedAtMs } = await lockCase(tx, target);
  const own = { caseId, userId: user.id, resolved: false };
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
