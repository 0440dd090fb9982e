import { addSeconds } from 'date-fns';
import { sql } from 'kysely';
import pRetry from 'p-retry';

import { splitIntoBatches } from '../../infrastructure/batches';
import type { Database } from '../../infrastructure/database/connection';
import { isDatabaseUnavailable, isLockConflict } from '../../infrastructure/database/errors';
import type { Job, Services } from '../../infrastructure/services';
import { revokeDeletedAccountSessions } from '../auth/deleted-account-sessions';
import { removeReleasedImagesJob } from '../media/jobs';
import { selectUser } from '../users/select-user';
import {
  deleteCountedRows,
  deleteOwnNotifications,
  listCountedPostIds,
  listOwnPostIds,
  purgePosts,
} from './delete-content';
import { createTombstone } from './tombstones';

/**
 * Below PostgreSQL's `deadlock_timeout` of one second: in a lock cycle the deletion yields and
 * starts again before the other transaction could be aborted.
 */
const LOCK_TIMEOUT_MS = 400;
const MAX_RETRY_COUNT = 14;
/** A batch holds its posts' locks for a few milliseconds. */
const COUNTED_POST_BATCH_SIZE = 100;
const COMPLETION_DELAY_SECONDS = 60;

function runWithLockTimeout(
  database: Database,
  runStatements: (transaction: Database) => Promise<void>,
): Promise<void> {
  return pRetry(
    () =>
      database.transaction().execute(async (transaction) => {
        await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(transaction);
        await runStatements(transaction);
      }),
    { retries: MAX_RETRY_COUNT, minTimeout: 0, shouldRetry: isLockConflict },
  );
}

/** Deletes the member with whatever the batches skipped or a request in flight has added. */
async function deleteUserRow(
  transaction: Database,
  services: Services,
  userId: string,
): Promise<void> {
  // Waits for the member's writes in flight, and blocks new ones at their foreign key check.
  const user = await selectUser(transaction, userId).forUpdate().executeTakeFirst();
  if (user === undefined) return;
  const countedPostIds = await listCountedPostIds(transaction, userId);
  // In id order, as concurrent deletions lock them.
  await sql`select from posts where id = any(${countedPostIds}) order by id for no key update`.execute(
    transaction,
  );
  await purgePosts(transaction, services, await listOwnPostIds(transaction, userId));
  await deleteOwnNotifications(transaction, userId);
  await createTombstone(transaction, services.config, user);
  // Limits that must remain after the account are keyed by the hash of its address instead.
  await transaction.deleteFrom('rateLimits').where('key', 'like', `%:${userId}`).execute();
  // Foreign keys remove the other rows and release the images; triggers correct the counts.
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await sql`delete from change_log where ${userId} in (recipient_id, subject_id)`.execute(
    transaction,
  );
  await services.jobQueue.enqueueJob(transaction, removeReleasedImagesJob, {});
}

/** Commits in batches, so that no lock's duration grows with the member's history. */
async function deleteAccountData(services: Services, userId: string): Promise<void> {
  const { database } = services;
  // One post per transaction, since each can have thousands of likes to delete.
  for (const postId of await listOwnPostIds(database, userId)) {
    await runWithLockTimeout(database, (transaction) =>
      purgePosts(transaction, services, [postId]),
    );
  }
  const countedPostIds = await listCountedPostIds(database, userId);
  for (const postIds of splitIntoBatches(countedPostIds, COUNTED_POST_BATCH_SIZE)) {
    await deleteCountedRows(database, userId, postIds);
  }
  await runWithLockTimeout(database, (transaction) => deleteUserRow(transaction, services, userId));
}

/** Finishes a deletion that a crash or a database fault interrupted. */
export const completeAccountDeletionJob: Job<{ userId: string }> = {
  name: 'complete-account-deletion',
  timeoutSeconds: 600,
  run: (services, { userId }) => deleteAccountData(services, userId),
};

/**
 * Deletes a member and their content. An absent member is ignored. The first transaction revokes
 * the sessions, and once it has committed the deletion always completes.
 */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { database, jobQueue, logger } = services;
  await database.transaction().execute(async (transaction) => {
    await revokeDeletedAccountSessions(transaction, userId);
    const startTime = addSeconds(new Date(), COMPLETION_DELAY_SECONDS);
    await jobQueue.enqueueJob(transaction, completeAccountDeletionJob, { userId }, { startTime });
  });
  await deleteAccountData(services, userId).catch((error: Error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.warn({ err: error }, 'account deletion was interrupted; a job completes it');
  });
}
