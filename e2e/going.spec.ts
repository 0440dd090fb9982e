import { addMinutes } from 'date-fns';

import { expect, getButton, getPostRow, goBack, goOffline, test } from './support';
import { holdResponses } from './support/lists';
import { createPostWithReader, openPostDetail } from './support/post-detail';

const eventColumns = { category: 'event', eventStart: '2040-01-13T18:30Z' };

test('Going shows at once, ends on the last of several taps, and takes the exact count', async ({
  backend,
  openApp,
}) => {
  const { author, post, reader } = await createPostWithReader(backend, eventColumns);
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  const { handled, release } = await holdResponses(page, /attendance$/);

  await getButton(detail, "I'm going").click();
  await expect(detail.getByText(/^1 going/)).toBeVisible();
  await handled;
  await backend.sendRequest(author, 'PUT', `/posts/${post.id}/attendance`);
  await getButton(detail, 'Going').click();
  release();

  await expect
    .poll(async () => (await backend.sendRequest(reader, 'GET', `/posts/${post.id}`)).body)
    .toMatchObject({ attendeeCount: 1, isAttending: false });
  await getButton(detail, "I'm going").click();
  await expect(detail.getByText(/^2 going/)).toBeVisible();
  await expect(detail).not.toContainText('remind');
  await getButton(page, 'Turn on notifications').click();
  await expect(detail).toContainText("2 going · We'll remind you an hour before");
  await goBack(page);
  await expect(getPostRow(page, post.title).getByText('Going')).toBeVisible();
  await openPostDetail(page, post.title);
  await goOffline(page);
  await expect(getButton(detail, 'Going')).toBeDisabled();
});

test('no reminder is promised for an event that starts within the hour', async ({
  backend,
  openApp,
}) => {
  const eventStart = addMinutes(new Date(), 45);
  const { post, reader } = await createPostWithReader(backend, { ...eventColumns, eventStart });
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);

  await getButton(detail, "I'm going").click();
  const registration = page.waitForResponse('**/me/push-token');
  await getButton(page, 'Turn on notifications').click();
  await registration;

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(detail).toContainText('1 going · Nobody sees who is going');
});

test('Going on an event that was cancelled meanwhile is explained and shows the cancellation', async ({
  backend,
  openApp,
}) => {
  const { post, reader } = await createPostWithReader(backend, eventColumns);
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  await page.route(/attendance$/, async (route) => {
    await backend.database.updateTable('posts').set({ cancelledAt: new Date() }).execute();
    await route.continue();
  });

  await getButton(detail, "I'm going").click();

  await expect(page.getByText('This event has been cancelled.')).toBeVisible();
  await expect(getButton(detail, /going|calendar/i)).toHaveCount(0);
  await goBack(page);
  const row = getPostRow(page, post.title);
  await expect(row.getByText(/^(Cancelled|Upcoming|Going)$/)).toHaveText(['Cancelled']);
  await expect(row.getByText('Fri 13 Jan 2040')).toHaveCSS('text-decoration-line', 'line-through');
});
