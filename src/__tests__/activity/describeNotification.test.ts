import { addMinutes } from 'date-fns';

import { describeNotification } from '../../components/activity/describeNotification';

const start = new Date(2030, 0, 12, 19, 30);
const event = {
  eventStart: start.toISOString(),
  eventEnd: null,
  eventLocation: 'Great Hall',
  isAllDay: false,
};

const describeAt = (content, offsetMinutes = -60) =>
  describeNotification(content, {
    nowMs: addMinutes(start, offsetMinutes).getTime(),
    timeZone: null,
  });

test.each([
  [-60, 'Starts in an hour'],
  [-20, 'Starts in 20 minutes'],
  [-1, 'Starts in a minute'],
  [0, 'On now'],
  [25 * 60, 'Reminder'],
])('%i minutes from the start, a reminder reads "%s"', (offsetMinutes, title) => {
  expect(describeAt({ kind: 'event_reminder', event }, offsetMinutes)).toMatchObject({ title });
});

test.each([
  [null, 'Great Hall', 'New place: Great Hall', ''],
  ['Union Hall', null, 'New place: not given', 'was Union Hall'],
])('a change of place from %s to %s', (previousLocation, eventLocation, title, detail) => {
  const content = {
    kind: 'event_changed',
    event: { ...event, eventLocation },
    previousEvent: { ...event, eventLocation: previousLocation },
  };
  expect(describeAt(content)).toMatchObject({ title, details: [detail] });
});

test('a kind that a newer server has added has no description', () => {
  expect(describeAt({ kind: 'unknown_kind' })).toBeNull();
});
