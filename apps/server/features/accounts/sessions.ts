import { DAY_MS } from '@driver-alert/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { createCache } from '../../cache';
import type { Context } from '../../context';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/writes';
import type { Authenticate, Caller } from '../../http/routes';
import { hashOf, newToken } from './secrets';
import { roleOf } from './users';

/** Since its last use. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** Use is noted this coarsely, so that the table does not tell when someone drove. */
const RENEW_AFTER_MS = 7 * DAY_MS;
const KEPT_SESSIONS = 100_000;

export async function startSession({ db, nowMs }: Tx, userId: string): Promise<string> {
  const token = newToken();
  const session = { id: hashOf(token), userId, renewedAtMs: nowMs };
  await db.insertInto('sessions').values(session).execute();
  return token;
}

/** Every server forgets these sessions and closes their sockets. */
export async function endSessions(
  tx: Tx,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<void> {
  const ended = await tx.db.deleteFrom('sessions').where(which).returning('id').execute();
  if (ended.length > 0) tx.publish({ to: 'servers', endedSessionIds: ended.map(({ id }) => id) });
}

export const sweepSessions = (tx: Tx) =>
  endSessions(tx, (eb) => eb('renewedAtMs', '<=', tx.nowMs - SESSION_LIFETIME_MS));

export function createAuthenticator({ db, bus, clock, settings, log }: Context): Authenticate {
  const sessions = createCache<string, { caller: Caller; renewedAtMs: number }>(bus, {
    maxSize: KEPT_SESSIONS,
    sizeOf: () => 1,
    staleKeys: (message) => (message.to === 'servers' ? message.endedSessionIds : []),
    async load(ids) {
      const rows = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['sessions.id', 'userId', 'email', 'renewedAtMs'])
        .where('sessions.id', 'in', ids)
        .execute();
      return rows.map(({ id, userId, email, renewedAtMs }) => [
        id,
        { caller: { id: userId, role: roleOf(email, settings), sessionId: id }, renewedAtMs },
      ]);
    },
  });

  return async (token) => {
    const id = hashOf(token);
    const [session] = await sessions([id]);
    const nowMs = clock.now();
    if (!session || nowMs - session.renewedAtMs >= SESSION_LIFETIME_MS) return undefined;
    if (nowMs - session.renewedAtMs >= RENEW_AFTER_MS) {
      session.renewedAtMs = nowMs;
      // A full disk must not keep a driver from reading.
      await db
        .updateTable('sessions')
        .set({ renewedAtMs: nowMs })
        .where('id', '=', id)
        .execute()
        .catch((error: unknown) => log.warn({ err: error }, 'A session was not renewed.'));
    }
    return session.caller;
  };
}
