import { expect, expectPostTitles, getPostRow, openPost, openTab, test } from './support';
import { createPosts, getLikeButton, holdResponses, scrollUntilText } from './support/lists';

test('no recycled row shows the heart or the image of row 1', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 32);
  await backend.createPost(member, { title: 'Campus cat', image: 'cat' });
  const page = await openApp(member);
  await getLikeButton(page, 'Campus cat').click();

  const rows = await scrollUntilText(page, 'home', 'Story 31');
  expect(rows.length).toBeGreaterThan(30);
  expect(rows.filter((row) => row.isLiked || row.hasImage)).toEqual([
    { title: 'Campus cat', isLiked: true, hasImage: true },
  ]);
});

test('a like in flight during a refresh is counted once everywhere', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 1, { likeCount: 3 });
  const page = await openApp(member);
  const like = await holdResponses(page, /\/like$/);
  await getLikeButton(page, 'Story 1').click();
  await like.handled;

  await backend.createPost(member, { title: 'Latest story' });
  await openTab(page, 'Home');
  await expect(getPostRow(page, 'Latest story')).toBeVisible();
  await expect(getLikeButton(page, 'Story 1')).toHaveAccessibleName('Unlike, 4 likes');
  await openTab(page, 'News');
  await expect(getLikeButton(page, 'Story 1')).toHaveAccessibleName('Unlike, 4 likes');

  await openPost(page, 'Story 1');
  await Promise.all([page.waitForResponse(/\/like$/), like.release()]);
  await expect(page.getByTestId('post-detail').getByLabel('Unlike, 4 likes')).toBeVisible();
});

test('a refresh whose response was built before a like does not undo it', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 1);
  const page = await openApp(member);
  await expect(getPostRow(page, 'Story 1')).toBeVisible();
  await backend.createPost(member, { title: 'Latest story' });
  const refresh = await holdResponses(page, /feed=home/);
  await openTab(page, 'Home');
  await refresh.handled;

  await Promise.all([page.waitForResponse(/\/like$/), getLikeButton(page, 'Story 1').click()]);
  refresh.release();

  await expect(getPostRow(page, 'Latest story')).toBeVisible();
  await expect(getLikeButton(page, 'Story 1')).toHaveAccessibleName('Unlike, 1 like');
});

test('the last of several quick taps wins, and the post rises only on refresh', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  const [, post] = await createPosts(backend, member, 2);
  const page = await openApp(member);
  const like = await holdResponses(page, /\/like$/);
  const waitForLikeResponse = (method: string) =>
    page.waitForResponse(
      (response) => response.url().endsWith('/like') && response.request().method() === method,
    );
  await getLikeButton(page, 'Story 2').click({ clickCount: 8 });
  const [unlike] = await Promise.all([waitForLikeResponse('DELETE'), like.release()]);
  expect(await unlike.json()).toEqual({ isLiked: false, likeCount: 0 });
  await expect(getLikeButton(page, 'Story 2')).toHaveAccessibleName('Like, 0 likes');

  await Promise.all([waitForLikeResponse('PUT'), getLikeButton(page, 'Story 2').click()]);

  await expect(getLikeButton(page, 'Story 2')).toHaveAccessibleName('Unlike, 1 like');
  const { body } = await backend.sendRequest(member, 'GET', `/posts/${post.id}`);
  expect(body).toMatchObject({ isLiked: true, likeCount: 1 });
  await expectPostTitles(page, 'home', ['Story 1', 'Story 2']);

  await openTab(page, 'Home');
  await expectPostTitles(page, 'home', ['Story 2', 'Story 1']);
});
