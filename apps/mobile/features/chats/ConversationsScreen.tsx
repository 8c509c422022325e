import type { Conversation, Message } from '@driver-alert/contract';
import { formatAge } from '@driver-alert/core';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { threadPath, useAccount, useNowMs, useUser, writesTo } from '../../runtime';
import {
  Column,
  CountBadge,
  EmptyState,
  ListRow,
  NotLoaded,
  RowList,
  Screen,
  Text,
} from '../../ui';
import { Thumbnail } from '../photos';

interface Summary extends Conversation {
  preview: string;
  timeMs: number;
}

function ConversationRow({ summary, nowMs }: { summary: Summary; nowMs: number }) {
  return (
    <ListRow
      title={`${summary.counterpartName} · ${summary.subject}`}
      detail={summary.preview}
      lines={1}
      leading={<Thumbnail url={summary.photoUrl} />}
      trailing={
        <Column gap="xs" style={{ alignItems: 'flex-end' }}>
          <Text variant="caption" color="muted">
            {formatAge(nowMs - summary.timeMs)}
          </Text>
          <CountBadge count={summary.unreadCount} />
        </Column>
      }
      onPress={() => router.push(threadPath(summary.id))}
    />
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
