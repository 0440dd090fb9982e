import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendarService } from '../../platform/calendarService';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = {
  title: 'Winter jazz night',
  startDate: new Date('2040-01-13T18:30:00Z'),
  endDate: new Date('2040-01-13T22:00:00Z'),
  allDay: false,
  location: 'Union Hall',
  notes: 'Three student bands.',
};

const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => jest.clearAllMocks());

test.each(Platform.select({ ios: ['17.0', '26.1'], android: [24, 36] }))(
  'opens the prefilled editor without a permission request on version %s',
  async (version) => {
    setSystemVersion(version);

    expect(await nativeCalendarService.openEventEditor(event)).toBe('opened');
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  },
);

test("an all-day event's times have its dates both on the device and in UTC", async () => {
  setSystemVersion(Platform.select({ ios: '17.0', android: 36 }));
  const day = new Date(2040, 0, 13);

  await nativeCalendarService.openEventEditor({
    ...event,
    allDay: true,
    startDate: day,
    endDate: day,
  });

  const [{ allDay, startDate, endDate }] = jest.mocked(createEventInCalendarAsync).mock.lastCall;
  expect([allDay, endDate > startDate]).toEqual([true, true]);
  for (const date of [startDate, endDate])
    expect([date.getDate(), date.getUTCDate()]).toEqual([13, 13]);
});

if (Platform.OS === 'ios') {
  test.each([
    { granted: true, expectedResult: 'opened', expectedCallCount: 1 },
    { granted: false, expectedResult: 'denied', expectedCallCount: 0 },
  ])(
    'on iOS 16, whose editor needs access, granted=$granted gives $expectedResult',
    async ({ granted, expectedResult, expectedCallCount }) => {
      setSystemVersion('16.7');
      jest.mocked(requestCalendarPermissionsAsync).mockResolvedValue({ granted });

      expect(await nativeCalendarService.openEventEditor(event)).toBe(expectedResult);
      expect(createEventInCalendarAsync).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
}
