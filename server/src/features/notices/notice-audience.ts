import type { NoticeAudience } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import {
  buildIsUnblockedSql,
  getPostAccess,
  IS_READABLE_SQL,
  type PostAccess,
  type PostViewer,
} from '../posts/post-sql';
import { IS_MEMBER_SQL } from '../users/user-sql';
import { buildCurrentNoticeSql } from './notice-sql';

const selectAudience = prepareStatement<PostAccess, NoticeAudience>(
  'select-notice-audience',
  `select (select count(*)::integer from users
    where ${IS_MEMBER_SQL} and ${buildIsUnblockedSql('users.id')}
      and ${buildCurrentNoticeSql('is_announced and post_id = posts.id')} is not true
  ) as "recipientCount"
  from posts where id = $postId and ${IS_READABLE_SQL}`,
);

/** Counts the members whom a notice of the post would notify: none if they already were. */
export async function getNoticeAudience(
  pool: pg.Pool,
  moderator: PostViewer,
  postId: string,
): Promise<NoticeAudience> {
  const [audience] = await selectAudience(pool, getPostAccess(moderator, postId));
  if (audience === undefined) throw createNotFoundError('post', postId);
  return audience;
}
