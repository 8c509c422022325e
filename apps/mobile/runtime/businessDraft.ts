import type { BusinessCategory, Hours, LatLng } from '@driver-alert/core';
import type { Connected } from './account';
import { discardLocalPhotos, type DraftPhoto } from './itemDrafts';

/** The business editor's fields as they were entered. An opening may run past midnight. */
export interface BusinessDraft {
  id: string;
  photos: DraftPhoto[];
  name: string;
  category: BusinessCategory | null;
  isMobile: boolean;
  point: LatLng | null;
  address: string;
  openings: Hours[];
}

/** It lasts until the server has taken it, so no failure or restart loses what was entered. */
export function createBusinessDraft({ stored, outbox, device }: Connected) {
  const store = stored<{ draft: BusinessDraft | null }>('businessDraft', 1, { draft: null });

  function discard() {
    discardLocalPhotos(device.photos, store.getState().draft?.photos ?? []);
    store.setState({ draft: null });
  }

  outbox.onSent('createBusiness', discard);
  outbox.onSent('deleteBusiness', discard);
  outbox.onSent('updateBusiness', (_, { body }) => {
    const isFromEditor = body.name !== undefined;
    if (isFromEditor) discard();
  });

  return { store, discard };
}
