import type { Item } from '@driver-alert/contract';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import { useWrite } from '../../runtime';
import { Button, ButtonRow, confirm, goBack, ListRow, showFailure, showOutcome } from '../../ui';
import { useOpenConversation } from '../chats';
import { showFlagSheet } from '../moderation';
import { useShowRoutes } from '../routes';
import { useItemState } from './item';

export function BuyerButtons({ item }: { item: Item }) {
  const showRoutes = useShowRoutes();
  const conversation = useOpenConversation({ itemId: item.id });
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

export function SellerButtons({ item }: { item: Item }) {
  const { id } = item;
  const state = useItemState(item);
  const update = useWrite('updateItem');
  const setState = (next: 'active' | 'sold', done: string) =>
    update.mutate(
      { params: { id }, body: { state: next } },
      {
        onSuccess: (reply) => showOutcome(done, reply),
        onError: (error) => showFailure("Your item wasn't changed", error),
      },
    );
  return (
    <ButtonRow>
      <Button label="Edit" kind="secondary" onPress={() => router.push(`/sell?id=${id}`)} />
      {state === 'active' && (
        <Button
          label="Mark sold"
          busy={update.isPending}
          onPress={() => setState('sold', 'Marked as sold')}
        />
      )}
      {state === 'sold' && (
        <Button
          label="List again"
          busy={update.isPending}
          onPress={() => setState('active', 'Listed again')}
        />
      )}
    </ButtonRow>
  );
}

export function DeleteItemRow({ item: { id } }: { item: Item }) {
  const remove = useWrite('deleteItem');

  async function askAndDelete() {
    const question = {
      title: 'Delete this item?',
      message: 'Its photos go too, and its conversations close.',
      confirmLabel: 'Delete',
      danger: true,
    };
    if (!(await confirm(question))) return;
    remove.mutate(
      { params: { id } },
      {
        onSuccess(reply) {
          showOutcome('Item deleted', reply);
          goBack();
        },
        onError: (error) => showFailure("Your item wasn't deleted", error),
      },
    );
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
