import {
  expect,
  expectPostTitles,
  getButton,
  getPostRow,
  goOffline,
  goOnline,
  openProfile,
  openTab,
  test,
} from './support';
import { createPosts, getLikeButton, scrollUntilText, waitForSavedList } from './support/lists';

test('after requests have hung, the banner clears and paging goes on in place', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 30);
  const page = await openApp(member);
  await waitForSavedList(page, 'home', 20);
  let isHanging = true;
  await page.route(`${backend.url}/**`, (route) => isHanging || route.continue());
  await page.reload();
  const banner = page.getByText("Couldn't refresh.");
  await expect(banner).toBeVisible({ timeout: 20_000 });
  await scrollUntilText(page, 'home', 'Story 18');

  isHanging = false;
  await expect(banner).toBeHidden({ timeout: 20_000 });
  await expect(getPostRow(page, 'Story 18')).toBeInViewport();
  await scrollUntilText(page, 'home', 'Story 30');
});

test('Retry keeps the scroll position', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 20);
  const page = await openApp(member);
  await waitForSavedList(page, 'home', 20);
  const json = { reason: 'overloaded', message: 'overloaded' };
  await page.route(/feed=home/, (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await scrollUntilText(page, 'home', 'Story 12');

  await Promise.all([
    page.waitForResponse(/limit=50.*feed=home|feed=home.*limit=50/),
    getButton(page, 'Retry').click(),
  ]);
  await expect(getButton(page, 'Retry')).toBeHidden();
  await expect(getPostRow(page, 'Story 12')).toBeInViewport();
});

test('all 26 bookmarks read offline after a restart online', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  for (const { id } of await createPosts(backend, member, 26)) {
    await backend.sendRequest(member, 'PUT', `/posts/${id}/bookmark`);
  }
  const page = await openApp(member);
  await waitForSavedList(page, 'bookmarks', 26);
  await Promise.all([page.waitForResponse(/bookmarks\?cursor/), page.reload()]);
  await goOffline(page);
  await page.reload();

  await openProfile(page, 'Bookmarks');
  expect(await scrollUntilText(page, 'bookmarks', 'Story 1')).toHaveLength(26);
});

test('offline, a tab that was never visited shows the matching saved posts', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 45, { category: 'extra' });
  await backend.createPost(member, { title: 'Liked news', ageHours: 0.5, likeCount: 3 });
  await backend.createPost(member, { title: 'Latest news', ageHours: 0.2 });
  await backend.createPost(member, { title: 'Old news', ageHours: 100 });
  const page = await openApp(member);
  await waitForSavedList(page, 'home', 20);
  await goOffline(page);

  await openTab(page, 'News');
  await expectPostTitles(page, 'news', ['Latest news', 'Liked news']);
  await goOnline(page);
  await expectPostTitles(page, 'news', ['Latest news', 'Liked news', 'Old news']);
});

test('a photo that failed once loads on refresh', async ({ backend, openApp, page }) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 1, { image: 'cat' });
  await page.route(/\/media\//, (route) => route.abort());
  await page.route(/\/posts\/recent/, () => {});
  await Promise.all([page.waitForEvent('requestfailed'), openApp(member)]);
  await waitForSavedList(page, 'home', 1);

  await page.unroute(/\/media\//);
  await openTab(page, 'Home');
  await expect(page.getByTestId('post-image').locator('img[src^="blob:"]')).toBeVisible();
});

test('a like whose response was lost shows on reconnection, and offline the heart says why', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 1);
  const page = await openApp(member);
  await page.route(/\/like$/, async (route) => {
    await route.fetch();
    await goOffline(page);
    await route.abort();
  });
  const likeButton = getLikeButton(page, 'Story 1');
  await likeButton.click();
  await expect(likeButton).toBeDisabled();
  await expect(likeButton).toHaveAccessibleName('Like, 0 likes');

  await likeButton.click({ force: true });
  await expect(page.getByText("You're offline. Try again when you're connected.")).toBeVisible();
  await goOnline(page);
  await expect(likeButton).toHaveAccessibleName('Unlike, 1 like');
});
