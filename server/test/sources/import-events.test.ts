import { expect, test } from 'vitest';

import { deletePostAsOperator } from '../../src/admin/commands';
import { createMember, insertPost } from '../support/factories';
import { insertAttendances, listActivity } from '../support/notifications';
import { sendValidRequest } from '../support/requests';
import { createCalendar } from './documents';
import { createEvent, formatCalendarTime, getTime, setUpSources } from './support';

const context = setUpSources();
const OTHER_EVENT = createEvent('Workshop', 100);

/** Adds an attendee to the first event. Returns a function that lists their notification kinds. */
async function attendFirstEvent(source) {
  const { testServer } = context;
  const member = await createMember(testServer);
  const [post] = await source.listPosts();
  await insertAttendances(testServer, post, [member]);
  return async () => (await listActivity(testServer, member)).map(({ kind }) => kind);
}

test.each([
  ['a first import', [], true],
  ['a first import with CREATED set to now', [`CREATED:${formatCalendarTime(0)}`], true],
  ['a later import', [], false],
])(
  "after %s of 300 events, a member's post of an hour ago is on Home's first page",
  async (_name, lines, isFirstImport) => {
    const { testServer } = context;
    await testServer.database.deleteFrom('posts').execute();
    const member = await createMember(testServer);
    const post = await insertPost(testServer, member, { createdAt: getTime(-1) });
    const events = Array.from({ length: 300 }, (_, index) =>
      createEvent(`Event ${index}`, 1 + index * 4.75, ...lines),
    );

    const source = await context.addTestSource(createCalendar(...(isFirstImport ? events : [])));
    await source.syncDocument(createCalendar(...events));

    expect(await source.listPosts()).toHaveLength(300);
    const { items } = await sendValidRequest(testServer, member, 'GET', '/posts?feed=home');
    expect(items.map(({ id }) => id)).toContain(post.id);
  },
);

test('events are dated by CREATED or their start at first, and later by their arrival', async () => {
  const events = [
    createEvent('Created', 48, `CREATED:${formatCalendarTime(-5)}`),
    createEvent('Undated', 48),
    createEvent('Cancelled', 48, 'STATUS:CANCELLED'),
    createEvent('Distant', 61 * 24),
  ];
  const source = await context.addTestSource(createCalendar(...events));
  await source.syncDocument(
    createCalendar(...events, createEvent('Later', 48, `CREATED:${formatCalendarTime(-500)}`)),
  );

  expect(await source.listPosts()).toMatchObject([
    { title: 'Created', category: 'event', eventStart: getTime(48), createdAt: getTime(-5) },
    { title: 'Later', createdAt: expect.toSatisfy((time) => time >= getTime(0)) },
    { title: 'Undated', createdAt: getTime(48 - 60 * 24) },
  ]);
  const { rows } = await context.testServer.services.pool.query(
    `select from pgboss.job where name = 'announce-event'`,
  );
  expect(rows).toEqual([]);
});

test('an occurrence becomes a post 7 days ahead, also while the calendar is unchanged', async () => {
  const source = await context.addTestSource(
    createCalendar(createEvent('Choir', 24, 'RRULE:FREQ=WEEKLY')),
  );
  expect(await source.listPosts()).toMatchObject([{ createdAt: getTime(-6 * 24) }]);

  await source.syncAtTime(getTime(25));

  expect(context.site.log.at(-1).status).toBe(304);
  expect(await source.listPosts()).toMatchObject([
    { eventStart: getTime(24), isCancelled: false },
    { eventStart: getTime(8 * 24), createdAt: getTime(24) },
  ]);
});

test('of many occurrences that become due together, ten are dated as new', async () => {
  const events = Array.from({ length: 30 }, (_, index) =>
    createEvent(`Lecture ${index}`, 7 * 24, 'RRULE:FREQ=WEEKLY'),
  );
  const source = await context.addTestSource(createCalendar(...events));
  const postedTimes = (await source.listPosts()).map(({ createdAt }) => createdAt);
  expect(postedTimes.sort((first, second) => second - first)).toEqual([
    ...Array(10).fill(getTime(0)),
    ...Array(20).fill(getTime(-24)),
  ]);
});

test('an all-day event is stored as one', async () => {
  const date = formatCalendarTime(72).slice(0, 8);
  const source = await context.addTestSource(createCalendar(['SUMMARY:Fair', `DTSTART:${date}`]));
  const [{ isAllDay, eventStart }] = await source.listPosts();
  expect([isAllDay, eventStart.toLocaleTimeString('sv', { timeZone: 'Europe/Berlin' })]).toEqual([
    true,
    '00:00:00',
  ]);
});

test.each([
  ['an event', [createEvent('Talk', 48)], [createEvent('Talk', 50)], 50],
  ['an event, out of the window,', [createEvent('Talk', 48)], [createEvent('Talk', 2000)], 2000],
  [
    'an occurrence',
    [createEvent('Talk', 48, 'RRULE:FREQ=WEEKLY')],
    [
      createEvent('Talk', 48, 'RRULE:FREQ=WEEKLY'),
      createEvent('Talk', 200, `RECURRENCE-ID:${formatCalendarTime(48)}`),
    ],
    200,
  ],
  [
    'a whole series',
    [createEvent('Talk', 48, 'RRULE:FREQ=WEEKLY')],
    [createEvent('Talk', 49, 'RRULE:FREQ=WEEKLY')],
    49,
  ],
])(
  'moving %s updates its post and tells those going once',
  async (_name, events, movedEvents, expectedHours) => {
    const source = await context.addTestSource(createCalendar(...events));
    const listNotificationKinds = await attendFirstEvent(source);

    await source.syncDocument(createCalendar(...movedEvents));
    await source.syncDocument();

    expect(await source.listPosts()).toMatchObject([
      { eventStart: getTime(expectedHours), attendeeCount: 1, isCancelled: false },
    ]);
    expect(await listNotificationKinds()).toEqual(['event_changed']);
  },
);

test('a deleted occurrence does not return when its series gets another time', async () => {
  const createSeries = (hours) => createCalendar(createEvent('Talk', hours, 'RRULE:FREQ=WEEKLY'));
  const source = await context.addTestSource(createSeries(48));
  const [{ id }] = await source.listPosts();
  await deletePostAsOperator(context.testServer.services, id);

  await source.syncDocument(createSeries(49));
  await source.syncAtTime(getTime(48.5));
  expect(await source.listPosts()).toMatchObject([{ id, status: 'deleted' }]);

  await source.syncAtTime(getTime(50));
  expect(await source.listPosts()).toMatchObject([{ id }, { eventStart: getTime(49 + 7 * 24) }]);
});

test('STATUS:CANCELLED cancels at once and tells those going', async () => {
  const source = await context.addTestSource(
    createCalendar(createEvent('Talk', 48, 'LOCATION:Hall')),
  );
  const listNotificationKinds = await attendFirstEvent(source);
  await source.syncDocument(createCalendar(createEvent('Talk', 48, 'STATUS:CANCELLED')));
  expect(await source.listPosts()).toMatchObject([{ isCancelled: true }]);
  expect(await listNotificationKinds()).toEqual(['event_cancelled']);
});

test('an event is cancelled once two good responses in a row lack it, until it returns', async () => {
  const fullDocument = createCalendar(createEvent('Talk', 48), OTHER_EVENT);
  const source = await context.addTestSource(fullDocument);
  const listNotificationKinds = await attendFirstEvent(source);
  async function getCancellationAfterSync(document) {
    await source.syncDocument(document);
    return (await source.listPosts())[0].isCancelled;
  }

  for (const document of [
    createCalendar(OTHER_EVENT),
    fullDocument,
    createCalendar(OTHER_EVENT),
    '',
  ]) {
    expect(await getCancellationAfterSync(document)).toBe(false);
  }
  expect(await getCancellationAfterSync(createCalendar(OTHER_EVENT))).toBe(true);
  expect(await listNotificationKinds()).toEqual(['event_cancelled']);
  expect(await getCancellationAfterSync(fullDocument)).toBe(false);
});

test('an event that has started, or has become unreadable, is not cancelled', async () => {
  const source = await context.addTestSource(
    createCalendar(createEvent('Started', -1, 'DURATION:PT9H'), createEvent('Talk', 48)),
  );
  const posts = await source.listPosts();
  await source.syncDocument(createCalendar(createEvent('Talk', 48, 'DTEND:soon')));
  const { summary } = await source.syncDocument();
  expect(summary.skipped).toMatchObject([
    { title: 'Talk', reason: expect.stringContaining('DTEND') },
  ]);
  expect(await source.listPosts()).toEqual(posts);
});

test('a calendar may become empty when its only event is called off', async () => {
  const source = await context.addTestSource(createCalendar(OTHER_EVENT));
  await source.syncDocument(createCalendar());
  await source.syncDocument();
  expect(await source.listPosts()).toMatchObject([{ isCancelled: true }]);
});

test('an event that becomes private is deleted', async () => {
  const source = await context.addTestSource(createCalendar(createEvent('Hearing', 48)));
  await source.syncDocument(createCalendar(createEvent('Hearing', 48, 'CLASS:PRIVATE')));
  expect(await source.listPosts()).toMatchObject([{ status: 'deleted', title: '' }]);
});
