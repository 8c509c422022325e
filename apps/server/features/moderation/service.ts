import type { Tx } from '../../db/writes';

/** Before an account is deleted: a case that only its flags kept open leaves the queue. */
export async function withdrawFlagsOf({ db, lock }: Tx, userId: string): Promise<void> {
  const withdrawn = await db
    .selectFrom('flags')
    .select('caseId')
    .where('userId', '=', userId)
    .execute();
  await lock(...withdrawn.map(({ caseId }) => `case:${caseId}`));
  await db.deleteFrom('flags').where('userId', '=', userId).execute();
  for (const { caseId } of withdrawn) {
    const openedAtMs = db
      .selectFrom('flags')
      .select(db.fn.min('createdAtMs').as('first'))
      .where((eb) => eb.and({ caseId, resolved: false }));
    await db.updateTable('cases').set({ openedAtMs }).where('id', '=', caseId).execute();
    await db
      .deleteFrom('cases')
      .where((eb) => eb.and({ id: caseId, openedAtMs: null, decidedAtMs: null }))
      .execute();
  }
}
