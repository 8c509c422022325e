/**
 * What the lists of hazards, items and businesses in an area share. Pushes keep a phone current, so
 * its polls seldom have news. It therefore sends a checksum of what it holds, and gets the list
 * only if that differs. An ETag would not do: each pushed change would void it.
 *
 * Where an area has more than a reply holds, the first page is a sample from all over it. The later
 * pages bring all the rest, and may repeat some.
 */
import crc32 from 'crc-32';
import { z } from 'zod';
import { bboxQuery, pageQuery, pageReply, queryNumber } from './fields';

export const mapLayerQuery = bboxQuery.extend({
  ...pageQuery.shape,
  /** A digit for each cell of the box, row by row from the south-west: 0 leaves the cell out. */
  cells: z
    .string()
    .regex(/^[01]+$/, 'Expected a 0 or 1 for each cell')
    .optional(),
  /** The sum of `checksumOf` each thing that the caller holds in those cells. */
  checksum: queryNumber(z.int()).optional(),
});
export type MapLayerQuery = z.infer<typeof mapLayerQuery>;

export const mapLayerReply = pageReply.extend({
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
