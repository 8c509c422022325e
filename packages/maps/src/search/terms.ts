/** How one typed word compares with one word of a name. */
import { equivalentsOf, SMALL_WORDS } from './abbreviations';

export interface Term {
  text: string;
  equivalents: string[];
  /** The last word, which may be unfinished. */
  isLast: boolean;
  /** A small word, which a result need not have. */
  isOptional: boolean;
}

const EQUIVALENT_COST = 0.05;
export const UNFINISHED_COST = 0.2;
const SHORTENED_COST = 0.4;
export const TYPO_COST = 0.9;

const MIN_SHORTENED_LENGTH = 3;
const MIN_TYPO_LENGTH = 3;
const MIN_UNFINISHED_TYPO_LENGTH = 5;

const digitsOf = (word: string) => word.replace(/\D/g, '');

export function termsOf(words: readonly string[]): Term[] {
  const hasLargeWord = words.some((word) => !SMALL_WORDS.has(word));
  return words.map((text, index) => ({
    text,
    equivalents: equivalentsOf(text),
    isLast: index === words.length - 1,
    isOptional: hasLargeWord && SMALL_WORDS.has(text),
  }));
}

/** Whether a term also stands for the longer words that begin with it. */
export const isPrefix = ({ text, isLast }: Term): boolean =>
  isLast || (text.length >= MIN_SHORTENED_LENGTH && !/\d/.test(text));

/** Whether one wrong, extra, missing or swapped letter parts a term from a word, or its start. */
export function isOneEditFrom({ text, isLast }: Term, word: string): boolean {
  if (text.length < MIN_TYPO_LENGTH) return false;
  const mayGoOn = isLast && text.length >= MIN_UNFINISHED_TYPO_LENGTH;
  if (word.length < text.length - 1 || (word.length > text.length + 1 && !mayGoOn)) return false;
  let at = 0;
  while (at < text.length && text[at] === word[at]) at++;
  const isSwap = text[at] === word[at + 1] && text[at + 1] === word[at];
  const isOneEdit =
    restsAgree(text, at + 1, word, at + 1, mayGoOn) ||
    restsAgree(text, at + 1, word, at, mayGoOn) ||
    restsAgree(text, at, word, at + 1, mayGoOn) ||
    (isSwap && restsAgree(text, at + 2, word, at + 2, mayGoOn));
  // A wrong digit makes another address, not a misspelling.
  return isOneEdit && digitsOf(text) === digitsOf(word);
}

/** Runs over the whole vocabulary, so it cuts no strings. */
function restsAgree(text: string, textAt: number, word: string, wordAt: number, mayGoOn: boolean) {
  while (textAt < text.length) if (text[textAt++] !== word[wordAt++]) return false;
  return mayGoOn || wordAt === word.length;
}

/** How far a term is from a word, in the units of `rank.ts`; infinite where they do not match. */
export function termCost(term: Term, word: string, allowsTypos: boolean): number {
  if (word === term.text) return 0;
  if (term.equivalents.includes(word)) return EQUIVALENT_COST;
  if (word.startsWith(term.text) && isPrefix(term)) {
    return term.isLast ? UNFINISHED_COST : SHORTENED_COST;
  }
  return allowsTypos && isOneEditFrom(term, word) ? TYPO_COST : Infinity;
}
