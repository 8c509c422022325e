/**
 * The world as a grid, numbered row by row from the south-west. A phone asks for and listens to
 * whole cells, so the server learns where a driver is to a few kilometres and no better.
 */
import { bboxOf, type BBox } from './bbox';
import type { LatLng } from './point';

/** A power of two, so that cell borders are exact in floating point. A cell is 3.5 km tall. */
const CELLS_PER_DEGREE = 32;
const COLUMNS = 360 * CELLS_PER_DEGREE;
const ROWS = 180 * CELLS_PER_DEGREE;

export const CELL_COUNT = ROWS * COLUMNS;

const rowOf = (lat: number) => Math.min(ROWS - 1, Math.floor(lat * CELLS_PER_DEGREE) + ROWS / 2);
const columnOf = (lng: number) =>
  Math.min(COLUMNS - 1, Math.floor(lng * CELLS_PER_DEGREE) + COLUMNS / 2);

export const cellOf = ({ lat, lng }: LatLng): number => rowOf(lat) * COLUMNS + columnOf(lng);

/** The length of `cellsIn(box)`, to check before listing them. */
export const countCellsIn = (box: BBox): number =>
  (rowOf(box.north) - rowOf(box.south) + 1) * (columnOf(box.east) - columnOf(box.west) + 1);

/** Every cell that holds a point of the box, its border included. */
export function cellsIn(box: BBox): number[] {
  const cells = [];
  for (let row = rowOf(box.south); row <= rowOf(box.north); row++) {
    for (let column = columnOf(box.west); column <= columnOf(box.east); column++) {
      cells.push(row * COLUMNS + column);
    }
  }
  return cells;
}

/** A cell's north and east borders belong to its neighbours, so its box stops just short. */
const BORDER_DEG = 1e-11;

export function cellBBox(cell: number): BBox {
  const south = Math.floor(cell / COLUMNS) / CELLS_PER_DEGREE - 90;
  const west = (cell % COLUMNS) / CELLS_PER_DEGREE - 180;
  const sizeDeg = 1 / CELLS_PER_DEGREE - BORDER_DEG;
  return { west, south, east: west + sizeDeg, north: south + sizeDeg };
}

/** The smallest box of whole cells that holds them all. */
export const boxOfCells = (cells: number[]): BBox =>
  bboxOf(
    cells.map(cellBBox).flatMap(({ west, south, east, north }) => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]),
  );

/** Whether the box holds the whole of each cell that it touches. */
export function isWholeCells({ west, south, east, north }: BBox): boolean {
  const first = cellBBox(cellOf({ lat: south, lng: west }));
  const last = cellBBox(cellOf({ lat: north, lng: east }));
  return west === first.west && south === first.south && east === last.east && north === last.north;
}
