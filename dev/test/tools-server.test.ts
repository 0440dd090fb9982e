import { once } from 'node:events';
import { get } from 'node:http';

import { createTransport } from 'nodemailer';
import { beforeAll, expect, test } from 'vitest';

import { createFakePushSender } from '../fakes/server/push-sender';
import { startMailServer } from '../mail-server';
import { startToolsServer } from '../tools-server';

const pushSender = createFakePushSender();
let mailServer;
let toolsServer;

beforeAll(async () => {
  mailServer = await startMailServer();
  toolsServer = await startToolsServer({ mailServer, pushSender, appPort: 8081, port: 0 });
  return () => Promise.all([toolsServer.close(), mailServer.close()]);
});

const fetchJson = async (path) => (await fetch(toolsServer.url + path)).json();

test('lists mail, newest first', async () => {
  const transport = createTransport(mailServer.url, { from: 'sender@example.edu' });
  await transport.sendMail({ to: 'student@example.edu', subject: 'Code 111111' });
  await transport.sendMail({ to: 'student@example.edu', subject: 'Code 222222' });
  expect(await fetchJson('/mail')).toMatchObject([
    { signInCode: '222222' },
    { signInCode: '111111' },
  ]);
});

test('relays the push messages of one device token from an index on', async () => {
  const batch = { platform: 'ios', title: 'Quadwire', body: 'New event: Jazz night' };
  await pushSender.sendBatch({ ...batch, tokens: ['first', 'second'], data: { postId: '1' } });
  await pushSender.sendBatch({ ...batch, tokens: ['second'], data: { postId: '2' } });

  expect(await fetchJson('/push/messages?token=first&after=0')).toEqual({
    messages: [{ title: batch.title, body: batch.body, data: { postId: '1' } }],
    nextIndex: 1,
  });
  expect(await fetchJson('/push/messages?token=second&after=1')).toMatchObject({
    messages: [{ data: { postId: '2' } }],
    nextIndex: 2,
  });
  for (const query of ['token=second', 'token=second&after=9']) {
    expect(await fetchJson(`/push/messages?${query}`)).toEqual({ messages: [], nextIndex: 2 });
  }
});

test.each([
  ['http://localhost:8081', true],
  ['http://127.0.0.1:8081', true],
  ['http://localhost:8082', false],
  ['https://example.com', false],
])('the origin %s may read responses: %s', async (origin, isAllowed) => {
  for (const path of ['/mail', '/push/messages?token=first']) {
    const { headers } = await fetch(toolsServer.url + path, { headers: { origin } });
    expect(headers.get('access-control-allow-origin')).toBe(isAllowed ? origin : null);
  }
});

test('rejects a Host header that is not a loopback name', async () => {
  const request = get(`${toolsServer.url}/mail`, { headers: { host: 'example.com' } });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(403);
});
