import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@quadwire/contract';

/**
 * Returns the digits to keep of typed or pasted `text`. A whole code wins over other numbers, so
 * that pasting a sentence of the e-mail works.
 */
export function extractSignInCode(text: string, currentCode: string): string {
  const isExtraKeystroke =
    currentCode.length === SIGN_IN_CODE_LENGTH && text.slice(0, -1) === currentCode;
  if (isExtraKeystroke) return currentCode;

  const digitRuns: string[] = normalizeSignInCode(text).match(/\d+/g) ?? [];
  const wholeCode = digitRuns.find((digits) => digits.length === SIGN_IN_CODE_LENGTH);
  // The caret is at the end, so the last digits are the ones that were just pasted.
  return wholeCode ?? digitRuns.join('').slice(-SIGN_IN_CODE_LENGTH);
}

/** Returns the backup code in a pasted sentence of the e-mail, or else `text` as it is. */
export function extractBackupCode(text: string): string {
  return /\b[A-Z]{4}(-[A-Z]{4}){3}\b/.exec(text)?.[0] ?? text;
}
