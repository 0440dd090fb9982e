import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { executeWithoutCounting } from './count-triggers';

/** Deletes all attendances of a post, without the trigger call that each would otherwise cost. */
export async function deleteAttendances(transaction: Database, postId: string): Promise<void> {
  await transaction
    .updateTable('posts')
    .set({ attendeeCount: 0 })
    .where('id', '=', postId)
    .execute();
  await executeWithoutCounting(transaction, sql`delete from attendances where post_id = ${postId}`);
}
