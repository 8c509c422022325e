import type { ApiRequest } from '@driver-alert/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { threadPath, useAccount } from '../../runtime';
import { showFailure } from '../../ui';

/** For a Message button. */
export function useOpenConversation(subject: ApiRequest<'openConversation'>['body']) {
  const { chats } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: chats.open,
    onError: (error) => showFailure("The conversation couldn't be opened", error),
  });
  return {
    open: () => mutate(subject, { onSuccess: (id) => router.push(threadPath(id)) }),
    isOpening: isPending,
  };
}

export const useUnreadMessageCount = (): number =>
  useStore(useAccount().chats.conversations, ({ byId }) =>
    Object.values(byId).reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  );
