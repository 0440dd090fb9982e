import { expect, expectPostTitles, goOffline, openPost, openProfile, test } from './support';
import { createPosts, scrollUntilText, waitForSavedList } from './support/lists';

test('a post bookmarked in detail reads offline without the list having been opened', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 2);
  const page = await openApp(member);
  await openPost(page, 'Story 2');
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await waitForSavedList(page, 'bookmarks', 1);

  await goOffline(page);
  await page.reload();
  await openProfile(page, 'Bookmarks');
  await expectPostTitles(page, 'bookmarks', ['Story 2']);
  await openPost(page, 'Story 2');
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeDisabled();
});

test('removing the last bookmark leaves the empty state', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const [post] = await createPosts(backend, member, 1);
  await backend.sendRequest(member, 'PUT', `/posts/${post.id}/bookmark`);
  const page = await openApp(member);
  await openProfile(page, 'Bookmarks');
  await openPost(page, 'Story 1');
  await page.getByRole('button', { name: 'Remove bookmark' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await page.getByRole('button', { name: 'Browse Home' }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Bookmarks and My Posts are paged', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  for (const post of (await createPosts(backend, member, 22)).reverse()) {
    await backend.sendRequest(member, 'PUT', `/posts/${post.id}/bookmark`);
  }
  const page = await openApp(member);

  await openProfile(page, 'Bookmarks');
  expect(await scrollUntilText(page, 'bookmarks', 'Story 22')).toHaveLength(22);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'My Posts' }).click();
  expect(await scrollUntilText(page, 'mine', 'Story 22')).toHaveLength(22);
});
