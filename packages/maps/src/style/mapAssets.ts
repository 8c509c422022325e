import { readFile } from 'node:fs/promises';
import { MAP_PATHS } from '@driver-alert/contract';
import { mapImages } from './mapImages';
import { markerImages } from './markerImages';
import { drawSprite } from './sprite';

/** Inter (SIL Open Font License) covers the Latin, Greek and Cyrillic scripts. */
const FONT_FILE = '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';

interface MapAsset {
  path: string;
  contentType: string;
  body: Buffer;
}

/** The files that the style names, apart from its tiles. They are the same for every region. */
export async function mapAssets(): Promise<MapAsset[]> {
  const font = await readFile(new URL(import.meta.resolve(FONT_FILE)));
  const assets: MapAsset[] = [{ path: MAP_PATHS.font, contentType: 'font/ttf', body: font }];
  const images = { ...mapImages(), ...markerImages() };
  for (const pixelRatio of [1, 2]) {
    const { png, index } = await drawSprite(images, pixelRatio);
    const stem = MAP_PATHS.sprite + (pixelRatio === 1 ? '' : `@${pixelRatio}x`);
    assets.push(
      { path: `${stem}.png`, contentType: 'image/png', body: png },
      {
        path: `${stem}.json`,
        contentType: 'application/json',
        body: Buffer.from(JSON.stringify(index)),
      },
    );
  }
  return assets;
}
