import { clear, createStore, del, get, set } from 'idb-keyval';
import type { PhotoShelf } from './shelf';

const store = createStore('photos', 'jpegs');
const objectUrls = new Map<string, string>();

async function blobOf(id: string): Promise<Blob> {
  const bytes = await get<ArrayBuffer>(id, store);
  if (!bytes) throw new Error('This photo is no longer in the browser.');
  return new Blob([bytes], { type: 'image/jpeg' });
}

function forgetUrl(id: string): void {
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
}

export const shelf: PhotoShelf = {
  async put(id, uri) {
    // As bytes, since Safari stores no blob in a private window.
    await set(id, await (await fetch(uri)).arrayBuffer(), store);
    objectUrls.set(id, uri);
  },
  async uriOf(id) {
    const url = objectUrls.get(id) ?? URL.createObjectURL(await blobOf(id));
    objectUrls.set(id, url);
    return url;
  },
  appendTo: async (form, field, id) => form.append(field, await blobOf(id), `${id}.jpg`),
  discard(id) {
    forgetUrl(id);
    return del(id, store);
  },
  discardAll() {
    [...objectUrls.keys()].forEach(forgetUrl);
    return clear(store);
  },
};
