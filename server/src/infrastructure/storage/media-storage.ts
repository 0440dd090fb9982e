import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { IMAGE_SIZES, type ImageSize } from '@quadwire/contract';

export type ImageFiles = Record<ImageSize, Buffer>;

/** Holds one file per size of each image. `imagePath` is the key of a row in `images`. */
export interface MediaStorage {
  /** Resolves once the files and their directory entries are on stable storage. */
  writeImage(imagePath: string, files: ImageFiles): Promise<void>;
  readImage(imagePath: string, size: ImageSize): Promise<Buffer>;
  /** Resolves to true if every size has a non-empty file. */
  hasImage(imagePath: string): Promise<boolean>;
  /** Lists the images that have at least one file. */
  listImagePaths(): Promise<string[]>;
  /** Absent files are ignored. */
  removeImage(imagePath: string): Promise<void>;
}

export function buildImagePath(imageId: string): string {
  return `/media/${imageId}`;
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory handle.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Rejects unless a file can be written to `directory`. */
export async function checkMediaDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const probePath = join(directory, `.probe-${randomUUID()}`);
  await writeFile(probePath, 'probe', { flush: true }).finally(() =>
    rm(probePath, { force: true }),
  );
}

export async function createMediaStorage(directory: string): Promise<MediaStorage> {
  await mkdir(directory, { recursive: true });

  /** The first two digits of the id spread the files over 256 subdirectories. */
  function getFilePath(imagePath: string, size: ImageSize): string {
    const imageId = basename(imagePath);
    return join(directory, imageId.slice(0, 2), `${imageId}-${size}.webp`);
  }

  return {
    async writeImage(imagePath, files): Promise<void> {
      const subdirectory = dirname(getFilePath(imagePath, 'full'));
      await mkdir(subdirectory, { recursive: true });
      for (const size of IMAGE_SIZES) {
        await writeFile(getFilePath(imagePath, size), files[size], { flush: true });
      }
      await syncDirectory(subdirectory);
      await syncDirectory(directory);
    },
    readImage: (imagePath, size) => readFile(getFilePath(imagePath, size)),
    async hasImage(imagePath): Promise<boolean> {
      const results = await Promise.allSettled(
        IMAGE_SIZES.map((size) => stat(getFilePath(imagePath, size))),
      );
      return results.every((result) => result.status === 'fulfilled' && result.value.size > 0);
    },
    async listImagePaths(): Promise<string[]> {
      // A mounted volume has other directories, such as an unreadable `lost+found`.
      const subdirectories = (await readdir(directory)).filter((name) => name.length === 2);
      const listings = await Promise.all(
        subdirectories.map((name) => readdir(join(directory, name))),
      );
      const imageIds = listings.flat().flatMap((name) => /^(.+)-\w+\.webp$/.exec(name)?.[1] ?? []);
      return [...new Set(imageIds)].map(buildImagePath);
    },
    async removeImage(imagePath): Promise<void> {
      for (const size of IMAGE_SIZES) await rm(getFilePath(imagePath, size), { force: true });
    },
  };
}
