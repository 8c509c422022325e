import type { Setup } from '../../context';
import type { UserTx } from '../../db/writes';
import { DONE } from '../../http/routes';
import { deleteUser } from '../accounts/service';
import { withdrawBusinessOf } from '../businesses/service';
import { withdrawVotes } from '../hazards/service';
import { withdrawItemsOf } from '../items/service';
import { announceThreadsById, leaveThreads } from '../messages/service';
import { withdrawFlagsOf } from '../moderation/service';

/** The tables' foreign keys take all that is the user's own. These steps see to what others share. */
async function deleteAccount(tx: UserTx): Promise<void> {
  const userId = tx.user.id;
  await withdrawVotes(tx);
  await withdrawItemsOf(tx, userId);
  await withdrawBusinessOf(tx, userId);
  await withdrawFlagsOf(tx, userId);
  const threads = await leaveThreads(tx, userId);
  await deleteUser(tx);
  await announceThreadsById(tx, threads);
}

export function deletionRoutes({ route, writeAs }: Setup): void {
  route('deleteMe', async ({ user }) => {
    await writeAs(user, deleteAccount);
    return DONE;
  });
}
