import type { Message, ParsedRequest } from '@driver-alert/contract';
import type { Tx, UserTx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { refuseSuspended } from '../accounts/service';
import { sendNotice } from '../inbox/service';
import { findItem } from '../items/service';
import { blockedRefusal } from './blocks';
import { announceThread, getSide, hasEnded, isBlocked, toMessage } from './threads';
import { scheduleUnreadMail } from './unreadMail';

async function pickupOf({ db, user }: UserTx, itemId: string | null) {
  const found = itemId === null ? undefined : await findItem(db, itemId);
  if (found?.item.sellerId === user.id) return found.pickup;
  throw new Refusal('forbidden', "Only an item's seller can send its pickup point.");
}

/** The sender hears too, for their other phones. */
async function deliver(tx: Tx, message: Message, recipientId: string): Promise<void> {
  for (const userId of [recipientId, message.senderId]) {
    tx.publish({ to: 'user', userId, event: { type: 'messageAdded', message } });
  }
  const thread = await announceThread(tx, message.conversationId, recipientId);
  const title = `${thread.counterpartName} · ${thread.subject}`;
  await sendNotice(tx, recipientId, { title, body: message.text, targetType: null }, message);
  if (thread.unreadCount === 1) await scheduleUnreadMail(tx, recipientId, thread.id);
}

export async function sendMessage(
  tx: UserTx,
  conversationId: string,
  { id, text, sharePickup }: ParsedRequest<'sendMessage'>['body'],
): Promise<Message> {
  const { db, nowMs } = tx;
  const senderId = tx.user.id;
  // Held until the commit, so a reader who sees a seq can already see every lower one.
  await tx.lock(`conversation:${conversationId}`);
  const side = await getSide(db, senderId, conversationId);

  const sent = await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (sent?.senderId === senderId && sent.conversationId === conversationId) return toMessage(sent);
  if (sent) throw new Refusal('conflict', 'Another message has this id.');

  refuseSuspended(tx.user);
  if (side.counterpartId === null || hasEnded(side)) {
    throw new Refusal('conversation_closed', 'This conversation is closed to new messages.');
  }
  if (isBlocked(side)) throw blockedRefusal();

  const pickup = sharePickup ? await pickupOf(tx, side.itemId) : null;
  const seq = side.lastSeq + 1;
  // Times keep the order of the thread, also where the clocks of two servers differ.
  const createdAtMs = Math.max(nowMs, side.lastMessageAtMs ?? 0);
  const row = { id, conversationId, seq, senderId, text, createdAtMs };
  await db
    .insertInto('messages')
    .values({ ...row, pickup: pickup && JSON.stringify(pickup) })
    .execute();
  await db
    .updateTable('conversations')
    .set({ lastSeq: seq, lastMessageAtMs: createdAtMs })
    .where('id', '=', conversationId)
    .execute();

  const message = toMessage({ ...row, pickup });
  await deliver(tx, message, side.counterpartId);
  return message;
}
