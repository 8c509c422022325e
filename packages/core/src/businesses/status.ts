import { DAY_MS, MINUTE_MS } from '../units';
import { formatClock } from './clock';
import { DAY_NAMES } from './hours';
import { isOpenAt, nextOpenChangeMs, wallClockAt, type Schedule } from './schedule';

const POSITION_STALE_MS = 10 * MINUTE_MS;

export type BusinessStatus = 'serving' | 'open' | 'closed' | 'stale';

interface LiveBusiness extends Schedule {
  servingNow: boolean;
  trackingOn: boolean;
  lastPositionAt: string | null;
}

export const isPositionStale = (lastPositionAt: string | null, nowMs: number): boolean =>
  lastPositionAt !== null && nowMs - Date.parse(lastPositionAt) >= POSITION_STALE_MS;

/**
 * What its marker shows. A "Serving now" switch that was left on overnight does not outlast the
 * hours, unless the business is out there sharing its position.
 */
export function businessStatus(business: LiveBusiness, nowMs: number): BusinessStatus {
  const { lastPositionAt, servingNow, trackingOn } = business;
  if (isPositionStale(lastPositionAt, nowMs)) return 'stale';
  const isOpen = isOpenAt(business, nowMs);
  if (servingNow && (isOpen || trackingOn)) return 'serving';
  return isOpen ? 'open' : 'closed';
}

/** "5:00 PM", "9:00 AM tomorrow" or "9:00 AM Monday", by the clock of that zone. */
export function formatWallTime(
  timeZone: string,
  atMs: number,
  nowMs: number,
  locale: string,
): string {
  const { day, clock } = wallClockAt(timeZone, atMs);
  const time = formatClock(clock, locale);
  const daysAhead = (day - wallClockAt(timeZone, nowMs).day + 7) % 7;
  if (daysAhead === 0 && atMs - nowMs < 2 * DAY_MS) return time;
  return `${time} ${daysAhead === 1 ? 'tomorrow' : DAY_NAMES[day]!}`;
}

/** "Closes 5:00 PM" or "Opens 9:00 AM Monday". */
export function describeNextChange(schedule: Schedule, nowMs: number, locale: string): string {
  const isOpen = isOpenAt(schedule, nowMs);
  const changeMs = nextOpenChangeMs(schedule, nowMs);
  if (changeMs === null) return isOpen ? 'Open 24 hours' : 'No opening hours';
  const when = formatWallTime(schedule.timeZone, changeMs, nowMs, locale);
  return `${isOpen ? 'Closes' : 'Opens'} ${when}`;
}
