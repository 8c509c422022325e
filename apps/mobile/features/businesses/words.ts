import {
  DAY_END,
  DAY_NAMES,
  DAY_START,
  formatAge,
  formatClock,
  type BusinessStatus,
  type Hours,
} from '@driver-alert/core';

/** In the order in which hours are shown. */
export const WEEK = ([1, 2, 3, 4, 5, 6, 0] as const).map((day) => ({ day, name: DAY_NAMES[day] }));

export const isAllDay = ({ open, close }: Hours): boolean =>
  open === DAY_START && close === DAY_END;

/** One line for each opening. */
export function describeDay(openings: readonly Hours[], day: number, locale: string): string {
  const lines = openings
    .filter((opening) => opening.day === day)
    .map((opening) =>
      isAllDay(opening)
        ? 'Open 24 hours'
        : `${formatClock(opening.open, locale)} – ${formatClock(opening.close, locale)}`,
    );
  return lines.join('\n') || 'Closed';
}

export const NOT_UPDATING = "Your live location isn't updating";

export const describePositionAge = (lastPositionAt: string | null, nowMs: number): string =>
  lastPositionAt === null ? 'never' : formatAge(nowMs - Date.parse(lastPositionAt));

export function describeStatus(
  status: BusinessStatus,
  lastPositionAt: string | null,
  nowMs: number,
) {
  if (status === 'stale') return `Last seen ${describePositionAge(lastPositionAt, nowMs)}`;
  return { serving: 'Serving now', open: 'Open', closed: 'Closed' }[status];
}
