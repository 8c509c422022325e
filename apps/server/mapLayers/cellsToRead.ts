import type { AliasableExpression } from 'kysely';
import type { Db } from '../db/database';

/** A query for the cell of each thing that a layer of the map shows. */
export type ShownCells = AliasableExpression<{ cell: number | null }>;

/** The app's widest view fits, and so is answered from the cache with no query. */
const MOST_CELLS_READ_BLINDLY = 1024;

/**
 * A box wider than a phone shows is mostly empty country. One scan of an index finds the cells
 * that are not, where reading them all would take thousands of queries and crowd the cache.
 */
export async function cellsToRead(db: Db, shown: ShownCells, cells: number[]): Promise<number[]> {
  if (cells.length <= MOST_CELLS_READ_BLINDLY) return cells;
  const rows = await db
    .selectFrom(shown.as('shown'))
    .select('cell')
    .distinct()
    .where((eb) => eb.between('cell', Math.min(...cells), Math.max(...cells)))
    .execute();
  const occupied = new Set(rows.map(({ cell }) => cell));
  return cells.filter((cell) => occupied.has(cell));
}
