import type { ExpressionSpecification as Expression } from '@maplibre/maplibre-gl-style-spec';
import type { TileLayer } from '../tiles/schema';

export const SOURCE = 'region';

export const from = (layer: TileLayer) => ({ source: SOURCE, 'source-layer': layer });

export const isKind = (...kinds: string[]): Expression => [
  'match',
  ['get', 'kind'],
  kinds,
  true,
  false,
];

/** The table's value for a feature's `kind`. Its last row also serves any other kind. */
export function byKind(table: Record<string, string | number>): Expression {
  const rows = Object.entries(table);
  return ['match', ['get', 'kind'], ...rows.flat(), rows.at(-1)![1]] as unknown as Expression;
}

/** The place of a feature's `kind` in a list. */
export const orderIn = (kinds: readonly string[]): Expression =>
  byKind(Object.fromEntries(kinds.map((kind, index) => [kind, index])));

/** Glides between `[zoom, value]` stops. With a `base` of 2 it grows as the ground does. */
export const byZoom = (stops: [number, number | Expression][], base = 1): Expression => [
  'interpolate',
  ['exponential', base],
  ['zoom'],
  ...stops.flat(),
];
