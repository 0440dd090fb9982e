import { addDays } from 'date-fns';

import {
  expect,
  expectPostTitles,
  getPostRow,
  goOffline,
  goOnline,
  openPost,
  openProfile,
  openTab,
  test,
} from './support';
import { createPosts, getLikeButton, scrollUntilText, waitForSavedList } from './support/lists';

const BANNER_TEXT = 'Offline — showing saved posts';

test('every loaded page reads offline after a restart, and paging resumes by itself', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 45);
  const page = await openApp(member);
  await scrollUntilText(page, 'home', 'Story 21');
  await waitForSavedList(page, 'home', 40);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expect(getLikeButton(page, 'Story 1')).toBeDisabled();
  const rows = await scrollUntilText(page, 'home', "More will load when you're back online.");
  expect(rows).toHaveLength(40);
  await openPost(page, 'Story 40');
  await page.getByRole('button', { name: 'Back' }).click();

  await goOnline(page);
  await expect(page.getByText(BANNER_TEXT)).toBeHidden();
  await scrollUntilText(page, 'home', 'Story 45');
  await expect(getLikeButton(page, 'Story 45')).toBeEnabled();
});

test('an Events filter keeps its saved posts, and one without a match waits', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  for (const [title, dayCount] of [
    ['Jazz night', 3],
    ['Autumn fair', -30],
  ] as const) {
    await backend.createPost(member, {
      title,
      category: 'event',
      eventStart: addDays(new Date(), dayCount),
    });
  }
  const page = await openApp(member);
  async function expectUpcomingEvent() {
    await openTab(page, 'Events');
    await page.getByRole('radio', { name: 'Upcoming' }).click();
    await expectPostTitles(page, 'upcoming', ['Jazz night']);
  }
  await expectUpcomingEvent();
  await waitForSavedList(page, 'upcoming', 1);
  await goOffline(page);
  await page.reload();
  await expectUpcomingEvent();

  await page.getByRole('radio', { name: 'Past' }).click();
  await expectPostTitles(page, 'past', ['Autumn fair']);

  await page.getByRole('radio', { name: 'Ongoing' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Nothing is on right now')).toBeVisible();
});

test('a failed first page and a failed next page each offer Retry', async ({
  backend,
  openApp,
  page,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 22);
  const json = { reason: 'overloaded', message: 'server is overloaded' };
  for (const urlPattern of [/feed=home$/, /cursor=/]) {
    await page.route(urlPattern, (route) => route.fulfill({ status: 503, json }), { times: 1 });
  }
  await openApp(member);
  const retryButton = page.getByRole('button', { name: 'Retry' });

  await retryButton.click();
  await scrollUntilText(page, 'home', "Couldn't load more posts.");
  await retryButton.click();
  await expect(getPostRow(page, 'Story 21')).toBeVisible();
});

test('signing out erases the saved posts', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 1);
  const page = await openApp(member);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Story 1');

  await openProfile(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(readStorage).not.toContain('Story 1');
});
