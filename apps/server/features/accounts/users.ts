import { randomUUID } from 'node:crypto';
import type { ApiRequest, User } from '@driver-alert/contract';
import { DEFAULT_ALERT_PREFS, toIsoTime, type Units } from '@driver-alert/core';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/writes';
import { signedOut } from '../../refusal';
import type { Settings } from '../../settings';

type UserRow = Selectable<Tables['users']>;

/** The role is not stored: it lasts exactly as long as the host lists the address. */
export const roleOf = (email: string, settings: Settings): User['role'] =>
  settings.MODERATOR_EMAILS.includes(email) ? 'moderator' : 'user';

export const toUser = ({ createdAtMs, ...row }: UserRow, settings: Settings): User => ({
  ...row,
  role: roleOf(row.email, settings),
  createdAt: toIsoTime(createdAtMs),
});

export const getUser = (db: Db, id: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(signedOut);

export async function findOrCreateUser(tx: Tx, email: string, units: Units): Promise<UserRow> {
  await tx.db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      trustScore: 0,
      alertPrefs: JSON.stringify(DEFAULT_ALERT_PREFS),
      units,
      mailUnread: true,
      createdAtMs: tx.nowMs,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .execute();
  return tx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
}

export async function updateUser(
  { db }: Tx,
  id: string,
  changes: ApiRequest<'updateMe'>['body'],
): Promise<UserRow> {
  const user = { ...(await getUser(db, id)), ...changes };
  await db
    .updateTable('users')
    .set({ ...changes, alertPrefs: JSON.stringify(user.alertPrefs) })
    .where('id', '=', id)
    .execute();
  return user;
}
