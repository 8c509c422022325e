/** The design tokens. `onX` is the colour of what stands on `x`; `xSoft` is a ground for text in `x`. */

const day = {
  ground: '#F2F3F7',
  surface: '#FFFFFF',
  /** Controls that float on the map, which by night is as dark as `surface`. */
  raised: '#FFFFFF',
  /** Fields, chips and quiet buttons, on `surface` or `ground`. */
  fill: '#E8EAF0',
  hairline: '#D9DCE3',
  /** The edge of a field, and a switch that is off. */
  outline: '#858B98',
  text: '#11141A',
  muted: '#575E6B',
  accent: '#0A5BD8',
  onAccent: '#FFFFFF',
  accentSoft: '#E3EDFE',
  success: '#146C36',
  successSoft: '#DFF3E5',
  warning: '#855200',
  warningSoft: '#FFF0CF',
  danger: '#C01824',
  dangerSoft: '#FDE7E8',
  report: '#FFB81F',
  onReport: '#11141A',
  /** Toasts and the maneuver card, which share the `onInverse` colours. */
  inverse: '#171B22',
  /** A toast away from the map, where by night black would be lost on the ground. */
  inverseOnScreen: '#171B22',
  onInverse: '#FFFFFF',
  mutedOnInverse: '#B7BECB',
  accentOnInverse: '#8DBBFF',
  scrim: 'rgba(10, 13, 18, 0.45)',
};

export type Colors = typeof day;
export type ColorName = keyof Colors;

const night: Colors = {
  ground: '#0C0E12',
  surface: '#1B1E25',
  raised: '#000000',
  fill: '#2A2E38',
  hairline: '#343945',
  outline: '#767D8B',
  text: '#F3F5F9',
  muted: '#A5ACB9',
  accent: '#6BA6FF',
  onAccent: '#06152E',
  accentSoft: '#172B4C',
  success: '#62D389',
  successSoft: '#14321F',
  warning: '#F5C15A',
  warningSoft: '#382A0C',
  danger: '#FF8589',
  dangerSoft: '#40191D',
  report: '#FFB81F',
  onReport: '#11141A',
  inverse: '#000000',
  inverseOnScreen: '#3F4656',
  onInverse: '#FFFFFF',
  mutedOnInverse: '#B7BECB',
  accentOnInverse: '#8DBBFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { day, night };
export type ThemeName = keyof typeof PALETTES;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The least size of a control, in dp. One that is `blind` can be hit without looking. */
export const touch = { rest: 44, driving: 64, blind: 80 } as const;

/** A column of content grows no wider than this, in landscape or in a desktop browser. */
export const MAX_COLUMN_WIDTH = 600;

export const TYPE_SCALE = {
  display: { size: 34, line: 40, weight: '700' },
  title: { size: 22, line: 28, weight: '700' },
  headline: { size: 17, line: 22, weight: '600' },
  body: { size: 17, line: 23, weight: '400' },
  label: { size: 15, line: 20, weight: '600' },
  detail: { size: 15, line: 20, weight: '400' },
  caption: { size: 13, line: 17, weight: '500' },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

/** For what floats over the map. The faint ring gives it an edge by night, when no shadow shows. */
export const floating = {
  boxShadow: '0 0 0 1px rgba(170, 180, 200, 0.2), 0 2px 10px rgba(10, 13, 18, 0.18)',
} as const;

/** A meaning's text colour and the ground that goes with it. */
export const TONES = {
  neutral: { ink: 'muted', ground: 'fill' },
  accent: { ink: 'accent', ground: 'accentSoft' },
  success: { ink: 'success', ground: 'successSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof TONES;
