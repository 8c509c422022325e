import { BUSINESS_KINDS, HAZARD_KINDS, ROAD_WARNING_KINDS } from '@driver-alert/core';
import { describe, expect, test } from 'vitest';
import { PALETTES, TONES } from '../../apps/mobile/ui/theme';

/** WCAG 2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}
function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_ON_GROUND = [
  ...['text', 'muted', 'accent', 'success', 'warning', 'danger'].flatMap((ink) =>
    ['ground', 'surface', 'fill'].map((ground) => [ink, ground]),
  ),
  ...Object.values(TONES).map(({ ink, ground }) => [ink, ground]),
  ['onAccent', 'accent'],
  ['onReport', 'report'],
  ...['onInverse', 'mutedOnInverse', 'accentOnInverse'].map((ink) => [ink, 'inverse']),
];

describe.each(Object.entries(PALETTES))('by %s', (_name, colors) => {
  test.each(TEXT_ON_GROUND)('%s on %s has a contrast of 4.5', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['ground', 'surface'])("a field's edge on %s has a contrast of 3", (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.values({ ...HAZARD_KINDS, ...ROAD_WARNING_KINDS, ...BUSINESS_KINDS }))(
  'the symbol of $label stands out from its disc',
  ({ color }) => expect(contrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5),
);
