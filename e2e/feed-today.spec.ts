import { addHours } from 'date-fns';

import { expect, expectPostDetail, getPostRow, getPostRows, openTab, test } from './support';

test.use({ timezoneId: 'Asia/Tokyo' });

test("Today lists the events of the reader's day by start time, however old the post", async ({
  backend,
  openApp,
  page,
}) => {
  const midnight = new Date('2099-03-10T00:00+09:00');
  const member = await backend.createMember();
  const events = [
    { title: 'Breakfast tomorrow', startHour: 31, endHour: 32, ageHours: 1 },
    { title: 'Jazz night', startHour: 19.5, endHour: 23, ageHours: 2 },
    { title: 'Sunrise yoga', startHour: 5, endHour: 6, ageHours: 3 },
    { title: 'Charity relay', startHour: -12, endHour: 12, ageHours: 4 },
    { title: 'Careers fair', startHour: 10, endHour: 16, ageHours: 21 * 24 },
  ];
  for (const { startHour, endHour, ...fields } of events) {
    const [eventStart, eventEnd] = [startHour, endHour].map((hour) => addHours(midnight, hour));
    await backend.createPost(member, { ...fields, category: 'event', eventStart, eventEnd });
  }
  await page.clock.setSystemTime(addHours(midnight, 8));
  await openApp(member);
  await openTab(page, 'Events');

  const cards = page.getByTestId('today-events').getByRole('button');
  await expect(cards).toHaveText([
    'On now, until 12:00Charity relay',
    '10:00Careers fair',
    '19:30Jazz night',
  ]);
  await expect(getPostRows(page, 'event').first()).toContainText('Breakfast tomorrow');
  await expect(getPostRow(page, 'Jazz night')).toContainText('Tue 10 Mar, 19:30');

  await cards.nth(1).click();
  await expectPostDetail(page, 'Careers fair');
});
