import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { getDatabaseUrl } from '../../../dev/database';
import { startPushGateway } from '../../../dev/push-gateway';
import { createMediaStorage } from '../../src/infrastructure/storage/media-storage';
import { readExportArchive } from '../support/archives';
import { createMember, insertPost } from '../support/factories';
import { startFaultProxy } from '../support/fault-proxy';
import { uploadImage } from '../support/images';
import { publishPost } from '../support/publishing';
import { getGatewayEnvironment } from '../support/push';
import { buildServer, getSharedEnvironment, spawnScript } from '../support/server-process';
import { ageSignInAttempts, createEmail, requestCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

let testServer;
let build;
beforeAll(async () => {
  [testServer, build] = await Promise.all([startTestServer(), buildServer()]);
});
afterAll(() => Promise.all([testServer.close(), build.remove()]));

function runAdmin(commandArguments, environment = {}) {
  const fullEnvironment = { ...getSharedEnvironment(testServer), ...environment };
  return spawnScript(build, ['admin.js', ...commandArguments], fullEnvironment).exit;
}

async function getStatus(member, url) {
  return (await testServer.sendRequest(member, 'GET', url)).status;
}

async function listActionTypes(member) {
  const { body } = await testServer.sendRequest(member, 'GET', '/me/export');
  return body.moderationActions.map(({ type }) => type);
}

test('--help needs no configuration', async () => {
  const { exitCode, stdout } = await runAdmin(['--help'], { DATABASE_URL: '' });
  expect(exitCode).toBe(0);
  expect(stdout).toContain('grant-moderator <email>');
});

test('a role change applies to the next request and is logged', async () => {
  const member = await createMember(testServer);
  await runAdmin(['grant-moderator', ` ${member.email.toUpperCase()}`]);
  expect(await getStatus(member, '/moderation/reports')).toBe(200);
  await runAdmin(['revoke-moderator', member.email]);
  expect(await getStatus(member, '/moderation/reports')).toBe(403);
  expect(await listActionTypes(member)).toEqual(['grant_moderator', 'revoke_moderator']);
});

test('verify-user lists similar names, and it and unverify-user are logged', async () => {
  const office = await createMember(testServer, { displayName: 'Academic Registry' });
  const imitator = await createMember(testServer, { displayName: 'academic registry' });
  const getIsVerified = async () =>
    (await testServer.sendRequest(office, 'GET', '/me')).body.isVerified;
  expect((await runAdmin(['verify-user', office.email])).stdout).toContain(imitator.email);
  expect(await getIsVerified()).toBe(true);
  await runAdmin(['unverify-user', office.email]);
  expect(await getIsVerified()).toBe(false);
  expect(await listActionTypes(office)).toEqual(['operator_verify', 'operator_unverify']);
});

test('revoke-sessions, export-user and delete-user act on the named member only', async () => {
  const member = await createMember(testServer);
  const otherMember = await createMember(testServer);
  await runAdmin(['revoke-sessions', member.email]);
  expect(await getStatus(member, '/me')).toBe(401);
  const { stdout } = await runAdmin(['export-user', member.email]);
  expect(JSON.parse(stdout).user.id).toBe(member.id);
  const outputPath = join(testServer.services.config.mediaDirectory, 'export.zip');
  await runAdmin(['export-user', member.email, '--output', outputPath]);
  expect(readExportArchive(await readFile(outputPath)).account.user.id).toBe(member.id);

  expect((await runAdmin(['delete-user', member.email])).exitCode).toBe(0);
  expect(await runAdmin(['export-user', member.email])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`no account has the address "${member.email}"`),
  });
  expect(await getStatus(otherMember, '/me')).toBe(200);
});

test('reset-auth-limits clears one address, or every limit with --all', async () => {
  const emails = [createEmail(), createEmail()];
  const requestCodes = () =>
    Promise.all(emails.map(async (email) => (await requestCode(testServer, email)).status));
  await requestCodes();
  // Keeps the 30 s limit in force however long the commands take.
  await ageSignInAttempts(testServer, -600);
  expect((await runAdmin(['reset-auth-limits'])).exitCode).toBe(1);
  await runAdmin(['reset-auth-limits', emails[0]]);
  expect(await requestCodes()).toEqual([204, 429]);
  await runAdmin(['reset-auth-limits', '--all']);
  expect(await requestCodes()).toEqual([204, 204]);
});

test('delete-post deletes and is logged', async () => {
  const author = await createMember(testServer);
  const post = await insertPost(testServer, author);
  expect((await runAdmin(['delete-post', post.id])).exitCode).toBe(0);
  expect(await getStatus(author, `/posts/${post.id}`)).toBe(404);
  expect(await listActionTypes(author)).toEqual(['delete_post']);
});

test('check-config passes on working dependencies and names every failing one', async () => {
  const gateway = await startPushGateway();
  const proxy = await startFaultProxy(gateway.url);
  proxy.setMode('reject');
  const { host } = new URL(proxy.url);
  const environment = getGatewayEnvironment(gateway.url);
  const success = await runAdmin(['check-config'], environment);
  const failure = await runAdmin(['check-config'], {
    ...environment,
    DATABASE_URL: `postgres://quadwire@${host}/quadwire`,
    SMTP_URL: `smtp://${host}`,
    MEDIA_DIRECTORY: 'admin.js/media',
    PUSH_GATEWAY_URL: proxy.url,
  });
  await Promise.all([proxy.close(), gateway.close()]);
  expect([success.exitCode, success.stdout.match(/: ok/g).length]).toEqual([0, 4]);
  expect([failure.exitCode, failure.stdout.match(/: FAILED, \w/g).length]).toEqual([1, 4]);
});

test('check-config rejects a database that is not UTF8', async () => {
  const name = `quadwire_test_${randomBytes(6).toString('hex')}`;
  const { pool } = testServer.services;
  await pool.query(`create database ${name} encoding 'LATIN1' locale 'C' template template0`);
  onTestFinished(() => pool.query(`drop database ${name}`));
  expect(await runAdmin(['check-config'], { DATABASE_URL: getDatabaseUrl(name) })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('DATABASE_URL: FAILED, encoding must be UTF8, got LATIN1'),
  });
});

test('verify-data reports wrong counts, missing files and orphaned files', async () => {
  const { config, database, mediaStorage } = testServer.services;
  const file = Buffer.from('orphaned');
  const files = { thumbnail: file, medium: file, full: file };
  const author = await createMember(testServer);
  const imagePath = await uploadImage(testServer, author);
  const { id } = await publishPost(testServer, author, { imagePath });
  // A mounted volume has directories of its own.
  const snapshots = await createMediaStorage(`${config.mediaDirectory}/.snapshot`);
  await snapshots.writeImage('/media/deleted', files);
  expect((await runAdmin(['verify-data'])).exitCode).toBe(0);

  await database
    .updateTable('posts')
    .set({ likeCount: 3, attendeeCount: 1, reportCount: 2 })
    .where('id', '=', id)
    .execute();
  await mediaStorage.removeImage(imagePath);
  await mediaStorage.writeImage('/media/orphaned', files);
  const { exitCode, stderr } = await runAdmin(['verify-data']);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(
    [
      'inconsistencies found: 5',
      `post ${id}: like_count is 3, expected 0`,
      `post ${id}: attendee_count is 1, expected 0`,
      `post ${id}: report_count is 2, expected 0`,
      `image ${imagePath}: a file is missing`,
      'image /media/orphaned: files have no row',
    ].join('\n'),
  );
});
