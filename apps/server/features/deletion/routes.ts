import type { Setup } from '../../context';
import type { Tx } from '../../db/writes';
import { DONE } from '../../http/routes';
import { deleteUser } from '../accounts/service';
import { withdrawBusinessOf } from '../businesses/service';
import { forgetReporter } from '../hazards/service';
import { withdrawItemsOf } from '../items/service';
import { announceThreadsById, leaveThreads } from '../messages/service';
import { withdrawFlagsOf } from '../moderation/service';

/** The tables' foreign keys take all that is the user's own. These steps see to what others share. */
async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  await forgetReporter(tx, userId);
  await withdrawItemsOf(tx, userId);
  await withdrawBusinessOf(tx, userId);
  await withdrawFlagsOf(tx, userId);
  const threads = await leaveThreads(tx, userId);
  await deleteUser(tx, userId);
  await announceThreadsById(tx, threads);
}

export function deletionRoutes({ route, writeAs }: Setup): void {
  route('deleteMe', async ({ user }) => {
    await writeAs(user, (tx) => deleteAccount(tx, user.id));
    return DONE;
  });
}
