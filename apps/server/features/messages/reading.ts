import type { ApiReply, Conversation, ParsedRequest } from '@driver-alert/contract';
import type { Db } from '../../db/database';
import type { UserTx } from '../../db/writes';
import { PER_REPLY } from '../../limits';
import { pageOf, readCursor } from '../../paging';
import { readNoticeOfThread } from '../inbox/service';
import { announceThread, getSide, selectSides, toConversation, toMessage } from './threads';
import { UNREAD_MAIL_DELAY_MS } from './unreadMail';

export async function listThreads(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<ApiReply<'listConversations'>> {
  // The page is chosen first, so that only its threads are joined with all that they show.
  let latest = db
    .selectFrom('conversationSides')
    .innerJoin('conversations', 'id', 'conversationId')
    .select('id')
    .where('userId', '=', userId)
    .where('lastSeq', '>', 0)
    .orderBy('lastMessageAtMs', 'desc')
    .orderBy('id', 'desc')
    .limit(PER_REPLY.conversations + 1);
  if (cursor !== undefined) {
    const { rank, id } = readCursor(cursor);
    latest = latest.where((eb) =>
      eb(eb.refTuple('lastMessageAtMs', 'id'), '<', eb.tuple(rank, id)),
    );
  }
  const sides = await selectSides(db)
    .where('me.conversationId', 'in', latest)
    .where('me.userId', '=', userId)
    .orderBy('lastMessageAtMs', 'desc')
    .orderBy('conversations.id', 'desc')
    .execute();
  const { page, nextCursor } = pageOf(sides, PER_REPLY.conversations, (side) => ({
    rank: side.lastMessageAtMs ?? 0,
    id: side.id,
  }));
  return { conversations: page.map(toConversation), nextCursor };
}

/** `hasMore` looks the way that the caller is paging: forward with `after`, and else back. */
export async function listMessages(
  db: Db,
  userId: string,
  conversationId: string,
  { before, after }: ParsedRequest<'listMessages'>['query'],
): Promise<ApiReply<'listMessages'>> {
  await getSide(db, userId, conversationId);
  const isForward = after !== undefined;
  let query = db.selectFrom('messages').selectAll().where('conversationId', '=', conversationId);
  if (before !== undefined) query = query.where('seq', '<', before);
  if (isForward) query = query.where('seq', '>', after);
  const rows = await query
    .orderBy('seq', isForward ? 'asc' : 'desc')
    .limit(PER_REPLY.messages + 1)
    .execute();
  const page = rows.slice(0, PER_REPLY.messages).map(toMessage);
  return { messages: isForward ? page : page.reverse(), hasMore: rows.length > page.length };
}

/** Receipts only ever move forward, so they may come late or twice. */
export async function acknowledge(
  tx: UserTx,
  conversationId: string,
  receipt: ParsedRequest<'acknowledgeMessages'>['body'],
): Promise<Conversation> {
  const userId = tx.user.id;
  await tx.lock(`conversation:${conversationId}`);
  const side = await getSide(tx.db, userId, conversationId);
  const seq = Math.min(receipt.seq, side.lastSeq);
  const deliveredSeq = Math.max(side.deliveredSeq, seq);
  const readSeq = Math.max(side.readSeq, receipt.state === 'read' ? seq : 0);
  if (deliveredSeq === side.deliveredSeq && readSeq === side.readSeq) return toConversation(side);

  const firstUnread = await tx.db
    .selectFrom('messages')
    .select('createdAtMs')
    .where('conversationId', '=', conversationId)
    .where('seq', '>', readSeq)
    .where('senderId', '<>', userId)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  if (!firstUnread) await readNoticeOfThread(tx, userId, conversationId);
  const isMailOwed = firstUnread && side.mailDueAtMs !== null;
  const mailDueAtMs = isMailOwed ? firstUnread.createdAtMs + UNREAD_MAIL_DELAY_MS : null;

  await tx.db
    .updateTable('conversationSides')
    .set({ deliveredSeq, readSeq, mailDueAtMs })
    .where((eb) => eb.and({ conversationId, userId }))
    .execute();
  return announceThread(tx, conversationId, userId);
}
