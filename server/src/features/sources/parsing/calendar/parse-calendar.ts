import {
  assertMaxCount,
  EVENT_WINDOW_DAYS,
  MAX_EVENT_COUNT,
  MAX_OCCURRENCE_COUNT,
} from '../../limits';
import { createItemKey, type ParsedItems } from '../../source-item';
import { createSkippedItem } from '../create-item';
import type { ParseContext } from '../parse-context';
import {
  getValue,
  parseEventComponent,
  splitComponents,
  unfoldLines,
  type EventComponent,
} from './components';
import { findPublicTitle, parseSeries } from './parse-series';
import { createCalendarZones } from './time-zones';

function groupByUid(componentTexts: string[]): Map<string, EventComponent[]> {
  const groups = new Map<string, EventComponent[]>();
  for (const component of componentTexts.map(parseEventComponent)) {
    const uid =
      getValue(component, 'UID') ??
      getValue(component, 'URL') ??
      `${getValue(component, 'DTSTART')} ${getValue(component, 'SUMMARY')}`;
    if (!groups.has(uid)) groups.set(uid, []);
    groups.get(uid)!.push(component);
  }
  return groups;
}

/** Lists by start the occurrences that overlap the window, and those of `context.knownKeys`. */
export function parseCalendar(text: string, context: ParseContext): ParsedItems {
  if (context.timeZone === undefined) {
    throw new Error(
      'a calendar needs COMMUNITY_TIME_ZONE, the IANA name of the campus zone, such as Europe/Berlin',
    );
  }
  const unfoldedText = unfoldLines(text);
  if (!/^END/i.test(unfoldedText.match(/^(BEGIN:.*|END:VCALENDAR)/gim)!.at(-1)!)) {
    throw new Error('calendar is cut off: it does not end with END:VCALENDAR');
  }
  const componentTexts = splitComponents(unfoldedText, 'VEVENT');
  assertMaxCount('VEVENT count of a calendar', componentTexts.length, MAX_EVENT_COUNT);

  const zones = createCalendarZones(unfoldedText, context.timeZone);
  const { items, skipped }: ParsedItems = { items: [], skipped: [] };
  for (const [uid, components] of groupByUid(componentTexts)) {
    try {
      const series = parseSeries(uid, components, zones, context);
      items.push(...series.items);
      skipped.push(...series.skipped);
    } catch (error) {
      const item = { key: createItemKey(uid), title: findPublicTitle(components) };
      skipped.push(createSkippedItem(item, error, context));
    }
    const subject = `occurrence count of a calendar in ${EVENT_WINDOW_DAYS} days`;
    assertMaxCount(subject, items.length, MAX_OCCURRENCE_COUNT);
  }
  items.sort((first, second) => Date.parse(first.eventStart!) - Date.parse(second.eventStart!));
  return { items, skipped };
}
