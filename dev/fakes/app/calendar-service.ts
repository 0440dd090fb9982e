import type { CalendarService } from '../../../src/platform/calendarService';

export const browserCalendarService: CalendarService = {};
