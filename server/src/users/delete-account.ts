import { sql } from 'kysely';

import { hashEmail } from '../auth/keyed-hash';
import type { Database } from '../database/connection';
import { isLockConflict } from '../database/errors';
import { removeReleasedImagesJob } from '../media/jobs';
import type { Services } from '../services';
import { getActiveSuspension } from './user-json';

/**
 * Below PostgreSQL's `deadlock_timeout` of one second: in a lock cycle the deletion yields and
 * starts again before the other transaction could be aborted.
 */
const LOCK_TIMEOUT_MS = 400;
const MAX_ATTEMPT_COUNT = 15;
const POST_BATCH_SIZE = 10;

/** Locks every post that the deletion changes, in id order, as concurrent deletions do too. */
async function lockAffectedPosts(transaction: Database, userId: string): Promise<void> {
  await sql`
    select from posts where id in (
      select id from posts where author_id = ${userId}
      union all select post_id from likes where user_id = ${userId}
      union all select post_id from reports where reporter_id = ${userId}
    ) order by id for no key update`.execute(transaction);
}

/** Each like on a post costs a trigger call, so a single statement could exceed its timeout. */
async function deleteOwnPosts(transaction: Database, userId: string): Promise<void> {
  const postIds = transaction.selectFrom('posts').select('id').where('authorId', '=', userId);
  const deletion = transaction
    .deleteFrom('posts')
    .where('id', 'in', postIds.limit(POST_BATCH_SIZE));
  let result;
  do {
    result = await deletion.executeTakeFirstOrThrow();
  } while (result.numDeletedRows > 0n);
}

async function deleteAccountRows(
  transaction: Database,
  { config, jobQueue }: Services,
  userId: string,
): Promise<void> {
  await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(transaction);
  // Waits for the member's writes in flight, and blocks new ones at their foreign key check.
  const user = await transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (user === undefined) return;
  await lockAffectedPosts(transaction, userId);

  const suspension = getActiveSuspension(user);
  if (suspension) {
    await transaction
      .insertInto('retainedSuspensions')
      .values({
        emailHash: hashEmail(config, user.email),
        suspendedUntil: new Date(suspension.until),
        suspensionReason: suspension.reason,
      })
      .execute();
  }
  await transaction
    .deleteFrom('reports')
    .where('reporterId', '=', userId)
    .where('status', '=', 'open')
    .execute();
  // Closed reports and log entries remain, without the member's own words and former names.
  await transaction
    .updateTable('reports')
    .set({ note: null })
    .where('reporterId', '=', userId)
    .execute();
  await transaction
    .updateTable('moderationActions')
    .set({ detail: null })
    .where('memberId', '=', userId)
    .where('type', '=', 'reset_name')
    .execute();
  await deleteOwnPosts(transaction, userId);
  // Limits that must outlive the account are keyed by the hash of its address instead.
  await transaction.deleteFrom('rateLimits').where('key', 'like', `%:${userId}`).execute();
  // Foreign keys remove the other rows and release the images; triggers correct the counts.
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await jobQueue.enqueueJob(transaction, removeReleasedImagesJob, {});
}

/** Deletes a member and their content in one transaction. An absent member is ignored. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await services.database
        .transaction()
        .execute((transaction) => deleteAccountRows(transaction, services, userId));
    } catch (error) {
      if (!isLockConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
