import { MAX_RECENT_POST_COUNT, type PostStub } from '@quadwire/contract';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { formatTimeSql, IS_LISTED_SQL } from '../posts/post-sql';

export const listRecentPosts = prepareStatement<{ viewerId: string; since: string }, PostStub>(
  'list-recent-posts',
  `select id, category,
    ${formatTimeSql('created_at')} as "createdAt",
    ${formatTimeSql('event_start')} as "eventStart",
    ${formatTimeSql('event_end')} as "eventEnd"
  from posts
  where ${IS_LISTED_SQL}
    and created_at > (select $since::timestamptz) and author_id <> (select $viewerId::uuid)
  order by created_at desc, id desc
  limit ${MAX_RECENT_POST_COUNT}`,
);
