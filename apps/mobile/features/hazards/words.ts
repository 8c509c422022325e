import type { Hazard } from '@driver-alert/contract';
import { DAY_MS, formatDuration, HOUR_MS, SECOND_MS } from '@driver-alert/core';

export function describeExpiry({ expiresAt }: Hazard, nowMs: number): string {
  const leftMs = Date.parse(expiresAt) - nowMs;
  if (leftMs >= 2 * DAY_MS) return `Expires in ${Math.round(leftMs / DAY_MS)} days`;
  const shownMs = leftMs >= 6 * HOUR_MS ? Math.round(leftMs / HOUR_MS) * HOUR_MS : leftMs;
  return `Expires in ${formatDuration(shownMs / SECOND_MS)}`;
}

export const describeConfirms = ({ confirmCount }: Hazard): string =>
  confirmCount === 0 ? 'Not confirmed yet' : `Confirmed by ${confirmCount}`;
