import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLE_OPTIONS } from '@driver-alert/server/build/options';
import { openRegion } from '@driver-alert/server/region/openRegion';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '..');
const WORKER_FILE = join(ROOT, '.cache/worker.js');

async function bundleWorker(): Promise<void> {
  // Another process may be loading the last bundle, so the new one takes its place whole.
  const outfile = `${WORKER_FILE}.${process.pid}`;
  const entryPoints = [join(ROOT, 'apps/server/region/worker.ts')];
  await build({ ...BUNDLE_OPTIONS, entryPoints, outfile });
  renameSync(outfile, WORKER_FILE);
}

let bundled: Promise<void> | undefined;

/** Its threads run a bundle, as in production: each would take seconds to load TypeScript. */
export async function openRegionFromSource(dir: string): ReturnType<typeof openRegion> {
  await (bundled ??= bundleWorker());
  return openRegion(dir, WORKER_FILE);
}
