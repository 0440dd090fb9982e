import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';

import { decodeBuffer } from 'encoding-sniffer';
import { detectFeed } from 'feedsmith';

import { assertMaxCount, MAX_SOURCE_BYTES } from '../limits';
import type { ParsedItems, ParsedSource } from '../source-item';
import { isCalendar, unfoldCharacters } from './calendar/components';
import { parseCalendar } from './calendar/parse-calendar';
import { parseFeedItems } from './feed/parse-feed-items';
import type { ParseRequest } from './parse-context';
import { isWebPage, listFeedUrls } from './web-page';

export type ParseResult = ParsedSource | { kind: 'page'; feedUrls: string[] };

function decodeText(bytes: Buffer, contentType = ''): string {
  const transportLayerEncodingLabel = /charset="?([\w:.-]+)/i.exec(contentType)?.[1];
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8', transportLayerEncodingLabel });
}

/** Skips the items in which decoding replaced bytes with U+FFFD. */
function skipUndecodableItems({ items, skipped }: ParsedItems): ParsedItems {
  const reason = 'text has bytes that are not valid in the declared encoding, by default UTF-8';
  const undecodableItems = new Set(
    items.filter(({ title, body, eventLocation }) => /\ufffd/.test(title + body + eventLocation)),
  );
  return {
    items: items.filter((item) => !undecodableItems.has(item)),
    skipped: [
      ...skipped,
      ...[...undecodableItems].map(({ key, title }) => ({ key, title, reason })),
    ],
  };
}

/** Reads a feed, a calendar or a web page. Throws if the document as a whole is unusable. */
export function parseSource({ gzipBytes, contentType, ...context }: ParseRequest): ParseResult {
  const bytes = gunzipSync(gzipBytes);
  assertMaxCount('document size in bytes', bytes.length, MAX_SOURCE_BYTES);
  const text = decodeText(bytes, contentType).trim();
  if (text === '') throw new Error('document is empty');
  if (isWebPage(text)) return { kind: 'page', feedUrls: listFeedUrls(text, context.sourceUrls[0]) };

  const kind = isCalendar(text) ? 'calendar' : 'feed';
  if (kind === 'feed' && !detectFeed(text)) {
    throw new Error('document is cut off, or is not RSS, Atom, JSON Feed or iCalendar');
  }
  const parsedItems =
    kind === 'calendar'
      ? parseCalendar(decodeText(unfoldCharacters(bytes), contentType), context)
      : parseFeedItems(text, context);
  return {
    kind,
    isEmptyCalendar: kind === 'calendar' && !/^BEGIN:VEVENT/im.test(text),
    ...(isUtf8(bytes) ? parsedItems : skipUndecodableItems(parsedItems)),
  };
}
