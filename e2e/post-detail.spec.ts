import { expect, getButton, getPostRow, goOffline, openTab, test } from './support';
import {
  chooseMenuAction,
  createPostWithReader,
  getPostDetail,
  openPostDetail,
} from './support/post-detail';

test('opens before the server responds, then shows the edit', async ({ backend, openApp }) => {
  const { author, post, reader } = await createPostWithReader(backend, { ageHours: 3 });
  const page = await openApp(reader);
  await getPostRow(page, post.title).waitFor();
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'Spring jazz night' });
  const heldRoutes = [];
  await page.route(`${backend.url}/posts/${post.id}`, (route) => heldRoutes.push(route));

  const detail = await openPostDetail(page, post.title);
  await expect(detail.getByRole('heading')).toHaveText(post.title);
  for (const text of ['Jazz Society', 'Faculty of Music', '3h', post.body]) {
    await expect(detail.getByText(text)).toBeVisible();
  }
  await expect(detail.getByText('edited')).toBeHidden();

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect(detail.getByRole('heading')).toHaveText('Spring jazz night');
  await expect(detail.getByText('edited')).toBeVisible();
});

test('a link loads its post by id, with Retry after a failure', async ({
  backend,
  openApp,
  page,
}) => {
  // A hidden post is in no feed, so the store does not hold it.
  const { author, post } = await createPostWithReader(backend, {
    status: 'hidden',
    hiddenAt: new Date(),
  });
  let isOverloaded = true;
  await page.route(`${backend.url}/posts/${post.id}`, (route) =>
    isOverloaded
      ? route.fulfill({ status: 503, json: { reason: 'overloaded' } })
      : route.continue(),
  );
  await openApp(author, `/p/${post.id}`);

  const detail = getPostDetail(page);
  await expect(detail.getByText('Quadwire is unavailable right now')).toBeVisible();
  isOverloaded = false;
  await getButton(detail, 'Retry').click();
  await expect(detail.getByRole('heading')).toHaveText(post.title);
});

test('reads offline, and a delete that fails keeps the post', async ({ backend, openApp }) => {
  const { author, post } = await createPostWithReader(backend);
  const page = await openApp(author);
  await getPostRow(page, post.title).waitFor();
  await goOffline(page);

  const detail = await openPostDetail(page, post.title);
  await expect(detail.getByText('Offline — showing saved posts')).toBeVisible();
  await getButton(detail, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(detail.getByText(post.body)).toBeVisible();
});

test('keeps line breaks and markup as text, and links web and mail addresses only', async ({
  backend,
  openApp,
}) => {
  const url = `${backend.url}/health`;
  const label = url.replace('http://', '');
  const body = `<b>Tickets</b> &amp; <img src=x>\n\nSee ${url}, or write to box@example.edu.\njavascript:alert(1) file:///tmp/a ftp://files.example.edu {{name}}`;
  const { post, reader } = await createPostWithReader(backend, { body });
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);

  await expect(detail.getByRole('link')).toHaveText([label, 'box@example.edu']);
  const bodyText = detail.getByText('<b>Tickets</b>');
  expect(await bodyText.innerText()).toBe(body.replace(url, label));
  await expect(bodyText).toHaveCSS('user-select', 'text');

  const popupPromise = page.context().waitForEvent('page');
  await detail.getByRole('link', { name: label }).click();
  await expect(await popupPromise).toHaveURL(url);
});

for (const [script, text] of Object.entries({
  'one long word': 'W'.repeat(120),
  'right-to-left text': 'حفل موسيقي شتوي '.repeat(7).trim(),
  CJK: '冬季爵士之夜'.repeat(20),
})) {
  test(`${script} stays inside a 320 px screen`, async ({ backend, openApp, page }) => {
    const author = await backend.createMember({
      displayName: text.slice(0, 40),
      faculty: text.slice(0, 60),
    });
    await backend.createPost(author, {
      title: text,
      body: `${text}\n${text}`,
      category: 'event',
      eventStart: new Date(),
      eventLocation: text.slice(0, 100),
    });
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(await backend.createModerator());
    const detail = await openPostDetail(page, text);

    await expect(getButton(detail, 'Report')).toBeInViewport({ ratio: 1 });
    const listOverflowingElements = (root: Element) =>
      [...root.querySelectorAll('div, h1')]
        .filter(
          ({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1 || clientWidth > 320,
        )
        .map(({ outerHTML }) => outerHTML);
    expect(await detail.evaluate(listOverflowingElements)).toEqual([]);
  });
}

test('shows a tall poster uncropped, and zooms it full screen', async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend, {
    image: 'film-poster',
    imageAltText: 'A film poster',
  });
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  const photo = getButton(detail, 'A film poster. View photo full screen');
  const { width, height } = await photo.boundingBox();
  expect(height).toBeGreaterThan(width);
  expect(width / height).toBeCloseTo(post.imageWidth / post.imageHeight);

  await photo.click();
  const viewer = page.getByRole('dialog', { name: 'Photo' });
  const image = viewer.getByRole('img', { name: 'A film poster' }).last();
  const getImageWidth = async () => Math.round((await image.boundingBox())?.width);
  await expect.poll(getImageWidth).toBe(390);
  await getButton(viewer, 'Zoom in').click();
  await expect.poll(getImageWidth).toBe(780);
  await getButton(viewer, 'Zoom out').click();
  await expect.poll(getImageWidth).toBe(390);
  await getButton(viewer, 'Close').click();
  await expect(viewer).toBeHidden();
});

test('the author deletes after confirming, and the post leaves every list', async ({
  backend,
  openApp,
}) => {
  const { author, post } = await createPostWithReader(backend);
  const getPostStatus = async () =>
    (await backend.sendRequest(author, 'GET', `/posts/${post.id}`)).status;
  const page = await openApp(author);
  await getPostRow(page, post.title).waitFor();
  await openTab(page, 'News');
  const detail = await openPostDetail(page, post.title);
  await expect(getButton(detail, 'Edit')).toBeVisible();
  await expect(getButton(detail, 'Report')).toBeHidden();

  await getButton(detail, 'Delete').click();
  await getButton(page, 'Cancel').click();
  expect(await getPostStatus()).toBe(200);

  await chooseMenuAction(page, 'Delete post');
  await getButton(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(page.getByText('Post deleted')).toBeVisible();
  await expect(detail).toBeHidden();
  await expect(page.getByText(post.title)).toHaveCount(0);
  expect(await getPostStatus()).toBe(404);
});

test('a post that is no longer available says so and leaves the list', async ({
  backend,
  openApp,
}) => {
  const { author, post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  await getPostRow(page, post.title).waitFor();
  await backend.sendRequest(author, 'DELETE', `/posts/${post.id}`);

  await getPostRow(page, post.title).getByText(post.title).click();
  const detail = getPostDetail(page);
  await expect(detail.getByText('This post is no longer available')).toBeVisible();
  await getButton(detail, 'Go back').click();
  await expect(page.getByText('No posts yet — be the first to share news')).toBeVisible();
});

test("blocking from the menu removes the author's posts", async ({ backend, openApp }) => {
  const { author, post, reader } = await createPostWithReader(backend);
  await backend.createPost(author, { title: 'Second jazz night' });
  await backend.createPost(await backend.createMember(), { title: 'Pool reopens' });
  const page = await openApp(reader);
  await openPostDetail(page, post.title);

  await chooseMenuAction(page, 'Block Jazz Society');
  await getButton(page.getByRole('dialog', { name: 'Block Jazz Society?' }), 'Block').click();
  await expect(page.getByText('You blocked Jazz Society')).toBeVisible();
  await expect(getPostRow(page, 'Pool reopens')).toBeVisible();
  await expect(page.getByText('jazz night')).toHaveCount(0);
  const { body: blocks } = await backend.sendRequest(reader, 'GET', '/me/blocks');
  expect(blocks.items).toMatchObject([{ id: author.id }]);
});
