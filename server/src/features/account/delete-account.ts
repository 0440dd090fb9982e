import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { isLockConflict } from '../../infrastructure/database/errors';
import { hashEmail } from '../../infrastructure/identity/keyed-hash';
import type { Services } from '../../infrastructure/services';
import { removeReleasedImagesJob } from '../media/jobs';
import { selectUser } from '../users/select-user';
import { getActiveSuspension } from '../users/user-json';

/**
 * Below PostgreSQL's `deadlock_timeout` of one second: in a lock cycle the deletion yields and
 * starts again before the other transaction could be aborted.
 */
const LOCK_TIMEOUT_MS = 400;
const MAX_ATTEMPT_COUNT = 15;
const POST_BATCH_SIZE = 100;

/** Locks and lists the posts that the deletion changes, in id order, as concurrent deletions do. */
async function lockAffectedPosts(transaction: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from posts where id in (
      select id from posts where author_id = ${userId}
      union all select post_id from likes where user_id = ${userId}
      union all select post_id from reports where reporter_id = ${userId}
    ) order by id for no key update`.execute(transaction);
  return rows.map(({ id }) => id);
}

/** Works in batches, so that no statement's duration grows with the member's history. */
async function deleteLikesAndPosts(transaction: Database, userId: string): Promise<void> {
  const postIds = await lockAffectedPosts(transaction, userId);
  for (let offset = 0; offset < postIds.length; offset += POST_BATCH_SIZE) {
    const batchIds = postIds.slice(offset, offset + POST_BATCH_SIZE);
    await transaction
      .deleteFrom('likes')
      .where('userId', '=', userId)
      .where('postId', 'in', batchIds)
      .execute();
    // A trigger call for each like that these posts received would take most of the time.
    await sql`set local quadwire.skip_like_count = on`.execute(transaction);
    await transaction
      .deleteFrom('posts')
      .where('authorId', '=', userId)
      .where('id', 'in', batchIds)
      .execute();
    await sql`set local quadwire.skip_like_count = off`.execute(transaction);
  }
}

async function deleteAccountRows(
  transaction: Database,
  { config, jobQueue }: Services,
  userId: string,
): Promise<void> {
  await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(transaction);
  // Waits for the member's writes in flight, and blocks new ones at their foreign key check.
  const user = await selectUser(transaction, userId).forUpdate().executeTakeFirst();
  if (user === undefined) return;
  await deleteLikesAndPosts(transaction, userId);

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
