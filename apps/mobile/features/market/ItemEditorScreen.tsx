import { priceToText } from '@driver-alert/core';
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
import { NotLoaded, Screen } from '../../ui';
import { StillSavingScreen, useIsStillSaving } from '../photos';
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

/** `/sell` lists a new item, and `/sell?id=…` edits one. */
export function ItemEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const title = id === undefined ? 'Sell an item' : 'Edit item';
  const draftId = useStore(useAccount().itemDrafts.store, (drafts) => drafts[id ?? NEW_ITEM]?.id);
  if (useIsStillSaving(draftId)) return <StillSavingScreen title={title} />;
  return id === undefined ? <NewItem title={title} /> : <ListedItem title={title} id={id} />;
}
