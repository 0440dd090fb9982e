// The main entry's `addEventWithForm` is a method of a calendar, which takes permission to obtain.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** The first iOS version whose event editor works without access to the calendar. */
const permissionlessEditorIosVersion = 17;

interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's event editor, prefilled. The member saves or discards the event there. */
  openEventEditor: (event: CalendarEvent) => Promise<'opened' | 'denied'>;
}

export const nativeCalendarService: CalendarService = {
  async openEventEditor(event) {
    const isPermissionRequired =
      Platform.OS === 'ios' && parseInt(Platform.Version, 10) < permissionlessEditorIosVersion;
    if (isPermissionRequired && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync(event);
    return 'opened';
  },
};
