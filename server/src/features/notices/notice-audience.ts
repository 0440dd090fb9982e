import type { NoticeAudience } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import { IS_MEMBER_SQL } from '../notifications/kinds/moderation-kinds';
import {
  buildIsUnblockedSql,
  getPostAccess,
  IS_READABLE_SQL,
  type PostAccess,
  type PostViewer,
} from '../posts/post-sql';

const selectAudience = prepareStatement<PostAccess, NoticeAudience>(
  'select-notice-audience',
  `select (select count(*)::integer from users
    where ${IS_MEMBER_SQL} and ${buildIsUnblockedSql('users.id')}) as "recipientCount"
  from posts where id = $postId and ${IS_READABLE_SQL}`,
);

/** Counts the members who would be notified if the post became the notice. */
export async function getNoticeAudience(
  pool: pg.Pool,
  moderator: PostViewer,
  postId: string,
): Promise<NoticeAudience> {
  const [audience] = await selectAudience(pool, getPostAccess(moderator, postId));
  if (audience === undefined) throw createNotFoundError('post', postId);
  return audience;
}
