import { readdirSync, readFileSync } from 'node:fs';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { publishPost } from '../support/publishing';
import { signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const DUMP_DIRECTORY = new URL('dumps/', import.meta.url);

async function describeSchema({ services }) {
  const { rows } = await services.pool.query(`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select conname::text from pg_constraint
      where connamespace = 'public'::regnamespace and contype <> 'n'
    union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    union all select proname || regexp_replace(prosrc, '\\s+', ' ', 'g') from pg_proc
      where pronamespace = 'public'::regnamespace`);
  return rows.map(({ line }) => line).sort();
}

describe.each(readdirSync(DUMP_DIRECTORY))('a database restored from %s', (fileName) => {
  let temporaryDatabase;
  let testServer;
  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    const pool = new pg.Pool({ connectionString: temporaryDatabase.url });
    await pool.query(readFileSync(new URL(fileName, DUMP_DIRECTORY), 'utf8'));
    await pool.end();
    testServer = await startTestServer({ environment: { DATABASE_URL: temporaryDatabase.url } });
  });
  afterAll(async () => {
    await testServer.close();
    await temporaryDatabase.drop();
  });

  test('migrates to the schema of a new database', async () => {
    const newServer = await startTestServer();
    const expectedSchema = await describeSchema(newServer).finally(() => newServer.close());
    const hint = 'add a migration, or before a release run create-release-dump.ts';
    expect(await describeSchema(testServer), hint).toEqual(expectedSchema);
  });

  test('serves its data and accepts writes', async () => {
    const reader = await signIn(testServer, 'reader@example.edu');
    const news = { title: 'Café reopens', likeCount: 1, isLiked: true, imageWidth: 40 };
    const event = { title: 'Open-air cinema', author: { displayName: 'Zoë' } };
    for (const [url, expectedItems] of [
      ['/posts?feed=news', [news]],
      ['/posts?feed=event&eventState=upcoming', [event]],
      ['/search?q=cafe', [news]],
      ['/me/bookmarks', [event]],
      ['/me/blocks', [{ displayName: 'Test Member' }]],
      ['/moderation/reports', [{ post: news, reportCount: 1 }]],
      ['/moderation/hidden', [{ post: { title: 'Essays for sale' } }]],
      ['/moderation/log', [{ type: 'suspend' }, { type: 'hide' }]],
    ]) {
      const { body } = await testServer.sendRequest(reader, 'GET', url);
      expect(body.items, url).toMatchObject(expectedItems);
    }

    await publishPost(testServer, reader);
    const { body: home } = await testServer.sendRequest(reader, 'GET', '/posts?feed=home');
    expect(home.items).toHaveLength(3);
    for (const { id } of home.items) {
      const { body } = await testServer.sendRequest(reader, 'PUT', `/posts/${id}/like`);
      expect(body).toEqual({ likeCount: 1, isLiked: true });
    }
  });
});
