import type { Notice } from '@driver-alert/contract';
import { formatAge } from '@driver-alert/core';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconShield from '@tabler/icons-react-native/IconShield';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ComponentProps } from 'react';
import { useStore } from 'zustand';
import { noticePath, useAccount, useEndpoint, useNowMs } from '../../runtime';
import { EmptyState, IconDisc, NewsRow, RowList, Screen, UnreadDot } from '../../ui';
import { openItem, useFormatPrice } from '../market';
import { Thumbnail } from '../photos';

const LEADING_DP = 48;

interface Entry {
  id: string;
  timeMs: number;
  isRead: boolean;
  row: Omit<ComponentProps<typeof NewsRow>, 'age'>;
}

const DISCS = {
  message: { icon: IconMessageCircle, tone: 'accent' },
  moderation: { icon: IconShield, tone: 'warning' },
} as const;

function entryOf(notice: Notice): Entry {
  return {
    id: notice.id,
    timeMs: Date.parse(notice.createdAt),
    isRead: notice.read,
    row: {
      title: notice.title,
      text: notice.body,
      isWhole: notice.kind === 'moderation',
      leading: <IconDisc {...DISCS[notice.kind]} size={LEADING_DP} />,
      onPress: () => router.push(noticePath(notice)),
    },
  };
}

function useDriveByEntries(): Entry[] {
  const formatPrice = useFormatPrice();
  const passed = useStore(useAccount().drive.driveBy.log, ({ notices }) => notices);
  return passed.map(({ item, notifiedAtMs, isRead }) => ({
    id: item.id,
    timeMs: notifiedAtMs,
    isRead,
    row: {
      title: item.title,
      text: `You passed it · ${formatPrice(item)}`,
      leading: <Thumbnail url={item.photoUrls[0]} size={LEADING_DP} />,
      onPress: () => openItem(item.id),
    },
  }));
}

/** The server's notices and the phone's own drive-by entries, newest first. Leaving reads them all. */
export function InboxScreen() {
  const { inbox, drive } = useAccount();
  const query = useEndpoint('listNotices', {});
  const nowMs = useNowMs();
  const entries = [...(query.data?.notices.map(entryOf) ?? []), ...useDriveByEntries()].sort(
    (a, b) => b.timeMs - a.timeMs,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        inbox.markAllRead();
        drive.driveBy.markAllRead();
      },
      [inbox, drive],
    ),
  );

  return (
    <Screen title="Inbox" layout="plain">
      <RowList
        query={query}
        rows={entries}
        renderRow={({ row, timeMs, isRead }) => (
          <NewsRow {...row} age={formatAge(nowMs - timeMs)} badge={!isRead && <UnreadDot />} />
        )}
        empty={
          <EmptyState
            icon={IconBell}
            title="Your inbox is empty"
            message="New messages, and items that you drive past, show up here."
          />
        }
      />
    </Screen>
  );
}
