import type { SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../../infrastructure/database/connection';
import { createSessionError } from '../../infrastructure/http/api-error';
import type { UserRow } from './user-json';

export function selectUser(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'users', UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId);
}

/** Throws `invalid_session` if the account was deleted after the request was authenticated. */
export function getUser(database: Database, userId: string): Promise<UserRow> {
  return selectUser(database, userId).executeTakeFirstOrThrow(createSessionError);
}
