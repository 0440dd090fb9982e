import { afterAll, beforeAll, expect, test } from 'vitest';

import { findSource } from '../../src/features/sources/list-sources';
import { syncSource } from '../../src/features/sources/sync-source';
import { mockParserProcess } from '../sources/support';
import { sendValidRequest } from '../support/requests';
import { signIn } from '../support/sign-in';
import { restoreRelease } from './restore-release';

let testServer;
beforeAll(async () => {
  testServer = await restoreRelease('1.1.0');
});
afterAll(() => testServer.close());

test('Going, cancellations, verification, Activity and the notice are kept', async () => {
  const reader = await signIn(testServer, 'reader@example.edu');
  const getBody = (path) => sendValidRequest(testServer, reader, 'GET', path);

  expect((await getBody('/posts?feed=event')).items).toMatchObject([
    { isAttending: true, attendeeCount: 1, cancellationNote: 'Rain', author: { isVerified: true } },
  ]);
  const { items: notifications } = await getBody('/me/notifications');
  expect(notifications.map(({ kind }) => kind)).toContain('event_cancelled');
  const { items: newsPosts } = await getBody('/posts?feed=news');
  expect((await getBody('/posts/recent')).status.notice).toMatchObject({ postId: newsPosts[0].id });
});

test("a source's stored document matches its imported items", async () => {
  mockParserProcess();
  const { services, database } = testServer;
  expect(await syncSource(services, await findSource(database, 1))).toEqual({
    summary: { newCount: 0, changedCount: 0, missingCount: 0, skipped: [] },
  });
});
