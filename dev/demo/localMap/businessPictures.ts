/** The demo's shop fronts and trucks, 800 × 600 with all that matters in the middle band. */
import { BUSINESS_KINDS, type BusinessCategory } from '@driver-alert/core';
import { each } from './itemPictures';

const awning = (x: number, y: number, stripes: number, color: string) =>
  each(
    Array.from({ length: stripes }, (_, index) => (index % 2 ? '#FFF8EC' : color)),
    (fill, index) => `<path d="M${x + index * 40} ${y}h40v42a20 20 0 0 1-40 0z" fill="${fill}"/>`,
  );

const sign = (category: BusinessCategory, x: number, y: number, color: string) =>
  `<path d="${BUSINESS_KINDS[category].glyph}" transform="translate(${x} ${y}) scale(3.6)" fill="none"
    stroke="${color}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>`;

const tree = (x: number) => `<path d="M${x} 440V330" stroke="#6B4426" stroke-width="9"/>
  <circle cx="${x}" cy="305" r="46" fill="#45A067"/><circle cx="${x - 20}" cy="335" r="30" fill="#2F7D4F"/>`;

const street = (scene: string) => `<rect width="800" height="600" fill="#CDE7F5"/>
  <path d="M0 440V170h90v-50h110v90h380V140h120v60h100v240z" fill="#B4D2E4"/>
  <rect y="436" width="800" height="164" fill="#C9C4BA"/>${tree(62)}${tree(742)}${scene}`;

export const shopFront = (category: BusinessCategory, color: string): string =>
  street(`<path d="M130 0h540v440H130z" fill="#F0E3CE"/><path d="M150 170h500v270H150z" fill="${color}"/>
    ${each([185, 350, 515], (x) => `<rect x="${x}" y="30" width="100" height="105" rx="4" fill="#9CC3DA" stroke="#fff" stroke-width="8"/>`)}
    <path d="M175 215h310v180H175zM520 215h105v225H520z" fill="#FFE9B8"/>${sign(category, 287, 278, color)}
    <path d="M537 325v40" stroke="${color}" stroke-width="7" stroke-linecap="round"/>
    <path d="M150 200h500v52H150z" opacity=".16"/>${awning(140, 172, 13, color)}`);

export const foodTruck = (color: string): string =>
  street(`
  <path d="M165 180h355q22 0 34 20l62 98 44 14q14 5 14 22v72H140V205q0-25 25-25" fill="${color}"/>
  <path d="M140 352h534v54H140z" fill="#D8402F"/><path d="M508 208h26l54 88h-80z" fill="#BFE3F5"/>
  <path d="M195 215h260v108H195z" fill="#4A2B18"/>${each([262, 325, 388], (x) => `<path d="M${x - 24} 320a24 24 0 0 1 48 0z" fill="#FFD98A" stroke="#6CBF5B" stroke-width="5"/>`)}
  <rect x="180" y="320" width="290" height="13" rx="6" fill="#FFF8EC"/>${awning(185, 200, 7, '#D8402F')}
  <circle cx="660" cy="335" r="9" fill="#FFF8EC"/>
  ${each([240, 570], (x) => `<circle cx="${x}" cy="408" r="29" fill="#DDE2E8" stroke="#252A31" stroke-width="22"/>`)}`);
