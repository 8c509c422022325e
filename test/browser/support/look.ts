/**
 * How the tests' phones look, for a review by eye:
 *
 *     SCREENSHOTS=DIR LOOK=360x640,night,large-text,notch npx playwright test
 */
const { SCREENSHOTS, LOOK = '' } = process.env;
const [, width = 390, height = 800] = /(\d+)x(\d+)/.exec(LOOK) ?? [];

export const look = {
  screenshotDir: SCREENSHOTS,
  screen: { width: Number(width), height: Number(height) },
  /** A Wednesday, by day or by night in Montevideo and in Germany alike. */
  startTime: LOOK.includes('night') ? '2030-03-13T01:00:00Z' : '2030-03-13T14:00:00Z',
  colorScheme: LOOK.includes('night') ? 'dark' : 'light',
  fontSizePx: LOOK.includes('large-text') ? 24 : 16,
  hasNotch: LOOK.includes('notch'),
};

/** What the system covers: a small Android's two bars, or an iPhone's island and home bar. */
export function insetsOf({ width, height }) {
  if (Math.max(width, height) < 700) return { top: 24, bottom: 16 };
  return width > height ? { left: 59, right: 59, bottom: 21 } : { top: 59, bottom: 34 };
}
