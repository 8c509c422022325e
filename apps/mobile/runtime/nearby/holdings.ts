import { cellOf, type LatLng } from '@driver-alert/core';
import { replaceEqualDeep } from '@tanstack/react-query';

/** Cells that were wanted lately are kept, for a driver who turns round with no signal. */
const SPARE_CELLS = 32;

export interface Placed extends LatLng {
  id: string;
}

/** The things of one kind that the phone knows of, merged from replies and events in any order. */
export function createHoldings<Thing extends Placed>(
  initial: Thing[],
  revisionOf: (thing: Thing) => number = () => 0,
) {
  const things = new Map(initial.map((thing) => [thing.id, thing]));
  /** Least lately wanted first. */
  const cells = new Set(initial.map(cellOf));
  /** For each request under way, the ids that have changed since it left. */
  const overtaken = new Set<Set<string>>();

  function store(thing: Thing) {
    const held = things.get(thing.id);
    if (held && revisionOf(held) > revisionOf(thing)) return;
    // What has not changed keeps its identity, so a poll with no news redraws nothing.
    if (cells.has(cellOf(thing))) things.set(thing.id, replaceEqualDeep(held, thing));
    else things.delete(thing.id);
  }

  return {
    all: () => [...things.values()],

    put(thing: Thing) {
      for (const ids of overtaken) ids.add(thing.id);
      store(thing);
    },

    remove(id: string) {
      for (const ids of overtaken) ids.add(id);
      things.delete(id);
    },

    /** Replaces what is in some cells by what `load` finds, but for whatever changes meanwhile. */
    async refill<Reply extends { things: Thing[] }>(asked: number[], load: () => Promise<Reply>) {
      const changed = new Set<string>();
      overtaken.add(changed);
      const reply = await load().finally(() => overtaken.delete(changed));
      const askedCells = new Set(asked);
      const isCovered = (thing: Thing) => askedCells.has(cellOf(thing)) && !changed.has(thing.id);
      const found = new Set(reply.things.map(({ id }) => id));
      for (const thing of things.values()) {
        if (isCovered(thing) && !found.has(thing.id)) things.delete(thing.id);
      }
      reply.things.filter(isCovered).forEach(store);
      return reply;
    },

    keepOnly(wanted: Set<number>) {
      for (const cell of wanted) {
        cells.delete(cell);
        cells.add(cell);
      }
      for (const cell of cells) if (cells.size > wanted.size + SPARE_CELLS) cells.delete(cell);
      for (const thing of things.values()) if (!cells.has(cellOf(thing))) things.delete(thing.id);
    },
  };
}
