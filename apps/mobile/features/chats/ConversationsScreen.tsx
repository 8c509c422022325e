import type { Conversation, Message } from '@driver-alert/contract';
import { formatAge } from '@driver-alert/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { threadPath, useAccount, useNowMs, useUser, writesTo } from '../../runtime';
import { CountBadge, EmptyState, Icon, NewsRow, RowList, Screen } from '../../ui';
import { ThreadPicture } from './ThreadHeading';
import { describeSubject } from './words';

interface Summary extends Conversation {
  preview: string;
  timeMs: number;
  isRefused?: boolean;
}

function badgeOf({ unreadCount, isRefused }: Summary) {
  if (unreadCount > 0) return <CountBadge count={unreadCount} />;
  return isRefused && <Icon icon={IconAlertCircle} size={20} color="danger" />;
}

const ConversationRow = ({ summary, nowMs }: { summary: Summary; nowMs: number }) => (
  <NewsRow
    leading={<ThreadPicture conversation={summary} size={56} />}
    title={summary.counterpartName}
    age={formatAge(nowMs - summary.timeMs)}
    subject={describeSubject(summary)}
    text={summary.preview}
    badge={badgeOf(summary)}
    onPress={() => router.push(threadPath(summary.id))}
  />
);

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
      if (write) {
        const isRefused = 'reason' in write;
        const preview = `${isRefused ? 'Not sent' : 'Unsent'}: ${write.request.body.text}`;
        return { ...conversation, preview, timeMs: write.queuedAtMs, isRefused };
      }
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
  const hasMore = useStore(chats.conversations, ({ nextCursor }) => nextCursor !== null);
  const summaries = useSummaries();
  const nowMs = useNowMs();
  return (
    <Screen title="Conversations" layout="plain">
      <RowList
        query={query}
        rows={summaries}
        renderRow={(summary) => <ConversationRow summary={summary} nowMs={nowMs} />}
        loadMore={hasMore ? chats.loadMore : undefined}
        empty={
          <EmptyState
            icon={IconMessageCircle}
            title="No conversations yet"
            message="Message a seller or a business to start one."
          />
        }
      />
    </Screen>
  );
}
