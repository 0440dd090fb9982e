/** Returns the canonical spelling of an IANA time zone name, or null for any other text. */
export function resolveTimeZone(name: string): string | null {
  // Intl also accepts offsets and abbreviations such as BST, which is Bangladesh's.
  if (!/\/|^utc$/i.test(name)) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
