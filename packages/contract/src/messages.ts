import { v5 as uuidOf } from 'uuid';
import { z } from 'zod';
import { doneSchema, type Endpoint } from './endpoint';
import {
  idParams,
  idSchema,
  pageQuery,
  pageReply,
  paragraphs,
  photoUrlSchema,
  pointSchema,
  queryNumber,
  timeSchema,
} from './fields';
import { LIMITS } from './limits';

const seqSchema = z.int32().nonnegative();

export const messageTextSchema = paragraphs()
  .min(1, 'Write a message')
  .max(LIMITS.messageLength, `Use at most ${LIMITS.messageLength} characters`);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Its place in the thread, counted from 1 in the order that the server took the messages. */
  seq: seqSchema,
  senderId: idSchema,
  text: z.string(),
  /** The item's exact pickup point, where the seller chose to send it. */
  pickup: pointSchema.nullable(),
  createdAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** A thread as one of its two sides sees it. The id of a deleted user is null. */
export const conversationSchema = z.object({
  id: idSchema,
  itemId: idSchema.nullable(),
  businessId: idSchema.nullable(),
  buyerId: idSchema.nullable(),
  ownerId: idSchema.nullable(),
  externalThreadId: z.string(),
  /** The item's title or the business's name. */
  subject: z.string(),
  photoUrl: photoUrlSchema.nullable(),
  /** Its item is sold. The two can still write, to arrange the pickup. */
  sold: z.boolean(),
  counterpartName: z.string(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timeSchema.nullable(),
  unreadCount: z.int(),
  /** How far the other side has received, and read. */
  counterpartDeliveredSeq: seqSchema,
  counterpartReadSeq: seqSchema,
  /** Closed to new messages: its subject or other side is gone, or one side blocks the other. */
  closed: z.boolean(),
  blockedByMe: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const subjectSchema = z.xor(
  [z.object({ itemId: idSchema }), z.object({ businessId: idSchema })],
  'Give either itemId or businessId',
);
export type ThreadSubject = z.infer<typeof subjectSchema>;

/** They follow from subject and buyer, so a phone with no signal can write to a new thread. */
export function threadIdsOf(subject: ThreadSubject, buyerId: string) {
  const key = 'itemId' in subject ? `item:${subject.itemId}` : `business:${subject.businessId}`;
  return { id: uuidOf(key, buyerId), externalThreadId: `${key}:${buyerId}` };
}

const conversationReply = z.object({ conversation: conversationSchema });

export const messageEndpoints = {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: "Find or start the caller's thread about an item or a business",
    access: 'user',
    body: subjectSchema,
    reply: conversationReply,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: "Page through the caller's threads, latest first",
    access: 'user',
    query: pageQuery,
    reply: pageReply.extend({ conversations: z.array(conversationSchema) }),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read a thread',
    access: 'user',
    params: idParams,
    reply: conversationReply,
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message',
    access: 'user',
    params: idParams,
    body: z.object({
      id: idSchema,
      text: messageTextSchema,
      sharePickup: z.boolean().default(false),
    }),
    reply: z.object({ message: messageSchema }),
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Read a page of messages, oldest first: the latest, or those before or after a seq',
    access: 'user',
    params: idParams,
    query: z.object({ before: queryNumber(seqSchema), after: queryNumber(seqSchema) }).partial(),
    reply: z.object({ messages: z.array(messageSchema), hasMore: z.boolean() }),
  },
  acknowledgeMessages: {
    method: 'POST',
    path: '/conversations/:id/receipts',
    summary: 'Say how far the caller has received or read a thread',
    access: 'user',
    params: idParams,
    body: z.object({ state: z.enum(['delivered', 'read']), seq: seqSchema }),
    reply: conversationReply,
  },
  listBlocks: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the users whom the caller blocks',
    access: 'user',
    reply: z.object({ users: z.array(z.object({ id: idSchema, displayName: z.string() })) }),
  },
  blockUser: {
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: 'Block a user',
    access: 'user',
    params: idParams,
    reply: doneSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Lift a block',
    access: 'user',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
