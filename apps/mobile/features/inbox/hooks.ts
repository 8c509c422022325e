import { isMoving } from '@driver-alert/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { readingPath, useAccount, useEndpoint } from '../../runtime';
import { showToast } from '../../ui';

export function useUnreadNoticeCount(): number {
  const notices = useEndpoint('listNotices', {}).data?.notices ?? [];
  const passed = useStore(useAccount().drive.driveBy.log, (log) => log.notices);
  return notices.filter(({ read }) => !read).length + passed.filter(({ isRead }) => !isRead).length;
}

/** Stands in for the system's notifications where those are off. A moving driver gets only the badge. */
export function useNoticeToasts(): void {
  const { inbox, drive } = useAccount();
  useEffect(
    () =>
      inbox.inAppNotice.subscribe((notice) => {
        const car = drive.car.getState();
        if (!notice || (car && isMoving(car))) return;
        showToast(notice.title, {
          detail: notice.body,
          action: { label: 'Open', onPress: () => router.navigate(readingPath(notice)) },
        });
      }),
    [inbox, drive],
  );
}
