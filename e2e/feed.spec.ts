import {
  expect,
  expectPostTitles,
  getPostRow,
  getPostRows,
  openPost,
  openTab,
  test,
} from './support';
import { createPosts, getList, getRowTop, scrollList, scrollUntilText } from './support/lists';
import { returnToApp } from './support/polling';

const HOME_END_TEXT = "You're all caught up.";
const getTitle = ({ title }) => title;

test('45 posts with the same time and likes each appear once, and lead to Extra', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  const posts = await createPosts(backend, member, 45, { createdAt: new Date() });
  const page = await openApp(member);

  const rows = await scrollUntilText(page, 'home', HOME_END_TEXT);
  expect(rows.map(getTitle).sort()).toEqual(posts.map(getTitle).sort());

  await page.getByRole('button', { name: 'Keep reading in Extra' }).click();
  await expect(page.getByRole('tab', { name: 'Extra', selected: true })).toBeInViewport();
});

test('posts older than 30 days follow in date order, whatever their likes', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await backend.createPost(member, { title: 'Aged 400 days', ageHours: 400 * 24, likeCount: 50 });
  await backend.createPost(member, { title: 'Aged 31 days', ageHours: 31 * 24 });
  await backend.createPost(member, { title: 'Aged 29 days', ageHours: 29 * 24 });
  const page = await openApp(member);

  await expectPostTitles(page, 'home', ['Aged 29 days', 'Aged 31 days', 'Aged 400 days']);
});

test('likes and a hide between pages cause no repeat and no gap', async ({ backend, openApp }) => {
  const [member, moderator] = [await backend.createMember(), await backend.createModerator()];
  const posts = await createPosts(backend, member, 30);
  const page = await openApp(member);
  await expect(getPostRow(page, 'Story 1')).toBeVisible();

  const hiddenPost = posts[27];
  for (const post of [posts[19], posts[24], hiddenPost]) {
    await backend.sendRequest(moderator, 'PUT', `/posts/${post.id}/like`);
  }
  await backend.sendRequest(moderator, 'POST', `/moderation/posts/${hiddenPost.id}/hide`, {});

  const rows = await scrollUntilText(page, 'home', HOME_END_TEXT);
  expect(rows.map(getTitle)).toEqual(posts.filter((post) => post !== hiddenPost).map(getTitle));
});

test('scrolling continues after the cursor has expired', async ({ backend, openApp, page }) => {
  const member = await backend.createMember();
  const posts = await createPosts(backend, member, 25);
  const json = { reason: 'cursor_expired', message: 'cursor has expired' };
  await page.route(/cursor=/, (route) => route.fulfill({ status: 410, json }), { times: 1 });
  await openApp(member);

  const rows = await scrollUntilText(page, 'home', HOME_END_TEXT);
  expect(rows.map(getTitle)).toEqual(posts.map(getTitle));
});

test('the position survives detail, and the active tab returns to a refreshed top', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 30);
  const page = await openApp(member);
  const tabBar = page.getByRole('tablist');

  await scrollUntilText(page, 'home', 'Story 12');
  await expect(tabBar).not.toBeInViewport();
  await scrollList(page, 'home', -40);
  await expect(tabBar).toBeInViewport({ ratio: 1 });

  await getPostRow(page, 'Story 11').scrollIntoViewIfNeeded();
  const expectedTop = await getRowTop(page, 'Story 11');
  await openPost(page, 'Story 11');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => getRowTop(page, 'Story 11')).toBe(expectedTop);

  await backend.createPost(member, { title: 'Latest story' });
  await openTab(page, 'Home');
  await expect(getPostRow(page, 'Latest story')).toBeInViewport({ ratio: 1 });
});

test('new posts wait behind a button that leads to the highest-ranked one', async ({
  backend,
  openApp,
  page,
}) => {
  const [member, author] = [await backend.createMember(), await backend.createMember()];
  await createPosts(backend, author, 24, { likeCount: 2 });
  await Promise.all([page.waitForResponse(/\/posts\/recent/), openApp(member)]);
  await scrollUntilText(page, 'home', 'Story 7');
  const expectedTop = await getRowTop(page, 'Story 7');

  await backend.createPost(author, { title: 'Lost keys', category: 'extra' });
  await backend.createPost(author, { title: 'Found keys', category: 'extra' });
  await returnToApp(page);

  const newPostsButton = page.getByRole('button', { name: '2 new posts' });
  await expect(newPostsButton).toBeEnabled();
  expect(await getRowTop(page, 'Story 7')).toBe(expectedTop);
  await expect(page.getByRole('tab', { name: 'Extra, new posts' })).toBeAttached();
  await expect(page.getByRole('tab', { name: 'News', exact: true })).toBeAttached();

  await newPostsButton.click();
  await expect(getPostRow(page, 'Found keys').getByTestId('new-dot')).toBeInViewport();
  await expect(newPostsButton).toBeHidden();
});

test('rows hold any script at 320 px', async ({ backend, openAppOnNewDevice }) => {
  const texts = [
    'W'.repeat(120),
    '图书馆通宵开放'.repeat(17),
    'المكتبة مفتوحة طوال الليل '.repeat(4),
  ];
  for (const text of texts) {
    const author = await backend.createMember({ displayName: text.slice(0, 40) });
    await backend.createPost(author, {
      title: text.trim(),
      body: text.repeat(40),
      category: 'event',
      eventStart: new Date('2099-12-30T19:30Z'),
      eventLocation: text.slice(0, 100),
      image: 'cat',
    });
  }
  const viewport = { width: 320, height: 1800 };
  const page = await openAppOnNewDevice(await backend.createMember(), { viewport });
  const rows = getPostRows(page, 'home');
  await expect(rows).toHaveCount(texts.length);

  const overflowingElements = await rows.locator('div').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map((element) => element.outerHTML),
  );
  expect(overflowingElements).toEqual([]);
  const imageWidths = await getList(page, 'home')
    .getByTestId('post-image')
    .evaluateAll((images) => images.map((image) => image.clientWidth));
  expect(imageWidths).toEqual([288, 96, 96]);
});
