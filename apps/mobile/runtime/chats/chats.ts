/** The user's conversations: kept on the phone, up to date with no screen, and acknowledged. */
import type { Conversation } from '@driver-alert/contract';
import { noop, queryOptions } from '@tanstack/react-query';
import type { Unsubscribe } from '../../device';
import type { Connected } from '../account';
import { writesTo } from '../outbox/writes';
import { blankConversation, createConversations, type Listing } from './conversations';
import { counterpartOf } from './thread';
import { createThreads } from './threads';

export type Chats = ReturnType<typeof createChats>;

export const threadPath = (conversationId: string) => `/chats/${conversationId}`;

export function createChats(account: Connected) {
  const { api, device, events, outbox, queries } = account;
  const userId = account.profile.getState().user.id;
  const conversations = createConversations(account, (id) => id === openId || hasUnsent(id));
  const { held, take } = conversations;
  const threads = createThreads(account);
  /** By conversation, the last message that was acknowledged as read. */
  const readIds = new Map<string, string>();
  let openId: string | undefined;

  const isInView = (id: string) => id === openId && device.foreground.get();

  function hasUnsent(id: string) {
    const { pending, failed } = outbox.store.getState();
    const unsent = writesTo('sendMessage', [...pending, ...failed]);
    return unsent.some(({ request }) => request.params.id === id);
  }

  function acknowledge(id: string, state: 'delivered' | 'read', seq: number) {
    const request = { params: { id }, body: { state, seq } };
    outbox.enqueue('acknowledgeMessages', request, { id: `${state} ${id}` });
  }

  function readWhatIsInView() {
    if (openId === undefined || !isInView(openId)) return;
    const last = threads.store.getState()[openId]?.messages.at(-1);
    const conversation = held()[openId];
    if (!last || !conversation?.unreadCount || last.id === readIds.get(openId)) return;
    readIds.set(openId, last.id);
    acknowledge(openId, 'read', last.seq);
    // With no signal, the server's count may be long in coming.
    if (!events.isLive() && last.id === conversation.lastMessage?.id) {
      take({ conversation: { ...conversation, unreadCount: 0 } });
    }
  }

  function noteChange(conversation: Conversation, before: Conversation | undefined) {
    const { id, unreadCount, lastMessage } = conversation;
    // The outbox outlasts a restart, so a message that is held has had its receipt.
    if (lastMessage && ![before?.lastMessage?.id, readIds.get(id)].includes(lastMessage.id)) {
      if (unreadCount > 0) acknowledge(id, 'delivered', lastMessage.seq);
      threads.reach(lastMessage);
    }
    // The messages of a deleted account go from this phone too.
    if (before && counterpartOf(before, userId) !== counterpartOf(conversation, userId)) {
      threads.forget(id);
      void queries.invalidateQueries({ queryKey: threadQuery(id).queryKey });
    }
  }

  async function fetchThread(id: string) {
    const before = held()[id];
    const [reply] = await Promise.all([
      api('getConversation', { params: { id } }),
      threads.catchUp(id),
    ]);
    if (held()[id] === before) take(reply);
    return null;
  }

  // The stores hold the data. The queries say how fetching goes, and run again when outdated.
  const listQuery = queryOptions({
    queryKey: ['listConversations'],
    queryFn: conversations.refresh,
  });
  const threadQuery = (id: string) =>
    queryOptions({ queryKey: ['getConversation', id], queryFn: () => fetchThread(id) });

  events.on('ready', () => void queries.query(listQuery).catch(noop));
  outbox.onSent('acknowledgeMessages', (reply) => {
    if (!events.isLive()) take(reply);
  });
  conversations.store.subscribe(({ byId }, before) => {
    readWhatIsInView();
    for (const each of Object.values(byId)) noteChange(each, before.byId[each.id]);
  });
  threads.store.subscribe(readWhatIsInView);
  account.onDispose(device.foreground.subscribe(readWhatIsInView));

  return {
    conversations: conversations.store,
    loadMore: conversations.loadMore,
    threads: threads.store,
    /** What is typed and not yet sent, by conversation. */
    drafts: account.stored<Record<string, string | undefined>>('messageDrafts', 1, {}),
    listQuery,
    threadQuery,
    loadEarlier: threads.loadEarlier,
    isInView,

    /** The id of the user's thread about an item or business. */
    open: async (listing: Listing): Promise<string> => {
      const blank = blankConversation(listing, userId);
      if (held()[blank.id]?.lastMessage) return blank.id;
      const reply = await outbox.submit('openConversation', { body: listing.about });
      if (!reply) threads.begin(blank.id);
      take(reply ?? { conversation: held()[blank.id] ?? blank });
      return blank.id;
    },

    /** What arrives in this thread counts as read, until the returned function is called. */
    view(id: string): Unsubscribe {
      openId = id;
      readWhatIsInView();
      return () => {
        if (openId === id) openId = undefined;
        threads.trim(id);
      };
    },

    send(id: string, text: string, sharePickup = false) {
      const body = { id: device.newId(), text, sharePickup };
      outbox.enqueue('sendMessage', { params: { id }, body }, { id: body.id });
    },
  };
}
