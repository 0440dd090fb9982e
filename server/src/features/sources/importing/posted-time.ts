import { DAY_MS, EVENT_WINDOW_DAYS, OCCURRENCE_LEAD_DAYS } from '../limits';
import { getSeriesKey, type SourceItem } from '../source-item';

/** The age given to a story that must not count as new, which keeps it out of Home's ranking. */
const UNDATED_ITEM_AGE_DAYS = 30;
/** Half of Home's first page: the posts that one import may date as new. */
const MAX_RECENTLY_DATED_COUNT = 10;
const HOUR_MS = DAY_MS / 24;

export type DatedItem = SourceItem & { postedAt: string };

export interface ImportTime {
  /** In epoch milliseconds. */
  asOf: number;
  isFirstImport: boolean;
}

function isOccurrence({ key }: SourceItem): boolean {
  return getSeriesKey(key) !== key;
}

/** Returns the time of an item that is not dated by itself. Stories keep their order in the feed. */
function getDefaultTime(item: SourceItem, index: number, asOf: number): number {
  if (item.eventStart === null) return asOf - UNDATED_ITEM_AGE_DAYS * DAY_MS - index * 1000;
  const leadDays = isOccurrence(item) ? OCCURRENCE_LEAD_DAYS : EVENT_WINDOW_DAYS;
  return Date.parse(item.eventStart) - leadDays * DAY_MS;
}

/**
 * Dates the `items` that have no post yet. An occurrence's time can still be to come. If a whole
 * term's events arrive at once, only the first count as new, so that they bury no member's post.
 */
export function assignPostedTimes(
  items: SourceItem[],
  { asOf, isFirstImport }: ImportTime,
): DatedItem[] {
  let recentlyDatedCount = 0;

  function isOverLimit(timeMs: number, maxAgeMs: number): boolean {
    const isRecent = timeMs <= asOf && timeMs > asOf - maxAgeMs;
    return isRecent && ++recentlyDatedCount > MAX_RECENTLY_DATED_COUNT;
  }

  function chooseTime(item: SourceItem, index: number): number {
    const publishedMs = Date.parse(item.publishedAt ?? '');
    if (item.eventStart === null && publishedMs <= asOf) return publishedMs;
    if (!isOccurrence(item) && !(isFirstImport && item.publishedAt === null)) {
      const timeMs = isFirstImport ? Math.min(publishedMs, asOf) : asOf;
      if (!isOverLimit(timeMs, DAY_MS)) return timeMs;
    }
    // Many events start at the same hour, and so become due together.
    const defaultMs = getDefaultTime(item, index, asOf);
    return isOverLimit(defaultMs, HOUR_MS) ? defaultMs - DAY_MS : defaultMs;
  }

  return items.map((item, index) => ({
    ...item,
    postedAt: new Date(chooseTime(item, index)).toISOString(),
  }));
}
