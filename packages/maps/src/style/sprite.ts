import potpack from 'potpack';
import sharp from 'sharp';

/** Sizes are in points. */
export interface SpriteImage {
  width: number;
  height: number;
  /** SVG elements, which may use `SHADOW`. */
  svg: string;
  /** For an image that is fitted to text: the box for the text, and the part that may stretch. */
  fit?: { content: Inset; stretch: Inset };
}

type Inset = [x: number, y: number];

export const SHADOW = 'filter="url(#shadow)"';
const SHADOW_FILTER = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
  <feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-color="#0B1220" flood-opacity="0.38"/></filter>`;
/** Keeps an image from bleeding into its neighbour. */
const GAP = 2;

/** Draws paths of the 24-unit icon grid, `size` wide, around a centre. */
export const icon = (
  paths: string,
  x: number,
  y: number,
  size: number,
  color: string,
  strokeWidth = 2,
): string =>
  `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})" fill="none" stroke="${color}"
    stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">${paths}</g>`;

function describe({ width, height, fit }: SpriteImage, x: number, y: number, pixelRatio: number) {
  const px = (...points: number[]) => points.map((value) => value * pixelRatio);
  const place = {
    x: x * pixelRatio,
    y: y * pixelRatio,
    width: width * pixelRatio,
    height: height * pixelRatio,
    pixelRatio,
  };
  if (!fit) return place;
  const { content, stretch } = fit;
  return {
    ...place,
    content: px(...content, width - content[0], height - content[1]),
    stretchX: [px(stretch[0], width - stretch[0])],
    stretchY: [px(stretch[1], height - stretch[1])],
  };
}

/** Packs images into one sheet, with the index by which MapLibre finds each. */
export async function drawSprite(images: Record<string, SpriteImage>, pixelRatio: number) {
  const cells = Object.entries(images).map(([name, image]) => ({
    name,
    image,
    x: 0,
    y: 0,
    w: image.width + GAP,
    h: image.height + GAP,
  }));
  const { w, h } = potpack(cells);
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${w * pixelRatio}" height="${h * pixelRatio}"
    viewBox="0 0 ${w} ${h}">${SHADOW_FILTER}
    ${cells.map(({ image, x, y }) => `<g transform="translate(${x} ${y})">${image.svg}</g>`).join('')}</svg>`;
  return {
    png: await sharp(Buffer.from(sheet)).png().toBuffer(),
    index: Object.fromEntries(
      cells.map(({ name, image, x, y }) => [name, describe(image, x, y, pixelRatio)]),
    ),
  };
}
