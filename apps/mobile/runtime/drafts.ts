/** A draft lasts until the server has taken it, so no failure or restart loses what was entered. */
import type { BusinessCategory, Hours, ItemCategory, LatLng } from '@driver-alert/core';
import type { Photos } from '../device';
import type { Connected } from './account';

/** A photo in a form: one that is already listed, or a new one that is still on the phone. */
export type DraftPhoto = { url: string } | { localId: string };

export interface Draft {
  id: string;
  photos: DraftPhoto[];
  location: LatLng | null;
}

export interface ItemDraft extends Draft {
  title: string;
  /** As it was typed. */
  price: string;
  category: ItemCategory | null;
  description: string;
}

export interface BusinessDraft extends Draft {
  name: string;
  category: BusinessCategory | null;
  isMobile: boolean;
  address: string;
  /** An opening may run past midnight. */
  openings: Hours[];
}

/** The key of what is not listed yet. The draft of a change to a listing goes by that one's id. */
export const UNLISTED = 'new';

export function discardLocalPhotos(photos: Photos, drafted: DraftPhoto[]): void {
  for (const photo of drafted) if ('localId' in photo) void photos.discard(photo.localId);
}

export type DraftShelf<Kind extends Draft> = ReturnType<typeof openShelf<Kind>>;

function openShelf<Kind extends Draft>({ stored, device }: Connected, name: string) {
  const store = stored<Record<string, Kind>>(name, 1, {});

  function discard(key: string) {
    const { [key]: draft, ...others } = store.getState();
    store.setState(others, true);
    discardLocalPhotos(device.photos, draft?.photos ?? []);
  }

  function discardListed({ id }: { id: string }) {
    if (store.getState()[UNLISTED]?.id === id) discard(UNLISTED);
  }

  return { store, discard, discardListed };
}

export function createDrafts(account: Connected) {
  const { outbox } = account;
  const items = openShelf<ItemDraft>(account, 'itemDrafts');
  const businesses = openShelf<BusinessDraft>(account, 'businessDrafts');

  outbox.onSent('createItem', (_, { body }) => items.discardListed(body));
  outbox.onSent('createBusiness', (_, { body }) => businesses.discardListed(body));
  // Only an editor sends the category. A switch, or Mark sold, leaves the draft as it is.
  outbox.onSent('updateItem', (_, { params, body }) => body.category && items.discard(params.id));
  outbox.onSent(
    'updateBusiness',
    (_, { params, body }) => body.category && businesses.discard(params.id),
  );
  outbox.onSent('deleteItem', (_, { params }) => items.discard(params.id));
  outbox.onSent('deleteBusiness', (_, { params }) => businesses.discard(params.id));

  return { items, businesses };
}
