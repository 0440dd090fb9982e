import type { Page } from '@playwright/test';

import { expect, expectPostTitles, goOffline, goOnline, openPost, test } from './support';
import { createPosts, scrollUntilText } from './support/lists';

async function openSearch(page: Page) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  return page.getByRole('searchbox', { name: 'Search posts' });
}

test('finds posts as the member types, titles first, within a section', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await backend.createPost(member, { title: 'Café Europa reopens', ageHours: 5 });
  await backend.createPost(member, {
    title: 'C++ & Rust study group',
    body: 'We meet in the cafeteria every Tuesday.',
    category: 'extra',
  });
  const page = await openApp(member);
  const searchField = await openSearch(page);
  await expect(searchField).toBeFocused();

  await searchField.pressSequentially(' CAFE');
  await expectPostTitles(page, 'search', ['Café Europa reopens', 'C++ & Rust study group']);
  await page.getByRole('radio', { name: 'News' }).click();
  await expectPostTitles(page, 'search', ['Café Europa reopens']);

  await searchField.fill('C++ & rust');
  await expect(page.getByText('No results for “C++ & rust”')).toBeVisible();
  await page.getByRole('button', { name: 'Search all sections' }).click();
  await expectPostTitles(page, 'search', ['C++ & Rust study group']);

  await goOffline(page);
  await searchField.fill('europa');
  await expect(page.getByText("You're offline")).toBeVisible();
  await goOnline(page);
  await expectPostTitles(page, 'search', ['Café Europa reopens']);
});

test('pages through results, and remembers the searches that were used', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 25);
  const page = await openApp(member);
  const searchField = await openSearch(page);
  await searchField.fill('chess');
  await searchField.press('Enter');
  await searchField.fill('story');
  expect(await scrollUntilText(page, 'search', 'Story 25')).toHaveLength(25);
  await openPost(page, 'Story 25');

  await page.reload();
  await openSearch(page);
  const recentSearches = page.getByRole('button', { name: /^(story|chess)$/ });
  await expect(recentSearches).toHaveText(['story', 'chess']);
  await page.getByRole('button', { name: 'Remove “story” from recent searches' }).click();
  await recentSearches.click();
  await expect(page.getByText('No results for “chess”')).toBeVisible();

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Clear all' }).click();
  await expect(page.getByText('Find a post')).toBeVisible();
});

test('shows the matched passage, and says when it tried a near spelling', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await backend.createPost(member, {
    title: 'Changes for the exam season',
    body: `${'Much stays as it was last term. '.repeat(20)}Both libraries get faster Wi-Fi.`,
    image: 'library',
  });
  await backend.createPost(member, {
    title: 'Library hours',
    body: 'Open until midnight this week.',
  });
  const page = await openApp(member);
  const searchField = await openSearch(page);
  const matchedWords = page.getByTestId('matched-word');

  await searchField.fill('wifi');
  await expect(matchedWords).toHaveText(['Wi-Fi']);
  await expect(page.getByText('…libraries get faster Wi-Fi.')).toBeVisible();

  await searchField.fill('libary');
  await expect(page.getByText('Showing results for library')).toBeVisible();
  // Recycled rows are not in the document in the order shown.
  await expect
    .poll(async () => (await matchedWords.allInnerTexts()).sort())
    .toEqual(['Library', 'libraries']);
});

test('lists matching authors above the posts, verified first, and opens their pages', async ({
  backend,
  openApp,
}) => {
  for (const columns of [
    { displayName: 'Jazz Society fan' },
    { displayName: 'Jazz Society alumni', faculty: 'Graduates' },
    { displayName: 'Jazz Society big band' },
    { displayName: 'University Jazz Society', faculty: 'Faculty of Music', verifiedAt: new Date() },
  ]) {
    await backend.createPost(await backend.createMember(columns));
  }
  const page = await openApp(await backend.createMember({ displayName: 'Jazz Society reader' }));
  await (await openSearch(page)).fill('Jazz Society');
  const authors = page
    .getByRole('group', { name: 'Authors' })
    .getByRole('button', { name: /Jazz/ });
  await expect(authors).toHaveCount(3);

  await page.getByRole('button', { name: 'Show all 4 authors' }).click();
  await expect(authors).toContainText(['University Jazz Society', 'fan', 'alumni', 'big band']);
  await authors.first().click();
  await expect(page.getByRole('heading', { name: /University Jazz Society/ })).toBeVisible();
});
