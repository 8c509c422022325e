/**
 * The keys that the list finds an item under: one for all items, one for its category, and the
 * first letters of each of its words. A search walks only the items of one key, so a rare word
 * costs no more than a common one.
 */
import type { Item } from '@driver-alert/contract';
import { cellOf, wordsOf, type ItemCategory } from '@driver-alert/core';

const KEY_LETTERS = 4;
const ALL_KEY = '';

const categoryKey = (category: ItemCategory) => `#${category}`;
const wordKey = (word: string, letters = KEY_LETTERS) =>
  Array.from(word).slice(0, letters).join('');

type Described = Pick<Item, 'title' | 'description'>;

/** A title is found from its first typed letter on; a description by whole words or four letters. */
function wordKeys({ title, description }: Described): string[] {
  const starts = (word: string) =>
    Array.from({ length: KEY_LETTERS }, (_, index) => wordKey(word, index + 1));
  return [...wordsOf(title).flatMap(starts), ...wordsOf(description).map((word) => wordKey(word))];
}

export function keyRowsOf(
  item: Described & Pick<Item, 'id' | 'category' | 'lat' | 'lng' | 'priceCents'>,
) {
  const { id, lat, lng, priceCents } = item;
  const keys = new Set([ALL_KEY, categoryKey(item.category), ...wordKeys(item)]);
  return [...keys].map((key) => ({ key, cell: cellOf(item), lat, lng, priceCents, itemId: id }));
}

/** The keys that each match has. The first is the one to walk: a long word is likely to be rare. */
export function keysOfSearch(words: string[], category?: ItemCategory): [string, ...string[]] {
  const keys = words.toSorted((a, b) => b.length - a.length).map((word) => wordKey(word));
  if (category) keys.push(categoryKey(category));
  const [first = ALL_KEY, ...others] = new Set(keys);
  return [first, ...others];
}

/** Keys compare only the first letters of a word. This compares the rest. */
export function hasWords({ title, description }: Described, words: string[]): boolean {
  const own = words.length > 0 ? wordsOf(`${title} ${description}`) : [];
  return words.every((word) => own.some((each) => each.startsWith(word)));
}
