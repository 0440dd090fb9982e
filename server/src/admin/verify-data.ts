import { sql } from 'kysely';

import type { Database } from '../infrastructure/database/connection';
import type { Services } from '../infrastructure/services';

/** One statement, so that the counts and the rows come from one snapshot of a live database. */
async function listCountMismatches(database: Database): Promise<string[]> {
  const { rows } = await sql<{ message: string }>`
    select format('post %s: %s is %s, expected %s', id, name, actual, expected) as message
    from posts, lateral (values
      ('like_count', like_count, (select count(*) from likes where post_id = posts.id)),
      ('attendee_count', attendee_count,
        (select count(*) from attendances where post_id = posts.id)),
      ('report_count', report_count,
        (select count(*) from reports where post_id = posts.id and status = 'open'))
    ) counts (name, actual, expected)
    where actual <> expected`.execute(database);
  return rows.map(({ message }) => message);
}

async function listAttachedImagePaths(database: Database): Promise<string[]> {
  const posts = await database
    .selectFrom('posts')
    .select('imagePath')
    .where('imagePath', 'is not', null)
    .execute();
  return posts.flatMap(({ imagePath }) => imagePath ?? []);
}

async function listMissingImages({ database, mediaStorage }: Services): Promise<string[]> {
  const missingPaths = new Set<string>();
  for (const path of await listAttachedImagePaths(database)) {
    if (!(await mediaStorage.hasImage(path))) missingPaths.add(path);
  }
  // A second listing leaves out the posts that were deleted during the scan.
  return (await listAttachedImagePaths(database)).filter((path) => missingPaths.has(path));
}

async function listOrphanedImages({ database, mediaStorage }: Services): Promise<string[]> {
  const orphanedPaths = new Set(await mediaStorage.listImagePaths());
  const images = await database.selectFrom('images').select('path').execute();
  for (const { path } of images) orphanedPaths.delete(path);
  // A second listing leaves out the images that were removed during the scan.
  return (await mediaStorage.listImagePaths()).filter((path) => orphanedPaths.has(path));
}

/** Rejects with a list of every inconsistency. It changes nothing. */
export async function verifyData(services: Services): Promise<string> {
  const errorMessages = [
    ...(await listCountMismatches(services.database)),
    ...(await listMissingImages(services)).map((path) => `image ${path}: a file is missing`),
    ...(await listOrphanedImages(services)).map((path) => `image ${path}: files have no row`),
  ];
  if (errorMessages.length > 0) {
    throw new Error(
      [`inconsistencies found: ${errorMessages.length}`, ...errorMessages].join('\n'),
    );
  }
  return 'every count matches its rows, and every image its files';
}
