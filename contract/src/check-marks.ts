/** Unicode's check marks, the radical signs, and two Tai Viet letters that are used as one. */
const CHECK_MARK_PATTERN =
  /[\u2713\u2714\u2705\u2611\u237b\u{1f5f8}\u{1f5f9}\u{1fbb1}\u{10102}\u221a\u23b7\uaa9a\uaa9c]\p{M}*/gu;

/** Removes the characters that could pass for the verified mark. */
export function removeCheckMarks(text: string): string {
  return text.replace(CHECK_MARK_PATTERN, '');
}
