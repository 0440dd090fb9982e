import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { ReceivedMail } from './received-mail';

export interface MailServer {
  /** The value for SMTP_URL. */
  url: string;
  /** Oldest first. A message is recorded before its sender gets the 250 reply. */
  messages: ReceivedMail[];
  /** Returns the newest code mailed to `email`, and throws if there is none. */
  getSignInCode(email: string): string;
  close(): Promise<void>;
}

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;
const BACKUP_CODE_PATTERN = /\b[A-Z]{4}(-[A-Z]{4}){3}\b/;

/** Starts an SMTP server on an ephemeral loopback port. It records mail and relays none. */
export async function startMailServer(
  onMessage?: (message: ReceivedMail) => void,
): Promise<MailServer> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // close() would otherwise wait 30 s for a client's pooled connections.
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const message: ReceivedMail = {
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || null,
          signInCode: SIGN_IN_CODE_PATTERN.exec(`${subject}\n${text}`)?.[0] ?? null,
          backupCode: BACKUP_CODE_PATTERN.exec(text)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-transaction raises ECONNRESET here; unhandled, it ends the process.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));

  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    getSignInCode(email) {
      const signInCode = messages.findLast(
        (message) => message.signInCode && message.recipients.includes(email),
      )?.signInCode;
      if (!signInCode) {
        throw new Error(`no sign-in code for ${email} among ${messages.length} received messages`);
      }
      return signInCode;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
