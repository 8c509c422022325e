/** The places of a region, as they are stored. */
import type { LatLng } from '@driver-alert/core';

export const PLACES_FILE = 'places.db';

/** Anything that is found by name: a shop, a street within one town, a town or a postal code. */
export interface Entry extends LatLng {
  name: string;
  detail: string;
  category: string;
  /** The `opening_hours` tag. */
  hours: string | null;
  /** A head start in the ranking, in the units of `rank.ts`. */
  prominence: number;
  /** Each name that it goes by, as compared words: `saint johns road|b4591`. */
  spellings: string;
  /** Words that tell it from its namesakes: its street, town and postal code. */
  context: string;
}

export interface StoredEntry extends Entry {
  id: number;
}

/** House numbers outnumber all else, so they hang on their streets and stay out of `entry_words`. */
export const SCHEMA = `
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY, name, detail, category, lat, lng, hours, prominence, spellings, context,
    shortest_spelling
  );
  CREATE INDEX entries_by_category ON entries (category, lat, lng);
  CREATE INDEX entries_by_position ON entries (lat, lng);
  CREATE VIRTUAL TABLE entry_words USING fts5 (
    spellings, context,
    content = '', detail = column, columnsize = 0, tokenize = ascii, prefix = '1 2'
  );
  CREATE VIRTUAL TABLE vocabulary USING fts5vocab (entry_words, row);
  CREATE VIRTUAL TABLE street_bounds USING rtree (id, west, east, south, north);
  CREATE TABLE street_lines (street_id INTEGER PRIMARY KEY, polylines);
  CREATE TABLE roundabouts (polyline);
  CREATE TABLE houses (
    street_id INTEGER, key TEXT, number, lat, lng, PRIMARY KEY (street_id, key)
  ) WITHOUT ROWID;
  CREATE TABLE warnings (lat, lng, id, type, PRIMARY KEY (lat, lng, id)) WITHOUT ROWID;
`;
