/** Weekly hours, as they are stored and as an owner thinks of them. */

/** Day 0 is Sunday, and times are `HH:MM`. As stored, `close` is later than `open`, up to 24:00. */
export interface Hours {
  day: number;
  open: string;
  close: string;
}

export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const DAY_START = '00:00';
export const DAY_END = '24:00';

export const CLOSES_TOO_SOON = 'Closing must be later than opening';

const dayAfter = (day: number) => (day + 1) % DAY_NAMES.length;

/** Sorts the entries, and makes one of those that overlap or meet within a day. */
function mergeHours(hours: readonly Hours[]): Hours[] {
  const merged: Hours[] = [];
  for (const entry of [...hours].sort((a, b) => a.day - b.day || (a.open < b.open ? -1 : 1))) {
    const last = merged.at(-1);
    if (last?.day !== entry.day || last.close < entry.open) merged.push({ ...entry });
    else if (last.close < entry.close) last.close = entry.close;
  }
  return merged;
}

/** The entries to store for openings that may run past midnight, such as 18:00 to 02:00. */
export function splitAtMidnight(openings: readonly Hours[]): Hours[] {
  const entries = openings.flatMap(({ day, open, close }) =>
    close > open
      ? [{ day, open, close }]
      : [
          { day, open, close: DAY_END },
          { day: dayAfter(day), open: DAY_START, close },
        ],
  );
  return mergeHours(entries.filter(({ open, close }) => close > open));
}

/** The openings to show for stored entries. Only what lasts under a day is joined. */
export function joinAtMidnight(hours: readonly Hours[]): Hours[] {
  const entries = mergeHours(hours);
  const nightAfter = (evening: Hours) =>
    entries.find(
      ({ day, open, close }) =>
        evening.close === DAY_END &&
        day === dayAfter(evening.day) &&
        open === DAY_START &&
        close < evening.open,
    );
  const nights = new Set(entries.map(nightAfter));
  return entries
    .filter((entry) => !nights.has(entry))
    .map((entry) => ({ ...entry, close: nightAfter(entry)?.close ?? entry.close }));
}
