import type { PushTokenInput } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { createSessionError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';

/** Returns null for a zone that this server does not know, which must not cost the device its push. */
function resolveTimeZone(timeZone: string | null | undefined): string | null {
  if (!timeZone) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** A session has one token, and a token belongs to the last session that registered it. */
export async function registerPushToken(
  transaction: Database,
  { id: userId, sessionId }: Viewer,
  { token, platform, timeZone: timeZoneName }: PushTokenInput,
): Promise<void> {
  const timeZone = resolveTimeZone(timeZoneName);
  // Sign-out locks the session before its token, so the same order avoids a deadlock.
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createSessionError);
  // A new token has no row to lock.
  await sql`select pg_advisory_xact_lock(hashtextextended('push-token:' || ${token}, 0))`.execute(
    transaction,
  );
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
