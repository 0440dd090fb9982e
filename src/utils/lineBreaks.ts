/** Characters of a heading that fit on one line of the narrowest screen, at a font scale of 1. */
const maxJoinedLength = 24;

/**
 * Joins the last two words of `text` with a no-break space, so that its last line never holds one
 * word. A pair too long for a line at `fontScale` stays apart, since it would break inside a word.
 */
export function joinLastWords(text: string, fontScale: number): string {
  return text.replace(/\S+ \S+$/, (words) =>
    words.length * fontScale <= maxJoinedLength ? words.replace(' ', '\u00A0') : words,
  );
}
