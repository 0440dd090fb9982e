import { MAX_IMAGE_EDGE_PIXELS } from '@quadwire/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { ApiError } from '../../infrastructure/http/api-error';
import type { ImageFiles } from '../../infrastructure/storage/media-storage';

const MAX_INPUT_PIXELS = 16_000_000;
const MAX_CONCURRENT_DECODES = 2;
const MAX_QUEUED_DECODES = 16;

/** Each matches a file's first 12 bytes in hexadecimal. */
const SIGNATURE_PATTERNS = {
  JPEG: /^ffd8ff/,
  PNG: /^89504e470d0a1a0a/,
  WebP: /^52494646.{8}57454250/,
};
export type ImageFormat = keyof typeof SIGNATURE_PATTERNS;
const UPLOAD_FORMATS: ImageFormat[] = ['JPEG', 'PNG'];

/** The feed's 96-point square on a screen with three pixels per point. */
const THUMBNAIL_EDGE_PIXELS = 288;
const MAX_THUMBNAIL_BYTES = 20_000;
const MEDIUM_WIDTH_PIXELS = 960;
const THUMBHASH_EDGE_PIXELS = 48;
/** The default effort of 4 takes over twice as long for files a few percent smaller. */
const WEBP_OPTIONS = { quality: 80, effort: 2 };

interface ProcessedImage {
  width: number;
  height: number;
  /** Base64. */
  thumbhash: string;
  files: ImageFiles;
}

// No image is decoded twice, and one thread per image leaves the other cores to the feeds.
sharp.cache(false);
sharp.concurrency(1);
const limitDecodes = pLimit(MAX_CONCURRENT_DECODES);

/** Runs before sharp, so that its other decoders (SVG, TIFF, HEIF) never see an upload. */
function assertSupportedFormat(bytes: Buffer, formats: ImageFormat[]): void {
  if (bytes.length === 0) throw new ApiError('invalid_image', 'file is empty');
  const signature = bytes.toString('hex', 0, 12);
  if (!formats.some((format) => SIGNATURE_PATTERNS[format].test(signature))) {
    const message = `file must be a ${formats.join(' or ')} image, got leading bytes 0x${signature}`;
    throw new ApiError('unsupported_media_type', message);
  }
}

function throwDecodeError(error: Error): never {
  const [cause] = error.message.split('\n');
  throw new ApiError('invalid_image', `file is truncated or corrupt: ${cause}`);
}

async function assertPixelCount(bytes: Buffer): Promise<void> {
  // Reads the header only.
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `file must have at most ${MAX_INPUT_PIXELS / 1e6} megapixels, got ${width} x ${height} pixels`;
    throw new ApiError('image_too_large', message);
  }
}

/** Lowers the quality of a finely detailed image until it fits in `MAX_THUMBNAIL_BYTES`. */
async function encodeThumbnail(bitmap: Sharp, quality = 75): Promise<Buffer> {
  const thumbnail = await bitmap
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
  return thumbnail.length <= MAX_THUMBNAIL_BYTES || quality < 10
    ? thumbnail
    : encodeThumbnail(bitmap, Math.floor(quality * 0.6));
}

async function computeThumbhash(bitmap: Sharp): Promise<string> {
  const { data, info } = await bitmap
    .resize(THUMBHASH_EDGE_PIXELS, THUMBHASH_EDGE_PIXELS, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function convertImage(bytes: Buffer): Promise<ProcessedImage> {
  await assertPixelCount(bytes);
  // Some phone cameras write JPEGs that decode with a warning, which sharp rejects by default.
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    // Dark text on a transparent background would be invisible in the dark theme.
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  const { width, height, channels } = info;
  // Every output is encoded from raw pixels, so no metadata of the upload reaches it.
  const openBitmap = (): Sharp => sharp(data, { raw: { width, height, channels } });
  return {
    width,
    height,
    thumbhash: await computeThumbhash(openBitmap()),
    files: {
      thumbnail: await encodeThumbnail(openBitmap()),
      medium: await openBitmap()
        .resize({ width: MEDIUM_WIDTH_PIXELS, withoutEnlargement: true })
        .webp(WEBP_OPTIONS)
        .toBuffer(),
      full: await openBitmap().webp(WEBP_OPTIONS).toBuffer(),
    },
  };
}

/** Converts `bytes` in one of `formats` to upright, opaque WebP files, or throws an `ApiError`. */
export async function processImage(
  bytes: Buffer,
  formats = UPLOAD_FORMATS,
): Promise<ProcessedImage> {
  assertSupportedFormat(bytes, formats);
  if (limitDecodes.pendingCount >= MAX_QUEUED_DECODES) {
    throw new ApiError('overloaded', `the decode queue is full (${MAX_QUEUED_DECODES} images)`);
  }
  return limitDecodes(convertImage, bytes);
}
