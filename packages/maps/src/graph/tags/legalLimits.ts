/**
 * What codes such as `DE:urban` stand for, as `maxspeed` would say it. A code whose limit differs
 * within its country (`GB:urban`, `FR:rural`, `ES:urban`) is left out, and so gives no sign.
 */
const COUNTRIES: Record<string, Record<string, string>> = {
  urban: {
    '50': 'AD AT BE-VLG BE-WAL BG CH CZ DE DK EE FI FR GR HR HU IE IS IT LI LT LU LV MC NL NO NZ PL PT RO RS SE SI SK TR UA',
    '60': 'BY KZ RU ZA',
    '30': 'BE-BRU',
  },
  rural: {
    '70': 'BE-BRU BE-VLG SE',
    '80': 'CH DK FI LI NL NO RS',
    '90': 'AD BE-WAL BG BY CZ EE ES GR HR HU IT LU PL PT RO RU SI SK TR UA',
    '100': 'AT DE NZ ZA',
  },
  trunk: { '100': 'CH NL PT RO', '110': 'CZ HU IT' },
  motorway: {
    '110': 'BY RU',
    '120': 'BE CH ES IE PT ZA',
    '130': 'AT CZ DK FR GR HR HU IT LU RO RS SI SK UA',
    '140': 'BG PL',
    '70 mph': 'GB UK',
    none: 'DE',
  },
  living_street: { '15': 'NL', '20': 'BE BY CH CZ ES FR HU PL PT RU SK UA' },
  bicycle_road: { '30': 'AT DE' },
  nsl_single: { '60 mph': 'GB UK' },
  nsl_dual: { '70 mph': 'GB UK' },
};

export const LEGAL_LIMITS = new Map(
  Object.entries(COUNTRIES).flatMap(([kind, limits]) =>
    Object.entries(limits).flatMap(([limit, countries]) =>
      countries.split(' ').map((country) => [`${country}:${kind}`.toLowerCase(), limit] as const),
    ),
  ),
);
