import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_MAX_SIDES } from '@/domain/media/mediaFile';
import type { LocalPhoto } from '@/services/media/types';

/** JPEG has no alpha channel, and on a phone the manipulator cannot fill a background. */
const SAVE_OPTIONS = { format: SaveFormat.WEBP, compress: 0.8 };

/** A file's URI, or a native image such as a video's thumbnail. */
type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Decodes `source`, passes the bitmap to `readImage`, and frees its native memory. */
async function renderImage<T>(
  source: ImageSource,
  size: { width: number } | { height: number } | null,
  readImage: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  const image = await (size ? context.resize(size) : context).renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

async function saveVersion(original: ImageRef, maxSide: number): Promise<string> {
  const { width, height } = original;
  const size =
    width >= height ? { width: Math.min(width, maxSide) } : { height: Math.min(height, maxSide) };
  const { uri } = await renderImage(original, size, (image) => image.saveAsync(SAVE_OPTIONS));
  return uri;
}

/** Encodes both versions from pixels alone, so that no EXIF data, such as a position, remains. */
export function preparePhoto(source: ImageSource): Promise<LocalPhoto> {
  return renderImage(source, null, async (original) => ({
    kind: 'photo',
    uri: await saveVersion(original, PHOTO_MAX_SIDES.large),
    smallUri: await saveVersion(original, PHOTO_MAX_SIDES.small),
  }));
}
