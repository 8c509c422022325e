/** The files that the style names, apart from its tiles. They are the same for every region. */
import { MAP_FONT } from '@driver-alert/contract';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import { mapImages } from './mapImages';
import { markerImages } from './markerImages';
import { drawSprite } from './sprite';

const sprites: Record<number, ReturnType<typeof drawSprite>> = {};

/** Drawn when it is first asked for. */
export const mapSprite = (pixelRatio: number): ReturnType<typeof drawSprite> =>
  (sprites[pixelRatio] ??= drawSprite({ ...mapImages(), ...markerImages() }, pixelRatio));

/**
 * The letters of a range such as `256-511`, from Noto Sans (SIL Open Font License). It has no bytes
 * where the font has no letters: MapLibre draws Chinese, Japanese and Korean in the device's own.
 */
export async function glyphRange(range: string): Promise<Uint8Array> {
  const found = notoGlyphFallback(MAP_FONT, range);
  // The library compresses a range only if it is empty.
  const isEmpty = found.headers.has('content-encoding');
  return new Uint8Array(isEmpty ? [] : await found.arrayBuffer());
}
