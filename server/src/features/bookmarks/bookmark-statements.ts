import { prepareStatement } from '../../infrastructure/database/named-sql';
import { AFTER_ID_SQL, AFTER_TIME_SQL, preparePostList } from '../feed/post-page';
import { IS_LISTED_SQL, IS_READABLE_SQL, type PostAccess, VIEWER_ID_SQL } from '../posts/post-sql';

/** Returns no row unless the viewer may read the post. */
export const insertBookmark = prepareStatement<PostAccess, { id: string }>(
  'insert-bookmark',
  `with post as (
    select id from posts
    where id = $postId and ${IS_READABLE_SQL}
      and exists (select from users where id = $viewerId for key share)
    for key share
  ),
  bookmark as (
    insert into bookmarks (post_id, user_id) select id, $viewerId from post on conflict do nothing
  )
  select id from post`,
);

/** Most recently bookmarked first. */
export const listBookmarkedPosts = preparePostList(
  'list-bookmarked-posts',
  `select created_at as time, post_id as id from bookmarks
  where user_id = ${VIEWER_ID_SQL}
    and (created_at, post_id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})
    and (select ${IS_LISTED_SQL} from posts where posts.id = bookmarks.post_id)
  order by created_at desc, post_id desc`,
);
