import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { startTestServer } from '../support/test-server';

let testServer;
let moderator;
beforeAll(async () => {
  testServer = await startTestServer();
  moderator = await createMember(testServer, { isModerator: true });
});
afterAll(() => testServer.close());

const suspension = { durationDays: 7, reason: 'Repeated spam' };
const sendMemberRequest = (method, member, path, body = undefined) =>
  testServer.sendRequest(moderator, method, `/moderation/members/${member.id}${path}`, body);

async function likeNewPost(member) {
  const { id } = await insertPost(testServer, moderator);
  return testServer.sendRequest(member, 'PUT', `/posts/${id}/like`);
}

test('resetting a name replaces it on posts and logs the previous one once', async () => {
  const member = await createMember(testServer, {
    displayName: 'Library Services',
    faculty: 'Library',
  });
  const post = await insertPost(testServer, member);
  await sendMemberRequest('POST', member, '/reset-name');
  await sendMemberRequest('POST', member, '/reset-name');

  expect((await sendMemberRequest('GET', member, '')).body).toMatchObject({
    email: member.email,
    actions: [{ type: 'reset_name', detail: 'Library Services', moderator: { id: moderator.id } }],
  });
  const { body } = await testServer.sendRequest(moderator, 'GET', `/posts/${post.id}`);
  expect(body.author).toEqual({
    id: member.id,
    displayName: expect.stringMatching(/^Member \w{4}$/),
    faculty: null,
    isVerified: false,
  });
});

test('a suspended member is told why and until when, and may act again once it is lifted', async () => {
  const member = await createMember(testServer);
  await sendMemberRequest('PUT', member, '/suspension', suspension);

  const { body: user } = await testServer.sendRequest(member, 'GET', '/me');
  expect(user.suspension.reason).toBe('Repeated spam');
  expect((Date.parse(user.suspension.until) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
  expect(await likeNewPost(member)).toMatchObject({ status: 403, body: { reason: 'suspended' } });

  expect((await sendMemberRequest('DELETE', member, '/suspension')).body).toMatchObject({
    suspension: null,
    actions: [
      { type: 'lift_suspension' },
      { type: 'suspend', suspendedUntil: user.suspension.until },
    ],
  });
  expect((await likeNewPost(member)).status).toBe(200);
});

test('a suspension ends by itself', async () => {
  const member = await createMember(testServer, {
    suspendedUntil: new Date(Date.now() - 1000),
    suspensionReason: 'Spam',
  });
  expect((await sendMemberRequest('GET', member, '')).body.suspension).toBeNull();
  expect((await likeNewPost(member)).status).toBe(200);
});

test('a moderator cannot suspend their own account', async () => {
  expect(await sendMemberRequest('PUT', moderator, '/suspension', suspension)).toMatchObject({
    status: 403,
    body: { reason: 'own_account' },
  });
});
