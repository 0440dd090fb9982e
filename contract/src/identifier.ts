/** Far above any address with its owner's name, and above the whole text of a sign-in mail. */
const MAX_INPUT_LENGTH = 2000;

/**
 * Folds the full-width forms that East Asian keyboards type, and removes the invisible marks of
 * copied text. Returns '' for over-long `text`, on which `normalize` can take quadratic time.
 */
export function foldIdentifier(text: string): string {
  if (text.length > MAX_INPUT_LENGTH) return '';
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}
