import { RRuleTemporal } from 'rrule-temporal';
import { Temporal } from 'temporal-polyfill';

import { DAY_MS } from '../../limits';
import { getEpochMs, parseSeriesTime, type CalendarTime } from './calendar-time';
import type { CalendarProperty } from './components';
import type { CalendarZones } from './time-zones';

/** In epoch milliseconds. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

/** Stops a rule that lists every second in BYHOUR, BYMINUTE and BYSECOND. */
const MAX_CANDIDATE_COUNT = 50_000;

function isWithinUntil(time: CalendarTime, until: CalendarTime): boolean {
  return until.isDate
    ? Temporal.PlainDate.compare(time.wallClock, until.wallClock) <= 0
    : getEpochMs(time) <= getEpochMs(until);
}

/** Lists the times of an RRULE or EXRULE in `range`, and possibly those of a day around it. */
export function expandRule(
  rule: CalendarProperty,
  start: CalendarTime,
  range: TimeRange,
  zones: CalendarZones,
): CalendarTime[] {
  const parts = rule.value.toUpperCase().replaceAll(' ', '').split(';');
  if (parts.includes('FREQ=SECONDLY') || parts.includes('FREQ=MINUTELY')) {
    throw new Error(`${rule.name} must have a FREQ of HOURLY or longer, got "${rule.value}"`);
  }
  // The rule is expanded in wall-clock time, written as UTC, since a zone that the calendar defines
  // has no name. UNTIL is the only part that depends on the zone.
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const untilProperty = { name: 'UNTIL', parameters: {}, value: untilPart?.split('=')[1] ?? '' };
  const until = untilPart && parseSeriesTime(untilProperty, start, zones);
  try {
    return new RRuleTemporal({
      temporal: Temporal,
      rruleString: parts.filter((part) => part !== untilPart).join(';'),
      dtstart: start.wallClock.toZonedDateTime('UTC'),
      maxCandidateEvaluations: MAX_CANDIDATE_COUNT,
    })
      .between(new Date(range.fromMs - DAY_MS), new Date(range.toMs + DAY_MS), true)
      .map((time) => ({ ...start, wallClock: time.toPlainDateTime() }))
      .filter((time) => !until || isWithinUntil(time, until));
  } catch (cause) {
    throw new Error(`${rule.name} "${rule.value}" cannot be expanded`, { cause });
  }
}
