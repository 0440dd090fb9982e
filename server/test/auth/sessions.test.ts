import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { authJobs } from '../../src/features/auth/jobs';
import { createSession } from '../../src/features/auth/sessions';
import { createMember } from '../support/factories';
import { createEmail, requestCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

function getPastTime(age) {
  return sql`now() - ${age}::interval`;
}

async function createMemberWithSession(age, idleTime) {
  const member = await createMember(testServer);
  await testServer.database
    .updateTable('sessions')
    .set({ createdAt: getPastTime(age), lastUsedAt: getPastTime(idleTime) })
    .where('userId', '=', member.id)
    .execute();
  return member;
}

function listRows(table, columns = {}) {
  return testServer.database
    .selectFrom(table)
    .selectAll()
    .where(({ and }) => and(columns))
    .execute();
}

test.each([
  ['179 days', '29 days 23 hours', 200],
  ['31 days', '30 days', 401],
  ['180 days', '1 minute', 401],
])(
  'a session aged %s and unused for %s responds with %i',
  async (age, idleTime, expectedStatus) => {
    const member = await createMemberWithSession(age, idleTime);
    expect((await testServer.sendRequest(member, 'GET', '/me')).status).toBe(expectedStatus);
  },
);

test.each([
  ['55 minutes', false],
  ['61 minutes', true],
])('a use after %s is recorded: %s', async (idleTime, isRecorded) => {
  const member = await createMemberWithSession('1 day', idleTime);
  const [previous] = await listRows('sessions', { userId: member.id });
  await testServer.sendRequest(member, 'GET', '/me');
  const [current] = await listRows('sessions', { userId: member.id });
  expect(current.lastUsedAt > previous.lastUsedAt).toBe(isRecorded);
});

test('concurrent requests each get their own member', async () => {
  const members = [
    await createMember(testServer),
    { token: 'unknown' },
    await createMember(testServer),
  ];
  const callers = [...members, ...members];
  const responses = await Promise.all(
    callers.map((member) => testServer.sendRequest(member, 'GET', '/me')),
  );
  expect(responses.map(({ body }) => body.id)).toEqual(callers.map(({ id }) => id));
});

test("sign-out revokes the session and its push token, and no other phone's", async () => {
  const member = await createMember(testServer);
  const otherPhone = { token: await createSession(testServer.database, member.id) };
  await testServer.sendRequest(member, 'PUT', '/me/push-token', { token: 'a', platform: 'ios' });
  await testServer.sendRequest(otherPhone, 'PUT', '/me/push-token', {
    token: 'b',
    platform: 'ios',
  });

  expect((await testServer.sendRequest(member, 'DELETE', '/auth/session')).status).toBe(204);
  expect((await testServer.sendRequest(member, 'GET', '/me')).body.reason).toBe('invalid_session');
  expect((await testServer.sendRequest(otherPhone, 'GET', '/me')).status).toBe(200);
  expect(await listRows('pushTokens')).toMatchObject([{ token: 'b' }]);
});

test('the expiry job deletes expired rows only', async () => {
  const { database, services } = testServer;
  await database.deleteFrom('sessions').execute();
  const activeMember = await createMemberWithSession('40 days', '29 days');
  await createMemberWithSession('40 days', '31 days');
  await requestCode(testServer, createEmail());
  await sql`
    insert into rate_limits
    values ('expired', '{}', now() - interval '1 hour'), ('active', '{}', now() + interval '1 hour');
    insert into sign_in_guesses
    values ('expired', '', '', 1, now() - interval '8 days'), ('active', '', '', 1, now() - interval '6 days')
  `.execute(database);
  await database
    .insertInto('signInCodes')
    .values({ emailHash: 'expired', codeHash: '', expiresAt: getPastTime('25 hours') })
    .execute();

  for (const job of authJobs) await job.run(services, {});

  expect(await listRows('sessions')).toMatchObject([{ userId: activeMember.id }]);
  expect(await listRows('signInCodes')).toMatchObject([{ id: '1' }]);
  expect(await listRows('rateLimits')).toMatchObject([{ key: 'active' }]);
  expect(await listRows('signInGuesses')).toMatchObject([{ emailHash: 'active' }]);
});
