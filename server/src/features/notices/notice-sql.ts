import { formatTimeSql, IS_LISTED_SQL } from '../posts/post-sql';

/** Returns SQL for `valueSql` on the notice's row, or null if there is no current notice. */
export function buildCurrentNoticeSql(valueSql: string): string {
  return `(select ${valueSql} from campus_notice where expires_at > now())`;
}

/** The contract's `CampusNotice` for `$viewerId`, of type json, or null. */
export const NOTICE_JSON_SQL = buildCurrentNoticeSql(`(
  select json_build_object('id', campus_notice.id, 'postId', posts.id, 'title', posts.title,
    'expiresAt', ${formatTimeSql('campus_notice.expires_at')})
  from posts where posts.id = campus_notice.post_id and ${IS_LISTED_SQL})`);
