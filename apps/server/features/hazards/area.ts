/**
 * The hazards in a box: the request that every driving phone repeats. Each map cell is kept as
 * finished JSON, so a reply is cut and joined from bytes, with no query and no serializing.
 */
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { bboxContains, cellsIn, type BBox, type LatLng } from '@driver-alert/core';
import { createCache } from '../../cache';
import type { Context } from '../../context';
import { Serialized } from '../../http/routes';
import { MAX_HAZARDS_PER_REPLY } from '../../limits';
import { selectActive, toHazard, type HazardRow } from './queries';

const KEPT_BYTES = 512 * 1024 * 1024;
/** What the objects around the JSON take. */
const OVERHEAD_BYTES = { cell: 1000, hazard: 120 };
/** SQLite reads on the thread that sends the alerts, so a wide view is read a little at a time. */
const CELLS_PER_QUERY = 32;

/** A hazard, and where it stands in its cell's JSON, after a comma. */
interface Entry extends LatLng {
  expiresAtMs: number;
  start: number;
  end: number;
}

interface CellHazards {
  json: Buffer;
  /** Newest first. */
  entries: Entry[];
}

function serializeCell(rows: HazardRow[], nowMs: number): CellHazards {
  let text = '';
  const entries = rows
    .sort((a, b) => b.createdAtMs - a.createdAtMs)
    .map((row) => {
      const start = text.length;
      text += `,${JSON.stringify(toHazard(row, nowMs))}`;
      return { lat: row.lat, lng: row.lng, expiresAtMs: row.expiresAtMs, start, end: text.length };
    });
  // A hazard holds no user's text, so each character is one byte. A buffer from Node's shared pool
  // would keep the whole pool alive.
  return { json: Buffer.alloc(text.length, text, 'latin1'), entries };
}

/** Crowded cells give up their oldest first, so a wide view still shows hazards everywhere. */
function thin(cells: CellHazards[]): void {
  let room = MAX_HAZARDS_PER_REPLY;
  cells.sort((a, b) => a.entries.length - b.entries.length);
  cells.forEach(({ entries }, index) => {
    const fairShare = Math.round(room / (cells.length - index));
    entries.length = Math.min(entries.length, fairShare);
    room -= entries.length;
  });
}

const OPENING = Buffer.from('{"hazards":[');
const closing = (truncated: boolean) => Buffer.from(`],"truncated":${String(truncated)}}`);

function serializeReply(cells: CellHazards[], truncated: boolean): Serialized {
  const pieces: Uint8Array[] = [OPENING];
  for (const { json, entries } of cells) {
    let runStart: number | undefined;
    entries.forEach(({ start, end }, index) => {
      runStart ??= pieces.length === 1 ? start + ','.length : start;
      if (entries[index + 1]?.start === end) return;
      pieces.push(json.subarray(runStart, end));
      runStart = undefined;
    });
  }
  pieces.push(closing(truncated));
  return new Serialized(Buffer.concat(pieces));
}

export function createAreaReader({ db, bus, clock, settings }: Context) {
  async function load(cells: number[]) {
    const loaded = new Map<number, CellHazards>();
    for (let first = 0; first < cells.length; first += CELLS_PER_QUERY) {
      if (first > 0) await yieldToOthers();
      const some = cells.slice(first, first + CELLS_PER_QUERY);
      const rows = await selectActive(db).selectAll().where('cell', 'in', some).execute();
      const allowed = rows.filter(({ type }) => !settings.DISABLED_HAZARD_TYPES.includes(type));
      for (const cell of some) {
        const inCell = allowed.filter((row) => row.cell === cell);
        loaded.set(cell, serializeCell(inCell, clock.now()));
      }
    }
    return loaded;
  }

  const hazardsOf = createCache(bus, {
    load,
    maxSize: KEPT_BYTES,
    sizeOf: ({ json, entries }) =>
      OVERHEAD_BYTES.cell + json.length + entries.length * OVERHEAD_BYTES.hazard,
    staleKeys: (message) =>
      message.to === 'cells' && message.event.type === 'hazardChanged' ? message.cells : [],
  });

  return async (box: BBox): Promise<Serialized> => {
    const nowMs = clock.now();
    const isWanted = (entry: Entry) => bboxContains(box, entry) && entry.expiresAtMs > nowMs;
    const cells = (await hazardsOf(cellsIn(box))).map(({ json, entries }) => ({
      json,
      entries: entries.filter(isWanted),
    }));
    const count = cells.reduce((sum, { entries }) => sum + entries.length, 0);
    const truncated = count > MAX_HAZARDS_PER_REPLY;
    if (truncated) thin(cells);
    return serializeReply(cells, truncated);
  };
}
