import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { blame, SetupError, type StorageSettings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** In a restart, the last server may still be on its way out. */
const HANDOVER_MS = 1000;

export const sqliteFileIn = (dir: string): string => join(dir, 'driver-alert.sqlite');

export function existingSqliteFileIn(dir: string): string {
  const file = sqliteFileIn(dir);
  if (!existsSync(file)) throw new SetupError(`DATA_DIR is wrong. There is no ${file}.`);
  return file;
}

/** Makes the file, if need be, so that only its owner can read it. */
export function ensurePrivateFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

/**
 * Two servers on one SQLite file would miss each other's sign-outs and reports. The claim is a
 * lock of the operating system's, so it ends with the process, however that ends.
 */
function claim(dir: string): Sqlite.Database {
  const lock = new Sqlite(join(dir, 'lock'), { timeout: HANDOVER_MS });
  try {
    return lock.exec('pragma journal_mode=memory; begin exclusive');
  } catch (cause) {
    lock.close();
    const isTaken = cause instanceof Sqlite.SqliteError && cause.code === 'SQLITE_BUSY';
    throw isTaken ? new Error('A server is running on it. Stop that one first.') : cause;
  }
}

export const openDataDir = (dir: string): Promise<Database> =>
  blame('DATA_DIR', () => {
    ensurePrivateFile(sqliteFileIn(dir));
    const lock = claim(dir);
    const database = openSqlite(sqliteFileIn(dir));
    return { ...database, close: () => database.close().finally(() => lock.close()) };
  });

export const openDatabaseUrl = (url: string): Promise<Database> =>
  blame('DATABASE_URL', async () => {
    const database = openPostgres(url);
    // A role that may connect may still lack the right to make tables.
    await migrate(database);
    return database;
  });

export const openDatabase = ({ DATABASE_URL, DATA_DIR }: StorageSettings): Promise<Database> =>
  DATABASE_URL === undefined ? openDataDir(DATA_DIR) : openDatabaseUrl(DATABASE_URL);
