import { isOpenAt, trackingEndsAtMs } from '@driver-alert/core';
import type { Context } from '../../context';
import { findBusinessOf, isTracking, saveBusiness, type BusinessRow } from './rows';

export const NOT_TRACKING = { trackingStartedAtMs: null, trackingEndsAtMs: null };

/**
 * Starts tracking, or goes on with it under hours that may have changed. Outside the hours it
 * counts from the first start, so that no repeat or edit can drag it out.
 */
export function keepTracking(row: BusinessRow, nowMs: number) {
  const goesOn = isTracking(row, nowMs) && !isOpenAt(row, nowMs);
  const startMs = (goesOn ? row.trackingStartedAtMs : null) ?? nowMs;
  return { trackingStartedAtMs: startMs, trackingEndsAtMs: trackingEndsAtMs(row, startMs) };
}

export async function announceEndedTracking({ db, clock, write }: Context): Promise<void> {
  const ended = db.selectFrom('businesses').where('trackingEndsAtMs', '<=', clock.now());
  for (const { ownerId } of await ended.select('ownerId').execute()) {
    await write(async (tx) => {
      await tx.lock(`user:${ownerId}`);
      const row = await findBusinessOf(tx.db, ownerId);
      if (row && !isTracking(row, tx.nowMs)) await saveBusiness(tx, { ...row, ...NOT_TRACKING });
    });
  }
}
