import { KPH_PER_MPH } from '@driver-alert/core';
import type { Tags } from '../../osm/elements';
import { CAR_MODES } from './access';
import { directedReaders, type Timed, type WayDirection } from './conditional';
import { LEGAL_LIMITS } from './legalLimits';

/** In km/h. `none` is a road without a limit, and null one whose limit is not known. */
export type Limit = number | 'none' | null;

const HIGHEST_LIMIT_KPH = 160;

function parseCode(code: string): Limit {
  const limit = /^[a-z]{2}:(?:zone:?)?(\d+)$/.exec(code)?.[1];
  if (limit) return parseLimit(/^(gb|uk|us)/.test(code) ? `${limit} mph` : limit);
  const legal = LEGAL_LIMITS.get(code);
  return legal ? parseLimit(legal) : null;
}

function parseLimit(text: string): Limit {
  const value = text.trim().toLowerCase();
  if (value === 'none') return 'none';
  const [, figure, unit] = /^(\d+(?:\.\d+)?)\s*(mph|km\/h|kmh|kph)?$/.exec(value) ?? [];
  if (!figure) return parseCode(value);
  const kph = Number(figure) * (unit === 'mph' ? KPH_PER_MPH : 1);
  return kph > 0 && kph <= HIGHEST_LIMIT_KPH ? kph : null;
}

const KEYS = [...CAR_MODES.map((mode) => `maxspeed:${mode}`), 'maxspeed'];
const READERS = directedReaders(KEYS, parseLimit);

/** Keys that name the law under which a road falls, and stand alone where it has no sign. */
const CODE_KEYS = ['maxspeed:type', 'source:maxspeed', 'zone:maxspeed'];

export function readMaxspeed(tags: Tags, direction: WayDirection): Timed<Limit> {
  let byLaw: Limit = null;
  for (const key of CODE_KEYS) if (tags[key]) byLaw ??= parseCode(tags[key].toLowerCase());
  return READERS[direction](tags, byLaw);
}
