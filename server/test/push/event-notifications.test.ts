import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startPushGateway } from '../../../dev/push-gateway';
import { createMember, createMembers } from '../support/factories';
import { listPendingJobs, skipRetryDelays, waitForJobs } from '../support/jobs';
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
  author = await createSubscriber(testServer);
});
afterEach(() => vi.restoreAllMocks());

function registerToken(member, token) {
  return testServer.sendRequest(member, 'PUT', '/me/push-token', { token, platform: 'ios' });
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

  test('get nothing for news, an edit or a repeated request', async () => {
    await createSubscriber(testServer);
    const news = await publishPost(testServer, author);
    await testServer.sendRequest(author, 'PATCH', `/posts/${news.id}`, EVENT_INPUT);
    for (let attempt = 0; attempt < 2; attempt++) {
      await testServer.sendRequest(author, 'POST', '/posts', EVENT_INPUT, {
        'idempotency-key': 'k',
      });
    }
    await waitForJobs(testServer);
    expect(gateway.deliveries).toHaveLength(1);
  });
});

describe('retries', () => {
  test('send a failed batch again, and none of the other batches', async () => {
    await sql`
      with new_users as (
        insert into users (email, notify_events)
        select 'subscriber' || index || '@example.edu', true from generate_series(1, 1201) index
        returning id),
      new_sessions as (
        insert into sessions (token_hash, user_id) select uuid_send(id), id from new_users
        returning id, user_id)
      insert into push_tokens (token, user_id, session_id, platform)
      select id, user_id, id, 'android' from new_sessions`.execute(testServer.database);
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
    await waitUntil(async () => {
      expect(await listPendingJobs(testServer)).toMatchObject([{ state: 'retry' }]);
    });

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
