import type { Conversation } from '@driver-alert/contract';
import IconBan from '@tabler/icons-react-native/IconBan';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import { IconButton, showMenu, type MenuAction } from '../../ui';
import { showFlagSheet } from '../moderation';
import { useBlocking } from './hooks';

interface ThreadMenuProps {
  conversation: Conversation;
  counterpartId: string;
}

export function ThreadMenu({ conversation, counterpartId }: ThreadMenuProps) {
  const { counterpartName, blockedByMe } = conversation;
  const { askAndBlock, unblock } = useBlocking(counterpartId, counterpartName);
  const actions: MenuAction[] = [
    {
      title: 'Report user',
      icon: IconFlag,
      run: () => showFlagSheet({ targetType: 'user', targetId: counterpartId }),
    },
    blockedByMe
      ? { title: 'Unblock user', icon: IconBan, run: unblock }
      : { title: 'Block user', icon: IconBan, danger: true, run: askAndBlock },
  ];
  return (
    <IconButton label="More" icon={IconDots} onPress={() => showMenu(counterpartName, actions)} />
  );
}
