import type { Tags } from '../../osm/elements';
import type { WayDirection } from './conditional';

/** As many places as a driver can take in from one prompt. */
const MAX_PLACES = 2;

export const firstOf = (list = ''): string => list.split(';', 1)[0]!.trim();

/** What is signed or painted for one direction. A bare key holds only on a one-way road. */
export const readSigned = (tags: Tags, key: string, direction: WayDirection, isOneWay: boolean) =>
  tags[`${key}:${direction}`] ?? (isOneWay ? tags[key] : undefined);

/** "A 5: Frankfurt, Darmstadt". Undefined where no sign is mapped. */
export function readSignpost(
  tags: Tags,
  direction: WayDirection,
  isOneWay: boolean,
): string | undefined {
  const read = (key: string) => readSigned(tags, key, direction, isOneWay);
  const number = firstOf(read('destination:ref') ?? read('destination:ref:to'));
  const places = (read('destination') ?? read('destination:street') ?? '')
    .split(';', MAX_PLACES)
    .map((place) => place.trim())
    .filter((place) => place && place !== number);
  return [number, places.join(', ')].filter(Boolean).join(': ') || undefined;
}
