import pLimit from 'p-limit';

import { processImage } from '../../server/src/features/media/process-image';
import type { Services } from '../../server/src/infrastructure/services';
import { markMediaVolume } from '../../server/src/infrastructure/storage/media-volume';
import type { RunningServer } from '../../server/src/start-server';
import { changeEvents } from './activity';
import { createApiClient } from './api-client';
import { renderIllustration } from './illustrations';
import { insertMembers } from './members';
import { SEED_POSTS } from './posts';
import { publishPost } from './publish-post';

/** Created last, so that an interrupted load is repeated and a finished one is not. */
const MARKER_TABLE = 'dev_seed_loaded';

async function insertSeed(server: RunningServer): Promise<void> {
  const { services } = server;
  const { database } = services;
  const titles = SEED_POSTS.map(({ title }) => title);
  await database.deleteFrom('posts').where('title', 'in', titles).execute();
  await database.deleteFrom('rateLimits').execute();

  const members = await insertMembers(database);
  const context = { ...members, services, sendRequest: createApiClient(server), now: new Date() };
  const limitConcurrency = pLimit(4);
  const posts = await Promise.all(
    SEED_POSTS.map((seedPost) => limitConcurrency(publishPost, context, seedPost)),
  );
  await changeEvents(database, context.sendRequest, posts);

  // The posts are backdated, so they must not count against the daily limit.
  await database.deleteFrom('rateLimits').execute();
  await database.schema.createTable(MARKER_TABLE).execute();
}

async function restoreMissingImages({ config, database, mediaStorage }: Services): Promise<void> {
  await markMediaVolume(config.mediaDirectory);
  const posts = await database.selectFrom('posts').select(['imagePath', 'imageAltText']).execute();
  for (const { imagePath, imageAltText } of posts) {
    const image = SEED_POSTS.find((seedPost) => seedPost.image?.altText === imageAltText)?.image;
    if (!image || !imagePath || (await mediaStorage.hasImage(imagePath))) continue;
    const { files } = await processImage(await renderIllustration(image.name));
    await mediaStorage.writeImage(imagePath, files);
  }
}

/** Seeds the database once. Later calls only restore the seed's missing image files. */
export async function loadSeed(server: RunningServer): Promise<void> {
  const { rows } = await server.services.pool.query('select to_regclass($1) as marker', [
    MARKER_TABLE,
  ]);
  await (rows[0].marker ? restoreMissingImages(server.services) : insertSeed(server));
}
