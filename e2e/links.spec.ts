import { expect, expectPostDetail, getButton, getField, signIn, signOut, test } from './support';

test('a link opens its post above Home', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const post = await backend.createPost(member);
  const page = await openApp(member, `/p/${post.id}?utm_source=chat`);
  await expectPostDetail(page, post.title);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a link waits for sign-in and profile setup, and opens once', async ({ backend, openApp }) => {
  const author = await backend.createMember();
  const post = await backend.createPost(author);
  const page = await openApp(undefined, `/p/${post.id}`);
  await signIn(page, backend, 'newcomer@example.edu');
  await getField(page, 'Display name').fill('New Member');
  await getButton(page, 'Agree and continue').click();
  await expectPostDetail(page, post.title);

  await getButton(page, 'Back').click();
  await signOut(page);
  await signIn(page, backend, author.email);
  await expect(page.getByText(post.title)).toBeVisible();
  await expect(page.getByTestId('post-detail')).toHaveCount(0);
});

test('a link to an unknown post says that it is not available', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember(), '/p/unknown');
  await expect(page.getByText('This post is no longer available')).toBeVisible();
});

test('a link with a trailing slash opens its page and its post', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const post = await backend.createPost(member);
  const page = await openApp(member, `/p/${post.id}/`);
  await expectPostDetail(page, post.title);

  await page.goto(`${backend.url}/p/${post.id}/?utm_source=chat`);
  await expect(page.locator(`a[href="quadwire://p/${post.id}"]`)).toBeVisible();
});
