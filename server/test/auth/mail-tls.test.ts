import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { createMailer, getTransportUrl } from '../../src/infrastructure/mail/mailer';
import { startScriptedSmtpServer } from '../support/smtp-server';

const CERTIFICATE = readFileSync(new URL('loopback-certificate.pem', import.meta.url), 'utf8');
const CREDENTIALS = { username: 'quadwire@example.edu', password: 'p@ss:w/rd %41#' };

describe.each([
  ['STARTTLS', false],
  ['smtps', true],
])('%s', (_name, secure) => {
  /** Sends a message with the options of a remote host, and lists what the server received. */
  async function sendOverTls({ isCertificateTrusted }) {
    const received = [];
    const url = new URL(
      await startScriptedSmtpServer({
        secure,
        key: CERTIFICATE,
        cert: CERTIFICATE,
        disabledCommands: [],
        onAuth({ username, password }, session, callback) {
          received.push({ username, password, isEncrypted: session.secure });
          callback(null, { user: username });
        },
        onData(stream, { envelope }, callback) {
          received.push({ recipient: envelope.rcptTo[0].address });
          stream.resume().on('end', callback);
        },
      }),
    );
    url.username = encodeURIComponent(CREDENTIALS.username);
    url.password = encodeURIComponent(CREDENTIALS.password);
    url.search = getTransportUrl('smtp://mail.example.edu').search;
    if (isCertificateTrusted) url.searchParams.set('tls.ca', CERTIFICATE);
    const config = {
      smtpUrl: url.href,
      publicUrl: 'https://news.example.edu',
      mailFrom: CREDENTIALS.username,
      smtpTimeoutMs: 30_000,
    };
    const mailer = createMailer(config);
    const error = await mailer
      .sendMail({ to: 'ada@example.edu', subject: 'Subject', text: 'Text' })
      .then(
        () => null,
        ({ message }) => message,
      );
    await mailer.close();
    return { error, received };
  }

  test('authenticates with percent-encoded credentials and delivers', async () => {
    expect(await sendOverTls({ isCertificateTrusted: true })).toEqual({
      error: null,
      received: [{ ...CREDENTIALS, isEncrypted: true }, { recipient: 'ada@example.edu' }],
    });
  });

  test('sends nothing to a server with an untrusted certificate', async () => {
    expect(await sendOverTls({ isCertificateTrusted: false })).toEqual({
      error: expect.stringMatching(/self.signed certificate/),
      received: [],
    });
  });
});
