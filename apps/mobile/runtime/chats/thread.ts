/** What the phone holds of one thread: a run of its latest messages, in order and with no gap. */
import type { Conversation, Message } from '@driver-alert/contract';
import { MINUTE_MS } from '@driver-alert/core';

/** Messages that follow each other this closely read as one turn. */
const TURN_GAP_MS = 5 * MINUTE_MS;

export interface Thread {
  messages: Message[];
  hasEarlier: boolean;
}

export const lastSeqOf = (thread: Thread): number => thread.messages.at(-1)?.seq ?? 0;

/** `page` has to start no later than right after the thread's end. */
export const withLater = (thread: Thread, page: Message[]): Thread => ({
  ...thread,
  messages: [...thread.messages, ...page.filter(({ seq }) => seq > lastSeqOf(thread))],
});

export const keepLatest = (thread: Thread, count: number): Thread =>
  thread.messages.length <= count
    ? thread
    : { messages: thread.messages.slice(-count), hasEarlier: true };

export const counterpartOf = ({ buyerId, ownerId }: Conversation, userId: string): string | null =>
  buyerId === userId ? ownerId : buyerId;

export function deliveryOf({ seq }: Message, conversation: Conversation) {
  if (seq <= conversation.counterpartReadSeq) return 'read';
  return seq <= conversation.counterpartDeliveredSeq ? 'delivered' : 'sent';
}

/** Whether the time and the delivery state under `next` speak for `message` too. */
export const isSameTurn = (message: Message, next: Message, conversation: Conversation): boolean =>
  message.senderId === next.senderId &&
  Date.parse(next.createdAt) - Date.parse(message.createdAt) < TURN_GAP_MS &&
  deliveryOf(message, conversation) === deliveryOf(next, conversation);
