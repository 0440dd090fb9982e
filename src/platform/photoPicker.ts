import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS } from '@quadwire/contract';
import { randomUUID } from 'expo-crypto';
import { Image, type ImageSource } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { DraftImageStorage } from './draftImageStorage';

const jpegQuality = 0.85;
const mimeTypesWithAlpha = ['image/png', 'image/webp', 'image/gif'];

interface PhotoSource extends Pick<ImagePickerAsset, 'mimeType'> {
  uri: Parameters<typeof ImageManipulator.manipulate>[0];
}

interface PixelSize {
  width: number;
  height: number;
}

/** Opens the system picker. It needs no permission, so none is requested; a rejection is honored. */
export async function pickPhoto(): Promise<ImagePickerAsset | 'cancelled' | 'denied'> {
  const { status } = await getMediaLibraryPermissionsAsync();
  if (status === PermissionStatus.DENIED) return 'denied';
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ?? 'cancelled';
}

/** Returns, once, a photo that was picked after Android had destroyed the app's activity. */
export async function getPendingPhoto(): Promise<ImagePickerAsset | null> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets?.[0] ?? null;
}

/** Returns the size with a long edge of `MAX_IMAGE_EDGE_PIXELS`, or null if the image fits. */
function getReducedSize({ width, height }: PixelSize): PixelSize | null {
  const scale = MAX_IMAGE_EDGE_PIXELS / Math.max(width, height);
  if (scale >= 1) return null;
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** JPEG turns transparent pixels black, so a source that may have some is tried as PNG first. */
function listOutputFormats({ mimeType = '' }: PhotoSource): SaveFormat[] {
  return mimeTypesWithAlpha.includes(mimeType)
    ? [SaveFormat.PNG, SaveFormat.JPEG]
    : [SaveFormat.JPEG];
}

/**
 * Stores `asset` under `directory` as an upright JPEG or PNG within the upload limits. Returns its
 * key, or null if it exceeds `MAX_IMAGE_BYTES` in every format. Rejects if it cannot be decoded.
 */
export async function importPhoto(
  asset: PhotoSource,
  storage: DraftImageStorage,
  directory: string,
): Promise<string | null> {
  const context = ImageManipulator.manipulate(asset.uri);
  let original: ImageRef | undefined;
  let reduced: ImageRef | undefined;
  try {
    // The decoded image is measured because the picker reports 0 for a size that it cannot read.
    original = await context.renderAsync();
    const reducedSize = getReducedSize(original);
    if (reducedSize !== null) reduced = await context.resize(reducedSize).renderAsync();

    for (const format of listOutputFormats(asset)) {
      const { uri } = await (reduced ?? original).saveAsync({ format, compress: jpegQuality });
      if ((await storage.getByteCount(uri)) > MAX_IMAGE_BYTES) continue;
      const imageKey = `${directory}/${randomUUID()}.${format}`;
      await storage.saveImage(imageKey, uri);
      return imageKey;
    }
    return null;
  } finally {
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    for (const sharedObject of [context, original, reduced]) sharedObject?.release();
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
