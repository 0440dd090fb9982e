export const DAY_MS = 24 * 3600 * 1000;

export const CHECK_INTERVAL_MINUTES = 15;
/** How far ahead a calendar is read. */
export const EVENT_WINDOW_DAYS = 60;
/** How long before its start an occurrence of a series becomes a post. */
export const OCCURRENCE_LEAD_DAYS = 7;

/** After decompression. */
export const MAX_SOURCE_BYTES = 25 * 1024 * 1024;
export const SOURCE_TIMEOUT_MS = 30_000;
export const MAX_REDIRECT_COUNT = 5;
export const PARSE_TIMEOUT_MS = 120_000;
export const MAX_PARSER_HEAP_MEGABYTES = 1024;

export const MAX_FEED_ITEM_COUNT = 5000;
/** Of a whole calendar, past events included. */
export const MAX_EVENT_COUNT = 50_000;
/** Within `EVENT_WINDOW_DAYS`. */
export const MAX_OCCURRENCE_COUNT = 20_000;
export const MAX_OCCURRENCES_PER_SERIES = 500;
export const MAX_EVENT_DURATION_DAYS = 1000;

export const MAX_IMPORTED_IMAGE_BYTES = 10 * 1024 * 1024;
export const IMAGE_TIMEOUT_MS = 10_000;
/** The images that an import has not started by then are left to the next one. */
export const IMAGE_PHASE_TIMEOUT_MS = 120_000;
/** An image with a shorter edge is a tracking pixel, an icon or a button. */
export const MIN_IMAGE_EDGE_PIXELS = 100;
/** The images of one item that are tried, in order. */
export const MAX_IMAGE_CANDIDATE_COUNT = 3;

export function assertMaxCount(subject: string, count: number, maxCount: number): void {
  if (count > maxCount) throw new Error(`${subject} must be at most ${maxCount}, got ${count}`);
}
