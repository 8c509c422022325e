import type { Message } from '@driver-alert/contract';
import { noop } from '@tanstack/react-query';
import type { Connected } from '../account';
import { keepLatest, lastSeqOf, withLater, type Thread } from './thread';

/** What stays readable offline. */
const KEPT_THREADS = 20;
const KEPT_MESSAGES = 50;

/** Keeps each thread that the user has opened whole, whichever way its messages arrive. */
export function createThreads({ api, stored, events, outbox }: Connected) {
  const store = stored<Record<string, Thread>>('threads', 1, {});
  const held = (id: string) => store.getState()[id];
  const others = (id: string) => Object.entries(store.getState()).filter(([key]) => key !== id);

  function put(id: string, thread: Thread) {
    store.setState(
      Object.fromEntries([...others(id), [id, thread] as const].slice(-KEPT_THREADS)),
      true,
    );
  }

  /** Fetches all that came after the last message held. */
  async function catchUp(id: string): Promise<void> {
    const before = held(id);
    const query = before ? { after: lastSeqOf(before) } : {};
    const { messages, hasMore } = await api('listMessages', { params: { id }, query });
    const thread = held(id);
    // A page fits only the thread that it was asked for.
    if (!thread !== !before) return catchUp(id);
    put(id, thread ? withLater(thread, messages) : { messages, hasEarlier: hasMore });
    // A first page is followed up too: a push that came meanwhile had no thread to join.
    if (hasMore || !thread) return catchUp(id);
  }

  async function loadEarlier(id: string): Promise<void> {
    const before = held(id)?.messages[0]?.seq;
    const { messages, hasMore } = await api('listMessages', { params: { id }, query: { before } });
    const thread = held(id);
    if (thread && thread.messages[0]?.seq === before) {
      put(id, { messages: [...messages, ...thread.messages], hasEarlier: hasMore });
    }
  }

  function receive({ message }: { message: Message }) {
    const id = message.conversationId;
    const thread = held(id);
    if (!thread) return;
    if (message.seq <= lastSeqOf(thread) + 1) put(id, withLater(thread, [message]));
    // If this fails, the thread is caught up when it is opened or the socket is back.
    else catchUp(id).catch(noop);
  }

  events.on('messageAdded', receive);
  outbox.onSent('sendMessage', receive);

  return {
    store,
    catchUp,
    loadEarlier,
    trim(id: string) {
      const thread = held(id);
      if (thread) put(id, keepLatest(thread, KEPT_MESSAGES));
    },
    forget: (id: string) => store.setState(Object.fromEntries(others(id)), true),
  };
}
