import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client } from 'pg';

import { describeDatabaseError } from './database-diagnostics';
import './load-environment';
import { SetupError } from './setup-error';

const CONNECTION_TIMEOUT_MS = 15_000;

/** Combines the host and credentials of `DATABASE_URL` with `databaseName`. */
export function getDatabaseUrl(databaseName: string): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  const url = URL.parse(process.env.DATABASE_URL || defaultUrl);
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError(
      'DATABASE_URL is not a PostgreSQL URL: set it to postgres://role:password@host:port, with special characters percent-encoded.',
    );
  }
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database and returns its row count. */
async function executeMaintenanceStatement(statement: string): Promise<number | null> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(statement)).rowCount;
  } catch (error) {
    throw new SetupError(describeDatabaseError(error as Error, client), { cause: error });
  } finally {
    await client.end();
  }
}

async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await executeMaintenanceStatement(
    `create database ${name} encoding 'UTF8' template ${templateName}`,
  );
}

/** Returns the URL of the database `name`. */
export async function createDatabaseIfAbsent(name: string): Promise<string> {
  const isPresent = await executeMaintenanceStatement(
    `select from pg_database where datname = '${name}'`,
  );
  if (!isPresent) await createDatabase(name);
  return getDatabaseUrl(name);
}

/** `with (force)` would fail for a role that may not terminate a running autovacuum worker. */
async function dropDatabase(name: string): Promise<void> {
  await executeMaintenanceStatement(`alter database ${name} allow_connections false`);
  await executeMaintenanceStatement(
    `select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = '${name}' and usename = current_user`,
  );
  await executeMaintenanceStatement(`drop database ${name}`);
}

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database, or a copy of `templateName`, which must have no connections. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `quadwire_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await dropDatabase(name);
    },
  };
}
