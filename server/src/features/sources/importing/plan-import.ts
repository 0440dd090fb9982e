import { DAY_MS } from '../limits';
import {
  getOriginalStartMs,
  getSeriesKey,
  type ParsedItems,
  type SourceItem,
} from '../source-item';
import { assignPostedTimes, type DatedItem, type ImportTime } from './posted-time';
import type { StoredItem } from './stored-items';

/** An upcoming event that is missing from this many good responses in a row is cancelled. */
export const CANCELLING_MISSING_COUNT = 2;

export interface ItemChange {
  storedItem: StoredItem;
  item: SourceItem;
}

export interface ImportPlan {
  newItems: DatedItem[];
  changes: ItemChange[];
  missingItems: StoredItem[];
  /** Imported events that are now private. */
  privateItems: StoredItem[];
}

/** When a whole series gets another time of day, each of its occurrences gets another key. */
function isRetimedOccurrence({ key, eventStart }: StoredItem, item: SourceItem): boolean {
  // A deleted post has no start.
  const startMs = eventStart?.getTime() ?? getOriginalStartMs(key);
  return Math.abs(startMs - Date.parse(item.eventStart ?? '')) <= DAY_MS / 2;
}

/** Compares a good response with what was imported. A deleted post is never written again. */
export function planImport(
  storedItems: StoredItem[],
  { items, skipped }: ParsedItems,
  importTime: ImportTime,
): ImportPlan {
  const storedItemsByKey = new Map(storedItems.map((storedItem) => [storedItem.key, storedItem]));
  const presentKeys = new Set([...items, ...skipped].map(({ key }) => key));
  const unreadableKeys = new Set(skipped.map(({ key }) => key));
  const privateKeys = new Set(skipped.filter(({ isPrivate }) => isPrivate).map(({ key }) => key));

  // Many calendars drop an event once it has started, and a story that drops off its feed stays.
  const missingItemsBySeries = new Map<string, StoredItem[]>();
  for (const storedItem of storedItems) {
    const seriesKey = getSeriesKey(storedItem.key);
    const isUpcoming = Number(storedItem.eventStart) > importTime.asOf;
    if (!isUpcoming && storedItem.status !== 'deleted') continue;
    if (presentKeys.has(storedItem.key) || unreadableKeys.has(seriesKey)) continue;
    missingItemsBySeries.set(seriesKey, [
      ...(missingItemsBySeries.get(seriesKey) ?? []),
      storedItem,
    ]);
  }

  function takeRetimedOccurrence(item: SourceItem): StoredItem | undefined {
    const candidates = missingItemsBySeries.get(getSeriesKey(item.key)) ?? [];
    const index = candidates.findIndex((candidate) => isRetimedOccurrence(candidate, item));
    return index === -1 ? undefined : candidates.splice(index, 1)[0];
  }

  const unknownItems: SourceItem[] = [];
  const changes: ItemChange[] = [];
  for (const item of items) {
    const storedItem = storedItemsByKey.get(item.key) ?? takeRetimedOccurrence(item);
    if (!storedItem) {
      if (!item.isCancelled) unknownItems.push(item);
      continue;
    }
    const { key, contentHash, missingCount, status } = storedItem;
    const isChanged = key !== item.key || contentHash !== item.contentHash || missingCount > 0;
    if (isChanged && status !== 'deleted') changes.push({ storedItem, item });
  }

  return {
    newItems: assignPostedTimes(unknownItems, importTime).filter(
      ({ postedAt }) => Date.parse(postedAt) <= importTime.asOf,
    ),
    changes,
    missingItems: [...missingItemsBySeries.values()]
      .flat()
      .filter(
        ({ status, missingCount }) =>
          status !== 'deleted' && missingCount < CANCELLING_MISSING_COUNT,
      ),
    privateItems: storedItems.filter(
      ({ key, status }) => privateKeys.has(key) && status !== 'deleted',
    ),
  };
}
