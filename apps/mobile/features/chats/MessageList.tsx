import type { Conversation } from '@driver-alert/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useNowMs, writesTo } from '../../runtime';
import { Button, showFailure, space } from '../../ui';
import { SentBubble, UnsentBubble } from './Bubbles';

interface MessageListProps {
  conversation: Conversation;
  empty: ReactNode;
}

/** The thread from its end upwards, with the user's unsent messages last. */
export function MessageList({ conversation, empty }: MessageListProps) {
  const { id } = conversation;
  const { chats, outbox } = useAccount();
  const nowMs = useNowMs();
  const { messages = [], hasEarlier } = useStore(chats.threads, (threads) => threads[id]) ?? {};
  const { pending, failed } = useStore(outbox.store);
  const earlier = useMutation({
    mutationFn: () => chats.loadEarlier(id),
    onError: (error) => showFailure("Earlier messages didn't load", error),
  });

  // A push can overtake the reply to the write that it tells of.
  const unsent = writesTo('sendMessage', [...failed, ...pending]).filter(
    (write) =>
      write.request.params.id === id && !messages.some((message) => message.id === write.id),
  );
  const newestFirst = [...messages, ...unsent].reverse();
  if (newestFirst.length === 0) return empty;

  return (
    <FlatList
      inverted
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={newestFirst}
      renderItem={({ item }) =>
        'request' in item ? (
          <UnsentBubble write={item} />
        ) : (
          <SentBubble message={item} conversation={conversation} nowMs={nowMs} />
        )
      }
      ListFooterComponent={
        hasEarlier ? (
          <Button
            label="Earlier messages"
            kind="plain"
            busy={earlier.isPending}
            onPress={() => earlier.mutate()}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}
    />
  );
}
