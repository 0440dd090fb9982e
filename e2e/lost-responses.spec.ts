import { expect, fillPostForm, getButton, getField, goOnline, openProfile, test } from './support';
import { dropNextRequest, dropNextResponse } from './support/lost-responses';
import { chooseMenuAction, createPostWithReader, getPostDetail } from './support/post-detail';
import { addPhoto, listOwnPosts, publishDraft, TITLE, writeDraft } from './support/post-form';

const expectNoConnection = (page) => expect(page.getByText(/^No connection/).last()).toBeVisible();
const confirmDialog = (page, name) => getButton(page.getByRole('dialog'), name).click();

test('a story written in an emptied form is a new post', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await writeDraft(page);
  await dropNextResponse(page, 'POST /posts');
  await getButton(page, 'Publish').click();
  await expectNoConnection(page);

  await fillPostForm(page, { title: 'Pool reopens' });
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText(TITLE);
  await confirmDialog(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();

  await fillPostForm(page, { title: '', body: '' });
  await fillPostForm(page, { title: 'Pool reopens', body: 'The lanes are open from Monday.' });
  await publishDraft(page, 'Pool reopens');
  expect(await listOwnPosts(backend, member)).toMatchObject([
    { title: 'Pool reopens' },
    { title: TITLE },
  ]);
});

test.describe('a deletion whose response is lost ends in "Post deleted"', () => {
  async function deleteWithoutResponse({ backend, openApp }, prepareNetwork) {
    const { author, post } = await createPostWithReader(backend);
    const page = await openApp(author, `/p/${post.id}`);
    await getButton(getPostDetail(page), 'Delete').click();
    await prepareNetwork(page, `/posts/${post.id}`);
    await confirmDialog(page, 'Delete');
    return page;
  }

  async function expectDeletion(page) {
    await expect(page.getByText('Post deleted').last()).toBeVisible();
    await expect(getPostDetail(page)).toBeHidden();
  }

  test('at once', async ({ backend, openApp }) => {
    await expectDeletion(
      await deleteWithoutResponse({ backend, openApp }, (page, path) =>
        dropNextResponse(page, `DELETE ${path}`),
      ),
    );
  });

  test('on a retry', async ({ backend, openApp }) => {
    const page = await deleteWithoutResponse({ backend, openApp }, async (openPage, path) => {
      await openPage.route(`${backend.url}/posts/**`, (route) =>
        route.request().method() === 'GET' ? route.abort() : route.fallback(),
      );
      await dropNextResponse(openPage, `DELETE ${path}`);
    });
    await expectNoConnection(page);
    await confirmDialog(page, 'Delete');
    await expectDeletion(page);
  });

  test('on reconnection', async ({ backend, openApp }) => {
    const page = await deleteWithoutResponse({ backend, openApp }, (openPage, path) =>
      dropNextResponse(openPage, `DELETE ${path}`, { shouldGoOffline: true }),
    );
    await expectNoConnection(page);
    await goOnline(page);
    await expectDeletion(page);
  });
});

/** Lists the keys of the member's stored values and draft images. */
function listStoredKeys(page, member) {
  return page.evaluate(async (memberId) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('quadwire-draft-images'));
    const imageKeys = await getResult(
      database.transaction('images').objectStore('images').getAllKeys(),
    );
    return [...Object.keys(localStorage), ...imageKeys].filter((key) => key.includes(memberId));
  }, member.id);
}

for (const isRestarted of [false, true]) {
  test(`a deleted account's draft and photo are erased ${isRestarted ? 'after a restart' : 'at once'}`, async ({
    backend,
    openApp,
  }) => {
    const member = await backend.createMember();
    const page = await openApp(member);
    await writeDraft(page);
    await addPhoto(page);
    await openProfile(page, 'Account and data');
    await getButton(page, /^Delete my account/).click();
    expect(await listStoredKeys(page, member)).toContainEqual(expect.stringMatching(/\.jpeg$/));
    await dropNextResponse(page, 'DELETE /me', { shouldGoOffline: isRestarted });
    await confirmDialog(page, 'Delete account');
    if (isRestarted) {
      await expect(page.getByRole('dialog').getByText(/^No connection/)).toBeVisible();
      await page.reload();
      await goOnline(page);
    }

    await expect(page.getByText('Your account has been deleted.').last()).toBeVisible();
    await expect.poll(() => listStoredKeys(page, member)).toEqual([]);
  });
}

test('the notification switch is on if the server has both the setting and a token', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember({ notifyEvents: false }));
  await openProfile(page);
  const toggle = page.getByRole('switch', { name: /^New event notifications/ });
  await dropNextRequest(page, 'PUT /me');
  await toggle.click();
  await expectNoConnection(page);
  await expect(toggle).not.toBeChecked();

  await dropNextResponse(page, 'PUT /me');
  await toggle.click();
  await expect(toggle).toBeChecked();

  await backend.database.deleteFrom('pushTokens').execute();
  await page.route('**/me/push-token', (route) => route.abort());
  await page.reload();
  await openProfile(page);
  await expect(page.getByText("couldn't be set up for notifications")).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('a report and a block are confirmed, and Report reopens without its error', async ({
  backend,
  openApp,
}) => {
  const { post, reader, author } = await createPostWithReader(backend);
  const page = await openApp(reader, `/p/${post.id}`);
  const sheet = page.getByRole('dialog');
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await dropNextRequest(page, `POST /posts/${post.id}/report`);
  await getButton(page, 'Send report').click();
  await expect(sheet.getByText(/^No connection/)).toBeVisible();
  await getButton(sheet, 'Close').click();
  await getButton(page, 'Report').click();
  await expect(sheet.getByRole('radio', { name: 'Spam' })).toBeChecked();
  await expect(sheet.getByRole('alert')).toHaveCount(0);

  await dropNextResponse(page, `POST /posts/${post.id}/report`);
  await getButton(page, 'Send report').click();
  await expect(getButton(page, 'Reported')).toBeDisabled();

  await chooseMenuAction(page, 'Block Jazz Society');
  await dropNextResponse(page, `PUT /me/blocks/${author.id}`);
  await confirmDialog(page, 'Block');
  await expect(page.getByText('You blocked Jazz Society').last()).toBeVisible();
});

test('a photo published on an expired session says that the session has ended', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  await writeDraft(page);
  await addPhoto(page);
  await page.route('**/media', async (route) => {
    await backend.database.deleteFrom('sessions').execute();
    await route.continue();
  });
  await getButton(page, 'Publish').click();

  await expect(getField(page, 'University e-mail')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/^Your session has ended/);
});
