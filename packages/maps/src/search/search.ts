/**
 * Search as you type. The query is tried as it stands; only if nothing fits well is it tried with
 * typos and other spacing; and only if nothing fits at all, with words left out.
 */
import { BUSINESS_CATEGORIES, distanceBetweenM, type LatLng } from '@driver-alert/core';
import { categoryPhrases } from './categories';
import { distanceCost, matchCost } from './rank';
import {
  categoryReadings,
  nameReadings,
  queryWordsOf,
  respacedReadings,
  type Reading,
} from './readings';
import type { Entry, StoredEntry } from './schema';
import { formatAddress, joinDetail } from './spellings';
import type { House, Store } from './store';
import { isOneEditFrom, isPrefix, mayHaveTypo, TYPO_COST, type Term } from './terms';

/** An entry, a house or a listed business. */
export interface Candidate extends Entry {
  id: number | string;
}

interface Match {
  candidate: Candidate;
  cost: number;
}

const LONGER_NUMBER_COST = 0.5;
const MISSING_HOUSE_COST = 0.8;
/** Where words are left out, those that remain must be most of a name. */
const MAX_PARTIAL_COST = 0.8;
/** A result that costs this much more than the best is noise. */
const MAX_COST_BEHIND = 1.6;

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

const leastCost = (matches: Match[]) => Math.min(...matches.map(({ cost }) => cost));

export function createSearch(store: Store, countryCode: string | null) {
  const vocabulary = new Set(store.words);
  const phrases = categoryPhrases([...store.categories, ...BUSINESS_CATEGORIES]);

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

  /** The best candidates first. The same one may come more than once. */
  return (query: string, near: LatLng, listed: Candidate[], count: number): Candidate[] => {
    const corrections = new Map<string, string[]>();

    function correctionsOf(term: Term) {
      const key = `${term.text} ${String(term.isLast)}`;
      if (!corrections.has(key))
        corrections.set(
          key,
          store.words.filter((word) => isOneEditFrom(term, word)),
        );
      return corrections.get(key)!;
    }

    /** Words hold only letters and digits, so quoting them is enough. */
    function expressionOf({ terms, categories }: Reading, allowsTypos: boolean) {
      const groups = terms
        .filter((term) => !term.isOptional)
        .map((term) => {
          const others = [
            ...term.equivalents,
            ...(allowsTypos && mayHaveTypo(term) ? correctionsOf(term) : []),
          ];
          const own = `"${term.text}"${isPrefix(term) ? '*' : ''}`;
          return `(${[own, ...others.map((word) => `"${word}"`)].join(' OR ')})`;
        });
      if (categories) return groups.join(' AND ');
      const inName = `spellings: (${groups.join(' OR ')})`;
      return groups.length === 1 ? inName : [...groups, inName].join(' AND ');
    }

    function entriesFor(reading: Reading, allowsTypos: boolean) {
      if (reading.terms.some((term) => !term.isOptional)) {
        return store.matching(expressionOf(reading, allowsTypos), reading, near);
      }
      return reading.categories ? store.nearest(reading.categories, near, count) : [];
    }

    const fit = <Found extends Candidate>(
      candidates: Found[],
      reading: Reading,
      allowsTypos: boolean,
    ) =>
      candidates
        .map((candidate) => ({ candidate, cost: matchCost(reading, candidate, allowsTypos) }))
        .filter(({ cost }) => cost < Infinity);

    function matchesOf(reading: Reading, allowsTypos: boolean): Match[] {
      const { house, ...anyStreet } = reading;
      if (!house)
        return fit([...listed, ...entriesFor(reading, allowsTypos)], reading, allowsTypos);
      const streets = [...entriesFor(reading, allowsTypos), ...entriesFor(anyStreet, allowsTypos)];
      const distinct = new Map(
        streets.filter((it) => it.category === 'street').map((it) => [it.id, it]),
      );
      return fit([...distinct.values()], reading, allowsTypos).flatMap(({ candidate, cost }) =>
        housesOn(candidate, house).map((match) => ({ ...match, cost: cost + match.cost })),
      );
    }

    /** A pasted address ends in a state and a country; a spoken name may have a word too many. */
    function partialMatchesOf(words: string[]): Match[] {
      const withoutOne = words.map((_, at) => words.toSpliced(at, 1));
      const shortened = words.slice(2).map((_, cut) => [words.slice(0, -2 - cut)]);
      for (const variants of words.length > 1 ? [withoutOne, ...shortened] : []) {
        const readings = variants.flatMap((variant) => nameReadings(variant));
        const matches = readings
          .flatMap((reading) => matchesOf(reading, false))
          .filter(({ cost }) => cost <= MAX_PARTIAL_COST);
        if (matches.length > 0) return matches;
      }
      return [];
    }

    const words = queryWordsOf(query);
    const readings = [...nameReadings(words), ...categoryReadings(words, phrases)];
    let matches = readings.flatMap((reading) => matchesOf(reading, false));
    if (leastCost(matches) > TYPO_COST) {
      matches = matches.concat(
        readings.flatMap((reading) => matchesOf(reading, true)),
        respacedReadings(words, vocabulary).flatMap((reading) => matchesOf(reading, false)),
      );
    }
    if (matches.length === 0) matches = partialMatchesOf(words);

    const worstCost = leastCost(matches) + MAX_COST_BEHIND;
    return matches
      .filter(({ cost }) => cost <= worstCost)
      .map(({ candidate, cost }) => ({
        candidate,
        cost: cost + distanceCost(distanceBetweenM(near, candidate)) - candidate.prominence,
      }))
      .sort((a, b) => a.cost - b.cost)
      .map(({ candidate }) => candidate);
  };
}
