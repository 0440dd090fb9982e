import { readdirSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import pg from 'pg';

import { createTemporaryDatabase } from '../../../dev/database';
import { startTestServer } from '../support/test-server';

export const RELEASE_VERSIONS = readdirSync(new URL('dumps', import.meta.url)).map((fileName) =>
  basename(fileName, '.sql'),
);

/**
 * Starts the current server on the database and media directory of the release `version`.
 * `setupSql` runs before the upgrade.
 */
export async function restoreRelease(version, { setupSql = '', pushSender = undefined } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const pool = new pg.Pool({ connectionString: temporaryDatabase.url });
  const dump = await readFile(new URL(`dumps/${version}.sql`, import.meta.url), 'utf8');
  await pool.query(`${dump} reset search_path; ${setupSql}`);
  const { rowCount: imageCount } = await pool.query('select from images');
  await pool.end();

  const mediaDirectory = await mkdtemp(join(tmpdir(), 'quadwire-test-'));
  if (imageCount > 0) {
    await cp(new URL(`media/${version}`, import.meta.url), mediaDirectory, { recursive: true });
  }
  const environment = { DATABASE_URL: temporaryDatabase.url, MEDIA_DIRECTORY: mediaDirectory };
  const testServer = await startTestServer({ environment, pushSender });
  return {
    ...testServer,
    async close() {
      await testServer.close();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
