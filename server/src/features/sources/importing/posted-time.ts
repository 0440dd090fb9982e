import { DAY_MS, EVENT_WINDOW_DAYS, OCCURRENCE_LEAD_DAYS } from '../limits';
import { getSeriesKey, type SourceItem } from '../source-item';

/** The age given to a story that must not count as new, which keeps it out of Home's ranking. */
const UNDATED_STORY_AGE_DAYS = 30;
/** Half of Home's first page: the posts that one import may date within the last day. */
const MAX_RECENTLY_DATED_COUNT = 10;

export type DatedItem = SourceItem & { postedAt: string };

export interface ImportTime {
  /** In epoch milliseconds. */
  asOf: number;
  isFirstImport: boolean;
}

/** Returns the time that follows from `item` alone, if there is one. */
function findFixedTime(item: SourceItem, asOf: number): number | undefined {
  if (item.eventStart === null) {
    const publishedMs = Date.parse(item.publishedAt ?? '');
    return publishedMs <= asOf ? publishedMs : undefined;
  }
  const isOccurrence = getSeriesKey(item.key) !== item.key;
  return isOccurrence ? Date.parse(item.eventStart) - OCCURRENCE_LEAD_DAYS * DAY_MS : undefined;
}

/** Returns the time of an item that is not new. Stories keep their order in the feed. */
function getBackdatedTime({ eventStart }: SourceItem, index: number, asOf: number): number {
  return eventStart === null
    ? asOf - UNDATED_STORY_AGE_DAYS * DAY_MS - index * 1000
    : Date.parse(eventStart) - EVENT_WINDOW_DAYS * DAY_MS;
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

  function chooseTime(item: SourceItem, index: number): number {
    const backdatedMs = getBackdatedTime(item, index, asOf);
    if (isFirstImport && item.publishedAt === null) return backdatedMs;
    const timeMs = isFirstImport ? Math.min(Date.parse(item.publishedAt!), asOf) : asOf;
    const isRecent = timeMs > asOf - DAY_MS;
    return isRecent && ++recentlyDatedCount > MAX_RECENTLY_DATED_COUNT ? backdatedMs : timeMs;
  }

  return items.map((item, index) => ({
    ...item,
    postedAt: new Date(findFixedTime(item, asOf) ?? chooseTime(item, index)).toISOString(),
  }));
}
