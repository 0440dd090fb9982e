import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { verifyData } from '../../src/admin/verify-data';
import { uploadImage } from '../support/images';
import { publishPost } from '../support/publishing';
import { signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { RELEASE_VERSIONS, restoreRelease } from './restore-release';

/** By release: the moderation log, newest first, and the number of posts on Home. */
const EXPECTED_CONTENTS = {
  '1.0.0': { logTypes: ['suspend', 'hide'], postCount: 2 },
  '1.1.0': { logTypes: ['publish_notice', 'verify', 'suspend', 'hide'], postCount: 3 },
};

async function describeSchema({ services }) {
  const { rows } = await services.pool.query(`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select conname::text from pg_constraint
      where connamespace = 'public'::regnamespace and contype <> 'n'
    union all select pg_get_triggerdef(oid, true) from pg_trigger where not tgisinternal
    union all select proname || regexp_replace(prosrc, '\\s+', ' ', 'g') from pg_proc
      where pronamespace = 'public'::regnamespace`);
  return rows.map(({ line }) => line).sort();
}

describe.each(RELEASE_VERSIONS)('the data of release %s', (version) => {
  let testServer;
  let reader;
  beforeAll(async () => {
    testServer = await restoreRelease(version);
    reader = await signIn(testServer, 'reader@example.edu');
  });
  afterAll(() => testServer.close());

  test('migrates to the schema of a new database', async () => {
    const newServer = await startTestServer();
    const expectedSchema = await describeSchema(newServer).finally(() => newServer.close());
    const hint = 'add a migration, or before a release run create-release-dump.ts';
    expect(await describeSchema(testServer), hint).toEqual(expectedSchema);
  });

  test('keeps its counts and images, and accepts an upload', async () => {
    expect(await verifyData(testServer.services)).toContain('every image its files');
    const { body } = await testServer.sendRequest(reader, 'GET', '/search?q=cafe');
    for (const imagePath of [body.items[0].imagePath, await uploadImage(testServer, reader)]) {
      expect((await testServer.sendRequest(reader, 'GET', imagePath)).status).toBe(200);
    }
  });

  test('is served, and accepts writes', async () => {
    const { logTypes, postCount } = EXPECTED_CONTENTS[version];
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
      ['/moderation/log', logTypes.map((type) => ({ type }))],
    ]) {
      const { body } = await testServer.sendRequest(reader, 'GET', url);
      expect(body.items, url).toMatchObject(expectedItems);
    }

    await publishPost(testServer, reader);
    const { body: home } = await testServer.sendRequest(reader, 'GET', '/posts?feed=home');
    expect(home.items).toHaveLength(postCount + 1);
    for (const { id } of home.items) {
      const { body } = await testServer.sendRequest(reader, 'PUT', `/posts/${id}/like`);
      expect(body).toEqual({ likeCount: 1, isLiked: true });
    }
  });
});

test('an installation of 1.0.0 without any image accepts an upload', async () => {
  const setupSql = `delete from posts where image_path is not null; delete from images`;
  const testServer = await restoreRelease('1.0.0', { setupSql });
  onTestFinished(testServer.close);
  const reader = await signIn(testServer, 'reader@example.edu');
  const imagePath = await uploadImage(testServer, reader);
  expect((await testServer.sendRequest(reader, 'GET', imagePath)).status).toBe(200);
});
