import { Socket } from 'node:net';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Config } from '../config';
import type { AccountTables } from './tables/accounts';
import type { ModerationTables } from './tables/moderation';
import type { NotificationTables } from './tables/notifications';
import type { PostTables } from './tables/posts';
import type { PublishingTables } from './tables/publishing';
import type { SourceTables } from './tables/sources';

export type Tables = AccountTables &
  ModerationTables &
  NotificationTables &
  PostTables &
  PublishingTables &
  SourceTables;

/** A connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

type PoolLimits = Pick<Config, 'databasePoolSize' | 'statementTimeoutMs'>;

/** Bounds both connecting and waiting for a free connection. */
const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 10_000;
/**
 * PostgreSQL plans a prepared statement on every call while its estimated cost exceeds the average
 * of the connection's earlier plans, as it does after a table has grown.
 */
const MAX_CONNECTION_LIFETIME_SECONDS = 600;

function getLimitOptions({ databasePoolSize, statementTimeoutMs }: PoolLimits): pg.PoolConfig {
  // Longer than any statement or idle period, so only a connection with a lost peer reaches it.
  const socketTimeoutMs = statementTimeoutMs + IDLE_TIMEOUT_MS;
  return {
    max: databasePoolSize,
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: socketTimeoutMs,
    // pg's query_timeout would return the connection to the pool with its transaction still open.
    stream: (): Socket => {
      const socket = new Socket();
      return socket.setTimeout(socketTimeoutMs, () => socket.destroy());
    },
  };
}

/** Without `limits`, statements run for as long as they need, as migrations do. */
export function createPool(
  databaseUrl: string,
  onError: (error: Error) => void,
  limits?: PoolLimits,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'quadwire',
    // JIT compilation takes far longer than any of these queries runs.
    options: '-c jit=off -c timezone=UTC',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    maxLifetimeSeconds: MAX_CONNECTION_LIFETIME_SECONDS,
    ...(limits && getLimitOptions(limits)),
  });
  pool.on('error', onError);
  // The pool listens to idle clients only. A checked-out client's error also rejects its query,
  // but the event would end the process if it had no listener.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
