/** `npm run backup [-- FOLDER]` */
import { join } from 'node:path';
import { backUp } from '../db/backup';
import { runProgram } from '../program';
import { readStorageSettings, SetupError } from '../settings';

await runProgram(async () => {
  const { DATA_DIR, DATABASE_URL } = readStorageSettings(process.env);
  const now = new Date().toISOString().replace(/:|\.\d+/g, '');
  const [backupDir = join('backups', now), ...surplus] = process.argv.slice(2);
  if (backupDir.startsWith('-') || surplus.length > 0) {
    throw new SetupError('Usage: npm run backup [-- FOLDER]');
  }
  if (DATABASE_URL !== undefined) {
    throw new SetupError('DATABASE_URL is set, so the data is in PostgreSQL. Use pg_dump.');
  }
  await backUp(DATA_DIR, backupDir);
  console.log(`Backed up to ${backupDir}. To restore, put a copy of that folder at DATA_DIR.`);
});
