import { isEmailDomainAllowed, SIGN_IN_CODE_LIFETIME_MINUTES } from '@quadwire/contract';
import { sql } from 'kysely';
import pTimeout, { TimeoutError } from 'p-timeout';

import type { Database } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import type { TransactionRunner } from '../../infrastructure/http/serial-transactions';
import { isMailboxRejection } from '../../infrastructure/mail/smtp-errors';
import type { Services } from '../../infrastructure/services';
import { createCodeMail } from './code-mail';
import { assertCodeRequestAllowed } from './request-limits';
import type { SignInClient } from './sign-in-client';
import { generateCodes, insertCodes } from './sign-in-codes';

/** Leaves the member half of the code's lifetime. */
const DELIVERY_TIMEOUT_MS = (SIGN_IN_CODE_LIFETIME_MINUTES / 2) * 60_000;

/** Ends a code whose mail failed with `cause`, and returns the error for the response. */
async function discardCode(database: Database, codeId: string, cause: unknown): Promise<ApiError> {
  if (isMailboxRejection(cause)) {
    // The request stays counted, so that a network cannot try unlimited addresses on the relay.
    await database
      .updateTable('signInCodes')
      .set({ expiresAt: sql`now()` })
      .where('id', '=', codeId)
      .execute();
    return new ApiError('undeliverable_email', 'the SMTP server rejected the mailbox of email');
  }
  await database.deleteFrom('signInCodes').where('id', '=', codeId).execute();
  return new ApiError('mail_unavailable', 'the SMTP server did not accept the message', { cause });
}

/** The relay may have taken the message without confirming it, so the code stays valid. */
function refundOnFailure(
  { database, logger }: Services,
  codeId: string,
  delivery: Promise<unknown>,
): void {
  delivery
    .catch((error) => {
      logger.error({ err: error }, 'delayed sign-in mail failed');
      return database
        .updateTable('signInCodes')
        .set({ isCounted: false })
        .where('id', '=', codeId)
        .execute();
    })
    .catch((error) => logger.warn({ err: error }, 'cannot refund a code request'));
}

/** Mails a code. It never reads `users`, so no response reveals whether the account exists. */
export async function sendSignInCode(
  services: Services,
  runTransaction: TransactionRunner,
  client: SignInClient,
): Promise<void> {
  const { config, database, logger, mailer } = services;
  if (!isEmailDomainAllowed(client.email, config.allowedEmailDomains)) {
    const message = `the domain of email must be one of ${config.allowedEmailDomains.join(', ')}`;
    throw new ApiError('domain_not_allowed', `${message}, got ${client.email.split('@')[1]}`);
  }
  // The wait for the transaction counts, since the app's own timeout includes it.
  const deadlineMs = performance.now() + config.smtpTimeoutMs;
  const codes = generateCodes();
  // Committed before the mail is sent, so that SMTP holds no connection or lock.
  const codeId = await runTransaction(async (transaction) => {
    await assertCodeRequestAllowed(transaction, config, client);
    return insertCodes(transaction, config, client, codes);
  });
  // A job would store the codes in plain text, so the message waits in this process's memory.
  const delivery = mailer.sendMail(
    createCodeMail(config, client.email, codes),
    DELIVERY_TIMEOUT_MS,
  );
  try {
    await pTimeout(delivery, { milliseconds: Math.max(1, deadlineMs - performance.now()) });
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw await discardCode(database, codeId, error);
    logger.warn(`sign-in mail is still pending after SMTP_TIMEOUT_MS (${config.smtpTimeoutMs})`);
    refundOnFailure(services, codeId, delivery);
  }
}
