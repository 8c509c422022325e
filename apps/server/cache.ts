import { LRUCache } from 'lru-cache';
import type { Bus, BusMessage } from './bus';

interface CacheOptions<Key, Value> {
  maxSize: number;
  sizeOf: (value: Value) => number;
  /** Reads from the database. A key that it leaves out has no value, and that is not kept. */
  load: (keys: Key[]) => Promise<Iterable<[Key, Value]>>;
  /** The keys whose values a committed write has changed. */
  staleKeys: (message: BusMessage) => Key[];
}

/**
 * Keeps what was read until a write on any server changes it. The returned function gives the
 * values of some keys, in no particular order.
 */
export function createCache<Key extends string | number, Value extends object>(
  bus: Bus,
  { maxSize, sizeOf, load, staleKeys }: CacheOptions<Key, Value>,
): (keys: Key[]) => Value[] | Promise<Value[]> {
  const kept = new LRUCache<Key, Value>({ maxSize, sizeCalculation: sizeOf });
  /** For each read under way, the keys that no write has overtaken. */
  const reads = new Set<Set<Key>>();

  bus.on('invalidate', (message) => {
    for (const key of staleKeys(message)) {
      kept.delete(key);
      for (const fresh of reads) fresh.delete(key);
    }
  });
  bus.on('gap', () => {
    kept.clear();
    for (const fresh of reads) fresh.clear();
  });

  async function loadInto(values: Value[], keys: Key[]) {
    const fresh = new Set(bus.isLive ? keys : []);
    reads.add(fresh);
    try {
      for (const [key, value] of await load(keys)) {
        if (fresh.has(key)) kept.set(key, value);
        values.push(value);
      }
      return values;
    } finally {
      reads.delete(fresh);
    }
  }

  return (keys) => {
    const values: Value[] = [];
    const missing: Key[] = [];
    for (const key of keys) {
      const value = kept.get(key);
      if (value) values.push(value);
      else missing.push(key);
    }
    return missing.length === 0 ? values : loadInto(values, missing);
  };
}
