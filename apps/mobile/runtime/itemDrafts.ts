import type { ItemCategory, LatLng } from '@driver-alert/core';
import type { Photos } from '../device';
import type { Connected } from './account';

/** A photo in a form: one that is already listed, or a new one that is still on the phone. */
export type DraftPhoto = { url: string } | { localId: string };

export function discardLocalPhotos(photos: Photos, drafted: DraftPhoto[]): void {
  for (const photo of drafted) if ('localId' in photo) void photos.discard(photo.localId);
}

/** The item editor's fields as they were typed. */
export interface ItemDraft {
  id: string;
  photos: DraftPhoto[];
  title: string;
  price: string;
  category: ItemCategory | null;
  description: string;
  pickup: LatLng | null;
}

/** The key of an item that is not listed yet. A listed item's draft goes by its id. */
export const NEW_ITEM = 'new';

/** A draft lasts until the server has taken it, so no failure or restart loses what was typed. */
export function createItemDrafts({ stored, outbox, device }: Connected) {
  const store = stored<Record<string, ItemDraft>>('itemDrafts', 1, {});

  function discard(key: string) {
    const { [key]: draft, ...others } = store.getState();
    store.setState(others, true);
    discardLocalPhotos(device.photos, draft?.photos ?? []);
  }

  outbox.onSent('createItem', (_, { body }) => {
    if (store.getState()[NEW_ITEM]?.id === body.id) discard(NEW_ITEM);
  });
  outbox.onSent('updateItem', (_, { params, body }) => {
    if (body.state === undefined) discard(params.id);
  });
  outbox.onSent('deleteItem', (_, { params }) => discard(params.id));

  return { store, discard };
}
