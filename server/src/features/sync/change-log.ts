import type { PollStatus } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { IS_AFTER_SNAPSHOT_SQL } from '../../infrastructure/database/snapshot-sql';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { HOME_CURSOR_LIFETIME_MINUTES } from '../feed/home-list';
import { NOW_SQL } from '../feed/post-page';
import { NOTICE_JSON_SQL } from '../notices/notice-sql';
import { UNREAD_NOTIFICATION_COUNT_SQL } from '../notifications/notification-sql';
import { formatTimeSql, VIEWER_ID_SQL } from '../posts/post-sql';
import type { PollPosition } from './poll-position';

/** Positions and Home's cursors both depend on the retention of `like_deltas`. */
export const POSITION_LIFETIME_MINUTES = HOME_CURSOR_LIFETIME_MINUTES;
/** Beyond this, checking the posts that the app holds costs less than listing the changes. */
export const MAX_CHANGE_COUNT = 200;
/** Bounds the work of a poll. One change can have many rows, such as a post's likes. */
export const MAX_LOG_ROW_COUNT = 5000;

/** The triggers of the table `change_log` assign these. */
export type ChangeKind =
  | 'created'
  | 'restored'
  | 'updated'
  | 'updated_while_hidden'
  | 'counted'
  | 'marked'
  | 'unmarked'
  | 'author'
  | 'account';

export interface Change {
  kind: ChangeKind;
  id: string;
}

interface ChangeLogRow {
  position: PollPosition;
  /** Later than the snapshot, and so than every commit that it contains. */
  asOf: string;
  status: Pick<PollStatus, 'notice' | 'unreadNotificationCount'>;
  /**
   * Up to `MAX_CHANGE_COUNT` + 1 entries. Null if the previous position is absent or expired, or if
   * more than `MAX_LOG_ROW_COUNT` rows follow it.
   */
  entries: Change[] | null;
}

const PREVIOUS_TIME_SQL = '(select $time::timestamptz)';

/** A change to a hidden post must not even reveal its id, except to those who could read it. */
const IS_ADDRESSED_TO_VIEWER_SQL = `case
  when kind = 'updated_while_hidden' then (select $isModerator::boolean)
    or (select author_id from posts where posts.id = subject_id) = ${VIEWER_ID_SQL}
  else recipient_id is null or recipient_id = ${VIEWER_ID_SQL}
end`;

/** An event that has started or ended counts as updated, since it moves to another list. */
const CHANGES_SQL = `
  select kind, subject_id as id from change_log
  where ${IS_AFTER_SNAPSHOT_SQL} and ${IS_ADDRESSED_TO_VIEWER_SQL}
  union all
  select 'counted', post_id from like_deltas where ${IS_AFTER_SNAPSHOT_SQL}
  union all
  select 'updated', id from posts
  where status = 'visible' and event_start between ${PREVIOUS_TIME_SQL} and ${NOW_SQL}
  union all
  select 'updated', id from posts
  where status = 'visible' and event_effective_end between ${PREVIOUS_TIME_SQL} and ${NOW_SQL}
  limit (select ${MAX_LOG_ROW_COUNT + 1})`;

const ENTRIES_SQL = `(select coalesce(to_json((array_agg(distinct entries))[:${MAX_CHANGE_COUNT + 1}]), '[]')
  from (${CHANGES_SQL}) entries having count(*) <= ${MAX_LOG_ROW_COUNT})`;

const EPOCH_SQL = `(date_part('epoch', pg_postmaster_start_time())::bigint
  # 'change_log'::regclass::oid::bigint)`;

const selectChanges = prepareStatement<object, ChangeLogRow>(
  'select-changes',
  `select
    json_build_object(
      'snapshot', pg_current_snapshot(), 'time', ${formatTimeSql(NOW_SQL)}, 'epoch', ${EPOCH_SQL}
    ) as position,
    ${formatTimeSql('clock_timestamp()::timestamptz(3)')} as "asOf",
    case when (select $epoch::bigint) = ${EPOCH_SQL}
      and ${PREVIOUS_TIME_SQL} > now() - interval '${POSITION_LIFETIME_MINUTES} minutes'
      then ${ENTRIES_SQL}
    end as entries,
    json_build_object(
      'notice', ${NOTICE_JSON_SQL}, 'unreadNotificationCount', ${UNREAD_NOTIFICATION_COUNT_SQL}
    ) as status`,
);

/** Reads what has changed for `viewer` since `position`, and the next position, in one statement. */
export async function readChangeLog(
  pool: pg.Pool,
  { id: viewerId, isModerator }: Viewer,
  position: PollPosition | null,
): Promise<ChangeLogRow> {
  const { snapshot = null, time = null, epoch = null } = position ?? {};
  const values = { viewerId, isModerator, snapshot, time, epoch };
  const [row] = await selectChanges(pool, values);
  return row!;
}
