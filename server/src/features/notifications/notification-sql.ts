import { buildIsReadableSql, buildIsUnblockedSql, VIEWER_ID_SQL } from '../posts/post-sql';

export const NOTIFICATIONS_WITH_POSTS_SQL = `(notifications
  left join posts on posts.id = notifications.post_id)`;

/** Returns SQL that is true unless the notification would show a post that the user may not see. */
export function buildIsPermittedSql(viewerIdSql: string, isModeratorSql: string): string {
  return `(notifications.post_id is null or notifications.kind = 'event_deleted'
    or notifications.kind = 'event_withdrawn' and coalesce(posts.status, 'deleted') = 'deleted'
    or ${buildIsReadableSql(viewerIdSql, isModeratorSql)})`;
}

/** Returns SQL that is true unless the notification has a post whose author the user blocks. */
export function buildHasNoBlockSql(viewerIdSql: string): string {
  return `(${buildIsUnblockedSql(viewerIdSql)}) is not false`;
}

/** The `from` and `where` clauses of the Activity of `$viewerId`. It also needs `$isModerator`. */
export const ACTIVITY_SOURCE_SQL = `
  from notification_recipients join ${NOTIFICATIONS_WITH_POSTS_SQL} on notifications.id = notification_id
  where user_id = ${VIEWER_ID_SQL} and ${buildHasNoBlockSql(VIEWER_ID_SQL)}
    and ${buildIsPermittedSql(VIEWER_ID_SQL, '(select $isModerator::boolean)')}`;

export const UNREAD_NOTIFICATION_COUNT_SQL = `(select count(*)::integer ${ACTIVITY_SOURCE_SQL}
  and not is_read)`;
