/** A moderator suspends an account by hiding or removing it. It can still sign in and navigate. */
import type { Standing } from '@driver-alert/contract';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';

export async function setUserStanding({ db }: Tx, userId: string, standing: Standing) {
  await db.updateTable('users').set({ standing }).where('id', '=', userId).execute();
}

/** Guards each write that puts something before other people. */
export function refuseSuspended(user: { standing: Standing }): void {
  if (user.standing === 'visible') return;
  throw new Refusal('suspended', 'A moderator has suspended your account.');
}

/** A listing fares no better than its owner, and keeps a standing of its own to come back to. */
export function standingOfListing(listing: { standing: Standing; ownerStanding: Standing }) {
  const { standing, ownerStanding } = listing;
  return standing === 'visible' || ownerStanding === 'removed' ? ownerStanding : standing;
}
