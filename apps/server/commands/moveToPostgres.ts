/** `npm run move-to-postgres`: from `DATA_DIR` to `DATABASE_URL`, with the server stopped. */
import { copyToPostgres } from '../db/copy';
import { existingSqliteFileIn, openDatabaseUrl, openDataDir } from '../db/open';
import { runProgram } from '../program';
import { readStorageSettings, SetupError } from '../settings';

await runProgram(async () => {
  const { DATA_DIR, DATABASE_URL } = readStorageSettings(process.env);
  if (process.argv.length > 2) throw new SetupError('Usage: npm run move-to-postgres');
  if (DATABASE_URL === undefined) throw new SetupError('DATABASE_URL is not set.');
  const file = existingSqliteFileIn(DATA_DIR);

  const sqlite = await openDataDir(DATA_DIR);
  const postgres = await openDatabaseUrl(DATABASE_URL);
  const rowCounts = await copyToPostgres(sqlite, postgres);
  await Promise.all([sqlite.close(), postgres.close()]);

  for (const [table, rows] of Object.entries(rowCounts)) console.log(`${table}: ${rows}`);
  console.log(`Copied. Once the server runs well on PostgreSQL, delete ${file}.`);
});
