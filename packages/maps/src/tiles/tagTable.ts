import { keysOf } from '@driver-alert/core';
import type { Tags } from '../osm/elements';

/**
 * Makes a classifier of a table like `{ wood: { natural: 'wood', landuse: 'forest orchard' } }`.
 * A `*` stands for any other value of its key. Keys count in the order that they first appear.
 */
export function tagTable<Kind extends string>(
  table: Record<Kind, Record<string, string>>,
): (tags: Tags) => Kind | undefined {
  const kindsByKey: Record<string, Map<string, Kind>> = {};
  for (const kind of keysOf(table)) {
    for (const [key, values] of Object.entries(table[kind])) {
      for (const value of values.split(' ')) (kindsByKey[key] ??= new Map()).set(value, kind);
    }
  }
  const rules = Object.entries(kindsByKey).map(([key, kinds]) => ({ key, kinds }));

  return (tags) => {
    for (const { key, kinds } of rules) {
      const value = tags[key];
      const kind =
        value === undefined || value === 'no' ? undefined : (kinds.get(value) ?? kinds.get('*'));
      if (kind) return kind;
    }
    return undefined;
  };
}
