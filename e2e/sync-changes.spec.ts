import { addHours } from 'date-fns';

import {
  expect,
  expectPostTitles,
  getButton,
  getPostRow,
  goBack,
  goOffline,
  openPost,
  openProfile,
  openTab,
  publishPost,
  test,
} from './support';
import {
  createPosts,
  getLikeButton,
  getList,
  getRowTop,
  scrollList,
  scrollUntilText,
  waitForSavedList,
} from './support/lists';
import { advanceClockUntil, returnToApp, waitForPoll } from './support/polling';
import { createPostWithReader, getPostDetail } from './support/post-detail';

const getTimeInHours = (hours) => addHours(new Date(), hours);
const updatePost = ({ database }, { id }, columns) =>
  database.updateTable('posts').set(columns).where('id', '=', id).execute();

for (const absenceMinutes of [0, 480]) {
  test(`hidden and deleted posts leave every list after ${absenceMinutes} minutes away`, async ({
    backend,
    openApp,
  }) => {
    const [author, moderator] = [await backend.createMember(), await backend.createModerator()];
    const [hiddenPost, deletedPost, likedPost] = await createPosts(backend, author, 3, {
      image: 'cat',
    });
    const page = await openApp(await backend.createMember());
    await openTab(page, 'News');
    await openPost(page, 'Story 1');
    await waitForPoll(page);

    await backend.sendRequest(moderator, 'POST', `/moderation/posts/${hiddenPost.id}/hide`, {});
    await backend.sendRequest(author, 'DELETE', `/posts/${deletedPost.id}`);
    await backend.sendRequest(moderator, 'PUT', `/posts/${likedPost.id}/like`);
    await backend.sendRequest(author, 'PUT', '/me', { displayName: 'Film Society' });
    await returnToApp(page, absenceMinutes);

    await expect(
      page.getByTestId('post-detail').getByText('This post is no longer available'),
    ).toBeVisible();
    for (const listKey of ['home', 'news']) await waitForSavedList(page, listKey, 1);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
      hiddenPost.imagePath,
    );
    await goOffline(page);
    await page.goto('/');
    await expectPostTitles(page, 'home', ['Story 3']);
    await expect(getLikeButton(page, 'Story 3')).toHaveAccessibleName('Like, 1 like');
    await expect(getPostRow(page, 'Story 3')).toContainText('Film Society');
  });
}

test('a deleted post leaves Home while the member only waits', async ({
  backend,
  openApp,
  page,
}) => {
  const author = await backend.createMember();
  const [post] = await createPosts(backend, author, 3, { image: 'cat' });
  await page.clock.install();
  await openApp(await backend.createMember());
  await expectPostTitles(page, 'home', ['Story 1', 'Story 2', 'Story 3']);

  await backend.sendRequest(author, 'DELETE', `/posts/${post.id}`);
  await advanceClockUntil(page, () =>
    expect(getPostRow(page, 'Story 1')).toBeHidden({ timeout: 3000 }),
  );

  const getImageWidth = async (title) =>
    (await getPostRow(page, title).getByTestId('post-image').boundingBox()).width;
  expect([await getImageWidth('Story 2'), await getImageWidth('Story 3')]).toEqual([358, 96]);
});

test('an open detail takes an edit and a like while the member only waits', async ({
  backend,
  openApp,
  page,
}) => {
  const { author, post, reader } = await createPostWithReader(backend);
  await page.clock.install();
  await openApp(reader, `/p/${post.id}`);
  const detail = getPostDetail(page);
  await expect(detail).toContainText(post.title);
  await waitForPoll(page);

  await backend.sendRequest(author, 'PUT', `/posts/${post.id}/like`);
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'Moved to Friday' });
  await advanceClockUntil(page, () =>
    expect(detail).toContainText('Moved to Friday', { timeout: 3000 }),
  );
  await expect(getButton(detail, 'Like, 1 like')).toBeVisible();
});

test('a launch updates the saved lists of tabs that are not opened', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember();
  const [deletedPost, editedPost] = await createPosts(backend, author, 2, { ageHours: 100 });
  await createPosts(backend, author, 45, { category: 'extra' });
  const page = await openApp(await backend.createMember());
  await openTab(page, 'News');
  await waitForSavedList(page, 'news', 2);
  await waitForPoll(page);

  await page.goto('about:blank');
  await backend.sendRequest(author, 'PATCH', `/posts/${editedPost.id}`, {
    title: 'Corrected story',
  });
  await backend.sendRequest(author, 'DELETE', `/posts/${deletedPost.id}`);
  await page.goto('/');
  await waitForSavedList(page, 'news', 1);

  await goOffline(page);
  await page.reload();
  await openTab(page, 'News');
  await expectPostTitles(page, 'news', ['Corrected story']);
});

test('an event shows its new day and hall, and a post moves with its category', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember();
  const eventFields = { category: 'event', eventStart: '2099-03-10T19:00:00Z' };
  const event = await backend.createPost(author, { title: 'Concert', ageHours: 1, ...eventFields });
  const story = await backend.createPost(author, { title: 'Open day', ageHours: 2 });
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Events');
  await expectPostTitles(page, 'event', ['Concert']);
  await openTab(page, 'News');
  await expectPostTitles(page, 'news', ['Open day']);

  const changes = { eventStart: '2099-03-17T19:00:00Z', eventLocation: 'Great Hall' };
  await backend.sendRequest(author, 'PATCH', `/posts/${event.id}`, changes);
  await backend.sendRequest(author, 'PATCH', `/posts/${story.id}`, eventFields);
  await returnToApp(page);

  await expectPostTitles(page, 'news', []);
  await openTab(page, 'Events');
  await expectPostTitles(page, 'event', ['Concert', 'Open day']);
  await expect(getPostRow(page, 'Concert')).toContainText(/17.*Great Hall/);
});

test('Ongoing follows the clock, also for an event that no list had loaded', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember();
  await createPosts(backend, author, 45);
  const createEvent = (title, eventStart) =>
    backend.createPost(author, { title, ageHours: 900, category: 'event', eventStart });
  const lecture = await createEvent('Lecture', getTimeInHours(-1));
  const concert = await createEvent('Concert', getTimeInHours(24 * 40));
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Events');
  await page.getByRole('radio', { name: 'Ongoing' }).click();
  await expectPostTitles(page, 'ongoing', ['Lecture']);
  await waitForPoll(page);

  // Without their log rows, these updates look to the poll like the passing of time.
  await backend.database.transaction().execute(async (database) => {
    await updatePost({ database }, lecture, { eventEnd: new Date() });
    await updatePost({ database }, concert, { eventStart: new Date() });
    await database.deleteFrom('changeLog').execute();
  });
  await returnToApp(page);
  await expectPostTitles(page, 'ongoing', ['Concert']);

  await goOffline(page);
  await page.clock.install({ time: getTimeInHours(25) });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectPostTitles(page, 'ongoing', []);
});

test('the row under the reader stays while rows above it, and the first visible one, go', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember();
  const posts = await createPosts(backend, author, 30);
  const page = await openApp(await backend.createMember());
  await scrollUntilText(page, 'home', 'Story 14');
  await scrollList(page, 'home', (await getRowTop(page, 'Story 13')) - 120);
  const expectedTop = await getRowTop(page, 'Story 13');

  for (const deletedPosts of [posts.slice(0, 3), [posts[11], posts[5]]]) {
    for (const { id } of deletedPosts) await backend.sendRequest(author, 'DELETE', `/posts/${id}`);
    const getHeight = () => getList(page, 'home').evaluate((list) => list.scrollHeight);
    const previousHeight = await getHeight();
    await returnToApp(page);
    await expect.poll(getHeight).not.toBe(previousHeight);
    await expect.poll(() => getRowTop(page, 'Story 13')).toBeCloseTo(expectedTop, -0.5);
  }
});

test('a block and unblock on another phone reach News while it is scrolled', async ({
  backend,
  openApp,
}) => {
  const [member, author] = [await backend.createMember(), await backend.createMember()];
  await createPosts(backend, member, 30);
  await backend.createPost(author, { title: 'Early notice', ageHours: 1 + 0.5 / 60 });
  await backend.createPost(author, { title: 'Late notice', ageHours: 1 + 23.5 / 60 });
  const page = await openApp(member);
  await openTab(page, 'News');
  await scrollUntilText(page, 'news', 'Late notice');
  await scrollList(page, 'news', (await getRowTop(page, 'Story 24')) - 120);
  const expectedTop = await getRowTop(page, 'Story 24');

  for (const [method, isVisible] of [
    ['PUT', false],
    ['DELETE', true],
  ]) {
    await backend.sendRequest(member, method, `/me/blocks/${author.id}`);
    await returnToApp(page);
    await expect(getPostRow(page, 'Late notice')).toBeVisible({ visible: isVisible });
    await expect.poll(() => getRowTop(page, 'Story 24')).toBeCloseTo(expectedTop, -0.5);
  }
});

test('unblocking returns the posts to News while it is scrolled', async ({ backend, openApp }) => {
  const [member, author] = [await backend.createMember(), await backend.createMember()];
  await createPosts(backend, member, 30);
  await backend.createPost(author, { title: 'Late notice', ageHours: 1 + 23.5 / 60 });
  await backend.sendRequest(member, 'PUT', `/me/blocks/${author.id}`);
  const page = await openApp(member);
  await openTab(page, 'News');
  await scrollUntilText(page, 'news', 'Story 25');
  await scrollList(page, 'news', (await getRowTop(page, 'Story 24')) - 120);

  await openProfile(page, 'Blocked members');
  await getButton(page, /^Unblock/).click();
  await expect(getButton(page, /^Unblock/)).toBeHidden();
  await goBack(page);
  await goBack(page);
  await expect(getPostRow(page, 'Late notice')).toBeInViewport();
});

test('a post that a moderator restores stays out of her News if she blocks its author', async ({
  backend,
  openApp,
}) => {
  const [moderator, author] = [await backend.createModerator(), await backend.createMember()];
  await createPosts(backend, moderator, 1);
  const { id } = await backend.createPost(author, { title: 'Disputed story', ageHours: 0.5 });
  await backend.sendRequest(moderator, 'POST', `/moderation/posts/${id}/hide`, {});
  await backend.sendRequest(moderator, 'PUT', `/me/blocks/${author.id}`);
  const page = await openApp(moderator);
  await waitForPoll(page);
  await openTab(page, 'News');

  await openProfile(page, 'Moderation');
  await page.getByRole('radio', { name: /^Hidden/ }).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Disputed story', { exact: true })).toBeHidden();
  await goBack(page);
  await goBack(page);
  await expectPostTitles(page, 'news', ['Story 1']);
  await returnToApp(page);
  await expectPostTitles(page, 'news', ['Story 1']);
});

for (const ending of ['is lifted', 'expires']) {
  test(`Submit works once a suspension ${ending}`, async ({ backend, openApp, page }) => {
    const member = await backend.createMember({
      suspendedUntil: getTimeInHours(1),
      suspensionReason: 'Spam',
    });
    await page.clock.install();
    await openApp(member);
    await openTab(page, 'Submit');
    await expect(getButton(page, 'Publish')).toBeDisabled();
    await waitForPoll(page);

    await backend.database.transaction().execute(async (database) => {
      const suspendedUntil = ending === 'expires' ? new Date() : null;
      await database.updateTable('users').set({ suspendedUntil }).execute();
      // An expiry writes nothing.
      if (ending === 'expires') await database.deleteFrom('changeLog').execute();
    });
    // A visibility change would reload the profile by itself, so the poll comes from its timer.
    await advanceClockUntil(page, () =>
      expect(getButton(page, 'Publish')).toBeEnabled({ timeout: 3000 }),
    );
    await publishPost(page, { title: 'Back again' });
  });
}
