import { UNITS } from '@driver-alert/core';
import { z } from 'zod';
import type { LocatedWay, OsmNode, OsmRelation } from '../osm/elements';

/** Where in the world a region lies. */
export const localitySchema = z.object({
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  centre: z.object({ lat: z.number(), lng: z.number() }),
  /** ISO 3166-1 alpha-2; null out at sea. */
  countryCode: z.string().nullable(),
  timeZone: z.string(),
  drivingSide: z.enum(['left', 'right']),
  units: z.enum(UNITS),
});
export type Locality = z.infer<typeof localitySchema>;

/** Figures for the import's summary, by the words that it prints: `{ 'turn bans': 12 }`. */
export type Counts = Record<string, number>;

/**
 * Builds one part of a region (the roads, the places or the map) from an extract that streams
 * past. It is shown every tagged node and every relation, and only then every way, so it knows
 * which ways its relations need. It keeps no more than it must.
 */
export interface PartBuilder {
  node(node: OsmNode): void;
  relation(relation: OsmRelation): void;
  way(way: LocatedWay): void;
  /** Completes the part's files, in the folder that the builder was made for. */
  finish(locality: Locality): Counts;
}
