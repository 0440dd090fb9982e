import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { createKeyedHash, hashEmail } from '../../infrastructure/identity/keyed-hash';

/** University mail can be slow, so a new code leaves the previous one valid. */
const VALID_CODE_COUNT = 2;

function hashCode(config: Config, email: string, code: string): string {
  return createKeyedHash(config, 'code', `${code}:${email}`);
}

export async function createSignInCode(
  database: Database,
  config: Config,
  email: string,
): Promise<{ codeId: string; code: string }> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { id } = await database
    .insertInto('signInCodes')
    .values({
      emailHash: hashEmail(config, email),
      codeHash: hashCode(config, email, code),
      expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { codeId: id, code };
}

/** Voids every code of `email` if `code` is valid. A superseded code counts as expired. */
export async function redeemSignInCode(
  transaction: Database,
  config: Config,
  email: string,
  code: string,
): Promise<'redeemed' | 'expired' | 'invalid'> {
  const emailHash = hashEmail(config, email);
  const storedCodes = await transaction
    .selectFrom('signInCodes')
    .select(['codeHash', sql<boolean>`expires_at <= now()`.as('isExpired')])
    .where('emailHash', '=', emailHash)
    .orderBy('id', 'desc')
    .forUpdate()
    .execute();
  const codeHash = hashCode(config, email, code);
  const index = storedCodes.findIndex((storedCode) => storedCode.codeHash === codeHash);
  if (index === -1) return 'invalid';
  if (index >= VALID_CODE_COUNT || storedCodes[index]?.isExpired) return 'expired';
  await transaction.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
  return 'redeemed';
}
