import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createCalendar, parseDocument } from './documents';

// The window runs from 1 March to 30 April 2027. The campus is in Berlin, where the clocks change
// on 28 March; in New York they change on 14 March.

afterEach(() => vi.unstubAllEnvs());

function createEvent(...lines) {
  return ['UID:talk', 'SUMMARY:Talk', ...lines];
}

/** Lists each occurrence as `MM-DDTHH:MM/MM-DDTHH:MM` in UTC. */
function listPeriods(document) {
  const { items, skipped } = parseDocument(document);
  expect(skipped).toEqual([]);
  return items.map(({ eventStart, eventEnd, isAllDay }) =>
    [eventStart.slice(5, 16), eventEnd?.slice(5, 16), isAllDay && 'all day']
      .filter(Boolean)
      .join('/'),
  );
}

test.each([
  ['UTC', ['DTSTART:20270310T100000Z', 'DTEND:20270310T110000Z'], ['03-10T10:00/03-10T11:00']],
  ['a floating time', ['DTSTART:20270410T100000'], ['04-10T08:00']],
  ['an IANA zone', ['DTSTART;TZID=America/New_York:20270320T100000'], ['03-20T14:00']],
  ['a Windows zone', ['DTSTART;TZID=GMT Standard Time:20270410T100000'], ['04-10T09:00']],
  [
    'a list of cities',
    ['DTSTART;TZID="(UTC+02:00) Helsinki, Kyiv":20270410T100000'],
    ['04-10T07:00'],
  ],
  [
    'a region',
    ['DTSTART;TZID="(UTC-06:00) Central Time (US & Canada)":20270410T100000'],
    ['04-10T15:00'],
  ],
  ['a time that the clock skips', ['DTSTART:20270328T023000'], ['03-28T01:30']],
  [
    'an end equal to the start',
    ['DTSTART:20270310T100000Z', 'DTEND:20270310T100000Z'],
    ['03-10T10:00'],
  ],
  ['a date', ['DTSTART;VALUE=DATE:20270328'], ['03-27T23:00/03-28T22:00/all day']],
  ['bare dates', ['DTSTART:20270310', 'DTEND:20270313'], ['03-09T23:00/03-12T23:00/all day']],
  [
    "Outlook's all-day mark",
    [
      'DTSTART;TZID=Eastern Standard Time:20270310T000000',
      'DTEND;TZID=Eastern Standard Time:20270311T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ],
    ['03-09T23:00/03-10T23:00/all day'],
  ],
  ['a duration in days', ['DTSTART:20270327T120000', 'DURATION:P1D'], ['03-27T11:00/03-28T10:00']],
  [
    'a duration in hours',
    ['DTSTART:20270327T120000', 'DURATION:PT24H'],
    ['03-27T11:00/03-28T11:00'],
  ],
  ['an ongoing event', ['DTSTART:20270201T100000Z', 'DURATION:P5W'], ['02-01T10:00/03-08T10:00']],
  ['a past event', ['DTSTART:20270301T110000Z', 'DURATION:PT1H'], []],
  ['an event after the window', ['DTSTART:20270430T120000Z'], []],
  [
    'a floating series',
    ['DTSTART:20270322T180000', 'RRULE:FREQ=WEEKLY;COUNT=2'],
    ['03-22T17:00', '03-29T16:00'],
  ],
  [
    'a series in another zone',
    ['DTSTART;TZID=America/New_York:20270308T180000', 'RRULE:FREQ=WEEKLY;UNTIL=20270315T220000Z'],
    ['03-08T23:00', '03-15T22:00'],
  ],
  ['an old series', ['DTSTART:19900126T180000Z', 'RRULE:FREQ=MONTHLY;BYDAY=-1FR'], ['03-26T18:00']],
  [
    'a date in UNTIL',
    ['DTSTART:20270310T180000Z', 'RRULE:FREQ=DAILY;UNTIL=20270311'],
    ['03-10T18:00', '03-11T18:00'],
  ],
  [
    'an ongoing occurrence',
    ['DTSTART;VALUE=DATE:20200222', 'DURATION:P2W', 'RRULE:FREQ=YEARLY'],
    ['02-21T23:00/03-07T23:00/all day'],
  ],
  [
    'EXDATE in every form',
    [
      'DTSTART:20270310T180000',
      'RRULE:FREQ=DAILY;COUNT=5',
      'EXDATE:20270310T170000Z,20270311T180000',
      'EXDATE;VALUE=DATE:20270313',
    ],
    ['03-12T17:00', '03-14T17:00'],
  ],
  [
    'EXDATE of an all-day series as a time',
    [
      'DTSTART;VALUE=DATE:20270310',
      'RRULE:FREQ=DAILY;COUNT=3',
      'EXDATE:20270310T000000Z,20270310T230000Z',
    ],
    ['03-11T23:00/03-12T23:00/all day'],
  ],
  [
    'RDATE in every form',
    [
      'DTSTART:20270310T180000Z',
      'RDATE:20270310T180000Z,20270312T090000Z',
      'RDATE;VALUE=DATE:20270313',
      'RDATE;VALUE=PERIOD:20270314T090000Z/PT2H',
    ],
    ['03-10T18:00', '03-12T09:00', '03-13T18:00', '03-14T09:00/03-14T11:00'],
  ],
])("reads %s, whatever the process's zone", (_name, lines, expectedPeriods) => {
  for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    vi.stubEnv('TZ', timeZone);
    expect(listPeriods(createCalendar(createEvent(...lines)))).toEqual(expectedPeriods);
  }
});

test('reads a zone that only the calendar defines', () => {
  const definition = `BEGIN:VTIMEZONE|TZID:Customized Time Zone
    |BEGIN:STANDARD|DTSTART:16010101T020000|TZOFFSETFROM:-0400|TZOFFSETTO:-0500
    |RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11|END:STANDARD
    |BEGIN:DAYLIGHT|DTSTART:16010101T020000|TZOFFSETFROM:-0500|TZOFFSETTO:-0400
    |RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3|END:DAYLIGHT|END:VTIMEZONE`.replace(/\s*\|/g, '\r\n');
  const event = createEvent(
    'DTSTART;TZID=Customized Time Zone:20270308T180000',
    'RRULE:FREQ=WEEKLY;COUNT=2',
  );
  const document = createCalendar(event).replace('VERSION:2.0', definition);
  expect(listPeriods(document)).toEqual(['03-08T23:00', '03-15T22:00']);
});

test('an all-day event runs between midnights of any community zone', () => {
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kolkata',
    'Europe/London',
    'America/New_York',
  );
  const property = fc.property(zones, fc.integer({ min: 10, max: 30 }), (timeZone, day) => {
    const document = createCalendar(createEvent(`DTSTART;VALUE=DATE:202703${day}`));
    const [{ eventStart, eventEnd }] = parseDocument(document, { timeZone }).items;
    expect(
      [eventStart, eventEnd].map((time) => new Date(time).toLocaleString('sv', { timeZone })),
    ).toEqual([`2027-03-${day} 00:00:00`, `2027-03-${day + 1} 00:00:00`]);
  });
  fc.assert(property, { seed: 17 });
});

describe('a series', () => {
  const series = createEvent('DTSTART:20270302T180000Z', 'RRULE:FREQ=WEEKLY;COUNT=3');

  test('keeps the key of a moved occurrence, also if that leaves the window', () => {
    const { key } = parseDocument(createCalendar(series)).items[1];
    const override = [
      'UID:talk',
      'RECURRENCE-ID;TZID=Europe/Berlin:20270309T190000',
      'DTSTART:20270901T100000Z',
    ];
    const document = createCalendar(override, series);
    expect(listPeriods(document)).toEqual(['03-02T18:00', '03-16T18:00']);
    expect(parseDocument(document, { knownKeys: new Set([key]) }).items[2]).toMatchObject({
      key,
      title: 'Talk',
      eventStart: '2027-09-01T10:00:00.000Z',
    });
  });

  test('moves all later occurrences with RANGE=THISANDFUTURE', () => {
    const override = createEvent(
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T180000Z',
      'DTSTART:20270310T090000Z',
    );
    expect(listPeriods(createCalendar(series, override))).toEqual([
      '03-02T18:00',
      '03-10T09:00',
      '03-17T09:00',
    ]);
  });

  test('can have one cancelled and one private occurrence', () => {
    const document = createCalendar(
      series,
      createEvent('RECURRENCE-ID:20270309T180000Z', 'STATUS:CANCELLED'),
      createEvent('RECURRENCE-ID:20270316T180000Z', 'CLASS:CONFIDENTIAL'),
    );
    expect(parseDocument(document)).toMatchObject({
      items: [{ isCancelled: false }, { isCancelled: true }],
      skipped: [{ title: null, reason: 'event is private or confidential' }],
    });
  });

  test('is read from its highest SEQUENCE', () => {
    const document = createCalendar(createEvent('DTSTART:20270305T100000Z', 'SEQUENCE:2'), series);
    expect(parseDocument(document)).toMatchObject({
      items: [{ eventStart: '2027-03-05T10:00:00.000Z' }],
      skipped: [{ reason: 'a later VEVENT has the same UID' }],
    });
  });
});

const ALL_MINUTES = Array.from({ length: 60 }, (_, index) => index).join();

test.each([
  ['RRULE:FREQ=SECONDLY', 'FREQ of HOURLY or longer'],
  ['RRULE:FREQ=HOURLY', 'must be at most 500'],
  [`RRULE:FREQ=HOURLY;BYMINUTE=${ALL_MINUTES};BYSECOND=${ALL_MINUTES}`, 'RRULE'],
  ['RRULE:FREQ=FORTNIGHTLY', 'Invalid FREQ'],
  ['DTEND:20270231T100000Z', 'DTEND must be an existing date or time'],
  ['DTEND:20270301T100000Z', 'DTEND must not be before the start'],
  ['DTEND:99991231T100000Z', 'duration in days must be at most'],
  ['DTEND;TZID=Campus:20270311T100000', 'TZID must be a known or defined time zone'],
  ['an unescaped second line', 'line 4 of the VEVENT'],
  ['\u200bCLASS:PRIVATE', 'line 4 of the VEVENT'],
  ['CLASS:PRIVATE', 'private'],
])('skips only the event with invalid line %#', (line, expectedReason) => {
  const start = 'DTSTART:20270310T100000Z';
  expect(
    parseDocument(createCalendar(createEvent(start, line), ['SUMMARY:Valid', start])),
  ).toMatchObject({
    items: [{ title: 'Valid' }],
    skipped: [{ reason: expect.stringContaining(expectedReason) }],
  });
});

describe('a document', () => {
  const document = createCalendar([
    'DTSTART:20270310T100000Z',
    'SUMMARY;LANGUAGE=en:Café\\, cake\\; chat',
    'BEGIN:VALARM',
    'DESCRIPTION:Reminder',
    'END:VALARM',
    'DESCRIPTION:<b>Free</b>\\nBook <a href="https://exam',
    ' ple.edu/book">here</a>',
    'LOCATION:Great Hall\\nMain Street',
    'ATTENDEE;CN="Unclosed:mailto:ada@example.edu',
    'URL:/events/1',
    'ATTACH:https://example.edu/programme',
    'ATTACH;FMTTYPE=image/webp:https://example.edu/poster',
  ]);

  test.each([
    ['CRLF', document],
    ['LF', document.replaceAll('\r\n', '\n')],
    ['empty lines', `\ufeff\n${document.replaceAll('\r\n', '\r\r\n\n')}`],
    ['padded lines', document.replaceAll('\r\n', ' \r\n')],
    ['no-break spaces', document.replace('Great Hall', 'Great\u00a0Hall')],
    ['lower-case names', document.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a fold within a character', Buffer.from(document.replace('é', '\xc3\r\n \xa9'), 'latin1')],
  ])('with %s is read', (_name, content) => {
    expect(parseDocument(content).items).toMatchObject([
      {
        title: 'Café, cake; chat',
        body: 'Free\nBook here (https://example.edu/book)',
        eventLocation: 'Great Hall, Main Street',
        url: 'https://news.example.edu/events/1',
        images: [{ url: 'https://example.edu/poster' }],
      },
    ]);
  });

  test('that is cut off at any position is rejected', () => {
    for (let length = 1; length < document.trim().length; length++) {
      expect(() => parseDocument(document.slice(0, length))).toThrow('cut off');
    }
  });

  test('needs the community zone', () => {
    expect(() => parseDocument(document, { timeZone: undefined })).toThrow('COMMUNITY_TIME_ZONE');
  });
});
