/** `npm run assets`: draws the app's icons and synthesises its sounds, into apps/mobile/assets. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { PHONE_APP_DIR } from '../expo';
import { PICTURES } from './pictures';
import { SOUNDS } from './sounds';

const pathOf = (file: string) => join(PHONE_APP_DIR, 'assets', file);

for (const [name, svg] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(pathOf(`${name}.png`));
}
for (const [name, wav] of Object.entries(SOUNDS)) writeFileSync(pathOf(`${name}.wav`), wav);
