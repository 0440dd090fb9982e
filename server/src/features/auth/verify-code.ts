import { isBackupCode, type SignInResponse } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import type { TransactionRunner } from '../../infrastructure/http/serial-transactions';
import { createKeyedHash } from '../../infrastructure/identity/keyed-hash';
import { findOrCreateUser } from '../users/create-user';
import { serializeUser } from '../users/user-json';
import { deleteOwnGuesses, isGuessAllowed, recordWrongGuess } from './guess-limits';
import { createSession, findSessionUser } from './sessions';
import type { SignInClient } from './sign-in-client';
import { listStoredCodes, redeemCode } from './sign-in-codes';

/** Lets a repeated request receive the same token, although only its hash is stored. */
function deriveToken(config: Config, client: SignInClient, codeId: string): string | undefined {
  const { idempotencyKey, email } = client;
  return (
    idempotencyKey && createKeyedHash(config, 'session', `${codeId}:${email}:${idempotencyKey}`)
  );
}

/** Returns an error instead of throwing it, since a rollback would undo the count of a guess. */
async function attemptSignIn(
  transaction: Database,
  config: Config,
  client: SignInClient,
  code: string,
): Promise<SignInResponse | ApiError> {
  const storedCodes = await listStoredCodes(transaction, config, client, code);
  // The oldest match decides. Otherwise a known expired code would be an uncounted guess.
  const match = storedCodes.find(({ isMatch }) => isMatch);
  const token = match && deriveToken(config, client, match.id);
  if (match?.isUsed) {
    const user = match.isRepeatable && token && (await findSessionUser(transaction, token));
    if (user) return { token, user: serializeUser(user) };
    return new ApiError('used_code', 'code was already used');
  }
  if (match?.isValid === false) return new ApiError('expired_code', 'code is expired');

  const validCount = storedCodes.filter(({ isValid }) => isValid).length;
  const isGuess = validCount > 0 && !isBackupCode(code);
  if (isGuess && !(await isGuessAllowed(transaction, config, client, validCount))) {
    const message = 'a limit on wrong codes is reached, so code must be the backup code';
    return new ApiError('backup_code_required', message);
  }
  if (match === undefined) {
    if (isGuess) await recordWrongGuess(transaction, client, validCount);
    return new ApiError('invalid_code', 'code is invalid');
  }

  await redeemCode(transaction, client, match.id);
  await deleteOwnGuesses(transaction, client);
  const user = await findOrCreateUser(transaction, config, client.email);
  return { token: await createSession(transaction, user.id, token), user: serializeUser(user) };
}

/** Exchanges a mailed code for a session, and creates the account on its first sign-in. */
export async function verifySignInCode(
  config: Config,
  runTransaction: TransactionRunner,
  client: SignInClient,
  code: string,
): Promise<SignInResponse> {
  const result = await runTransaction((transaction) =>
    attemptSignIn(transaction, config, client, code),
  );
  if (result instanceof ApiError) throw result;
  return result;
}
