import { defineConfig } from '@playwright/test';
import { look } from './test/browser/support/look';
import { STAGE_ARGS } from './test/browser/support/stage';
import { CHROMIUM } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/prepare.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Only a failing test waits this long, so they are set for a loaded machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      ...CHROMIUM,
      args: [
        ...CHROMIUM.args,
        ...STAGE_ARGS,
        `--blink-settings=defaultFontSize=${look.fontSizePx}`,
      ],
    },
  },
});
