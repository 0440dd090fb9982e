import { afterAll, beforeAll, expect, test } from 'vitest';

import { getUser } from '../../src/features/users/select-user';
import { createMember, insertPost } from '../support/factories';
import { waitForBlockedQuery } from '../support/locks';
import { NEWS_INPUT } from '../support/publishing';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

function updateProfile(member, update) {
  return testServer.sendRequest(member, 'PUT', '/me', update);
}

test('the first display name records the acceptance of the rules, once', async () => {
  const member = await createMember(testServer, { displayName: null });
  const acceptanceTimes = [];
  for (const update of [{ notifyEvents: true }, { displayName: 'Ada' }, { displayName: 'Ada L' }]) {
    await updateProfile(member, update);
    acceptanceTimes.push((await getUser(testServer.database, member.id)).rulesAcceptedAt);
  }
  expect(acceptanceTimes).toEqual([null, expect.any(Date), acceptanceTimes[1]]);
});

test.each([
  [{}, {}],
  [{ displayName: '  Zoe\u0301 ' }, { displayName: 'Zoé' }],
  [{ faculty: ' ' }, { faculty: null }],
  [
    { faculty: null, notifyEvents: true },
    { faculty: null, notifyEvents: true },
  ],
  [{ isModerator: true, email: 'dean@example.edu' }, {}],
])('the update %j changes only %j', async (update, expectedChange) => {
  const member = await createMember(testServer, { faculty: 'Law' });
  const { body: user } = await testServer.sendRequest(member, 'GET', '/me');
  expect((await updateProfile(member, update)).body).toEqual({ ...user, ...expectedChange });
});

test('every invalid field is named', async () => {
  const update = { displayName: 'A', faculty: 'x'.repeat(61), notifyEvents: 'yes' };
  const { status, body } = await updateProfile(await createMember(testServer), update);
  expect(status).toBe(400);
  expect(Object.keys(body.fieldErrors).sort()).toEqual(Object.keys(update));
});

test.each([
  [{ displayName: 'Another Name' }, 403],
  [{ faculty: 'Law' }, 403],
  [{ displayName: 'Test Member', faculty: null, notifyEvents: true }, 200],
])("a suspended member's update %j responds with %i", async (update, expectedStatus) => {
  const member = await createMember(testServer, { suspendedUntil: new Date('2999-01-01') });
  expect((await updateProfile(member, update)).status).toBe(expectedStatus);
});

test('an update in flight does not undo the name reset of a suspended member', async () => {
  const displayName = 'Library Services';
  const member = await createMember(testServer, { displayName, suspendedUntil: '2999-01-01' });
  let update;
  await testServer.database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ displayName: 'Member 1A2B' })
      .where('id', '=', member.id)
      .execute();
    update = updateProfile(member, { displayName });
    await waitForBlockedQuery(transaction);
  });
  expect((await update).body.reason).toBe('suspended');
});

test('a member without a profile reads, but cannot post, like or report', async () => {
  const { id } = await insertPost(testServer, await createMember(testServer));
  const member = await createMember(testServer, { displayName: null });
  expect((await testServer.sendRequest(member, 'GET', `/posts/${id}`)).status).toBe(200);
  for (const request of [
    ['POST', '/posts', NEWS_INPUT],
    ['PUT', `/posts/${id}/like`],
    ['POST', `/posts/${id}/report`, { reason: 'spam' }],
  ]) {
    expect(await testServer.sendRequest(member, ...request)).toMatchObject({
      status: 403,
      body: { reason: 'profile_incomplete' },
    });
  }
});

test('keeps the first of two simultaneous profile setups', async () => {
  const member = await createMember(testServer, { displayName: null });
  const profiles = [
    { displayName: 'Ana Lima', faculty: 'Law' },
    { displayName: 'Ana', faculty: 'Music' },
  ];

  const [first, second] = await Promise.all(
    profiles.map((profile) =>
      testServer.sendRequest(member, 'PUT', '/me', { ...profile, isInitialSetup: true }),
    ),
  );

  expect(second.body).toEqual(first.body);
  expect(profiles).toContainEqual({
    displayName: first.body.displayName,
    faculty: first.body.faculty,
  });
});
