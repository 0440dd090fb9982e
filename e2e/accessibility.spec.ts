import type { Page } from '@playwright/test';

import { exhaustGuessLimit } from '../server/test/support/sign-in';
import {
  expect,
  fillPostForm,
  getButton,
  getField,
  getPostRow,
  getScreenText,
  goBack,
  goOffline,
  openPost,
  openProfile,
  openTab,
  test,
} from './support';
import { expectAccessiblePage } from './support/accessibility';
import { getAgendaEvent, getAgendaLine, openAgenda } from './support/agenda';
import { delayNextRequest } from './support/lost-responses';
import {
  createSpamReports,
  fileReports,
  getQueueRows,
  selectQueueList,
} from './support/moderation';
import { createPostWithReader } from './support/post-detail';
import { addPhoto } from './support/post-form';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Opens a sheet or dialog, checks it, and expects Escape to return the focus to its button. */
async function expectAccessibleModal(page: Page, buttonName: string | RegExp, title: string) {
  const button = getButton(page, buttonName);
  const modal = page.getByRole('dialog', { name: title });
  await button.click();
  await expectAccessiblePage(modal);
  await expect(modal.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(modal).toBeHidden();
  await expect(button).toBeFocused();
}

test('Sign-in, Profile setup and the policies', async ({ backend, openApp }) => {
  const email = 'student@example.edu';
  const page = await openApp();
  await getButton(page, 'Send code').click();
  await expectAccessiblePage(page.getByRole('alert'));

  await getField(page, 'University e-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expectAccessiblePage(getField(page, 'Sign-in code'));

  const { signInCode, backupCode } = backend.mailServer.messages.at(-1);
  await exhaustGuessLimit(backend, email);
  await getField(page, 'Sign-in code').fill(signInCode);
  await expectAccessiblePage(getField(page, 'Backup code'));

  await getField(page, 'Backup code').fill(backupCode);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Agree and continue').click();
  await expectAccessiblePage(page.getByRole('alert'));
  for (const name of ['Community rules', 'Privacy notice']) {
    await page.getByRole('link', { name }).click();
    await expectAccessiblePage(page.getByRole('link', { name: 'Contact us' }));
    await goBack(page);
  }
});

test.describe('below MINIMUM_APP_VERSION', () => {
  test.use({
    serverEnvironment: { MINIMUM_APP_VERSION: '99.0.0', PLAY_STORE_URL: 'https://apps.example' },
  });

  test('Update Quadwire', async ({ backend, openApp }) => {
    const page = await openApp(await backend.createMember());
    await expectAccessiblePage(getButton(page, 'Get the update'));
  });
});

test('the feeds when full, empty, loading, failed and offline', async ({ backend, openApp }) => {
  const { author, post, reader } = await createPostWithReader(backend, {
    category: 'event',
    eventStart: new Date(),
    eventLocation: 'Union Hall',
    image: 'record',
  });
  await backend.createPost(author, { title: 'Pool reopens', category: 'extra', ageHours: 1 });
  const page = await openApp(reader);
  await getButton(getPostRow(page, post.title), 'Like, 0 likes').press('Enter');
  await expectAccessiblePage(getButton(getPostRow(page, post.title), 'Unlike, 1 like'));

  await openTab(page, 'Events');
  await expectAccessiblePage(getAgendaLine(page));
  await openAgenda(page);
  await expectAccessiblePage(getAgendaEvent(page, post.title));
  await goBack(page);
  await page.getByRole('radio', { name: 'Past' }).click();
  await expectAccessiblePage(page.getByText('No past events'));

  await page.route(/feed=news/, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500 }),
  );
  await openTab(page, 'News');
  await expectAccessiblePage(page.getByRole('alert').filter({ hasText: "That didn't load" }));

  // The request stays pending.
  await page.route(/feed=extra/, () => {});
  await openTab(page, 'Extra');
  await expectAccessiblePage(page.getByLabel('Loading'));

  await openTab(page, 'Home');
  await goOffline(page);
  await expectAccessiblePage(page.getByRole('alert').filter({ hasText: 'Offline' }));
});

test('Search', async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  await getButton(page, 'Search').click();
  await expectAccessiblePage(page.getByText('Find a post'));
  await page.getByRole('searchbox').fill('jazz');
  await page.keyboard.press('Enter');
  await expectAccessiblePage(getPostRow(page, post.title));
  await getButton(page, 'Clear search').click();
  await expectAccessiblePage(page.getByText('Recent searches'));
});

test("a reader's Post detail", async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend, {
    body: 'Tickets are at https://tickets.example.edu.\n'.repeat(30).trim(),
    image: 'record',
    category: 'event',
    eventStart: new Date('2099-01-15T19:30Z'),
    eventLocation: 'Union Hall',
  });
  const page = await openApp(reader, `/p/${post.id}`);
  await expectAccessiblePage(page.getByRole('link'));
  await expectAccessibleModal(page, 'View photo full screen', 'Photo');
  await expectAccessibleModal(page, 'More actions', 'More actions');
  await expectAccessibleModal(page, 'Report', 'Report this post');
});

test('Submit, My Posts, a hidden post and Edit post', async ({ backend, openApp }) => {
  const { author, post } = await createPostWithReader(backend, { image: 'record' });
  await fileReports(backend, post.id, createSpamReports(5));
  const page = await openApp(author);
  await openTab(page, 'Submit');
  await expectAccessiblePage(getButton(page, 'Add a photo'));
  await fillPostForm(page, {
    category: 'Event',
    start: new Date('2099-01-15T19:30Z'),
    end: new Date('2099-01-15T18:00Z'),
  });
  await addPhoto(page);
  await expectAccessiblePage(page.getByRole('alert'));
  await expectAccessibleModal(page, 'Discard draft', 'Discard this draft?');

  await openProfile(page, 'My Posts');
  await expectAccessiblePage(getPostRow(page, post.title));
  await openPost(page, post.title);
  await expectAccessiblePage(getButton(page, 'Edit'));
  await expectAccessibleModal(page, 'Delete', 'Delete this post?');
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Spring jazz night');
  const resumeRequest = await delayNextRequest(page, `PATCH /posts/${post.id}`);
  await getButton(page, 'Save').click();
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'Autumn jazz night' });
  resumeRequest('continue');
  await expectAccessiblePage(getButton(page, 'Keep mine'));
});

test('Profile and its screens', async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend);
  const blockedMember = await backend.createMember({ displayName: 'Campus Rumours' });
  await backend.sendRequest(reader, 'PUT', `/me/blocks/${blockedMember.id}`);
  await backend.sendRequest(reader, 'PUT', `/posts/${post.id}/bookmark`);
  const page = await openApp(reader);
  await openProfile(page);
  await expectAccessiblePage(page.getByRole('switch'));
  await expectAccessibleModal(page, /^Appearance/, 'Appearance');
  await expectAccessibleModal(page, 'Sign out', 'Sign out?');

  for (const [buttonName, expectedText] of [
    ['Edit profile', 'Display name'],
    ['Bookmarks', post.title],
    ['Blocked members', 'Campus Rumours'],
    ['Account and data', 'Signed in as'],
  ]) {
    await getButton(page, buttonName).click();
    await expectAccessiblePage(getScreenText(page, expectedText));
    await goBack(page);
  }
});

test('the moderation queue and its sheets', async ({ backend, openApp }) => {
  const { author, post } = await createPostWithReader(backend);
  await fileReports(backend, post.id, [...createSpamReports(4), { reason: 'other', note: 'Old' }]);
  const deletedPost = await backend.createPost(author);
  await fileReports(backend, deletedPost.id, createSpamReports(1));
  await backend.sendRequest(author, 'DELETE', `/posts/${deletedPost.id}`);
  const page = await openApp(await backend.createModerator());
  await openProfile(page);
  const queueButton = getButton(page, 'Moderation queue, 1 to review');
  await expectAccessiblePage(queueButton);
  await queueButton.click();
  await expectAccessiblePage(getQueueRows(page));
  await expectAccessibleModal(page, 'Keep hidden', `Keep “${post.title}” hidden`);
  await getQueueRows(page).getByText(post.title).click();
  await expectAccessiblePage(page.getByTestId('review-panel'));
  await goBack(page);

  for (const [listLabel, expectedText] of [
    ['Deleted', 'Text as reported'],
    ['Hidden', post.title],
    ['Log', 'After 5 reports'],
  ] as const) {
    await selectQueueList(page, listLabel);
    await expectAccessiblePage(getQueueRows(page).getByText(expectedText));
  }

  const memberButton = getButton(page, 'Member details: Jazz Society');
  await memberButton.click();
  await expectAccessiblePage(page.getByText('Earlier actions'));
  await getButton(page, 'Suspend').click();
  await expectAccessiblePage(page.getByRole('dialog', { name: 'Suspend Jazz Society' }));
  await page.keyboard.press('Escape');
  await getButton(page.getByRole('dialog', { name: 'Member details' }), 'Close').click();
  await expect(memberButton).toBeFocused();
});
