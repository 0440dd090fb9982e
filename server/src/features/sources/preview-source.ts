import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { fetchFirstDocument } from './fetching/fetch-document';
import { assignPostedTimes } from './importing/posted-time';
import type { ParseContext, ParseRequest } from './parsing/parse-context';
import { parseSource } from './parsing/parse-source';
import { createWebPageError } from './web-page-error';

async function readDocument(
  location: string,
): Promise<Pick<ParseRequest, 'gzipBytes' | 'contentType' | 'sourceUrls'>> {
  if (!/^\s*[a-z]+:\/\//i.test(location)) {
    return { gzipBytes: gzipSync(await readFile(location)), sourceUrls: [] };
  }
  const { sourceUrl, document } = await fetchFirstDocument(location);
  return { ...document, sourceUrls: [document.url, sourceUrl] };
}

/** Returns what a first import would make of a URL or a file. It requests no image. */
export async function previewSource(
  location: string,
  { asOf, timeZone }: Pick<ParseContext, 'asOf' | 'timeZone'>,
): Promise<{ items: object[]; skipped: object[] }> {
  const document = await readDocument(location);
  const result = parseSource({ ...document, asOf, timeZone, knownKeys: new Set() });
  if (result.kind === 'page') throw createWebPageError(result.feedUrls);
  return {
    items: assignPostedTimes(result.items, { asOf, isFirstImport: true }).map((item) => ({
      title: item.title,
      body: item.body,
      url: item.url,
      imageUrl: item.images[0]?.url ?? null,
      category: result.kind === 'calendar' ? 'event' : 'news',
      postedAt: item.postedAt,
      eventStart: item.eventStart,
      eventEnd: item.eventEnd,
      eventLocation: item.eventLocation,
      isAllDay: item.isAllDay,
      isCancelled: item.isCancelled,
    })),
    skipped: result.skipped.map(({ title, reason }) => ({ title, reason })),
  };
}
