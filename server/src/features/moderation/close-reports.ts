import type { PostDecision } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';

export const ERASED_REPORT_TEXT = {
  reportedTitle: '',
  reportedBody: '',
  reportedEventLocation: null,
};

/**
 * Closes the open reports of locked posts. A report keeps its copy of the post's text only while
 * it is open or is a reason why the post is hidden.
 */
export async function closeReports(
  transaction: Database,
  postIds: string[],
  decision: PostDecision,
): Promise<void> {
  const postReports = transaction
    .updateTable('reports')
    .where(sql<boolean>`post_id = any(${postIds})`);
  await postReports
    .set(
      decision === 'hide' ? { status: 'actioned' } : { status: 'dismissed', ...ERASED_REPORT_TEXT },
    )
    .where('status', '=', 'open')
    .execute();
  if (decision === 'restore') {
    await postReports.set(ERASED_REPORT_TEXT).where('status', '=', 'actioned').execute();
  }
}
