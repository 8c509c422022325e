import type { Item } from '@driver-alert/contract';
import { formatPrice } from '@driver-alert/core';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount, useDevice, writesTo } from '../../runtime';
import { Tag, type Tone } from '../../ui';

export const openItem = (id: string): void => router.push(`/market/${id}`);

export function useFormatPrice() {
  const { locale } = useDevice();
  return useCallback(
    ({ priceCents, currency }: Pick<Item, 'priceCents' | 'currency'>) =>
      formatPrice(priceCents, currency, locale),
    [locale],
  );
}

const STATES: Record<Item['state'], { label: string; tone: Tone }> = {
  active: { label: 'For sale', tone: 'success' },
  sold: { label: 'Sold', tone: 'neutral' },
  hidden: { label: 'Hidden', tone: 'warning' },
  removed: { label: 'Removed', tone: 'danger' },
};

/** Sold or not as the seller last set it, also while that waits in the outbox. */
export function useItemState({ id, state }: Item): Item['state'] {
  const lastSet = useStore(
    useAccount().outbox.store,
    ({ pending }) =>
      writesTo('updateItem', pending).findLast(
        ({ request }) => request.params.id === id && request.body.state,
      )?.request.body.state,
  );
  return state === 'active' || state === 'sold' ? (lastSet ?? state) : state;
}

export const ItemStateTag = ({ item }: { item: Item }) => <Tag {...STATES[useItemState(item)]} />;
