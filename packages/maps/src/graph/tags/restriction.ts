import type { Tags } from '../../osm/elements';
import { CAR_MODES } from './access';
import { timedReader, type Timed } from './conditional';

/** `no` bans the relation's path, and `only` bans leaving it. */
export type RestrictionKind = 'no' | 'only' | 'none';

const KEYS = [...CAR_MODES.map((mode) => `restriction:${mode}`), 'restriction'];

const readKind = timedReader<RestrictionKind>(KEYS, (text) => {
  if (text === 'none' || text.endsWith('_on_red')) return 'none';
  return (['no', 'only'] as const).find((kind) => text.startsWith(`${kind}_`));
});

/** The older way to time a ban: `day_on=Monday`, `day_off=Friday`, `hour_on=7`, `hour_off=9:30`. */
function readOnAndOff({ day_on, day_off, hour_on, hour_off }: Tags): string {
  const time = (hour = '') => (hour.includes(':') ? hour : `${hour}:00`);
  const days = day_on && day_off && `${day_on.slice(0, 2)}-${day_off.slice(0, 2)}`;
  const ends = hour_off?.split(';');
  const hours = ends && hour_on?.split(';').map((start, i) => `${time(start)}-${time(ends[i])}`);
  return [days, hours?.join(',')].filter(Boolean).join(' ');
}

/** Null for a relation that is no turn restriction, or never binds a car. */
export function readRestriction(tags: Tags): Timed<RestrictionKind> | null {
  if (!KEYS.includes(tags.type ?? '')) return null;
  if (tags.except?.split(/[;,]/).some((mode) => CAR_MODES.includes(mode.trim()))) return null;
  const kind = readKind(tags, 'none');
  if (kind.usual === 'none') {
    return kind.exceptions.some(({ value }) => value !== 'none') ? kind : null;
  }
  const hours = readOnAndOff(tags);
  return hours ? { usual: 'none', exceptions: [{ value: kind.usual, conditions: [hours] }] } : kind;
}
