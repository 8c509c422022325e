/** What the phone holds of one thread: a run of its latest messages, in order and with no gap. */
import type { Conversation, Message } from '@driver-alert/contract';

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
