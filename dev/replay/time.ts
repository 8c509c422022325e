import { DateTime } from 'luxon';

/** ISO 8601 in any of its spellings, also with a space for the T. With no zone it is UTC. */
export const readTimeMs = (text: string): number =>
  DateTime.fromISO(text.trim().replace(' ', 'T'), { zone: 'utc' }).toMillis();
