import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';

/** Deletes all attendances of a post, without the trigger call that each would otherwise cost. */
export async function deleteAttendances(transaction: Database, postId: string): Promise<void> {
  await transaction
    .updateTable('posts')
    .set({ attendeeCount: 0 })
    .where('id', '=', postId)
    .execute();
  await sql`set local quadwire.skip_like_count = on`.execute(transaction);
  await transaction.deleteFrom('attendances').where('postId', '=', postId).execute();
  await sql`set local quadwire.skip_like_count = off`.execute(transaction);
}
