import { expect, expectPostTitles, getButton, goBack, test } from './support';
import { createSpamReports, fileReports, openModerationQueue } from './support/moderation';
import { returnToApp } from './support/polling';
import { chooseMenuAction, createPostWithReader, openPostDetail } from './support/post-detail';

const getMemberSheet = (page) => page.getByRole('dialog', { name: 'Member details' });

test('a reader is offered no moderator tool', async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  await getButton(await openPostDetail(page, post.title), 'More actions').click();

  await expect(page.getByRole('dialog').getByRole('button').filter({ hasText: /./ })).toHaveText([
    'Report post',
    'Block Jazz Society',
  ]);
});

test('the member sheet shows the address, resets the name and records it', async ({
  backend,
  openApp,
}) => {
  const { post } = await createPostWithReader(backend);
  const page = await openApp(await backend.createModerator({ displayName: 'Mina Park' }));
  const detail = await openPostDetail(page, post.title);
  await chooseMenuAction(page, 'Member details');
  const sheet = getMemberSheet(page);
  await expect(sheet).toContainText('jazz@example.edu');
  await expect(sheet).toContainText('No moderator has acted on this member');

  await getButton(sheet, 'Reset name').click();
  await getButton(
    page.getByRole('dialog', { name: 'Reset the name “Jazz Society”?' }),
    'Reset name',
  ).click();
  await expect(sheet).toContainText(/Name reset.*Was “Jazz Society”.*By Mina Park/);
  await getButton(sheet, 'Close').click();
  await expect(detail.getByText(/^Member \w{4}$/)).toBeVisible();
});

test('a suspended member still reads, is told why and until when, and can report once it is lifted', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const { author, post, reader } = await createPostWithReader(backend);
  await backend.createPost(reader, { title: 'Pool reopens' });
  await fileReports(backend, post.id, createSpamReports(1));
  const authorPage = await openAppOnNewDevice(author);
  const page = await openApp(await backend.createModerator());
  await openModerationQueue(page);
  await page.getByTestId('queue-byline').click();
  await getButton(page, 'Member details').click();

  await getButton(page, 'Suspend').click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await getButton(page, 'Suspend for 30 days').click();
  await expect(page.getByText('Tell the member why they are suspended')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Repeated spam');
  await getButton(page, 'Suspend for 30 days').click();
  await expect(getButton(page, 'Lift suspension')).toBeVisible();

  const { suspension } = (await backend.sendRequest(author, 'GET', '/me')).body;
  const endDate = new Date(suspension.until);
  expect(Math.round((endDate.getTime() - Date.now()) / 86_400_000)).toBe(30);
  const endMonth = endDate.toLocaleString('en-US', { month: 'short', timeZone: 'UTC' });
  const notice = new RegExp(
    `uspended until .*${endDate.getUTCDate()} ${endMonth}.*Repeated spam`,
    's',
  );
  await expect(getMemberSheet(page)).toContainText(notice);

  const detail = await openPostDetail(authorPage, 'Pool reopens');
  await getButton(detail, 'Report').click();
  await authorPage.getByRole('radio', { name: 'Spam' }).click();
  await getButton(authorPage, 'Send report').click();
  await expect(authorPage.getByRole('dialog')).toContainText(notice);

  await getButton(page, 'Lift suspension').click();
  await expect(getButton(page, 'Suspend')).toBeVisible();
  await getButton(authorPage, 'Send report').click();
  await expect(getButton(detail, 'Reported')).toBeDisabled();
});

test('a suspended moderator loses the queue, and Activity leads to their hidden posts', async ({
  backend,
  openApp,
}) => {
  const moderator = await backend.createModerator();
  await backend.createPost(moderator, { title: 'Essays overnight', ageHours: 1 });
  await backend.createPost(moderator, { title: 'More essays' });
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await backend.sendRequest(
    await backend.createModerator(),
    'PUT',
    `/moderation/members/${moderator.id}/suspension`,
    { durationDays: 1, reason: 'Spam', shouldHidePosts: true },
  );
  await returnToApp(page);

  await expect(page.getByText('You can moderate again when the suspension ends.')).toBeVisible();
  await getButton(page, 'Back to Profile').click();
  await expect(getButton(page, 'My Posts')).toBeVisible();
  await expect(getButton(page, /^Moderation queue/)).toBeHidden();

  await goBack(page);
  await getButton(page, /^Activity/).click();
  await getButton(page, /2 of your posts were hidden/).click();
  await expectPostTitles(page, 'mine', ['More essays', 'Essays overnight']);
});
