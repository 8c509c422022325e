import Flatbush from 'flatbush';
import { bboxAround, bboxOf, type LatLng } from '../geo';

/** Finds all that lies within a radius of a point, and some more in the corners of that square. */
export type BoxIndex<Entry> = (point: LatLng, radiusM: number) => Entry[];

export function indexBoxes<Entry>(
  entries: readonly Entry[],
  pointsOf: (entry: Entry) => readonly LatLng[],
): BoxIndex<Entry> {
  if (entries.length === 0) return () => [];
  const tree = new Flatbush(entries.length);
  for (const entry of entries) {
    const { west, south, east, north } = bboxOf(pointsOf(entry));
    tree.add(west, south, east, north);
  }
  tree.finish();
  return (point, radiusM) => {
    const { west, south, east, north } = bboxAround(point, radiusM);
    return tree.search(west, south, east, north).map((index) => entries[index]!);
  };
}
