import { HOUR_MS, MINUTE_MS } from '../units';
import type { VoteCounts } from './life';

/** An older report is dropped by the phone's outbox, and refused by the server. */
export const MAX_REPORT_AGE_MS = 15 * MINUTE_MS;

/** Duplicates count, and so do reports that were taken back. */
export const REPORT_ALLOWANCE = { reports: 10, withinMs: HOUR_MS };

/** Where both times are by the same clock, it does not matter how wrong that clock is. */
export const reportAgeMs = (createdAtMs: number, sentAtMs: number): number =>
  Math.max(0, sentAtMs - createdAtMs);

/** A hazard that another driver has confirmed is no longer its reporter's to take back. */
export const canUndoReport = (report: { merged: boolean }, hazard: VoteCounts): boolean =>
  report.merged || hazard.confirmCount === 0;
