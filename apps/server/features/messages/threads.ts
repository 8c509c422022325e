/** A thread as each of its two sides sees it. */
import type { Conversation, Message } from '@driver-alert/contract';
import { toIsoTime } from '@driver-alert/core';
import type { InferResult, Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { publicName } from '../accounts/service';

type MessageRow = Selectable<Tables['messages']>;

export const toMessage = ({ createdAtMs, ...row }: MessageRow): Message => ({
  ...row,
  createdAt: toIsoTime(createdAtMs),
});

/** One row for each side of each thread. */
export const selectSides = (db: Db) =>
  db
    .selectFrom('conversationSides as me')
    .innerJoin('conversations', 'conversations.id', 'me.conversationId')
    .leftJoin('conversationSides as other', (join) =>
      join
        .onRef('other.conversationId', '=', 'me.conversationId')
        .onRef('other.userId', '=', 'me.counterpartId'),
    )
    .leftJoin('users as counterpart', 'counterpart.id', 'me.counterpartId')
    .leftJoin('items', 'items.id', 'conversations.itemId')
    .leftJoin('businesses', 'businesses.id', 'conversations.businessId')
    // Not by `lastSeq`, whose message may have gone with its sender's account.
    .leftJoin('messages as last', (join) =>
      join.on('last.id', '=', (eb) =>
        eb
          .selectFrom('messages')
          .select('messages.id')
          .whereRef('messages.conversationId', '=', 'conversations.id')
          .orderBy('messages.seq', 'desc')
          .limit(1),
      ),
    )
    .selectAll('conversations')
    .select(['me.userId', 'me.counterpartId', 'me.deliveredSeq', 'me.readSeq', 'me.mailDueAtMs'])
    .select(['other.deliveredSeq as otherDeliveredSeq', 'other.readSeq as otherReadSeq'])
    .select(['counterpart.displayName', 'counterpart.standing as counterpartStanding'])
    .select(['items.title', 'items.photoUrls', 'items.sold', 'items.standing as itemStanding'])
    .select(['businesses.name', 'businesses.photoUrl', 'businesses.standing as businessStanding'])
    .select(['last.id as messageId', 'last.seq', 'last.senderId', 'last.createdAtMs'])
    .select(['last.text', 'last.pickup'])
    .select((eb) => {
      const block = (from: 'me.userId' | 'me.counterpartId', to: typeof from) =>
        eb
          .selectFrom('blocks')
          .select('blockedId')
          .whereRef('blocks.userId', '=', from)
          .whereRef('blockedId', '=', to);
      return [
        eb
          .selectFrom('messages')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('messages.conversationId', '=', 'conversations.id')
          .whereRef('messages.seq', '>', 'me.readSeq')
          .whereRef('messages.senderId', '<>', 'me.userId')
          .as('unreadCount'),
        block('me.userId', 'me.counterpartId').as('myBlock'),
        block('me.counterpartId', 'me.userId').as('theirBlock'),
      ];
    });

type SidesQuery = ReturnType<typeof selectSides>;
type Side = InferResult<SidesQuery>[number];

export const isBlocked = (side: Side): boolean => (side.myBlock ?? side.theirBlock) !== null;

/** Its subject or its other side is deleted, or a moderator has put a stop to one. */
export function hasEnded(side: Side): boolean {
  const subjectStanding = side.itemStanding ?? side.businessStanding ?? 'removed';
  return subjectStanding === 'removed' || side.counterpartStanding !== 'visible';
}

/** What a moderator has taken down shows to its owner alone. */
function photoOf(side: Side): string | null {
  const isShown = (side.itemStanding ?? side.businessStanding) === 'visible';
  return isShown || side.userId === side.ownerId ? (side.photoUrls?.[0] ?? side.photoUrl) : null;
}

function lastMessageOf(side: Side): Message | null {
  const { id: conversationId, messageId: id, seq, senderId, text, pickup, createdAtMs } = side;
  const row = { id, conversationId, seq, senderId, text, pickup, createdAtMs };
  return id === null ? null : toMessage(row as MessageRow);
}

export const toConversation = (side: Side): Conversation => ({
  id: side.id,
  itemId: side.itemId,
  businessId: side.businessId,
  buyerId: side.buyerId,
  ownerId: side.ownerId,
  externalThreadId: side.externalThreadId,
  subject: side.title ?? side.name ?? side.formerSubject ?? 'Deleted listing',
  photoUrl: photoOf(side),
  sold: side.sold ?? false,
  counterpartName: side.counterpartId === null ? 'Deleted user' : publicName(side.displayName),
  lastMessage: lastMessageOf(side),
  lastMessageAt: side.lastMessageAtMs === null ? null : toIsoTime(side.lastMessageAtMs),
  unreadCount: side.unreadCount ?? 0,
  counterpartDeliveredSeq: side.otherDeliveredSeq ?? 0,
  counterpartReadSeq: side.otherReadSeq ?? 0,
  closed: hasEnded(side) || isBlocked(side),
  blockedByMe: side.myBlock !== null,
});

export const bothSidesOf = (db: Db, conversationId: string): SidesQuery =>
  selectSides(db).where('me.conversationId', '=', conversationId);

/** To anyone but its two sides, moderators included, a thread does not exist. */
const noSuchThread = () => new Refusal('not_found', 'There is no such conversation.');

export const getSide = (db: Db, userId: string, conversationId: string): Promise<Side> =>
  bothSidesOf(db, conversationId)
    .where('me.userId', '=', userId)
    .executeTakeFirstOrThrow(noSuchThread);

export const getThread = async (db: Db, userId: string, conversationId: string) =>
  toConversation(await getSide(db, userId, conversationId));

/** Tells these sides how their threads now stand. Nobody hears of a thread with no message yet. */
export async function announceThreads({ publish }: Tx, query: SidesQuery): Promise<Side[]> {
  const sides = await query.where('lastSeq', '>', 0).execute();
  for (const side of sides) {
    const event = { type: 'conversationChanged', conversation: toConversation(side) } as const;
    publish({ to: 'user', userId: side.userId, event });
  }
  return sides;
}

/** Tells both sides, and gives the thread as one of them sees it. */
export async function announceThread(tx: Tx, conversationId: string, viewerId: string) {
  const sides = await announceThreads(tx, bothSidesOf(tx.db, conversationId));
  const side = sides.find(({ userId }) => userId === viewerId);
  if (!side) throw noSuchThread();
  return toConversation(side);
}
