/**
 * Search as you type. The query is tried as it stands; only if nothing fits well is it tried with
 * typos and other spacing; and only if nothing fits at all, with words left out.
 */
import { BUSINESS_CATEGORIES, distanceBetweenM, type LatLng } from '@driver-alert/core';
import { categoryPhrases } from './categories';
import { createMatcher, type Candidate, type Match } from './matches';
import { distanceCost } from './rank';
import {
  categoryReadings,
  intersectionReadings,
  nameReadings,
  partialReadings,
  queryWordsOf,
  respacedReadings,
  type Reading,
} from './readings';
import type { Store } from './store';
import { TYPO_COST } from './terms';

/** Where words are left out, those that remain must be most of a name. */
const MAX_PARTIAL_COST = 0.8;
/** A result that costs this much more than the best is noise. */
const MAX_COST_BEHIND = 1.6;

const leastCost = (matches: Match[]) => Math.min(...matches.map(({ cost }) => cost));

export function createSearch(store: Store, countryCode: string | null) {
  const vocabulary = new Set(store.words);
  const phrases = categoryPhrases([...store.categories, ...BUSINESS_CATEGORIES]);
  const match = createMatcher(store, countryCode);

  /** The best candidates first. The same one may come more than once. */
  return (query: string, near: LatLng, listed: Candidate[]): Candidate[] => {
    const matchAll = (readings: Reading[], allowsTypos = false) =>
      readings.flatMap((reading) => match(reading, near, listed, allowsTypos));

    const words = queryWordsOf(query);
    const readings = [
      ...nameReadings(words),
      ...categoryReadings(words, phrases),
      ...intersectionReadings(query),
    ];
    const matches = matchAll(readings);
    if (leastCost(matches) > TYPO_COST) {
      matches.push(...matchAll(readings, true), ...matchAll(respacedReadings(words, vocabulary)));
    }
    for (const partial of matches.length === 0 ? partialReadings(query) : []) {
      matches.push(...matchAll(partial).filter(({ cost }) => cost <= MAX_PARTIAL_COST));
      if (matches.length > 0) break;
    }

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
