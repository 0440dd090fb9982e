import type { Post } from '@quadwire/contract';
import type { RawBuilder } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { bindParameters } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';

// Every fragment reads a relation named `posts`. The constants are for `prepareStatement`, and
// the functions are the same fragments for Kysely.

export type PostViewer = Pick<Viewer, 'id' | 'isModerator'>;

/** Parameters of a statement on one post that uses `IS_READABLE_SQL`. */
export interface PostAccess {
  postId: string;
  viewerId: string;
  isModerator: boolean;
}

export function getPostAccess({ id, isModerator }: PostViewer, postId: string): PostAccess {
  return { postId, viewerId: id, isModerator };
}

/** Returns SQL that formats a timestamptz as `Date.toISOString` does. Sessions run in UTC. */
export function formatTimeSql(timeSql: string): string {
  return `to_char(${timeSql}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns SQL that is true unless the user `viewerIdSql` blocks the post's author. */
export function buildIsUnblockedSql(viewerIdSql: string): string {
  return `posts.author_id not in (select blocked_id from blocks where blocker_id = ${viewerIdSql})`;
}

/** Returns SQL that is true if the user may open the post and its image, despite any block. */
export function buildIsReadableSql(viewerIdSql: string, isModeratorSql: string): string {
  return `(posts.status = 'visible'
    or posts.status = 'hidden' and (posts.author_id = ${viewerIdSql} or ${isModeratorSql}))`;
}

export const VIEWER_ID_SQL = '(select $viewerId::uuid)';
/** True if lists show the post to `$viewerId`. */
export const IS_LISTED_SQL = `(posts.status = 'visible'
  and ${buildIsUnblockedSql(VIEWER_ID_SQL)})`;
export const IS_READABLE_SQL = buildIsReadableSql('$viewerId::uuid', '$isModerator::boolean');

/** Returns SQL for the contract's `Author` with the id `userIdSql`, of type json, or null. */
export function buildAuthorJsonSql(userIdSql: string): string {
  return `(select row_to_json(author) from (
    select users.id, coalesce(users.display_name, 'Member') as "displayName", users.faculty,
      users.verified_at is not null as "isVerified"
    from users where users.id = ${userIdSql}) author)`;
}

/** Selects the fields of the contract's `Post` as `$viewerId` sees it. */
export const POST_FIELDS_SQL = `
  select posts.id, posts.title, posts.body, posts.category, posts.status, posts.version,
    case when posts.status = 'hidden' then posts.hidden_reason end as "hiddenReason",
    posts.is_auto_hidden as "isAutoHidden",
    ${buildAuthorJsonSql('posts.author_id')} as author,
    posts.image_path as "imagePath",
    posts.image_width as "imageWidth",
    posts.image_height as "imageHeight",
    posts.image_thumbhash as "imageThumbhash",
    posts.image_alt_text as "imageAltText",
    ${formatTimeSql('posts.event_start')} as "eventStart",
    ${formatTimeSql('posts.event_end')} as "eventEnd",
    posts.event_location as "eventLocation",
    posts.previous_event as "previousEvent",
    posts.is_all_day as "isAllDay",
    posts.cancelled_at is not null as "isCancelled",
    posts.cancellation_note as "cancellationNote",
    posts.source_url as "sourceUrl",
    posts.attendee_count as "attendeeCount",
    posts.attendee_count > 0 and (select true from attendances
      where attendances.user_id = ${VIEWER_ID_SQL}
      and attendances.post_id = posts.id) is not null as "isAttending",
    posts.like_count as "likeCount",
    (select true from likes
      where likes.user_id = ${VIEWER_ID_SQL}
      and likes.post_id = posts.id) is not null as "isLiked",
    exists (select from bookmarks where bookmarks.user_id = ${VIEWER_ID_SQL}
      and bookmarks.post_id = posts.id) as "isBookmarked",
    exists (select from reports where reports.reporter_id = ${VIEWER_ID_SQL}
      and reports.post_id = posts.id) as "isReportedByViewer",
    ${formatTimeSql('posts.created_at')} as "createdAt",
    ${formatTimeSql('posts.edited_at')} as "editedAt"`;

export const POST_JSON_SQL = `(select row_to_json(post) from (${POST_FIELDS_SQL}) post)`;

export function selectPostJson(viewerId: string): RawBuilder<Post> {
  return bindParameters(POST_JSON_SQL, { viewerId });
}

export function isPostReadable({ id, isModerator }: PostViewer): RawBuilder<boolean> {
  return bindParameters(IS_READABLE_SQL, { viewerId: id, isModerator });
}

/** Throws `not_found` unless `viewer` may read the post. `database` may be a transaction. */
export async function loadPost(
  database: Database,
  viewer: PostViewer,
  postId: string,
): Promise<Post> {
  const { post } = await database
    .selectFrom('posts')
    .select(selectPostJson(viewer.id).as('post'))
    .where('posts.id', '=', postId)
    .where(isPostReadable(viewer))
    .executeTakeFirstOrThrow(() => createNotFoundError('post', postId));
  return post;
}
