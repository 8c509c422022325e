import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Photos } from '../types';
import { shelf } from './shelf';

const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

async function shrinkToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > LONGEST_SIDE_PX) {
    context.resize(width > height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX });
  }
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [context, original, shrunk]) bitmap.release();
  return saved.uri;
}

/** Shrinks the picture at `uri` and keeps it. Resolves to its id among `Device.photos`. */
export async function keepPhoto(uri: string): Promise<string> {
  const jpegUri = await shrinkToJpeg(uri).catch((cause: unknown) => {
    throw new Error("This file can't be read as a photo.", { cause });
  });
  const id = randomUUID();
  await shelf.put(id, jpegUri);
  return id;
}

export const photos: Photos = {
  ...shelf,
  async pick(limit, onFailure) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    const ids: string[] = [];
    // One at a time, as a photo takes up to 200 MB once decoded. Not every picker keeps the limit.
    for (const { uri } of assets?.slice(0, limit) ?? []) {
      await keepPhoto(uri).then((id) => ids.push(id), onFailure);
    }
    return ids;
  },
};
