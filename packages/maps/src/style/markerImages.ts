/** The images that the app puts on the map. A white rim sets each off by day and by night. */
import { MAP_IMAGES } from '@driver-alert/contract';
import {
  BUSINESS_CATEGORIES,
  BUSINESS_KINDS,
  HAZARD_KINDS,
  HAZARD_TYPES,
  keysOf,
  ROAD_WARNING_KINDS,
  ROAD_WARNING_TYPES,
  type BusinessStatus,
  type MapSymbol,
} from '@driver-alert/core';
import { icon, SHADOW, type SpriteImage } from './sprite';

const WHITE = '#FFFFFF';
const BLUE = '#0A6CFF';
const DEEP_BLUE = '#0A5BD8';
const NAVY = '#0A3A8C';
const GREEN = '#17924A';
const GREY = '#858C98';
const INK = '#1C2028';

const path = (glyph: string) => `<path d="${glyph}"/>`;
const disc = (x: number, y: number, radius: number, fill: string, extra = '') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${extra}/>`;

const pin = (color: string, face: string): SpriteImage => ({
  width: 46,
  height: 53,
  svg:
    `<path d="M23 3a19 19 0 0 1 8.2 36.14c-3.2 1.6-5.2 5.4-6.8 9.4a1.5 1.5 0 0 1-2.8 0c-1.6-4-3.6-7.8-6.8-9.4A19 19 0 0 1 23 3z"
      fill="${WHITE}" ${SHADOW}/>` +
    disc(23, 22, 16.5, color) +
    icon(face, 23, 21.5, 21, WHITE),
});

const CHEQUERED_FLAG =
  path('M5 22V4h15v11H5') +
  `<path d="M5 4h5v3.7H5zM15 4h5v3.7h-5zM10 7.7h5v3.6h-5zM5 11.3h5V15H5zM15 11.3h5V15h-5z" fill="${WHITE}" stroke="none"/>`;

/** A square plate, like a fixed sign, where a report is a pin. */
const plate = ({ color, glyph }: MapSymbol): SpriteImage => ({
  width: 36,
  height: 36,
  svg:
    `<rect x="4" y="4" width="28" height="28" rx="8" fill="${WHITE}" ${SHADOW}/>
     <rect x="6" y="6" width="24" height="24" rx="6" fill="${color}"/>` +
    icon(path(glyph), 18, 18, 17, WHITE),
});

const badge = (color: string, glyph: string) =>
  disc(35, 10, 8, WHITE) + disc(35, 10, 6.5, color) + icon(path(glyph), 35, 10, 10, WHITE, 4);

/** No two differ by colour alone: closed is hollow, and each has a badge of its own or none. */
function businessMarkers({ color, glyph }: MapSymbol): Record<BusinessStatus, SpriteImage> {
  const marker = (fill: string, ink: string, mark = '') => ({
    width: 44,
    height: 44,
    svg:
      disc(22, 22, 16, WHITE, SHADOW) +
      disc(22, 22, 14, fill) +
      icon(path(glyph), 22, 22, 17, ink) +
      mark,
  });
  return {
    serving: marker(color, WHITE, badge(GREEN, 'M5 12.5l5 5 9-10')),
    open: marker(color, WHITE),
    closed: marker(WHITE, color, badge(GREY, 'M6 12h12')),
    stale: marker(GREY, WHITE, badge(INK, 'M12 4v8l5.5 4')),
  };
}

const PRICE_TAG: SpriteImage = {
  width: 40,
  height: 32,
  svg: `<rect x="4" y="4" width="32" height="24" rx="11" fill="${WHITE}" ${SHADOW}/>`,
  fit: { content: [12, 8], stretch: [15, 15] },
};

const CHOSEN_TAG: SpriteImage = {
  ...PRICE_TAG,
  svg: `${PRICE_TAG.svg}<rect x="5.5" y="5.5" width="29" height="21" rx="9.5" fill="${DEEP_BLUE}"/>`,
};

/** A white disc in a blue glow. */
const puck = (centre: number, radius: number, face: string): SpriteImage => ({
  width: 2 * centre,
  height: 2 * centre,
  svg:
    disc(centre, centre, centre - 1, BLUE, 'opacity="0.16"') +
    disc(centre, centre, radius, WHITE, SHADOW) +
    face,
});

const ARROW = `<path d="M30 17l10 23-10-5-10 5z" fill="${BLUE}" stroke="${BLUE}" stroke-width="3" stroke-linejoin="round"/>`;

const ARROW_HEAD: SpriteImage = {
  width: 40,
  height: 40,
  svg: `<path d="M20 3L34 23H6z" fill="${WHITE}" stroke="${NAVY}" stroke-width="2" stroke-linejoin="round"/>`,
};

export function markerImages(): Record<string, SpriteImage> {
  const images: Record<string, SpriteImage> = {
    [MAP_IMAGES.priceTag]: PRICE_TAG,
    [MAP_IMAGES.chosenTag]: CHOSEN_TAG,
    [MAP_IMAGES.car]: puck(30, 21, ARROW),
    [MAP_IMAGES.arrowHead]: ARROW_HEAD,
    [MAP_IMAGES.position]: puck(22, 11, disc(22, 22, 8, BLUE)),
    [MAP_IMAGES.clearance]: { width: 10, height: 10, svg: '' },
    [MAP_IMAGES.destination]: pin(INK, CHEQUERED_FLAG),
  };
  for (const type of HAZARD_TYPES) {
    images[MAP_IMAGES.hazard(type)] = pin(HAZARD_KINDS[type].color, path(HAZARD_KINDS[type].glyph));
  }
  for (const type of ROAD_WARNING_TYPES)
    images[MAP_IMAGES.warning(type)] = plate(ROAD_WARNING_KINDS[type]);
  for (const category of BUSINESS_CATEGORIES) {
    const markers = businessMarkers(BUSINESS_KINDS[category]);
    for (const status of keysOf(markers)) {
      images[MAP_IMAGES.business(category, status)] = markers[status];
    }
  }
  return images;
}
