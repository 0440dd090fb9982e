import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { ageRateLimits } from '../support/rate-limits';
import { startTestServer } from '../support/test-server';
import { createModerationCase } from './support';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

const getSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

test('the fifth report hides the post', async () => {
  const { sendReports, getStoredState } = await createModerationCase(testServer);
  await sendReports(4);
  expect(await getStoredState()).toMatchObject({ status: 'visible', reportCount: 4 });

  await sendReports(1);
  expect(await getStoredState()).toMatchObject({ status: 'hidden', reportCount: 5 });
});

test('twelve concurrent reports hide the post at exactly five', async () => {
  const { sendReports, getStoredState } = await createModerationCase(testServer);
  expect(getSortedStatuses(await sendReports(12))).toEqual([
    ...Array(5).fill(204),
    ...Array(7).fill(404),
  ]);
  expect(await getStoredState()).toEqual({
    status: 'hidden',
    reportCount: 5,
    reportStatuses: Array(5).fill('open'),
    actionTypes: ['auto_hide'],
  });
});

test('five +tag addresses of one mailbox file one report', async () => {
  const { post, sendReport, getStoredState } = await createModerationCase(testServer);
  const sessions = [];
  for (const tag of [1, 2, 3, 4, 5]) {
    const email = `a+${tag}@example.edu`;
    await ageRateLimits(testServer, 31);
    await testServer.sendRequest(null, 'POST', '/auth/code', { email });
    const code = testServer.mailServer.getSignInCode('a@example.edu');
    sessions.push(
      (await testServer.sendRequest(null, 'POST', '/auth/verify', { email, code })).body,
    );
  }
  await testServer.sendRequest(sessions[0], 'PUT', '/me', { displayName: 'Alex' });

  const responses = await Promise.all(sessions.map((session) => sendReport(session)));
  expect(getSortedStatuses(responses)).toEqual([204, 409, 409, 409, 409]);
  expect(await getStoredState()).toMatchObject({ status: 'visible', reportCount: 1 });
  const { body } = await testServer.sendRequest(sessions[4], 'GET', `/posts/${post.id}`);
  expect(body.isReportedByViewer).toBe(true);
});

test('a restored post stays visible after one more report', async () => {
  const { sendReports, sendDecision, getStoredState } = await createModerationCase(testServer);
  await sendReports(5);
  await sendDecision('restore');
  await sendReports(1);
  expect(await getStoredState()).toMatchObject({ status: 'visible', reportCount: 1 });
});

test.each([
  [{ reason: 'boring' }, 'reason'],
  [{ reason: 'other', note: 'x'.repeat(201) }, 'note'],
])('the report %j is rejected', async (report, expectedField) => {
  const { moderator, sendReport } = await createModerationCase(testServer);
  const { status, body } = await sendReport(moderator, report);
  expect([status, Object.keys(body.fieldErrors)]).toEqual([400, [expectedField]]);
});

test('a member files at most 30 reports in 24 hours', async () => {
  const [author, reporter] = [await createMember(testServer), await createMember(testServer)];
  const responses = await Promise.all(
    Array.from({ length: 32 }, async () => {
      const { id } = await insertPost(testServer, author);
      return testServer.sendRequest(reporter, 'POST', `/posts/${id}/report`, { reason: 'spam' });
    }),
  );
  expect(getSortedStatuses(responses)).toEqual([...Array(30).fill(204), 429, 429]);
});
