import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS } from '@quadwire/contract';
import { randomUUID } from 'expo-crypto';
import { Image, type ImageSource } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { DraftImageStorage } from './draftImageStorage';

const jpegQuality = 0.85;
const mimeTypesWithAlpha = ['image/png', 'image/webp', 'image/gif'];
/** The long edges to try. At the last one, even incompressible RGBA fits in `MAX_IMAGE_BYTES`. */
const longEdgeSteps = [MAX_IMAGE_EDGE_PIXELS, 1350, 1100];

interface PhotoSource extends Pick<ImagePickerAsset, 'mimeType'> {
  uri: Parameters<typeof ImageManipulator.manipulate>[0];
}

interface PixelSize {
  width: number;
  height: number;
}

/** Returns the size with a long edge of `longEdgePixels`, or null if the image fits. */
function getReducedSize({ width, height }: PixelSize, longEdgePixels: number): PixelSize | null {
  const scale = longEdgePixels / Math.max(width, height);
  if (scale >= 1) return null;
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** JPEG turns transparent pixels black, so a source that may have some is never saved as JPEG. */
function getOutputFormat({ mimeType = '' }: PhotoSource): SaveFormat {
  return mimeTypesWithAlpha.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
}

/**
 * Stores `asset` under `directory` as an upright JPEG or PNG within the upload limits. Returns its
 * key, or null if it exceeds `MAX_IMAGE_BYTES` at every size. Rejects if it cannot be decoded.
 */
export async function importPhoto(
  asset: PhotoSource,
  storage: DraftImageStorage,
  directory: string,
): Promise<string | null> {
  const context = ImageManipulator.manipulate(asset.uri);
  const format = getOutputFormat(asset);
  const images: ImageRef[] = [];
  try {
    // The decoded image is measured because the picker reports 0 for a size that it cannot read.
    const original = await context.renderAsync();
    images.push(original);

    for (const longEdgePixels of longEdgeSteps) {
      const reducedSize = getReducedSize(original, longEdgePixels);
      const reduced = reducedSize && (await context.resize(reducedSize).renderAsync());
      if (reduced) images.push(reduced);
      const { uri } = await (reduced ?? original).saveAsync({ format, compress: jpegQuality });
      if ((await storage.getByteCount(uri)) > MAX_IMAGE_BYTES) continue;
      const imageKey = `${directory}/${randomUUID()}.${format}`;
      await storage.saveImage(imageKey, uri);
      return imageKey;
    }
    return null;
  } finally {
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    for (const sharedObject of [context, ...images]) sharedObject.release();
  }
}

/** Like `importPhoto`, for an opaque image on a server. */
export async function downloadPhoto(
  source: ImageSource,
  storage: DraftImageStorage,
  directory: string,
): Promise<string | null> {
  const image = await Image.loadAsync(source);
  return importPhoto({ uri: image }, storage, directory).finally(() => image.release());
}
