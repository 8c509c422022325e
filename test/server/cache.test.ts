import { Bus } from '@driver-alert/server/bus';
import { createCache } from '@driver-alert/server/cache';
import { expect, test, vi } from 'vitest';

/** A read takes the row as it is when the read starts, and answers later. */
function startCache() {
  const bus = new Bus();
  bus.setLive(true);
  const row = { revision: 1 };
  const load = vi.fn(async (keys) => keys.map((key) => [key, { ...row }]));
  const options = { maxSize: 9, sizeOf: () => 1, keysPerLoad: 2, staleKeys: ({ cells }) => cells };
  return { bus, row, load, get: createCache(bus, { ...options, load }) };
}

test('a key is read once, however many want it at once, and few keys at a time', async () => {
  const { get, load } = startCache();
  const answers = await Promise.all([get([1, 2, 3]), get([2, 3])]);
  expect([...answers, await get([1, 3])].map(({ length }) => length)).toEqual([3, 2, 2]);
  expect(load.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

test('a read that a write overtakes is neither kept nor shared with later callers', async () => {
  const { get, bus, row } = startCache();
  const overtaken = get([1, 2]);
  row.revision = 2;
  bus.hear([{ cells: [1, 2] }]);
  expect(await get([1])).toEqual([{ revision: 2 }]);
  await overtaken;
  expect(await get([2])).toEqual([{ revision: 2 }]);
});

test('nothing is kept of a failed read, or while the other servers cannot be heard', async () => {
  const { get, bus, row, load } = startCache();
  load.mockRejectedValueOnce(new Error('No'));
  await expect(get([1])).rejects.toThrow('No');
  await get([1]);
  bus.setLive(false);
  for (row.revision of [2, 3]) expect(await get([1])).toEqual([row]);
});
