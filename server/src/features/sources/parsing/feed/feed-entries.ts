import { parseFeed } from 'feedsmith';
import type { AtomFeed, JsonFeed, MediaNs, RdfFeed, RssFeed } from 'feedsmith';

import type { ImageReference } from '../lead-images';
import type { RichText } from '../rich-text';

/** An item of any feed format. Each array lists alternatives, best first. */
export interface FeedEntry {
  guid?: string;
  link?: string;
  /** The bases of its relative links, outermost first. */
  baseUrls: (string | undefined)[];
  title: RichText;
  texts: RichText[];
  times: (string | undefined)[];
  images: ImageReference[];
}

function listMediaImages(media: MediaNs.ItemOrFeed = {}): ImageReference[] {
  const groups = [media, ...(media.groups ?? [])];
  const contents = groups.flatMap((group) => group.contents ?? []);
  const thumbnails = [...groups, ...contents].flatMap((element) => element.thumbnails ?? []);
  const images = contents.filter(({ medium = 'image' }) => medium === 'image');
  // One photo is often offered in several sizes.
  return [images, thumbnails].flatMap((references: ImageReference[]) =>
    references.toSorted((first, second) => (second.width ?? 0) - (first.width ?? 0)),
  );
}

function findAlternateLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  const alternateLinks = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
  return (alternateLinks.find(({ type }) => type === 'text/html') ?? alternateLinks[0])?.href;
}

function convertAtomText({ value, type }: AtomFeed.Content = {}): RichText {
  if (type === undefined) return { value };
  if (type.includes('html')) return { value, format: 'html' };
  // Content of any other media type is XML or Base64.
  return type.startsWith('text') ? { value, format: 'text' } : {};
}

function convertRssItem(
  item: RssFeed.Item<string> & RdfFeed.Item<string>,
  feed: RssFeed.Feed<string> | RdfFeed.Feed<string>,
): FeedEntry {
  const guid = item.guid?.value ?? item.rdf?.about;
  const isPermalink = item.guid?.isPermaLink !== false && /^https?:/i.test(guid ?? '');
  return {
    guid,
    link: item.link ?? findAlternateLink(item.atom?.links) ?? (isPermalink ? guid : undefined),
    baseUrls: [feed.link, feed.xml?.base, item.xml?.base],
    title: { value: item.title },
    texts: [
      { value: item.content?.encoded },
      convertAtomText(item.atom?.content),
      { value: item.description },
    ],
    times: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    images: [...(item.enclosures ?? []), ...listMediaImages(item.media)],
  };
}

function convertAtomEntry(entry: AtomFeed.Entry<string>, feed: AtomFeed.Feed<string>): FeedEntry {
  const enclosures = (entry.links ?? []).filter(({ rel }) => rel === 'enclosure');
  return {
    guid: entry.id,
    link: findAlternateLink(entry.links) ?? entry.content?.src,
    baseUrls: [
      findAlternateLink(feed.links),
      ...[feed, entry, entry.content].map((element) => element?.xml?.base),
    ],
    title: convertAtomText(entry.title),
    texts: [
      convertAtomText(entry.content),
      convertAtomText(entry.summary),
      { value: entry.media?.groups?.[0]?.description?.value },
    ],
    times: [entry.published, entry.updated],
    images: [
      ...enclosures.map(({ href, type }) => ({ url: href, type })),
      ...listMediaImages(entry.media),
    ],
  };
}

function convertJsonItem(item: JsonFeed.Item<string>, feed: JsonFeed.Feed<string>): FeedEntry {
  return {
    guid: item.id,
    link: item.url ?? item.external_url,
    baseUrls: [feed.home_page_url],
    title: { value: item.title, format: 'text' },
    texts: [
      { value: item.content_html, format: 'html' },
      { value: item.content_text, format: 'text' },
      { value: item.summary, format: 'text' },
    ],
    times: [item.date_published, item.date_modified],
    images: [
      { url: item.image },
      { url: item.banner_image },
      ...(item.attachments ?? []).map(({ url, mime_type: type }) => ({ url, type })),
    ],
  };
}

export function listFeedEntries(text: string): FeedEntry[] {
  // The XML parser accepts a document that ends between two items.
  if (!text.startsWith('{') && !/<\/(\w+:)?(rss|feed|rdf)\s*>/i.test(text)) {
    throw new Error('feed is cut off: its root element does not end');
  }
  const { format, feed } = parseFeed(text);
  if (format === 'atom') return (feed.entries ?? []).map((entry) => convertAtomEntry(entry, feed));
  if (format === 'json') return (feed.items ?? []).map((item) => convertJsonItem(item, feed));
  return (feed.items ?? []).map((item) => convertRssItem(item, feed));
}
