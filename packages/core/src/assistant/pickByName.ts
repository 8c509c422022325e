import { distance } from 'fastest-levenshtein';
import { wordsOf } from '../text';
import { wordSet } from './parse/utterance';
import type { OfferedPlace } from './replies';

/** An English recogniser makes "and cap" of ANCAP, so spaces are ignored and some letters too. */
const MAX_MISHEARD_SHARE = 0.25;
const MIN_NAME_LENGTH = 2;

const AROUND_A_NAME = wordSet(`
  the one on in at to go take me us navigate with lets i ill want pick choose station gas petrol
  um uh er ok okay yes yeah please thanks`);

const namingWords = (text: string) => wordsOf(text).filter((word) => !AROUND_A_NAME.has(word));

/** How badly the run of a place's words that is most like what was said differs from it. */
function misheardShare(said: string, { name, detail = '' }: OfferedPlace): number {
  const words = namingWords(`${name} ${detail}`);
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((_, extra) => words.slice(from, from + extra + 1).join('')),
  );
  return Math.min(...runs.map((run) => distance(said, run) / Math.max(said.length, run.length)));
}

/** The place that "the Shell" or "the one on Main Street" means; of several alike, the first. */
export function pickByName(text: string, places: OfferedPlace[]): OfferedPlace | undefined {
  const said = namingWords(text).join('');
  if (said.length < MIN_NAME_LENGTH) return undefined;
  const shares = places.map((place) => misheardShare(said, place));
  const best = Math.min(...shares);
  return best <= MAX_MISHEARD_SHARE ? places[shares.indexOf(best)] : undefined;
}

/** The best result, where it alone bears the very name that was asked for and is not closed. */
export function onlyPlaceNamed(query: string, places: OfferedPlace[]): OfferedPlace | undefined {
  // A name's "&" is no word, and is spoken as one.
  const plain = (text: string) =>
    wordsOf(text)
      .join(' ')
      .replace(/^the | (?:and|y)(?= )/g, '');
  const [named, ...namesakes] = places.filter(({ name }) => plain(name) === plain(query));
  return named === places[0] && namesakes.length === 0 && named?.openNow !== false
    ? named
    : undefined;
}
