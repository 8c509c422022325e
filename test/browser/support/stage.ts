/**
 * What one town after another uses: an address, and a browser context for each phone. Compiling
 * the app is a third of a short test's work, and Chromium keeps the result as long as the address
 * is the same and the process lives.
 */
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { openGateway } from '../../../dev/gateway';

/** A context's tabs share a process. No test runs long enough for optimised code to pay. */
export const STAGE_ARGS = [
  '--process-per-site',
  '--js-flags=--no-flush-bytecode --no-maglev --no-turbofan',
];

export async function openStage(browser: Browser) {
  const gateway = await openGateway('127.0.0.1', 0);
  const url = `http://127.0.0.1:${gateway.port}`;
  /** Each is a tab with no script, which keeps its context's process alive. */
  const spares: { settings: string; keeper: Page }[] = [];

  async function newKeeper(options: BrowserContextOptions) {
    const keeper = await (await browser.newContext({ ...options, baseURL: url })).newPage();
    await keeper.goto('/elsewhere.html');
    return keeper;
  }

  return {
    gateway,
    url,

    /** A new tab with empty storage, in a context that no other phone is using. */
    async openTab(options: BrowserContextOptions) {
      const settings = JSON.stringify(options);
      const index = spares.findIndex((spare) => spare.settings === settings);
      const keeper = index < 0 ? await newKeeper(options) : spares.splice(index, 1)[0].keeper;
      const page = await keeper.context().newPage();

      async function close() {
        await page.close();
        const devTools = await keeper.context().newCDPSession(keeper);
        await devTools.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'all' });
        await devTools.detach();
        spares.push({ settings, keeper });
      }
      return { page, close };
    },

    async close() {
      await Promise.all(spares.map(({ keeper }) => keeper.context().close()));
      await gateway.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;
