import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { importRegion } from '../../src/region/importRegion';
import { sketchToOsm, type Sketch } from './sketch';

const folders: string[] = [];

afterAll(() => {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
});

/** A new folder that is removed after the test file. */
export function scratchFolder(): string {
  folders.push(mkdtempSync(join(tmpdir(), 'driver-alert-map-')));
  return folders.at(-1)!;
}

/** Runs a sketch through the real importer. `dir` is the region, `at('A')` a node's position. */
export async function drawMap(sketch: Sketch) {
  const { xml, at, wayId } = sketchToOsm(sketch);
  const folder = scratchFolder();
  const [source, dir] = [join(folder, 'sketch.osm'), join(folder, 'region')];
  writeFileSync(source, xml);
  return { dir, at, wayId, manifest: await importRegion(source, dir) };
}
