/** Returns the account form of `email`: trimmed, lowercase and without a `+tag`. */
export function normalizeEmail(email: string): string {
  return (
    email
      // East Asian keyboards type full-width letters, and copied text carries invisible marks.
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase()
      .replace(/^([^+@]*)\+[^@]*/, '$1')
  );
}

/** Matches the domain of a normalized `email` exactly; `*.domain` admits subdomains only. */
export function isEmailDomainAllowed(email: string, allowedDomains: readonly string[]): boolean {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return allowedDomains.some((allowedDomain) =>
    allowedDomain.startsWith('*.')
      ? domain.endsWith(allowedDomain.slice(1))
      : domain === allowedDomain,
  );
}
