import { METRES_PER_FOOT } from '@driver-alert/core';
import type { Tags } from '../../osm/elements';

/** A family car with its driver alone, in metres and tonnes. */
const CAR = new Map([
  ['height', 1.7],
  ['width', 1.8],
  ['length', 4.7],
  ['weight', 1.9],
  ['weightrating', 2.5],
  ['axleload', 1],
  ['occupants', 1],
]);
const LIMITS = [...CAR].map(([property, size]) => ({ key: `max${property}`, size }));
const UNITS = new Map([
  ['ft', METRES_PER_FOOT],
  ['feet', METRES_PER_FOOT],
  ['kg', 0.001],
  ['lbs', 0.000_453_6],
]);

/** Reads `12,5 m`, `40'6"` or `900 kg` as metres or tonnes; NaN for words such as `none`. */
export function parseMeasure(text = ''): number {
  const [, feet, inches = 0] = /^(\d+)'\s*(\d+)?/.exec(text) ?? [];
  if (feet) return (Number(feet) + Number(inches) / 12) * METRES_PER_FOOT;
  return parseFloat(text.replace(',', '.')) * (UNITS.get(text.replace(/[\d.,\s]/g, '')) ?? 1);
}

export const fitsCar = (tags: Tags): boolean =>
  !LIMITS.some(({ key, size }) => tags[key] !== undefined && parseMeasure(tags[key]) < size);

/** Decides a condition such as `weight>7.5`. Null where it is no comparison of that kind. */
export function comparesTrueOfCar(condition: string): boolean | null {
  const [, property = '', operator = '', text = ''] =
    /^(?:max)?(\w+)\s*([<>]=?|=)\s*(.+)/.exec(condition) ?? [];
  const size = CAR.get(property);
  if (size === undefined) return null;
  const bound = parseMeasure(text);
  return operator.includes(size === bound ? '=' : size < bound ? '<' : '>');
}
