import { randomUUID } from 'node:crypto';

import type { Database } from '../../../infrastructure/database/connection';
import type { Services } from '../../../infrastructure/services';
import { setCancellation } from '../../events/cancellation';
import { NO_IMAGE } from '../../media/image-attachment';
import type { PostRow } from '../../posts/lock-post';
import { deletePost } from '../../publishing/delete-post';
import { insertPosts, type PostContent } from '../../publishing/insert-posts';
import { formatEventTimes, updatePost } from '../../publishing/update-post';
import type { SourceItem } from '../source-item';
import type { Source } from './import-run';
import type { ImageOutcome } from './item-image';
import { CANCELLING_MISSING_COUNT, type ItemChange } from './plan-import';
import type { DatedItem } from './posted-time';
import type { StoredItem } from './stored-items';

function createPostContent({ category }: Source, item: SourceItem): PostContent {
  const { title, body, url: sourceUrl, eventStart, eventEnd, eventLocation, isAllDay } = item;
  const image = { imagePath: null, imageAltText: null };
  return {
    title,
    body,
    category,
    sourceUrl,
    eventStart,
    eventEnd,
    eventLocation,
    isAllDay,
    ...image,
  };
}

/** Returns undefined if the post is deleted. */
function lockImportedPost(transaction: Database, postId: string): Promise<PostRow | undefined> {
  return transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertItems(
  transaction: Database,
  source: Source,
  newItems: ({ item: DatedItem } & ImageOutcome)[],
): Promise<void> {
  const entries = newItems.map((entry) => ({ ...entry, postId: randomUUID() }));
  await insertPosts(
    transaction,
    entries.map(({ item, postFields, postId }) => ({
      ...createPostContent(source, item),
      ...(postFields ?? NO_IMAGE),
      id: postId,
      authorId: source.authorId,
      createdAt: item.postedAt,
    })),
  );
  await transaction
    .insertInto('sourceItems')
    .values(
      entries.map(({ item, itemColumns, postId }) => ({
        ...itemColumns,
        sourceId: source.id,
        key: item.key,
        postId,
      })),
    )
    .execute();
}

export async function updateItem(
  transaction: Database,
  services: Services,
  source: Source,
  { storedItem: { postId }, item, postFields, itemColumns }: ItemChange & ImageOutcome,
): Promise<void> {
  const post = await lockImportedPost(transaction, postId);
  if (!post) return;
  const { imagePath, imageAltText } = postFields ?? post;
  // Exporters strip or shift a cancelled event, which is no news to those who were going.
  const { eventStart, eventEnd, eventLocation, isAllDay } = item.isCancelled
    ? formatEventTimes(post)
    : item;
  const content = {
    ...createPostContent(source, { ...item, eventStart, eventEnd, eventLocation, isAllDay }),
    imagePath,
    imageAltText,
  };
  await updatePost(transaction, services, post, content);
  if (item.isCancelled !== (post.cancelledAt !== null)) {
    const updatedPost = await lockImportedPost(transaction, postId);
    await setCancellation(
      transaction,
      services,
      updatedPost!,
      item.isCancelled ? { note: null } : null,
    );
  }
  await transaction
    .updateTable('sourceItems')
    .set({ ...itemColumns, key: item.key, missingCount: 0 })
    .where('postId', '=', postId)
    .execute();
}

export async function recordMissingItem(
  transaction: Database,
  services: Services,
  { postId, missingCount }: StoredItem,
): Promise<void> {
  await transaction
    .updateTable('sourceItems')
    .set({ missingCount: missingCount + 1 })
    .where('postId', '=', postId)
    .execute();
  if (missingCount + 1 < CANCELLING_MISSING_COUNT) return;
  const post = await lockImportedPost(transaction, postId);
  if (post) await setCancellation(transaction, services, post, { note: null });
}

/** Deletes an item's post. Unless that was hidden, the item can be imported again later. */
export async function withdrawItem(
  transaction: Database,
  services: Services,
  { postId }: Pick<StoredItem, 'postId'>,
): Promise<void> {
  const post = await lockImportedPost(transaction, postId);
  if (!post) return;
  await deletePost(transaction, services.jobQueue, post);
  if (post.status === 'hidden') return;
  await transaction.deleteFrom('sourceItems').where('postId', '=', postId).execute();
}
