// An unmounted volume leaves an empty, writable directory. A marker file on the volume tells the
// two apart.

import { access, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { createMediaStorage, type MediaStorage } from './media-storage';

const MARKER_FILE_NAME = 'quadwire-volume';
const IMAGE_SAMPLE_SIZE = 20;

export interface MediaVolume extends MediaStorage {
  /** Rejects while the volume is not mounted, as `writeImage` and `removeImage` do. */
  assertMounted(): Promise<void>;
}

/** Declares `directory` to be the media volume, whichever files it holds. */
export async function markMediaVolume(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, MARKER_FILE_NAME), '', { flush: true });
}

/** Paths are random, so the first in their order are a random sample. */
async function sampleAttachedImages(database: Database): Promise<string[]> {
  const { rows } = await sql<{ imagePath: string }>`
    select image_path from posts where image_path is not null
    order by image_path limit ${IMAGE_SAMPLE_SIZE}`.execute(database);
  return rows.map(({ imagePath }) => imagePath);
}

/** Marks the directory at a database's first start, unless its posts already have images. */
async function initializeVolume(database: Database, directory: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { numAffectedRows } =
      await sql`insert into media_volume values (true) on conflict do nothing`.execute(transaction);
    if (numAffectedRows && (await sampleAttachedImages(transaction)).length === 0) {
      await markMediaVolume(directory);
    }
  });
}

export async function openMediaVolume(database: Database, directory: string): Promise<MediaVolume> {
  const storage = await createMediaStorage(directory);
  await initializeVolume(database, directory);

  /** A few files are not enough: 1.0.0 wrote uploads into the directory of an unmounted volume. */
  async function hasMostImages(): Promise<boolean> {
    const results = await Promise.all((await sampleAttachedImages(database)).map(storage.hasImage));
    return results.filter(Boolean).length > results.length / 2;
  }

  const assertMounted = (): Promise<void> =>
    access(join(directory, MARKER_FILE_NAME)).catch(async (cause) => {
      // A directory or backup of 1.0.0 has no marker.
      if (await hasMostImages()) return markMediaVolume(directory);
      const message = `MEDIA_DIRECTORY has no file "${MARKER_FILE_NAME}": mount its volume, or create that file to continue without the stored images`;
      throw new Error(message, { cause });
    });

  /** The second check detects a volume that was unmounted during `changeFiles`. */
  async function runOnVolume(changeFiles: () => Promise<void>): Promise<void> {
    await assertMounted();
    await changeFiles();
    await assertMounted();
  }

  return {
    ...storage,
    assertMounted,
    writeImage: (imagePath, files) => runOnVolume(() => storage.writeImage(imagePath, files)),
    removeImage: (imagePath) => runOnVolume(() => storage.removeImage(imagePath)),
  };
}
