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

  const forget = (id: string) => store.setState(Object.fromEntries(others(id)), true);

  /**
   * Fetches all from the last message held on. A server that was restored from a backup may have
   * lost that one and given its number to another, and then the thread is fetched anew.
   */
  async function catchUp(id: string): Promise<void> {
    const before = held(id);
    const last = before?.messages.at(-1);
    const query = before ? { after: last ? last.seq - 1 : 0 } : {};
    const { messages, hasMore } = await api('listMessages', { params: { id }, query });
    if (last && messages[0]?.id !== last.id) forget(id);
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

  /** Catches up if the message's thread is held without it. */
  function reach({ id, conversationId }: Message) {
    const isMissing = held(conversationId)?.messages.every((each) => each.id !== id);
    // If this fails, the thread is caught up when it is opened.
    if (isMissing) catchUp(conversationId).catch(noop);
  }

  function receive({ message }: { message: Message }) {
    const id = message.conversationId;
    const thread = held(id);
    if (thread && message.seq === lastSeqOf(thread) + 1) put(id, withLater(thread, [message]));
    else reach(message);
  }

  events.on('messageAdded', receive);
  outbox.onSent('sendMessage', receive);

  return {
    store,
    catchUp,
    loadEarlier,
    reach,
    /** Gives a first message a thread to join, with no fetch. */
    begin(id: string) {
      if (!held(id)) put(id, { messages: [], hasEarlier: false });
    },
    trim(id: string) {
      const thread = held(id);
      if (thread) put(id, keepLatest(thread, KEPT_MESSAGES));
    },
    forget,
  };
}
