// An image without an uploader is released: nobody can view or attach it. Its row is deleted only
// after its files, so no failure leaves a file that the database does not know.

import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';

const UNATTACHED_IMAGE_LIFETIME_HOURS = 24;
const REMOVAL_BATCH_SIZE = 100;

const isUnattached = sql<boolean>`not exists (select from posts where image_path = images.path)`;

/** Enqueue this in the transaction that releases an image or deletes its uploader. */
export const removeReleasedImagesJob: Job = {
  name: 'remove-released-images',
  async run({ database, jobQueue, mediaStorage }): Promise<void> {
    const images = await database
      .selectFrom('images')
      .select('path')
      .where('uploaderId', 'is', null)
      .where(isUnattached)
      .limit(REMOVAL_BATCH_SIZE)
      .execute();
    // A file that cannot be removed must not prevent the other removals.
    const errors: unknown[] = [];
    for (const { path } of images) {
      await mediaStorage.removeImage(path).then(
        () => database.deleteFrom('images').where('path', '=', path).execute(),
        (error) => errors.push(error),
      );
    }
    if (errors.length > 0) throw errors[0];
    if (images.length === REMOVAL_BATCH_SIZE) {
      await jobQueue.enqueueJob(database, removeReleasedImagesJob, {});
    }
  },
};

export const releaseUnattachedImagesJob: Job = {
  name: 'release-unattached-images',
  intervalMinutes: 60,
  run: ({ database, jobQueue }) =>
    database.transaction().execute(async (transaction) => {
      // A post that is attaching an image holds its row lock.
      const images = await transaction
        .selectFrom('images')
        .select('path')
        .where(
          'createdAt',
          '<',
          sql<Date>`now() - make_interval(hours => ${UNATTACHED_IMAGE_LIFETIME_HOURS})`,
        )
        .where(isUnattached)
        .forUpdate()
        .skipLocked()
        .execute();
      // This statement's snapshot includes any post that committed before the locks were taken.
      await transaction
        .updateTable('images')
        .set({ uploaderId: null })
        .where(sql<boolean>`path = any(${images.map(({ path }) => path)})`)
        .where(isUnattached)
        .execute();
      await jobQueue.enqueueJob(transaction, removeReleasedImagesJob, {});
    }),
};

export const mediaJobs: Job[] = [removeReleasedImagesJob, releaseUnattachedImagesJob];
