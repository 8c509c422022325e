import type { Hazard } from '@driver-alert/contract';
import { withVote, type HazardVote } from '@driver-alert/core';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { refuseSuspended } from '../accounts/service';
import { lockHazard, saveHazard } from './changes';
import { stateAt, toHazard, type HazardRow } from './queries';

export async function voteOf(tx: Tx, hazardId: string, userId: string) {
  const row = await tx.db
    .selectFrom('votes')
    .select('vote')
    .where((eb) => eb.and({ hazardId, userId }))
    .executeTakeFirst();
  return row?.vote;
}

/** Returns the hazard as it is to be saved. So does `retractVote`. */
export async function castVote(tx: Tx, hazard: HazardRow, userId: string, vote: HazardVote) {
  const row = { hazardId: hazard.id, userId, vote, createdAtMs: tx.nowMs };
  await tx.db.insertInto('votes').values(row).execute();
  return withVote(hazard, vote);
}

export async function retractVote(tx: Tx, hazard: HazardRow, userId: string) {
  const cast = await tx.db
    .deleteFrom('votes')
    .where((eb) => eb.and({ hazardId: hazard.id, userId }))
    .returning('vote')
    .executeTakeFirst();
  return cast ? withVote(hazard, cast.vote, -1) : hazard;
}

export async function voteOnHazard(
  tx: Tx,
  userId: string,
  hazardId: string,
  vote: HazardVote,
): Promise<Hazard> {
  await refuseSuspended(tx, userId);
  const hazard = await lockHazard(tx, hazardId);
  const earlier = await voteOf(tx, hazardId, userId);
  if (earlier === vote) return toHazard(hazard, tx.nowMs);
  if (earlier) throw new Refusal('already_voted', 'You have already voted on this report.');
  if (hazard.reporterId === userId) {
    throw new Refusal('own_report', "You can't vote on your own report.");
  }
  if (stateAt(hazard, tx.nowMs) !== 'active') {
    throw new Refusal('hazard_ended', 'This report has ended.');
  }
  return saveHazard(tx, hazard, await castVote(tx, hazard, userId, vote));
}
