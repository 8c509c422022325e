/** A phone's screen as a whole: its size, its picture, and what axe finds on it. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { insetsOf, look } from './look';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

/** Tints what the notch and the system's bars would cover. */
const INSETS_CSS = `html::after {
  content: ''; position: fixed; inset: 0; z-index: 2147483647; border: solid #f0f3;
  border-width: ${['top', 'right', 'bottom', 'left'].map((side) => `env(safe-area-inset-${side})`).join(' ')};
}`;

export async function holdScreen(page: Page) {
  const devTools = look.hasNotch ? await page.context().newCDPSession(page) : null;
  const setInsets = (screen) =>
    devTools?.send('Emulation.setSafeAreaInsetsOverride', { insets: insetsOf(screen) });
  await setInsets(page.viewportSize());

  async function seriousViolations() {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
    return page.evaluate(async () => {
      const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
    });
  }

  return {
    /** The notch turns with the phone. */
    async resize(screen: { width: number; height: number }) {
      await setInsets(screen);
      await page.setViewportSize(screen);
    },

    /** Fails on anything that axe calls serious or critical. */
    expectAccessible: async () => expect(await seriousViolations()).toEqual([]),

    /** Does nothing unless `SCREENSHOTS` names a folder. Then axe checks each picture's screen too. */
    async screenshot(name: string) {
      if (!look.screenshotDir) return;
      await page.evaluate(async () => {
        const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
        const repaint = (until) =>
          Promise.all(
            [...simulation.maps].map((map) => {
              map.triggerRepaint();
              return Promise.race([map.once(until), pause(10_000)]);
            }),
          );
        await pause(400);
        await repaint('idle');
        window.isPainting = true;
        await repaint('render');
      });
      await page.screenshot({ path: join(look.screenshotDir, `${name}.png`), style: INSETS_CSS });
      await page.evaluate(() => (window.isPainting = false));
      expect.soft(await seriousViolations(), name).toEqual([]);
    },
  };
}
