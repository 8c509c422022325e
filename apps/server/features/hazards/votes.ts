import type { Hazard } from '@driver-alert/contract';
import { withVote, type HazardVote } from '@driver-alert/core';
import type { UserTx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { refuseSuspended } from '../accounts/service';
import { lockHazard, saveHazard } from './changes';
import { stateAt, toHazard, type HazardRow } from './queries';

export async function voteOf(tx: UserTx, hazardId: string) {
  const row = await tx.db
    .selectFrom('votes')
    .select('vote')
    .where((eb) => eb.and({ hazardId, userId: tx.user.id }))
    .executeTakeFirst();
  return row?.vote;
}

/** Returns the hazard as it is to be saved. So does `retractVote`. */
export async function castVote(tx: UserTx, hazard: HazardRow, vote: HazardVote) {
  const row = { hazardId: hazard.id, userId: tx.user.id, vote, createdAtMs: tx.nowMs };
  await tx.db.insertInto('votes').values(row).execute();
  return withVote(hazard, vote);
}

export async function retractVote(tx: UserTx, hazard: HazardRow) {
  const cast = await tx.db
    .deleteFrom('votes')
    .where((eb) => eb.and({ hazardId: hazard.id, userId: tx.user.id }))
    .returning('vote')
    .executeTakeFirst();
  return cast ? withVote(hazard, cast.vote, -1) : hazard;
}

export async function voteOnHazard(
  tx: UserTx,
  hazardId: string,
  vote: HazardVote,
): Promise<Hazard> {
  const hazard = await lockHazard(tx, hazardId);
  const earlier = await voteOf(tx, hazardId);
  if (earlier === vote) return toHazard(hazard, tx.nowMs);
  refuseSuspended(tx.user);
  if (earlier) throw new Refusal('already_voted', 'You have already voted on this report.');
  if (hazard.reporterId === tx.user.id) {
    throw new Refusal('own_report', "You can't vote on your own report.");
  }
  if (stateAt(hazard, tx.nowMs) !== 'active') {
    throw new Refusal('hazard_ended', 'This report has ended.');
  }
  return saveHazard(tx, hazard, await castVote(tx, hazard, vote));
}
