import { assertMaxCount, MAX_FEED_ITEM_COUNT } from '../../limits';
import {
  createItemKey,
  type ParsedItems,
  type SkippedItem,
  type SourceItem,
} from '../../source-item';
import { createItem, createSkippedItem } from '../create-item';
import { selectLeadImages } from '../lead-images';
import type { ParseContext } from '../parse-context';
import { convertToText, listEmbeddedImages } from '../rich-text';
import { resolveBaseUrl, resolveWebUrl } from '../web-url';
import { listFeedEntries, type FeedEntry } from './feed-entries';
import { parseFeedTime } from './feed-time';

function getEntryKey({ guid, link, title, texts }: FeedEntry): string {
  return createItemKey(guid ?? link ?? [title, ...texts].find(({ value }) => value)?.value ?? '');
}

function convertEntry(entry: FeedEntry, key: string, context: ParseContext): SourceItem {
  const baseUrl = resolveBaseUrl(context.sourceUrls[0], entry.baseUrls);
  const images = [...entry.images, ...entry.texts.flatMap((text) => listEmbeddedImages(text))];
  return createItem(
    {
      key,
      title: convertToText(entry.title),
      body: entry.texts.reduce((body, text) => body || convertToText(text).trim(), ''),
      url: resolveWebUrl(entry.link, baseUrl) ?? null,
      images: selectLeadImages(images, baseUrl),
      publishedAt: parseFeedTime(entry.times, context.timeZone),
      eventLocation: null,
    },
    context,
  );
}

/** Reads an RSS, Atom or JSON feed. */
export function parseFeedItems(text: string, context: ParseContext): ParsedItems {
  const entries = listFeedEntries(text);
  assertMaxCount('item count of a feed', entries.length, MAX_FEED_ITEM_COUNT);
  const items = new Map<string, SourceItem>();
  const skipped: SkippedItem[] = [];
  for (const entry of entries) {
    const key = getEntryKey(entry);
    try {
      if (items.has(key)) throw new Error('an earlier item has the same guid or link');
      items.set(key, convertEntry(entry, key, context));
    } catch (error) {
      skipped.push(createSkippedItem({ key, title: entry.title.value }, error, context));
    }
  }
  return { items: [...items.values()], skipped };
}
