import { expect, getButton, openProfile, test } from './support';
import {
  createSpamReports,
  fileReports,
  getQueueRows,
  openModerationQueue,
  selectQueueList,
} from './support/moderation';
import { returnToApp } from './support/polling';
import { createPostWithReader } from './support/post-detail';

const entryPoints = {
  async 'the push notification'(page) {
    await page.getByRole('button', { name: /^A post was reported/ }).click();
  },
  async 'the dot on Profile'(page) {
    await returnToApp(page);
    const profileButton = getButton(page, 'Profile, 1 to review');
    await expect(profileButton.getByTestId('new-dot')).toBeVisible();
    await profileButton.click();
    await getButton(page, 'Moderation queue, 1 to review').click();
  },
};

for (const [entryPoint, openQueue] of Object.entries(entryPoints)) {
  test(`from ${entryPoint}, eight taps suspend a spammer and hide every post`, async ({
    backend,
    openApp,
  }) => {
    const spammer = await backend.createMember({ displayName: 'Essay Helper' });
    for (const number of [1, 2, 3])
      await backend.createPost(spammer, { title: `Essays ${number}` });
    const post = await backend.createPost(spammer, { title: 'Essays overnight', image: 'laptop' });
    const moderator = await backend.createModerator();
    const page = await openApp(moderator);
    if (entryPoint.includes('push')) {
      await openProfile(page);
      const offerRow = page.getByRole('button', { name: /^Get notified of reports/ });
      await offerRow.click();
      await expect(offerRow).toBeHidden();
      await getButton(page, 'Back').click();
    }
    await page.evaluate(() => {
      window.tapCount = 0;
      addEventListener('pointerdown', () => window.tapCount++, true);
    });
    await fileReports(backend, post.id, createSpamReports(1));

    await openQueue(page);
    const row = getQueueRows(page);
    await expect(row).toHaveText(/1 report.*Essays overnight.*Essay Helper.*joined today.*Spam 1/);
    await expect(row).toContainText(post.body);
    await expect(row.getByTestId('post-image')).toBeVisible();
    await row.getByTestId('queue-byline').click();
    await getButton(page, 'Member details').click();
    await getButton(page, 'Suspend').click();
    await page.getByRole('switch', { name: /^Also hide all their posts/ }).click();
    await page.getByRole('textbox', { name: 'Reason' }).click();
    await page.keyboard.type('Spam');
    await getButton(page, 'Suspend for 7 days').click();

    await expect(page.getByText('Member suspended: Essay Helper').last()).toBeVisible();
    expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(8);
    expect((await backend.sendRequest(spammer, 'GET', '/me')).body.suspension.reason).toBe('Spam');
    expect((await backend.sendRequest(moderator, 'GET', '/posts')).body.items).toEqual([]);
    await expect(page.getByTestId('post-row')).toHaveCount(0);
  });
}

test('the queue opens on the list that holds the waiting post', async ({ backend, openApp }) => {
  const { author, post } = await createPostWithReader(backend);
  const moderator = await backend.createModerator();
  await backend.sendRequest(moderator, 'POST', `/moderation/posts/${post.id}/hide`, {});
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'A harmless title' });
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await expect(getQueueRows(page)).toContainText('Edited since hidden');

  await selectQueueList(page, 'Reported');
  await getButton(page, 'Open Hidden').click();
  await getButton(page, 'Keep hidden').click();
  await selectQueueList(page, 'Reported');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  const newPost = await backend.createPost(author, { title: 'Essays overnight' });
  await fileReports(backend, newPost.id, createSpamReports(1));
  await returnToApp(page);
  await expect(getQueueRows(page)).toContainText(newPost.title);
});

test('a link shows the reports, and Dismiss closes only those that were shown', async ({
  backend,
  openApp,
}) => {
  const { post } = await createPostWithReader(backend);
  await fileReports(backend, post.id, [{ reason: 'other', note: 'The hall is closed.' }]);
  const page = await openApp(await backend.createModerator(), `/p/${post.id}`);
  const panel = page.getByTestId('review-panel');
  await expect(panel).toContainText(/1 report.*The hall is closed/);
  await expect(getButton(page, 'Hide')).toHaveCount(1);

  await fileReports(backend, post.id, createSpamReports(1));
  await getButton(panel, 'Dismiss reports').click();
  await expect(page.getByText('This post has changed.')).toBeVisible();
  await expect(panel).toContainText('2 reports');
  await getButton(panel, 'Dismiss reports').click();
  await expect(panel).toBeHidden();
});

test('a reported author who deleted the account can still be suspended', async ({
  backend,
  openApp,
}) => {
  const { author, post } = await createPostWithReader(backend);
  await fileReports(backend, post.id, createSpamReports(1));
  await backend.sendRequest(author, 'DELETE', '/me');
  const page = await openApp(await backend.createModerator());
  await openModerationQueue(page);
  await selectQueueList(page, 'Deleted');
  await expect(getQueueRows(page)).toHaveText(/Deleted account.*Winter jazz night/);

  await page.getByTestId('queue-byline').click();
  await getButton(page, 'Suspend').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Scam');
  await getButton(page, 'Suspend for 7 days').click();
  await expect(getButton(page, 'Lift suspension')).toBeVisible();
});
