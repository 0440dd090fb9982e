import type { PushTokenInput } from '@quadwire/contract';

import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Database } from '../../infrastructure/database/connection';
import { createSessionError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { resolveTimeZone } from '../../infrastructure/time-zone';

/** A session has one token, and a token belongs to the last session that registered it. */
export async function registerPushToken(
  transaction: Database,
  { id: userId, sessionId }: Viewer,
  { token, platform, timeZone: timeZoneName }: PushTokenInput,
): Promise<void> {
  // A zone that this server does not know must not prevent the registration.
  const timeZone = resolveTimeZone(timeZoneName ?? '');
  // Sign-out locks the session before its token, so the same order avoids a deadlock.
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createSessionError);
  // A new token has no row to lock.
  await acquireAdvisoryLock(transaction, `push-token:${token}`);
  await transaction
    .deleteFrom('pushTokens')
    .where((expression) => expression.or({ token, sessionId }))
    .execute();
  await transaction
    .insertInto('pushTokens')
    .values({ token, userId, sessionId, platform, timeZone })
    // The session may be registering another token concurrently.
    .onConflict((conflict) =>
      conflict.column('sessionId').doUpdateSet({ token, platform, timeZone }),
    )
    .execute();
}
