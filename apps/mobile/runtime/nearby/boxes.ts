import { boxOfCells, countCellsIn } from '@driver-alert/core';

/** A request may cover this many times the cells that it is made for. */
const MAX_COVER = 4;

const halves = (cells: number[]): number[][] => [
  cells.slice(0, cells.length / 2),
  cells.slice(cells.length / 2),
];

/** Cuts a run of cells, such as a route's, into groups whose boxes hold little else. */
export function compactGroups(cells: number[]): number[][] {
  if (cells.length === 0) return [];
  const isCompact = countCellsIn(boxOfCells(cells)) <= MAX_COVER * cells.length;
  return isCompact ? [cells] : halves(cells).flatMap(compactGroups);
}
