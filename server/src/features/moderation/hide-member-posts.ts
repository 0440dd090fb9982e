import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import { closeReports } from './close-reports';
import { IS_AWAITING_REVIEW_SQL } from './review-sql';

/**
 * Decides `hide` for each post of a locked member that is visible or awaits review. The number of
 * statements is constant, since a source can have thousands of posts.
 */
export async function hideMemberPosts(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  moderatorId: string | null,
  memberId: string,
  reason: string | null,
): Promise<void> {
  const { rows } = await sql<{ postId: string }>`
    with hidden as (
      update posts set status = 'hidden', version = version + 1,
        hidden_at = coalesce(hidden_at, now()), hidden_reason = coalesce(hidden_reason, ${reason}),
        is_auto_hidden = false, is_edited_while_hidden = false
      where author_id = ${memberId} and (status = 'visible' or ${sql.raw(IS_AWAITING_REVIEW_SQL)})
      returning id)
    insert into moderation_actions (type, moderator_id, member_id, post_id, detail)
    select 'hide', ${moderatorId}, ${memberId}, id, ${reason} from hidden
    returning post_id`.execute(transaction);
  await closeReports(
    transaction,
    rows.map(({ postId }) => postId),
    'hide',
  );
  if (rows.length === 0) return;
  await createNotification(
    transaction,
    jobQueue,
    { kind: 'posts_hidden', postCount: rows.length, reason },
    { recipientIds: [memberId] },
  );
}
