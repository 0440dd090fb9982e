import type { Post } from '@quadwire/contract';
import { subHours } from 'date-fns';

import { storeImage } from '../../server/src/features/media/store-image';
import type { Services } from '../../server/src/infrastructure/services';
import type { SendRequest } from './api-client';
import { getEventFields } from './event-fields';
import { renderIllustration } from './illustrations';
import type { SeedMembers } from './members';
import type { CategorizedPost } from './posts';

interface SeedContext extends SeedMembers {
  services: Services;
  sendRequest: SendRequest;
  now: Date;
}

/**
 * Publishes, reports and hides through the API, so that the seed obeys the server's rules. Only
 * the dates, which no route sets, and the rate-limited likes and attendance are written directly.
 */
export async function publishPost(
  { services, sendRequest, authorIds, readerIds, now }: SeedContext,
  seedPost: CategorizedPost,
): Promise<Post> {
  const { image, event, ageHours, reports = [], hideReason } = seedPost;
  const authorId = authorIds[seedPost.author];
  const { database } = services;
  const storedImage =
    image && (await storeImage(services, authorId, await renderIllustration(image.name)));
  const post = await sendRequest<Post>(authorId, 'POST', '/posts', {
    title: seedPost.title,
    body: seedPost.paragraphs.join('\n\n'),
    category: seedPost.category,
    imagePath: storedImage?.imagePath,
    imageAltText: image?.altText,
    ...(event && getEventFields(event, now)),
  });

  await database
    .updateTable('posts')
    .set({
      createdAt: subHours(now, ageHours),
      editedAt: seedPost.isEdited ? subHours(now, ageHours / 2) : null,
    })
    .where('id', '=', post.id)
    .execute();

  const marks = [
    ['likes', seedPost.likeCount, seedPost.isLikedByStudent],
    ['attendances', seedPost.attendeeCount ?? 0, seedPost.isAttendedByStudent],
  ] as const;
  for (const [table, rowCount, includesStudent] of marks) {
    const rows = [...(includesStudent ? [authorIds.student] : []), ...readerIds]
      .slice(0, rowCount)
      .map((userId) => ({ userId, postId: post.id }));
    if (rows.length > 0) await database.insertInto(table).values(rows).execute();
  }

  if (seedPost.isBookmarkedByStudent) {
    await sendRequest(authorIds.student, 'PUT', `/posts/${post.id}/bookmark`);
  }
  for (const [index, reporterId] of readerIds.slice(0, reports.length).entries()) {
    await sendRequest(reporterId, 'POST', `/posts/${post.id}/report`, reports[index]);
  }
  if (hideReason) {
    const url = `/moderation/posts/${post.id}/hide`;
    await sendRequest(authorIds.moderator, 'POST', url, { reason: hideReason });
  }
  return post;
}
