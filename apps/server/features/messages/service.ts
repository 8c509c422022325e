/** What other features may know of threads, and do to them. */
import type { ThreadSubject } from '@driver-alert/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { announceThreads, bothSidesOf, selectSides } from './threads';

export { selectBlockedBy } from './blocks';

/** The key named the subject and the buyer, and nothing may be found by it any more. */
const UNKEYED = { externalThreadId: sql.ref<string>('id') };
const NO_SUBJECT = { ...UNKEYED, itemId: null, businessId: null };

/** What two users had written each other by some time, in all of their threads, newest first. */
export const selectMessagesBetween = (db: Db, userId: string, otherId: string, byMs: number) =>
  db
    .selectFrom('conversationSides as side')
    .innerJoin('messages', 'messages.conversationId', 'side.conversationId')
    .select(['id', 'senderId', 'text', 'createdAtMs'])
    .where('side.userId', '=', userId)
    .where('side.counterpartId', '=', otherId)
    .where('createdAtMs', '<=', byMs)
    .orderBy('createdAtMs', 'desc')
    .orderBy('seq', 'desc');

export async function announceThreadsById(tx: Tx, threads: { id: string }[]): Promise<void> {
  for (const { id } of threads) await announceThreads(tx, bothSidesOf(tx.db, id));
}

/** Before an item or a business is deleted. The caller holds its owner's lock. */
export async function closeThreadsAbout(tx: Tx, subject: ThreadSubject, formerSubject: string) {
  const closed = await tx.db
    .updateTable('conversations')
    .set({ ...NO_SUBJECT, formerSubject })
    .where((eb) => eb.and(subject))
    .returning('id')
    .execute();
  await announceThreadsById(tx, closed);
}

/** After a change to what threads show of their subject. */
export const refreshThreadsAbout = (tx: Tx, subject: ThreadSubject) =>
  announceThreads(
    tx,
    selectSides(tx.db).where((eb) => eb.and(subject)),
  );

/** After a change to what a user's threads show of them to the other side. */
export const refreshThreadsWith = (tx: Tx, userId: string) =>
  announceThreads(tx, selectSides(tx.db).where('me.counterpartId', '=', userId));

/** Before an account is deleted. Its threads live on for as long as their other side does. */
export async function leaveThreads({ db }: Tx, userId: string): Promise<{ id: string }[]> {
  const own = db
    .selectFrom('conversationSides')
    .select('conversationId')
    .where('userId', '=', userId);
  // First, so that it waits for the other side, should that be deleting its account too.
  const threads = await db
    .updateTable('conversations')
    .set(UNKEYED)
    .where('id', 'in', own)
    .returning('id')
    .execute();
  await db
    .updateTable('conversations')
    .set({ formerSubject: null })
    .where('ownerId', '=', userId)
    .execute();
  await db
    .deleteFrom('conversations')
    .where('id', 'in', own.where('counterpartId', 'is', null))
    .execute();
  return threads;
}
