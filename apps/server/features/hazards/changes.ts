/** Every change to a hazard locks its place, reads it, and saves it here. */
import type { Hazard } from '@driver-alert/contract';
import { hazardExpiryMs, trustEarned } from '@driver-alert/core';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { adjustTrust } from '../accounts/service';
import { hazardsById, stateAt, toHazard, type HazardRow } from './queries';

/** A place and not a hazard, because two first reports of one thing have no row to lock. */
export const lockPlaces = (tx: Tx, places: Pick<HazardRow, 'type' | 'cell'>[]) =>
  tx.lock(...places.map(({ type, cell }) => `hazards:${type}:${cell}`));

export async function lockHazards(tx: Tx, ids: string[]): Promise<HazardRow[]> {
  await lockPlaces(tx, await hazardsById(tx.db, ids));
  return hazardsById(tx.db, ids);
}

export async function lockHazard(tx: Tx, id: string): Promise<HazardRow> {
  const [row] = await lockHazards(tx, [id]);
  if (!row) throw new Refusal('not_found', 'There is no such report.');
  return row;
}

function announce(tx: Tx, row: HazardRow): Hazard {
  const hazard = toHazard(row, tx.nowMs);
  tx.publish({ to: 'cells', cells: [row.cell], event: { type: 'hazardChanged', hazard } });
  return hazard;
}

export async function insertHazard(tx: Tx, row: HazardRow): Promise<Hazard> {
  const otherSightings = JSON.stringify(row.otherSightings);
  await tx.db
    .insertInto('hazards')
    .values({ ...row, otherSightings })
    .execute();
  return announce(tx, row);
}

/** Stores a change with all that follows from it: the expiry, the state and the reporter's trust. */
export async function saveHazard(tx: Tx, before: HazardRow, after: HazardRow): Promise<Hazard> {
  const changes = {
    confirmCount: after.confirmCount,
    goneCount: after.goneCount,
    expiresAtMs: hazardExpiryMs(after),
    state: stateAt(after, tx.nowMs),
    revision: before.revision + 1,
  };
  await tx.db
    .updateTable('hazards')
    .set({ ...changes, otherSightings: JSON.stringify(after.otherSightings) })
    .where('id', '=', before.id)
    .execute();
  await adjustTrust(tx, before.reporterId, trustEarned(after) - trustEarned(before));
  return announce(tx, { ...after, ...changes });
}
