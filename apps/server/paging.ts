/** A cursor names a place in a list's order, so a list that changes between pages skips nothing. */
import { Refusal } from './refusal';

/** The id breaks ties between rows of one rank. */
export interface Mark {
  rank: number;
  id: string;
}

export const writeCursor = ({ rank, id }: Mark): string => `${rank}_${id}`;

export function readCursor(cursor: string): Mark {
  const [, rank, id = ''] = /^(\d{1,15})_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (rank === undefined) throw new Refusal('invalid_request', 'cursor: Not from this list');
  return { rank: Number(rank), id };
}

/** `rows` were read with room for one more than a page, which tells whether there is another. */
export function pageOf<Row>(rows: Row[], size: number, markOf: (row: Row) => Mark) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { page: rows.slice(0, size), nextCursor: last ? writeCursor(markOf(last)) : null };
}
