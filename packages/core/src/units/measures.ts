import { numberFormat } from './formats';

export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;
export const KPH_PER_MPS = 3.6;
export const KPH_PER_MPH = METRES_PER_MILE / 1000;

export const SPEED_UNIT: Record<Units, string> = { metric: 'km/h', imperial: 'mph' };

export const speedInUnits = (kph: number, units: Units): number =>
  Math.round(units === 'metric' ? kph : kph / KPH_PER_MPH);

const SCALES = {
  metric: {
    small: { metres: 1, symbol: 'm', one: 'meter', many: 'meters' },
    large: { metres: 1000, symbol: 'km', one: 'kilometer', many: 'kilometers' },
  },
  imperial: {
    small: { metres: METRES_PER_FOOT, symbol: 'ft', one: 'foot', many: 'feet' },
    large: { metres: METRES_PER_MILE, symbol: 'mi', one: 'mile', many: 'miles' },
  },
};

/** Rounds to what can be taken in at a glance: 80 m, 450 m, 1.2 km, 14 km. */
function roundDistance(distanceM: number, units: Units) {
  const { small, large } = SCALES[units];
  const inSmall = distanceM / small.metres;
  const step = inSmall < 300 ? 10 : 50;
  const rounded = Math.round(inSmall / step) * step;
  if (rounded < 1000) return { value: rounded, unit: small };
  const inLarge = distanceM / large.metres;
  return { value: inLarge < 10 ? Math.round(inLarge * 10) / 10 : Math.round(inLarge), unit: large };
}

export function formatDistance(distanceM: number, units: Units, locale: string): string {
  const { value, unit } = roundDistance(distanceM, units);
  return `${numberFormat(locale).format(value)} ${unit.symbol}`;
}

/** The voice speaks English, so its numbers are English whatever the locale. */
export function speakDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  return `${value} ${value === 1 ? unit.one : unit.many}`;
}
