import type { Intent } from '../intent';
import { readChoice, readControl, readVote } from './controls';
import { readJourney, readNearest, readSearch } from './destinations';
import { isOpenQuestion, readDriveQuestion, readWeather } from './questions';
import { readReport } from './report';
import { utteranceOf } from './utterance';

/** Longer than anyone speaks in one breath. */
export const MAX_UTTERANCE_LENGTH = 500;

/** From the most exacting to the least: the first to recognise an utterance has it. */
const READERS = [
  readChoice,
  readControl,
  readJourney,
  readVote,
  readReport,
  readWeather,
  readDriveQuestion,
  readNearest,
  readSearch,
];

/** What an English utterance asks for. It needs no model and no network. */
export function parseIntent(text: string): Intent {
  if (text.length > MAX_UTTERANCE_LENGTH) return { kind: 'unknown' };
  const utterance = utteranceOf(text);
  let doubt: Intent | undefined;
  for (const read of READERS) {
    const intent = read(utterance);
    if (intent && intent.kind !== 'unknown') return intent;
    doubt ??= intent;
  }
  return (
    doubt ??
    (isOpenQuestion(utterance) ? { kind: 'question', text: text.trim() } : { kind: 'unknown' })
  );
}
