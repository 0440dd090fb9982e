import {
  expect,
  expectPostTitles,
  fillPostForm,
  getScreenText,
  goOffline,
  openTab,
  signIn,
  test,
} from '../support';
import { getLikeButton, waitForSavedList } from '../support/lists';

test('1. empty start: a new member sees the empty state of each list', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, backend, 'newcomer@example.edu');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Noor Rahman');
  await page.getByRole('textbox', { name: 'Faculty' }).fill('Faculty of Law');
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
  await expect(page.getByText('No posts yet — be the first to share news')).toBeVisible();
  for (const [tab, expectedText] of [
    ['News', 'No news yet'],
    ['Events', 'No events yet'],
    ['Extra', 'Nothing in Extra yet'],
  ] as const) {
    await openTab(page, tab);
    await expect(page.getByText(expectedText)).toBeVisible();
  }

  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'Submit a post' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('5. significance: Home ranks by score and News by date', async ({ backend, openApp }) => {
  const author = await backend.createMember();
  await backend.createPost(author, { title: 'Post A', ageHours: 2, likeCount: 0 });
  await backend.createPost(author, { title: 'Post B', ageHours: 3, likeCount: 10 });

  const page = await openApp(await backend.createMember());
  await expectPostTitles(page, 'home', ['Post B', 'Post A']);
  await openTab(page, 'News');
  await expectPostTitles(page, 'news', ['Post A', 'Post B']);
});

test('6. like toggle: the count rises and falls, also on another device', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const { title } = await backend.createPost(await backend.createMember(), { likeCount: 3 });
  const reader = await backend.createMember();
  const page = await openApp(reader);
  const otherPage = await openAppOnNewDevice(reader);
  const [likeButton, otherLikeButton] = [page, otherPage].map((devicePage) =>
    getLikeButton(devicePage, title),
  );
  await expect(otherLikeButton).toHaveAccessibleName('Like, 3 likes');

  for (const [expectedName, expectedCount] of [
    ['Unlike, 4 likes', '4'],
    ['Like, 3 likes', '3'],
  ]) {
    await Promise.all([page.waitForResponse('**/like'), likeButton.click()]);
    await expect(likeButton).toHaveAccessibleName(expectedName);
    await expect(likeButton).toHaveText(expectedCount);

    // Selecting the active tab refreshes it.
    await openTab(otherPage, 'Home');
    await expect(otherLikeButton).toHaveAccessibleName(expectedName);
  }
});

test('10. offline: saved posts and the draft survive a restart', async ({ backend, openApp }) => {
  const author = await backend.createMember();
  await backend.createPost(author, { title: 'Saved news', ageHours: 1 });
  await backend.createPost(author, {
    title: 'Saved event',
    ageHours: 2,
    category: 'event',
    eventStart: new Date(),
  });
  await backend.createPost(author, { title: 'Saved extra', ageHours: 3, category: 'extra' });
  const lists = [
    ['News', 'news', ['Saved news']],
    ['Events', 'event', ['Saved event']],
    ['Extra', 'extra', ['Saved extra']],
    ['Home', 'home', ['Saved news', 'Saved event', 'Saved extra']],
  ];
  const draft = {
    title: 'Written on the train',
    body: 'This draft is complete, and not sent yet.',
  };

  const page = await openApp(await backend.createMember());
  for (const [tab, listKey, expectedTitles] of lists) {
    await openTab(page, tab);
    await expectPostTitles(page, listKey, expectedTitles);
    await waitForSavedList(page, listKey, expectedTitles.length);
  }
  await openTab(page, 'Submit');
  await fillPostForm(page, draft);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeEnabled();

  await goOffline(page);
  await page.reload();

  for (const [tab, listKey, expectedTitles] of lists) {
    await openTab(page, tab);
    await expectPostTitles(page, listKey, expectedTitles);
    await expect(getScreenText(page, 'Offline — showing saved posts')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Like,/ }).first()).toBeDisabled();
  }
  await openTab(page, 'Submit');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(draft.title);
  await expect(page.getByRole('textbox', { name: 'Story' })).toHaveValue(draft.body);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
