/** The real extracts in `REAL_DATA_DIR`, imported once for all tests and benchmarks. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { importRegion } from '@driver-alert/maps';

const SUFFIX = '.osm.pbf';
const ROOT = join(import.meta.dirname, '../..');
const CACHE_DIR = join(ROOT, '.cache/real-regions');
const IMPORTER_DIR = join(ROOT, 'packages/maps/src');

export function realDataPath(...segments: string[]): string {
  const dir = process.env.REAL_DATA_DIR;
  if (!dir) throw new Error('Set REAL_DATA_DIR to the folder of extracts, routes and drives.');
  return join(dir, ...segments);
}

export const realExtractPath = (name: string): string => realDataPath('extracts', name + SUFFIX);

export const realExtractNames = (): string[] =>
  readdirSync(realDataPath('extracts'))
    .filter((file) => file.endsWith(SUFFIX))
    .map((file) => file.slice(0, -SUFFIX.length));

/** Changes with the extract and with the importer's source, so a kept region is never stale. */
function fingerprint(name: string): string {
  const hash = createHash('sha256').update(readFileSync(realExtractPath(name)));
  for (const file of readdirSync(IMPORTER_DIR, { recursive: true, encoding: 'utf8' }).sort()) {
    if (file.endsWith('.ts')) hash.update(readFileSync(join(IMPORTER_DIR, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** The folder of the region made from an extract such as `porto`. */
export async function realRegion(name: string): Promise<string> {
  const [home, version] = [join(CACHE_DIR, name), fingerprint(name)];
  const dir = join(home, version);
  if (existsSync(dir)) return dir;

  mkdirSync(home, { recursive: true });
  for (const stale of readdirSync(home).filter((folder) => !folder.includes(version))) {
    rmSync(join(home, stale), { recursive: true, force: true });
  }
  // Test files run side by side: the first import to end is kept, and never replaced while open.
  const own = `${dir}-${process.pid}`;
  await importRegion(realExtractPath(name), own);
  try {
    renameSync(own, dir);
  } catch {
    rmSync(own, { recursive: true });
  }
  return dir;
}
