import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a run of the tests a temporary folder of its own, and removes it afterwards. */
export function setup() {
  const folder = mkdtempSync(join(tmpdir(), 'driver-alert-'));
  process.env.TEST_SCRATCH_DIR = folder;
  return () => rmSync(folder, { recursive: true, force: true });
}
