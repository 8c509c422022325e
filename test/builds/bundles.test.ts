/** What goes into the bundles that ship, read from their source maps. */
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { HERMES_OPTIONS, PHONE_APP_DIR, runExpo } from '../../dev/expo';

const OUT_DIR = join(PHONE_APP_DIR, '.expo/bundles');

beforeAll(async () => {
  await runExpo(PHONE_APP_DIR, [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUT_DIR}`,
    `--max-workers=${availableParallelism()}`,
    ...HERMES_OPTIONS,
  ]);
  return () => rmSync(OUT_DIR, { recursive: true });
});

/** Paths from the repository's root, with a leading slash. */
function sourcesOf(platform: string): string[] {
  const dir = join(OUT_DIR, '_expo/static/js', platform);
  return readdirSync(dir)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(dir, file), 'utf8')).sources);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds the app and its two packages, and nothing from dev/, test/ or the server', () => {
    const ours = sourcesOf(platform).filter((path) => /^\/(?!node_modules\/)/.test(path));
    const homes = new Set(ours.map((path) => path.split('/').slice(1, 3).join('/')));
    expect(homes).toEqual(new Set(['apps/mobile', 'packages/contract', 'packages/core']));
  });

  test("holds the phone's adapters and map, and not the browser's", () => {
    const sources = sourcesOf(platform);
    expect(sources).toContain('/apps/mobile/device/location/location.ts');
    expect(sources).toContain('/apps/mobile/device/map/MapView.tsx');
    expect(sources.filter((path) => /^\/apps\/.*\.web\.|\/maplibre-gl\//.test(path))).toEqual([]);
  });
});
