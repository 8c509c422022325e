import { priceToText } from '@driver-alert/core';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  NEW_ITEM,
  useAccount,
  useDevice,
  useEndpoint,
  useTown,
  type ItemDraft,
} from '../../runtime';
import { EmptyState, NotLoaded, Screen } from '../../ui';
import { ItemEditor } from './ItemEditor';

function NewItem({ title }: { title: string }) {
  const { device, drive } = useAccount();
  const { currency } = useTown();
  const [untouched] = useState((): ItemDraft => {
    const car = drive.car.getState();
    const pickup = car && { lat: car.lat, lng: car.lng };
    return {
      id: device.newId(),
      photos: [],
      title: '',
      price: '',
      category: null,
      description: '',
      pickup,
    };
  });
  return <ItemEditor title={title} draftKey={NEW_ITEM} untouched={untouched} currency={currency} />;
}

function ListedItem({ title, id }: { title: string; id: string }) {
  const { locale } = useDevice();
  const query = useEndpoint('getItem', { params: { id } });
  // The map's copy of an item has no pickup point.
  if (!query.data?.pickup) {
    return (
      <Screen title={title}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const { item, pickup } = query.data;
  const untouched = {
    id,
    photos: item.photoUrls.map((url) => ({ url })),
    title: item.title,
    price: priceToText(item.priceCents, item.currency, locale),
    category: item.category,
    description: item.description,
    pickup,
  };
  return <ItemEditor title={title} draftKey={id} untouched={untouched} currency={item.currency} />;
}

/** Whether the draft was already in the outbox as the screen opened, and still is. */
function useIsWaiting(draftKey: string): boolean {
  const { outbox, itemDrafts } = useAccount();
  const draftId = useStore(itemDrafts.store, (drafts) => drafts[draftKey]?.id);
  const write = useStore(outbox.store, ({ pending }) => pending.find(({ id }) => id === draftId));
  const [writeAtStart] = useState(write);
  return write !== undefined && write === writeAtStart;
}

/** `/sell` lists a new item, and `/sell?id=…` edits one. */
export function ItemEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const title = id === undefined ? 'Sell an item' : 'Edit item';
  if (useIsWaiting(id ?? NEW_ITEM)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={IconCloudUpload}
          title="Waiting for a connection"
          message="What you last saved goes out first."
        />
      </Screen>
    );
  }
  return id === undefined ? <NewItem title={title} /> : <ListedItem title={title} id={id} />;
}
