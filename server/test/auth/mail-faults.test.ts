import { setTimeout as sleep } from 'node:timers/promises';

import { simpleParser } from 'mailparser';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createMailer, getTransportUrl } from '../../src/infrastructure/mail/mailer';
import { startFaultProxy } from '../support/fault-proxy';
import { waitUntil } from '../support/polling';
import {
  ageSignInAttempts,
  createEmail,
  getVerificationResult,
  receiveCode,
  requestCode,
} from '../support/sign-in';
import { startScriptedSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';

const MESSAGE = { to: 'ada@example.edu', subject: 'Subject', text: 'Text' };

let testServer;
let smtpProxy;
beforeAll(async () => {
  testServer = await startTestServer({
    environment: { DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' },
  });
  smtpProxy = await startFaultProxy(testServer.mailServer.url);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => Promise.all([testServer.close(), smtpProxy.close()]));

function createReply(responseCode, text) {
  return Object.assign(new Error(text), { responseCode });
}

function openMailer(settings) {
  const mailer = createMailer({ ...testServer.services.config, ...settings });
  onTestFinished(() => mailer.close());
  return mailer;
}

/** Sends the server's mail through a real mailer for `smtpUrl`, until mocks are restored. */
function redirectMail(smtpUrl) {
  const { sendMail } = openMailer({ smtpUrl });
  return vi.spyOn(testServer.services.mailer, 'sendMail').mockImplementation(sendMail);
}

/** Starts a relay that accepts each message once `confirmMessage` resolves, and records its code. */
async function startRelay(options, confirmMessage = async () => {}) {
  const codesByEmail = new Map();
  const url = await startScriptedSmtpServer({
    ...options,
    async onData(stream, { envelope }, callback) {
      const { subject } = await simpleParser(stream);
      await confirmMessage().then(() => {
        codesByEmail.set(envelope.rcptTo[0].address, subject.slice(0, 6));
        callback();
      }, callback);
    },
  });
  return { url, codesByEmail };
}

test('30 simultaneous requests get 30 mails from a relay that allows 3 connections', async () => {
  const relay = await startRelay({ maxClients: 3 }, () => sleep(50));
  redirectMail(relay.url);
  const emails = Array.from({ length: 30 }, createEmail);

  const responses = await Promise.all(emails.map((email) => requestCode(testServer, email)));

  expect(responses.map(({ status }) => status)).toEqual(Array(30).fill(204));
  await waitUntil(() => expect(new Set(relay.codesByEmail.keys())).toEqual(new Set(emails)));
});

test("two processes share a relay's 3 connections", async () => {
  const relay = await startRelay({ maxClients: 3 });
  for (const mailer of [1, 2].map(() => openMailer({ smtpUrl: relay.url }))) {
    await Promise.all([1, 2, 3, 4].map(() => mailer.sendMail({ ...MESSAGE, to: createEmail() })));
  }
  expect(relay.codesByEmail.size).toBe(8);
});

test('the code works if the relay accepts its mail after 7 s', async () => {
  const email = createEmail();
  const relay = await startRelay({}, () => Promise.all([sleep(7000), response]));
  redirectMail(relay.url);
  const response = requestCode(testServer, email);

  expect((await response).status).toBe(204);
  await waitUntil(() => expect(relay.codesByEmail.has(email)).toBe(true));
  const code = relay.codesByEmail.get(email);
  expect(await getVerificationResult(testServer, email, code)).toBe('signed_in');
});

test.each([
  ['onConnect', 421, '4.7.0 Try again later'],
  ['onMailFrom', 432, '4.3.2 Concurrent connections limit exceeded'],
  ['onRcptTo', 450, '4.2.0 Greylisted'],
])('a temporary rejection in %s with %i is retried', async (handlerName, responseCode, text) => {
  const replies = [createReply(responseCode, text), createReply(responseCode, text)];
  const relay = await startRelay({
    [handlerName]: (...handlerArguments) => handlerArguments.at(-1)(replies.pop()),
  });
  await openMailer({ smtpUrl: relay.url }).sendMail(MESSAGE);
  expect([replies.length, relay.codesByEmail.size]).toEqual([0, 1]);
});

test.each([
  ['onRcptTo', '5.1.1 User unknown', 400, 'undeliverable_email'],
  ['onRcptTo', '5.1.1 User unknown in relay recipient table', 400, 'undeliverable_email'],
  ['onRcptTo', '5.4.1 Recipient address rejected: Access denied', 400, 'undeliverable_email'],
  ['onRcptTo', '5.1.10 Recipient not found', 400, 'undeliverable_email'],
  ['onRcptTo', 'No such user', 400, 'undeliverable_email'],
  ['onRcptTo', '5.7.64 TenantAttribution', 503, 'mail_unavailable'],
  ['onRcptTo', 'relay not permitted', 503, 'mail_unavailable'],
  ['onMailFrom', 'Sender unknown', 503, 'mail_unavailable'],
])('550 in %s with %j gives %i %s, without a retry', async (handlerName, text, status, reason) => {
  const rejectAddress = vi.fn((_address, _session, callback) => callback(createReply(550, text)));
  redirectMail(await startScriptedSmtpServer({ [handlerName]: rejectAddress }));
  const email = createEmail();
  for (const attemptCount of [1, 2]) {
    expect(await requestCode(testServer, email)).toMatchObject({ status, body: { reason } });
    expect(rejectAddress).toHaveBeenCalledTimes(attemptCount);
  }
});

test('a relay that is down gives 503, which counts against no limit', async () => {
  const email = createEmail();
  const firstCode = await receiveCode(testServer, email);
  await ageSignInAttempts(testServer, 30);

  const onConnect = (_session, callback) => callback(createReply(554, 'No service'));
  const redirection = redirectMail(await startScriptedSmtpServer({ onConnect }));
  for (let index = 0; index < 6; index++) {
    expect(await requestCode(testServer, email)).toMatchObject({
      status: 503,
      headers: { 'retry-after': '5' },
      body: { reason: 'mail_unavailable' },
    });
  }
  redirection.mockRestore();

  expect((await requestCode(testServer, email)).status).toBe(204);
  expect(await getVerificationResult(testServer, email, firstCode)).toBe('signed_in');
});

test('a mail that fails after the response counts against no limit', async () => {
  const email = createEmail();
  vi.spyOn(testServer.services.config, 'smtpTimeoutMs', 'get').mockReturnValue(100);
  const relay = await startRelay({}, () =>
    response.then(() => Promise.reject(createReply(554, 'No'))),
  );
  const redirection = redirectMail(relay.url);
  const response = requestCode(testServer, email);
  expect((await response).status).toBe(204);
  redirection.mockRestore();

  // Keeps the 30 s limit in force however long the test takes.
  await ageSignInAttempts(testServer, -600);
  await waitUntil(async () => expect((await requestCode(testServer, email)).status).toBe(204));
});

test('a relay that hangs or keeps deferring fails the message at its timeout', async () => {
  smtpProxy.setMode('stall');
  const onRcptTo = (_address, _session, callback) => callback(createReply(451, 'Try later'));
  for (const smtpUrl of [smtpProxy.url, await startScriptedSmtpServer({ onRcptTo })]) {
    await expect(openMailer({ smtpUrl }).sendMail(MESSAGE, 500)).rejects.toThrow('within 500 ms');
  }
});

test('closing the mailer finishes queued messages, and ends those that hang', async () => {
  smtpProxy.setMode('stall');
  for (const [smtpUrl, smtpTimeoutMs, expectedStatus] of [
    [(await startRelay({})).url, 30_000, 'fulfilled'],
    [smtpProxy.url, 100, 'rejected'],
  ]) {
    const mailer = openMailer({ smtpUrl, smtpTimeoutMs });
    const results = Promise.allSettled(Array.from({ length: 5 }, () => mailer.sendMail(MESSAGE)));
    await mailer.close();
    expect((await results).map(({ status }) => status)).toEqual(Array(5).fill(expectedStatus));
  }
});

test.each([
  ['https://news.example.edu', 'news.example.edu'],
  ['http://192.0.2.7:3000', '[192.0.2.7]'],
  ['http://[2001:db8::7]', '[ipv6:2001:db8::7]'],
])('with PUBLIC_URL %s, the greeting is %s', async (publicUrl, expectedName) => {
  const onMailFrom = vi.fn((_address, _session, callback) => callback());
  const relay = await startRelay({ onMailFrom });
  await openMailer({ smtpUrl: relay.url, publicUrl }).sendMail(MESSAGE);
  expect(onMailFrom.mock.lastCall[1].hostNameAppearsAs).toBe(expectedName);
});

test('requests that wait for SMTP hold no database connection', async () => {
  const resolvers = [];
  vi.spyOn(testServer.services.mailer, 'sendMail').mockImplementation(
    () => new Promise((resolve) => resolvers.push(resolve)),
  );
  const requests = Array.from({ length: 5 }, () => requestCode(testServer, createEmail()));
  await waitUntil(() => expect(resolvers).toHaveLength(5));
  expect((await testServer.sendRequest(null, 'GET', '/health')).status).toBe(200);
  resolvers.forEach((resolve) => resolve());
  await Promise.all(requests);
});

test.each([
  ['smtp://localhost', false],
  ['smtp://[::1]:25', false],
  ['smtp://mail.example.edu:587', true],
  ['smtp://127.0.0.1.example.edu', true],
  ['smtp://mail.example.edu?requireTLS=false&ignoreTLS=true', true],
])('with the options for %s, plaintext is rejected: %s', async (smtpUrl, isRejected) => {
  // The options are applied to the loopback server, which offers no STARTTLS.
  const loopbackUrl = testServer.mailServer.url + getTransportUrl(smtpUrl).search;
  const mailer = createMailer({ ...testServer.services.config, smtpUrl: loopbackUrl });
  const errorCode = await mailer.verifyConnection().then(
    () => null,
    ({ code }) => code,
  );
  expect(errorCode).toBe(isRejected ? 'ETLS' : null);
});
