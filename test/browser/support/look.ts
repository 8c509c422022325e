/**
 * How the tests' phones look, for a review by eye:
 *
 *     SCREENSHOTS=/tmp/shots LOOK=360x640,night,large-text npx playwright test
 */
const { SCREENSHOTS, LOOK = '' } = process.env;
const [, width = 390, height = 800] = /(\d+)x(\d+)/.exec(LOOK) ?? [];

export const look = {
  screenshotDir: SCREENSHOTS,
  screen: { width: Number(width), height: Number(height) },
  /** A Wednesday, by day or by night in Montevideo and in Germany alike. */
  startTime: LOOK.includes('night') ? '2030-03-13T01:00:00Z' : '2030-03-13T14:00:00Z',
  fontSizePx: LOOK.includes('large-text') ? 24 : 16,
};
