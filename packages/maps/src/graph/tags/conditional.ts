/** Tags whose value depends on the time: `maxspeed:conditional=30 @ (22:00-06:00)`. */
import type { Tags } from '../../osm/elements';
import { comparesTrueOfCar } from './dimensions';

export interface Timed<Value> {
  usual: Value;
  /** The first whose conditions all hold takes the place of `usual`. */
  exceptions: { value: Value; conditions: string[] }[];
}

/** Whether a condition holds. Null where that can't be known, or is so for only part of the time. */
export type Clock = (condition: string) => boolean | null;

export const anyTime: Clock = () => null;

/** A semicolon that is not inside brackets. */
const CLAUSE_SEPARATOR = /;(?![^(]*\))/;
const OTHER_USERS =
  /^(agricultural|bus|customers?|delivery|destination|disabled|emergency|forestry|hazmat.*|hgv|permit.*|private|psv|residents?|taxi|trailer)$/i;

/** What is left to decide once it is known that the vehicle is a car; null if it never holds. */
function conditionsForCar(text: string): string[] | null {
  const conditions = [];
  for (const part of text.split(/\s+AND\s+/i)) {
    const condition = part.replace(/^[\s(]+|[\s)]+$/g, '');
    const verdict = OTHER_USERS.test(condition) ? false : comparesTrueOfCar(condition);
    if (verdict === false) return null;
    if (verdict === null) conditions.push(condition);
  }
  return conditions;
}

/**
 * Makes the reader of a hierarchy of keys, given from the most specific to the least, and of their
 * `:conditional` forms. A value for which `parse` gives undefined counts as absent.
 */
export function timedReader<Value>(keys: string[], parse: (text: string) => Value | undefined) {
  const forms = keys.map((key) => ({ key, conditionalKey: `${key}:conditional` }));

  return (tags: Tags, fallback: Value): Timed<Value> => {
    const exceptions = [];
    for (const { key, conditionalKey } of forms) {
      // Within one tag, the last clause that matches wins.
      for (const clause of tags[conditionalKey]?.split(CLAUSE_SEPARATOR).reverse() ?? []) {
        const [text = '', when] = clause.split('@');
        const value = parse(text.trim());
        const conditions = when === undefined ? null : conditionsForCar(when);
        if (value !== undefined && conditions) exceptions.push({ value, conditions });
      }
      const usual = tags[key] === undefined ? undefined : parse(tags[key]);
      if (usual !== undefined) return { usual, exceptions };
    }
    return { usual: fallback, exceptions };
  };
}

export type WayDirection = 'forward' | 'backward';

/** A `timedReader` for each direction of a way, in which `key:forward` goes before `key`. */
export function directedReaders<Value>(keys: string[], parse: (text: string) => Value | undefined) {
  const keysFor = (direction: WayDirection) => keys.flatMap((key) => [`${key}:${direction}`, key]);
  return {
    forward: timedReader(keysFor('forward'), parse),
    backward: timedReader(keysFor('backward'), parse),
  };
}

export const mapTimed = <From, To>(timed: Timed<From>, map: (value: From) => To): Timed<To> => ({
  usual: map(timed.usual),
  exceptions: timed.exceptions.map(({ value, conditions }) => ({ value: map(value), conditions })),
});

/** The values that may be in force: just one where the clock decides every condition. */
export function possibleValues<Value>({ usual, exceptions }: Timed<Value>, clock: Clock): Value[] {
  const values = [];
  for (const { value, conditions } of exceptions) {
    const verdicts = conditions.map(clock);
    if (verdicts.includes(false)) continue;
    values.push(value);
    if (!verdicts.includes(null)) return values;
  }
  return [...values, usual];
}
