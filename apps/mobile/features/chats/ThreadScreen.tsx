import type { Conversation } from '@driver-alert/contract';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Chip, Column, EmptyState, NotLoaded, Row, Screen, space, Text, Touchable } from '../../ui';
import { Thumbnail } from '../photos';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadMenu } from './ThreadMenu';
import { describeSubject } from './words';

function Heading({ conversation }: { conversation: Conversation }) {
  const { itemId, photoUrl, counterpartName } = conversation;
  const heading = (
    <Row gap="sm" style={{ paddingVertical: space.xs }}>
      <Thumbnail url={photoUrl} size={40} />
      <Column grow>
        <Text variant="headline" role="heading" numberOfLines={1}>
          {counterpartName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {describeSubject(conversation)}
        </Text>
      </Column>
    </Row>
  );
  if (itemId === null) return heading;
  return <Touchable onPress={() => router.push(`/market/${itemId}`)}>{heading}</Touchable>;
}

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
  return (
    <Screen
      layout="plain"
      header={<Heading conversation={conversation} />}
      actions={<ThreadMenu conversation={conversation} />}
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
