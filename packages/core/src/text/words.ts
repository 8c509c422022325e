/** Letters that have no plain letter inside them for `normalize` to find. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** The words of a text as they are compared: with no capitals, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/['’‘ʼ`´·]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter]!)
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** "1 minute", "2 minutes". Written out because Hermes has no `Intl.PluralRules`. */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;
