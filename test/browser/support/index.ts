/**
 * The browser tests' `test`. Each test gets a `town` of its own:
 *
 *     test.use({ map: 'montevideo' });
 *     test('…', async ({ town }) => {
 *       const ana = await town.phone('Ana');
 *       await ana.tap('Report');
 *     });
 */
import { test as base, expect } from '@playwright/test';
import { look } from './look';
import { createMapShelf, SMALL_TOWN, type TestMap } from './maps';
import { openStage, type Stage } from './stage';
import { openTown, type Town } from './town';

export { expect };
export type { Town };

interface Fixtures {
  map: TestMap;
  /** What the town's clock shows at the start. From there it runs, and can be moved on. */
  startTime: string;
  /** The server's, as the environment would give them. */
  settings: Record<string, string>;
  town: Town;
}

interface WorkerFixtures {
  maps: ReturnType<typeof createMapShelf>;
  stage: Stage;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  map: [SMALL_TOWN, { option: true }],
  startTime: [look.startTime, { option: true }],
  settings: [{}, { option: true }],

  maps: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const shelf = createMapShelf();
      await use(shelf);
      await shelf.close();
    },
    { scope: 'worker' },
  ],

  stage: [
    async ({ browser }, use) => {
      const stage = await openStage(browser);
      await use(stage);
      await stage.close();
    },
    { scope: 'worker' },
  ],

  town: async ({ stage, maps, map, startTime, settings }, use) => {
    const town = await openTown(stage, await maps.open(map), { startTime, settings });
    await use(town);
    await town.close();
    expect(town.pageErrors, 'errors that the app left uncaught').toEqual([]);
  },
});
