import type { Kysely } from 'kysely';
import type { Bus, BusMessage } from '../bus';
import { Refusal } from '../refusal';
import type { Tables } from './schema';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** All that differs between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** Runs `work` atomically, and on commit sends the messages that it returns to every server. */
  transact<Result>(work: (db: Db) => Promise<Outcome<Result>>): Promise<Outcome<Result>>;
  /** Holds the names until the transaction ends. */
  lock(transaction: Db, names: string[]): Promise<void>;
  /** Feeds the bus until the database is closed. */
  listen(bus: Bus): Promise<void>;
  close(): Promise<void>;
}

interface Outcome<Result> {
  result: Result;
  messages: BusMessage[];
}

export const databaseDown = (cause?: unknown) =>
  new Refusal('unavailable', "The server can't reach its database. Try again shortly.", { cause });

export const diskFull = (cause: unknown) =>
  new Refusal('unavailable', "The server's disk is full or failing. Try again later.", { cause });
