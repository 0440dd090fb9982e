import { afterAll, beforeAll, expect, test } from 'vitest';

import { createModerationCase } from '../moderation/support';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

test('applies one of several simultaneous edits of the same version', async () => {
  const { sendAsAuthor } = await createModerationCase(testServer);
  const expectedVersion = (await sendAsAuthor('GET')).body.version;

  const responses = await Promise.all(
    [1, 2, 3].map((number) => sendAsAuthor('PATCH', { title: `Title ${number}`, expectedVersion })),
  );

  const [applied, ...rejected] = responses.sort((first, second) => first.status - second.status);
  expect(rejected).toMatchObject(Array(2).fill({ status: 409, body: { reason: 'post_changed' } }));
  expect((await sendAsAuthor('GET')).body).toMatchObject({
    title: applied.body.title,
    version: expectedVersion + 1,
  });
});

test('rejects an edit from before a change of status, unless it names no version', async () => {
  const { sendAsAuthor, sendDecision } = await createModerationCase(testServer);
  const expectedVersion = (await sendAsAuthor('GET')).body.version;
  await sendDecision('hide');

  expect((await sendAsAuthor('PATCH', { title: 'New title', expectedVersion })).status).toBe(409);
  expect((await sendAsAuthor('PATCH', { title: 'New title' })).body.title).toBe('New title');
});

test.each([null, -1, 1.5, 'latest', {}])(
  'rejects the expectedVersion %j',
  async (expectedVersion) => {
    const { sendAsAuthor } = await createModerationCase(testServer);
    expect(await sendAsAuthor('PATCH', { title: 'New title', expectedVersion })).toMatchObject({
      status: 400,
      body: { fieldErrors: { expectedVersion: expect.any(String) } },
    });
  },
);
