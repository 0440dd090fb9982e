import { addDays, addHours, subDays } from 'date-fns';

import { expect, getButton, getField, goBack, openTab, test } from './support';
import { chooseMenuAction, createPostWithReader, openPostDetail } from './support/post-detail';
import { listOwnPosts, publishDraft, TITLE, writeDraft } from './support/post-form';

const eventColumns = {
  title: 'Blitz chess',
  category: 'event',
  eventStart: '2040-03-20T19:00Z',
  eventEnd: '2040-03-20T22:00Z',
  eventLocation: 'Union café',
  image: 'chess',
  imageAltText: 'A chessboard',
};

test('Post again copies text and photo to the same local time after a clock change', async ({
  backend,
  openAppOnNewDevice,
}) => {
  const { author, post } = await createPostWithReader(backend, eventColumns);
  const page = await openAppOnNewDevice(author, { timezoneId: 'Europe/London' });
  await openPostDetail(page, post.title);

  await chooseMenuAction(page, 'Post again');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await publishDraft(page, post.title);

  const [copy, original] = await listOwnPosts(backend, author);
  const { title, body, eventLocation, imageAltText, imageWidth } = original;
  expect(copy).toMatchObject({
    ...{ title, body, eventLocation, imageAltText, imageWidth },
    eventStart: '2040-03-27T18:00:00.000Z',
    eventEnd: '2040-03-27T21:00:00.000Z',
  });
  await backend.sendRequest(author, 'DELETE', `/posts/${original.id}`);
  expect((await backend.sendRequest(author, 'GET', copy.imagePath)).status).toBe(200);
});

test('Post again asks before replacing a draft, and keeps it if the photo fails', async ({
  backend,
  openApp,
}) => {
  const eventStart = subDays(new Date(), 20);
  const columns = { ...eventColumns, eventStart, eventEnd: addDays(eventStart, 1) };
  const { author, post } = await createPostWithReader(backend, columns);
  const page = await openApp(author);
  await writeDraft(page);
  await openTab(page, 'Home');
  await openPostDetail(page, post.title);
  await chooseMenuAction(page, 'Post again');
  await getButton(page, 'Keep my draft').click();
  await page.route(
    `**${post.imagePath}`,
    async (route) => route.fulfill({ response: await route.fetch(), status: 500 }),
    { times: 1 },
  );
  await chooseMenuAction(page, 'Post again');
  await getButton(page, 'Replace draft').click();
  await expect(page.getByText("The event's photo couldn't be copied.")).toBeVisible();
  await goBack(page);
  await openTab(page, 'Submit');
  await expect(getField(page, 'Title')).toHaveValue(TITLE);

  await openTab(page, 'Home');
  await openPostDetail(page, post.title);
  await chooseMenuAction(page, 'Post again');
  await getButton(page, 'Replace draft').click();

  await expect(getField(page, 'Title')).toHaveValue(post.title);
  const expectedStart = addHours(eventStart, 3 * 7 * 24)
    .toISOString()
    .slice(0, 16);
  await expect(page.getByLabel('Starts', { exact: true })).toHaveValue(expectedStart);
});
