import type { Tags } from '../../osm/elements';

const CAPS: { key: string; values: RegExp; kph: number }[] = [
  { key: 'smoothness', values: /horrible$/, kph: 8 },
  { key: 'surface', values: /^(mud|sand|grass|rock)$/, kph: 10 },
  { key: 'smoothness', values: /^very_bad$/, kph: 15 },
  { key: 'surface', values: /^(dirt|earth|ground|grass_paver|unhewn_cobblestone)$/, kph: 18 },
  { key: 'surface', values: /^(unpaved|gravel|pebblestone)$/, kph: 24 },
  { key: 'smoothness', values: /^bad$/, kph: 35 },
  { key: 'surface', values: /^(cobblestone|sett|bricks?)$/, kph: 38 },
  { key: 'surface', values: /^(compacted|fine_gravel|paving_stones)$/, kph: 50 },
];

/** A rough road is slower than a smooth one of its class, even where both are below the cap. */
const ROUGH_SHARE = 0.9;

export function slowForSurface(tags: Tags, kph: number): number {
  const cap = CAPS.find(({ key, values }) => tags[key] !== undefined && values.test(tags[key]));
  return cap ? Math.min(cap.kph, kph * ROUGH_SHARE) : kph;
}
