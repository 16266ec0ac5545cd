import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PhotoResult } from '@/lib/services/types';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Decodes `uri` upright and no larger than the limit. The caller releases the image. */
async function renderImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's dimensions can be 0 or ignore the orientation; the rendered ones are right.
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= MAX_SIDE_PIXELS) return image;
    image.release();
    // Passing both sides would distort the image.
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function canDecode(uri: string): Promise<boolean> {
  const image = await renderImage(uri).catch(() => null);
  image?.release();
  return image !== null;
}

/** Always re-encodes: that converts HEIC and drops the metadata, including the location. */
export async function encodePhoto(sourceUri: string): Promise<PhotoResult> {
  const image = await renderImage(sourceUri).catch(() => null);
  if (!image) return { status: 'unreadable' };
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { status: 'picked', uri, width, height };
  } catch {
    return { status: 'no-space' };
  } finally {
    image.release();
  }
}
