export type CalendarService = object;

export const nativeCalendarService: CalendarService = {};
