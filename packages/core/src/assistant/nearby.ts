import { keysOf } from '../symbol';

/** What a driver can ask for the nearest of, and what the voice calls several of them. */
export const NEARBY_LABELS = {
  fuel: 'gas stations',
  food: 'places to eat',
  food_truck: 'food trucks',
  parking: 'places to park',
  charger: 'chargers',
  pharmacy: 'pharmacies',
} as const;

export type NearbyCategory = keyof typeof NEARBY_LABELS;
export const NEARBY_CATEGORIES = keysOf(NEARBY_LABELS);

/** More than three results cannot be kept in mind by ear. */
export const MAX_SPOKEN_PLACES = 3;

/** The few to read out, from places that are ranked already. Those known to be closed come last. */
export const placesToSpeak = <Place extends { openNow: boolean | null }>(
  places: readonly Place[],
  count = MAX_SPOKEN_PLACES,
): Place[] =>
  [...places]
    .sort((a, b) => Number(a.openNow === false) - Number(b.openNow === false))
    .slice(0, count);
