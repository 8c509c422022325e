import type { Message, ParsedRequest } from '@driver-alert/contract';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { refuseSuspended } from '../accounts/service';
import { sendNotice } from '../inbox/service';
import { findItem } from '../items/service';
import { blockedRefusal } from './blocks';
import { announceThreads, bothSidesOf, getSide, hasEnded, isBlocked, toMessage } from './threads';
import { scheduleUnreadMail } from './unreadMail';

async function pickupOf({ db }: Tx, sellerId: string, itemId: string | null) {
  const found = itemId === null ? undefined : await findItem(db, itemId);
  if (found?.item.sellerId === sellerId) return found.pickup;
  throw new Refusal('forbidden', "Only an item's seller can send its pickup point.");
}

/** The sender hears too, for their other phones. */
async function deliver(tx: Tx, message: Message, recipientId: string): Promise<void> {
  for (const userId of [recipientId, message.senderId]) {
    tx.publish({ to: 'user', userId, event: { type: 'messageAdded', message } });
  }
  const threads = await announceThreads(tx, bothSidesOf(tx.db, message.conversationId));
  for (const { conversation } of threads.filter(({ userId }) => userId === recipientId)) {
    const title = `${conversation.counterpartName} · ${conversation.subject}`;
    await sendNotice(tx, recipientId, { title, body: message.text }, message);
    if (conversation.unreadCount === 1) await scheduleUnreadMail(tx, recipientId, conversation.id);
  }
}

export async function sendMessage(
  tx: Tx,
  senderId: string,
  conversationId: string,
  { id, text, sharePickup }: ParsedRequest<'sendMessage'>['body'],
): Promise<Message> {
  const { db, nowMs } = tx;
  // Held until the commit, so a reader who sees a seq can already see every lower one.
  await tx.lock(`conversation:${conversationId}`);
  const side = await getSide(db, senderId, conversationId);

  const sent = await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (sent?.senderId === senderId && sent.conversationId === conversationId) return toMessage(sent);
  if (sent) throw new Refusal('conflict', 'Another message has this id.');

  await refuseSuspended(tx, senderId);
  if (side.counterpartId === null || hasEnded(side)) {
    throw new Refusal('conversation_closed', 'This conversation is closed to new messages.');
  }
  if (isBlocked(side)) throw blockedRefusal();

  const pickup = sharePickup ? await pickupOf(tx, senderId, side.itemId) : null;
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
