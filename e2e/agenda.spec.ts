import { addHours } from 'date-fns';

import {
  expect,
  expectPostDetail,
  getButton,
  getPostRow,
  getPostRows,
  goBack,
  goOffline,
  goOnline,
  openTab,
  test,
} from './support';
import {
  createEvent,
  expectAgendaRows,
  getAgendaEvent,
  getAgendaLine,
  getDayButton,
  openAgenda,
} from './support/agenda';
import { scrollList, waitForSavedList } from './support/lists';

// The clocks go back on Sunday 25 October 2099, which has 25 hours.
test.use({ timezoneId: 'Europe/Berlin' });
const friday = new Date('2099-10-23T00:00+02:00');

test.beforeEach(({ page }) => page.clock.install({ time: addHours(friday, 8) }));

async function createWeekend(backend) {
  const member = await backend.createMember();
  const createHourlyEvent = (title, startHour, endHour, columns = {}) =>
    createEvent(
      backend,
      member,
      title,
      addHours(friday, startHour),
      addHours(friday, endHour),
      columns,
    );
  await createHourlyEvent('Sunrise yoga', 5, 6);
  await createHourlyEvent('Charity relay', -12, 12);
  await createHourlyEvent('Careers fair', 10, 16, { ageHours: 21 * 24 });
  const jazzNight = await createHourlyEvent('Jazz night', 19.5, 23, {
    eventLocation: 'Great Hall',
  });
  await createHourlyEvent('Late film', 72.5, 73);
  await createHourlyEvent('Hackathon', 34, 59);
  await backend.sendRequest(member, 'PUT', `/posts/${jazzNight.id}/attendance`);
  return member;
}

const weekendRows = [
  '10:00 Sun Hackathon',
  'SUN 25 OCT',
  '23:30 00:00 Late film',
  'Also on: Hackathon',
];

test("lists events by the reader's days and by start, however old the post", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createWeekend(backend));
  await expect(getAgendaLine(page)).toHaveText(/19:30 Jazz night.?and 2 more today/);
  await openTab(page, 'Events');
  await expect(getAgendaLine(page)).toHaveText(/Agenda.?· 3 today, 5 this week/);
  await expect(getPostRows(page, 'event').first()).toContainText('Tomorrow, 10:00');
  await expect(getPostRow(page, 'Jazz night')).toContainText('Today, 19:30');

  await openAgenda(page);
  await getButton(page, 'Also on today: Charity relay').click();
  const jazzRow = '19:30 23:00 Jazz night Going Great Hall · 1 going';
  await expectAgendaRows(page, [
    'TODAY · FRI 23 OCT',
    '10:00 16:00 Careers fair',
    jazzRow,
    'Also on today: Charity relay',
    'Until 12:00 Charity relay',
    'TOMORROW · SAT 24 OCT',
    ...weekendRows,
  ]);
  await expect(getDayButton(page, 'Mon 26 Oct')).toBeDisabled();

  await page.getByRole('radio', { name: 'Going' }).click();
  await expectAgendaRows(page, ['TODAY · FRI 23 OCT', jazzRow]);
  await getAgendaEvent(page, 'Jazz night').click();
  await getButton(page, 'Going').click();
  await goBack(page);
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('follows the clock over midnight and a clock change, offline and after a restart', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await createWeekend(backend));
  await waitForSavedList(page, 'going', 1);
  await expect(getAgendaLine(page)).toContainText('Jazz night');
  await page.clock.runFor(1000);
  await goOffline(page);
  await page.reload();
  await openAgenda(page);
  await expect(getDayButton(page, 'Fri 23 Oct')).toBeChecked();

  await page.clock.fastForward('16:00:00');
  await expectAgendaRows(page, [
    'TODAY · SAT 24 OCT',
    ...weekendRows.with(1, 'TOMORROW · SUN 25 OCT'),
  ]);
  await expect(getDayButton(page, 'Sat 24 Oct')).toBeChecked();
  await expect(getDayButton(page, 'Fri 23 Oct')).toBeHidden();

  await page.clock.fastForward('48:00:00');
  await expectAgendaRows(page, ['TODAY · SUN 25 OCT', '23:30 00:00 Late film']);
  await getAgendaEvent(page, 'Late film').click();
  await expectPostDetail(page, 'Late film');
});

test('the day strip jumps, follows the scroll, and pages as far as there are events', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      createEvent(backend, member, `Event ${index}`, addHours(friday, 24 + 3 * index)),
    ),
  );
  await createEvent(backend, member, 'Centenary ball', '2102-06-03T20:00+02:00');
  const page = await openApp(member);
  await openTab(page, 'Events');
  await expect(getAgendaLine(page)).toContainText('49 this week');
  await openAgenda(page);

  await getDayButton(page, 'Wed 28 Oct').click();
  await expect(getAgendaEvent(page, 'Event 33')).toBeInViewport();
  await expect(getDayButton(page, 'Wed 28 Oct')).toBeChecked();
  await scrollList(page, 'agenda', -100);
  await expect(getDayButton(page, 'Tue 27 Oct')).toBeChecked();

  const lastDay = getDayButton(page, 'Sat 3 Jun 2102');
  await expect(async () => {
    await page.getByTestId('day-strip').evaluate((strip) => strip.scrollBy({ left: 400 }));
    await expect(lastDay).toBeInViewport({ timeout: 200 });
  }).toPass();
  await lastDay.click();
  await expect(getAgendaEvent(page, 'Centenary ball')).toBeInViewport();
  await expect(lastDay).toBeChecked();
});

test('a week of several pages reads offline, and keeps its position on reconnection', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      createEvent(backend, member, `Event ${index}`, addHours(friday, 1 + index)),
    ),
  );
  const page = await openApp(member);
  await waitForSavedList(page, 'agenda', 120);
  await goOffline(page);
  await page.reload();
  await openAgenda(page);
  await getDayButton(page, 'Tue 27 Oct').click();
  const heading = page.getByRole('heading', { name: 'Tue 27 Oct' });
  await expect(heading).toBeInViewport();

  await Promise.all([page.waitForResponse(/\/events\?.*cursor/), goOnline(page)]);
  await expect(heading).toBeInViewport();
  await expect(getDayButton(page, 'Tue 27 Oct')).toBeChecked();
});
