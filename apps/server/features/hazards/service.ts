/** What other features may know of hazards, and do to them. */
import type { Hazard } from '@driver-alert/contract';
import type { Crash } from '@driver-alert/core';
import { createCache } from '../../cache';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Tx } from '../../db/writes';
import { lockHazard, lockHazards, saveHazard } from './changes';
import { hazardsById, selectActive, toHazard, votesOnActiveHazards } from './queries';
import { retractVote } from './votes';

/** For moderators, who alone may learn who reported. */
export async function findHazards(
  db: Db,
  ids: string[],
  nowMs: number,
): Promise<{ hazard: Hazard; reporterId: string | null }[]> {
  const rows = await hazardsById(db, ids);
  return rows.map((row) => ({ hazard: toHazard(row, nowMs), reporterId: row.reporterId }));
}

/** Restoring brings back none that has run out, was voted gone or was taken back. */
export async function setHazardStanding(
  tx: Tx,
  id: string,
  standing: 'visible' | 'hidden' | 'removed',
): Promise<void> {
  const row = await lockHazard(tx, id);
  if (row.state === 'withdrawn') return;
  await saveHazard(tx, row, { ...row, state: standing === 'visible' ? 'active' : 'removed' });
}

/** Takes back the user's votes, and leaves their hazards with no reporter. */
export async function forgetReporter(tx: Tx, userId: string): Promise<void> {
  const votedIds = (await votesOnActiveHazards(tx.db, userId)).map(({ hazardId }) => hazardId);
  for (const row of await lockHazards(tx, votedIds)) {
    await saveHazard(tx, row, await retractVote(tx, row, userId));
  }
  await tx.db
    .updateTable('hazards')
    .set({ reporterId: null })
    .where('reporterId', '=', userId)
    .execute();
}

/** Reads the confirmed crashes that are active now, wherever they were reported. */
export function createCrashReader({ db, bus, clock, settings }: Context): () => Promise<Crash[]> {
  const loadRows = () =>
    selectActive(db)
      .selectAll()
      .where('type', '=', 'crash')
      .where('confirmCount', '>', 0)
      .execute();
  const kept = createCache(bus, {
    maxSize: 1,
    sizeOf: () => 1,
    load: async () => new Map([['crash', await loadRows()]]),
    staleKeys: (message) =>
      message.to === 'cells' && message.event.type === 'hazardChanged'
        ? [message.event.hazard.type]
        : [],
  });

  return async () => {
    if (settings.DISABLED_HAZARD_TYPES.includes('crash')) return [];
    const nowMs = clock.now();
    return (await kept(['crash']))
      .flat()
      .filter(({ expiresAtMs }) => expiresAtMs > nowMs)
      .map(({ id, lat, lng, headingDeg, otherSightings }) => ({
        id,
        sightings: [{ lat, lng, headingDeg }, ...otherSightings],
      }));
  };
}
