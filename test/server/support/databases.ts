import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const ON_POSTGRES = process.env.TEST_DATABASE === 'postgres';

async function run(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty schema of the test database, and the address that leads into it. */
export async function createSchema() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create schema ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.searchParams.set('options', `-c search_path=${name}`);
  return { url: url.href, drop: () => run(`drop schema ${name} cascade`) };
}
