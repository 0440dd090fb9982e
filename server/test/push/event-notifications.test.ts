import { once } from 'node:events';

import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startPushGateway } from '../../../dev/push-gateway';
import { createMember, createMembers } from '../support/factories';
import { listPendingJobs, skipRetryDelays, waitForJobRetry, waitForJobs } from '../support/jobs';
import { waitForBlockedQuery } from '../support/locks';
import { waitUntil } from '../support/polling';
import { EVENT_INPUT, publishPost } from '../support/publishing';
import { createSubscriber, getGatewayEnvironment, listNotifiedTokens } from '../support/push';
import { startTestServer } from '../support/test-server';

let gateway;
let testServer;
let author;

beforeAll(async () => {
  gateway = await startPushGateway();
  testServer = await startTestServer({ environment: getGatewayEnvironment(gateway.url) });
});
afterAll(async () => {
  await testServer.close();
  await gateway.close();
});
beforeEach(async () => {
  await testServer.database.deleteFrom('pushTokens').execute();
  gateway.deliveries.length = 0;
  gateway.requests.length = 0;
  gateway.hooks.beforeSend = undefined;
  author = await createSubscriber(testServer);
});
afterEach(() => vi.restoreAllMocks());

function registerToken(member, token) {
  return testServer.sendRequest(member, 'PUT', '/me/push-token', { token, platform: 'ios' });
}

/** Returns their tokens. */
async function insertSubscribers(platform, subscriberCount) {
  const { rows } = await sql`
    with new_users as (
      insert into users (email, notify_events)
      select gen_random_uuid() || '@example.edu', true from generate_series(1, ${subscriberCount})
      returning id),
    new_sessions as (
      insert into sessions (token_hash, user_id) select uuid_send(id), id from new_users
      returning id, user_id)
    insert into push_tokens (token, user_id, session_id, platform)
    select id, user_id, id, ${platform} from new_sessions
    returning token`.execute(testServer.database);
  return rows.map(({ token }) => token);
}

async function editPost({ id }, patch) {
  expect((await testServer.sendRequest(author, 'PATCH', `/posts/${id}`, patch)).status).toBe(200);
  await waitForJobs(testServer);
}

/** Publishes an event and returns the tokens that were notified. */
async function announceEvent() {
  const post = await publishPost(testServer, author, EVENT_INPUT);
  await waitUntil(async () => {
    await skipRetryDelays(testServer);
    expect(await listPendingJobs(testServer)).toEqual([]);
  });
  return listNotifiedTokens(gateway, post.id);
}

/** Fails the next batch, after `changeState` has run. */
function failNextBatch(changeState = async () => {}) {
  vi.spyOn(testServer.services.pushSender, 'sendBatch').mockImplementationOnce(async () => {
    await changeState();
    throw new Error('gateway is down');
  });
}

describe('recipients', () => {
  test('are the subscribers, except the author and members who block the author', async () => {
    const [subscriber, blocker] = [
      await createSubscriber(testServer, 'android'),
      await createSubscriber(testServer),
    ];
    const block = { blockerId: blocker.id, blockedId: author.id };
    await testServer.database.insertInto('blocks').values(block).execute();
    await registerToken(await createMember(testServer), 'notifications-off');

    expect(await announceEvent()).toEqual([subscriber.pushToken]);
    expect(gateway.deliveries).toMatchObject([{ message: 'New event: Open-air cinema' }]);
  });

  test('get nothing for news, an edit of an event or a repeated request', async () => {
    await createSubscriber(testServer);
    await publishPost(testServer, author);
    const sendEvent = () =>
      testServer.sendRequest(author, 'POST', '/posts', EVENT_INPUT, { 'idempotency-key': 'k' });
    await sendEvent();
    await editPost((await sendEvent()).body, { eventLocation: 'South lawn' });
    expect(gateway.deliveries).toHaveLength(1);
  });

  test('get nothing for an event that has ended, until its date is corrected', async () => {
    await createSubscriber(testServer);
    const pastTime = { eventStart: subDays(Date.now(), 2).toISOString(), eventEnd: null };
    const post = await publishPost(testServer, author, { ...EVENT_INPUT, ...pastTime });
    await waitForJobs(testServer);
    expect(gateway.deliveries).toEqual([]);
    for (const patch of [EVENT_INPUT, pastTime, EVENT_INPUT]) await editPost(post, patch);
    expect(gateway.deliveries).toHaveLength(1);
  });

  test('get a post that is edited into an upcoming event once', async () => {
    await createSubscriber(testServer);
    const post = await publishPost(testServer, author);
    for (const patch of [EVENT_INPUT, { category: 'news' }, EVENT_INPUT]) {
      await editPost(post, patch);
      expect(gateway.deliveries).toMatchObject([{ message: 'New event: Open-air cinema' }]);
    }
  });
});

describe('a gateway that', () => {
  test('hangs on iOS batches delays no Android batch', async () => {
    await insertSubscribers('ios', 2500);
    await insertSubscribers('android', 2500);
    const recovery = new AbortController();
    const recoveryEvent = once(recovery.signal, 'abort');
    gateway.hooks.beforeSend = async ({ topic }) => void (topic && (await recoveryEvent));

    const { id } = await publishPost(testServer, author, EVENT_INPUT);
    await waitUntil(() => expect(listNotifiedTokens(gateway, id)).toHaveLength(2500));
    recovery.abort();
    await waitForJobs(testServer);
    expect(new Set(listNotifiedTokens(gateway, id)).size).toBe(5000);
  });

  test('is slow and takes one batch at a time gets every token once', async () => {
    await insertSubscribers('android', 2000);
    let isBusy = false;
    gateway.hooks.beforeSend = async () => {
      if (isBusy) return 'max capacity reached';
      isBusy = true;
      await waitUntil(() => expect(gateway.requests.length).toBeGreaterThan(1));
      isBusy = false;
    };
    const tokens = await announceEvent();
    expect([tokens.length, new Set(tokens).size]).toEqual([2000, 2000]);
    expect(gateway.requests.length).toBeGreaterThan(4);
  });

  test('reports a failed call to FCM gets the batch again', async () => {
    const { pushToken } = await createSubscriber(testServer, 'android');
    gateway.hooks.beforeSend = vi.fn().mockResolvedValueOnce('fcm service send message error: EOF');
    expect(await announceEvent()).toEqual([pushToken]);
    expect(gateway.requests).toHaveLength(2);
  });

  test('rejects tokens with BadDeviceToken gets each batch once, and they are kept', async () => {
    const tokens = await insertSubscribers('ios', 1000);
    for (const token of tokens.slice(0, 104)) gateway.tokenErrors.set(token, 'BadDeviceToken');
    expect(await announceEvent()).toHaveLength(896);
    expect(gateway.requests).toHaveLength(2);
    gateway.tokenErrors.clear();
    expect(await announceEvent()).toHaveLength(1000);
  });
});

describe('retries', () => {
  test('send a failed batch again, and none of the other batches', async () => {
    await insertSubscribers('android', 1201);
    failNextBatch();

    expect(new Set(await announceEvent()).size).toBe(1201);
    expect(gateway.deliveries.map(({ tokens }) => tokens.length).sort()).toEqual([201, 500, 500]);
  });

  test('send only the failed tokens of a batch again', async () => {
    const [reachable, delayed] = [
      await createSubscriber(testServer),
      await createSubscriber(testServer),
    ];
    gateway.tokenErrors.set(delayed.pushToken, 'ServiceUnavailable');
    await publishPost(testServer, author, EVENT_INPUT);
    await waitForJobRetry(testServer);

    gateway.tokenErrors.clear();
    await skipRetryDelays(testServer);
    await waitForJobs(testServer);
    expect(gateway.deliveries.map(({ tokens }) => tokens)).toEqual([
      [reachable.pushToken],
      [delayed.pushToken],
    ]);
  });

  test.each([
    ['the post is hidden', sql`update posts set status = 'hidden' where status = 'visible'`],
    ['the post is deleted', sql`update posts set status = 'deleted'`],
    ['notifications are turned off', sql`update users set notify_events = false`],
  ])('send nothing once %s', async (_name, statement) => {
    await createSubscriber(testServer);
    failNextBatch(() => statement.execute(testServer.database));
    expect(await announceEvent()).toEqual([]);
  });
});

describe('tokens', () => {
  test('an unregistered token is removed', async () => {
    const [current, uninstalled] = [
      await createSubscriber(testServer),
      await createSubscriber(testServer),
    ];
    gateway.tokenErrors.set(uninstalled.pushToken, 'Unregistered');
    await announceEvent();
    gateway.tokenErrors.clear();
    expect(await announceEvent()).toEqual([current.pushToken]);
  });

  test('a phone gets nothing meant for a member who has signed out', async () => {
    const subscriber = await createSubscriber(testServer);
    await testServer.sendRequest(subscriber, 'DELETE', '/auth/session');
    expect(await announceEvent()).toEqual([]);
  });

  test('a registration in flight does not deadlock with the sign-out', async () => {
    const subscriber = await createSubscriber(testServer);
    let registration;
    // The two steps of a sign-out's statement: it locks the session, then cascades to the token.
    await testServer.database.transaction().execute(async (transaction) => {
      await sql`select from sessions where user_id = ${subscriber.id} for update`.execute(
        transaction,
      );
      registration = registerToken(subscriber, subscriber.pushToken);
      await waitForBlockedQuery(transaction);
      await transaction.deleteFrom('sessions').where('userId', '=', subscriber.id).execute();
    });
    expect((await registration).status).toBe(401);
  });

  test('a token ends when its session expires', async () => {
    const { id } = await createSubscriber(testServer);
    await sql`update sessions set last_used_at = now() - interval '31 days' where user_id = ${id}`.execute(
      testServer.database,
    );
    expect(await announceEvent()).toEqual([]);
  });

  test('a token follows the last member who registered it, even while a retry waits', async () => {
    const { pushToken } = await createSubscriber(testServer);
    const nextMember = await createMember(testServer);
    failNextBatch(() => registerToken(nextMember, pushToken));
    expect(await announceEvent()).toEqual([]);
  });

  test('a new token replaces the previous one of its session', async () => {
    const subscriber = await createSubscriber(testServer);
    expect((await registerToken(subscriber, 'rotated-token')).status).toBe(204);
    expect(await announceEvent()).toEqual(['rotated-token']);
  });

  test('concurrent registrations of one token all succeed', async () => {
    const members = await createMembers(testServer, 4);
    const responses = await Promise.all(
      [...members, ...members].map((member) => registerToken(member, 'shared-token')),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(204));
  });
});
