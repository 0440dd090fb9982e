import type { Page } from '@playwright/test';

import {
  expect,
  expectPostDetail,
  getButton,
  getField,
  goOffline,
  goOnline,
  openTab,
  test,
} from './support';
import {
  addPhoto,
  listOwnPosts,
  publishDraft,
  STORY,
  TITLE,
  writeDraft,
} from './support/post-form';

/** Lets the server commit the post, and drops its response. */
async function publishWithoutResponse(page: Page) {
  await page.route(
    '**/posts',
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 },
  );
  await getButton(page, 'Publish').click();
  await expect(page.getByText('The server is taking too long')).toBeVisible();
}

test('counts code points, keeps an overlong title, and publishes 120 emoji', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  await writeDraft(page);
  await getField(page, 'Title').fill('🎷'.repeat(121));
  await expect(page.getByText('121/120')).toBeVisible();
  await expect(page.getByText('Use at most 120 characters')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('🎷'.repeat(121));

  await getField(page, 'Title').fill('🎷'.repeat(120));
  await publishDraft(page, '🎷'.repeat(120));
});

test('scrolls to the first error', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  await writeDraft(page, 'Event');
  await getField(page, 'Title').clear();
  await getField(page, 'Story').fill('A line of the story.\n'.repeat(80));
  await getField(page, 'Location').click();

  await getButton(page, 'Publish').click();
  await expect(page.getByText('Give your post a title')).toBeInViewport();
  await getField(page, 'Title').fill(TITLE);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Choose when the event starts')).toBeInViewport();
});

test('publishes an event once its invalid end is cleared', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await writeDraft(page, 'Event');
  await getField(page, 'Starts').fill('2001-01-15T19:30');
  await expect(page.getByText('The start can be at most 1 year ago')).toBeVisible();
  await getField(page, 'Starts').fill('2099-01-15T19:30');
  await getField(page, 'Ends').fill('2099-01-15T18:00');
  await expect(page.getByText('The end must be after the start')).toBeVisible();
  await getButton(page, 'Clear the end time').click();
  await publishDraft(page);

  expect(await listOwnPosts(backend, member)).toMatchObject([
    { body: STORY, eventStart: '2099-01-15T19:30:00.000Z', eventEnd: null },
  ]);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Events', selected: true })).toBeVisible();
});

test('can be filled in with the keyboard alone', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  await writeDraft(page, 'Event');
  await getField(page, 'Title').press('Enter');
  await expect(getField(page, 'Story')).toBeFocused();
  await expect(getField(page, 'Title')).toHaveValue(TITLE);

  await page.keyboard.press('Tab');
  // The same time in day-first and month-first locales, on a 12-hour or 24-hour clock.
  await page.keyboard.type('050520990930A');
  await expect(page.getByText('5 May 2099, 09:30')).toBeVisible();
});

test('disables Publish until the connection returns', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  await writeDraft(page);
  await goOffline(page);
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await goOnline(page);
  await publishDraft(page);
});

test('tells a suspended member why and until when', async ({ backend, openApp }) => {
  const page = await openApp(
    await backend.createMember({
      suspendedUntil: new Date('2099-03-04T12:00:00Z'),
      suspensionReason: 'Repeated spam',
    }),
  );
  await writeDraft(page);
  await expect(page.getByRole('alert')).toHaveText(/until .*4 Mar 2099.*Repeated spam/s);
  await expect(getButton(page, 'Publish')).toBeDisabled();
});

test('says when a member at the daily limit can post again', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  for (let index = 0; index < 10; index++) {
    await backend.sendRequest(member, 'POST', '/posts', { title: `Post ${index}`, body: STORY });
  }
  const page = await openApp(member);
  await writeDraft(page);
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/10 posts in 24 hours.*again in/)).toBeVisible();
  await expect(getField(page, 'Story')).toHaveValue(STORY);
});

test.describe('after a publish whose response was lost', () => {
  const rewrittenTitle = 'Winter jazz night, second date';
  let member;

  test.beforeEach(async ({ backend, openApp, page }) => {
    member = await backend.createMember();
    await openApp(member);
    await writeDraft(page);
    await addPhoto(page);
    await publishWithoutResponse(page);
  });

  test('a retry after a restart creates no second post', async ({ backend, page }) => {
    await page.reload();
    await openTab(page, 'Submit');
    await publishDraft(page);
    expect(await listOwnPosts(backend, member)).toHaveLength(1);
  });

  test('a retry publishes again if that post was deleted', async ({ backend, page }) => {
    const [post] = await listOwnPosts(backend, member);
    await backend.sendRequest(member, 'DELETE', `/posts/${post.id}`);
    await publishDraft(page);
    expect(await listOwnPosts(backend, member)).toMatchObject([{ imageWidth: 640 }]);
  });

  for (const [choice, expectedTitles] of [
    ['Update that post', [rewrittenTitle]],
    ['Publish as new', [rewrittenTitle, TITLE]],
  ] as const) {
    test(`a rewritten draft offers "${choice}"`, async ({ backend, page }) => {
      await getField(page, 'Title').fill(rewrittenTitle);
      await getButton(page, 'Publish').click();
      await expect(getButton(page, choice)).toBeVisible();
      expect(await listOwnPosts(backend, member)).toMatchObject([{ title: TITLE }]);

      await getButton(page, choice).click();
      await expectPostDetail(page, rewrittenTitle);
      expect(await listOwnPosts(backend, member)).toMatchObject(
        expectedTitles.map((title) => ({ title, imageWidth: 640 })),
      );
    });
  }
});
