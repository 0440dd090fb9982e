import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { getEventDays } from '../../utils/eventDays';
import { formatCampusRange, formatEventRange, formatEventStart } from '../../utils/eventTimeFormat';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

// Times without an offset are in the device's zone.
const nowMs = Date.parse('2027-01-07T23:59');

test.each([
  ['2027-01-15T19:30', null, 'Fri 15 Jan, 19:30'],
  ['2027-01-15T19:30', '2027-01-15T23:00', 'Fri 15 Jan, 19:30 – 23:00'],
  ['2027-01-15T19:30', '2028-01-16T01:00', 'Fri 15 Jan, 19:30 – Sun 16 Jan 2028, 01:00'],
  ['2027-01-07T21:00', '2027-01-08T00:00', 'Today, 21:00 – 00:00'],
  ['2027-01-07T00:00', '2027-01-08T00:00', 'Today, 00:00 – Tomorrow, 00:00'],
  ['2027-01-07T00:00', '2027-01-08T23:59', 'Today, 00:00 – Tomorrow, 23:59'],
  ['2027-01-06T23:59', '2027-01-09T00:00', 'Wed 6 Jan, 23:59 – Sat 9 Jan, 00:00'],
])('formats an event from %s to %s', (eventStart, eventEnd, expectedText) => {
  const event = { eventStart, eventEnd, isAllDay: false };
  expect(formatEventRange(event, nowMs, 'Asia/Tokyo')).toBe(expectedText);
  expect(formatEventStart(event, nowMs, 'Asia/Tokyo')).toBe(expectedText.split(' – ')[0]);
});

test.each([
  ['2027-01-09T00:00+09:00', 'Tomorrow, all day'],
  ['2027-01-11T00:00+09:00', 'Tomorrow – Sun 10 Jan'],
])('formats an all-day event that ends at %s by its campus dates', (eventEnd, expectedText) => {
  const event = { eventStart: '2027-01-08T00:00+09:00', eventEnd, isAllDay: true };
  expect(formatEventStart(event, nowMs, 'Asia/Tokyo')).toBe(expectedText);
  expect(formatCampusRange(event, 'Asia/Tokyo')).toBeNull();
});

const commonZones = [
  'Pacific/Honolulu',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Chatham',
];

test.each([
  ['known', [...commonZones, 'Pacific/Pago_Pago', 'Pacific/Kiritimati'], (zone) => zone],
  ['unknown to the engine', commonZones, () => 'Unknown/Zone'],
  ['unset', commonZones, () => null],
])('an all-day event keeps its dates if the campus zone is %s', (_case, zones, getSetting) => {
  const checkDays = (zone, firstDay, dayCount) => {
    const formatMidnight = (day) => new Date(+new TZDate(2027, 0, day, zone)).toISOString();
    const [eventStart, eventEnd] = [firstDay, firstDay + dayCount].map(formatMidnight);
    expect(getEventDays({ eventStart, eventEnd, isAllDay: true }, getSetting(zone))).toEqual({
      firstDayMs: +new Date(2027, 0, firstDay),
      lastDayMs: +new Date(2027, 0, firstDay + dayCount - 1),
    });
  };
  const dayCounts = fc.integer({ min: 1, max: 200 });
  fc.assert(fc.property(fc.constantFrom(...zones), fc.nat(365), dayCounts, checkDays), {
    seed: 2027,
    // On 5 September, the day in Santiago begins at 01:00.
    examples: [['America/Santiago', 248, 1]],
  });
});

test('gives the campus time only if it is known and differs from that of the device', () => {
  const event = { eventStart: '2040-01-13T19:00Z', eventEnd: '2040-01-13T21:00Z', isAllDay: false };
  expect(formatCampusRange(event, 'Asia/Katmandu')).toBe(
    'Sat 14 Jan 2040, 00:45 – 02:45 on campus',
  );
  for (const zone of [Intl.DateTimeFormat().resolvedOptions().timeZone, 'Unknown/Zone', null]) {
    expect(formatCampusRange(event, zone)).toBeNull();
  }
});
