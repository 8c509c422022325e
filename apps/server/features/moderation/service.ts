import { sql } from 'kysely';
import type { Tx } from '../../db/writes';

/** Before an account is deleted, and its flags with it: a case that only they kept open closes. */
export async function withdrawFlagsOf({ db }: Tx, userId: string): Promise<void> {
  const waiting = db.selectFrom('flags').where('resolved', '=', false);
  const flagged = waiting.select('caseId').where('userId', '=', userId);
  const firstByOthers = waiting
    .select(db.fn.min('createdAtMs').as('first'))
    .where('userId', '<>', userId)
    .where('caseId', '=', sql.ref<string>('cases.id'));

  const update = db.updateTable('cases').where('id', 'in', flagged);
  // The first write waits for whoever is adding a flag, so that the second sees it.
  await update.set({ openedAtMs: null }).execute();
  await update.set({ openedAtMs: firstByOthers }).execute();
  await db
    .deleteFrom('cases')
    .where('id', 'in', flagged)
    .where((eb) => eb.and({ openedAtMs: null, decidedAtMs: null }))
    .execute();
}
