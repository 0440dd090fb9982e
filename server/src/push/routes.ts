import { pushTokenSchema, type PushTokenInput } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Viewer } from '../auth/sessions';
import type { Database } from '../database/connection';
import type { Server } from '../http/server';
import type { Services } from '../services';

/** A session has one token, and a token belongs to the last session that registered it. */
async function registerPushToken(
  transaction: Database,
  { id: userId, sessionId }: Viewer,
  { token, platform }: PushTokenInput,
): Promise<void> {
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
    .values({ token, userId, sessionId, platform })
    // The session may be registering another token concurrently.
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token, platform }))
    .execute();
}

export function registerPushRoutes(server: Server, { database }: Services): void {
  server.put(
    '/me/push-token',
    {
      schema: { summary: "Register this device's push token", body: pushTokenSchema },
      config: { success: [204] },
    },
    async ({ viewer, body }, reply) => {
      await database
        .transaction()
        .execute((transaction) => registerPushToken(transaction, viewer, body));
      return reply.code(204).send();
    },
  );
}
