/** The user's conversations: kept on the phone, up to date with no screen, and acknowledged. */
import type { ApiRequest, Conversation } from '@driver-alert/contract';
import { noop, queryOptions } from '@tanstack/react-query';
import type { Unsubscribe } from '../../device';
import type { Connected } from '../account';
import { counterpartOf, lastSeqOf } from './thread';
import { createThreads } from './threads';

export type Chats = ReturnType<typeof createChats>;

export const threadPath = (conversationId: string) => `/chats/${conversationId}`;

interface Conversations {
  byId: Record<string, Conversation>;
  isListed: boolean;
}

export function createChats(account: Connected) {
  const { api, device, events, outbox, queries } = account;
  const userId = account.profile.getState().user.id;
  const conversations = account.stored<Conversations>('conversations', 1, {
    byId: {},
    isListed: false,
  });
  const threads = createThreads(account);
  const acknowledgedSeqs = new Map<string, number>();
  let openId: string | undefined;

  const held = () => conversations.getState().byId;
  const isInView = (id: string) => id === openId && device.foreground.get();

  function acknowledge(id: string, state: 'delivered' | 'read', seq: number) {
    const key = `${state} ${id}`;
    if (seq <= (acknowledgedSeqs.get(key) ?? 0)) return;
    acknowledgedSeqs.set(key, seq);
    outbox.enqueue('acknowledgeMessages', { params: { id }, body: { state, seq } }, { id: key });
  }

  function readWhatIsInView() {
    if (openId === undefined || !isInView(openId)) return;
    const thread = threads.store.getState()[openId];
    if (thread && held()[openId]?.unreadCount) acknowledge(openId, 'read', lastSeqOf(thread));
  }

  function replaceAll(byId: Conversations['byId']) {
    const before = held();
    conversations.setState({ byId });
    for (const conversation of Object.values(byId)) {
      const { id, unreadCount, lastMessage } = conversation;
      if (unreadCount > 0 && lastMessage) acknowledge(id, 'delivered', lastMessage.seq);
      // The messages of a deleted account go from this phone too.
      if (before[id] && counterpartOf(before[id], userId) !== counterpartOf(conversation, userId)) {
        threads.forget(id);
        void queries.invalidateQueries({ queryKey: threadQuery(id).queryKey });
      }
    }
    readWhatIsInView();
  }

  const take = ({ conversation }: { conversation: Conversation }) =>
    replaceAll({ ...held(), [conversation.id]: conversation });

  /** What was pushed while the list was on its way is newer than the list. */
  async function fetchList() {
    const before = held();
    const { conversations: listed } = await api('listConversations', { query: {} });
    const pushed = Object.values(held()).filter((each) => each !== before[each.id]);
    const open = Object.values(held()).filter(({ id }) => id === openId);
    replaceAll(Object.fromEntries([...open, ...listed, ...pushed].map((each) => [each.id, each])));
    conversations.setState({ isListed: true });
    return null;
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
  const listQuery = queryOptions({ queryKey: ['listConversations'], queryFn: fetchList });
  const threadQuery = (id: string) =>
    queryOptions({ queryKey: ['getConversation', id], queryFn: () => fetchThread(id) });

  events.on('ready', () => void queries.query(listQuery).catch(noop));
  events.on('conversationChanged', take);
  outbox.onSent('acknowledgeMessages', (reply) => {
    if (!events.isLive()) take(reply);
  });
  threads.store.subscribe(readWhatIsInView);
  account.onDispose(device.foreground.subscribe(readWhatIsInView));

  return {
    conversations,
    threads: threads.store,
    /** What is typed and not yet sent, by conversation. */
    drafts: account.stored<Record<string, string | undefined>>('messageDrafts', 1, {}),
    listQuery,
    threadQuery,
    loadEarlier: threads.loadEarlier,
    isInView,

    /** The id of the user's thread about an item or business. A first one needs a connection. */
    open: async (subject: ApiRequest<'openConversation'>['body']): Promise<string> => {
      const subjectId = 'itemId' in subject ? subject.itemId : subject.businessId;
      const known = Object.values(held()).find(
        ({ buyerId, itemId, businessId }) =>
          buyerId === userId && (itemId ?? businessId) === subjectId,
      );
      if (known) return known.id;
      const reply = await api('openConversation', { body: subject });
      take(reply);
      return reply.conversation.id;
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
