import { addDays, addHours, subMonths } from 'date-fns';

import {
  expect,
  expectPostDetail,
  expectPostTitles,
  fillPostForm,
  getPostRow,
  goBack,
  openProfile,
  openTab,
  publishPost,
  test,
} from '../support';

/** Expects a decoded image in `container` that is larger than a thumbhash placeholder. */
async function expectLoadedImage(container) {
  const getMaxWidth = (images) => Math.max(...images.map((image) => image.naturalWidth));
  await expect.poll(() => container.locator('img').evaluateAll(getMaxWidth)).toBeGreaterThan(200);
}

test('2. posting to News: the post leads News and is on Home, with its image', async ({
  backend,
  openApp,
}) => {
  await backend.createPost(await backend.createMember(), { title: 'Earlier news', ageHours: 1 });
  const title = 'New bike shelter opens';
  const page = await openApp(await backend.createMember());

  await publishPost(page, { category: 'News', title, image: 'bicycle' });
  await expectLoadedImage(page.getByTestId('post-detail'));

  await goBack(page);
  for (const tab of ['News', 'Home'] as const) {
    await openTab(page, tab);
    await expectPostTitles(page, tab.toLowerCase(), [title, 'Earlier news']);
    await expectLoadedImage(getPostRow(page, title));
  }
});

test('3. Extra routing: a post without a category is in Extra and on Home only', async ({
  backend,
  openApp,
}) => {
  const title = 'Found: a green umbrella';
  const page = await openApp(await backend.createMember());

  await publishPost(page, { category: 'None', title });

  await goBack(page);
  for (const tab of ['Extra', 'Home'] as const) {
    await openTab(page, tab);
    await expectPostTitles(page, tab.toLowerCase(), [title]);
  }
  await openTab(page, 'News');
  await expect(page.getByText('No news yet')).toBeVisible();
  await openTab(page, 'Events');
  await expect(page.getByText('No events yet')).toBeVisible();
});

test('4. event badges: each state has its badge and its filter', async ({ backend, openApp }) => {
  const now = new Date();
  const events = {
    Upcoming: { title: 'Concert tomorrow', start: addDays(now, 1) },
    Ongoing: { title: 'Book sale', start: addHours(now, -1), end: addHours(now, 2) },
    Past: { title: 'Debate last month', start: subMonths(now, 1) },
  };
  const page = await openApp(await backend.createMember());
  for (const event of Object.values(events)) {
    await publishPost(page, { category: 'Event', location: 'Union Hall', ...event });
    await goBack(page);
  }

  await openTab(page, 'Events');
  await expectPostTitles(page, 'event', ['Debate last month', 'Book sale', 'Concert tomorrow']);
  for (const [state, { title }] of Object.entries(events)) {
    await expect(getPostRow(page, title).getByText(state, { exact: true })).toBeVisible();
  }
  for (const [state, { title }] of Object.entries(events)) {
    await page.getByRole('radio', { name: state }).click();
    await expectPostTitles(page, state.toLowerCase(), [title]);
  }
});

test('7. event date validation: an end before the start blocks Publish', async ({
  backend,
  openApp,
}) => {
  const title = 'Winter jazz night';
  const start = addDays(new Date(), 1);
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Submit');
  await fillPostForm(page, {
    category: 'Event',
    title,
    body: 'Three student bands, one long evening.',
    start,
    end: addHours(start, -1),
  });

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('The end must be after the start')).toBeVisible();
  expect(await backend.database.selectFrom('posts').select('id').execute()).toEqual([]);

  await fillPostForm(page, { end: addHours(start, 1) });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expectPostDetail(page, title);
});

test('11. event push: a subscriber is notified, and the notification opens the post', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const subscriberPage = await openApp(await backend.createMember());
  const authorPage = await openAppOnNewDevice(await backend.createMember());
  const deviceTokens = [];
  for (const page of [subscriberPage, authorPage]) {
    await openProfile(page);
    const [tokenResponse] = await Promise.all([
      page.waitForResponse('**/me/push-token'),
      page.waitForResponse((response) => response.request().postDataJSON()?.notifyEvents),
      page.getByRole('switch', { name: 'New event notifications' }).click(),
    ]);
    deviceTokens.push(tokenResponse.request().postDataJSON().token);
    await goBack(page);
  }

  const title = 'Open night at the observatory';
  await publishPost(authorPage, { category: 'Event', title, start: addDays(new Date(), 1) });

  await subscriberPage.getByRole('button', { name: `New event: ${title}` }).click();
  await expectPostDetail(subscriberPage, title);
  // The author has subscribed too, and is left out.
  expect(backend.pushSender.batches.flatMap(({ tokens }) => tokens)).toEqual([deviceTokens[0]]);
});
