import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile();

/** Combines the host and credentials of `DATABASE_URL` with `databaseName`. */
export function getDatabaseUrl(databaseName: string): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  const url = new URL(process.env.DATABASE_URL || defaultUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `quadwire_test_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(`create database ${name} encoding 'UTF8' template template0`);
  return {
    url: getDatabaseUrl(name),
    drop: () => executeMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
