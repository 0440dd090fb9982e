import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { startTestServer } from '../support/test-server';
import { createModerationCase } from './support';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

const postChanged = { status: 409, body: { reason: 'post_changed' } };
const memberChanged = { status: 409, body: { reason: 'member_changed' } };

async function createReportedCase(reportCount) {
  const moderationCase = await createModerationCase(testServer);
  await moderationCase.sendReports(reportCount);
  async function readExpectations(queueName = 'reports') {
    const item = await moderationCase.findQueueItem(queueName);
    return { expectedVersion: item.post.version, expectedReportCount: item.reportCount };
  }
  return { ...moderationCase, readExpectations };
}

const changes = [
  ['an edit', 1, ({ sendAsAuthor }) => sendAsAuthor('PATCH', { title: 'Another title' })],
  ['another report', 1, ({ sendReports }) => sendReports(1)],
  ['a dismissal', 1, ({ sendDecision }) => sendDecision('dismiss')],
  ['a hide', 1, ({ sendDecision }) => sendDecision('hide')],
  ['the confirmation of an automatic hide', 5, ({ sendDecision }) => sendDecision('hide')],
  ['a restore', 5, ({ sendDecision }) => sendDecision('restore')],
];

test.each(changes)(
  'rejects every decision from before %s',
  async (_name, reportCount, applyChange) => {
    const moderationCase = await createReportedCase(reportCount);
    const expectations = await moderationCase.readExpectations();
    await applyChange(moderationCase);
    const expectedState = await moderationCase.getStoredState();

    for (const decision of ['hide', 'restore', 'dismiss']) {
      expect(await moderationCase.sendDecision(decision, expectations)).toMatchObject(postChanged);
    }
    expect(await moderationCase.getStoredState()).toEqual(expectedState);
  },
);

test('accepts the version and count of a current row in either list', async () => {
  const { sendDecision, readExpectations } = await createReportedCase(2);
  expect((await sendDecision('hide', await readExpectations())).body.status).toBe('hidden');
  expect((await sendDecision('restore', await readExpectations('hidden'))).body.status).toBe(
    'visible',
  );
});

test('applies one of two simultaneous decisions on the same row', async () => {
  const { sendDecision, readExpectations } = await createReportedCase(5);
  const expectations = await readExpectations();
  const responses = await Promise.all(
    ['hide', 'restore'].map((decision) => sendDecision(decision, expectations)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('changes a member only in the state that the moderator saw', async () => {
  const moderator = await createMember(testServer, { isModerator: true });
  const member = await createMember(testServer, { displayName: 'Ana Lima' });
  const sendRequest = (method, path, body = undefined) =>
    testServer.sendRequest(moderator, method, `/moderation/members/${member.id}${path}`, body);
  const suspendMember = (durationDays) =>
    sendRequest('PUT', '/suspension', {
      durationDays,
      reason: 'Spam',
      expectedSuspendedUntil: null,
    });
  const liftSuspension = (until) =>
    sendRequest('DELETE', `/suspension?expectedSuspendedUntil=${until}`);

  const { suspension } = (await suspendMember(365)).body;
  expect(await suspendMember(1)).toMatchObject(memberChanged);
  expect(await liftSuspension('2030-01-01T00:00:00Z')).toMatchObject(memberChanged);
  expect(
    await sendRequest('POST', '/reset-name', { expectedDisplayName: 'Registry' }),
  ).toMatchObject(memberChanged);
  expect((await sendRequest('GET', '')).body).toMatchObject({
    displayName: 'Ana Lima',
    suspension,
  });
  expect((await liftSuspension(suspension.until)).body.suspension).toBeNull();
});
