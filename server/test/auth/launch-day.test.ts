import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import pLimit from 'p-limit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { waitForBlockedQuery } from '../support/locks';
import { createEmail, getVerificationResult, mistypeCode, receiveCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const TIMEOUT_MS = 400_000;

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

function mapConcurrently(items, mapItem) {
  const limit = pLimit(12);
  return Promise.all(items.map((item) => limit(mapItem, item)));
}

function requestCodes(memberCount) {
  return mapConcurrently(Array.from({ length: memberCount }, createEmail), async (email) => ({
    email,
    code: await receiveCode(testServer, email),
    headers: { 'idempotency-key': randomUUID() },
  }));
}

function submitCode({ email, code, headers }) {
  return getVerificationResult(testServer, email, code, headers);
}

test(
  '3,000 members behind one address sign in, and a tenth mistype once',
  { timeout: TIMEOUT_MS },
  async () => {
    // The worst order: every request and every typing error precedes the first sign-in.
    const members = await requestCodes(3000);
    const mistypedResults = await mapConcurrently(members.slice(0, 300), (member) =>
      submitCode({ ...member, code: mistypeCode(member.code) }),
    );
    expect(mistypedResults).toEqual(Array(300).fill('invalid_code'));
    expect(await mapConcurrently(members, submitCode)).toEqual(Array(3000).fill('signed_in'));

    const { rows } = await sql`
    select from sign_in_codes where is_counted union all select from sign_in_guesses
  `.execute(testServer.database);
    expect(rows).toEqual([]);
  },
);

test(
  '400 simultaneous sign-ins leave the pool to readers, even while they are blocked',
  { timeout: TIMEOUT_MS },
  async () => {
    const reader = await createMember(testServer);
    const members = await requestCodes(400);
    let results;
    await testServer.database.transaction().execute(async (transaction) => {
      await sql`lock table sign_in_codes`.execute(transaction);
      results = Promise.all(members.map(submitCode));
      await waitForBlockedQuery(transaction);

      const { status } = await testServer.sendRequest(reader, 'GET', '/posts?feed=news');
      const { rows: blockedLocks } = await sql`
      select from pg_locks join pg_stat_activity using (pid)
      where not granted and datname = current_database()`.execute(transaction);
      expect(status).toBe(200);
      expect(blockedLocks).toHaveLength(1);
    });
    expect(await results).toEqual(Array(400).fill('signed_in'));
  },
);
