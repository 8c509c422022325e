import type { Db } from '../../db/database';
import type { Tx, UserTx } from '../../db/writes';
import { PER_USER } from '../../limits';
import { Refusal } from '../../refusal';
import { findUser, publicName } from '../accounts/service';
import { announceThreads, selectSides } from './threads';

/** The same words for both sides. */
export const blockedRefusal = () => new Refusal('blocked', "You can't message this user.");

export async function eitherBlocks(db: Db, ...pair: [string, string]): Promise<boolean> {
  const blocks = db.selectFrom('blocks').where('userId', 'in', pair).where('blockedId', 'in', pair);
  return (await blocks.select('userId').executeTakeFirst()) !== undefined;
}

export const selectBlockedBy = (db: Db, userId: string) =>
  db.selectFrom('blocks').select('blockedId').where('userId', '=', userId);

export async function listBlocked(db: Db, userId: string) {
  const users = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName'])
    .where('userId', '=', userId)
    .orderBy('displayName')
    .execute();
  return users.map(({ id, displayName }) => ({ id, displayName: publicName(displayName) }));
}

const announceThreadsBetween = (tx: Tx, ...pair: [string, string]) =>
  announceThreads(
    tx,
    selectSides(tx.db).where('me.userId', 'in', pair).where('me.counterpartId', 'in', pair),
  );

export async function block(tx: UserTx, blockedId: string): Promise<void> {
  const userId = tx.user.id;
  if (blockedId === userId) throw new Refusal('forbidden', "You can't block yourself.");
  if (!(await findUser(tx.db, blockedId))) throw new Refusal('not_found', 'There is no such user.');
  const blocked = await listBlocked(tx.db, userId);
  if (blocked.some(({ id }) => id === blockedId)) return;
  if (blocked.length >= PER_USER.blocks) {
    throw new Refusal('limit_reached', 'Your list of blocked users is full. Unblock one first.');
  }
  await tx.db.insertInto('blocks').values({ userId, blockedId }).execute();
  await announceThreadsBetween(tx, userId, blockedId);
}

export async function unblock(tx: UserTx, blockedId: string): Promise<void> {
  const userId = tx.user.id;
  const { numDeletedRows } = await tx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ userId, blockedId }))
    .executeTakeFirst();
  if (numDeletedRows > 0) await announceThreadsBetween(tx, userId, blockedId);
}
