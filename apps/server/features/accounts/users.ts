import { randomUUID } from 'node:crypto';
import type { ParsedRequest, User } from '@driver-alert/contract';
import {
  DEFAULT_ALERT_PREFS,
  HAZARD_TYPES,
  toIsoTime,
  type AlertPrefs,
  type HazardType,
  type Units,
} from '@driver-alert/core';
import type { Db } from '../../db/database';
import type { Tx, UserTx } from '../../db/writes';
import { signedOut } from '../../refusal';
import type { Settings } from '../../settings';

type UserRow = UserTx['user'];

/** The role is not stored: it lasts exactly as long as the host lists the address. */
export const roleOf = (email: string, settings: Settings): User['role'] =>
  settings.MODERATOR_EMAILS.includes(email) ? 'moderator' : 'user';

const allBut = (types: readonly HazardType[]) =>
  HAZARD_TYPES.filter((type) => !types.includes(type));

const toColumns = ({ types, distanceM }: AlertPrefs) => ({
  mutedTypes: JSON.stringify(allBut(types)),
  alertDistanceM: distanceM,
});

export const toUser = (row: UserRow, settings: Settings): User => ({
  ...row,
  role: roleOf(row.email, settings),
  alertPrefs: { types: allBut(row.mutedTypes), distanceM: row.alertDistanceM },
  createdAt: toIsoTime(row.createdAtMs),
});

const selectUser = (db: Db, id: string) => db.selectFrom('users').selectAll().where('id', '=', id);

export const findUser = (db: Db, id: string) => selectUser(db, id).executeTakeFirst();

/** For the caller's own account. */
export const getUser = (db: Db, id: string) =>
  selectUser(db, id).executeTakeFirstOrThrow(signedOut);

export const newUser = (email: string, units: Units, nowMs: number) => ({
  id: randomUUID(),
  email,
  trustScore: 0,
  ...toColumns(DEFAULT_ALERT_PREFS),
  units,
  mailUnread: true,
  createdAtMs: nowMs,
});

export const findOrCreateUser = (
  { db, nowMs }: Tx,
  email: string,
  units: Units,
): Promise<UserRow> =>
  db
    .insertInto('users')
    .values(newUser(email, units, nowMs))
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUser = (
  { db, user }: UserTx,
  { alertPrefs, ...changes }: ParsedRequest<'updateMe'>['body'],
): Promise<UserRow> =>
  db
    .updateTable('users')
    // A request may change nothing, but an update has to set something.
    .set({ units: user.units, ...changes, ...(alertPrefs && toColumns(alertPrefs)) })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
