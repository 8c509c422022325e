import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { threadPath, useAccount, WRITE_RULES, type Listing } from '../../runtime';
import { confirm, showFailure } from '../../ui';
import { useToldWrite } from '../writes';

/** For a Message button. */
export function useOpenConversation(listing: Listing) {
  const { chats } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: chats.open,
    onError: (error) => showFailure(WRITE_RULES.openConversation.failure, error),
  });
  return {
    open: () => mutate(listing, { onSuccess: (id) => router.push(threadPath(id)) }),
    isOpening: isPending,
  };
}

export function useBlocking(id: string, name: string) {
  const [block, unblock] = [useToldWrite('blockUser'), useToldWrite('unblockUser')];
  const question = {
    title: `Block ${name}?`,
    message: "Neither of you can message the other, and you won't see their listings.",
    confirmLabel: 'Block',
    danger: true,
  };
  return {
    askAndBlock: async () => {
      if (await confirm(question)) await block.send({ params: { id } }, `${name} is blocked`);
    },
    unblock: () => unblock.send({ params: { id } }, `${name} is no longer blocked`),
  };
}

export const useUnreadMessageCount = (): number =>
  useStore(useAccount().chats.conversations, ({ byId }) =>
    Object.values(byId).reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  );
