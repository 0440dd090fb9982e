import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { IS_ACTIVE_MODERATOR_SQL } from '../notifications/kinds';

export const isActiveModerator = sql.raw<boolean>(IS_ACTIVE_MODERATOR_SQL);

export async function listActiveModeratorIds(database: Database): Promise<string[]> {
  const moderators = await database
    .selectFrom('users')
    .select('id')
    .where(isActiveModerator)
    .execute();
  return moderators.map(({ id }) => id);
}

export async function isLastModerator(database: Database, moderatorId: string): Promise<boolean> {
  return (await listActiveModeratorIds(database)).every((id) => id === moderatorId);
}
