import type { KeyValueStorage, Secrets } from '../types';

interface StorageArea {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** The part of a browser's storage whose keys start with `prefix`. */
export const webStorage = (area: StorageArea, prefix: string): KeyValueStorage => ({
  get: (key) => area.getItem(prefix + key),
  set: (key, value) => area.setItem(prefix + key, value),
  remove: (key) => area.removeItem(prefix + key),
  keys: () =>
    Object.keys(area)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length)),
});

/** A browser has no keychain: a secret is as safe there as all else that the origin stores. */
export const secretsIn = (storage: KeyValueStorage): Secrets => ({
  get: (key) => Promise.resolve(key).then(storage.get),
  set: (key, value) => Promise.resolve().then(() => storage.set(key, value)),
  remove: (key) => Promise.resolve(key).then(storage.remove),
});
