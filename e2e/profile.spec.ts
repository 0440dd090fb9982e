import { addDays } from 'date-fns';

import { expect, getPostRow, goBack, openProfile, test } from './support';

test('an edited name shows on Profile and on posts; unsaved changes ask first', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember({ displayName: 'Sam', faculty: 'Faculty of Law' });
  await backend.createPost(member, { title: 'Winter jazz night' });
  const page = await openApp(member);
  await openProfile(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Display name' }).fill('x'.repeat(41));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('40');

  await goBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  // The dialog hands the focus back when it has faded out, which would interrupt typing.
  await expect(page.getByRole('button', { name: 'Back' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Jazz <b>Society</b>');
  await page.getByRole('textbox', { name: 'Faculty' }).clear();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Profile', exact: true })).toBeVisible();
  expect((await backend.sendRequest(member, 'GET', '/me')).body.faculty).toBeNull();

  await goBack(page);
  await expect(getPostRow(page, 'Winter jazz night')).toContainText('Jazz <b>Society</b>');
});

test('the chosen appearance applies at once and survives a restart', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  const darkSchemeTextColor = 'rgb(243, 245, 247)';
  await openProfile(page);
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    darkSchemeTextColor,
  );

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Quadwire' })).toHaveCSS(
    'color',
    darkSchemeTextColor,
  );
});

test('a sheet holds the focus, and closes by Escape, the backdrop and a drag', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  const sheet = page.getByRole('dialog', { name: 'Appearance' });
  async function dragHandleDown() {
    await sheet.getByRole('button', { name: 'Close' }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 830, { steps: 8 });
    await page.mouse.up();
  }
  await openProfile(page);

  for (const closeSheet of [
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(195, 100),
    dragHandleDown,
  ]) {
    await page.getByRole('button', { name: /^Appearance/ }).click();
    await expect(sheet).toBeVisible();
    for (let pressCount = 0; pressCount < 6; pressCount++) await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
    // Waits until the sheet accepts taps.
    await sheet.getByRole('button', { name: 'Close' }).click({ trial: true });
    await closeSheet();
    await expect(sheet).toBeHidden();
  }
});

test('Profile shows a role and a suspension that began after launch', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  const post = await backend.createPost(await backend.createMember(), {
    title: 'Essays overnight',
  });
  await backend.sendRequest(member, 'POST', `/posts/${post.id}/report`, { reason: 'spam' });
  const updateMember = (columns) =>
    backend.database.updateTable('users').set(columns).where('id', '=', member.id).execute();
  const page = await openApp(member);
  await openProfile(page);
  await expect(page.getByRole('button', { name: 'My Posts' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Moderation queue/ })).toBeHidden();

  await goBack(page);
  await updateMember({ isModerator: true });
  await openProfile(page);
  await expect(page.getByRole('button', { name: 'Moderation queue, 1 to review' })).toBeVisible();

  await goBack(page);
  await updateMember({ suspendedUntil: addDays(new Date(), 7), suspensionReason: 'Repeated spam' });
  await openProfile(page);
  await expect(page.getByRole('alert')).toContainText(/suspended until .*Repeated spam/s);
});

test('unblocking a member brings their posts back to Home', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const author = await backend.createMember({ displayName: 'Campus Rumours' });
  await backend.createPost(author, { title: 'Lectures are cancelled' });
  await backend.sendRequest(member, 'PUT', `/me/blocks/${author.id}`);
  const page = await openApp(member);
  await expect(page.getByText(/^No posts yet/)).toBeVisible();

  await openProfile(page, 'Blocked members');
  const unblockButton = page.getByRole('button', { name: 'Unblock Campus Rumours' });
  await unblockButton.waitFor();
  await unblockButton.click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();

  await goBack(page);
  await goBack(page);
  await expect(getPostRow(page, 'Lectures are cancelled')).toBeVisible();
});
