/** Tables and connections take longer to make than most tests take to run, so towns pass them on. */
import type { Database } from '@driver-alert/server/db/database';
import { openPostgres } from '@driver-alert/server/db/postgres';
import { sql } from 'kysely';
import { createSchema } from './databases';

const EMPTY_TABLES = sql`do $$ declare name text; begin
  for name in select tablename from pg_tables
    where schemaname = current_schema() and tablename <> 'migrations'
  loop execute format('delete from %I', name); end loop;
end $$`;

const spares: { url: string; pools: Database[] }[] = [];

/** For a town that alters no table. `open` gives the database of each of its servers. */
export async function borrowSchema() {
  const spare = spares.pop() ?? { ...(await createSchema('-c synchronous_commit=off')), pools: [] };
  const poolOf = (server: number) => (spare.pools[server] ??= openPostgres(spare.url));
  return {
    open(server: number): Database {
      const { listen, close } = openPostgres(spare.url);
      return { ...poolOf(server), listen, close };
    },
    async giveBack() {
      await EMPTY_TABLES.execute(poolOf(0).db);
      spares.push(spare);
    },
  };
}
