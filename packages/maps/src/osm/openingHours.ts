import { MINUTE_MS } from '@driver-alert/core';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import OpeningHours, { type nominatim_object as Nominatim } from 'opening_hours';
import type { Locality } from '../region/part';

const KEPT_SCHEDULES = 2000;
/** The library would work these out for the server's time zone. */
const BY_THE_SUN = /sunrise|sunset|dawn|dusk/;

/** The library reads a date by the server's clock, so it gets one that reads as the region's. */
function asServerDate(wall: DateTime): Date {
  const date = new Date(wall.year, wall.month - 1, wall.day, wall.hour, wall.minute);
  // The server's own clocks skip this hour. The same hour a week earlier is the nearest stand-in.
  return date.getHours() === wall.hour ? date : asServerDate(wall.minus({ weeks: 1 }));
}

/** Reads a shop's hours or a sign's. The answer is null where they are missing, vague or broken. */
export function createOpenCheck({ timeZone, countryCode }: Locality) {
  // For the public holidays. The library has Britain's only by nation, and most are England's.
  const address = {
    country_code: countryCode?.toLowerCase(),
    ...(countryCode === 'GB' && { state: 'England' }),
  };
  const schedules = new LRUCache<string, OpeningHours | 'broken'>({
    max: KEPT_SCHEDULES,
    memoMethod: (hours) => new OpeningHours(hours, countryCode ? ({ address } as Nominatim) : null),
  });
  const dates = new LRUCache<number, Date>({
    max: 1,
    memoMethod: (minute) =>
      asServerDate(DateTime.fromMillis(minute * MINUTE_MS, { zone: timeZone })),
  });

  return (hours: string | null, nowMs: number): boolean | null => {
    if (hours === null || BY_THE_SUN.test(hours)) return null;
    const date = dates.memo(Math.floor(nowMs / MINUTE_MS));
    try {
      const schedule = schedules.memo(hours);
      return schedule === 'broken' || schedule.getUnknown(date) ? null : schedule.getState(date);
    } catch {
      schedules.set(hours, 'broken');
      return null;
    }
  };
}
