import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { AccountTables } from './tables/accounts';
import type { ModerationTables } from './tables/moderation';
import type { PostTables } from './tables/posts';
import type { PublishingTables } from './tables/publishing';

export type Tables = AccountTables & ModerationTables & PostTables & PublishingTables;

/** A connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

export function createPool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // JIT compilation takes far longer than any of these queries runs.
    options: '-c jit=off -c timezone=UTC',
  });
  pool.on('error', onError);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
