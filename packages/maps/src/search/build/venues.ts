/** Shops, stations, parks and all else that a driver may go to by name or by kind. */
import type { LatLng } from '@driver-alert/core';
import type { Tags } from '../../osm/elements';
import { CATEGORY_PROMINENCE, categoryOf, UNNAMED_LABELS } from '../categories';
import type { Entry } from '../schema';
import {
  contextOf,
  formatAddress,
  joinDetail,
  otherNamesOf,
  spellingsOf,
  valuesOf,
} from '../spellings';

const FAME_PROMINENCE = 0.2;
const NOT_FOR_THE_PUBLIC = /^(?:private|no|permit|employees|residents)$/;

export interface Venue extends LatLng {
  name: string;
  category: string;
  tags: Tags;
}

/** A depot's pump or a bicycle's socket is of no use to whoever asks for the nearest one. */
const servesAnyDriver = (tags: Tags) =>
  !NOT_FOR_THE_PUBLIC.test(tags.motorcar ?? tags.access ?? '') &&
  !(
    tags.amenity === 'charging_station' &&
    /^(?:yes|designated)$/.test(tags.bicycle ?? '') &&
    !(tags.motorcar ?? tags.car)
  );

export function venueOf({ lat, lng }: LatLng, tags: Tags): Venue | undefined {
  const category = categoryOf(tags);
  if (category === undefined || tags.disused === 'yes') return undefined;
  const label = UNNAMED_LABELS.get(category);
  if (label && !servesAnyDriver(tags)) {
    return tags.name ? { lat, lng, name: tags.name, category: 'private', tags } : undefined;
  }
  const name = tags.name ?? tags.brand ?? (label && (tags.operator ?? label));
  return name ? { lat, lng, name, category, tags } : undefined;
}

export function venueEntry(
  { lat, lng, name, category, tags }: Venue,
  { street, quarter, town }: { street: string | undefined; quarter: string; town: string },
  countryCode: string | null,
): Entry {
  const number = tags['addr:street'] && tags['addr:housenumber'];
  const address = street && number ? formatAddress(street, number, countryCode) : street;
  const kinds = [...valuesOf(tags.brand), ...valuesOf(tags.cuisine), ...valuesOf(tags.iata)];
  const postTown = tags['addr:city'];
  return {
    lat,
    lng,
    name,
    detail: joinDetail(address ?? quarter, postTown ?? (town || quarter)),
    category,
    hours: tags.opening_hours ?? null,
    prominence: (CATEGORY_PROMINENCE.get(category) ?? 0) + (tags.wikidata ? FAME_PROMINENCE : 0),
    spellings: spellingsOf([name, ...otherNamesOf(tags), ...kinds]),
    context: contextOf([...kinds, address, quarter, town, postTown, tags['addr:postcode']]),
  };
}
