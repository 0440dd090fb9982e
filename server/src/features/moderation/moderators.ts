import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../users/user-json';
import { IS_ACTIVE_MODERATOR_SQL } from '../users/user-sql';

export const isActiveModerator = sql.raw<boolean>(IS_ACTIVE_MODERATOR_SQL);

/** Orders by id, so that concurrent transactions lock the moderators' jobs in one order. */
export function listActiveModerators(database: Database): Promise<UserRow[]> {
  return database.selectFrom('users').selectAll().where(isActiveModerator).orderBy('id').execute();
}

export async function isLastModerator(database: Database, moderatorId: string): Promise<boolean> {
  return (await listActiveModerators(database)).every(({ id }) => id === moderatorId);
}
