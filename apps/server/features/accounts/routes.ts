import { HOUR_MS, MINUTE_MS } from '@driver-alert/core';
import type { Setup } from '../../context';
import { DONE } from '../../http/routes';
import { announceSellerName } from '../items/service';
import { refreshThreadsWith } from '../messages/service';
import { endSessions, sweepSessions } from './sessions';
import { mailCode, sweepCodes, verifyCode } from './signIn';
import { getUser, toUser, updateUser } from './users';

export function accountRoutes(setup: Setup): void {
  const { route, schedule, db, write, writeAs, settings } = setup;

  route('requestLink', async ({ body }) => {
    await mailCode(setup, body.email);
    return DONE;
  });

  route('verifyCode', ({ body }) => verifyCode(setup, body.email, body.code));

  route('signOut', async ({ user }) => {
    await write((tx) => endSessions(tx, (eb) => eb('id', '=', user.sessionId)));
    return DONE;
  });

  route('getMe', async ({ user }) => ({ user: toUser(await getUser(db, user.id), settings) }));

  route('updateMe', ({ user, body }) =>
    writeAs(user, async (tx) => {
      const updated = await updateUser(tx, body);
      if (updated.displayName !== tx.user.displayName) {
        await announceSellerName(tx, user.id);
        await refreshThreadsWith(tx, user.id);
      }
      return { user: toUser(updated, settings) };
    }),
  );

  schedule({ name: 'sweep sign-in codes', everyMs: 10 * MINUTE_MS, run: () => write(sweepCodes) });
  schedule({ name: 'sweep sessions', everyMs: HOUR_MS, run: () => write(sweepSessions) });
}
