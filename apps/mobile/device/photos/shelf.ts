/** Where photos wait for their upload: among the documents, as the system may empty the cache. */
import { Directory, File, Paths } from 'expo-file-system';
import type { Photos } from '../types';

export interface PhotoShelf extends Omit<Photos, 'pick'> {
  /** Takes over the JPEG at `uri`. */
  put: (id: string, uri: string) => Promise<void>;
}

const folder = () => new Directory(Paths.document, 'photos');

/** Looked up each time, since iOS moves the app's folder at an update. */
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

const remove = (entry: File | Directory) =>
  Promise.resolve().then(() => {
    if (entry.exists) entry.delete();
  });

export const shelf: PhotoShelf = {
  async put(id, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
  },
  uriOf: (id) => Promise.resolve(fileOf(id).uri),
  appendTo(form, field, id) {
    const { exists, uri, name } = fileOf(id);
    if (!exists) return Promise.reject(new Error('This photo is no longer on the phone.'));
    // React Native's forms name a file in this way, and stream it from the disk.
    form.append(field, { uri, name, type: 'image/jpeg' } as unknown as Blob);
    return Promise.resolve();
  },
  discard: (id) => remove(fileOf(id)),
  discardAll: () => remove(folder()),
};
