import type { Author, Post, PostChanges, PostEngagement } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import {
  buildAuthorJsonSql,
  IS_READABLE_SQL,
  POST_FIELDS_SQL,
  POST_JSON_SQL,
  type PostViewer,
} from '../posts/post-sql';

export interface PostVersion {
  id: string;
  /** The version that the caller holds. Null asks for the engagement alone. */
  version: number | null;
}

interface PostStateRow {
  authorId: string;
  /** Null if the caller's version is current. */
  post: Post | null;
  engagement: PostEngagement;
}

const selectPostStates = prepareStatement<object, PostStateRow>(
  'select-post-states',
  `select state.*
  from unnest((select $ids::uuid[]), (select $versions::integer[])) known (id, version), lateral (
    select author_id as "authorId",
      case when posts.version <> known.version then ${POST_JSON_SQL} end as post,
      (select row_to_json(engagement) from (
        select id, "likeCount", "attendeeCount", "isLiked", "isAttending", "isBookmarked",
          "isReportedByViewer"
        from (${POST_FIELDS_SQL}) post) engagement) as engagement
    from posts where posts.id = known.id and ${IS_READABLE_SQL}
    limit 1
  ) state`,
);

const selectAuthors = prepareStatement<object, { author: Author }>(
  'select-authors',
  `select ${buildAuthorJsonSql('members.id')} as author
  from unnest((select $authorIds::uuid[])) members (id)
  where (select true from posts where author_id = members.id and ${IS_READABLE_SQL} limit 1)`,
);

/** Leaves out members who have no post that `viewer` may read. */
export async function listAuthors(
  pool: pg.Pool,
  { id: viewerId, isModerator }: PostViewer,
  authorIds: string[],
): Promise<Author[]> {
  if (authorIds.length === 0) return [];
  const rows = await selectAuthors(pool, { viewerId, isModerator, authorIds });
  return rows.map(({ author }) => author);
}

/** Returns each post whole if its version differs, as removed, or as its engagement. */
export async function comparePosts(
  pool: pg.Pool,
  { id: viewerId, isModerator }: PostViewer,
  knownPosts: PostVersion[],
): Promise<Omit<PostChanges, 'authors'> & { authorIds: string[] }> {
  const ids = knownPosts.map(({ id }) => id);
  const versions = knownPosts.map(({ version }) => version);
  const rows =
    ids.length === 0 ? [] : await selectPostStates(pool, { viewerId, isModerator, ids, versions });
  const readableIds = new Set(rows.map(({ engagement }) => engagement.id));
  return {
    posts: rows.flatMap(({ post }) => post ?? []),
    engagements: rows.flatMap(({ post, engagement }) => (post ? [] : engagement)),
    removedPostIds: ids.filter((id) => !readableIds.has(id)),
    authorIds: [...new Set(rows.flatMap(({ post, authorId }) => (post ? [] : authorId)))],
  };
}
