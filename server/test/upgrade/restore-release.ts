import { readdirSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import pg from 'pg';

import { createTemporaryDatabase } from '../../../dev/database';
import { startSourceServer } from '../../../dev/source-server';
import { startTestServer } from '../support/test-server';
import { SOURCE_ORIGIN } from './populate-release';

export const RELEASE_VERSIONS = readdirSync(new URL('dumps', import.meta.url)).map((fileName) =>
  basename(fileName, '.sql'),
);

/**
 * Starts the current server on the database and media directory of the release `version`.
 * `setupSql` runs before the upgrade. The site of its source responds that nothing has changed.
 */
export async function restoreRelease(version, { setupSql = '', pushSender = undefined } = {}) {
  const site = await startSourceServer();
  site.responses.set('/feed', (_request, response) => response.writeHead(304).end());
  const temporaryDatabase = await createTemporaryDatabase();
  const pool = new pg.Pool({ connectionString: temporaryDatabase.url });
  const dump = await readFile(new URL(`dumps/${version}.sql`, import.meta.url), 'utf8');
  await pool.query(`${dump.replaceAll(SOURCE_ORIGIN, site.url)} reset search_path; ${setupSql}`);
  // Otherwise the recurring jobs would run or not, depending on the dump's age.
  await pool.query(
    `update pgboss.job set start_after = now() + interval '1 hour' where singleton_key = 'recurring'`,
  );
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
      await site.close();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
