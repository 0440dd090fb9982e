import { find } from 'linkifyjs';

export interface LinkSegment {
  text: string;
  /** An http, https or mailto URL; undefined for plain text. */
  href?: string;
}

const ALLOWED_SCHEME_PATTERN = /^(https?:\/\/|mailto:)/i;
/** Every link has a match. A text without one is spared linkifyjs, whose first use is slow. */
const POSSIBLE_LINK_PATTERN = /[.:@]\S/;
/** Matches `late.It` and `notes.zip`, which are more often a typo or a file name than a site. */
const AMBIGUOUS_DOMAIN_PATTERN = /^[^.:/@]+\.[^.:/@]+$/;
/**
 * Characters that end a link, although linkifyjs would include them: markup and quotation marks,
 * and beyond ASCII all punctuation, symbols, emoji and invisible characters.
 */
const LINK_DELIMITER_PATTERN =
  /[<>"\\]|(?![ -~])[\p{P}\p{S}\p{Z}\p{Cf}\p{Me}\p{Variation_Selector}]/gu;
/** Captures the host, which follows any user name, and the rest. */
const WEB_URL_PATTERN = /^https?:\/\/+(?:[^/?#]*@)?([^/?#]*)(.*?)\/?$/;
const MAX_SHOWN_PATH_LENGTH = 20;

/**
 * Splits `text` into plain and linked segments whose concatenation equals `text`. A bare `name.tld`
 * is a link only if it is among `communityDomains`, which may start with `*.`.
 */
export function splitTextAtLinks(text: string, communityDomains: string[] = []): LinkSegment[] {
  if (!POSSIBLE_LINK_PATTERN.test(text)) return [{ text }];
  const knownDomains = communityDomains.map((domain) => domain.replace('*.', ''));
  const searchedText = text.replace(LINK_DELIMITER_PATTERN, ({ length }) => ' '.repeat(length));
  const segments: LinkSegment[] = [];
  let offset = 0;
  for (const { value, href, start, end } of find(searchedText, { defaultProtocol: 'https' })) {
    const isAmbiguous =
      AMBIGUOUS_DOMAIN_PATTERN.test(value) && !knownDomains.includes(value.toLowerCase());
    if (isAmbiguous || !ALLOWED_SCHEME_PATTERN.test(href)) continue;
    // A keyboard capitalizes the first word, and Android matches schemes case-sensitively.
    const normalizedHref = href.replace(ALLOWED_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
    segments.push(
      { text: text.slice(offset, start) },
      { text: text.slice(start, end), href: normalizedHref },
    );
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }];
}

/** Returns the label of a segment's `href`: no scheme, the whole host, and the start of the path. */
export function formatLinkLabel(href: string): string {
  const [, host, path = ''] = WEB_URL_PATTERN.exec(href) ?? [];
  if (!host) return href.replace(/^mailto:/, '');
  const characters = Array.from(path);
  return characters.length > MAX_SHOWN_PATH_LENGTH
    ? `${host}${characters.slice(0, MAX_SHOWN_PATH_LENGTH - 1).join('')}…`
    : host + path;
}
