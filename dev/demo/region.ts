import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { importRegion, type ImportProgress } from '@driver-alert/maps';
import { montevideoExtract } from './montevideo';

/** On Avenida 18 de Julio, where the buildings are densest, heading for the city's centre. */
export const DEMO_START = { lat: -34.901665, lng: -56.175367, headingDeg: 245 };

export const DEMO_REGION_DIR = join(import.meta.dirname, '../../.cache/montevideo');

const IMPORTER_DIR = join(import.meta.dirname, '../../packages/maps/src');

const changedAtMs = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Imports Montevideo into `dir`, unless what is there is newer than the code that makes it. */
export async function prepareDemoRegion(
  dir: string,
  onProgress?: (progress: ImportProgress) => void,
): Promise<void> {
  const sources = readdirSync(IMPORTER_DIR, { recursive: true, encoding: 'utf8' })
    .map((file) => join(IMPORTER_DIR, file))
    .concat(join(import.meta.dirname, 'montevideo.ts'));
  if (changedAtMs(join(dir, 'region.json')) > Math.max(...sources.map(changedAtMs))) return;
  await importRegion(montevideoExtract(), dir, { name: 'Montevideo', onProgress });
}
