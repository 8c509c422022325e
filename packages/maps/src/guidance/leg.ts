/** The part of one edge that a route drives: all of it, but for the first and the last. */
export interface Leg {
  edge: number;
  fromM: number;
  toM: number;
  /** With the turn at its end, and with `delayS`, which is what a crash on it adds. */
  durationS: number;
  delayS: number;
}

/** The length of the legs from one index up to another. */
export function spanM(legs: readonly Leg[], from: number, to: number): number {
  let lengthM = 0;
  for (let i = from; i < to; i++) lengthM += legs[i]!.toM - legs[i]!.fromM;
  return lengthM;
}

/** Their driving time, without what crashes add. */
export function spanS(legs: readonly Leg[], from: number, to: number): number {
  let durationS = 0;
  for (let i = from; i < to; i++) durationS += legs[i]!.durationS - legs[i]!.delayS;
  return durationS;
}

/** To a tenth, which keeps a reply short. */
export const rounded = (value: number): number => Math.round(value * 10) / 10;
