import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { useEventState } from '../../hooks/feed/useEventState';
import { formatDateTime, formatRelativeTime, resetTimePattern } from '../../utils/dateFormat';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

// Times without an offset are in the device's zone.
const nowMs = Date.parse('2027-01-07T12:00');
const minuteMs = 60_000;

function setClockFormat(uses24hourClock) {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
  resetTimePattern();
}

beforeEach(() => setClockFormat(true));
afterEach(() => jest.useRealTimers());

test.each([
  [-5, 'now', 'just now'],
  [1, '1m', '1 minute ago'],
  [59.9, '59m', '59 minutes ago'],
  [60, '1h', '1 hour ago'],
  [29 * 24 * 60, '29d', '29 days ago'],
  [30 * 24 * 60, '8 Dec 2026', '8 Dec 2026'],
])('formats an age of %d minutes', (ageMinutes, expectedShortText, expectedLongText) => {
  const createdAtMs = nowMs - ageMinutes * minuteMs;
  expect(formatRelativeTime(createdAtMs, nowMs)).toBe(expectedShortText);
  expect(formatRelativeTime(createdAtMs, nowMs, 'long')).toBe(expectedLongText);
});

test("follows the device's 12-hour clock", () => {
  setClockFormat(false);
  expect(formatDateTime('2027-01-15T19:30', nowMs)).toBe('Fri 15 Jan, 7:30\u00A0PM');
});

test('advances every event badge with one timer, and renders only on a change', () => {
  jest.useFakeTimers({ now: nowMs });
  const event = { eventStart: '2027-01-07T12:10', eventEnd: '2027-01-07T12:20' };
  const useBadges = jest.fn(() => [useEventState(event), useEventState(event)]);
  const { result, unmount } = renderHook(useBadges);
  expect(jest.getTimerCount()).toBe(1);

  act(() => jest.advanceTimersByTime(9 * minuteMs + 1000));
  expect(result.current).toEqual(['upcoming', 'upcoming']);
  expect(useBadges).toHaveBeenCalledTimes(1);
  act(() => jest.advanceTimersByTime(minuteMs));
  expect(result.current).toEqual(['ongoing', 'ongoing']);
  act(() => jest.advanceTimersByTime(10 * minuteMs));
  expect(result.current).toEqual(['past', 'past']);

  unmount();
  expect(jest.getTimerCount()).toBe(0);
});
