import { ICalCalendar } from 'ical-generator';

import type { CalendarService } from '../../../src/platform/calendarService';
import { downloadFile } from './download-file';

/** Stands in for the system's event editor by downloading the event as an iCalendar file. */
export const browserCalendarService: CalendarService = {
  async openEventEditor({ title, startDate, endDate, location, notes }) {
    const calendar = new ICalCalendar({
      events: [
        {
          summary: title,
          start: startDate,
          end: endDate,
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
