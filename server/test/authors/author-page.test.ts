import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { startTestServer } from '../support/test-server';

let testServer;
let reader;
beforeAll(async () => {
  testServer = await startTestServer({ environment: { COMMUNITY_TIME_ZONE: 'Asia/Tokyo' } });
  reader = await createMember(testServer);
});
afterAll(() => testServer.close());

const sendGet = (url, member = reader) => testServer.sendRequest(member, 'GET', url);

test('a profile has the month joined on campus and the visible post count, and no address', async () => {
  const author = await createMember(testServer, {
    displayName: 'Library Services',
    faculty: 'University Library',
    verifiedAt: new Date(),
    createdAt: '2025-08-31T20:00:00Z',
  });
  await insertPost(testServer, author);
  await insertPost(testServer, author, { status: 'hidden', hiddenAt: new Date() });

  expect((await sendGet(`/members/${author.id}`)).body).toEqual({
    id: author.id,
    displayName: 'Library Services',
    faculty: 'University Library',
    isVerified: true,
    joinedMonth: '2025-09',
    postCount: 1,
  });
});

test("pages hold the member's visible posts, newest first, for every role", async () => {
  const author = await createMember(testServer);
  const moderator = await createMember(testServer, { isModerator: true });
  for (const day of [1, 3, 2]) {
    await insertPost(testServer, author, { title: `Day ${day}`, createdAt: `2025-01-0${day}` });
  }
  await insertPost(testServer, author, { status: 'hidden', hiddenAt: new Date() });
  await insertPost(testServer, reader);

  for (const member of [reader, author, moderator]) {
    const url = `/members/${author.id}/posts?limit=2`;
    const { body: firstPage } = await sendGet(url, member);
    const { body: lastPage } = await sendGet(`${url}&cursor=${firstPage.nextCursor}`, member);
    const titles = [...firstPage.items, ...lastPage.items].map(({ title }) => title);
    expect(titles).toEqual(['Day 3', 'Day 2', 'Day 1']);
    expect(lastPage.nextCursor).toBeNull();

    const otherUrl = `/members/${reader.id}/posts?cursor=${firstPage.nextCursor}`;
    expect((await sendGet(otherUrl, member)).body.reason).toBe('invalid_cursor');
  }
});

test('a block empties the list for the blocker alone, and keeps the profile', async () => {
  const author = await createMember(testServer);
  const blocker = await createMember(testServer);
  await Promise.all([insertPost(testServer, author), insertPost(testServer, blocker)]);
  await testServer.sendRequest(blocker, 'PUT', `/me/blocks/${author.id}`);

  expect((await sendGet(`/members/${author.id}`, blocker)).status).toBe(200);
  expect((await sendGet(`/members/${author.id}/posts`, blocker)).body.items).toEqual([]);
  expect((await sendGet(`/members/${blocker.id}/posts`, author)).body.items).toHaveLength(1);
});

test('an unknown member, and one without a profile, are not found', async () => {
  const unnamedMember = await createMember(testServer, { displayName: null });
  for (const id of [randomUUID(), unnamedMember.id, 'not-an-id']) {
    expect((await sendGet(`/members/${id}`)).status).toBe(404);
    expect((await sendGet(`/members/${id}/posts`)).status).toBe(404);
  }
});
