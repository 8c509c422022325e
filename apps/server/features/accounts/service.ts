/** What other features may do to an account. */
import type { Tx, UserTx } from '../../db/writes';
import { endSessions } from './sessions';
import { forgetCodes } from './signIn';

export { refuseSuspended, setUserStanding, standingOfListing } from './standing';
export { findUser, getUser } from './users';

/** `userId` is null for an account that has been deleted. */
export async function adjustTrust(tx: Tx, userId: string | null, points: number): Promise<void> {
  if (userId === null || points === 0) return;
  await tx.db
    .updateTable('users')
    .set((eb) => ({ trustScore: eb('trustScore', '+', points) }))
    .where('id', '=', userId)
    .execute();
}

/** The last step of deleting an account: its codes, sessions, sockets and all that belongs to it. */
export async function deleteUser(tx: UserTx): Promise<void> {
  const { id: userId, email } = tx.user;
  await forgetCodes(tx, email);
  await endSessions(tx, (eb) => eb('userId', '=', userId));
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}

/** What others see of a user. */
export const publicName = (displayName: string | null): string => displayName ?? 'New user';
