import type { Bus, BusMessage } from '../bus';
import type { Clock } from '../parts';
import { signedOut } from '../refusal';
import type { Database, Db } from './database';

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

/**
 * Work that loses a race is run again, so it does nothing but through `tx`. It also awaits nothing
 * else: on SQLite every other query waits for it.
 */
type Work<Result> = (tx: Tx) => Promise<Result>;

export interface Writes {
  write: <Result>(work: Work<Result>) => Promise<Result>;
  /** One user's writes take turns, and none follows the deletion of the account. */
  writeAs: <Result>(user: { id: string }, work: Work<Result>) => Promise<Result>;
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
      const user = tx.db.selectFrom('users').select('id').where('id', '=', id);
      await user.executeTakeFirstOrThrow(signedOut);
      return work(tx);
    });

  return { write, writeAs };
}
