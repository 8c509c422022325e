/**
 * The hazards, items or businesses in a box: the requests that every driving phone repeats. They
 * are answered from kept cells, with no query and no serializing.
 */
import type { MapLayerQuery, ServerEvent } from '@driver-alert/contract';
import { cellOf, cellsIn, isWholeCells, SECOND_MS } from '@driver-alert/core';
import { LRUCache } from 'lru-cache';
import { createCache } from '../cache';
import type { Context } from '../context';
import { COMPRESS_FROM_BYTES, Serialized } from '../http/serialized';
import { packCell, type Cell, type Thing } from './cell';
import { cellsToRead, type ShownCells } from './cellsToRead';
import { firstPage, laterPage, serializeReply } from './reply';

const KEPT_BYTES = { cells: 512 * 1024 * 1024, replies: 16 * 1024 * 1024 };
/** What the objects around the JSON take. */
const OVERHEAD_BYTES = { cell: 1000, thing: 24, reply: 1000 };
/** Most replies are soon outdated, and one that is still asked for is quickly made again. */
const REPLY_KEPT_MS = 30 * SECOND_MS;

interface Layer {
  /** The reply's field. */
  name: string;
  maxPerReply: number;
  cellsPerQuery: number;
  changedBy: ServerEvent['type'][];
  shownCells: ShownCells;
  /** All that these cells show, newest first and then by id. */
  read: (cells: number[]) => Promise<Thing[]>;
}

const createCellCache = ({ bus, clock }: Context, { read, cellsPerQuery, changedBy }: Layer) =>
  createCache<number, Cell>(bus, {
    async load(numbers) {
      const byCell = new Map<number, Thing[]>(numbers.map((number) => [number, []]));
      for (const thing of await read(numbers)) byCell.get(cellOf(thing))?.push(thing);
      return [...byCell].map(([number, things]) => [number, packCell(number, things, clock.now())]);
    },
    keysPerLoad: cellsPerQuery,
    maxSize: KEPT_BYTES.cells,
    sizeOf: ({ json, starts }) =>
      OVERHEAD_BYTES.cell + json.length + starts.length * OVERHEAD_BYTES.thing,
    staleKeys: (message) =>
      message.to === 'cells' && changedBy.includes(message.event.type) ? message.cells : [],
    hasRunOut: ({ goodUntilMs }) => clock.now() >= goodUntilMs,
  });

export function createMapLayer(context: Context, layer: Layer) {
  const { name, maxPerReply, shownCells } = layer;
  const keptCells = createCellCache(context, layer);
  const keptReplies = new LRUCache<string, Serialized>({
    ttl: REPLY_KEPT_MS,
    ttlAutopurge: true,
    maxSize: KEPT_BYTES.replies,
    sizeCalculation: ({ json }, key) => OVERHEAD_BYTES.reply + key.length + json.length,
  });
  const unchanged = new Serialized(
    JSON.stringify({ [name]: [], nextCursor: null, unchanged: true }),
  );

  const cut = (cells: Cell[], { bbox, cursor }: MapLayerQuery) =>
    serializeReply(
      name,
      cursor === undefined
        ? firstPage(cells, bbox, maxPerReply)
        : laterPage(cells, bbox, maxPerReply, cursor),
    );

  /**
   * The app asks for whole cells, so neighbours ask alike and can share the work of compressing. A
   * reply too small for that costs less to join again than to keep.
   */
  function share(cells: Cell[], query: MapLayerQuery): Serialized {
    const key = [query.cursor, ...cells.map(({ reading }) => reading)].join();
    const kept = keptReplies.get(key);
    if (kept) return kept;
    const json = cut(cells, query);
    const isShared = json.length >= COMPRESS_FROM_BYTES;
    const reply = new Serialized(json, isShared);
    if (isShared) keptReplies.set(key, reply);
    return reply;
  }

  return async (query: MapLayerQuery): Promise<Serialized> => {
    const asked = cellsIn(query.bbox).filter((_, index) => query.cells?.[index] !== '0');
    const cells = await keptCells(await cellsToRead(context.db, shownCells, asked));
    if (query.checksum === cells.reduce((sum, { checksum }) => sum + checksum, 0)) return unchanged;
    cells.sort((a, b) => a.number - b.number);
    return isWholeCells(query.bbox) ? share(cells, query) : new Serialized(cut(cells, query));
  };
}
