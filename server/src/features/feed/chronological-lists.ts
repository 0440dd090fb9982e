import type { PostCategory } from '@quadwire/contract';

import { IS_LISTED_SQL, VIEWER_ID_SQL } from '../posts/post-sql';
import { AFTER_ID_SQL, AFTER_TIME_SQL, preparePostList, type PostList } from './post-page';

/** Selects the positions after the cursor that satisfy `conditionSql`, newest first. */
export function buildNewestFirstSql(conditionSql: string, relationSql = 'posts'): string {
  return `select created_at as time, id from ${relationSql}
    where ${conditionSql} and (created_at, id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})
    order by created_at desc, id desc`;
}

function prepareCategoryList(category: PostCategory): PostList {
  return preparePostList(
    `list-${category}-posts`,
    buildNewestFirstSql(`category = '${category}' and ${IS_LISTED_SQL}`),
  );
}

export const categoryLists: Record<PostCategory, PostList> = {
  news: prepareCategoryList('news'),
  event: prepareCategoryList('event'),
  extra: prepareCategoryList('extra'),
};

export const listOwnPosts = preparePostList(
  'list-own-posts',
  buildNewestFirstSql(`author_id = ${VIEWER_ID_SQL} and status <> 'deleted'`),
);
