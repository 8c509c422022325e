import type { Item } from '@driver-alert/contract';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconTag from '@tabler/icons-react-native/IconTag';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import { Button, ButtonRow, confirm, goBack, ListRow } from '../../ui';
import { useOpenConversation } from '../chats';
import { showFlagSheet } from '../moderation';
import { useShowRoutes } from '../routes';
import { useToldWrite } from '../writes';
import { useItemState } from './item';

export function BuyerButtons({ item }: { item: Item }) {
  const showRoutes = useShowRoutes();
  const conversation = useOpenConversation({
    about: { itemId: item.id },
    ownerId: item.sellerId,
    subject: item.title,
    photoUrl: item.photoUrls[0] ?? null,
    counterpartName: item.sellerName,
  });
  return (
    <ButtonRow>
      <Button
        label="Navigate"
        kind="secondary"
        onPress={() => showRoutes({ name: item.title, lat: item.lat, lng: item.lng })}
      />
      <Button label="Message seller" busy={conversation.isOpening} onPress={conversation.open} />
    </ButtonRow>
  );
}

const NEXT_STATES = {
  active: { state: 'sold', label: 'Mark sold', done: 'Marked as sold' },
  sold: { state: 'active', label: 'List again', done: 'Listed again' },
} as const;

/** Null where a moderator has taken the item off. */
function useSoldSwitch(item: Item) {
  const now = useItemState(item);
  const { send, isPending } = useToldWrite('updateItem');
  if (now !== 'active' && now !== 'sold') return null;
  const { state, label, done } = NEXT_STATES[now];
  const onPress = () => void send({ params: { id: item.id }, body: { state } }, done);
  return { label, busy: isPending, onPress };
}

export function SellerButtons({ item }: { item: Item }) {
  const sold = useSoldSwitch(item);
  return (
    <ButtonRow>
      <Button label="Edit" kind="secondary" onPress={() => router.push(`/sell?id=${item.id}`)} />
      {sold && <Button {...sold} />}
    </ButtonRow>
  );
}

export function SoldRow({ item }: { item: Item }) {
  const sold = useSoldSwitch(item);
  return sold && <ListRow title={sold.label} icon={IconTag} onPress={sold.onPress} />;
}

export function DeleteItemRow({ item: { id } }: { item: Item }) {
  const remove = useToldWrite('deleteItem');

  async function askAndDelete() {
    const question = {
      title: 'Delete this item?',
      message: 'Its photos go too, and its conversations close.',
      confirmLabel: 'Delete',
      danger: true,
    };
    if (!(await confirm(question))) return;
    goBack();
    await remove.send({ params: { id } }, 'Item deleted');
  }

  return (
    <ListRow title="Delete item" icon={IconTrash} danger onPress={() => void askAndDelete()} />
  );
}

export const FlagItemRow = ({ item }: { item: Item }) => (
  <ListRow
    title="Report listing"
    icon={IconFlag}
    onPress={() => showFlagSheet({ targetType: 'item', targetId: item.id })}
  />
);
