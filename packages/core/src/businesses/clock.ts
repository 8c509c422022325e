/** Times of day: stored as `HH:MM`, typed and shown in the user's own manner. */
import { formatTimeOfDay, MINUTE_MS, usesAmPm } from '../units';
import { CLOSES_TOO_SOON, DAY_END, DAY_START, type Hours } from './hours';

export const clockToMinutes = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export const formatClock = (clock: string, locale: string): string =>
  formatTimeOfDay(clockToMinutes(clock) * MINUTE_MS, locale, 0);

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The text that a field starts with. Unlike `formatClock`, `parseClock` reads it in any locale. */
export function clockToText(clock: string, locale: string): string {
  if (!usesAmPm(locale)) return clock;
  const hour = Number(clock.slice(0, 2)) % 24;
  return `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);
const TYPED_TIME = /^(\d{1,2}) ?[:.,h]? ?([0-5]\d)? ?(?:([ap])\.? ?(?:m\.?)?|h)?$/;

/** Reads `9`, `930`, `9.30`, `21h`, `9:30 pm` or `noon`. */
export function parseClock(text: string, locale: string): { clock?: string; error?: string } {
  const typed = text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  const named = NAMED_TIMES.get(typed);
  if (named) return { clock: named };

  const [, hourText, minuteText = '00', half] = TYPED_TIME.exec(typed) ?? [];
  const hour = Number(hourText);
  const isOnDial = hour >= 1 && hour <= 12;
  const clock = `${twoDigits(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour)}:${minuteText}`;
  if (hourText === undefined || clock > DAY_END || (half && !isOnDial)) {
    return { error: `Enter a time such as ${clockToText('17:30', locale)}` };
  }
  if (!half && isOnDial && !hourText.startsWith('0') && usesAmPm(locale)) {
    return { error: 'Add AM or PM' };
  }
  return { clock };
}

type Opening = Omit<Hours, 'day'>;

/** A closing time before the opening time is on the next day. */
export function parseOpening(
  typed: Opening,
  locale: string,
): { opening?: Opening; errors?: Partial<Opening> } {
  const [from, to] = [parseClock(typed.open, locale), parseClock(typed.close, locale)];
  if (!from.clock || !to.clock) return { errors: { open: from.error, close: to.error } };
  const open = from.clock === DAY_END ? DAY_START : from.clock;
  const close = to.clock === DAY_START ? DAY_END : to.clock;
  return open === close ? { errors: { close: CLOSES_TOO_SOON } } : { opening: { open, close } };
}
