// Word processors paste vertical tab, form feed, NEL and the Unicode separators as line breaks.
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Marks need a base character. The code points are blanks without such a property: braille,
// the half fill space, the object replacement, two hieroglyphic blanks and the null notehead.
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800\u303f\ufffc\u{13441}\u{13442}\u{1d159}]/u;
/** Embeddings, overrides and isolates, which reorder the text that follows them. */
const DIRECTION_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
/** `normalize` takes quadratic time in a run of marks. No language has a run of this length. */
const LONG_MARK_RUN_PATTERN = /(\p{M}{31,})/u;
// In Unicode mode, \p{Cs} matches unpaired surrogates only.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

export function removeDirectionControls(text: string): string {
  return text.replace(DIRECTION_CONTROL_PATTERN, '');
}

/** Returns `text` trimmed, in NFC and with LF line breaks; '' if no character is visible. */
export function normalizeText(text: string): string {
  const normalizedText = text
    .replace(LINE_BREAK_PATTERN, '\n')
    .split(LONG_MARK_RUN_PATTERN)
    .map((part, index) => (index % 2 === 0 ? part.normalize('NFC') : part))
    .join('')
    .trim();
  return hasVisibleCharacter(normalizedText) ? normalizedText : '';
}

/**
 * Removes direction controls and applies `normalizeText`, then joins the lines and tab-separated
 * parts with single spaces.
 */
export function normalizeSingleLineText(text: string): string {
  return normalizeText(removeDirectionControls(text))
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
