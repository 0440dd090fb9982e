import { addMinutes } from 'date-fns/addMinutes';
// The main entry's `addEventWithForm` is a method of a calendar, which takes permission to obtain.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** The first iOS version whose event editor works without access to the calendar. */
const permissionlessEditorIosVersion = 17;

interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  /** If true, the two dates are the starts of the first and the last day on the device. */
  allDay: boolean;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's event editor, prefilled. The member saves or discards the event there. */
  openEventEditor: (event: CalendarEvent) => Promise<'opened' | 'denied'>;
}

/**
 * Returns a time that has the date of `day` both on the device and in UTC. iOS reads an all-day
 * event's times in the first zone, and Android's calendar apps in either.
 */
function getMidday(day: Date): Date {
  return addMinutes(day, 12 * 60 - day.getTimezoneOffset() / 2);
}

function getNativeEvent(event: CalendarEvent): CalendarEvent {
  if (!event.allDay) return event;
  // Android's calendar apps move an end that equals the start to the day before.
  const endDate = addMinutes(getMidday(event.endDate), 60);
  return { ...event, startDate: getMidday(event.startDate), endDate };
}

export const nativeCalendarService: CalendarService = {
  async openEventEditor(event) {
    const isPermissionRequired =
      Platform.OS === 'ios' && parseInt(Platform.Version, 10) < permissionlessEditorIosVersion;
    if (isPermissionRequired && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync(getNativeEvent(event));
    return 'opened';
  },
};
