import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { startSourceServer } from '../../../dev/source-server';
import { createMember, insertPost } from '../support/factories';
import { skipStartDelays, waitForJobs } from '../support/jobs';
import { waitUntil } from '../support/polling';
import { sendValidRequest } from '../support/requests';
import {
  buildServer,
  getSharedEnvironment,
  spawnScript,
  startServerProcess,
} from '../support/server-process';
import { startTestServer } from '../support/test-server';
import { createCalendar, createRss } from './documents';

// These tests run the production build, with its parser subprocess, and build on each other.

const CALENDAR = createCalendar(
  ['SUMMARY:Choir', 'DTSTART:20270320T180000', 'RRULE:FREQ=YEARLY', 'LOCATION:Chapel'],
  ['SUMMARY:Undated'],
);

let testServer;
let build;
let site;
beforeAll(async () => {
  [testServer, build, site] = await Promise.all([
    startTestServer(),
    buildServer(),
    startSourceServer(),
  ]);
  await testServer.services.jobQueue.stopWorkers();
  site.responses.set(
    '/',
    '<html><link rel="alternate" type="application/rss+xml" href="news.xml">',
  );
  site.responses.set('/news.xml', createRss({ title: 'First story' }));
  site.responses.set('/events.ics', CALENDAR);
});
afterAll(() => Promise.all([testServer.close(), build.remove(), site.close()]));

function runAdmin(...commandArguments) {
  const environment = { ...getSharedEnvironment(testServer), COMMUNITY_TIME_ZONE: '' };
  return spawnScript(build, ['admin.js', ...commandArguments], environment).exit;
}

async function countVisiblePosts() {
  const query = testServer.database.selectFrom('posts').select('id');
  return (await query.where('status', '=', 'visible').execute()).length;
}

test('preview-source needs no setting, and lists occurrences that are not yet due', async () => {
  await writeFile(join(build.directory, 'events.ics'), CALENDAR);
  const options = ['--as-of', '2027-03-01T00:00:00Z', '--time-zone', 'Europe/Berlin'];
  const { stdout } = await spawnScript(
    build,
    ['admin.js', 'preview-source', 'events.ics', ...options],
    {},
  ).exit;
  expect(JSON.parse(stdout)).toEqual({
    items: [
      {
        title: 'Choir',
        body: '',
        url: null,
        imageUrl: null,
        category: 'event',
        postedAt: '2027-03-13T17:00:00.000Z',
        eventStart: '2027-03-20T17:00:00.000Z',
        eventEnd: null,
        eventLocation: 'Chapel',
        isAllDay: false,
        isCancelled: false,
      },
    ],
    skipped: [{ title: 'Undated', reason: 'VEVENT has no DTSTART' }],
  });
});

test('webcal uses TLS where the server has it, and only with a trusted certificate', async () => {
  const certificatePath = resolve('server/test/auth/loopback-certificate.pem');
  const pem = await readFile(certificatePath);
  const server = createServer({ key: pem, cert: pem }, (_request, response) =>
    response.end(CALENDAR),
  );
  onTestFinished(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `webcal://127.0.0.1:${server.address().port}`;
  const runPreview = (environment) =>
    spawnScript(build, ['admin.js', 'preview-source', url, '--time-zone', 'UTC'], environment).exit;

  expect((await runPreview({ NODE_EXTRA_CA_CERTS: certificatePath })).stdout).toContain('Undated');
  expect((await runPreview({})).stderr).toContain('SELF_SIGNED_CERT');
});

test.each([
  ['/', '/news.xml'],
  ['/events.ics', 'COMMUNITY_TIME_ZONE'],
])('add-source rejects %s and names %s', async (path, expectedText) => {
  const result = await runAdmin('add-source', site.url + path, '--name', 'University');
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedText) });
  expect(await testServer.database.selectFrom('users').select('id').execute()).toEqual([]);
});

test('add-source imports at once, and the job checks once across two processes', async () => {
  const url = `${site.url}/news.xml?token=secret`;
  const { stdout } = await runAdmin('add-source', url, '--name', 'University');
  expect(stdout).toBe('added source 1 (University): 1 new, 0 changed, 0 missing, 0 skipped\n');

  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess(build, getSharedEnvironment(testServer))),
  );
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  site.responses.set('/news.xml', createRss({ title: 'Second story' }));
  site.log.length = 0;
  await skipStartDelays(testServer, 'check-sources');
  await waitUntil(async () => expect(await countVisiblePosts()).toBe(2));
  await waitForJobs(testServer);
  expect(site.log).toEqual([{ path: '/news.xml', status: 200 }]);
});

test('sync-sources exits with 1 after a fault, which list-sources shows', async () => {
  site.responses.delete('/news.xml');
  expect(await runAdmin('sync-sources')).toMatchObject({
    exitCode: 1,
    stdout: 'source 1 (University): FAILED, response status must be 200, got 404\n',
  });
  const { stdout } = await runAdmin('list-sources');
  expect(stdout).toMatch(/FAILING.*posts: 2.*last success: 2.*last error: 2.*got 404/s);
  expect(stdout).not.toContain('secret');
});

test('stats counts members apart from sources', async () => {
  const [member, absentMember] = await Promise.all([1, 2].map(() => createMember(testServer)));
  const lastUsedAt = new Date(Date.now() - 8 * 24 * 3_600_000);
  await testServer.database
    .updateTable('sessions')
    .set({ lastUsedAt })
    .where('userId', '=', absentMember.id)
    .execute();
  const { id } = await insertPost(testServer, absentMember, { createdAt: lastUsedAt });
  await sendValidRequest(testServer, member, 'PUT', `/posts/${id}/like`);
  await sendValidRequest(testServer, member, 'POST', `/posts/${id}/report`, { reason: 'spam' });

  expect((await runAdmin('stats')).stdout.trim().split('\n')).toEqual([
    'members: 2',
    'weekly active members: 1',
    'posts: 3',
    'imported posts: 2',
    'likes: 1',
    'open reports: 1',
  ]);
});

test('remove-source keeps the posts unless it is told to delete them', async () => {
  await runAdmin('remove-source', '1');
  expect(
    await testServer.database.selectFrom('sources').select(['url', 'document']).execute(),
  ).toEqual([{ url: null, document: null }]);
  expect(await countVisiblePosts()).toBe(3);
  await runAdmin('remove-source', '1', '--delete-posts');
  expect(await countVisiblePosts()).toBe(1);
});
