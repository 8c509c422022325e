import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { RegionError } from '../osm/errors';
import { MANIFEST_FILE, readStamp } from './manifest';

/** Finder leaves one in each folder that it shows. */
const FINDER_FILE = '.DS_Store';

/** An import deletes nothing but what an earlier import wrote. */
function assertReplaceable(dir: string): void {
  if (!existsSync(dir)) return;
  if (!statSync(dir).isDirectory()) throw new RegionError(`${dir} is a file, not a folder.`);
  const stamp = readStamp(dir);
  const ours = [FINDER_FILE, ...(stamp ? [MANIFEST_FILE, ...stamp.files] : [])];
  const foreign = readdirSync(dir).find((file) => !ours.includes(file));
  if (foreign !== undefined) {
    throw new RegionError(
      `${dir} holds ${foreign}, which is no part of a region. Choose a new or empty folder.`,
    );
  }
}

/**
 * Lets `build` fill a new folder beside `outDir`, and puts that in its place only once it is whole.
 * `scratchDir` is for files that are not to be kept.
 */
export async function replaceRegionFolder<Result>(
  outDir: string,
  build: (dir: string, scratchDir: string) => Promise<Result>,
): Promise<Result> {
  const target = existsSync(outDir) ? realpathSync(outDir) : resolve(outDir);
  assertReplaceable(target);
  mkdirSync(dirname(target), { recursive: true });
  const scratchDir = mkdtempSync(join(dirname(target), `.${basename(target)}-import-`));
  const [fresh, last] = [join(scratchDir, 'new'), join(scratchDir, 'last')];
  try {
    mkdirSync(fresh);
    const result = await build(fresh, scratchDir);
    assertReplaceable(target);
    if (existsSync(target)) renameSync(target, last);
    renameSync(fresh, target);
    return result;
  } finally {
    if (existsSync(last) && !existsSync(target)) renameSync(last, target);
    rmSync(scratchDir, { recursive: true, force: true });
  }
}
