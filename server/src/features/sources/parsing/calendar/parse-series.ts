import {
  assertMaxCount,
  DAY_MS,
  EVENT_WINDOW_DAYS,
  MAX_OCCURRENCES_PER_SERIES,
} from '../../limits';
import { createItemKey, type ParsedItems, type SourceItem } from '../../source-item';
import { createSkippedItem, scheduleItem } from '../create-item';
import type { ParseContext } from '../parse-context';
import { getEpochMs } from './calendar-time';
import { getValue, type EventComponent } from './components';
import { createEventItem } from './event-item';
import { getEndMs } from './event-period';
import { listOccurrences } from './series';
import type { CalendarZones } from './time-zones';

/** RFC 5545 treats a class that a reader does not know as PRIVATE. */
function isPrivate(component: EventComponent): boolean {
  return !/^public$/i.test(getValue(component, 'CLASS') ?? 'PUBLIC');
}

function isCancelled(component: EventComponent): boolean {
  return /^cancell?ed$/i.test(getValue(component, 'STATUS') ?? '');
}

function getSequence(component: EventComponent): number {
  return Number(getValue(component, 'SEQUENCE')) || 0;
}

/** Reads the `components` that share `uid`: a single event or a series. Throws if one is invalid. */
export function parseSeries(
  uid: string,
  components: EventComponent[],
  zones: CalendarZones,
  context: ParseContext,
): ParsedItems {
  for (const { syntaxError } of components) if (syntaxError) throw new Error(syntaxError);
  const revisions = components.toSorted(
    (first, second) => getSequence(first) - getSequence(second),
  );
  const overrides = revisions.filter((component) => getValue(component, 'RECURRENCE-ID'));
  const duplicates = revisions.filter((component) => !getValue(component, 'RECURRENCE-ID'));
  const main = duplicates.pop();
  const result: ParsedItems = {
    items: [],
    skipped: duplicates.map((component) => {
      // The key of the series itself would mark all of its occurrences as unreadable.
      const item = { key: createItemKey(uid, 'duplicate'), title: findPublicTitle([component]) };
      return createSkippedItem(item, 'a later VEVENT has the same UID', context);
    }),
  };

  const range = { fromMs: context.asOf, toMs: context.asOf + EVENT_WINDOW_DAYS * DAY_MS };
  const occurrences = listOccurrences(main, overrides, range, zones)
    .map(({ id, component, period }) => ({
      key: createItemKey(uid, id),
      component,
      startMs: getEpochMs(period.start),
      endMs: getEndMs(period),
      isAllDay: period.start.isDate,
    }))
    .filter(
      ({ key, startMs, endMs }) =>
        (startMs < range.toMs && (startMs >= range.fromMs || endMs > range.fromMs)) ||
        context.knownKeys.has(key),
    );
  const subject = `occurrence count of a series in ${EVENT_WINDOW_DAYS} days`;
  assertMaxCount(subject, occurrences.length, MAX_OCCURRENCES_PER_SERIES);

  const itemsByComponent = new Map<EventComponent, SourceItem>();
  for (const { key, component, startMs, endMs, isAllDay } of occurrences) {
    const ownAndMainComponents = [component, main ?? component];
    if (ownAndMainComponents.some(isPrivate)) {
      const reason = 'event is private or confidential';
      result.skipped.push({ key, title: null, reason, isPrivate: true });
      continue;
    }
    const schedule = {
      eventStart: new Date(startMs).toISOString(),
      eventEnd: endMs > startMs ? new Date(endMs).toISOString() : null,
      isAllDay,
      isCancelled: ownAndMainComponents.some(isCancelled),
    };
    // Some exporters give an override only the properties that differ.
    const content = getValue(component, 'SUMMARY')
      ? component
      : { properties: ownAndMainComponents.flatMap(({ properties }) => properties) };
    const item = itemsByComponent.get(component) ?? createEventItem(key, content, zones, context);
    itemsByComponent.set(component, item);
    result.items.push(scheduleItem(item, key, schedule));
  }
  return result;
}

export function findPublicTitle(components: EventComponent[]): string | undefined {
  return components.some(isPrivate) ? undefined : getValue(components[0]!, 'SUMMARY');
}
