import {
  expect,
  expectPostDetail,
  getButton,
  getField,
  getPostRow,
  goBack,
  goOffline,
  test,
} from './support';
import { expectAccessiblePage } from './support/accessibility';
import { createPosts, waitForSavedList } from './support/lists';
import { dropNextRequest, dropNextResponse } from './support/lost-responses';
import { returnToApp } from './support/polling';
import { chooseMenuAction, createPostWithReader, openPostDetail } from './support/post-detail';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const TITLE = 'North campus is closed until 14:00';
const getNotice = (page) => page.getByTestId('campus-notice');

async function publishNotice(backend, { id: postId }) {
  const moderator = await backend.createModerator();
  await backend.sendRequest(moderator, 'PUT', '/moderation/notice', { postId, durationHours: 2 });
}

test('a notice reaches an open app, and leaves it when taken down', async ({
  backend,
  page: readerPage,
  openApp,
  openAppOnNewDevice,
}) => {
  const { reader } = await createPostWithReader(backend, { title: TITLE });
  await readerPage.clock.install();
  await openApp(reader);
  await expect(getPostRow(readerPage, TITLE)).toBeVisible();

  const page = await openAppOnNewDevice(await backend.createModerator());
  await openPostDetail(page, TITLE);
  await chooseMenuAction(page, 'Campus notice');
  await page.getByRole('switch', { name: 'Notify everyone' }).click();
  await expectAccessiblePage(getButton(page, 'Put up notice'));
  await getButton(page, 'Put up notice').click();
  const confirmation = page.getByRole('dialog', { name: 'Notify 3 members?' });
  await getButton(confirmation, 'Put up and notify').click();
  await expect(confirmation).toBeHidden();

  await expect(async () => {
    await readerPage.clock.fastForward('01:00');
    await expect(getButton(readerPage, 'Activity, 1 unread')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expectAccessiblePage(getNotice(readerPage).getByText(TITLE));

  await chooseMenuAction(page, 'Campus notice');
  await page.getByRole('switch', { name: 'Notify everyone' }).click();
  await getButton(page, 'Update notice').click();
  await getButton(
    page.getByRole('dialog', { name: 'Everyone was already notified' }),
    'Cancel',
  ).click();
  await getButton(page, 'Take down notice').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await readerPage.clock.fastForward('01:00');
  await expect(getNotice(readerPage)).toBeHidden();
});

test('a dismissal persists across a restart, and does not apply to the next notice', async ({
  backend,
  openApp,
}) => {
  const { author, post, reader } = await createPostWithReader(backend, { title: TITLE });
  const otherPost = await backend.createPost(author, { title: 'North campus has reopened' });
  await publishNotice(backend, post);
  const page = await openApp(reader);
  await expect(getNotice(page)).toContainText(TITLE);
  await getButton(page, 'Dismiss notice').click();
  await expect(getNotice(page)).toBeHidden();

  await page.reload();
  await expect(getPostRow(page, TITLE)).toBeVisible();
  await expect(getNotice(page)).toBeHidden();

  await publishNotice(backend, otherPost);
  await page.reload();
  await expect(getNotice(page)).toContainText(otherPost.title);
});

test('a notice that no feed has loaded opens offline, and expires there', async ({
  backend,
  page,
  openApp,
}) => {
  const { author, post, reader } = await createPostWithReader(backend, {
    title: TITLE,
    ageHours: 2000,
  });
  await createPosts(backend, author, 70);
  await publishNotice(backend, post);
  await page.clock.install();
  await openApp(reader);
  await waitForSavedList(page, 'notice', 1);
  await goOffline(page);
  await page.reload();

  await getNotice(page).getByText(TITLE).click();
  await expectPostDetail(page, TITLE);
  await goBack(page);
  await expect(getNotice(page)).toBeVisible();
  await page.clock.fastForward('02:02:00');
  await expect(getNotice(page)).toBeHidden();
});

test('a notice whose response is lost is confirmed, and one that never arrived is not', async ({
  backend,
  openApp,
}) => {
  const { post } = await createPostWithReader(backend, { title: TITLE });
  const page = await openApp(await backend.createModerator(), `/p/${post.id}`);
  await chooseMenuAction(page, 'Campus notice');
  await page.getByRole('switch', { name: 'Notify everyone' }).click();
  await getButton(page, 'Put up notice').click();
  await dropNextRequest(page, 'PUT /moderation/notice');
  await getButton(page, 'Put up and notify').click();
  await expect(page.getByRole('dialog', { name: /^Notify/ })).toContainText('No connection');

  await dropNextResponse(page, 'PUT /moderation/notice');
  await getButton(page, 'Put up and notify').click();
  await expect(page.getByText(`“${TITLE}” is the campus notice`).last()).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await chooseMenuAction(page, 'Campus notice');
  await dropNextResponse(page, 'DELETE /moderation/notice');
  await getButton(page, 'Take down notice').click();
  await expect(page.getByText('is no longer the campus notice').last()).toBeVisible();
});

test('an author who is not verified is warned that an edit takes the notice down', async ({
  backend,
  openApp,
}) => {
  const { author, post } = await createPostWithReader(backend, { title: TITLE });
  await publishNotice(backend, post);
  const page = await openApp(author);
  await getNotice(page).getByText(TITLE).click();
  await getButton(page, 'Edit').click();
  await expectAccessiblePage(page.getByText('Saving a change takes the notice down'));

  await getField(page, 'Title').fill('North campus is closed all day');
  await getButton(page, 'Save').click();
  await expectPostDetail(page, 'North campus is closed all day');
  await goBack(page);
  await returnToApp(page);
  await expect(getNotice(page)).toHaveCount(0);
});
