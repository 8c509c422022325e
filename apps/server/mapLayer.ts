/**
 * The hazards, items or businesses in a box: the requests that every driving phone repeats. Each
 * map cell is kept as finished JSON, so a reply is cut and joined from bytes, with no query and no
 * serializing.
 */
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { ServerEvent } from '@driver-alert/contract';
import { bboxContains, cellOf, cellsIn, type BBox, type LatLng } from '@driver-alert/core';
import { createCache } from './cache';
import type { Context } from './context';
import { Serialized } from './http/routes';

const KEPT_BYTES = 512 * 1024 * 1024;
/** What the objects around the JSON take. */
const OVERHEAD_BYTES = { cell: 1000, entry: 120 };

type Thing = LatLng & { expiresAt?: string };

interface Layer {
  /** The reply's field. */
  name: string;
  maxPerReply: number;
  /** SQLite reads on the thread that sends the alerts, so a wide view is read a little at a time. */
  cellsPerQuery: number;
  changedBy: ServerEvent['type'][];
  /** All that these cells show, newest first. */
  read: (cells: number[]) => Promise<Thing[]>;
}

/** A thing, and where it stands in its cell's JSON, after a comma. */
interface Entry extends LatLng {
  expiresAtMs: number;
  start: number;
  end: number;
}

interface Cell {
  json: Buffer;
  entries: Entry[];
}

function serializeCell(things: Thing[]): Cell {
  let text = '';
  let end = 0;
  const entries = things.map((thing) => {
    const { lat, lng, expiresAt } = thing;
    const [start, piece] = [end, `,${JSON.stringify(thing)}`];
    text += piece;
    end += Buffer.byteLength(piece);
    return { lat, lng, expiresAtMs: expiresAt ? Date.parse(expiresAt) : Infinity, start, end };
  });
  // A buffer from Node's shared pool would keep the whole pool alive.
  return { json: Buffer.alloc(end, text), entries };
}

/** Crowded cells give up their oldest first, so a wide view still shows something everywhere. */
function thin(cells: Cell[], room: number): void {
  cells.sort((a, b) => a.entries.length - b.entries.length);
  cells.forEach(({ entries }, index) => {
    const fairShare = Math.round(room / (cells.length - index));
    entries.length = Math.min(entries.length, fairShare);
    room -= entries.length;
  });
}

function serializeReply(name: string, cells: Cell[], truncated: boolean): Serialized {
  const pieces: Uint8Array[] = [Buffer.from(`{"${name}":[`)];
  for (const { json, entries } of cells) {
    let runStart: number | undefined;
    entries.forEach(({ start, end }, index) => {
      runStart ??= pieces.length === 1 ? start + ','.length : start;
      if (entries[index + 1]?.start === end) return;
      pieces.push(json.subarray(runStart, end));
      runStart = undefined;
    });
  }
  pieces.push(Buffer.from(`],"truncated":${String(truncated)}}`));
  return new Serialized(Buffer.concat(pieces));
}

export function createMapLayer({ bus, clock }: Context, layer: Layer) {
  const { name, maxPerReply, cellsPerQuery, changedBy, read } = layer;

  async function load(cells: number[]) {
    const loaded = new Map<number, Cell>();
    for (let first = 0; first < cells.length; first += cellsPerQuery) {
      if (first > 0) await yieldToOthers();
      const some = cells.slice(first, first + cellsPerQuery);
      const byCell = new Map<number, Thing[]>(some.map((cell) => [cell, []]));
      for (const thing of await read(some)) byCell.get(cellOf(thing))?.push(thing);
      for (const [cell, things] of byCell) loaded.set(cell, serializeCell(things));
    }
    return loaded;
  }

  const keptCells = createCache(bus, {
    load,
    maxSize: KEPT_BYTES,
    sizeOf: ({ json, entries }) =>
      OVERHEAD_BYTES.cell + json.length + entries.length * OVERHEAD_BYTES.entry,
    staleKeys: (message) =>
      message.to === 'cells' && changedBy.includes(message.event.type) ? message.cells : [],
  });

  return async (box: BBox): Promise<Serialized> => {
    const nowMs = clock.now();
    const isWanted = (entry: Entry) => bboxContains(box, entry) && entry.expiresAtMs > nowMs;
    const cells = (await keptCells(cellsIn(box))).map(({ json, entries }) => ({
      json,
      entries: entries.filter(isWanted),
    }));
    const truncated = cells.reduce((sum, { entries }) => sum + entries.length, 0) > maxPerReply;
    if (truncated) thin(cells, maxPerReply);
    return serializeReply(name, cells, truncated);
  };
}
