/** What other features may know of hazards, and do to them. */
import type { Standing } from '@driver-alert/contract';
import type { Crash } from '@driver-alert/core';
import { createCache } from '../../cache';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Tx, UserTx } from '../../db/writes';
import { lockHazard, lockHazards, saveHazard } from './changes';
import { activeHazardIdsVotedOn, hazardsById, selectActive, toHazard } from './queries';
import { retractVote } from './votes';

/** For moderators, who alone may learn who reported. */
export async function findHazard(db: Db, id: string, nowMs: number) {
  const [row] = await hazardsById(db, [id]);
  return row && { hazard: toHazard(row, nowMs), reporterId: row.reporterId };
}

/** Restoring brings back none that has run out, was voted gone or was taken back. */
export async function setHazardStanding(tx: Tx, id: string, standing: Standing): Promise<void> {
  const row = await lockHazard(tx, id);
  if (row.state === 'withdrawn') return;
  await saveHazard(tx, row, { ...row, state: standing === 'visible' ? 'active' : 'removed' });
}

/** Before an account is deleted: its votes no longer count on the hazards that are still active. */
export async function withdrawVotes(tx: UserTx): Promise<void> {
  for (const row of await lockHazards(tx, await activeHazardIdsVotedOn(tx.db, tx.user.id))) {
    await saveHazard(tx, row, await retractVote(tx, row));
  }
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
