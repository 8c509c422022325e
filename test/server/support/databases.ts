import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const ON_POSTGRES = process.env.TEST_DATABASE === 'postgres';

const randomName = () => randomBytes(8).toString('hex');

async function run(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query<{ name: string }>(statement).finally(() => client.end());
}

const drop = async (name: string) => void (await run(`drop schema ${name} cascade`));

/** An empty schema of the test database, and the address that leads into it. */
export async function createSchema(options = '') {
  const name = `${process.env.TEST_SCHEMA_PREFIX ?? 'test'}_${randomName()}`;
  await run(`create schema ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.searchParams.set('options', `-c search_path=${name} ${options}`);
  return { url: url.href, drop: () => drop(name) };
}

/** Vitest's global setup: the schemas that a run has left are dropped at its end. */
export function setup() {
  const prefix = (process.env.TEST_SCHEMA_PREFIX = `test_${randomName()}`);
  return async () => {
    const left = await run(`select nspname as name from pg_namespace where nspname ^@ '${prefix}'`);
    for (const { name } of left.rows) await drop(name);
  };
}
