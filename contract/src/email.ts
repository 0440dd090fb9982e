import { foldIdentifier } from './identifier';

/** What keyboards and word processors type for an apostrophe. */
const APOSTROPHE_PATTERN = /[‘’‛ʼ′´`]/g;
/** `Name <address>`, as mail clients copy a contact. */
const CONTACT_PATTERN = /^[^<>]*<([^<>]*)>$/;
const ENCLOSED_PATTERN = /^["'“„«([](.*)["'”“»)\]]$/;
// The lookbehind keeps the search linear on a long run of punctuation.
const TRAILING_PUNCTUATION_PATTERN = /(?<![\s.,;:!?،、])[\s.,;:!?،、]+$/;
const MAILTO_PATTERN = /^mailto:([^?]*).*$/;

/** Also removes the punctuation of the sentence or list that the address was copied from. */
function trimAddress(address: string): string {
  return address.replace(TRAILING_PUNCTUATION_PATTERN, '').trim();
}

function decodePercentEscapes(text: string): string {
  return text.replace(/%[2-7][\da-f]/g, (escape) => decodeURIComponent(escape).toLowerCase());
}

/** Returns the account form of a typed or pasted `email`: bare, lowercase and without a `+tag`. */
export function normalizeEmail(email: string): string {
  const text = foldIdentifier(email.replace(APOSTROPHE_PATTERN, "'"))
    .replaceAll('。', '.')
    .toLowerCase();
  const address = trimAddress(text)
    .replace(CONTACT_PATTERN, '$1')
    .replace(ENCLOSED_PATTERN, '$1')
    .replace(MAILTO_PATTERN, (_link, recipient: string) => decodePercentEscapes(recipient));
  return trimAddress(address).replace(/^([^+@]*)\+[^@]*/, '$1');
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
