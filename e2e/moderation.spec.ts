import { expect, getButton, openProfile, test } from './support';
import {
  createSpamReports,
  fileReports,
  getQueueRows,
  openModerationQueue,
  selectQueueList,
} from './support/moderation';
import { createPostWithReader, getPostDetail, openPostDetail } from './support/post-detail';

async function createReportedPost(backend, reports = createSpamReports(1)) {
  const scenario = await createPostWithReader(backend);
  await fileReports(backend, scenario.post.id, reports);
  return { ...scenario, moderator: await backend.createModerator({ displayName: 'Mina Park' }) };
}

test('Hide on detail tells the author why, and Restore undoes it', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const { author, post, reader, moderator } = await createReportedPost(backend, []);
  const page = await openApp(moderator);
  const detail = await openPostDetail(page, post.title);
  await getButton(detail, 'Hide').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('No ticket resale');
  await getButton(page, 'Hide post').click();
  await expect(detail.getByText('Hidden by moderator')).toBeVisible();

  const authorPage = await openAppOnNewDevice(author);
  await openProfile(authorPage, 'My Posts');
  const authorDetail = await openPostDetail(authorPage, post.title);
  await expect(authorDetail.getByText('Hidden by moderator')).toBeVisible();
  await expect(authorDetail.getByText('Reason: No ticket resale')).toBeVisible();
  await expect(getButton(authorDetail, 'Restore')).toBeHidden();

  await getButton(detail, 'Restore').click();
  await expect(detail.getByText('Hidden by moderator')).toBeHidden();
  expect((await backend.sendRequest(reader, 'GET', `/posts/${post.id}`)).status).toBe(200);
});

test('the queue lists auto-hidden posts first, and logs each decision', async ({
  backend,
  openApp,
}) => {
  const { author, moderator } = await createReportedPost(backend, [
    ...createSpamReports(4),
    { reason: 'other', note: 'Posted three times this week.' },
  ]);
  const newerPost = await backend.createPost(author, { title: 'Lectures are cancelled' });
  await fileReports(backend, newerPost.id, [{ reason: 'false_info' }]);
  const page = await openApp(moderator);
  await openProfile(page);
  const profileRow = page.getByRole('button', { name: /^Moderation queue/ });
  await expect(profileRow).toContainText('2');
  await profileRow.click();

  const rows = getQueueRows(page);
  await expect(rows).toHaveText([
    /5 reports.*Hidden automatically.*Winter jazz night.*Spam 4.*Other 1.*Posted three times/,
    /1 report.*Lectures are cancelled.*False information 1/,
  ]);

  await getButton(rows.last(), 'Dismiss reports').click();
  await expect(rows).toHaveCount(1);
  await expect(page.getByText('Reports dismissed: Lectures are cancelled')).toBeVisible();
  await getButton(rows, 'Keep hidden').click();
  const sheet = page.getByRole('dialog', { name: 'Keep “Winter jazz night” hidden' });
  await getButton(sheet, 'Keep hidden').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await selectQueueList(page, 'Hidden');
  await expect(rows).toHaveText(/Hidden by moderator.*Winter jazz night/);
  await getButton(rows, 'Restore').click();
  await expect(page.getByText('No hidden posts')).toBeVisible();

  await selectQueueList(page, 'Log');
  await expect(rows).toHaveText([
    /Post restored.*Winter jazz night.*Jazz Society.*By Mina Park.*\d\d:\d\d/,
    /Post hidden.*Winter jazz night.*By Mina Park/,
    /Reports dismissed.*Lectures are cancelled.*By Mina Park/,
    /Post hidden automatically.*After 5 reports/,
  ]);
  await getButton(page, 'Back').click();
  await expect(profileRow).toHaveText('Moderation queue');
});

test('the reported text is retained after an edit and a deletion', async ({ backend, openApp }) => {
  const { author, post, moderator } = await createReportedPost(backend);
  await backend.sendRequest(moderator, 'POST', `/moderation/posts/${post.id}/hide`, {
    reason: 'No ticket resale',
  });
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'A harmless title' });
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await selectQueueList(page, 'Hidden');

  const row = getQueueRows(page);
  await expect(row).toHaveText(
    /Edited since hidden.*A harmless title.*as reported.*Winter jazz night/,
  );
  await getButton(row, 'Keep hidden').click();
  await expect(row).not.toContainText('Edited since hidden');
  await expect(row).toContainText('Reason: No ticket resale');

  await backend.sendRequest(author, 'DELETE', `/posts/${post.id}`);
  await getButton(row, 'Restore').click();
  await expect(page.getByText('This post has been deleted in the meantime.')).toBeVisible();
  await expect(page.getByText('No hidden posts')).toBeVisible();
  await selectQueueList(page, 'Deleted');
  await expect(row).toHaveText(/Deleted .*Jazz Society.*Winter jazz night/);
  await expect(row).toContainText(post.body);
  await selectQueueList(page, 'Log');
  await expect(row.first()).toHaveText(/Post hidden.*A harmless title \(deleted\)/);
});

test('long reports start collapsed, and a row opens its post', async ({ backend, openApp }) => {
  const reports = [1, 2, 3, 4].map((number) => ({ reason: 'other', note: `Note ${number}` }));
  const { post, moderator } = await createReportedPost(backend, reports);
  const page = await openApp(moderator);
  await openModerationQueue(page);

  await expect(page.getByText(/^Note \d$/)).toHaveCount(3);
  await getButton(page, 'Show everything reported').click();
  await expect(page.getByText(/^Note \d$/)).toHaveCount(4);
  await getQueueRows(page).getByText(post.title).click();
  await expect(getPostDetail(page)).toContainText(post.body);
});

test('a list loads its next page on scrolling', async ({ backend, openApp }) => {
  const moderator = await backend.createModerator();
  for (let number = 1; number <= 25; number++) {
    await backend.createPost(moderator, {
      title: `Hidden post ${number}`,
      status: 'hidden',
      hiddenAt: new Date(Date.now() - number * 60_000),
    });
  }
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await selectQueueList(page, 'Hidden');
  await getQueueRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Hidden post 25').isVisible()).toBe(true);
  }).toPass();
});

test('a moderator learns that another has hidden the post first', async ({ backend, openApp }) => {
  const { post, moderator } = await createReportedPost(backend);
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await getQueueRows(page).waitFor();
  const otherModerator = await backend.createModerator();
  await backend.sendRequest(otherModerator, 'POST', `/moderation/posts/${post.id}/hide`, {});

  await getButton(page, 'Dismiss reports').click();
  await expect(page.getByText('A moderator has already hidden this post.')).toBeVisible();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a revoked moderator is told so and loses the queue', async ({ backend, openApp }) => {
  const { moderator } = await createReportedPost(backend);
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await getButton(page, 'Hide').click();
  await backend.database.updateTable('users').set({ isModerator: false }).execute();

  await getButton(page, 'Hide post').click();
  await expect(page.getByText("You're no longer a moderator")).toBeVisible();
  await getButton(page, 'Back to Profile').click();
  await expect(getButton(page, 'My Posts')).toBeVisible();
  await expect(page.getByText('Moderation queue')).toBeHidden();
});
