import { isIPv4 } from 'node:net';

import { createTransport } from 'nodemailer';
import pRetry from 'p-retry';
import pTimeout from 'p-timeout';

import type { Config } from '../config';
import { isTemporaryRejection } from './smtp-errors';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
/** Below the timeout of a job, whose retry would otherwise send a second copy. */
const DEFAULT_DELIVERY_TIMEOUT_MS = 25_000;
const POOL_OPTIONS = {
  pool: true,
  // The most that Microsoft 365 allows one sender.
  maxConnections: 3,
  // An idle connection would occupy one of those three while another process needs it.
  idleTimeout: 2000,
  connectionTimeout: 5000,
  socketTimeout: 60_000,
} as const;
const RETRY_OPTIONS = { forever: true, minTimeout: 200, maxTimeout: 10_000, randomize: true };

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Resolves once the relay accepts `message`. Retries temporary rejections until `timeoutMs`. */
  sendMail(message: MailMessage, timeoutMs?: number): Promise<unknown>;
  /** Connects and authenticates without sending a message. Rejects after `SMTP_TIMEOUT_MS`. */
  verifyConnection(): Promise<unknown>;
  /** Waits up to `SMTP_TIMEOUT_MS` for pending messages, then rejects them and disconnects. */
  close(): Promise<void>;
}

/** Requires TLS unless the host is loopback. Options in the URL take precedence over all others. */
export function getTransportUrl(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOST_PATTERN.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url;
}

/** Relays identify a sender by this name. RFC 5321 writes an IP address in brackets. */
function getGreetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

export function createMailer({ smtpUrl, mailFrom, publicUrl, smtpTimeoutMs }: Config): Mailer {
  const transport = createTransport(
    { ...POOL_OPTIONS, url: getTransportUrl(smtpUrl).href, name: getGreetingName(publicUrl) },
    // RFC 3834: the header stops out-of-office replies.
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const pendingDeliveries = new Map<AbortController, Promise<unknown>>();

  return {
    sendMail(message, timeoutMs = DEFAULT_DELIVERY_TIMEOUT_MS) {
      const controller = new AbortController();
      const { signal } = controller;
      let lastError: Error | undefined;
      const timer = setTimeout(() => {
        const reason = `the relay did not accept the message within ${timeoutMs} ms`;
        controller.abort(new Error(reason, { cause: lastError }));
      }, timeoutMs);
      const delivery = pRetry(() => transport.sendMail({ ...message, signal }), {
        ...RETRY_OPTIONS,
        signal,
        shouldRetry: isTemporaryRejection,
        onFailedAttempt: (error) => void (lastError = error),
      });
      pendingDeliveries.set(controller, delivery);
      return delivery.finally(() => {
        clearTimeout(timer);
        pendingDeliveries.delete(controller);
      });
    },
    verifyConnection: () =>
      pTimeout(transport.verify(), {
        milliseconds: smtpTimeoutMs,
        message: `SMTP exchange exceeded SMTP_TIMEOUT_MS (${smtpTimeoutMs})`,
      }),
    async close() {
      const completion = Promise.allSettled(pendingDeliveries.values());
      await pTimeout(completion, { milliseconds: smtpTimeoutMs, message: false });
      for (const controller of pendingDeliveries.keys()) {
        controller.abort(new Error('the mailer was closed before the relay accepted the message'));
      }
      transport.close();
      await completion;
    },
  };
}
