import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importRegion, readManifest } from '@driver-alert/maps';
import { DEMO_REGION_DIR, DEMO_START } from '../../../dev/demo/region';
import { openRegionFromSource } from '../../../dev/openRegion';
import { sketchToOsm, type Sketch } from '../../../packages/maps/test/support/sketch';

export type TestMap = Sketch | 'montevideo';

/** The map of a test that names none. It lies in Germany; A to B is 1 km. */
export const SMALL_TOWN: Sketch = {
  gridM: 500,
  drawing: `
    C-F
    | |
    B-E
    | |
    A-D
    |
    S`,
  ways: {
    SABC: { highway: 'primary', name: 'Main Street', maxspeed: '50' },
    DEF: { highway: 'secondary', name: 'Park Avenue', maxspeed: '50' },
    AD: { highway: 'residential', name: 'First Street', maxspeed: '30' },
    BE: { highway: 'residential', name: 'Second Street', maxspeed: '30' },
    CF: { highway: 'residential', name: 'Third Street', maxspeed: '30' },
  },
  nodes: {
    C: { amenity: 'library', name: 'Town Library' },
    E: { amenity: 'fuel', name: 'Fuel Stop' },
  },
};

const openFolder = async (dir: string) => ({
  region: await openRegionFromSource(dir),
  timeZone: readManifest(dir).locality.timeZone,
});

/** Imports and opens each map once for all the tests of a worker. */
export function createMapShelf() {
  const scratch = mkdtempSync(join(tmpdir(), 'driver-alert-maps-'));
  const opened = new Map<string, Awaited<ReturnType<typeof load>>>();

  async function load(map: TestMap) {
    if (map === 'montevideo') {
      const at = () => ({ lat: DEMO_START.lat, lng: DEMO_START.lng });
      return { ...(await openFolder(DEMO_REGION_DIR)), at };
    }
    const { xml, at } = sketchToOsm(map);
    const dir = join(scratch, String(opened.size));
    writeFileSync(`${dir}.osm`, xml);
    await importRegion(`${dir}.osm`, dir, { name: 'Testville' });
    return { ...(await openFolder(dir)), at };
  }

  return {
    async open(map: TestMap) {
      const key = JSON.stringify(map);
      if (!opened.has(key)) opened.set(key, await load(map));
      return opened.get(key)!;
    },
    async close() {
      await Promise.all([...opened.values()].map(({ region }) => region.close()));
      rmSync(scratch, { recursive: true });
    },
  };
}
