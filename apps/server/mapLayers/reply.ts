/** Which things of some cells go into one reply, and its bytes. */
import type { BBox } from '@driver-alert/core';
import { readCursor, writeCursor } from '../paging';
import { idOf, indexOf, jsonOf, thingsIn, type Cell } from './cell';

interface Choice {
  cell: Cell;
  things: number[];
  /** The reply takes this many of them, from the start. */
  count: number;
}

function choose(cell: Cell, box: BBox, first = 0): Choice {
  const things = thingsIn(cell, box, first);
  return { cell, things, count: things.length };
}

/** Crowded cells give up their oldest first, so a wide view still shows something everywhere. */
export function firstPage(cells: Cell[], box: BBox, room: number): Choice[] {
  const choices = cells.map((cell) => choose(cell, box));
  if (choices.reduce((sum, { count }) => sum + count, 0) <= room) return choices;
  for (const [index, choice] of choices.toSorted((a, b) => a.count - b.count).entries()) {
    const fairShare = Math.round(room / (choices.length - index));
    choice.count = Math.min(choice.count, fairShare);
    room -= choice.count;
  }
  return choices;
}

/** It starts with the thing that the cursor names or, if that has gone, with that one's cell. */
export function laterPage(cells: Cell[], box: BBox, room: number, cursor: string): Choice[] {
  const { rank, id } = readCursor(cursor);
  const choices = [];
  for (const cell of cells) {
    if (cell.number < rank) continue;
    const choice = choose(cell, box, cell.number === rank ? Math.max(0, indexOf(cell, id)) : 0);
    choices.push({ ...choice, count: Math.min(choice.count, room) });
    room -= choice.count;
    if (room < 0) break;
  }
  return choices;
}

/** Names the first thing that was left out. */
function nextCursorOf(choices: Choice[]): string | null {
  for (const { cell, things, count } of choices) {
    const next = things[count];
    if (next !== undefined) return writeCursor({ rank: cell.number, id: idOf(cell, next) });
  }
  return null;
}

export function serializeReply(name: string, choices: Choice[]): Buffer {
  const pieces: Buffer[] = [Buffer.from(`{"${name}":[`)];
  for (const { cell, things, count } of choices) {
    let first: number | undefined;
    things.slice(0, count).forEach((thing, index, taken) => {
      first ??= thing;
      if (taken[index + 1] === thing + 1) return;
      const run = jsonOf(cell, first, thing);
      pieces.push(pieces.length === 1 ? run.subarray(','.length) : run);
      first = undefined;
    });
  }
  pieces.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursorOf(choices))}}`));
  return Buffer.concat(pieces);
}
