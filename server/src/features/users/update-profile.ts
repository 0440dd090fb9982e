import { profileUpdateSchema, type ProfileUpdate } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { createSessionError, createSuspensionError } from '../../infrastructure/http/api-error';
import { validateInput } from '../../infrastructure/http/validation';
import { assertNameAvailable } from './name-availability';
import { selectUser } from './select-user';
import { getActiveSuspension, type UserRow } from './user-json';

/**
 * The first display name completes profile setup, and with it accepts the community rules. Name
 * and faculty appear on posts, so a suspension freezes both. It still admits profile setup: a
 * member who rejoins while suspended has no posts, and the app needs a profile before it opens.
 * A new name removes the verified mark.
 */
export function updateProfile(
  database: Database,
  userId: string,
  body: ProfileUpdate,
): Promise<UserRow> {
  return database.transaction().execute(async (transaction) => {
    const user = await selectUser(transaction, userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createSessionError);
    const context = { storedValues: user };
    const { isInitialSetup, ...update } = validateInput(profileUpdateSchema, body, context);
    if (isInitialSetup && user.displayName !== null) return user;
    const { displayName = user.displayName, faculty = user.faculty } = update;
    const isAuthorChanged = displayName !== user.displayName || faculty !== user.faculty;
    if (isAuthorChanged && user.displayName !== null && getActiveSuspension(user)) {
      throw createSuspensionError(userId);
    }
    const isNameChanged = displayName !== null && displayName !== user.displayName;
    if (isNameChanged) await assertNameAvailable(transaction, userId, displayName);
    if (isNameChanged && user.verifiedAt !== null) {
      await transaction
        .insertInto('moderationActions')
        .values({ type: 'auto_unverify', memberId: userId })
        .execute();
    }
    const rulesAcceptedAt = user.rulesAcceptedAt ?? (displayName === null ? null : new Date());
    return transaction
      .updateTable('users')
      .set({ ...update, rulesAcceptedAt, ...(isNameChanged && { verifiedAt: null }) })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
