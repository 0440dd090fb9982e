import type { PollStatus } from '@quadwire/contract';

import { REVIEW_COUNTS_SQL } from '../moderation/review-sql';
import { NOTICE_JSON_SQL } from '../notices/notice-sql';
import { UNREAD_NOTIFICATION_COUNT_SQL } from '../notifications/notification-sql';

/**
 * One scalar SQL expression per field, which may use `$viewerId`, `$isModerator` and
 * `$isSuspended`. Every poll evaluates all of them, so each is an index look-up at most.
 */
const STATUS_FIELDS_SQL: Record<keyof PollStatus, string> = {
  isSuspended: '(select $isSuspended::boolean)',
  reviewCounts: `case when (select $isModerator::boolean) then ${REVIEW_COUNTS_SQL} end`,
  notice: NOTICE_JSON_SQL,
  unreadNotificationCount: UNREAD_NOTIFICATION_COUNT_SQL,
};

export const POLL_STATUS_SQL = `json_build_object(${Object.entries(STATUS_FIELDS_SQL)
  .map(([name, valueSql]) => `'${name}', ${valueSql}`)
  .join(', ')})`;
