import { counted } from '../text';
import { numberFormat, utcFormat } from './formats';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toIsoTime = (timeMs: number): string => new Date(timeMs).toISOString();

const localOffsetMin = (timeMs: number) => -new Date(timeMs).getTimezoneOffset();

/** "5:30 PM" or "17:30": on the device's clock, or on one that is `offsetMin` ahead of UTC. */
export const formatTimeOfDay = (
  timeMs: number,
  locale: string,
  offsetMin = localOffsetMin(timeMs),
): string =>
  utcFormat(locale, { hour: 'numeric', minute: '2-digit' }).format(timeMs + offsetMin * MINUTE_MS);

/** "Friday, Jan 8", by the device's calendar. */
export const formatDay = (timeMs: number, locale: string): string =>
  utcFormat(locale, { weekday: 'long', month: 'short', day: 'numeric' }).format(
    timeMs + localOffsetMin(timeMs) * MINUTE_MS,
  );

export const usesAmPm = (locale: string): boolean =>
  !formatTimeOfDay(13 * HOUR_MS, locale, 0).includes(numberFormat(locale).format(13));

/** The voice speaks English, so it takes only the 12 or 24 hours from the locale. */
export const speakTimeOfDay = (timeMs: number, locale: string): string =>
  formatTimeOfDay(timeMs, usesAmPm(locale) ? 'en-US' : 'en-GB');

/** Never under a minute: none would sound like having arrived. */
function roundDuration(durationS: number) {
  const totalMin = Math.max(1, Math.round(durationS / 60));
  return { hours: Math.floor(totalMin / 60), minutes: totalMin % 60 };
}

/** "8 min", "1 h 5 min". */
export function formatDuration(durationS: number): string {
  const { hours, minutes } = roundDuration(durationS);
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

export function speakDuration(durationS: number): string {
  const { hours, minutes } = roundDuration(durationS);
  return [hours && counted(hours, 'hour'), minutes && counted(minutes, 'minute')]
    .filter(Boolean)
    .join(' ');
}

/** "5 min ago". Written out because Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${counted(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
