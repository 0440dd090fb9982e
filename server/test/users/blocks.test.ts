import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, createMembers } from '../support/factories';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

async function listBlocks(member, query = '') {
  return (await testServer.sendRequest(member, 'GET', `/me/blocks?${query}`)).body;
}

test('blocking and unblocking are idempotent and private', async () => {
  const blocker = await createMember(testServer);
  const author = await createMember(testServer, { displayName: 'Essay Helper', faculty: 'Law' });
  const sendTwice = async (method) => {
    const responses = await Promise.all(
      [1, 2].map(() => testServer.sendRequest(blocker, method, `/me/blocks/${author.id}`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  };

  await sendTwice('PUT');
  expect((await listBlocks(blocker)).items).toEqual([
    {
      id: author.id,
      displayName: 'Essay Helper',
      faculty: 'Law',
      isVerified: false,
      blockedAt: expect.any(String),
    },
  ]);
  expect((await listBlocks(author)).items).toEqual([]);

  await sendTwice('DELETE');
  expect(await listBlocks(blocker)).toEqual({ items: [], nextCursor: null });
});

test('only another visible member can be blocked', async () => {
  const blocker = await createMember(testServer);
  const incompleteMember = await createMember(testServer, { displayName: null });
  for (const [userId, expectedReason] of [
    [blocker.id, 'own_account'],
    [incompleteMember.id, 'not_found'],
    [randomUUID(), 'not_found'],
    ['not-an-id', 'not_found'],
  ]) {
    const { body } = await testServer.sendRequest(blocker, 'PUT', `/me/blocks/${userId}`);
    expect(body.reason).toBe(expectedReason);
  }
});

test('pages list each block once, newest first, also at equal times', async () => {
  const [blocker, ...authors] = await createMembers(testServer, 8);
  const blocks = authors.map(({ id }, index) => ({
    blockerId: blocker.id,
    blockedId: id,
    createdAt: new Date(Date.UTC(2026, 0, 1 + (index % 2))),
  }));
  await testServer.database.insertInto('blocks').values(blocks).execute();

  const listedKeys = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await listBlocks(blocker, `limit=2&cursor=${cursor}`);
    listedKeys.push(...items.map(({ blockedAt, id }) => blockedAt + id));
    cursor = nextCursor;
  }
  const expectedKeys = blocks.map(
    ({ createdAt, blockedId }) => createdAt.toISOString() + blockedId,
  );
  expect(listedKeys).toEqual(expectedKeys.sort().reverse());
});
