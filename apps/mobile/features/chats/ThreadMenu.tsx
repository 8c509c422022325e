import type { Conversation } from '@driver-alert/contract';
import IconBan from '@tabler/icons-react-native/IconBan';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconTag from '@tabler/icons-react-native/IconTag';
import { router } from 'expo-router';
import { counterpartOf, useAccount, useUser } from '../../runtime';
import { confirm, IconButton, showMenu, type MenuAction } from '../../ui';
import { showFlagSheet } from '../moderation';

export function ThreadMenu({ conversation }: { conversation: Conversation }) {
  const { outbox } = useAccount();
  const { itemId, counterpartName, blockedByMe } = conversation;
  const id = counterpartOf(conversation, useUser().id);
  if (id === null) return null;

  const askAndBlock = async () => {
    const question = {
      title: `Block ${counterpartName}?`,
      message: "Neither of you can message the other, and you won't see their listings.",
      confirmLabel: 'Block',
      danger: true,
    };
    if (await confirm(question)) outbox.enqueue('blockUser', { params: { id } });
  };

  const actions: MenuAction[] = [
    ...(itemId === null
      ? []
      : [{ title: 'View item', icon: IconTag, run: () => router.push(`/market/${itemId}`) }]),
    {
      title: 'Report user',
      icon: IconFlag,
      run: () => showFlagSheet({ targetType: 'user', targetId: id }),
    },
    blockedByMe
      ? {
          title: 'Unblock user',
          icon: IconBan,
          run: () => outbox.enqueue('unblockUser', { params: { id } }),
        }
      : { title: 'Block user', icon: IconBan, danger: true, run: askAndBlock },
  ];
  return (
    <IconButton label="More" icon={IconDots} onPress={() => showMenu(counterpartName, actions)} />
  );
}
