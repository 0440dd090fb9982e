import { basename } from 'node:path';
import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import type { Services } from '../../infrastructure/services';
import { throwMediaUnavailable } from '../media/store-image';
import { exportAccount } from './export-account';

/** Returns the entry name of each of the member's images by `imagePath`; null if its file is lost. */
async function listImageEntries(
  { database, mediaStorage }: Services,
  userId: string,
): Promise<Record<string, string | null>> {
  const images = await database
    .selectFrom('images')
    .leftJoin('posts', 'imagePath', 'path')
    .select(['path', 'posts.id as postId'])
    .where('uploaderId', '=', userId)
    .orderBy('images.createdAt')
    .execute();
  const entryNames: Record<string, string | null> = {};
  for (const { path, postId } of images) {
    if (await mediaStorage.hasImage(path)) entryNames[path] = `images/${basename(path)}.webp`;
    // Without a post, it is the row of an upload that failed.
    else if (postId !== null) entryNames[path] = null;
  }
  if (images.length > 0) await mediaStorage.assertMounted().catch(throwMediaUnavailable);
  return entryNames;
}

/**
 * Returns a ZIP of `export.json` and every image, which reads one image at a time as it is
 * consumed. If a read fails, the stream fails, so a complete archive never lacks a listed file.
 */
export async function createExportArchive(services: Services, userId: string): Promise<Readable> {
  const account = await exportAccount(services, userId);
  const images = await listImageEntries(services, userId);
  const lostCount = Object.values(images).filter((entryName) => entryName === null).length;
  const imageNotice =
    lostCount > 0
      ? `The server no longer has ${lostCount} of your photos. To ask about them, write to ${services.config.contactEmail}.`
      : undefined;

  const archive = new ZipFile();
  const stream = archive.outputStream as Readable;
  archive.on('error', (error) => stream.destroy(error));
  const json = JSON.stringify({ ...account, images, imageNotice }, null, 2);
  archive.addBuffer(Buffer.from(json), 'export.json');
  for (const [imagePath, entryName] of Object.entries(images)) {
    if (entryName === null) continue;
    // WebP does not shrink, but some readers reject a streamed entry that is not deflated.
    archive.addReadStreamLazy(entryName, { compressionLevel: 1 }, (callback) => {
      services.mediaStorage.readImage(imagePath, 'full').then(
        (file) => callback(null, Readable.from(file)),
        (error) => stream.destroy(error),
      );
    });
  }
  archive.end();
  return stream;
}
