import { expect, getButton, test } from './support';
import {
  createPostWithReader,
  downloadCalendarLines,
  getPostDetail,
  openPostDetail,
} from './support/post-detail';

const PUBLIC_URL = 'https://news.example.edu';

test.use({
  serverEnvironment: { PUBLIC_URL },
  permissions: ['clipboard-read', 'clipboard-write'],
  timezoneId: 'Europe/Berlin',
});

test('shares the title with a link that opens the post', async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  await getButton(detail, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await expect(getButton(detail, 'Add to calendar')).toBeHidden();

  const [title, link] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect([title, link]).toEqual([post.title, `${PUBLIC_URL}/p/${post.id}`]);
  await page.goto(new URL(link).pathname);
  await expect(getPostDetail(page).getByRole('heading')).toHaveText(post.title);
});

test("shows an event in the reader's zone and adds it to the calendar", async ({
  backend,
  openApp,
}) => {
  const { post, reader } = await createPostWithReader(backend, {
    body: 'Three bands; one evening.\nEND:VEVENT',
    category: 'event',
    eventStart: '2040-01-13T18:30:00Z',
    eventEnd: '2040-01-13T22:00:00Z',
    eventLocation: 'Union Hall',
  });
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  await expect(detail.getByText(/Fri 13 Jan 2040, 19:30 – 23:00/)).toBeVisible();
  await expect(detail.getByText('Union Hall')).toBeVisible();

  expect(await downloadCalendarLines(page)).toEqual(
    expect.arrayContaining([
      'SUMMARY:Winter jazz night',
      'DTSTART:20400113T183000Z',
      'DTEND:20400113T220000Z',
      'LOCATION:Union Hall',
      String.raw`DESCRIPTION:Three bands\; one evening.\nEND:VEVENT\n\n${PUBLIC_URL}/p/${post.id}`,
    ]),
  );
});

test('an event without an end or a location becomes a one-hour entry', async ({
  backend,
  openApp,
}) => {
  const { post, reader } = await createPostWithReader(backend, {
    category: 'event',
    eventStart: '2040-01-13T18:30:00Z',
  });
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);

  const lines = await downloadCalendarLines(page);
  expect(lines).toContain('DTEND:20400113T193000Z');
  expect(lines).not.toContainEqual(expect.stringMatching(/^LOCATION/));
  await expect(detail.getByText('Where')).toBeHidden();
});
