import type { Services } from '../../infrastructure/services';
import { getUser } from '../users/select-user';
import { serializeUser } from '../users/user-json';
import { exportImages } from './export-images';

const POST_COLUMNS = [
  'id',
  'title',
  'body',
  'category',
  'status',
  'hiddenReason',
  'imagePath',
  'imageAltText',
  'eventStart',
  'eventEnd',
  'eventLocation',
  'likeCount',
  'createdAt',
  'editedAt',
] as const;

/**
 * Returns what is stored about a member, ready for `JSON.stringify`. It holds no credential, and
 * nothing that identifies a moderator, a reporter or a member who blocked them.
 */
export async function exportAccount(
  services: Services,
  userId: string,
  maxImageBytes: number,
): Promise<object> {
  const { database } = services;
  const user = await getUser(database, userId);
  const posts = await database
    .selectFrom('posts')
    .select(POST_COLUMNS)
    .where('authorId', '=', userId)
    .where('status', '<>', 'deleted')
    .orderBy('createdAt')
    .execute();
  const imagePaths = posts.flatMap(({ imagePath }) => imagePath ?? []);
  const listPostMarks = (table: 'likes' | 'bookmarks'): Promise<object[]> =>
    database
      .selectFrom(table)
      .select(['postId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute();
  return {
    exportedAt: new Date(),
    user: { ...serializeUser(user), rulesAcceptedAt: user.rulesAcceptedAt },
    posts,
    likes: await listPostMarks('likes'),
    bookmarks: await listPostMarks('bookmarks'),
    reports: await database
      .selectFrom('reports')
      .select(['postId', 'reason', 'note', 'status', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    blocks: await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['id', 'displayName', 'blocks.createdAt as blockedAt'])
      .where('blockerId', '=', userId)
      .orderBy('blockedAt')
      .execute(),
    sessions: await database
      .selectFrom('sessions')
      .leftJoin('pushTokens', 'sessionId', 'sessions.id')
      .select(['createdAt', 'lastUsedAt', 'platform as pushPlatform'])
      .where('sessions.userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    moderationActions: await database
      .selectFrom('moderationActions')
      .select(['type', 'postId', 'detail', 'suspendedUntil', 'createdAt'])
      .where('memberId', '=', userId)
      .orderBy('id')
      .execute(),
    ...(await exportImages(services, imagePaths.reverse(), maxImageBytes)),
  };
}
