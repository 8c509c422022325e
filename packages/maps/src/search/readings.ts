/**
 * A query can be read in several ways. "18 de julio 1234" holds a house number, but which? "Park
 * Hotel" is a name, or a hotel on Park Street. Every reading is searched, and the ranking decides.
 */
import { wordsOf } from '@driver-alert/core';
import { equivalentsOf, SMALL_WORDS } from './abbreviations';
import { houseKeyOf } from './spellings';
import { isOneEditFrom, termsOf, TYPO_COST, UNFINISHED_COST, type Term } from './terms';

export interface Reading {
  terms: Term[];
  /** Only a street with this house will do. */
  house?: { key: string; isUnfinished: boolean };
  /** Only a street that meets one of this name will do. */
  crossing?: Term[];
  /** Only a place of one of these categories will do. */
  categories?: string[];
  /** How far-fetched the reading is, in the units of `rank.ts`. */
  cost: number;
}

const MAX_WORDS = 12;
const MAX_HOUSE_READINGS = 4;
const MIN_CATEGORY_PREFIX_LENGTH = 4;
const MIN_CATEGORY_TYPO_LENGTH = 6;
const MIN_SPLIT_LENGTH = 3;
const RESPACED_COST = 0.2;
/** "Hotel Roma" is first of all a name, and only then a hotel on Via Roma. */
const CATEGORY_AND_WORDS_COST = 0.2;

const NEARNESS = /^(?:the )?(?:nearest|closest|nearby) | (?:near me|nearby|near here)$/g;

/** The words to search for. Results are near anyway, so asking for that adds nothing. */
export const queryWordsOf = (query: string): string[] =>
  wordsOf(wordsOf(query).join(' ').replace(NEARNESS, '')).slice(0, MAX_WORDS);

function houseReadings(terms: Term[]): Reading[] {
  const readings: Reading[] = [];
  for (const [at, term] of terms.entries()) {
    if (!/^\d+(?:[a-z]|bis)?$/.test(term.text)) continue;
    const hasSuffix = /^(?:[a-z]|bis|ter|\d{1,4})$/.test(terms[at + 1]?.text ?? '');
    for (const length of hasSuffix ? [1, 2] : [1]) {
      const parts = terms.slice(at, at + length);
      const key = houseKeyOf(parts.map(({ text }) => text).join(' '));
      const house = { key, isUnfinished: parts.at(-1)!.isLast };
      readings.push({ terms: terms.toSpliced(at, length), house, cost: 0 });
    }
  }
  return readings.filter((reading) => reading.terms.length > 0).slice(0, MAX_HOUSE_READINGS);
}

/** The whole query as a category, perhaps unfinished or misspelt, or a category at either end. */
export function categoryReadings(words: string[], phrases: Map<string, string[]>): Reading[] {
  const readings: Reading[] = [];
  const whole = termsOf([words.join(' ')])[0]!;
  const { length } = whole.text;
  for (const [phrase, categories] of phrases) {
    if (phrase === whole.text) return [{ terms: [], categories, cost: 0 }];
    if (readings.some((reading) => reading.categories === categories)) continue;
    if (length >= MIN_CATEGORY_PREFIX_LENGTH && phrase.startsWith(whole.text)) {
      readings.push({
        terms: [],
        categories,
        cost: UNFINISHED_COST + 2 * (1 - length / phrase.length),
      });
    } else if (length >= MIN_CATEGORY_TYPO_LENGTH && isOneEditFrom(whole, phrase)) {
      readings.push({ terms: [], categories, cost: TYPO_COST + UNFINISHED_COST });
    }
  }

  const terms = termsOf(words);
  for (let cut = 1; cut < words.length; cut++) {
    for (const [named, rest] of [
      [words.slice(0, cut), terms.slice(cut)],
      [words.slice(cut), terms.slice(0, cut)],
    ] as const) {
      const categories = phrases.get(named.join(' '));
      if (categories) readings.push({ terms: rest, categories, cost: CATEGORY_AND_WORDS_COST });
    }
  }
  return readings;
}

/** The words as a name, and as an address. */
export function nameReadings(words: string[], cost = 0): Reading[] {
  const terms = termsOf(words);
  return [{ terms }, ...houseReadings(terms)].map((reading) => ({ ...reading, cost }));
}

const CORNER_OF = /^(?:the |la )?(?:corner|intersection|junction|esquina|esq|ecke)(?: of| de)? /;
/** In English, Spanish, Portuguese, French and German. The "e" of "12 E Main St" is east. */
const MEETS = / (?:esq(?:uina)?(?: co[nm])?|and|at|y|(?<!^\d+ )e|co[nm]|et|und|ecke)(?= )/g;

/** The query as two streets that meet: "Main St & 2nd Ave", "Colonia esq. Ejido". */
export function intersectionReadings(query: string): Reading[] {
  const text = queryWordsOf(query.replace(/[&@+/]/g, ' and '))
    .join(' ')
    .replace(CORNER_OF, '');
  return [...text.matchAll(MEETS)].flatMap(({ 0: joint, index }) => {
    const [first, second] = [text.slice(0, index), text.slice(index + joint.length)];
    // The "c/" of "c/ Major" is short for carrer or calle.
    if (first === 'c' && query.includes('/')) return [];
    const terms = termsOf(wordsOf(first)).map((term) => ({ ...term, isLast: false }));
    return { terms, crossing: termsOf(wordsOf(second)), cost: 0 };
  });
}

/** With one space fewer or more: "wal mart", "haupt str", "berlinerstr", "hauptstr5". */
export function respacedReadings(words: string[], vocabulary: ReadonlySet<string>): Reading[] {
  const respaced: string[][] = [];
  for (const [at, word] of words.entries()) {
    const next = words[at + 1];
    if (next && !/\d/.test(word + next)) respaced.push(words.toSpliced(at, 2, word + next));
    if (vocabulary.has(word)) continue;
    for (let cut = 1; cut < word.length; cut++) {
      const [head, tail] = [word.slice(0, cut), word.slice(cut)];
      const isNumberEdge = /^(?:\d+ \D{3,}|\D+ \d+)$/.test(`${head} ${tail}`);
      const isWordEdge = cut >= MIN_SPLIT_LENGTH && /^\D{2,}$/.test(tail) && vocabulary.has(head);
      if (isNumberEdge || isWordEdge) respaced.push(words.toSpliced(at, 1, head, tail));
    }
  }
  return respaced.flatMap((variant) => nameReadings(variant, RESPACED_COST));
}

/** "Main" and "5th" can stand for a name; "west", "street" and "12" cannot. */
const isDistinctive = (word: string) =>
  /\d\D{2}/.test(word) || (!SMALL_WORDS.has(word) && equivalentsOf(word).length === 0);

/**
 * With ever more left out: first what follows an intersection, then any one word, as a spoken name
 * may have one too many, and then those at the end, where a pasted address has its state and country.
 */
export function* partialReadings(query: string): Generator<Reading[]> {
  if (query.includes(',')) yield intersectionReadings(query.slice(0, query.indexOf(',')));
  const words = queryWordsOf(query);
  const readingsOf = (kept: string[]) => (kept.some(isDistinctive) ? nameReadings(kept) : []);
  yield words.flatMap((_, at) => readingsOf(words.toSpliced(at, 1)));
  for (let length = words.length - 2; length > 0; length--)
    yield readingsOf(words.slice(0, length));
}
