import { threadIdsOf, type Conversation, type ThreadSubject } from '@driver-alert/contract';
import type { Connected } from '../account';

interface Conversations {
  byId: Record<string, Conversation>;
  /** Null once the oldest is held. */
  nextCursor: string | null;
}

/** What a thread shows of its item or business. */
export interface Listing extends Pick<
  Conversation,
  'ownerId' | 'subject' | 'photoUrl' | 'counterpartName'
> {
  about: ThreadSubject;
}

/** Stands for a conversation until the server has heard of it. */
export const blankConversation = ({ about, ...shown }: Listing, buyerId: string): Conversation => ({
  itemId: null,
  businessId: null,
  ...about,
  ...shown,
  ...threadIdsOf(about, buyerId),
  buyerId,
  sold: false,
  lastMessage: null,
  lastMessageAt: null,
  unreadCount: 0,
  counterpartDeliveredSeq: 0,
  counterpartReadSeq: 0,
  closed: false,
  blockedByMe: false,
});

/** The list of the user's conversations, as far back as they have paged. */
export function createConversations(
  { api, stored, events }: Connected,
  isInUse: (id: string) => boolean,
) {
  const store = stored<Conversations>('conversations', 1, {
    byId: {},
    nextCursor: null,
  });
  const held = () => store.getState().byId;
  const indexed = (all: Conversation[]) => Object.fromEntries(all.map((each) => [each.id, each]));
  let pageCount = 1;

  const take = ({ conversation }: { conversation: Conversation }) =>
    store.setState({ byId: { ...held(), [conversation.id]: conversation } });

  async function fetchPages(count: number, from: string | null) {
    const before = held();
    const listed: Conversation[] = [];
    let nextCursor = from;
    do {
      const page = await api('listConversations', { query: { cursor: nextCursor ?? undefined } });
      listed.push(...page.conversations);
      nextCursor = page.nextCursor;
    } while (nextCursor !== null && --count > 0);
    // What was pushed while the pages were on their way is newer than they are.
    const pushed = Object.values(held()).filter((each) => each !== before[each.id]);
    return { fresh: [...listed, ...pushed], nextCursor };
  }

  events.on('conversationChanged', take);

  return {
    store,
    held,
    take,

    refresh: async () => {
      const { fresh, nextCursor } = await fetchPages(pageCount, null);
      // The list leaves out a conversation in which nothing is written yet.
      const inUse = Object.values(held()).filter(({ id }) => isInUse(id));
      store.setState({ byId: indexed([...inUse, ...fresh]), nextCursor });
      return null;
    },

    loadMore: async () => {
      const cursor = store.getState().nextCursor;
      if (cursor === null) return;
      const { fresh, nextCursor } = await fetchPages(1, cursor);
      // A page fits only the end that it was asked for.
      if (store.getState().nextCursor !== cursor) return;
      pageCount++;
      store.setState({ byId: { ...held(), ...indexed(fresh) }, nextCursor });
    },
  };
}
