import { sql, type Kysely } from 'kysely';
import { SetupError } from '../settings';
import type { Database, Db } from './database';
import { migrate } from './migrate';

/** A row may hold a photo. */
const ROWS_AT_ONCE = 100;
/** Each database keeps its own record of these. */
const LEFT_BEHIND = ['migrations', 'jobs'];

type Row = Record<string, unknown>;
const untyped = (db: Db) => db as unknown as Kysely<Record<string, Row>>;

/** JSON is read as a value and written as text. */
const toStored = (value: unknown) =>
  value instanceof Object && !Buffer.isBuffer(value) ? JSON.stringify(value) : value;

const storable = ({ rowid, ...row }: Row) =>
  Object.fromEntries(Object.entries(row).map(([column, value]) => [column, toStored(value)]));

async function copyTable(table: string, from: Db, to: Db): Promise<number> {
  const inOrder = untyped(from).selectFrom(table).selectAll().select('rowid').orderBy('rowid');
  let lastRowId: unknown = 0;
  for (let copied = 0; ;) {
    const rows = await inOrder.where('rowid', '>', lastRowId).limit(ROWS_AT_ONCE).execute();
    if (rows.length === 0) return copied;
    await untyped(to).insertInto(table).values(rows.map(storable)).execute();
    lastRowId = rows.at(-1)?.rowid;
    copied += rows.length;
  }
}

/** Copies every row, in one transaction, and counts them by table. */
export async function copyToPostgres(sqlite: Database, postgres: Database) {
  await migrate(sqlite);
  await migrate(postgres);
  // In the order of their making, which puts a table after those that it refers to.
  const tables = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by rowid
  `.execute(sqlite.db);

  const { result } = await postgres.transact(async (target) => {
    if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new SetupError('The database at DATABASE_URL has accounts already. Use an empty one.');
    }
    const rowCounts: Record<string, number> = {};
    for (const { name } of tables.rows) {
      if (!LEFT_BEHIND.includes(name)) rowCounts[name] = await copyTable(name, sqlite.db, target);
    }
    return { result: rowCounts, messages: [] };
  });
  return result;
}
