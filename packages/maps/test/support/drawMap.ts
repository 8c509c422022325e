import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { importRegion } from '../../src/region/importRegion';
import { sketchToOsm, type Sketch } from './sketch';

/** A new folder, which goes with the run's own temporary folder. */
export const scratchFolder = (): string => mkdtempSync(join(process.env.TEST_SCRATCH_DIR!, 'map-'));

/** Runs a sketch through the real importer. `dir` is the region, `at('A')` a node's position. */
export async function drawMap(sketch: Sketch) {
  const { xml, at, wayId } = sketchToOsm(sketch);
  const folder = scratchFolder();
  const [source, dir] = [join(folder, 'sketch.osm'), join(folder, 'region')];
  writeFileSync(source, xml);
  return { dir, at, wayId, manifest: await importRegion(source, dir) };
}
