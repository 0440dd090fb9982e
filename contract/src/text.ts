// Word processors paste vertical tab, form feed, NEL and the Unicode separators as line breaks.
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// U+2800 is the blank braille pattern, which renders as a space but has no such property.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
// In Unicode mode, \p{Cs} matches unpaired surrogates only.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Returns `text` trimmed, in NFC and with LF line breaks; '' if no character is visible. */
export function normalizeText(text: string): string {
  const normalizedText = text.replace(LINE_BREAK_PATTERN, '\n').normalize('NFC').trim();
  return VISIBLE_CHARACTER_PATTERN.test(normalizedText) ? normalizedText : '';
}

/** Applies `normalizeText`, then joins the lines and tab-separated parts with single spaces. */
export function normalizeSingleLineText(text: string): string {
  return normalizeText(text)
    .split(/[\n\t]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first control character or unpaired surrogate in `text` as `U+XXXX`, or null. */
export function findUnsupportedCharacter(text: string): string | null {
  const character = UNSUPPORTED_CHARACTER_PATTERN.exec(text)?.[0];
  if (character === undefined) return null;
  return `U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}
