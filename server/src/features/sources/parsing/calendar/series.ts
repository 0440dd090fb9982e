import { assertMaxCount, DAY_MS, MAX_OCCURRENCE_COUNT } from '../../limits';
import { getEpochMs, parseSeriesTime, type CalendarTime } from './calendar-time';
import { listProperties, type CalendarProperty, type EventComponent } from './components';
import { createPeriod, getEndMs, parseEventPeriod, type EventPeriod } from './event-period';
import { expandRule, type TimeRange } from './recurrence-rule';
import type { CalendarZones } from './time-zones';

export interface Occurrence {
  /** The start before any move; undefined for a single event. */
  id: string | undefined;
  component: EventComponent;
  period: EventPeriod;
}

/** A component with a RECURRENCE-ID, which replaces an occurrence. */
interface Override extends Occurrence {
  id: string;
  originalStart: CalendarTime;
  isForLaterOccurrences: boolean;
}

function getDateId({ wallClock }: CalendarTime): string {
  return wallClock.toPlainDate().toString();
}

function getOccurrenceId(time: CalendarTime): string {
  return time.isDate ? getDateId(time) : new Date(getEpochMs(time)).toISOString();
}

/** A date that refers to an occurrence of a timed series takes the time of day of the series. */
function parseOccurrenceStart(
  property: CalendarProperty,
  seriesStart: CalendarTime,
  zones: CalendarZones,
): CalendarTime {
  const time = parseSeriesTime(property, seriesStart, zones);
  if (!time.isDate) return time;
  const wallClock = time.wallClock.withPlainTime(seriesStart.wallClock.toPlainTime());
  return { ...seriesStart, wallClock };
}

function parseOverride(
  component: EventComponent,
  seriesPeriod: EventPeriod | undefined,
  zones: CalendarZones,
): Override {
  const period = parseEventPeriod(component, zones);
  const property = listProperties(component, 'RECURRENCE-ID')[0]!;
  const originalStart = parseOccurrenceStart(property, (seriesPeriod ?? period).start, zones);
  const isForLaterOccurrences = property.parameters.range?.toUpperCase() === 'THISANDFUTURE';
  const id = getOccurrenceId(originalStart);
  return { id, component, period, originalStart, isForLaterOccurrences };
}

/** Lists DTSTART, RRULE and RDATE, less EXDATE and EXRULE. Only the rules are limited to `range`. */
function listRecurrenceSet(
  { component, period }: Occurrence,
  range: TimeRange,
  zones: CalendarZones,
): Occurrence[] {
  const expandRules = (name: string): CalendarTime[] =>
    listProperties(component, name).flatMap((rule) => expandRule(rule, period.start, range, zones));
  const ruleStarts = expandRules('RRULE');
  assertMaxCount('occurrence count of an RRULE', ruleStarts.length, MAX_OCCURRENCE_COUNT);
  const addedPeriods = listProperties(component, 'RDATE').map((property) => {
    const [value = '', endValue] = property.value.split('/');
    const start = parseOccurrenceStart({ ...property, value }, period.start, zones);
    if (endValue === undefined) return { ...period, start };
    return createPeriod(start, { ...property, value: endValue }, zones);
  });
  const excludedTimes = listProperties(component, 'EXDATE').map((property) =>
    parseSeriesTime(property, period.start, zones),
  );
  const excludedIds = new Set([...excludedTimes, ...expandRules('EXRULE')].map(getOccurrenceId));
  return [period, ...ruleStarts.map((start) => ({ ...period, start })), ...addedPeriods]
    .map((candidate) => ({ id: getOccurrenceId(candidate.start), component, period: candidate }))
    .filter(
      ({ id, period: { start } }) => !excludedIds.has(id) && !excludedIds.has(getDateId(start)),
    );
}

/** Moves `occurrence` as the last earlier override with RANGE=THISANDFUTURE is moved. */
function applyRangeOverrides(occurrence: Occurrence, sortedOverrides: Override[]): Occurrence {
  const { start } = occurrence.period;
  const override = sortedOverrides.findLast(
    ({ originalStart }) => getEpochMs(originalStart) < getEpochMs(start),
  );
  if (!override) return occurrence;
  const { component, period, originalStart } = override;
  const days = Math.round((getEpochMs(start) - getEpochMs(originalStart)) / DAY_MS);
  const movedStart = { ...period.start, wallClock: period.start.wallClock.add({ days }) };
  return { id: occurrence.id, component, period: { ...period, start: movedStart } };
}

/**
 * Lists at least those occurrences of one UID that overlap `range`. `mainComponent` is absent if
 * only some occurrences were shared. Of two overrides of one occurrence, the later one counts.
 */
export function listOccurrences(
  mainComponent: EventComponent | undefined,
  overrideComponents: EventComponent[],
  range: TimeRange,
  zones: CalendarZones,
): Occurrence[] {
  const period = mainComponent && parseEventPeriod(mainComponent, zones);
  const overrides = overrideComponents.map((component) => parseOverride(component, period, zones));
  const occurrences: Occurrence[] = [];
  if (mainComponent && period) {
    const first = { id: undefined, component: mainComponent, period };
    const isSeries = ['RRULE', 'RDATE'].some((name) => listProperties(mainComponent, name).length);
    if (!isSeries && overrides.length === 0) return [first];

    const rangeOverrides = overrides
      .filter(({ isForLaterOccurrences }) => isForLaterOccurrences)
      .sort((earlier, later) => earlier.id.localeCompare(later.id));
    // An occurrence that starts outside the range can last into it, or be moved into it.
    const marginMs = Math.max(
      ...[{ period, originalStart: period.start }, ...rangeOverrides].map((candidate) =>
        Math.abs(getEndMs(candidate.period) - getEpochMs(candidate.originalStart)),
      ),
    );
    const ruleRange = { fromMs: range.fromMs - marginMs, toMs: range.toMs + marginMs };
    for (const occurrence of listRecurrenceSet(first, ruleRange, zones)) {
      occurrences.push(applyRangeOverrides(occurrence, rangeOverrides));
    }
  }
  return [...new Map([...occurrences, ...overrides].map((entry) => [entry.id, entry])).values()];
}
