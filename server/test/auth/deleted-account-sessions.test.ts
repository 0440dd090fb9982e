import { SESSION_IDLE_DAYS } from '@quadwire/contract';
import { subDays } from 'date-fns';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSession, deleteExpiredSessions } from '../../src/features/auth/sessions';
import { createMember } from '../support/factories';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

async function readSessionError(member) {
  const { status, body } = await testServer.sendRequest(member, 'GET', '/me');
  expect([status, body.reason]).toEqual([401, 'invalid_session']);
  return body;
}

test('tells each session of a deleted account so, until it would have expired', async () => {
  const { database, sendRequest } = testServer;
  const member = await createMember(testServer);
  const otherDevice = { ...member, token: await createSession(database, member.id) };
  await sendRequest(member, 'DELETE', '/me');
  await deleteExpiredSessions(database);

  expect(await readSessionError(member)).toHaveProperty('isAccountDeleted', true);
  expect(await readSessionError(otherDevice)).toHaveProperty('isAccountDeleted', true);

  const deletedAt = subDays(new Date(), SESSION_IDLE_DAYS + 1);
  await database.updateTable('deletedAccountSessions').set({ deletedAt }).execute();
  await deleteExpiredSessions(database);
  expect(await readSessionError(member)).not.toHaveProperty('isAccountDeleted');
});

test('does not report a deletion to a session that signed out', async () => {
  const member = await createMember(testServer);
  await testServer.sendRequest(member, 'DELETE', '/auth/session');
  expect(await readSessionError(member)).not.toHaveProperty('isAccountDeleted');
});
