import type { Tags } from '../../osm/elements';
import { CAR_MODES } from './access';
import { directedReaders, type WayDirection } from './conditional';

const READERS = directedReaders(
  [...CAR_MODES.map((mode) => `toll:${mode}`), 'toll'],
  (text) => text !== 'no',
);

/** A road that charges a car at any hour counts as tolled at all hours. */
export function readToll(tags: Tags, direction: WayDirection): boolean {
  const { usual, exceptions } = READERS[direction](tags, false);
  return usual || exceptions.some(({ value }) => value);
}

export const isTollPoint = (tags: Tags): boolean =>
  (tags.barrier === 'toll_booth' || tags.highway === 'toll_gantry') &&
  READERS.forward(tags, tags['toll:hgv'] === undefined).usual;
