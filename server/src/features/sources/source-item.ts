import { hash } from 'node:crypto';

export interface ImageCandidate {
  url: string;
  altText: string | null;
}

/** A story, a single event or one occurrence of a series, within the limits of a post. */
export interface SourceItem {
  /** A result of `createItemKey`, unique within the source. */
  key: string;
  title: string;
  body: string;
  url: string | null;
  images: ImageCandidate[];
  /** A story's published time or an event's `CREATED`. */
  publishedAt: string | null;
  eventStart: string | null;
  eventEnd: string | null;
  eventLocation: string | null;
  isAllDay: boolean;
  isCancelled: boolean;
  /** Changes with any field that a post shows. */
  contentHash: string;
}

export interface SkippedItem {
  /** The key of an item, or of a whole series. */
  key: string;
  title: string | null;
  reason: string;
  isPrivate?: boolean;
}

export interface ParsedItems {
  items: SourceItem[];
  skipped: SkippedItem[];
}

export interface ParsedSource extends ParsedItems {
  kind: 'feed' | 'calendar';
  /** True if it has no event at any time. */
  isEmptyCalendar: boolean;
}

/** A `guid` is hashed, since it can be of any length and can hold the source's address. */
export function createItemKey(guid: string, occurrenceId?: string): string {
  const seriesKey = hash('sha256', guid, 'base64url').slice(0, 22);
  return occurrenceId === undefined ? seriesKey : `${seriesKey}/${occurrenceId}`;
}

/** Returns `key` itself unless it is the key of an occurrence. */
export function getSeriesKey(key: string): string {
  return key.split('/')[0]!;
}

/** Returns the start in an occurrence's `key`, in epoch milliseconds, and NaN for any other key. */
export function getOriginalStartMs(key: string): number {
  return Date.parse(key.split('/')[1] ?? '');
}
