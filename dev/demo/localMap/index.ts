import type { Demo } from '../content';
import { placeShops } from './businesses';
import { placeItems } from './items';
import { unlessRefused } from './listing';
import { startTruck } from './truck';

/** Shops, a truck that moves, and items, of which one has a question and one a flag. */
export async function placeLocalMap(demo: Demo): Promise<void> {
  for (const place of [placeShops, startTruck, placeItems]) await place(demo).catch(unlessRefused);
}
