import { expect, onTestFinished, test } from 'vitest';

import { createFakePushSender } from '../../../dev/fakes/server/push-sender';
import { waitForJobs } from '../support/jobs';
import { restoreRelease } from './restore-release';

/** Two subscribers and two events: one not yet announced, and one sent to the first device only. */
const PENDING_JOBS_SQL = `
  with new_users as (
    insert into public.users (email, notify_events)
    values ('first@example.edu', true), ('second@example.edu', true) returning id, email
  ), new_sessions as (
    insert into public.sessions (id, token_hash, user_id) select id, uuid_send(id), id from new_users
  ), new_tokens as (
    insert into public.push_tokens (token, user_id, session_id, platform)
    select email, id, id, 'android' from new_users
  ), new_posts as (
    insert into public.posts (author_id, title, body, category, event_start)
    select author_id, job_name, body, category, event_start
    from public.posts, unnest(array['announce-event', 'send-event-batch']) job_name
    where category = 'event' returning id, title
  )
  insert into pgboss.job (name, data)
  select title, jsonb_build_object(
    'postId', new_posts.id, 'platform', 'android', 'sessionIds', array[new_users.id])
  from new_posts, new_users where email = 'second@example.edu'`;

test('the announcements that release 1.0.0 left pending are sent, and none twice', async () => {
  const pushSender = createFakePushSender();
  const testServer = await restoreRelease('1.0.0', { setupSql: PENDING_JOBS_SQL, pushSender });
  onTestFinished(() => testServer.close());
  await waitForJobs(testServer);

  const deliveries = pushSender.batches.map(({ body, tokens }) => [body, ...tokens.sort()]);
  expect(deliveries.sort()).toEqual([
    ['New event: announce-event', 'first@example.edu', 'second@example.edu'],
    ['New event: send-event-batch', 'second@example.edu'],
  ]);
});
