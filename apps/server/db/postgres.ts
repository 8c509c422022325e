import { SECOND_MS } from '@driver-alert/core';
import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { databaseDown, diskFull, type Database } from './database';
import { listen, notify } from './notifications';
import type { Tables } from './schema';

const POOL_SIZE = 10;
/** Under the 8 s after which the app gives up, so that it hears why. */
const TIMEOUT_MS = 7 * SECOND_MS;
/** A server that has vanished must not keep its locks. */
const ABANDONED_AFTER_MS = 30 * SECOND_MS;

/**
 * A deadlock, a duplicate key, a missing parent: another transaction got there first. Run again,
 * the work sees what that one did, as it would have under SQLite's single writer.
 */
const LOST_RACE_CODES = ['40P01', '23505', '23503'];
const MAX_ATTEMPTS = 5;

const DISK_FULL_CODE = '53100';
/** Connection faults, exhausted resources, shutdowns, and a standby that takes no writes. */
const OUTAGE_CODES = /^(08|53|57|25006|25P03)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** A pool on which an outage is a refusal, and a connection that met one is not used again. */
const explainingFaults = (pool: pg.Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect().catch((error: unknown) => {
      throw databaseDown(error);
    });
    let isBroken = false;
    const query = async (text: string, values: unknown[]) => {
      if (isBroken) throw databaseDown();
      return client.query(text, values).catch((error: unknown) => {
        const code = error instanceof pg.DatabaseError ? error.code : undefined;
        if (code === DISK_FULL_CODE) throw diskFull(error);
        isBroken = code === undefined || OUTAGE_CODES.test(code);
        throw isBroken ? databaseDown(error) : error;
      });
    };
    // The type's other form of `query` is for cursors, which nothing here uses.
    return { query, release: () => client.release(isBroken) } as unknown as PostgresPoolClient;
  },
});

export function openPostgres(connectionString: string): Database {
  const config: pg.ClientConfig = {
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  // A lost connection also fails its next query, which is where it is dealt with.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: explainingFaults(pool) }) });

  let stopListening: (() => Promise<void>) | undefined;
  return {
    db,
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(async (transaction) => {
            const outcome = await work(transaction);
            await notify(transaction, outcome.messages);
            return outcome;
          });
        } catch (error) {
          const lostRace =
            error instanceof pg.DatabaseError && LOST_RACE_CODES.includes(error.code ?? '');
          if (!lostRace || attempt === MAX_ATTEMPTS) throw error;
        }
      }
    },
    async lock(transaction, names) {
      // Sorted, so that two transactions which want the same names cannot hold one each.
      await sql`select pg_advisory_xact_lock(hashtextextended(current_schema() || name, 0))
        from unnest(${names.toSorted()}::text[]) as name`.execute(transaction);
    },
    async listen(bus) {
      stopListening = await listen(config, bus);
    },
    async close() {
      await stopListening?.();
      await db.destroy();
    },
  };
}
