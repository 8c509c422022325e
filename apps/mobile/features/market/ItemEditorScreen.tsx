import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  UNLISTED,
  useAccount,
  useDevice,
  useEndpoint,
  useTown,
  type ItemDraft,
} from '../../runtime';
import { goBack, NotLoaded, Screen, Section } from '../../ui';
import { DraftScreen, StillSavingScreen, useDraftEditor, useIsStillSaving } from '../listings';
import { DeleteItemRow, SoldRow } from './ItemActions';
import { ItemFields } from './ItemFields';
import { blankDraft, itemForm, toDraft, type ItemValues } from './itemForm';

const titleOf = (draftKey: string) => (draftKey === UNLISTED ? 'Sell an item' : 'Edit item');

interface ItemEditorProps {
  draftKey: string;
  untouched: ItemDraft;
  currency: string;
  /** After the fields. */
  children?: ReactNode;
}

function ItemEditor({ draftKey, untouched, currency, children }: ItemEditorProps) {
  const { device, drafts, outbox } = useAccount();
  const isNew = draftKey === UNLISTED;
  const { form, ...editor } = useDraftEditor<ItemDraft, ItemValues>({
    shelf: drafts.items,
    draftKey,
    untouched,
    resolver: zodResolver(itemForm(currency, device.locale)),
    write({ id, price, location, ...words }, photoUrls) {
      const body = { ...words, ...location, priceCents: price, currency, photoUrls };
      return isNew
        ? outbox.submit('createItem', { body: { id, ...body } }, { id })
        : outbox.submit('updateItem', { params: { id }, body }, { id });
    },
    published: 'Your item is on the map',
    onSaved: (id, isWaiting) => (isNew && !isWaiting ? router.replace(`/market/${id}`) : goBack()),
  });
  return (
    <DraftScreen title={titleOf(draftKey)} {...editor}>
      <ItemFields control={form.control} currency={currency} />
      {children}
    </DraftScreen>
  );
}

function NewItem() {
  const { device, drive } = useAccount();
  const [untouched] = useState(() => blankDraft(device.newId(), drive.car.getState()));
  return <ItemEditor draftKey={UNLISTED} untouched={untouched} currency={useTown().currency} />;
}

function ListedItem({ id }: { id: string }) {
  const { locale } = useDevice();
  const query = useEndpoint('getItem', { params: { id } });
  // The map's copy of an item has no pickup point.
  if (!query.data?.pickup) {
    return (
      <Screen title={titleOf(id)}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const { item, pickup } = query.data;
  const untouched = toDraft(item, pickup, locale);
  return (
    <ItemEditor draftKey={id} untouched={untouched} currency={item.currency}>
      <Section>
        <SoldRow item={item} />
        <DeleteItemRow item={item} />
      </Section>
    </ItemEditor>
  );
}

/** `/sell` lists a new item, and `/sell?id=…` edits one. */
export function ItemEditorScreen() {
  const { id = UNLISTED } = useLocalSearchParams<{ id?: string }>();
  const { drafts } = useAccount();
  if (useIsStillSaving(drafts.items, id)) return <StillSavingScreen title={titleOf(id)} />;
  return id === UNLISTED ? <NewItem /> : <ListedItem id={id} />;
}
