import { createTransport } from 'nodemailer';

import type { Config } from '../config';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** Both methods reject after `SMTP_TIMEOUT_MS`. */
export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
  /** Connects and authenticates without sending a message. */
  verifyConnection(): Promise<unknown>;
}

/** Requires TLS unless the host is loopback. Options in the URL take precedence over all others. */
export function getTransportUrl(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOST_PATTERN.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url;
}

/** nodemailer's timeouts apply to each step, so a server that answers slowly exceeds none. */
function applyDeadline(exchange: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`SMTP exchange exceeded SMTP_TIMEOUT_MS (${timeoutMs})`));
    }, timeoutMs);
    exchange.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createMailer({ smtpUrl, mailFrom, smtpTimeoutMs }: Config): Mailer {
  const url = getTransportUrl(smtpUrl);
  const transport = createTransport(
    { url: url.href, connectionTimeout: smtpTimeoutMs, socketTimeout: smtpTimeoutMs },
    // RFC 3834: the header stops out-of-office replies.
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    sendMail: (message) => applyDeadline(transport.sendMail(message), smtpTimeoutMs),
    verifyConnection: () => applyDeadline(transport.verify(), smtpTimeoutMs),
  };
}
