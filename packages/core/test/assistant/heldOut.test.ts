import { expect, test } from 'vitest';
import { parseIntent } from '../../src';
import { HELD_OUT_NON_REPORTS, HELD_OUT_PHRASES } from './heldOutPhrases';

/** An intent in the set's own labels, which have one word for every way of backing out. */
function labelOf({ kind, category, at, query, hazardType, number, place, vote }) {
  const name = { endNavigation: 'end', done: 'cancel', no: 'cancel' }[kind] ?? kind;
  const detail = category ?? at ?? query ?? hazardType ?? number ?? '';
  return place ?? vote ?? `${name} ${detail}`.trim().toLowerCase();
}

const phrases = Object.entries(HELD_OUT_PHRASES).flatMap(([meant, texts]) =>
  texts.map((text) => ({ text, meant, read: labelOf(parseIntent(text)) })),
);
const misread = phrases.filter(({ meant, read }) => meant !== read);

test(`95% of unseen phrases are understood (${phrases.length - misread.length} of ${phrases.length})`, () => {
  expect(misread.length / phrases.length, JSON.stringify(misread)).toBeLessThanOrEqual(0.05);
});

test('no unseen phrase files a false report', () => {
  expect(misread.filter(({ read }) => read.startsWith('report'))).toEqual([]);
  expect(HELD_OUT_NON_REPORTS.filter((text) => parseIntent(text).kind === 'report')).toEqual([]);
});
