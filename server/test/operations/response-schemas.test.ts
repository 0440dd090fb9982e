import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import responseSchemas from '../../src/infrastructure/operations/response-schemas.json';
import { findSchemaViolation } from '../support/response-validation';
import { startTestServer } from '../support/test-server';

test('response-schemas.json is the output of `npm run schemas`', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'quadwire-test-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const outputPath = join(outputDirectory, 'schemas.json');
  await promisify(execFile)('npm', ['run', 'schemas', outputPath]);
  expect(responseSchemas).toEqual(JSON.parse(await readFile(outputPath, 'utf8')));
});

test('missing fields, undeclared fields and undeclared statuses are violations', async () => {
  const { server, close } = await startTestServer();
  onTestFinished(close);
  const findViolation = (statusCode, body) =>
    findSchemaViolation(server, { method: 'PUT', url: '/posts/:id/like', statusCode, body });

  expect(findViolation(200, { likeCount: 1, isLiked: true })).toBeUndefined();
  expect(findViolation(200, { likeCount: 1 })).toContain('isLiked');
  expect(findViolation(200, { likeCount: 1, isLiked: true, email: '' })).toContain('email');
  expect(findViolation(201, { likeCount: 1, isLiked: true })).toContain('is declared');
  expect(findViolation(404, { reason: 'unknown', message: '' })).toContain('/reason');
});

test('a test server that sent an invalid response throws on close', async () => {
  const testServer = await startTestServer();
  testServer.services.config.communityName = 1;
  await testServer.sendRequest(null, 'GET', '/config');
  await expect(testServer.close()).rejects.toThrow('GET /config 200: body/communityName');
});
