/** Everything that fits one reading of a query, with how well it does. */
import type { LatLng } from '@driver-alert/core';
import { LRUCache } from 'lru-cache';
import { createIntersector } from './intersections';
import { matchCost } from './rank';
import type { Reading } from './readings';
import type { Entry, StoredEntry } from './schema';
import { formatAddress, joinDetail } from './spellings';
import type { House, Store } from './store';
import { isOneEditFrom, isPrefix, type Term } from './terms';

/** An entry, a house, an intersection or a listed business. */
export interface Candidate extends Entry {
  id: number | string;
}

export interface Match<Found = Candidate> {
  candidate: Found;
  cost: number;
}

const LONGER_NUMBER_COST = 0.5;
const MISSING_HOUSE_COST = 0.8;
const MAX_OF_CATEGORY = 20;
/** Each keystroke asks again about the words before it. */
const KEPT_CORRECTIONS = 500;

export const houseCandidate = (
  street: StoredEntry,
  house: House,
  countryCode: string | null,
): Candidate => ({
  ...street,
  id: `${street.id}:${house.key}`,
  name: formatAddress(street.name, house.number, countryCode),
  category: 'address',
  lat: house.lat,
  lng: house.lng,
});

export function createMatcher(store: Store, countryCode: string | null) {
  const intersect = createIntersector(store);
  const corrections = new LRUCache<string, string[], Term>({
    max: KEPT_CORRECTIONS,
    memoMethod: (_key, _stale, { context: term }) =>
      store.words.filter((word) => isOneEditFrom(term, word)),
  });
  const correctionsOf = (term: Term) =>
    corrections.memo(term.isLast ? term.text : `${term.text} `, { context: term });

  /** Words hold only letters and digits, so quoting them is enough. */
  function expressionOf({ terms, categories }: Reading, allowsTypos: boolean) {
    const groups = terms
      .filter((term) => !term.isOptional)
      .map((term) => {
        const others = [...term.equivalents, ...(allowsTypos ? correctionsOf(term) : [])];
        const own = `"${term.text}"${isPrefix(term) ? '*' : ''}`;
        return `(${[own, ...others.map((word) => `"${word}"`)].join(' OR ')})`;
      });
    if (categories) return groups.join(' AND ');
    const inName = `spellings: (${groups.join(' OR ')})`;
    return groups.length === 1 ? inName : [...groups, inName].join(' AND ');
  }

  function entriesFor(reading: Reading, near: LatLng, allowsTypos: boolean) {
    if (reading.terms.some((term) => !term.isOptional)) {
      return store.matching(expressionOf(reading, allowsTypos), reading, near);
    }
    return reading.categories ? store.nearest(reading.categories, near, MAX_OF_CATEGORY) : [];
  }

  /** Where the map lacks the house, the street stands in, at the nearest number that it has. */
  function housesOn(street: StoredEntry, wanted: NonNullable<Reading['house']>): Match[] {
    const houses = store.housesOn(street.id, wanted);
    const matches = houses.map((house) => ({
      candidate: houseCandidate(street, house, countryCode),
      cost: house.key === wanted.key ? 0 : LONGER_NUMBER_COST,
    }));
    if (houses[0]?.key === wanted.key) return matches;
    const beside = store.neighbourOn(street.id, parseInt(wanted.key));
    const detail = joinDetail(beside && `Near number ${beside.number}`, street.detail);
    const { lat, lng } = beside ?? street;
    return [...matches, { candidate: { ...street, lat, lng, detail }, cost: MISSING_HOUSE_COST }];
  }

  return (reading: Reading, near: LatLng, listed: Candidate[], allowsTypos: boolean): Match[] => {
    const fit = <Found extends Candidate>(candidates: Found[], to = reading) =>
      candidates
        .map((candidate) => ({ candidate, cost: matchCost(to, candidate, allowsTypos) }))
        .filter(({ cost }) => cost < Infinity);

    const { house, ...anyStreet } = reading;
    const entries = entriesFor(anyStreet, near, allowsTypos);
    if (reading.crossing) {
      const crossing = { ...reading, terms: reading.crossing, crossing: reading.terms };
      const firsts = fit(entries);
      const seconds =
        firsts.length > 0 ? fit(entriesFor(crossing, near, allowsTypos), crossing) : [];
      return seconds.length > 0 ? intersect(firsts, seconds) : [];
    }
    if (!house) return fit([...listed, ...entries]);
    if (entries.length === 0) return [];

    // The one street of its name that has the house may not be among the nearest.
    const streets = [...entries, ...entriesFor(reading, near, allowsTypos)].filter(
      ({ category }) => category === 'street',
    );
    const distinct = new Map(streets.map((street) => [street.id, street]));
    return fit([...distinct.values()]).flatMap(({ candidate, cost }) =>
      housesOn(candidate, house).map((match) => ({ ...match, cost: cost + match.cost })),
    );
  };
}
