import { HOUR_MS } from '@driver-alert/core';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Bus } from '../bus';
import { databaseDown, diskFull, type Database } from './database';
import type { Tables } from './schema';

const KEPT_STATEMENTS = 500;

/** An acknowledged write survives a power cut, and a deleted row is overwritten. */
const PRAGMAS = ['journal_mode=WAL', 'synchronous=FULL', 'foreign_keys=ON', 'secure_delete=ON'];
/** The write-ahead log still holds what a deleted row said, until it is emptied. */
const EMPTY_LOG_EVERY_MS = HOUR_MS;
/** Only a backup ever holds the file, and waiting for it stops the whole server. */
const BUSY_TIMEOUT_MS = 50;

type Row = Record<string, unknown>;

/** SQLite has neither type, so columns declared with them are read back as PostgreSQL's are. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: (stored): unknown => JSON.parse(String(stored)),
};

const encode = (value: unknown) => (typeof value === 'boolean' ? Number(value) : value);

function explainingFaults<Result>(run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    if (/^SQLITE_(FULL|IOERR)/.test(error.code)) throw diskFull(error);
    throw error.code.startsWith('SQLITE_BUSY') ? databaseDown(error) : error;
  }
}

function adapt(statement: Sqlite.Statement<unknown[], Row>): SqliteStatement {
  const decoders = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const decode = DECODERS[type ?? ''];
    return decode ? [{ name, decode }] : [];
  });
  const all = (values: readonly unknown[]) => {
    const rows = explainingFaults(() => statement.all(values.map(encode)));
    for (const { name, decode } of decoders) {
      for (const row of rows) if (row[name] !== null) row[name] = decode(row[name]);
    }
    return rows;
  };
  return {
    reader: statement.reader,
    all,
    iterate: (values) => all(values).values(),
    run: (values) => explainingFaults(() => statement.run(values.map(encode))),
  };
}

function createDriver(database: SqliteDatabase, sqlite: Sqlite.Database): SqliteDriver {
  const driver = new SqliteDriver({ database });
  // Takes the write lock at the start, so that no other process can make a later step fail.
  driver.beginTransaction = async (connection) => {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  };
  // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the cause.
  driver.rollbackTransaction = async (connection) => {
    if (sqlite.inTransaction) await connection.executeQuery(CompiledQuery.raw('rollback'));
  };
  return driver;
}

/** `file` may be `:memory:`. One server uses a file at a time. */
export function openSqlite(file: string): Database {
  const connection = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  for (const pragma of PRAGMAS) connection.pragma(pragma);

  const statements = new LRUCache<string, SqliteStatement>({
    max: KEPT_STATEMENTS,
    memoMethod: (text) => adapt(connection.prepare(text)),
  });
  const database: SqliteDatabase = {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
  };
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => createDriver(database, connection);
  const db = new Kysely<Tables>({ dialect });

  const emptyLog = () => sql`pragma wal_checkpoint(truncate)`.execute(db).catch(() => undefined);
  const timer = setInterval(() => void emptyLog(), EMPTY_LOG_EVERY_MS).unref();

  let listener: Bus | undefined;
  return {
    db,
    async transact(work) {
      const outcome = await db.transaction().execute(work);
      listener?.hear(outcome.messages);
      return outcome;
    },
    // Transactions run one at a time.
    lock: () => Promise.resolve(),
    listen(bus) {
      listener = bus;
      bus.setLive(true);
      return Promise.resolve();
    },
    close() {
      clearInterval(timer);
      return db.destroy();
    },
  };
}
