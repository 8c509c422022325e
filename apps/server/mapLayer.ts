/**
 * The hazards, items or businesses in a box: the requests that every driving phone repeats. Each
 * map cell is kept as finished JSON, so a reply is cut and joined from bytes, with no query and no
 * serializing. The app asks for whole cells, so neighbours ask alike, and their reply is kept too.
 */
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { ServerEvent } from '@driver-alert/contract';
import {
  bboxContains,
  cellOf,
  cellsIn,
  isWholeCells,
  type BBox,
  type LatLng,
} from '@driver-alert/core';
import { LRUCache } from 'lru-cache';
import { createCache } from './cache';
import type { Context } from './context';
import { Serialized } from './http/serialized';

const KEPT_BYTES = { cells: 512 * 1024 * 1024, replies: 64 * 1024 * 1024 };
/** What the objects around the JSON take. */
const OVERHEAD_BYTES = { cell: 1000, entry: 120, reply: 1000 };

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

  /** Numbers each reading of a cell, so that a kept reply can name what it was made of. */
  let readings = 0;

  async function load(cells: number[]) {
    const loaded = new Map<number, Cell & { reading: number }>();
    for (let first = 0; first < cells.length; first += cellsPerQuery) {
      if (first > 0) await yieldToOthers();
      const some = cells.slice(first, first + cellsPerQuery);
      const byCell = new Map<number, Thing[]>(some.map((cell) => [cell, []]));
      for (const thing of await read(some)) byCell.get(cellOf(thing))?.push(thing);
      for (const [cell, things] of byCell) {
        loaded.set(cell, { ...serializeCell(things), reading: readings++ });
      }
    }
    return loaded;
  }

  const keptCells = createCache(bus, {
    load,
    maxSize: KEPT_BYTES.cells,
    sizeOf: ({ json, entries }) =>
      OVERHEAD_BYTES.cell + json.length + entries.length * OVERHEAD_BYTES.entry,
    staleKeys: (message) =>
      message.to === 'cells' && changedBy.includes(message.event.type) ? message.cells : [],
  });

  function cut(whole: Cell[], box: BBox, nowMs: number) {
    let goodUntilMs = Infinity;
    function isWanted(entry: Entry) {
      if (!bboxContains(box, entry) || entry.expiresAtMs <= nowMs) return false;
      goodUntilMs = Math.min(goodUntilMs, entry.expiresAtMs);
      return true;
    }
    const cells = whole.map(({ json, entries }) => ({ json, entries: entries.filter(isWanted) }));
    const truncated = cells.reduce((sum, { entries }) => sum + entries.length, 0) > maxPerReply;
    if (truncated) thin(cells, maxPerReply);
    return { reply: serializeReply(name, cells, truncated), goodUntilMs };
  }

  const keptReplies = new LRUCache<string, ReturnType<typeof cut> & { madeOf: string }>({
    maxSize: KEPT_BYTES.replies,
    sizeCalculation: ({ reply, madeOf }) =>
      OVERHEAD_BYTES.reply + madeOf.length + reply.json.length,
  });

  return async (box: BBox): Promise<Serialized> => {
    const nowMs = clock.now();
    const cells = await keptCells(cellsIn(box));
    if (!isWholeCells(box)) return cut(cells, box, nowMs).reply;

    const key = Object.values(box).join();
    const madeOf = cells.map(({ reading }) => reading).join();
    const kept = keptReplies.get(key);
    if (kept?.madeOf === madeOf && nowMs < kept.goodUntilMs) return kept.reply;
    const made = { ...cut(cells, box, nowMs), madeOf };
    keptReplies.set(key, made);
    return made.reply;
  };
}
