/**
 * What the lists of hazards, items and businesses in an area share. Pushes keep a phone current, so
 * its polls seldom have news. It therefore sends a checksum of what it holds, and gets the list
 * only if that differs. An ETag would not do: each pushed change would void it.
 */
import crc32 from 'crc-32';
import { z } from 'zod';
import { bboxQuery, queryNumber } from './fields';

export const mapLayerQuery = bboxQuery.extend({
  /** A digit for each cell of the box, row by row from the south-west: 1 if `checksum` covers it. */
  cells: z
    .string()
    .regex(/^[01]+$/, 'Expected a 0 or 1 for each cell')
    .optional(),
  /** The sum of `checksumOf` each thing that the caller holds in those cells. */
  checksum: queryNumber(z.int()).optional(),
});
export type MapLayerQuery = z.infer<typeof mapLayerQuery>;

export const mapLayerReply = z.object({
  truncated: z.boolean(),
  /** The checksum is right, and the list is left empty. */
  unchanged: z.literal(true).optional(),
});

export interface Versioned {
  id: string;
  revision?: number;
  updatedAt?: string;
}

/** Changes whenever the thing does. A business has no version, so its content stands for one. */
export function checksumOf(thing: Versioned): number {
  const version = thing.revision ?? thing.updatedAt ?? Object.entries(thing).sort();
  return crc32.str(thing.id + JSON.stringify(version));
}
