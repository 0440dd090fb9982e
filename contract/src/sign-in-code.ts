import { foldIdentifier } from './identifier';
import { SIGN_IN_CODE_LENGTH } from './limits';

/** Without vowels, a code spells no word and has no letter that resembles a digit 0 or 1. */
export const BACKUP_CODE_ALPHABET = 'BCDFGHJKLMNPQRSTVWXZ';
/** 16 x log2(20) = 69 bits, which is too many to guess at any request rate. */
export const BACKUP_CODE_LENGTH = 16;

const DIGIT_PATTERN = /\p{Nd}/u;
const SHORT_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const BACKUP_CODE_PATTERN = new RegExp(`^[A-Z]{${BACKUP_CODE_LENGTH}}$`);

/** Unicode encodes the digits of every script as one run from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0)!;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Returns a typed or pasted code in ASCII digits or capitals, without spaces and dashes. */
export function normalizeSignInCode(code: string): string {
  return foldIdentifier(code)
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .toUpperCase();
}

export function isShortCode(normalizedCode: string): boolean {
  return SHORT_CODE_PATTERN.test(normalizedCode);
}

export function isBackupCode(normalizedCode: string): boolean {
  return BACKUP_CODE_PATTERN.test(normalizedCode);
}

/** Returns a normalized backup code in groups of four, as the mail shows it. */
export function formatBackupCode(backupCode: string): string {
  return backupCode.replace(/.{4}(?!$)/g, '$&-');
}
