import { expect, onTestFinished, test } from 'vitest';

import { EXAMPLE_ENVIRONMENT } from '../../../dev/server-environment';
import { idempotencyKeyExpiryJob } from '../../src/features/publishing/jobs';
import { hashEmail } from '../../src/infrastructure/identity/keyed-hash';
import { dumpAllTables } from '../support/database-dump';
import { signIn } from '../support/sign-in';
import { restoreRelease } from './restore-release';

const EMAIL_HASH = hashEmail({ authSecret: EXAMPLE_ENVIRONMENT.AUTH_SECRET }, 'gone@example.edu');

/** What 1.0.0 kept of a deleted post, a deleted account, a dismissal and a reversed hide. */
const RETAINED_ROWS_SQL = `
  insert into posts (author_id, title, body, category, status, deleted_at, hidden_reason)
  select id, '', '', 'news', 'deleted', now(), 'Marker reason' from users limit 1;
  insert into likes select posts.id, users.id from posts, users where status = 'deleted';
  insert into bookmarks select posts.id, users.id from posts, users where status = 'deleted';
  insert into idempotency_keys select author_id, 'recent', 'hash', id from posts where status = 'deleted';
  insert into moderation_actions (type, detail) values ('suspend', 'Marker reason');
  insert into retained_suspensions values ('${EMAIL_HASH}', '2999-01-01Z', 'Scam');
  insert into reports (post_id, reason, status, reported_title, reported_body, created_at)
  select id, 'spam', unnest(array['dismissed', 'actioned']), 'Marker title', 'Marker body', created_at
  from posts where category = 'event';
  insert into moderation_actions (type, post_id) select 'restore', id from posts where category = 'event'`;

test('the upgrade deletes what 1.0.0 kept too long, and keeps its suspensions', async () => {
  const testServer = await restoreRelease('1.0.0', { setupSql: RETAINED_ROWS_SQL });
  onTestFinished(testServer.close);
  await idempotencyKeyExpiryJob.run(testServer.services, {});

  expect(await dumpAllTables(testServer)).not.toContain('marker');
  const { rows } = await testServer.services.pool.query(`
    select (select count(*) from likes) as likes, (select sum(like_count) from posts) as like_count,
      (select count(*) from bookmarks) as bookmarks,
      (select json_object_agg(key, content_hash) from idempotency_keys) as keys,
      array(select reported_title from reports where status = 'open') as reported_titles`);
  expect(rows).toEqual([
    {
      likes: '1',
      like_count: '1',
      bookmarks: '1',
      keys: { recent: null },
      reported_titles: ['Café reopens'],
    },
  ]);
  expect((await signIn(testServer, 'gone@example.edu')).suspension.reason).toBe('Scam');
});
