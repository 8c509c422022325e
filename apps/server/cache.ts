import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Bus, BusMessage } from './bus';

interface CacheOptions<Key, Value> {
  maxSize: number;
  sizeOf: (value: Value) => number;
  /** Reads from the database. A key that it leaves out has no value, and that is not kept. */
  load: (keys: Key[]) => Promise<Iterable<[Key, Value]>>;
  /** Rows are read on the thread that sends the alerts, so many keys are loaded a few at a time. */
  keysPerLoad?: number;
  /** The keys whose values a committed write has changed. */
  staleKeys: (message: BusMessage) => Key[];
  /** For a value that time alone can outdate. */
  hasRunOut?: (value: Value) => boolean;
}

/**
 * Keeps what was read until a write on any server changes it. The returned function gives the
 * values of some keys, in no particular order. Those who want a key at the same moment, as all do
 * after a restart, share one read.
 */
export function createCache<Key extends string | number, Value extends object>(
  bus: Bus,
  { maxSize, sizeOf, load, keysPerLoad = Infinity, staleKeys, hasRunOut }: CacheOptions<Key, Value>,
): (keys: Key[]) => Value[] | Promise<Value[]> {
  const kept = new LRUCache<Key, Value>({ maxSize, sizeCalculation: sizeOf });
  /** The reads under way that no write has overtaken. */
  const reads = new Map<Key, Promise<Map<Key, Value>>>();

  bus.on('invalidate', (message) => {
    for (const key of staleKeys(message)) {
      kept.delete(key);
      reads.delete(key);
    }
  });
  bus.on('gap', () => {
    kept.clear();
    reads.clear();
  });

  function current(key: Key): Value | undefined {
    const value = kept.get(key);
    return value && hasRunOut?.(value) ? undefined : value;
  }

  function startRead(keys: Key[]): void {
    const read = load(keys).then((entries) => new Map(entries));
    const finish = (loaded?: Map<Key, Value>) => {
      for (const key of keys.filter((each) => reads.get(each) === read)) {
        reads.delete(key);
        const value = loaded?.get(key);
        if (value && bus.isLive) kept.set(key, value);
      }
    };
    for (const key of keys) reads.set(key, read);
    read.then(finish, () => finish());
  }

  async function loadInto(values: Value[], keys: Key[]): Promise<Value[]> {
    for (let first = 0; first < keys.length; first += keysPerLoad) {
      if (first > 0) await yieldToOthers();
      const some = keys.slice(first, first + keysPerLoad);
      const known = some.map(current);
      const unasked = some.filter((key, at) => !known[at] && !reads.has(key));
      if (unasked.length > 0) startRead(unasked);
      const found = some.map(async (key, at) => known[at] ?? (await reads.get(key))?.get(key));
      for (const value of await Promise.all(found)) if (value) values.push(value);
    }
    return values;
  }

  return (keys) => {
    const values: Value[] = [];
    const missing: Key[] = [];
    for (const key of keys) {
      const value = current(key);
      if (value) values.push(value);
      else missing.push(key);
    }
    return missing.length === 0 ? values : loadInto(values, missing);
  };
}
