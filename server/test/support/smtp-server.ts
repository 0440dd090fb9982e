import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server with `options` for the current test, and returns its URL. */
export async function startScriptedSmtpServer(options) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // close() would otherwise wait for a client's pooled connections.
    closeTimeout: 1,
    ...options,
  });
  // A client that times out resets its connection.
  smtpServer.on('error', () => {});
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return `${options.secure ? 'smtps' : 'smtp'}://127.0.0.1:${socketServer.address().port}`;
}
