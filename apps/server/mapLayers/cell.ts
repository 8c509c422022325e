/** A map cell's things as finished JSON, so that a reply is cut and joined from bytes. */
import { checksumOf, type Versioned } from '@driver-alert/contract';
import { bboxContains, type BBox, type LatLng } from '@driver-alert/core';

export type Thing = LatLng & Versioned & { expiresAt?: string };

/** Column by column, which is compact and quick to scan. A thing is known by its index. */
export interface Cell {
  number: number;
  /** Each thing after a comma. */
  json: Buffer;
  /** Where each thing starts in `json`. */
  starts: number[];
  lats: number[];
  lngs: number[];
  checksum: number;
  /** When the first of its things runs out. */
  goodUntilMs: number;
  /** Tells this reading from every other, so that a kept reply can name what it was made of. */
  reading: number;
}

let readings = 0;

const endOf = ({ expiresAt }: Thing) => (expiresAt ? Date.parse(expiresAt) : Infinity);

export function packCell(number: number, found: Thing[], nowMs: number): Cell {
  const things = found.filter((thing) => endOf(thing) > nowMs);
  let text = '';
  let bytes = 0;
  const starts = things.map((thing) => {
    const [start, piece] = [bytes, `,${JSON.stringify(thing)}`];
    text += piece;
    bytes += Buffer.byteLength(piece);
    return start;
  });
  return {
    number,
    // A buffer from Node's shared pool would keep the whole pool alive.
    json: Buffer.alloc(bytes, text),
    starts,
    lats: things.map(({ lat }) => lat),
    lngs: things.map(({ lng }) => lng),
    checksum: things.reduce((sum, thing) => sum + checksumOf(thing), 0),
    goodUntilMs: things.reduce((soonest, thing) => Math.min(soonest, endOf(thing)), Infinity),
    reading: readings++,
  };
}

export function thingsIn({ lats, lngs }: Cell, box: BBox, first: number): number[] {
  const things = [];
  for (let thing = first; thing < lats.length; thing++) {
    if (bboxContains(box, { lat: lats[thing] ?? NaN, lng: lngs[thing] ?? NaN })) things.push(thing);
  }
  return things;
}

/** The JSON of the things from `first` to `last`, each after a comma. */
export const jsonOf = ({ json, starts }: Cell, first: number, last = first): Buffer =>
  json.subarray(starts[first], starts[last + 1]);

export const idOf = (cell: Cell, thing: number): string =>
  (JSON.parse(jsonOf(cell, thing).toString().slice(','.length)) as Thing).id;

/** -1 if it is not there. No user's text can pass for an id, as its quotes are escaped. */
export function indexOf({ json, starts }: Cell, id: string): number {
  const at = json.indexOf(`"id":"${id}"`);
  return starts.findLastIndex((start) => start < at);
}
