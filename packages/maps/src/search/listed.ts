/** Users' businesses live in the server's database, and are handed in with each query. */
import { BUSINESS_CATEGORIES } from '@driver-alert/core';
import type { BusinessCategory, LatLng, NearbyCategory } from '@driver-alert/core';
import { categoryPhrases, isOfKind } from './categories';
import type { Candidate } from './matches';
import { categoryReadings, queryWordsOf } from './readings';
import { contextOf, spellingsOf } from './spellings';

export interface ListedPlace extends LatLng {
  id: string;
  name: string;
  category: BusinessCategory;
  address: string;
  openNow: boolean | null;
}

/** Just enough to come before the same shop on the map, whose hours its owner does not keep. */
const LISTED_PROMINENCE = 0.05;
const MIN_HALVED_LENGTH = 4;

const PHRASES = categoryPhrases(BUSINESS_CATEGORIES);

export const listedCandidate = ({ address, ...place }: ListedPlace): Candidate => ({
  ...place,
  detail: address,
  hours: null,
  prominence: LISTED_PROMINENCE,
  spellings: spellingsOf([place.name]),
  context: contextOf([address]),
});

export const listedCategoriesOf = (kind: NearbyCategory): BusinessCategory[] =>
  BUSINESS_CATEGORIES.filter((category) => isOfKind(category, kind));

/**
 * Which businesses are worth handing in for a query: those whose name holds one of the fragments,
 * and those of the categories. One typo leaves at least one half of a word whole.
 */
export function listedFilterOf(query: string): {
  fragments: string[];
  categories: BusinessCategory[];
} {
  const words = queryWordsOf(query);
  const named = categoryReadings(words, PHRASES).flatMap(({ categories }) => categories ?? []);
  const halvesOf = (word: string) => [
    word.slice(0, word.length >> 1),
    word.slice(-((word.length - 1) >> 1)),
  ];
  return {
    fragments: [
      ...new Set(
        words.flatMap((word) => (word.length < MIN_HALVED_LENGTH ? word : halvesOf(word))),
      ),
    ],
    categories: BUSINESS_CATEGORIES.filter((category) => named.includes(category)),
  };
}
