import { BUSINESS_KINDS, HAZARD_KINDS, ROAD_WARNING_KINDS } from '@driver-alert/core';
import { describe, expect, test } from 'vitest';
import { PALETTES, TONES } from '../../apps/mobile/ui/theme';

const linearRgb = (hex) =>
  [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

/** Ottosson's OKLab, in which distance is how different two colours look. */
function oklab(hex) {
  const [r, g, b] = linearRgb(hex);
  const l = Math.cbrt(0.4122 * r + 0.5363 * g + 0.0514 * b);
  const m = Math.cbrt(0.2119 * r + 0.6807 * g + 0.1074 * b);
  const s = Math.cbrt(0.0883 * r + 0.2817 * g + 0.63 * b);
  return [
    0.2105 * l + 0.7936 * m - 0.0041 * s,
    1.978 * l - 2.4286 * m + 0.4506 * s,
    0.0259 * l + 0.7828 * m - 0.8087 * s,
  ];
}

/** WCAG 2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [r, g, b] = linearRgb(hex);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}
function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_ON_GROUND = [
  ...['text', 'muted', 'accent', 'success', 'warning', 'danger'].flatMap((ink) =>
    ['ground', 'surface', 'raised', 'fill'].map((ground) => [ink, ground]),
  ),
  ...Object.values(TONES).map(({ ink, ground }) => [ink, ground]),
  ['onAccent', 'accent'],
  ['onReport', 'report'],
  ...['onInverse', 'mutedOnInverse', 'accentOnInverse'].flatMap((ink) =>
    ['inverse', 'inverseOnScreen'].map((ground) => [ink, ground]),
  ),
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

test.each(Object.values(BUSINESS_KINDS))(
  "the colour of $label is like no hazard's",
  ({ color }) => {
    const own = oklab(color);
    const isAlike = (hazard) =>
      Math.hypot(...oklab(hazard.color).map((v, at) => v - own[at])) < 0.1;
    expect(Object.values(HAZARD_KINDS).filter(isAlike)).toEqual([]);
  },
);
