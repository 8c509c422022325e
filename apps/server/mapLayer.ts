/**
 * The hazards, items or businesses in a box: the requests that every driving phone repeats. Each
 * map cell is kept as finished JSON, so a reply is cut and joined from bytes, with no query and no
 * serializing. The app asks for whole cells, so neighbours ask alike, and a reply that has to be
 * compressed is kept too. A smaller one costs less to join again than to keep.
 */
import {
  checksumOf,
  type MapLayerQuery,
  type ServerEvent,
  type Versioned,
} from '@driver-alert/contract';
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
import { cellsToRead, type ShownCells } from './cellsToRead';
import type { Context } from './context';
import { COMPRESS_FROM_BYTES, Serialized } from './http/serialized';

const KEPT_BYTES = { cells: 512 * 1024 * 1024, replies: 64 * 1024 * 1024 };
/** What the objects around the JSON take. */
const OVERHEAD_BYTES = { cell: 1000, thing: 40, reply: 1000 };

type Thing = LatLng & Versioned & { expiresAt?: string };

interface Layer {
  /** The reply's field. */
  name: string;
  maxPerReply: number;
  cellsPerQuery: number;
  changedBy: ServerEvent['type'][];
  shownCells: ShownCells;
  /** All that these cells show, newest first. */
  read: (cells: number[]) => Promise<Thing[]>;
}

/** The things of a cell, column by column, which is compact and quick to scan. */
interface Cell {
  /** Each thing after a comma. */
  json: Buffer;
  /** Where each thing starts in `json`. */
  starts: number[];
  lats: number[];
  lngs: number[];
  expiriesMs: number[];
  checksums: number[];
}

/** The things of a cell that go into a reply, by their index. */
interface Choice {
  cell: Cell;
  things: number[];
}

interface KeptReply {
  reply: Serialized;
  goodUntilMs: number;
  madeOf: string;
}

function serializeCell(things: Thing[]): Cell {
  let text = '';
  let bytes = 0;
  const starts = things.map((thing) => {
    const [start, piece] = [bytes, `,${JSON.stringify(thing)}`];
    text += piece;
    bytes += Buffer.byteLength(piece);
    return start;
  });
  return {
    // A buffer from Node's shared pool would keep the whole pool alive.
    json: Buffer.alloc(bytes, text),
    starts,
    lats: things.map(({ lat }) => lat),
    lngs: things.map(({ lng }) => lng),
    expiriesMs: things.map(({ expiresAt }) => (expiresAt ? Date.parse(expiresAt) : Infinity)),
    checksums: things.map(checksumOf),
  };
}

function sumChecksums(cells: Cell[], nowMs: number): number {
  let sum = 0;
  for (const { checksums, expiriesMs } of cells) {
    checksums.forEach((checksum, thing) => {
      if ((expiriesMs[thing] ?? NaN) > nowMs) sum += checksum;
    });
  }
  return sum;
}

/** Crowded cells give up their oldest first, so a wide view still shows something everywhere. */
function thin(choices: Choice[], room: number): void {
  choices.sort((a, b) => a.things.length - b.things.length);
  choices.forEach(({ things }, index) => {
    const fairShare = Math.round(room / (choices.length - index));
    things.length = Math.min(things.length, fairShare);
    room -= things.length;
  });
}

function serializeReply(name: string, choices: Choice[], truncated: boolean): Buffer {
  const pieces: Uint8Array[] = [Buffer.from(`{"${name}":[`)];
  for (const { cell, things } of choices) {
    let runStart: number | undefined;
    things.forEach((thing, index) => {
      runStart ??= cell.starts[thing];
      if (things[index + 1] === thing + 1) return;
      const run = cell.json.subarray(runStart, cell.starts[thing + 1]);
      pieces.push(pieces.length === 1 ? run.subarray(','.length) : run);
      runStart = undefined;
    });
  }
  pieces.push(Buffer.from(`],"truncated":${String(truncated)}}`));
  return Buffer.concat(pieces);
}

export function createMapLayer({ db, bus, clock }: Context, layer: Layer) {
  const { name, maxPerReply, cellsPerQuery, changedBy, read } = layer;

  /** Numbers each reading of a cell, so that a kept reply can name what it was made of. */
  let readings = 0;

  async function load(cells: number[]) {
    const byCell = new Map<number, Thing[]>(cells.map((cell) => [cell, []]));
    for (const thing of await read(cells)) byCell.get(cellOf(thing))?.push(thing);
    return new Map(
      [...byCell].map(([cell, things]) => [
        cell,
        { ...serializeCell(things), cell, reading: readings++ },
      ]),
    );
  }

  const keptCells = createCache(bus, {
    load,
    keysPerLoad: cellsPerQuery,
    maxSize: KEPT_BYTES.cells,
    sizeOf: ({ json, starts }) =>
      OVERHEAD_BYTES.cell + json.length + starts.length * OVERHEAD_BYTES.thing,
    staleKeys: (message) =>
      message.to === 'cells' && changedBy.includes(message.event.type) ? message.cells : [],
  });

  function cut(whole: Cell[], box: BBox, nowMs: number) {
    let goodUntilMs = Infinity;
    const choices = whole.map((cell): Choice => {
      const things = [];
      for (let thing = 0; thing < cell.starts.length; thing++) {
        const point = { lat: cell.lats[thing] ?? NaN, lng: cell.lngs[thing] ?? NaN };
        const expiresAtMs = cell.expiriesMs[thing] ?? NaN;
        if (!bboxContains(box, point) || expiresAtMs <= nowMs) continue;
        if (expiresAtMs < goodUntilMs) goodUntilMs = expiresAtMs;
        things.push(thing);
      }
      return { cell, things };
    });
    const truncated = choices.reduce((sum, { things }) => sum + things.length, 0) > maxPerReply;
    if (truncated) thin(choices, maxPerReply);
    return { json: serializeReply(name, choices, truncated), goodUntilMs };
  }

  const keptReplies = new LRUCache<string, KeptReply>({
    maxSize: KEPT_BYTES.replies,
    sizeCalculation: ({ reply, madeOf }) =>
      OVERHEAD_BYTES.reply + madeOf.length + reply.json.length,
  });

  const unchanged = new Serialized(
    JSON.stringify({ [name]: [], truncated: false, unchanged: true }),
  );

  return async ({ bbox: box, cells: digits, checksum }: MapLayerQuery): Promise<Serialized> => {
    const nowMs = clock.now();
    const cells = await keptCells(await cellsToRead(db, layer.shownCells, box));
    if (checksum !== undefined) {
      const leftOut = new Set(cellsIn(box).filter((_, index) => digits?.[index] === '0'));
      const covered = cells.filter(({ cell }) => !leftOut.has(cell));
      if (checksum === sumChecksums(covered, nowMs)) return unchanged;
    }
    if (!isWholeCells(box)) return new Serialized(cut(cells, box, nowMs).json);

    const key = Object.values(box).join();
    const madeOf = cells.map(({ reading }) => reading).join();
    const kept = keptReplies.get(key);
    if (kept?.madeOf === madeOf && nowMs < kept.goodUntilMs) return kept.reply;
    const { json, goodUntilMs } = cut(cells, box, nowMs);
    const isShared = json.length >= COMPRESS_FROM_BYTES;
    const reply = new Serialized(json, isShared);
    if (isShared) keptReplies.set(key, { reply, goodUntilMs, madeOf });
    return reply;
  };
}
