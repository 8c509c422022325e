import { afterEach, expect, test, vi } from 'vitest';
import { createClient, RefusedError, UnreachableError } from '../src';

const clientOn = (fetch) => createClient({ serverUrl: 'http://town.test', token: 't', fetch });

afterEach(() => vi.useRealTimers());

test("a query is spelled out as text, and a user's words stay one value", async () => {
  const fetch = vi.fn(async () => Response.json({ places: [], hazards: [], nextCursor: null }));
  await clientOn(fetch)('searchPlaces', { query: { q: 'B&Q #1', lat: -34.9, lng: 1e-7 } });
  await clientOn(fetch)('listHazards', {
    query: { bbox: { west: 1, south: 2, east: 1.1, north: 2.1 } },
  });
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'http://town.test/places?q=B%26Q+%231&lat=-34.9&lng=1e-7',
    'http://town.test/hazards?bbox=1%2C2%2C1.1%2C2.1',
  ]);
});

test("a refusal carries the server's code and words", async () => {
  const error = { code: 'signed_out', message: 'Sign in again.' };
  const call = clientOn(async () => Response.json({ error }, { status: 401 }))('getMe', {});
  await expect(call).rejects.toBeInstanceOf(RefusedError);
  await expect(call).rejects.toMatchObject({ status: 401, ...error });
});

test.each([200, 401, 502])(
  "a hotspot's page with status %i is no answer of ours",
  async (status) => {
    const call = clientOn(async () => new Response('<html>', { status }))('getMe', {});
    await expect(call).rejects.toBeInstanceOf(UnreachableError);
  },
);

test('a request gives up after 8 s', async () => {
  vi.useFakeTimers();
  const hang = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const failed = vi.fn();
  clientOn(hang)('getMe', {}).catch(failed);
  await vi.advanceTimersByTimeAsync(7999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.any(UnreachableError));
});
