import { afterAll } from 'vitest';

/** Brings some of the server's limits within reach of a few requests, until the file ends. */
export function lowerLimits(limits, lower) {
  const real = { ...limits };
  Object.assign(limits, lower);
  afterAll(() => Object.assign(limits, real));
}
