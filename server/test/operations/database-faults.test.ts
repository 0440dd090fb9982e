import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { createPool } from '../../src/infrastructure/database/connection';
import { convertDatabaseError } from '../../src/infrastructure/http/database-errors';
import { createMember } from '../support/factories';
import { startFaultProxy } from '../support/fault-proxy';
import { waitForBlockedQuery } from '../support/locks';
import { waitUntil } from '../support/polling';
import { createEmail, verifyCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const POOL_SIZE = 3;
const MAX_QUEUED_QUERIES = 30;

let temporaryDatabase;
let proxy;
let testServer;
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  proxy = await startFaultProxy(temporaryDatabase.url);
  testServer = await startTestServer({
    environment: {
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      MAX_QUEUED_QUERIES: String(MAX_QUEUED_QUERIES),
      LOG_LEVEL: 'silent',
    },
  });
});
afterAll(async () => {
  await testServer.close();
  await proxy.close();
  await temporaryDatabase.drop();
});

function expectUnavailable(response, reason = 'database_unavailable') {
  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { reason },
  });
}

function getHealth() {
  return testServer.sendRequest(null, 'GET', '/health');
}

function waitUntilHealthy() {
  return waitUntil(async () => expect((await getHealth()).status).toBe(200));
}

test('a full query queue sheds new requests and completes the queued ones', async () => {
  const { pool } = testServer.services;
  const clients = await Promise.all(Array.from({ length: POOL_SIZE }, () => pool.connect()));
  const queries = Array.from({ length: MAX_QUEUED_QUERIES }, () => pool.query('select 1'));
  const response = await getHealth();
  clients.forEach((client) => client.release());
  await Promise.all(queries);
  expectUnavailable(response, 'overloaded');
  expect((await getHealth()).status).toBe(200);
});

test('an outage responds with 503, and service resumes by itself', async () => {
  const member = await createMember(testServer);
  proxy.setMode('reject');
  expectUnavailable(await getHealth());
  expectUnavailable(await testServer.sendRequest(member, 'GET', '/me'));
  expectUnavailable(await verifyCode(testServer, createEmail(), '000000'));
  expect((await testServer.sendRequest(null, 'GET', '/privacy')).status).toBe(200);

  proxy.setMode('forward');
  await waitUntilHealthy();
  expect((await testServer.sendRequest(member, 'GET', '/me')).status).toBe(200);
});

test('connections cut inside transactions raise no uncaught error', async () => {
  let request;
  const idleTransaction = testServer.database.transaction().execute(async (transaction) => {
    await sql`lock table sign_in_codes`.execute(transaction);
    request = verifyCode(testServer, createEmail(), '000000');
    await waitForBlockedQuery(transaction);
    proxy.setMode('forward');
    await request;
  });
  const error = await idleTransaction.catch((reason) => reason);
  expect(convertDatabaseError(error)?.reason).toBe('database_unavailable');
  expectUnavailable(await request);
  await waitUntilHealthy();
});

test.each([
  ['select pg_sleep(60)', 'database_unavailable'],
  ['select pg_terminate_backend(pg_backend_pid())', 'database_unavailable'],
  ['select 1 / 0', undefined],
])('the failure of "%s" maps to %s', async (statement, expectedReason) => {
  const limits = { databasePoolSize: 1, statementTimeoutMs: 2000 };
  const pool = createPool(temporaryDatabase.url, () => {}, limits);
  const error = await pool.query(statement).catch((reason) => reason);
  await pool.end();
  expect(convertDatabaseError(error)?.reason).toBe(expectedReason);
});
