/** Making a format costs far more than using one, and `toLocaleString` makes one at each call. */
import { memoize } from '@formatjs/fast-memoize';

export const numberFormat = memoize(
  (locale: string, options?: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

/** Always for UTC: a format keeps the zone that it was made in, and a driver may leave that zone. */
export const utcFormat = memoize(
  (locale: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
);
