import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { ERROR_STATUS_CODES } from '@quadwire/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { startTestServer } from '../support/test-server';

const JSON_TYPE = 'application/json';

let testServer;
let member;
beforeAll(async () => {
  testServer = await startTestServer({ environment: { REQUEST_TIMEOUT_MS: '2000' } });
  member = await createMember(testServer);
});
afterAll(() => testServer.close());

test.each([
  ['an unknown route', '/unknown', '{}', JSON_TYPE, 'not_found'],
  ['a malformed URL', '/me/blocks/%E0%A4%A', '{}', JSON_TYPE, 'invalid_request'],
  ['an over-long parameter', `/me/blocks/${'a'.repeat(500)}`, '{}', JSON_TYPE, 'not_found'],
  ['malformed JSON', '/me', '{"a":', JSON_TYPE, 'invalid_request'],
  ['a JSON array', '/me', '[]', JSON_TYPE, 'invalid_request'],
  ['an oversized body', '/me', `"${'a'.repeat(300_000)}"`, JSON_TYPE, 'payload_too_large'],
  ['plain text', '/me', '{}', 'text/plain', 'unsupported_media_type'],
  ['a malformed content type', '/me', '{}', 'json', 'unsupported_media_type'],
])('%s gets an ErrorResponse', async (_name, url, payload, contentType, reason) => {
  const headers = { 'content-type': contentType };
  const { status, body } = await testServer.sendRequest(member, 'PUT', url, payload, headers);
  expect(body).toEqual({ reason, message: expect.any(String) });
  expect(status).toBe(ERROR_STATUS_CODES[reason]);
});

test.concurrent.each([
  ['bytes that are not HTTP', 'hello\r\n\r\n', 'invalid_request'],
  ['an over-long URL', `GET /${'a'.repeat(17_000)} HTTP/1.1\r\n\r\n`, 'invalid_request'],
  ['unfinished headers', 'GET /health HTTP/1.1\r\n', 'request_timeout'],
  [
    'an unfinished body',
    `POST /auth/code HTTP/1.1\r\nhost: a\r\ncontent-type: ${JSON_TYPE}\r\ncontent-length: 9\r\n\r\n{`,
    'request_timeout',
  ],
])('%s on a socket gets an ErrorResponse', async (_name, requestText, reason) => {
  const socket = connect(Number(new URL(testServer.url).port), '127.0.0.1');
  socket.write(requestText);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  expect(head).toContain(`HTTP/1.1 ${ERROR_STATUS_CODES[reason]}`);
  expect(JSON.parse(body)).toEqual({ reason, message: expect.any(String) });
});

test.each([JSON_TYPE, 'application/x-www-form-urlencoded'])(
  'an empty body labelled %s is accepted',
  async (contentType) => {
    const headers = { 'content-type': contentType };
    expect((await testServer.sendRequest(member, 'PUT', '/me', '', headers)).status).toBe(200);
  },
);

test('API responses are neither cached nor sniffed', async () => {
  const { headers } = await testServer.sendRequest(member, 'GET', '/me');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});
