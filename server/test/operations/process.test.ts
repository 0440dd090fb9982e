import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { createMember } from '../support/factories';
import { waitForBlockedQuery } from '../support/locks';
import { waitUntil } from '../support/polling';
import {
  buildServer,
  getSharedEnvironment,
  spawnScript,
  startServerProcess,
} from '../support/server-process';
import { createEmail } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

let testServer;
let build;
beforeAll(async () => {
  [testServer, build] = await Promise.all([startTestServer(), buildServer()]);
});
afterAll(() => Promise.all([testServer.close(), build.remove()]));

async function startProcess(environment = {}) {
  const serverProcess = await startServerProcess(build, {
    ...getSharedEnvironment(testServer),
    ...environment,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

function postJson(url, body) {
  const headers = { 'content-type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

test('each request is one JSON line with its id, and no code, token, address or query', async () => {
  const { url, stop } = await startProcess({ LOG_LEVEL: 'debug' });
  const email = createEmail();
  await postJson(`${url}/auth/code`, { email });
  const code = testServer.mailServer.getSignInCode(email);
  const { token } = await (await postJson(`${url}/auth/verify`, { email, code })).json();
  const headers = { authorization: `Bearer ${token}` };
  const searchResponse = await fetch(`${url}/search?q=counselling`, { headers });
  await fetch(`${url}/counselling/${email}`);
  await fetch(`${url}/posts/counselling%E0%A4%A`);

  const { stdout, stderr } = await stop();
  const entries = stdout
    .trim()
    .split('\n')
    .map((line) => ({ ...JSON.parse(line), pid: null }));
  const requestId = searchResponse.headers.get('x-request-id');
  expect(entries.filter((entry) => entry.requestId === requestId)).toMatchObject([
    { level: 'info', method: 'GET', route: '/search', statusCode: 200 },
  ]);
  const secretPattern = new RegExp(`${email}|\\b${code}\\b|${token}|counselling`);
  expect(JSON.stringify(entries) + stderr).not.toMatch(secretPattern);
});

test('SIGTERM stops listening, finishes the request in flight and exits with 0', async () => {
  const { url, stop } = await startProcess({ STATEMENT_TIMEOUT_MS: '60000' });
  const { token } = await createMember(testServer);
  let request;
  let exit;
  await testServer.database.transaction().execute(async (transaction) => {
    await sql`lock table blocks`.execute(transaction);
    request = fetch(`${url}/me/blocks`, { headers: { authorization: `Bearer ${token}` } });
    await waitForBlockedQuery(transaction);
    exit = stop();
    await waitUntil(async () => {
      const socket = connect(Number(new URL(url).port), '127.0.0.1');
      const connection = once(socket, 'connect').finally(() => socket.destroy());
      await expect(connection).rejects.toThrow('ECONNREFUSED');
    });
  });
  expect(await (await request).json()).toEqual({ items: [], nextCursor: null });
  expect((await exit).exitCode).toBe(0);
});

test('processes that start together on an empty database all serve', async () => {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const processes = await Promise.all(
    [1, 2, 3].map(() => startProcess({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '3' })),
  );
  for (const { url } of processes) expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('.env supplies the variables that the environment leaves unset', async () => {
  const path = join(build.directory, '.env');
  await writeFile(path, 'COMMUNITY_NAME="File University"\nCONTACT_EMAIL=file@example.edu\n');
  onTestFinished(() => rm(path));
  const { url } = await startProcess({ COMMUNITY_NAME: undefined });
  expect(await (await fetch(`${url}/config`)).json()).toEqual({
    communityName: 'File University',
    contactEmail: 'help@example.edu',
    allowedEmailDomains: ['example.edu'],
    isPushEnabled: false,
    timeZone: null,
    publicUrl: 'https://news.example.edu',
    minimumAppVersion: null,
    appStoreUrl: null,
    playStoreUrl: null,
  });
});

test('a failed start exits with 1 and names the variable', async () => {
  const environment = getSharedEnvironment(testServer);
  const absentDatabaseUrl = environment.DATABASE_URL.replace('quadwire_test_', 'absent_');
  for (const [variables, expectedPattern] of [
    [{ AUTH_SECRET: '', PORT: 'http' }, /AUTH_SECRET is required\n {2}PORT must be an integer/],
    [{ DATABASE_URL: absentDatabaseUrl }, /DATABASE_URL: .*absent_/],
    [{ MEDIA_DIRECTORY: 'main.js/media' }, /MEDIA_DIRECTORY: ENOTDIR/],
  ]) {
    const { exit } = spawnScript(build, ['main.js'], { ...environment, ...variables });
    expect(await exit).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedPattern),
    });
  }
});
