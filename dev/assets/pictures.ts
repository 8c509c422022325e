/** The app's mark, on a grid of 100: the car's arrow, with a warning spreading out ahead of it. */
import { PALETTES } from '@driver-alert/mobile/ui/theme';

const { accent, onAccent, report } = PALETTES.day;

const mark = (scale: number, waveColor: string) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
     stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M50 46 66 80 50 72 34 80z" fill="${onAccent}" stroke="${onAccent}"/>
    <path d="M36.5 38.5a19 19 0 0 1 27 0M27 29a32.5 32.5 0 0 1 46 0" fill="none" stroke="${waveColor}"/>
  </g>`;

const ground = (cornerRadius: number) =>
  `<rect width="100" height="100" rx="${cornerRadius}" fill="${accent}"/>`;

const svg = (sizePx: number, body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${body}</svg>`;

export const PICTURES = {
  icon: svg(1024, ground(0) + mark(1, report)),
  /** For the splash and Android's adaptive icon, whose masks leave the middle 61%. */
  mark: svg(1024, mark(0.66, report)),
  /** Android's status bar takes only the outline. */
  notification: svg(96, mark(1.35, onAccent)),
  favicon: svg(96, ground(22) + mark(1.1, report)),
};
