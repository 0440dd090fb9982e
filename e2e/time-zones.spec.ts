import { expect, getButton, getPostRow, goBack, openTab, test } from './support';
import { createEvent, expectAgendaRows, openAgenda } from './support/agenda';
import { downloadCalendarLines, getPostDetail, openPostDetail } from './support/post-detail';
import { publishDraft, TITLE, writeDraft } from './support/post-form';

test.use({ serverEnvironment: { COMMUNITY_TIME_ZONE: 'Europe/London' } });

test('an author abroad is told the campus time, and a reader on campus is not', async ({
  backend,
  openAppOnNewDevice,
}) => {
  const member = await backend.createMember();
  const page = await openAppOnNewDevice(member, { timezoneId: 'America/New_York' });
  await writeDraft(page, 'Event');
  await page.getByLabel('Starts', { exact: true }).fill('2040-07-13T19:00');
  await expect(page.getByText('time zone, America/New York (GMT-4).')).toBeVisible();
  await expect(page.getByText("That's Sat 14 Jul 2040, 00:00 on campus.")).toBeVisible();
  await expect(page.getByText('counts as on for 24 hours')).toBeVisible();
  await page.getByLabel('Ends', { exact: true }).fill('2040-07-13T21:00');
  await expect(page.getByText('counts as on for 24 hours')).toBeHidden();
  await publishDraft(page);
  await expect(getPostDetail(page)).toContainText('Fri 13 Jul 2040, 19:00 – 21:00');
  await expect(getPostDetail(page)).toContainText('Sat 14 Jul 2040, 00:00 – 02:00 on campus');

  const campusPage = await openAppOnNewDevice(member, { timezoneId: 'Europe/Lisbon' });
  const detail = await openPostDetail(campusPage, TITLE);
  await expect(detail).toContainText('Sat 14 Jul 2040, 00:00 – 02:00');
  await expect(detail).not.toContainText('on campus');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`an all-day event keeps its dates in ${timezoneId}`, async ({
    backend,
    openAppOnNewDevice,
  }) => {
    const member = await backend.createMember();
    await createEvent(
      backend,
      member,
      'Open days',
      '2040-07-13T00:00+01:00',
      '2040-07-15T00:00+01:00',
      { isAllDay: true },
    );
    const page = await openAppOnNewDevice(member, { timezoneId });
    await openTab(page, 'Events');
    const expectedDates = 'Fri 13 Jul 2040 – Sat 14 Jul 2040';
    await expect(getPostRow(page, 'Open days')).toContainText(expectedDates);
    await expect(await openPostDetail(page, 'Open days')).toContainText(expectedDates);
    expect(await downloadCalendarLines(page)).toEqual(
      expect.arrayContaining(['DTSTART;VALUE=DATE:20400713', 'DTEND;VALUE=DATE:20400715']),
    );

    await goBack(page);
    await openAgenda(page);
    await getButton(page, 'Also on: Open days').click();
    await expectAgendaRows(page, [
      'FRI 13 JUL 2040',
      'All day Sat Open days',
      'SAT 14 JUL 2040',
      'Also on: Open days',
      'All day Open days',
    ]);
  });
}
