import { buffer } from 'node:stream/consumers';

import { readExportArchive } from '../server/test/support/archives';
import { expect, getButton, openProfile, test } from './support';

const getExportRow = (page) => page.getByRole('button', { name: /^Export my data/ });

test("the export is a ZIP with the member's data and photos", async ({ backend, openApp }) => {
  const member = await backend.createMember({ email: 'jazz@example.edu' });
  const post = await backend.createPost(member, { title: 'Winter jazz night', image: 'record' });
  const page = await openApp(member);
  await openProfile(page, 'Account and data');
  await expect(page.getByText('jazz@example.edu')).toBeVisible();

  const download = page.waitForEvent('download');
  await getExportRow(page).click();
  expect((await download).suggestedFilename()).toBe('quadwire-export.zip');
  const { account, files } = readExportArchive(
    await buffer(await (await download).createReadStream()),
  );
  expect(account.posts).toMatchObject([{ title: 'Winter jazz night' }]);
  const { body: expectedFile } = await backend.sendRequest(member, 'GET', post.imagePath);
  expect(expectedFile.equals(files[account.images[post.imagePath]])).toBe(true);
});

test('a failed export says why, and can be repeated', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await openProfile(page, 'Account and data');

  await page.route('**/me/export.zip', (route) => route.abort(), { times: 1 });
  await getExportRow(page).click();
  await expect(page.getByText("The download didn't finish.")).toBeVisible();

  for (let index = 0; index < 5; index++)
    await backend.sendRequest(member, 'GET', '/me/export.zip');
  await getExportRow(page).click();
  await expect(page.getByText('You can export your data 5 times in 24 hours.')).toBeVisible();
});

test('the last moderator who can moderate is warned before deleting the account', async ({
  backend,
  openApp,
}) => {
  const [moderator, otherModerator] = [
    await backend.createModerator(),
    await backend.createModerator(),
  ];
  const page = await openApp(moderator);
  await openProfile(page, 'Account and data');
  const deleteRow = page.getByRole('button', { name: /^Delete my account/ });
  const dialog = page.getByRole('dialog');

  await deleteRow.click();
  await expect(getButton(dialog, 'Cancel')).toBeEnabled();
  await expect(dialog).toContainText('Delete your account?');
  await getButton(dialog, 'Cancel').click();

  const suspensionUrl = `/moderation/members/${otherModerator.id}/suspension`;
  await backend.sendRequest(moderator, 'PUT', suspensionUrl, { durationDays: 30, reason: 'Spam' });
  await deleteRow.click();
  await expect(dialog.getByRole('heading')).toHaveText("You're the last moderator");
  await expect(dialog).toContainText("This can't be undone.");
  await getButton(dialog, 'Delete account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});
