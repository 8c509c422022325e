import type { Conversation } from '@driver-alert/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { isSameTurn, useAccount, useNowMs, writesTo } from '../../runtime';
import { Column, space, useColors, usePaging } from '../../ui';
import { DayHeading, dayOf, SentBubble, UnsentBubble } from './Bubbles';

interface MessageListProps {
  conversation: Conversation;
  empty: ReactNode;
}

/** The thread from its end upwards, with the user's unsent messages last. */
export function MessageList({ conversation, empty }: MessageListProps) {
  const { id } = conversation;
  const { chats, outbox } = useAccount();
  const { hairline } = useColors();
  const nowMs = useNowMs();
  const { messages = [], hasEarlier } = useStore(chats.threads, (threads) => threads[id]) ?? {};
  const { pending, failed } = useStore(outbox.store);

  // A push can overtake the reply to the write that it tells of.
  const unsent = writesTo('sendMessage', [...failed, ...pending]).filter(
    (write) =>
      write.request.params.id === id && !messages.some((message) => message.id === write.id),
  );
  const newestFirst = [...messages, ...unsent].reverse();
  const paging = usePaging(
    'Earlier messages',
    newestFirst.length,
    hasEarlier ? () => chats.loadEarlier(id) : undefined,
  );

  // What the user sends comes into view, however far back they have scrolled.
  const list = useRef<FlatList<(typeof newestFirst)[number]>>(null);
  const sendingId = unsent.at(-1)?.id;
  useEffect(() => {
    if (sendingId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sendingId]);
  if (newestFirst.length === 0) return empty;

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={newestFirst}
      renderItem={({ item, index }) => {
        if ('request' in item) return <UnsentBubble write={item} canRetry={!conversation.closed} />;
        const place = newestFirst.length - 1 - index;
        const [previous, next] = [messages[place - 1], messages[place + 1]];
        const startsDay = !previous || dayOf(previous.createdAt) !== dayOf(item.createdAt);
        const endsTurn = !next || !isSameTurn(item, next, conversation);
        return (
          <Column>
            {startsDay && <DayHeading time={item.createdAt} nowMs={nowMs} />}
            <SentBubble message={item} conversation={conversation} endsTurn={endsTurn} />
          </Column>
        );
      }}
      {...paging}
      keyboardShouldPersistTaps="handled"
      // Inverted, so this line is under the heading.
      style={{ borderBottomWidth: StyleSheet.hairlineWidth, borderColor: hairline }}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}
    />
  );
}
