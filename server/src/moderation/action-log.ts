import type { Insertable } from 'kysely';

import type { Database, Tables } from '../database/connection';

/** Appends to the moderation log. Omit `moderatorId` for automatic and operator actions. */
export async function recordModerationAction(
  transaction: Database,
  action: Insertable<Tables['moderationActions']>,
): Promise<void> {
  await transaction.insertInto('moderationActions').values(action).execute();
}
