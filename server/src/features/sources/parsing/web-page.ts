import { DomUtils, parseDocument } from 'htmlparser2';

import { resolveWebUrl } from './web-url';

const FEED_TYPE_PATTERN =
  /^(application\/(rss\+xml|atom\+xml|rdf\+xml|feed\+json)|text\/calendar)/i;
const FEED_URL_PATTERN =
  /^webcals?:|(\.(ics|rss|atom)|\b(feed|rss|atom)(\.xml|\/)?)($|\?)|[?&]ical=1/i;
const MAX_FEED_URL_COUNT = 20;

/** Tells whether the first element of `text` is one with which a web page starts. */
export function isWebPage(text: string): boolean {
  const rootName = /<([a-z][\w:]*)/i.exec(text)?.[1] ?? '';
  return text.startsWith('<') && /^(html|head|body|meta|title|link|h1)$/i.test(rootName);
}

/** Lists the feeds and calendars that a web page links. */
export function listFeedUrls(html: string, pageUrl: string | undefined): string[] {
  const urls = DomUtils.findAll(
    ({ name, attribs: { type = '', href = '' } }) =>
      ['link', 'a'].includes(name) && (FEED_TYPE_PATTERN.test(type) || FEED_URL_PATTERN.test(href)),
    parseDocument(html),
  ).map(({ attribs: { href = '' } }) => resolveWebUrl(href, pageUrl) ?? encodeURI(href));
  return [...new Set(urls)].filter(Boolean).slice(0, MAX_FEED_URL_COUNT);
}
