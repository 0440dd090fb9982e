import { expect, getButton, test } from './support';
import { createSpamReports, fileReports } from './support/moderation';
import { createPostWithReader, openPostDetail } from './support/post-detail';

test('a report needs a reason, keeps its note through errors, and is filed once', async ({
  backend,
  openApp,
}) => {
  const { post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  await getButton(detail, 'Report').click();
  const sheet = page.getByRole('dialog', { name: 'Report this post' });
  const noteField = sheet.getByRole('textbox', { name: 'Note' });
  await expect(sheet.getByRole('radio')).toHaveText([
    'Spam',
    'Offensive',
    'False information',
    'Something else',
  ]);

  await noteField.fill('x'.repeat(201));
  await getButton(sheet, 'Send report').click();
  await expect(sheet.getByRole('alert')).toHaveText([
    'Choose a reason',
    'Use at most 200 characters',
  ]);

  await sheet.getByRole('radio', { name: 'False information' }).click();
  await noteField.fill('  The hall is closed that day. ');
  await page.route('**/report', (route) => route.abort(), { times: 1 });
  await getButton(sheet, 'Send report').click();
  await expect(sheet.getByText('No connection')).toBeVisible();

  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
  await getButton(detail, 'Report').click();
  await getButton(sheet, 'Send report').click();
  await expect(page.getByText('Thanks. The moderators will take a look.')).toBeVisible();
  await expect(getButton(detail, 'Reported')).toBeDisabled();
  expect(await backend.database.selectFrom('reports').selectAll().execute()).toMatchObject([
    { reporterId: reader.id, reason: 'false_info', note: 'The hall is closed that day.' },
  ]);
});

test('a report already filed on another device counts as sent', async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  const detail = await openPostDetail(page, post.title);
  await getButton(detail, 'Report').click();
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await backend.sendRequest(reader, 'POST', `/posts/${post.id}/report`, { reason: 'spam' });

  await getButton(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(detail, 'Reported')).toBeDisabled();
});

test('the fifth report hides the post and mails the moderators a link to it', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const moderator = await backend.createModerator();
  const { post, reader } = await createPostWithReader(backend);
  await fileReports(backend, post.id, createSpamReports(4));
  const readerPage = await openAppOnNewDevice(reader);
  await getButton(await openPostDetail(readerPage, post.title), 'Report').click();
  await readerPage.getByRole('radio', { name: 'Spam' }).click();
  await getButton(readerPage, 'Send report').click();
  await expect(readerPage.getByText('This post is no longer available')).toBeVisible();

  await expect
    .poll(() => backend.mailServer.messages)
    .toMatchObject([
      { recipients: [moderator.email], subject: `A post needs review: ${post.title}` },
    ]);
  const [postPath] = backend.mailServer.messages[0].text.match(/\/p\/\S+/);
  const moderatorPage = await openApp(moderator, postPath);
  const panel = moderatorPage.getByTestId('review-panel');
  await expect(panel).toContainText(/5 reports.*Hidden automatically.*Spam 5/);
  await expect(panel.getByRole('button')).toHaveText(['Keep hidden', 'Restore', 'Dismiss reports']);
  await getButton(moderatorPage, 'Restore').click();
  await expect(moderatorPage.getByText(`Post restored: ${post.title}`)).toBeVisible();
  await expect(panel).toBeHidden();
});
