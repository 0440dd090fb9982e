import type { NotificationKind } from '@quadwire/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Content } from '../notifications/kinds/kind-definition';
import type { PostRow } from '../posts/lock-post';

/**
 * Returns when the next notification of `kinds` may go out. Within a day, the first two go at once,
 * and later ones wait 2, 8, 26, 80 minutes and so on after the one before.
 */
export async function getThrottledStartTime(
  transaction: Database,
  postId: string,
  kinds: NotificationKind[],
): Promise<Date | undefined> {
  const recentRows = await transaction
    .selectFrom('notifications')
    .select('dispatchedAt')
    .where('postId', '=', postId)
    .where('kind', 'in', kinds)
    .where('dispatchedAt', '>', sql<Date>`now() - interval '1 day'`)
    .orderBy('dispatchedAt', 'desc')
    .execute();
  const lastDispatchTime = recentRows[0]?.dispatchedAt;
  if (!lastDispatchTime) return undefined;
  return addMinutes(lastDispatchTime, 3 ** (recentRows.length - 1) - 1);
}

/**
 * Deletes the notifications of `kinds` that those going have not seen, because they are waiting or
 * the post is hidden, so that a new one can replace them. Returns the values of the oldest.
 */
export async function deleteUnseenNotifications<Kind extends NotificationKind>(
  transaction: Database,
  { id, status, hiddenAt }: PostRow,
  kinds: Kind[],
): Promise<Omit<Content<Kind>, 'kind'> | undefined> {
  const { rows } = await sql<{ details: Omit<Content<Kind>, 'kind'> }>`
    with deleted as (
      delete from notifications where post_id = ${id} and kind = any(${kinds})
        and (dispatched_at is null or created_at >= ${status === 'hidden' ? hiddenAt : null})
      returning id, details
    ) select details from deleted order by id limit 1`.execute(transaction);
  return rows[0]?.details;
}
