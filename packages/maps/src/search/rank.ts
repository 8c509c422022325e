/**
 * The one ranking rule. A result's cost is how badly it fits the query, plus a term that grows
 * with the logarithm of its distance, less its prominence. Cheapest comes first. For scale: an
 * exact name costs 0, a typo 0.9, and being 12 km away 0.9 too.
 */
import { SMALL_WORDS, STREET_WORDS } from './abbreviations';
import type { Reading } from './readings';
import type { Entry } from './schema';
import { termCost, type Term } from './terms';

/** For a name of which nothing was typed; a part of it for a part. */
export const UNTYPED_NAME_COST = 1.5;
export const DISTANCE_COST = 0.35;
export const DISTANCE_SCALE_M = 1000;

const OTHER_NAME_COST = 0.1;
const CONTEXT_COST = 0.3;
const UNUSED_SMALL_WORD_COST = 0.3;
const DISORDER_COST = 0.2;
const LIGHT_WORD_WEIGHT = 0.5;

export const distanceCost = (distanceM: number): number =>
  DISTANCE_COST * Math.log1p(distanceM / DISTANCE_SCALE_M);

const isLight = (word: string) => SMALL_WORDS.has(word) || STREET_WORDS.has(word);
const weightOf = (word: string) => (isLight(word) ? LIGHT_WORD_WEIGHT : word.length);

function closestWord(term: Term, words: string[], allowsTypos: boolean, taken: number[] = []) {
  let closest = { at: -1, cost: Infinity };
  for (let at = 0; at < words.length; at++) {
    const cost = termCost(term, words[at]!, allowsTypos);
    if (cost < closest.cost && !taken.includes(at)) closest = { at, cost };
  }
  return closest;
}

function costOutsideName(term: Term, context: string[], allowsTypos: boolean): number {
  if (term.isOptional) return UNUSED_SMALL_WORD_COST;
  // The 9 of "main st 9" is a house, and not the start of a postal code.
  const whole = /^\d{1,2}$/.test(term.text) ? { ...term, isLast: false } : term;
  return CONTEXT_COST + closestWord(whole, context, allowsTypos).cost;
}

function spellingCost(reading: Reading, name: string[], context: string[], allowsTypos: boolean) {
  const taken: number[] = [];
  let cost = reading.cost;
  let typedWeight = 0;
  for (const term of reading.terms) {
    const inName = closestWord(term, name, allowsTypos, taken);
    const elsewhere = costOutsideName(term, context, allowsTypos);
    if (inName.cost > elsewhere || inName.at < 0) {
      cost += elsewhere;
      continue;
    }
    const nextAt = (taken.at(-1) ?? -1) + 1;
    const isInOrder = inName.at >= nextAt && name.slice(nextAt, inName.at).every(isLight);
    const word = name[inName.at]!;
    // A word that has been begun is mostly said.
    const isBegun = word.startsWith(term.text) && !term.equivalents.includes(word);
    typedWeight += weightOf(word) * (isBegun ? (1 + term.text.length / word.length) / 2 : 1);
    cost += inName.cost + (isInOrder ? 0 : DISORDER_COST);
    taken.push(inName.at);
  }
  if (reading.categories) return cost;
  if (taken.length === 0) return Infinity;
  const nameWeight = name.reduce((sum, word) => sum + weightOf(word), 0);
  return cost + UNTYPED_NAME_COST * (1 - typedWeight / nameWeight);
}

/** How badly an entry fits a reading of the query; infinite where it does not fit at all. */
export function matchCost(
  reading: Reading,
  entry: Pick<Entry, 'spellings' | 'context' | 'category'>,
  allowsTypos: boolean,
): number {
  if (reading.categories && !reading.categories.includes(entry.category)) return Infinity;
  const context = entry.context.split(' ');
  return Math.min(
    ...entry.spellings
      .split('|')
      .map(
        (spelling, at) =>
          spellingCost(reading, spelling.split(' '), context, allowsTypos) +
          (at === 0 ? 0 : OTHER_NAME_COST),
      ),
  );
}
