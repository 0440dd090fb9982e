import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { deletePost } from '../publishing/delete-post';

/** False for a deleted post that has open reports, or attendees who are not yet notified. */
export const isPostRowRemovable = sql<boolean>`report_count = 0 and attendee_count = 0`;

/** Lists the posts with a count that includes the member. */
export async function listCountedPostIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ postId: string }>`
    select post_id from likes where user_id = ${userId}
    union select post_id from attendances where user_id = ${userId}
    union select post_id from reports where reporter_id = ${userId} and status = 'open'`.execute(
    database,
  );
  return rows.map(({ postId }) => postId);
}

/** Deletes the member's likes and attendances of `postIds`. It skips posts that are locked. */
export async function deleteCountedRows(
  database: Database,
  userId: string,
  postIds: string[],
): Promise<void> {
  await sql`
    with locked as materialized (
      select id from posts where id = any(${postIds}) for no key update skip locked),
    deleted_likes as (
      delete from likes where user_id = ${userId} and post_id = any(array(table locked)))
    delete from attendances where user_id = ${userId} and post_id = any(array(table locked))`.execute(
    database,
  );
}

/** Lists the newest first, so that the posts that others are reading are deleted first. */
export async function listOwnPostIds(database: Database, userId: string): Promise<string[]> {
  const posts = await database
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  return posts.map(({ id }) => id);
}

/** Deletes `postIds` as their author would, then removes the rows that are removable. */
export async function purgePosts(
  transaction: Database,
  { jobQueue }: Services,
  postIds: string[],
): Promise<void> {
  const isSelected = sql<boolean>`id = any(${postIds})`;
  const posts = await transaction
    .selectFrom('posts')
    .selectAll()
    .where(isSelected)
    .where('status', '<>', 'deleted')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const post of posts) await deletePost(transaction, jobQueue, post);
  await transaction.deleteFrom('posts').where(isSelected).where(isPostRowRemovable).execute();
}

/** Deletes the notifications with no other recipient, since a typed reason can name the member. */
export async function deleteOwnNotifications(transaction: Database, userId: string): Promise<void> {
  await sql`
    delete from notifications using notification_recipients own
    where own.notification_id = id and own.user_id = ${userId} and not exists (
      select from notification_recipients
      where notification_id = notifications.id and user_id <> ${userId})`.execute(transaction);
}
