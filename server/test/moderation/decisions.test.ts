import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { startTestServer } from '../support/test-server';
import { createModerationCase } from './support';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

test.each([
  [2, ['hide'], 'hidden', 'actioned'],
  [2, ['dismiss'], 'visible', 'dismissed'],
  [5, ['hide'], 'hidden', 'actioned'],
  [5, ['restore'], 'visible', 'dismissed'],
  [5, ['dismiss'], 'visible', 'dismissed'],
  [5, ['hide', 'dismiss'], 'hidden', 'actioned'],
  [5, ['hide', 'restore'], 'visible', 'actioned'],
])(
  '%i reports, then %j: post %s, reports %s',
  async (reportCount, decisions, status, reportStatus) => {
    const { sendReports, sendDecision, getStoredState } = await createModerationCase(testServer);
    await sendReports(reportCount);
    let response;
    for (const decision of decisions) response = await sendDecision(decision);

    expect(response).toMatchObject({ status: 200, body: { status } });
    expect(await getStoredState()).toMatchObject({
      status,
      reportCount: 0,
      reportStatuses: Array(reportCount).fill(reportStatus),
    });
  },
);

test('the author sees the reason until the post is restored', async () => {
  const { sendDecision, sendAsAuthor } = await createModerationCase(testServer);
  await sendDecision('hide', { reason: ' Selling essays ' });
  await sendDecision('hide');
  expect((await sendAsAuthor('GET')).body).toMatchObject({
    status: 'hidden',
    hiddenReason: 'Selling essays',
  });

  await sendDecision('restore');
  await sendDecision('hide');
  expect((await sendAsAuthor('GET')).body.hiddenReason).toBeNull();
});

test('two moderators hiding at once leave one log entry', async () => {
  const { sendDecision, getStoredState } = await createModerationCase(testServer);
  const secondModerator = await createMember(testServer, { isModerator: true });
  await Promise.all([sendDecision('hide'), sendDecision('hide', undefined, secondModerator)]);
  expect(await getStoredState()).toMatchObject({ status: 'hidden', actionTypes: ['hide'] });
});

test('concurrent reports and decisions leave a state that the log explains', async () => {
  const operation = fc.constantFrom('report', 'report', 'report', 'hide', 'restore', 'dismiss');
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 2, maxLength: 8 }),
    async (operations) => {
      const { sendReport, sendReports, sendDecision, getStoredState } =
        await createModerationCase(testServer);
      await sendReports(3);
      const reporters = await Promise.all(operations.map(() => createMember(testServer)));
      const responses = await Promise.all(
        operations.map((name, index) =>
          name === 'report' ? sendReport(reporters[index]) : sendDecision(name),
        ),
      );
      expect(responses.filter(({ status }) => ![200, 204, 404].includes(status))).toEqual([]);

      const { status, reportCount, reportStatuses, actionTypes } = await getStoredState();
      const hidingAction = actionTypes.reduce((previous, type) => {
        if (type === 'dismiss') return previous === 'hide' ? previous : null;
        return type === 'restore' ? null : type;
      }, null);
      expect(status).toBe(hidingAction ? 'hidden' : 'visible');
      expect(reportCount).toBe(reportStatuses.filter((value) => value === 'open').length);
      expect(reportCount === 5).toBe(hidingAction === 'auto_hide');
    },
  );
  await fc.assert(property, { seed: 505, numRuns: 25 });
});
