import { expect, getButton, getField, goBack, openProfile, test } from './support';
import { delayNextRequest } from './support/lost-responses';

const readProfile = async (backend, member) =>
  (await backend.sendRequest(member, 'GET', '/me')).body;

test('saving Faculty does not bring back a name that was reset meanwhile', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember({ displayName: 'Academic Registry' });
  const page = await openApp(member);
  await openProfile(page, 'Edit profile');
  await getField(page, 'Faculty').fill('Faculty of Law');
  await backend.sendRequest(
    await backend.createModerator(),
    'POST',
    `/moderation/members/${member.id}/reset-name`,
  );
  await getButton(page, 'Save').click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  const { displayName, faculty } = await readProfile(backend, member);
  expect([displayName, faculty]).toEqual([expect.stringMatching(/^Member /), 'Faculty of Law']);
  await expect(page.getByText(displayName)).toBeVisible();
});

test('setup that another phone has finished is skipped', async ({ backend, openApp }) => {
  const member = await backend.createMember({ displayName: null });
  const page = await openApp(member);
  await getField(page, 'Display name').fill('Second attempt');
  const resumeRequest = await delayNextRequest(page, 'PUT /me');
  await getButton(page, 'Agree and continue').click();
  const expectedProfile = { displayName: 'Ana Lima', faculty: 'Faculty of Law' };
  await backend.sendRequest(member, 'PUT', '/me', expectedProfile);
  resumeRequest('continue');

  await expect(page.getByText('already set up as Ana Lima')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Home/ })).toBeVisible();
  expect(await readProfile(backend, member)).toMatchObject(expectedProfile);
});

test('Back during a slow Save of the profile asks nothing', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  await openProfile(page, 'Edit profile');
  await getField(page, 'Display name').fill('Ana Lima');
  const resumeRequest = await delayNextRequest(page, 'PUT /me');
  await getButton(page, 'Save').click();
  await goBack(page);
  await expect(getButton(page, 'Edit profile')).toBeVisible();

  resumeRequest('continue');
  await expect(page.getByText('Profile saved')).toBeVisible();
  await expect(page.getByText('Ana Lima')).toBeVisible();
});
