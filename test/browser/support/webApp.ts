/** Exports the app on its simulated phone, unless the last export is current. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { DEV_APP_DIR, exportWeb } from '../../../dev/expo';

export const WEB_APP_DIR = join(DEV_APP_DIR, 'dist');

const ROOT = join(import.meta.dirname, '../../..');
const SOURCES = ['apps/mobile', 'dev', 'packages/core/src', 'packages/contract/src'];
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|public|.*\.(tsbuildinfo|generated\.js))$/;

const filesIn = (dir: string): string[] =>
  readdirSync(dir, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(dir, entry.name);
      return entry.isDirectory() ? filesIn(path) : path;
    });

export async function exportWebApp() {
  const hash = createHash('sha1').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const file of SOURCES.flatMap((dir) => filesIn(join(ROOT, dir)))) {
    hash.update(file).update(readFileSync(file));
  }
  const [stamp, stampFile] = [hash.digest('hex'), join(WEB_APP_DIR, '.sources')];
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  const options = ['--no-minify', `--max-workers=${availableParallelism()}`];
  await exportWeb(DEV_APP_DIR, WEB_APP_DIR, options);
  writeFileSync(stampFile, stamp);
}
