import { ICalCalendar } from 'ical-generator';

import type { CalendarService } from '../../../src/platform/calendarService';
import { downloadFile } from './download-file';

/** ical-generator writes the UTC date of an all-day event's times. */
function getUtcMidnight(day: Date, dayOffset: number): Date {
  return new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate() + dayOffset));
}

/** Stands in for the system's event editor by downloading the event as an iCalendar file. */
export const browserCalendarService: CalendarService = {
  async openEventEditor({ title, startDate, endDate, allDay, location, notes }) {
    const calendar = new ICalCalendar({
      events: [
        {
          summary: title,
          start: allDay ? getUtcMidnight(startDate, 0) : startDate,
          end: allDay ? getUtcMidnight(endDate, 1) : endDate,
          allDay,
          location: location || null,
          description: notes,
        },
      ],
    });
    await downloadFile({
      fileName: 'event.ics',
      mimeType: 'text/calendar',
      content: calendar.toString(),
    });
    return 'opened';
  },
};
