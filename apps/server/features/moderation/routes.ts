import type { Setup } from '../../context';
import { DONE } from '../../http/routes';
import { moderate } from './actions';
import { listCases, toCase } from './cases';
import { flag } from './flags';

export function moderationRoutes({ route, db, clock, writeAs }: Setup): void {
  route('flag', async ({ user, body }) => {
    await writeAs(user, (tx) => flag(tx, body));
    return DONE;
  });

  route('listCases', async ({ query }) => ({
    cases: await listCases(db, query.status, clock.now()),
  }));

  route('moderate', async ({ user, body }) => {
    const decided = await writeAs(user, (tx) => moderate(tx, body));
    return { case: await toCase(db, decided, clock.now()) };
  });
}
