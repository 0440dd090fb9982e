import {
  expect,
  fillPostForm,
  getField,
  goOffline,
  goOnline,
  openProfile,
  openTab,
  test,
} from './support';

const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
const pressDialogButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

test('deleting the account asks first, then erases it from server and device', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  const listUsers = () => backend.database.selectFrom('users').select('id').execute();
  const page = await openApp(member);
  await openTab(page, 'Submit');
  await fillPostForm(page, { title: 'An unfinished draft' });
  await expect.poll(() => readDeviceStorage(page)).toContain('An unfinished draft');
  await openProfile(page, 'Account and data');

  await page.getByRole('button', { name: /^Delete my account/ }).click();
  await pressDialogButton(page, 'Cancel');
  expect(await listUsers()).toHaveLength(1);

  await page.getByRole('button', { name: /^Delete my account/ }).click();
  await pressDialogButton(page, 'Delete account');
  await expect(page.getByRole('alert')).toHaveText('Your account has been deleted.');
  await expect(getField(page, 'University e-mail')).toBeVisible();
  expect(await listUsers()).toEqual([]);
  expect(await readDeviceStorage(page)).not.toContain(`quadwire:user:`);
});

test('signing out offline clears saved posts and revokes the session later', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  await backend.createPost(member, { title: 'Winter jazz night' });
  const page = await openApp(member);
  await expect.poll(() => readDeviceStorage(page)).toContain('Winter jazz night');
  const device = {
    ...member,
    token: await page.evaluate(() => localStorage['quadwire:sessionToken']),
  };
  await backend.sendRequest(device, 'PUT', '/me/push-token', {
    token: 'device-1',
    platform: 'ios',
  });
  const listPushTokens = () => backend.database.selectFrom('pushTokens').select('token').execute();

  await goOffline(page);
  await openProfile(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect(getField(page, 'University e-mail')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Winter jazz night');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('No connection');
  expect(await listPushTokens()).toHaveLength(1);

  await goOnline(page);
  await expect.poll(() => readDeviceStorage(page)).not.toContain(device.token);
  expect((await backend.sendRequest(device, 'GET', '/me')).body.reason).toBe('invalid_session');
  expect(await listPushTokens()).toEqual([]);
});
