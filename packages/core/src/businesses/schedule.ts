/**
 * When a business is open. Its own wall clock decides, so on the night that the clocks change an
 * hour of its week is skipped or lived twice, as it is on the wall.
 */
import { IANAZone } from 'luxon';
import { MINUTE_MS } from '../units';
import { clockToMinutes } from './clock';
import type { Hours } from './hours';

export interface Schedule {
  hours: readonly Hours[];
  /** An IANA zone. */
  timeZone: string;
}

const DAY_MIN = 24 * 60;
const WEEK_MIN = 7 * DAY_MIN;

/** Asking `Intl` is slow on a phone, and a whole map of businesses asks about the same minute. */
let lastAsked = { timeZone: '', minute: NaN, offsetMin: 0 };

function offsetMin(timeZone: string, atMs: number): number {
  const minute = Math.floor(atMs / MINUTE_MS);
  if (lastAsked.timeZone !== timeZone || lastAsked.minute !== minute) {
    lastAsked = { timeZone, minute, offsetMin: IANAZone.create(timeZone).offset(atMs) };
  }
  return lastAsked.offsetMin;
}

export function wallClockAt(timeZone: string, atMs: number): { day: number; clock: string } {
  const wall = new Date(atMs + offsetMin(timeZone, atMs) * MINUTE_MS);
  return { day: wall.getUTCDay(), clock: wall.toISOString().slice(11, 16) };
}

const minuteOfWeek = (day: number, clock: string) => day * DAY_MIN + clockToMinutes(clock);

function minuteOfWeekAt(timeZone: string, atMs: number): number {
  const { day, clock } = wallClockAt(timeZone, atMs);
  return minuteOfWeek(day, clock);
}

const covers = (hours: readonly Hours[], minute: number) =>
  hours.some(
    ({ day, open, close }) =>
      minuteOfWeek(day, open) <= minute && minute < minuteOfWeek(day, close),
  );

export const isOpenAt = ({ hours, timeZone }: Schedule, atMs: number): boolean =>
  covers(hours, minuteOfWeekAt(timeZone, atMs));

/** When it next closes if it is open, or opens if it is closed. Null if it never does. */
export function nextOpenChangeMs(schedule: Schedule, nowMs: number): number | null {
  const { hours, timeZone } = schedule;
  const isOpen = isOpenAt(schedule, nowMs);
  const changes = hours
    .map(({ day, open, close }) => minuteOfWeek(day, isOpen ? close : open) % WEEK_MIN)
    .filter((minute) => covers(hours, minute) !== isOpen);
  if (changes.length === 0) return null;

  let atMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  while (isOpenAt(schedule, atMs) === isOpen) {
    const minute = minuteOfWeekAt(timeZone, atMs);
    const offset = offsetMin(timeZone, atMs);
    let stepMin = Math.min(...changes.map((change) => (change - minute + WEEK_MIN) % WEEK_MIN));
    // The wall clock jumps where the offset changes, so no long step may cross that moment.
    while (stepMin > 1 && offsetMin(timeZone, atMs + stepMin * MINUTE_MS) !== offset) {
      stepMin = Math.ceil(stepMin / 2);
    }
    atMs += stepMin * MINUTE_MS;
  }
  return atMs;
}
