import type { UserTx } from './writes';

/** True the first time that anyone uses this id, also once what it named has been deleted. */
export async function spendId(
  { db, user }: UserTx,
  id: `${'item' | 'business' | 'flag'}:${string}`,
): Promise<boolean> {
  const spent = await db
    .insertInto('spentIds')
    .values({ id, userId: user.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return spent !== undefined;
}
