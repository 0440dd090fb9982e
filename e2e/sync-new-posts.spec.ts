import { insertPost } from '../server/test/support/factories';
import {
  expect,
  expectPostTitles,
  getButton,
  getPostRow,
  goBack,
  openTab,
  publishPost,
  test,
} from './support';
import { createPosts, getRowTop, scrollList, scrollUntilText } from './support/lists';
import { returnToApp, waitForPoll } from './support/polling';

const getDottedTab = (page, name) => page.getByRole('tab', { name: `${name}, new posts` });

test('a post that commits while a page is read is reported as new', async ({
  backend,
  openApp,
  page,
}) => {
  const [member, author] = [await backend.createMember(), await backend.createMember()];
  await createPosts(backend, author, 1);
  await backend.database.transaction().execute(async (database) => {
    await insertPost({ database }, author, { title: 'Slow commit' });
    await openApp(member);
    await expectPostTitles(page, 'home', ['Story 1']);
    await waitForPoll(page);
  });
  await returnToApp(page);

  await getButton(page, '1 new post').click();
  await expectPostTitles(page, 'home', ['Slow commit', 'Story 1']);
});

test("an empty Home shows the community's first post without a tap", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  await expect(page.getByText('No posts yet')).toBeVisible();
  await waitForPoll(page);
  await backend.createPost(await backend.createMember(), { title: 'Welcome week' });
  await returnToApp(page);

  await expectPostTitles(page, 'home', ['Welcome week']);
  await expect(getButton(page, '1 new post')).toBeHidden();
});

test('a tab that was not opened keeps its dot after a restart', async ({ backend, openApp }) => {
  const author = await backend.createMember();
  await createPosts(backend, author, 1);
  const page = await openApp(await backend.createMember());
  await expectPostTitles(page, 'home', ['Story 1']);
  await backend.createPost(author, { title: 'New story' });
  await backend.createPost(author, { title: 'Lost keys', category: 'extra' });
  await returnToApp(page);
  await getDottedTab(page, 'News').click();
  await expectPostTitles(page, 'news', ['New story', 'Story 1']);

  await page.goto('/');
  await returnToApp(page);
  await expect(getDottedTab(page, 'Extra')).toBeVisible();
  await expect(getDottedTab(page, 'News')).toBeHidden();
});

test('one event before 120 other posts gives Events a dot, and a capped count a "+"', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember();
  await createPosts(backend, author, 1);
  const page = await openApp(await backend.createMember());
  await openTab(page, 'News');
  await expectPostTitles(page, 'news', ['Story 1']);
  await waitForPoll(page);
  await backend.createPost(author, { category: 'event', eventStart: '2099-03-10T19:00:00Z' });
  for (const category of ['news', 'extra'])
    await createPosts(backend, author, 60, { category, ageHours: 0 });
  await returnToApp(page);

  await expect(getDottedTab(page, 'Events')).toBeVisible();
  await expect(getButton(page, '41+ new posts')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getButton(page, '100+ new posts')).toBeVisible();
  await expectPostTitles(page, 'home', ['Story 1']);
});

test('after ten minutes away, a list at its top refreshes and a scrolled one offers to', async ({
  backend,
  openApp,
}) => {
  const [member, author] = [await backend.createMember(), await backend.createMember()];
  const posts = await createPosts(backend, author, 15);
  const page = await openApp(member);
  await expect(getPostRow(page, 'Story 1')).toBeVisible();
  await openTab(page, 'News');
  await scrollUntilText(page, 'news', 'Story 8');
  await scrollList(page, 'news', -40);
  const expectedTop = await getRowTop(page, 'Story 8');

  await backend.sendRequest(author, 'PUT', `/posts/${posts[14].id}/like`);
  await returnToApp(page, 11);
  await expect(getButton(page, 'Refresh')).toBeVisible();
  expect(await getRowTop(page, 'Story 8')).toBe(expectedTop);

  await openTab(page, 'Home');
  await expect(getButton(page, 'Updated')).toBeVisible();
  await expect(getPostRow(page, 'Story 15')).toBeInViewport({ ratio: 1 });

  await openTab(page, 'News');
  await getButton(page, 'Refresh').click();
  await expect(getPostRow(page, 'Story 1')).toBeInViewport({ ratio: 1 });
});

test('after Publish, Back shows the new post, whatever the scroll position and filter', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 15);
  const page = await openApp(member);
  await openTab(page, 'Events');
  await page.getByRole('radio', { name: 'Past' }).click();
  await openTab(page, 'News');
  await scrollUntilText(page, 'news', 'Story 10');
  await scrollList(page, 'news', -40);

  for (const values of [
    { title: 'Fresh story', category: 'News' },
    { title: 'Fresh event', category: 'Event', start: new Date(Date.now() + 86_400_000) },
  ]) {
    await publishPost(page, values);
    await goBack(page);
    await expect(getPostRow(page, values.title)).toBeInViewport({ ratio: 1 });
  }
});
