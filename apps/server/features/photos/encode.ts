import { LIMITS } from '@driver-alert/contract';
import sharp from 'sharp';
import { Refusal } from '../../refusal';

const FULL_SIDE_PX = 1600;
const THUMBNAIL_SIDE_PX = 480;

/** How JPEG, PNG, WebP and AVIF files begin. No other decoder, least of all SVG's, sees an upload. */
const PHOTO_START = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftypavif)/s;

const notAPhoto = (cause?: unknown) =>
  new Refusal('not_a_photo', 'This is not a whole JPEG, PNG, WebP or AVIF photo.', { cause });

const refuseUnreadable = (cause: unknown) => Promise.reject(notAPhoto(cause));

const shrink = (image: ReturnType<typeof sharp>, sidePx: number) =>
  image.resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true }).jpeg().toBuffer();

/** Only the pixels carry over: sharp writes no metadata unless it is asked to. */
export async function encodePhoto(upload: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  if (!PHOTO_START.test(upload.toString('latin1', 0, 12))) throw notAPhoto();

  // Many phones write JPEGs that decode with a warning, so only missing pixels count as a fault.
  const image = sharp(upload, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > LIMITS.photoPixels) {
    const megapixels = LIMITS.photoPixels / 1e6;
    throw new Refusal('too_large', `A photo can have at most ${megapixels} megapixels.`);
  }

  const opaque = image.flatten({ background: 'white' });
  const full = await shrink(opaque, FULL_SIDE_PX).catch(refuseUnreadable);
  return { full, thumbnail: await shrink(sharp(full), THUMBNAIL_SIDE_PX) };
}
