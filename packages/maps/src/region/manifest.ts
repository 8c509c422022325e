import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { RegionError } from '../osm/errors';
import { localitySchema } from './part';

/** Raise it whenever a file of any part changes its layout or meaning. */
export const REGION_FORMAT = 1;
export const MANIFEST_FILE = 'region.json';

/** What the manifest of every format holds, so that any region can be recognised and replaced. */
const stampSchema = z.looseObject({ format: z.int(), files: z.array(z.string()) });

const manifestSchema = z.object({
  ...stampSchema.shape,
  /** New with each import. */
  id: z.string(),
  name: z.string(),
  /** ISO 4217. */
  currency: z.string(),
  locality: localitySchema,
  counts: z.record(z.string(), z.number()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Null where the folder holds no region of any format. */
export function readStamp(dir: string): z.infer<typeof stampSchema> | null {
  try {
    return stampSchema.parse(JSON.parse(readFileSync(join(dir, MANIFEST_FILE), 'utf8')));
  } catch {
    return null;
  }
}

export function readManifest(dir: string): Manifest {
  const stamp = readStamp(dir);
  const remedy = `Import it with "npm run region -- EXTRACT --out ${dir}".`;
  if (!stamp) throw new RegionError(`No region can be read in ${dir}. ${remedy}`);
  if (stamp.format !== REGION_FORMAT) {
    throw new RegionError(
      `The region in ${dir} has format ${stamp.format}, and this version reads format ${REGION_FORMAT}. ${remedy}`,
    );
  }
  const { data } = manifestSchema.safeParse(stamp);
  if (!data) throw new RegionError(`The region in ${dir} is damaged. ${remedy}`);
  return data;
}

export function writeManifest(dir: string, manifest: Manifest): void {
  writeFileSync(join(dir, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
}
