import type { Conversation, Message } from '@driver-alert/contract';
import { formatAge } from '@driver-alert/core';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { threadPath, useAccount, useNowMs, useUser, writesTo } from '../../runtime';
import {
  Column,
  ControlRow,
  CountBadge,
  EmptyState,
  NotLoaded,
  Row,
  RowList,
  Screen,
  Text,
  Touchable,
} from '../../ui';
import { Thumbnail } from '../photos';
import { describeSubject } from './words';

interface Summary extends Conversation {
  preview: string;
  timeMs: number;
}

function ConversationRow({ summary, nowMs }: { summary: Summary; nowMs: number }) {
  const isUnread = summary.unreadCount > 0;
  return (
    <Touchable onPress={() => router.push(threadPath(summary.id))}>
      <ControlRow>
        <Row gap="md">
          <Thumbnail url={summary.photoUrl} size={60} />
          <Column grow>
            <Row gap="sm">
              <Text variant="headline" numberOfLines={1} style={{ flex: 1 }}>
                {summary.counterpartName}
              </Text>
              <Text variant="caption" color={isUnread ? 'accent' : 'muted'}>
                {formatAge(nowMs - summary.timeMs)}
              </Text>
            </Row>
            <Text variant="detail" numberOfLines={1}>
              {describeSubject(summary)}
            </Text>
            <Row gap="sm">
              <Text
                variant={isUnread ? 'label' : 'detail'}
                color={isUnread ? 'text' : 'muted'}
                numberOfLines={1}
                style={{ flex: 1 }}
              >
                {summary.preview}
              </Text>
              <CountBadge count={summary.unreadCount} />
            </Row>
          </Column>
        </Row>
      </ControlRow>
    </Touchable>
  );
}

/** The threads in which anything was written, sent or not, latest first. */
function useSummaries(): Summary[] {
  const { chats, outbox } = useAccount();
  const userId = useUser().id;
  const conversations = useStore(chats.conversations, ({ byId }) => byId);
  const { pending, failed } = useStore(outbox.store);
  const unsent = writesTo('sendMessage', [...failed, ...pending]);
  const previewOf = ({ senderId, text }: Message) => (senderId === userId ? `You: ${text}` : text);

  return Object.values(conversations)
    .flatMap((conversation) => {
      const { id, lastMessage } = conversation;
      const write = unsent.findLast(({ request }) => request.params.id === id);
      if (write)
        return {
          ...conversation,
          preview: `Unsent: ${write.request.body.text}`,
          timeMs: write.queuedAtMs,
        };
      if (!lastMessage) return [];
      return {
        ...conversation,
        preview: previewOf(lastMessage),
        timeMs: Date.parse(lastMessage.createdAt),
      };
    })
    .sort((a, b) => b.timeMs - a.timeMs);
}

export function ConversationsScreen() {
  const { chats } = useAccount();
  const query = useQuery(chats.listQuery);
  const isListed = useStore(chats.conversations, (state) => state.isListed);
  const summaries = useSummaries();
  const nowMs = useNowMs();
  const none = (
    <EmptyState
      icon={IconMessageCircle}
      title="No conversations yet"
      message="Message a seller or a business to start one."
    />
  );
  return (
    <Screen title="Conversations" layout="plain">
      <RowList
        rows={summaries}
        renderRow={(summary) => <ConversationRow summary={summary} nowMs={nowMs} />}
        empty={isListed ? none : <NotLoaded query={query} />}
      />
    </Screen>
  );
}
