import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { blame, SetupError } from '../settings';
import { ensurePrivateFile, existingSqliteFileIn, sqliteFileIn } from './open';

/**
 * Copies the database as it is at one moment, while a server goes on writing to it. The copy is a
 * data folder of its own, so a restore cannot mix it with another database's write-ahead log.
 */
export async function backUp(dataDir: string, backupDir: string): Promise<void> {
  const [original, copy] = [existingSqliteFileIn(dataDir), sqliteFileIn(backupDir)];
  if (existsSync(copy)) throw new SetupError(`${copy} exists already. Name a new folder.`);

  await blame(backupDir, () => {
    const unfinished = `${copy}.${process.pid}.part`;
    ensurePrivateFile(unfinished);
    const source = new Sqlite(original, { readonly: true });
    try {
      source.prepare('vacuum into ?').run(unfinished);
      const descriptor = openSync(unfinished, 'r+');
      fsyncSync(descriptor);
      closeSync(descriptor);
      renameSync(unfinished, copy);
    } finally {
      source.close();
      rmSync(unfinished, { force: true });
    }
  });
}
