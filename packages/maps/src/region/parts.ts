import { createRoadBuilder } from '../routing/builder';
import { createPlaceBuilder } from '../search/build/builder';
import { createMapBuilder } from '../tiles/mapBuilder';
import type { PartBuilder } from './part';

/** The parts of a region, by the words that the import shows while it completes each. */
export const PARTS: Record<string, (dir: string) => PartBuilder> = {
  'Preparing the roads': createRoadBuilder,
  'Indexing the places': createPlaceBuilder,
  'Drawing the map': createMapBuilder,
};
