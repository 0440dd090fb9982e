import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createMailer, getTransportUrl } from '../../src/infrastructure/mail/mailer';
import { startFaultProxy } from '../support/fault-proxy';
import { waitUntil } from '../support/polling';
import { ageRateLimits } from '../support/rate-limits';
import { createEmail, receiveCode, requestCode, verifyCode } from '../support/sign-in';
import { startScriptedSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';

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

/** Sends the server's mail through a real mailer for `smtpUrl`, until mocks are restored. */
function redirectMail(smtpUrl, smtpTimeoutMs = 100) {
  const { config, mailer } = testServer.services;
  const { sendMail } = createMailer({ ...config, smtpUrl, smtpTimeoutMs });
  return vi.spyOn(mailer, 'sendMail').mockImplementation(sendMail);
}

test.each(['refuse', 'stall'])('SMTP in mode %s gives 503 and uses nothing up', async (mode) => {
  const email = createEmail();
  const firstCode = await receiveCode(testServer, email);
  await ageRateLimits(testServer, 30);

  smtpProxy.setMode(mode);
  const redirection = redirectMail(smtpProxy.url);
  for (let index = 0; index < 6; index++) {
    expect(await requestCode(testServer, email)).toMatchObject({
      status: 503,
      headers: { 'retry-after': '5' },
      body: { reason: 'mail_unavailable' },
    });
  }
  redirection.mockRestore();

  expect((await requestCode(testServer, email)).status).toBe(204);
  expect((await verifyCode(testServer, email, firstCode)).status).toBe(200);
});

test('the SMTP deadline covers the whole exchange, not each step', async () => {
  const delayReply = (...handlerArguments) => setTimeout(handlerArguments.at(-1), 120);
  const handlers = { onConnect: delayReply, onMailFrom: delayReply, onRcptTo: delayReply };
  redirectMail(await startScriptedSmtpServer(handlers), 250);
  expect((await requestCode(testServer, createEmail())).body.reason).toBe('mail_unavailable');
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
])('with the options for %s, plaintext is refused: %s', async (smtpUrl, isRefused) => {
  // The options are applied to the loopback server, which offers no STARTTLS.
  const loopbackUrl = testServer.mailServer.url + getTransportUrl(smtpUrl).search;
  const mailer = createMailer({ ...testServer.services.config, smtpUrl: loopbackUrl });
  const errorCode = await mailer.verifyConnection().then(
    () => null,
    ({ code }) => code,
  );
  expect(errorCode).toBe(isRefused ? 'ETLS' : null);
});
