import type { ProfileUpdate } from '@quadwire/contract';
import { sql } from 'kysely';

import { assertNotSuspended } from '../auth/access-control';
import type { Viewer } from '../auth/sessions';
import type { Database } from '../database/connection';
import { createSessionError } from '../http/api-error';
import type { UserRow } from './user-json';

/** Throws `invalid_session` if the account was deleted after the request was authenticated. */
export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createSessionError);
}

/** The first display name completes profile setup, and with it accepts the community rules. */
export async function updateProfile(
  database: Database,
  viewer: Viewer,
  update: ProfileUpdate,
): Promise<UserRow> {
  const user = await getUser(database, viewer.id);
  const { displayName = user.displayName, faculty = user.faculty } = update;
  // Both appear on the member's posts, so changing them is a way to publish text.
  if (displayName !== user.displayName || faculty !== user.faculty) {
    // A member who rejoins while suspended has no posts, and needs a profile to read.
    if (viewer.isProfileComplete) assertNotSuspended(viewer);
  }
  return database
    .updateTable('users')
    .set({
      ...update,
      rulesAcceptedAt: sql`coalesce(rules_accepted_at, case when ${displayName !== null} then now() end)`,
    })
    .where('id', '=', viewer.id)
    .returningAll()
    .executeTakeFirstOrThrow(createSessionError);
}
