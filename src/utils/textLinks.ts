import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** An http, https or mailto URL; undefined for plain text. */
  href?: string;
}

const allowedSchemePattern = /^(https?:\/\/|mailto:)/i;
/** Matches `late.It` and `notes.zip`, which are more often a typo or a file name than a site. */
const ambiguousDomainPattern = /^[^.:/@]+\.[^.:/@]+$/;
/**
 * Characters that end a link, although linkifyjs would include them: markup and quotation marks,
 * CJK punctuation, and invisible characters that could make a link look like another.
 */
const linkDelimiterPattern =
  /[<>"“”\u3001\u3002\uff01\uff0c\uff1a\uff1b\uff1f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Splits `text` into plain and linked segments whose concatenation equals `text`. */
export function splitTextAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { value, href, start, end } of find(text.replace(linkDelimiterPattern, ' '), {
    defaultProtocol: 'https',
  })) {
    if (!allowedSchemePattern.test(href) || ambiguousDomainPattern.test(value)) continue;
    // A keyboard capitalizes the first word, and Android matches schemes case-sensitively.
    const normalizedHref = href.replace(allowedSchemePattern, (scheme) => scheme.toLowerCase());
    segments.push(
      { text: text.slice(offset, start) },
      { text: text.slice(start, end), href: normalizedHref },
    );
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }];
}
