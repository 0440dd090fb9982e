import { getEventState } from '@quadwire/contract';
import { addHours, format, startOfDay } from 'date-fns';
import fc from 'fast-check';

import { buildAgenda } from '../../utils/agendaDays';
import { summarizeToday, summarizeWeek } from '../../utils/agendaSummary';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

const midnight = new Date(2027, 0, 8);
const nowMs = addHours(midnight, 12).getTime();

/** Hours count from the start of today. */
function createEvent(title, startHour, durationHours = 1, fields = {}) {
  const formatHour = (hour) => addHours(midnight, hour).toISOString();
  const eventEnd = durationHours && formatHour(startHour + durationHours);
  return {
    id: title,
    title,
    eventStart: formatHour(startHour),
    eventEnd,
    isAllDay: false,
    ...fields,
  };
}

const createAgenda = (events, hasNextPage = false) =>
  buildAgenda(events, { nowMs, campusTimeZone: null, hasNextPage });

function describeDays({ days }) {
  const joinTitles = (events) => events.map(({ title }) => title).join();
  return days.map(
    ({ dayMs, events, continuingEvents }) =>
      `${format(dayMs, 'd MMM')}: ${joinTitles(events)} (${joinTitles(continuingEvents)})`,
  );
}

test('groups events by day, and lists those of an earlier day apart', () => {
  const events = [
    createEvent('Open mic', -4, null),
    createEvent('Ended', 9),
    createEvent('Jazz', 19.5, 4.5),
    createEvent('Lecture', 17, null),
    createEvent('Hackathon', 34, 24),
    createEvent('Cancelled', 35, 72, { isCancelled: true }),
  ];
  expect(describeDays(createAgenda(events))).toEqual([
    '8 Jan: Lecture,Jazz (Open mic)',
    '9 Jan: Hackathon,Cancelled ()',
    '10 Jan:  (Hackathon)',
  ]);
});

test('a long event opens one week of days, and appears on later days that have events', () => {
  const days = describeDays(
    createAgenda([createEvent('Show', -48, 4000), createEvent('Ball', 740)]),
  );
  expect(days).toHaveLength(8);
  expect(days.slice(-2)).toEqual(['14 Jan:  (Show)', '7 Feb: Ball (Show)']);
});

test('a further page only appends, and every current event is on its first remaining day', () => {
  const plans = fc.array(
    fc.tuple(fc.integer({ min: -100, max: 400 }), fc.constantFrom(null, 1, 24, 300)),
  );
  const checkAgenda = (eventPlans, pageSize) => {
    const events = eventPlans
      .sort(([hour], [otherHour]) => hour - otherHour)
      .map(([hour, durationHours], index) => createEvent(`${index}`, hour, durationHours))
      .filter((event) => getEventState(event, nowMs) !== 'past');
    const { days } = createAgenda(events);
    for (const event of events) {
      const day = days.find((item) => [...item.events, ...item.continuingEvents].includes(event));
      expect(day.dayMs).toBe(Math.max(+midnight, +startOfDay(event.eventStart)));
    }
    const completeDays = createAgenda(events.slice(0, pageSize), true).days.slice(0, -1);
    expect(days.slice(0, completeDays.length)).toEqual(completeDays);
  };
  fc.assert(fc.property(plans, fc.nat(10), checkAgenda), { seed: 2027 });
});

const relay = createEvent('Relay', -6, 24);
const lecture = createEvent('Lecture', 17.25);
const cancelledEvent = createEvent('Chess', 13, 1, { isCancelled: true, isAttending: true });

test.each([
  [
    [relay, lecture, createEvent('Jazz', 19.5, 1, { isAttending: true })],
    '19:30 Jazz',
    'and 2 more today',
  ],
  [[relay, cancelledEvent, lecture], '17:15 Lecture', 'and 1 more today'],
  [[relay, createEvent('Walk', 30)], 'On now: Relay', ''],
  [[lecture], '17:15 Lecture', 'today'],
])(
  "Home's line leads with the member's own event, then with the next (%#)",
  (events, lead, detail) => {
    expect(summarizeToday(createAgenda(events))).toEqual({ lead, detail });
  },
);

test('Home has no line if nothing is on today', () => {
  expect(summarizeToday(createAgenda([cancelledEvent, createEvent('Walk', 24)]))).toBeNull();
});

test.each([
  [
    [createEvent('Show', -6, 500), cancelledEvent, createEvent('Quiz', 167)],
    false,
    '· 1 today, 2 this week',
  ],
  [[lecture, createEvent('Walk', 30)], true, '· 1 today, 2+ this week'],
  [[createEvent('Walk', 30)], false, '· 1 this week'],
  [[createEvent('Ball', 168)], true, '· nothing this week'],
])(
  'the line on Events counts each event of seven days once (%#)',
  (events, hasNextPage, detail) => {
    expect(summarizeWeek(createAgenda(events, hasNextPage))).toEqual({ lead: 'Agenda', detail });
  },
);
