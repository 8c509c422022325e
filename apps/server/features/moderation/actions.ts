import type { ModerationAction, ParsedRequest, Standing } from '@driver-alert/contract';
import type { Tx, UserTx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { adjustTrust } from '../accounts/service';
import { sendNotice } from '../inbox/service';
import { findTarget, lockCase, type CaseRow } from './cases';
import { TARGET_KINDS } from './targets';

const STANDING_AFTER: Partial<Record<ModerationAction, Standing>> = {
  hide: 'hidden',
  remove: 'removed',
  restore: 'visible',
};

const SUSPENSION = "Your listings are off the map, and you can't report, list or send messages.";

/** Trust goes with the standing, so a restore gives back what the removal took. */
const OUTCOMES: Record<Standing, { trust: number; verb: string; meaning: string }> = {
  visible: { trust: 0, verb: 'restored', meaning: 'Others can see it again.' },
  hidden: { trust: 0, verb: 'hidden', meaning: 'It is off the map until a moderator restores it.' },
  removed: { trust: -5, verb: 'removed', meaning: 'A moderator has taken it off the map.' },
};

async function changeStanding(tx: Tx, before: CaseRow, standing: Standing, note: string) {
  const target = await findTarget(tx.db, before, tx.nowMs);
  if (!target) return;
  const { ownerId, name } = target;
  const { targetType, targetId } = before;
  if (ownerId !== null) await tx.lock(`user:${ownerId}`);
  await TARGET_KINDS[targetType].setStanding(tx, targetId, standing);
  if (ownerId === null) return;

  const { trust, verb, meaning } = OUTCOMES[standing];
  await adjustTrust(tx, ownerId, trust - OUTCOMES[before.standing].trust);
  const isSuspension = targetType === 'user' && standing !== 'visible';
  const body = `${isSuspension ? SUSPENSION : meaning}\n${note}`.trim();
  await sendNotice(tx, ownerId, { title: `${name} was ${verb}`, body, targetType });
}

/** Any action settles the flags that stand on its target. A thing need not have been flagged. */
export async function moderate(
  tx: UserTx,
  { id, action, note, ...target }: ParsedRequest<'moderate'>['body'],
): Promise<CaseRow> {
  const { db } = tx;
  const before = await lockCase(tx, target);
  const caseId = before.id;
  const earlier = await db
    .selectFrom('moderationActions')
    .select('caseId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.caseId === caseId) return before;
  if (earlier) throw new Refusal('conflict', 'Another action has this id.');

  const standing = STANDING_AFTER[action] ?? before.standing;
  if (standing !== before.standing) await changeStanding(tx, before, standing, note);

  // The record keeps its order, also where the clocks of two servers differ.
  const decidedAtMs = Math.max(tx.nowMs, (before.decidedAtMs ?? 0) + 1);
  const decision = { standing, decidedAtMs, openedAtMs: null };
  await db
    .insertInto('moderationActions')
    .values({ id, caseId, moderatorId: tx.user.id, action, note, createdAtMs: decidedAtMs })
    .execute();
  await db.updateTable('flags').set({ resolved: true }).where('caseId', '=', caseId).execute();
  await db.updateTable('cases').set(decision).where('id', '=', caseId).execute();
  return { ...before, ...decision };
}
