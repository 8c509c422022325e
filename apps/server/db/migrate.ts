import type { Kysely } from 'kysely';
import { SetupError } from '../settings';
import { primaryKey } from './columns';
import type { Database } from './database';
import { MIGRATIONS } from './schema';

/**
 * Brings the tables up to date, wholly or not at all. Kysely's own Migrator uses no transaction on
 * SQLite, where a kill during an upgrade would leave a database that no release can open.
 */
export async function migrate(database: Database): Promise<void> {
  await database.transact(async (transaction) => {
    await database.lock(transaction, ['migrations']);
    const db = transaction.withTables<{ migrations: { name: string } }>();
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', primaryKey)
      .execute();

    const rows = await db.selectFrom('migrations').select('name').execute();
    const applied = rows.map(({ name }) => name);
    if (applied.some((name) => !(name in MIGRATIONS))) {
      throw new SetupError('This database was made by a newer release. Upgrade the server.');
    }
    for (const [name, { up }] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await up(transaction as Kysely<unknown>);
      await db.insertInto('migrations').values({ name }).execute();
    }
    return { result: undefined, messages: [] };
  });
}
