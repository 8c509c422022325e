import { Duration } from 'luxon';
import type { Tags } from '../../osm/elements';

/** A ferry's crossing time: `MM`, `HH:MM`, `HH:MM:SS` or ISO 8601. Null where it has none. */
export function readDurationS({ duration = '' }: Tags): number | null {
  const parts = duration.split(':').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = parts.length === 1 ? [0, ...parts] : parts;
  const durationS = duration.startsWith('P')
    ? Duration.fromISO(duration).as('seconds')
    : (hours * 60 + minutes) * 60 + seconds;
  return durationS > 0 ? durationS : null;
}
