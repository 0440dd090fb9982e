// Stores a database and a media directory of the current version for upgrade.test.ts. Run it once
// per release, with pg_dump on PATH: npx tsx server/test/upgrade/create-release-dump.ts

import { execFileSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';

import { createFakePushSender } from '../../../dev/fakes/server/push-sender';
import manifest from '../../package.json' with { type: 'json' };
import { startTestServer } from '../support/test-server';
import { populateRelease } from './populate-release';

const EXCLUDED_TABLE = 'like_deltas';

/** Comments and psql's backslash commands are removed, so that the driver can run the result. */
function dumpDatabase(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', [...options, '--exclude-table-data', EXCLUDED_TABLE, databaseUrl])
    .toString()
    .replace(/^(--|\\(un)?restrict ).*\n/gm, '')
    .replace(/\n{2,}/g, '\n')
    .trimStart();
}

function listEmptyTables(dump) {
  return dump
    .match(/(?<=^CREATE TABLE public\.)\w+/gm)
    .filter((name) => name !== EXCLUDED_TABLE && !dump.includes(`INSERT INTO public.${name} `));
}

const testServer = await startTestServer({ pushSender: createFakePushSender() });
try {
  await populateRelease(testServer);
  const { databaseUrl, mediaDirectory } = testServer.services.config;
  const dump = dumpDatabase(databaseUrl);
  const emptyTables = listEmptyTables(dump);
  if (emptyTables.length > 0) {
    throw new Error(`populateRelease must write to every table, got no row in ${emptyTables}`);
  }
  writeFileSync(new URL(`dumps/${manifest.version}.sql`, import.meta.url), dump);
  const outputDirectory = new URL(`media/${manifest.version}`, import.meta.url);
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(mediaDirectory, outputDirectory, { recursive: true });
} finally {
  await testServer.close();
}
