import type { Tags } from '../../osm/elements';
import {
  anyTime,
  directedReaders,
  possibleValues,
  type Clock,
  type Timed,
  type WayDirection,
} from './conditional';

/** From the freest to the strictest. */
export const Access = { open: 0, destination: 1, private: 2, closed: 3 } as const;
export type Access = (typeof Access)[keyof typeof Access];

/** Access tags, one-way tags, barriers and turn bans all come down to rules of this kind. */
export type Rule = Timed<Access>;

/** The classes of vehicle that a car belongs to, from the narrowest. */
export const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];

const WORDS: [Access, RegExp][] = [
  [Access.open, /\b(yes|permissive|designated|official|public)\b/],
  [Access.destination, /\b(destination|customers?|delivery|discouraged|visitors)\b/],
  [Access.private, /\b(private|permit|residents?|employees)\b/],
  [Access.closed, /\b(no|agricultural|forestry|emergency|military|psv|bus|taxi|hov|restricted)\b/],
];

/** Of a list such as `agricultural;destination`, the freest counts. */
const parseAccess = (text: string) => WORDS.find(([, words]) => words.test(text))?.[0];

const KEYS = [...CAR_MODES.flatMap((mode) => [mode, `access:${mode}`]), 'access'];
const READERS = directedReaders(KEYS, parseAccess);

const NAMES_A_TIME =
  /\d|\b(Mo|Tu|We|Th|Fr|Sa|Su|PH|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|sunset|dusk)\b/;

export function readAccess(tags: Tags, direction: WayDirection, fallback: Access): Rule {
  const { usual, exceptions } = READERS[direction](tags, fallback);
  // A road that closes in snow or flood is open on most days, and says so itself when it is not.
  const timed = exceptions.filter(({ conditions }) =>
    conditions.every((condition) => NAMES_A_TIME.test(condition)),
  );
  return { usual, exceptions: timed };
}

/** Whether the tags speak of cars as such: `access=yes` on a footpath does not. */
export const mentionsCars = (tags: Tags): boolean =>
  CAR_MODES.some((mode) => tags[mode] !== undefined);

export const isTimed = (rule: Rule): boolean => rule.exceptions.length > 0;

export const isAlways = (rule: Rule, access: Access): boolean =>
  rule.usual === access && rule.exceptions.every(({ value }) => value === access);

/** The strictest access that any of the rules may have in force. */
export function strictestAccess(rules: readonly Rule[], clock: Clock): Access {
  let strictest: Access = Access.open;
  for (const rule of rules) {
    for (const access of possibleValues(rule, clock)) if (access > strictest) strictest = access;
  }
  return strictest;
}

export const atWorst = (rules: readonly Rule[]): Access => strictestAccess(rules, anyTime);
