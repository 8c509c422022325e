import { keepOffline } from '@driver-alert/mobile/device/map/keepOffline';
import { beforeEach, expect, test, vi } from 'vitest';

const packs = vi.hoisted(() => new Map());

vi.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: {
    getPacks: async () => [...packs.values()],
    deletePack: async (id) => packs.delete(id),
    async createPack({ metadata, mapStyle }) {
      const pack = { id: crypto.randomUUID(), metadata, mapStyle, state: 'complete' };
      const status = async () => pack;
      packs.set(pack.id, Object.assign(pack, { status, resume: () => (pack.state = 'active') }));
    },
    removeListener: vi.fn(),
    clearAmbientCache: vi.fn(),
  },
}));

async function keep(cells, regionId = 'first') {
  await keepOffline({ serverUrl: 'https://alerts.example.org', regionId, cells });
  return [...packs.values()];
}

beforeEach(() => packs.clear());

test("a phone keeps a cell's map, by day and night, for as long as the cell is wanted", async () => {
  const first = await keep([1]);
  expect(first).toHaveLength(2);
  const added = (await keep([1, 2])).filter((pack) => !first.includes(pack));
  expect(await keep([2])).toEqual(added);
  expect(await keep([])).toEqual([]);
});

test('a new region is downloaded anew, by a style that no cache can hold', async () => {
  const [old] = await keep([1]);
  const styles = (await keep([1], 'second')).map(({ mapStyle }) => mapStyle);
  expect(styles).toHaveLength(2);
  expect(styles).not.toContain(old.mapStyle);
});

test('a download that was cut short goes on', async () => {
  const [pack] = await keep([1]);
  pack.state = 'inactive';
  await keep([1]);
  expect(pack.state).toBe('active');
});
