import type { Selectable } from 'kysely';
import type { Bus, BusMessage } from '../bus';
import type { Clock } from '../parts';
import { signedOut } from '../refusal';
import type { Database, Db } from './database';
import type { Tables } from './schema';

/** One transaction. */
export interface Tx {
  db: Db;
  nowMs: number;
  /**
   * Waits for, and holds until the end, names such as `item:ID`. Take the name of whatever a rule
   * is about before reading it, and no other server can change it in between.
   */
  lock: (...names: string[]) => Promise<void>;
  /** Sent if and when the transaction commits. */
  publish: (message: BusMessage) => void;
}

/** One user's transaction, with that account as it stands. */
export interface UserTx extends Tx {
  user: Selectable<Tables['users']>;
}

/**
 * Work that loses a race is run again, so it does nothing but through `tx`. It also awaits nothing
 * else: on SQLite every other query waits for it.
 */
export interface Writes {
  write: <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;
  /** One user's writes take turns, and none follows the deletion of the account. */
  writeAs: <Result>(user: { id: string }, work: (tx: UserTx) => Promise<Result>) => Promise<Result>;
}

export function createWrites(database: Database, bus: Bus, clock: Clock): Writes {
  const write: Writes['write'] = async (work) => {
    const outcome = await database.transact(async (db) => {
      const messages: BusMessage[] = [];
      const result = await work({
        db,
        nowMs: clock.now(),
        lock: (...names) => database.lock(db, names),
        publish: (message) => messages.push(message),
      });
      return { result, messages };
    });
    bus.invalidate(outcome.messages);
    return outcome.result;
  };

  const writeAs: Writes['writeAs'] = ({ id }, work) =>
    write(async (tx) => {
      await tx.lock(`user:${id}`);
      const user = tx.db.selectFrom('users').selectAll().where('id', '=', id);
      return work({ ...tx, user: await user.executeTakeFirstOrThrow(signedOut) });
    });

  return { write, writeAs };
}
