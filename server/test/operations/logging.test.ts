import { randomBytes } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createCodeMail } from '../../src/features/auth/code-mail';
import { createMailer } from '../../src/infrastructure/mail/mailer';
import { createLogger } from '../../src/infrastructure/operations/logging';
import { startScriptedSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';

const EMAIL = "private.o'name@example.edu";

let testServer;
beforeAll(async () => {
  testServer = await startTestServer({ environment: { METRICS_PORT: '0' } });
});
afterAll(() => testServer.close());

/** Returns the output of logging `error` in each way that pino accepts. */
function logError(error) {
  let output = '';
  const logger = createLogger('info', { write: (line) => (output += line) });
  logger.error({ err: new Error('request failed', { cause: error }) }, 'failure');
  logger.child({ requestId: 'a' }).error(error, 'failure');
  return output;
}

test.each([
  ['insert into users (email) values ($1), ($1)', EMAIL, '23505'],
  [`insert into users (email, display_name) values ($1, 'x')`, EMAIL, '23514'],
  ['select $1::uuid', 'private\n    at private', '22P02'],
  ['select to_tsquery($1)', 'private "words" private &', '42601'],
])('the error of "%s" is logged without its value', async (statement, value, expectedCode) => {
  const output = await testServer.services.pool.query(statement, [value]).catch(logError);
  expect(output).toContain(`"code":"${expectedCode}"`);
  expect(output).not.toMatch(/private[^/]/);
});

test('an SMTP rejection is logged without the address or the code', async () => {
  const smtpUrl = await startScriptedSmtpServer({
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        new Error(
          `mailbox <${address}> is full, dropped "481516 is your code, or BCDF-GHJK-LMNP-QRST"`,
        ),
      ),
  });
  const config = { ...testServer.services.config, smtpUrl };
  const output = await createMailer(config)
    .sendMail(
      createCodeMail(config, EMAIL, { shortCode: '481516', backupCode: 'BCDFGHJKLMNPQRST' }),
    )
    .catch(logError);
  expect(output).toContain('550 mailbox <[redacted]> is full');
  expect(output).not.toMatch(/o'name|example\.edu|481516|BCDF/);
});

test('tokens and addresses in a message are redacted', () => {
  const output = logError(new Error(`${EMAIL} has token ${randomBytes(32).toString('base64url')}`));
  expect(output).toContain('"message":"[redacted] has token [redacted]"');
});

test('metrics count requests by route, on the loopback metrics port only', async () => {
  await testServer.sendRequest(null, 'GET', '/posts/1');
  await testServer.sendRequest(null, 'GET', '/posts/2');
  expect((await testServer.sendRequest(null, 'GET', '/metrics')).status).toBe(404);

  expect(new URL(testServer.metricsUrl).hostname).toBe('127.0.0.1');
  const metrics = await (await fetch(`${testServer.metricsUrl}/metrics`)).text();
  expect(metrics).toContain('_count{method="GET",route="/posts/:id",status_code="401"} 2');
  expect(metrics).toContain('_count{method="GET",route="unmatched",status_code="404"} 1');
  expect(metrics).toMatch(/^quadwire_database_connections\{state="idle"\} \d+$/m);
});
