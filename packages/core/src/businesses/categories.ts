import { keysOf, type MapSymbol } from '../symbol';

/** `layer` is the map toggle that shows the category. */
export const BUSINESS_KINDS = {
  food_truck: {
    label: 'Food truck',
    layer: 'food',
    color: '#43803C',
    glyph:
      'M5 17H2V5h15l5 7v5h-3M9 17h6M5 17.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M15 17.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M6 8.5h7V12H6zM17 12h5',
  },
  restaurant: {
    label: 'Restaurant',
    layer: 'food',
    color: '#43803C',
    glyph: 'M5 3v5a3 3 0 0 0 6 0V3M8 3v18M19 21V3c-3 1.5-4 6-4 11h4',
  },
  shop: {
    label: 'Shop',
    layer: 'businesses',
    color: '#75689C',
    glyph: 'M5 8h14l1 13H4zM9 11V6a3 3 0 0 1 6 0v5',
  },
  service: {
    label: 'Service',
    layer: 'businesses',
    color: '#75689C',
    glyph: 'M3 8h18v12H3zM9 8V4.5h6V8M3 13.5h18M8 12v3M16 12v3',
  },
} as const satisfies Record<string, MapSymbol & { layer: 'food' | 'businesses' }>;

export type BusinessCategory = keyof typeof BUSINESS_KINDS;
export const BUSINESS_CATEGORIES = keysOf(BUSINESS_KINDS);
