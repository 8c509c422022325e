import { RefusedError, type Client } from '@driver-alert/contract';
import { movePoint, type LatLng } from '@driver-alert/core';
import sharp from 'sharp';
import { travel } from '../../path';
import type { Demo } from '../content';

export async function uploadPicture(call: Client, drawing: string): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">${drawing}</svg>`;
  const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(png)]), 'photo.png');
  return (await call('uploadPhoto', { form })).url;
}

/** How far along the demo drive, and how far to its right, in metres. */
export type Roadside = [alongM: number, rightM: number];

export function besideDrive({ start, drive }: Demo, [alongM, rightM]: Roadside): LatLng {
  const { at, headingDeg } = travel(start, drive, alongM);
  return movePoint(at, Math.abs(rightM), (headingDeg ?? 0) + Math.sign(rightM) * 90);
}

/** Whoever tries the demo may suspend or delete its people, and it has to start all the same. */
export function unlessRefused(error: unknown): undefined {
  if (!(error instanceof RefusedError) || error.code === 'invalid_request') throw error;
}
