import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../device';

/**
 * Opens a store that outlives the process. A field added to `initial` needs no new version. Any
 * other change does, and `persist` drops what an earlier version wrote unless it is given a
 * `migrate`.
 */
export type OpenStored = <State extends object>(
  name: string,
  version: number,
  initial: State,
) => StoreApi<State>;

/** The stores whose keys start with `prefix`. With no room left they go on in memory. */
export function createShelf(storage: KeyValueStorage, prefix: string, onFull: () => void) {
  let isErased = false;
  const guarded = {
    getItem: storage.get,
    removeItem: storage.remove,
    setItem(key: string, value: string) {
      try {
        if (!isErased) storage.set(key, value);
      } catch {
        onFull();
      }
    },
  };

  const open: OpenStored = (name, version, initial) =>
    createStore<typeof initial>()(
      persist(() => initial, {
        name: prefix + name,
        version,
        storage: createJSONStorage(() => guarded),
      }),
    );

  /** For good: a reply that comes late cannot write anything back. */
  function erase() {
    isErased = true;
    for (const key of storage.keys()) if (key.startsWith(prefix)) storage.remove(key);
  }

  return { open, erase };
}
