import { ApiError } from '../http/api-error';
import type { Server } from '../http/server';
import type { Services } from '../services';

/**
 * Rejects new requests while too many wait for a database connection. Every request queries, so
 * that queue grows whether PostgreSQL or this process is the bottleneck.
 */
export function addLoadShedding(server: Server, { pool, config }: Services): void {
  const overloadError = new ApiError(
    'overloaded',
    `${config.maxQueuedQueries} or more queries are waiting for a database connection`,
  );
  server.addHook('onRequest', (_request, _reply, done) => {
    done(pool.waitingCount >= config.maxQueuedQueries ? overloadError : undefined);
  });
}
