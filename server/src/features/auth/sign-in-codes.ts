import { randomInt } from 'node:crypto';

import {
  BACKUP_CODE_ALPHABET,
  BACKUP_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@quadwire/contract';
import { sql } from 'kysely';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { createKeyedHash } from '../../infrastructure/identity/keyed-hash';
import type { SignInClient } from './sign-in-client';

/** The two codes of one mail. Either signs in, and both are stored as keyed hashes only. */
export interface MailedCodes {
  shortCode: string;
  backupCode: string;
}

export interface StoredCode {
  id: string;
  /** True if the submitted code is this mail's short code or its backup code. */
  isMatch: boolean;
  isValid: boolean;
  isUsed: boolean;
  /** True for one more lifetime after the code was used, in which a lost response is repeated. */
  isRepeatable: boolean;
}

const LIFETIME_SQL = sql.raw(`interval '${SIGN_IN_CODE_LIFETIME_MINUTES} minutes'`);
const IS_VALID_SQL = sql<boolean>`expires_at > statement_timestamp()`;

function hashCode(config: Config, { email }: SignInClient, code: string): string {
  return createKeyedHash(config, 'code', `${code}:${email}`);
}

export function generateCodes(): MailedCodes {
  return {
    shortCode: String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
    backupCode: Array.from(
      { length: BACKUP_CODE_LENGTH },
      () => BACKUP_CODE_ALPHABET[randomInt(BACKUP_CODE_ALPHABET.length)],
    ).join(''),
  };
}

/** Returns the id of the new row. */
export async function insertCodes(
  database: Database,
  config: Config,
  client: SignInClient,
  { shortCode, backupCode }: MailedCodes,
): Promise<string> {
  const { id } = await database
    .insertInto('signInCodes')
    .values({
      emailHash: client.emailHash,
      networkHash: client.networkHash,
      codeHash: hashCode(config, client, shortCode),
      backupCodeHash: hashCode(config, client, backupCode),
      expiresAt: sql`now() + ${LIFETIME_SQL}`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Lists the address's valid codes and those that match `code`, oldest first. */
export function listStoredCodes(
  database: Database,
  config: Config,
  client: SignInClient,
  code: string,
): Promise<StoredCode[]> {
  const isMatch = sql<boolean>`
    (${hashCode(config, client, code)} in (code_hash, backup_code_hash)) is true`;
  return database
    .selectFrom('signInCodes')
    .select(['id', 'isUsed', isMatch.as('isMatch'), IS_VALID_SQL.as('isValid')])
    .select(sql<boolean>`is_used and expires_at > now() - ${LIFETIME_SQL}`.as('isRepeatable'))
    .where('emailHash', '=', client.emailHash)
    .where(({ or }) => or([isMatch, IS_VALID_SQL]))
    .orderBy('id')
    .execute();
}

/** Marks `codeId` as used, and ends every valid code of the address with its count. */
export async function redeemCode(
  database: Database,
  client: SignInClient,
  codeId: string,
): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set({ isUsed: sql`id = ${codeId}`, isCounted: false, expiresAt: sql`now()` })
    .where('emailHash', '=', client.emailHash)
    .where(({ eb, or }) => or([eb('id', '=', codeId), IS_VALID_SQL]))
    .execute();
}
