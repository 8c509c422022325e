/**
 * The keys that the list finds an item under: one for all items, one for its category, and the
 * first letters of each of its words. A search walks only the items of one key, so a rare word
 * costs no more than a common one.
 */
import type { Item } from '@driver-alert/contract';
import { cellOf, ITEM_CATEGORY_LABELS, wordsOf, type ItemCategory } from '@driver-alert/core';

const KEY_LETTERS = 4;
const ALL_KEY = '';

const categoryKey = (category: ItemCategory) => `#${category}`;
const wordKey = (word: string, letters = KEY_LETTERS) =>
  Array.from(word).slice(0, letters).join('');

/** What an English plural has in common with its singular. */
const stemOf = (word: string) => word.replace(/(?<=\p{L}{3})(ies|(?<=[hsx])es|(?<!s)s)$/u, '');

/**
 * A row's `words` are those that start with its key, each after a space. A title is found from its
 * first typed letter on; a description or a category's name by a whole word or by four letters.
 */
export function keyRowsOf(
  item: Pick<Item, 'id' | 'title' | 'description' | 'category' | 'priceCents' | 'lat' | 'lng'>,
) {
  const keys = new Map([ALL_KEY, categoryKey(item.category)].map((key) => [key, '']));
  const add = (key: string, word: string) => keys.set(key, `${keys.get(key) ?? ''} ${word}`);
  for (const word of wordsOf(item.title)) {
    for (let letters = 1; letters <= KEY_LETTERS; letters++) add(wordKey(word, letters), word);
  }
  const described = wordsOf(`${item.description} ${ITEM_CATEGORY_LABELS[item.category]}`);
  for (const word of new Set([...described, ...described.map(stemOf)])) add(wordKey(word), word);

  const { id: itemId, lat, lng, priceCents } = item;
  return [...keys].map(([key, words]) => ({
    key,
    words,
    cell: cellOf(item),
    lat,
    lng,
    priceCents,
    itemId,
  }));
}

/** What a match has: a row with this key, whose `words` are like the pattern if there is one. */
interface Term {
  key: string;
  pattern?: string;
}

/** The first term is the one to walk: a long word is likely to be rare. */
export function termsOf(text = '', category?: ItemCategory): [Term, ...Term[]] {
  const terms = [...new Set(wordsOf(text).map(stemOf))]
    .sort((a, b) => b.length - a.length)
    .map((word): Term => ({ key: wordKey(word), pattern: `% ${word}%` }));
  if (category) terms.push({ key: categoryKey(category) });
  const [first = { key: ALL_KEY }, ...others] = terms;
  return [first, ...others];
}
