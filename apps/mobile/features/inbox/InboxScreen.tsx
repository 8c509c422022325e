import type { Notice } from '@driver-alert/contract';
import { formatAge } from '@driver-alert/core';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconShield from '@tabler/icons-react-native/IconShield';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ComponentProps } from 'react';
import { useStore } from 'zustand';
import { noticePath, useAccount, useEndpoint, useNowMs } from '../../runtime';
import {
  Column,
  EmptyState,
  IconDisc,
  ListRow,
  NotLoaded,
  RowList,
  Screen,
  Tag,
  Text,
} from '../../ui';
import { openItem, useFormatPrice } from '../market';
import { Thumbnail } from '../photos';

const LEADING_DP = 48;

interface Entry {
  id: string;
  timeMs: number;
  isRead: boolean;
  row: ComponentProps<typeof ListRow>;
}

function entryOf(notice: Notice): Entry {
  const row =
    notice.kind === 'message'
      ? {
          leading: <IconDisc icon={IconMessageCircle} tone="accent" size={LEADING_DP} />,
          lines: 2,
          onPress: () => router.push(noticePath(notice)),
        }
      : { leading: <IconDisc icon={IconShield} tone="warning" size={LEADING_DP} /> };
  return {
    id: notice.id,
    timeMs: Date.parse(notice.createdAt),
    isRead: notice.read,
    row: { title: notice.title, detail: notice.body, ...row },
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
      detail: `You passed it · ${formatPrice(item)}`,
      lines: 2,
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

  const none = (
    <EmptyState
      icon={IconBell}
      title="Your inbox is empty"
      message="New messages, and items that you drive past, show up here."
    />
  );
  return (
    <Screen title="Inbox" layout="plain">
      <RowList
        rows={entries}
        renderRow={({ row, timeMs, isRead }) => (
          <ListRow
            {...row}
            trailing={
              <Column gap="xs" style={{ alignItems: 'flex-end' }}>
                <Text variant="caption" color="muted">
                  {formatAge(nowMs - timeMs)}
                </Text>
                {!isRead && <Tag label="New" tone="accent" />}
              </Column>
            }
          />
        )}
        empty={query.data ? none : <NotLoaded query={query} />}
      />
    </Screen>
  );
}
