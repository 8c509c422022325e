import type { RouteStep } from '@driver-alert/core';

const ORDINALS = ['1st', '2nd', '3rd'];

/** A highway's exit has a number on its sign. A roundabout's is counted. */
export function exitLabel({ exitNumber, roundabout }: RouteStep): string | undefined {
  if (roundabout) return `${ORDINALS[roundabout.exit - 1] ?? `${roundabout.exit}th`} exit`;
  return exitNumber && `Exit ${exitNumber}`;
}
