import { isEmailDomainAllowed, type SignInResponse } from '@quadwire/contract';

import { ApiError } from '../../infrastructure/http/api-error';
import { consumeRateLimits, refundRateLimits } from '../../infrastructure/rate-limits/rate-limit';
import type { Services } from '../../infrastructure/services';
import { findOrCreateUser } from '../users/create-user';
import { serializeUser } from '../users/user-json';
import { createCodeMail } from './code-mail';
import { createSession } from './sessions';
import { createSignInCode, redeemSignInCode } from './sign-in-codes';
import { listCodeRequestHits, listWrongGuessHits, type SignInClient } from './sign-in-limits';

/** Mails a code. It never reads `users`, so no response reveals whether the account exists. */
export async function sendSignInCode(
  { config, database, mailer }: Services,
  client: SignInClient,
): Promise<void> {
  if (!isEmailDomainAllowed(client.email, config.allowedEmailDomains)) {
    const message = `the domain of email must be one of ${config.allowedEmailDomains.join(', ')}`;
    throw new ApiError('domain_not_allowed', `${message}, got ${client.email.split('@')[1]}`);
  }
  // The allowance is committed first and refunded on failure, so SMTP holds no connection or lock.
  const hits = listCodeRequestHits(config, client);
  const { hitTime, code, codeId } = await database.transaction().execute(async (transaction) => ({
    hitTime: await consumeRateLimits(transaction, hits),
    ...(await createSignInCode(transaction, config, client.email)),
  }));
  try {
    await mailer.sendMail(createCodeMail(config, client.email, code));
  } catch (error) {
    await database.deleteFrom('signInCodes').where('id', '=', codeId).execute();
    await refundRateLimits(database, hits, hitTime);
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message', {
      cause: error,
    });
  }
}

/** Exchanges a mailed code for a session, and creates the account on its first sign-in. */
export async function verifySignInCode(
  { config, database }: Services,
  client: SignInClient,
  code: string,
): Promise<SignInResponse> {
  const hits = listWrongGuessHits(config, client);
  const result = await database.transaction().execute(async (transaction) => {
    // Counted before the comparison, so that concurrent guesses cannot exceed a limit.
    const hitTime = await consumeRateLimits(transaction, hits);
    const status = await redeemSignInCode(transaction, config, client.email, code);
    // Returned, not thrown: a rollback would undo the count of the wrong guess.
    if (status !== 'redeemed') return new ApiError(`${status}_code`, `code is ${status}`);
    await refundRateLimits(transaction, hits, hitTime);
    const user = await findOrCreateUser(transaction, config, client.email);
    return { token: await createSession(transaction, user.id), user: serializeUser(user) };
  });
  if (result instanceof ApiError) throw result;
  return result;
}
