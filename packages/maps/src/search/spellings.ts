import { wordsOf } from '@driver-alert/core';
import type { Tags } from '../osm/elements';

const NAME_KEYS = ['name:en', 'alt_name', 'short_name', 'official_name', 'loc_name', 'old_name'];

/** The values of a tag that may hold several. */
export const valuesOf = (tag: string | undefined): string[] =>
  tag
    ?.split(';')
    .map((value) => value.trim())
    .filter(Boolean) ?? [];

export const otherNamesOf = (tags: Tags): string[] =>
  NAME_KEYS.flatMap((key) => valuesOf(tags[key]));

/** A road's numbers. "A 5" is also typed "A5". */
export const refsOf = (tags: Tags): string[] =>
  valuesOf(tags.ref).flatMap((ref) => [ref, ref.replace(/[ -]/g, '')]);

/** `Entry.spellings` for some names. An umlaut is typed either bare or with an "e" after it. */
export function spellingsOf(names: Iterable<string>): string {
  const written = [...names].flatMap((name) => [name, name.replace(/[äöü]/gi, '$&e')]);
  return [...new Set(written.map((name) => wordsOf(name).join(' ')))].filter(Boolean).join('|');
}

/** `Entry.context` for some texts. */
export const contextOf = (texts: Iterable<string | undefined>): string =>
  [...new Set(wordsOf([...texts].join(' ')))].join(' ');

/** "12 A", "12a" and "12-a" are one house; "1-2" and "12" are not. */
export const houseKeyOf = (number: string): string =>
  /^\d+$/.test(number)
    ? number
    : wordsOf(number)
        .join(' ')
        .replace(/ (?=\D)/g, '');

const NUMBER_FIRST_COUNTRIES = new Set(
  'US CA GB IE AU NZ FR MC LU ZA IN PK PH SG MY TH VN IL SA NG KE'.split(' '),
);

export const formatAddress = (
  street: string,
  number: string,
  countryCode: string | null,
): string =>
  countryCode === null || NUMBER_FIRST_COUNTRIES.has(countryCode)
    ? `${number} ${street}`
    : `${street} ${number}`;

export const joinDetail = (...parts: (string | undefined)[]): string =>
  [...new Set(parts)].filter(Boolean).join(', ');

/** The parts that two details have in common. */
export const sharedDetail = (a: string, b: string): string =>
  joinDetail(...a.split(', ').filter((part) => b.split(', ').includes(part)));
