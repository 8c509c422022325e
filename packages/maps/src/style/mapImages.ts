/** The images of the map itself: places, road shields and one-way arrows. */
import { readFileSync } from 'node:fs';
import { MAP_THEMES, type MapTheme } from '@driver-alert/contract';
import { keysOf } from '@driver-alert/core';
import type { PoiKind } from '../tiles/labelTags';
import { PALETTES, type Palette } from './palette';
import { POI_LOOKS } from './pois';
import { icon, type SpriteImage } from './sprite';

export const ONEWAY_IMAGE = 'oneway';
export const EXIT_IMAGE = 'exit';
export const poiImage = (kind: PoiKind): string => `poi-${kind}`;
export const shieldImage = (theme: MapTheme): string => `shield-${theme}`;

function poi(kind: PoiKind): SpriteImage {
  const look = POI_LOOKS[kind];
  const file = new URL(import.meta.resolve(`@tabler/icons/outline/${look.icon}.svg`));
  const paths = readFileSync(file, 'utf8').replace(/<\/?svg[^>]*>/g, '');
  return {
    width: 20,
    height: 20,
    svg: `<circle cx="10" cy="10" r="9.5" fill="${look.color}"/>${icon(paths, 10, 10, 12, '#FFF', 2.4)}`,
  };
}

function shield({ fill, edge }: Palette['shield']): SpriteImage {
  return {
    width: 18,
    height: 16,
    svg: `<rect x="0.5" y="0.5" width="17" height="15" rx="4" fill="${fill}" stroke="${edge}"/>`,
    fit: { content: [3, 2], stretch: [5, 5] },
  };
}

export function mapImages(): Record<string, SpriteImage> {
  const images: Record<string, SpriteImage> = {
    [EXIT_IMAGE]: shield({ fill: '#4F7563', edge: '#DCE5E0' }),
    [ONEWAY_IMAGE]: {
      width: 18,
      height: 10,
      svg: icon('<path d="M2 12h19M16 7.5l5 4.5-5 4.5"/>', 9, 5, 18, '#939CAA'),
    },
  };
  for (const kind of keysOf(POI_LOOKS)) images[poiImage(kind)] = poi(kind);
  for (const theme of MAP_THEMES) images[shieldImage(theme)] = shield(PALETTES[theme].shield);
  return images;
}
