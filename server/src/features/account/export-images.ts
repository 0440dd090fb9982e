import type { Services } from '../../infrastructure/services';

interface ExportedImages {
  /** Full-size images as data URLs, by `imagePath`. */
  images: Record<string, string>;
  /** For the member, if any image is left out. */
  imageNotice?: string;
}

/** Reads `imagePaths` in order until `maxImageBytes` is reached. Unreadable files are left out. */
export async function exportImages(
  { config, logger, mediaStorage }: Services,
  imagePaths: string[],
  maxImageBytes: number,
): Promise<ExportedImages> {
  const images: ExportedImages['images'] = {};
  let byteCount = 0;
  for (const imagePath of imagePaths) {
    if (byteCount >= maxImageBytes) break;
    try {
      const file = await mediaStorage.readImage(imagePath, 'full');
      byteCount += file.length;
      images[imagePath] = `data:image/webp;base64,${file.toString('base64')}`;
    } catch (error) {
      logger.warn({ err: error }, 'image is missing from an export');
    }
  }
  const omittedCount = imagePaths.length - Object.keys(images).length;
  if (omittedCount === 0) return { images };
  return {
    images,
    imageNotice: `This file leaves out ${omittedCount} of your photos. For a full copy, write to ${config.contactEmail}.`,
  };
}
