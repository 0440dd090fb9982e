import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { IS_ACTIVE_MODERATOR_SQL } from '../notifications/kinds';
import type { UserRow } from '../users/user-json';

export const isActiveModerator = sql.raw<boolean>(IS_ACTIVE_MODERATOR_SQL);

/** Orders by id, so that concurrent transactions lock the moderators' jobs in one order. */
export function listActiveModerators(database: Database): Promise<UserRow[]> {
  return database.selectFrom('users').selectAll().where(isActiveModerator).orderBy('id').execute();
}

export async function isLastModerator(database: Database, moderatorId: string): Promise<boolean> {
  return (await listActiveModerators(database)).every(({ id }) => id === moderatorId);
}
