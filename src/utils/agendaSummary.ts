import { getEventState } from '@quadwire/contract';
import { daysInWeek } from 'date-fns/constants';

import { i18n } from '../i18n';
import { shiftDay, type Agenda } from './agendaDays';
import { formatTime } from './dateFormat';
import type { EventPost } from './eventDays';

/** The two parts of the line that opens the Agenda. */
export interface AgendaSummary {
  lead: string;
  detail: string;
}

/** The events of the first `dayCount` days that are not cancelled, each once. */
function listEvents({ days, todayMs }: Agenda, dayCount: number): EventPost[] {
  const endMs = shiftDay(todayMs, dayCount);
  const events = days
    .filter(({ dayMs }) => dayMs < endMs)
    .flatMap((day) => [...day.events, ...day.continuingEvents]);
  return [...new Set(events)].filter(({ isCancelled }) => !isCancelled);
}

/** "4", or "50+" if a page that is not loaded may add to the first `dayCount` days. */
function formatCount(
  { incompleteDayMs, todayMs }: Agenda,
  dayCount: number,
  count: number,
): string {
  return incompleteDayMs < shiftDay(todayMs, dayCount)
    ? i18n.t('events.agenda.line.atLeast', { count })
    : String(count);
}

function isOnNow(event: EventPost, nowMs: number): boolean {
  return !event.isAllDay && getEventState(event, nowMs) !== 'upcoming';
}

function formatLeadTime(event: EventPost, nowMs: number): string {
  if (isOnNow(event, nowMs)) return i18n.t('events.agenda.line.onNow');
  return event.isAllDay ? i18n.t('events.agenda.line.allDay') : formatTime(event.eventStart);
}

/**
 * "19:30 Winter jazz night and 3 more today", or null if nothing is on today. The member's own
 * event leads, and otherwise the next to start.
 */
export function summarizeToday(agenda: Agenda): AgendaSummary | null {
  const { nowMs } = agenda;
  const events = listEvents(agenda, 1);
  const ownEvents = events.filter(({ isAttending }) => isAttending);
  const candidates = ownEvents.length > 0 ? ownEvents : events;
  const event =
    candidates.find((item) => getEventState(item, nowMs) === 'upcoming') ?? candidates[0];
  if (event === undefined) return null;
  const lead = `${formatLeadTime(event, nowMs)} ${event.title}`;
  if (events.length === 1) {
    return { lead, detail: isOnNow(event, nowMs) ? '' : i18n.t('events.agenda.line.today') };
  }
  const more = formatCount(agenda, 1, events.length - 1);
  return { lead, detail: i18n.t('events.agenda.line.moreToday', { more }) };
}

/** "Agenda · 4 today, 11 this week". The week is the seven days from today. */
export function summarizeWeek(agenda: Agenda): AgendaSummary {
  const todayCount = listEvents(agenda, 1).length;
  const weekCount = listEvents(agenda, daysInWeek).length;
  const key = todayCount > 0 ? 'summary' : weekCount > 0 ? 'weekSummary' : 'nothing';
  const counts = i18n.t(`events.agenda.line.${key}`, {
    today: formatCount(agenda, 1, todayCount),
    week: formatCount(agenda, daysInWeek, weekCount),
  });
  return { lead: i18n.t('events.agenda.title'), detail: `· ${counts}` };
}
