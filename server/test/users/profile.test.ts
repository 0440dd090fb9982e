import { afterAll, beforeAll, expect, test } from 'vitest';

import { getUser } from '../../src/users/profile';
import { createMember } from '../support/factories';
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
])("a suspended member's update %j answers %i", async (update, expectedStatus) => {
  const member = await createMember(testServer, { suspendedUntil: new Date('2999-01-01') });
  expect((await updateProfile(member, update)).status).toBe(expectedStatus);
});
