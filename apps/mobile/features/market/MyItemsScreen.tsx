import IconPackage from '@tabler/icons-react-native/IconPackage';
import { useStore } from 'zustand';
import { UNLISTED, useAccount, useEndpoint, writesTo, type ItemDraft } from '../../runtime';
import { EmptyState, ListRow, RowList, Screen, Tag } from '../../ui';
import { DraftedPhoto } from '../photos';
import { ItemStateTag } from './item';
import { ItemRow } from './ItemRow';
import { sell, SellButton } from './SellButton';

const DraftRow = ({ draft }: { draft: ItemDraft }) => (
  <ListRow
    title={draft.title.trim() || 'No title yet'}
    lines={2}
    leading={<DraftedPhoto photo={draft.photos[0]} />}
    trailing={<Tag label="Draft" tone="warning" />}
    onPress={sell}
  />
);

export function MyItemsScreen() {
  const query = useEndpoint('listMyItems', {});
  const { drafts, outbox } = useAccount();
  const draft = useStore(drafts.items.store, (all) => all[UNLISTED]);
  const deletions = writesTo('deleteItem', useStore(outbox.store).pending);
  const deletedIds = deletions.map(({ request }) => request.params.id);
  return (
    <Screen title="My items" layout="plain" actions={<SellButton />}>
      <RowList
        query={query}
        rows={query.data?.items.filter(({ id }) => !deletedIds.includes(id))}
        renderRow={(item) => <ItemRow item={item} trailing={<ItemStateTag item={item} />} />}
        ListHeaderComponent={draft && <DraftRow draft={draft} />}
        empty={
          <EmptyState
            icon={IconPackage}
            title="You have listed nothing yet"
            message="List an item, and drivers who pass by will hear of it."
          />
        }
      />
    </Screen>
  );
}
