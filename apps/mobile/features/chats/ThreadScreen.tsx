import type { Conversation } from '@driver-alert/contract';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { counterpartOf, useAccount, useUser } from '../../runtime';
import { Chip, EmptyState, NotLoaded, Screen } from '../../ui';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeading } from './ThreadHeading';
import { ThreadMenu } from './ThreadMenu';

function NoMessages({ conversation: { id, itemId, closed } }: { conversation: Conversation }) {
  const { chats } = useAccount();
  const opener = itemId === null ? 'Are you open today?' : 'Still available?';
  return (
    <EmptyState icon={IconMessageCircle} title="No messages yet">
      {!closed && (
        <Chip
          role="button"
          label={opener}
          onPress={() => chats.drafts.setState({ [id]: opener })}
        />
      )}
    </EmptyState>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { chats } = useAccount();
  const userId = useUser().id;
  const query = useQuery(chats.threadQuery(id));
  const conversation = useStore(chats.conversations, ({ byId }) => byId[id]);
  useFocusEffect(useCallback(() => chats.view(id), [chats, id]));

  if (!conversation) {
    return (
      <Screen title="Conversation" layout="plain">
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const counterpartId = counterpartOf(conversation, userId);
  return (
    <Screen
      layout="plain"
      header={<ThreadHeading conversation={conversation} />}
      actions={
        counterpartId !== null && (
          <ThreadMenu conversation={conversation} counterpartId={counterpartId} />
        )
      }
      footer={<Composer conversation={conversation} />}
    >
      <MessageList
        conversation={conversation}
        empty={
          conversation.lastMessage ? (
            <NotLoaded query={query} />
          ) : (
            <NoMessages conversation={conversation} />
          )
        }
      />
    </Screen>
  );
}
