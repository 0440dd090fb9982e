import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createServer } from '../../src/app';
import { createMembers } from '../support/factories';
import { startTestServer } from '../support/test-server';

let testServer;
let server;
beforeAll(async () => {
  testServer = await startTestServer();
  const { database, services } = testServer;
  server = await createServer(services);
  server.post('/reference-deleted-row', async ({ viewer, body }) => {
    const deletedId = body.tableName === 'sessions' ? viewer.sessionId : body.userId;
    await database.deleteFrom(body.tableName).where('id', '=', deletedId).execute();
    const columns = { token: randomUUID(), platform: 'ios', sessionId: viewer.sessionId };
    await database
      .insertInto('pushTokens')
      .values({ ...columns, userId: body.userId })
      .execute();
  });
});
afterAll(async () => {
  await server.close();
  await testServer.close();
});

test.each([
  ["the caller's account", 'users', 0, 'invalid_session'],
  ["the caller's session", 'sessions', 0, 'invalid_session'],
  ['another member', 'users', 1, 'not_found'],
])(
  'a reference to %s, deleted meanwhile',
  async (_name, tableName, memberIndex, expectedReason) => {
    const members = await createMembers(testServer, 2);
    const response = await server.inject({
      method: 'POST',
      url: '/reference-deleted-row',
      headers: { authorization: `Bearer ${members[0].token}` },
      payload: { tableName, userId: members[memberIndex].id },
    });
    expect(response.json().reason).toBe(expectedReason);
  },
);
