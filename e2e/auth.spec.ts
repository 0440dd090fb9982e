import { subMinutes } from 'date-fns';

import { resetSignInLimits } from '../server/src/features/auth/sign-in-limits';
import { exhaustGuessLimit } from '../server/test/support/sign-in';
import { expect, getField, goOffline, goOnline, signIn, test } from './support';

const email = 'student@example.edu';

const getCodeField = (page) => page.getByRole('textbox', { name: 'Sign-in code' });
const getHomeTab = (page) => page.getByRole('tab', { name: /^Home/, selected: true });

async function requestCode(page, typedEmail) {
  await getField(page, 'University e-mail').fill(typedEmail);
  await getField(page, 'University e-mail').press('Enter');
}

test('a new member reads the policies, sets up a profile and stays signed in', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, backend, email);
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );

  await page.getByRole('textbox', { name: 'Display name' }).fill(' Jazz Society ');
  for (const name of ['Community rules', 'Privacy notice']) {
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(getHomeTab(page)).toBeVisible();

  await page.reload();
  await expect(getHomeTab(page)).toBeVisible();
  expect(await backend.database.selectFrom('users').selectAll().execute()).toMatchObject([
    { email, displayName: 'Jazz Society', faculty: null },
  ]);
});

test('another domain and a wrong code are rejected, and a pasted code is accepted', async ({
  backend,
  openApp,
}) => {
  await backend.createMember({ email });
  const page = await openApp();
  await requestCode(page, 'student@elsewhere.example');
  await expect(page.getByRole('alert')).toContainText('ending in @example.edu');

  await requestCode(page, ' Student@Example.EDU ');
  await expect(page.getByText(`We sent a code to ${email}.`)).toBeVisible();
  await expect(getCodeField(page)).toBeFocused();
  const code = backend.mailServer.getSignInCode(email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(
    "That code isn't right. Check it and try again.",
  );

  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  await expect(getHomeTab(page)).toBeVisible();
});

test('an expired code is explained, and a new one signs in', async ({ backend, page, openApp }) => {
  await backend.createMember({ email });
  await page.clock.install();
  await openApp();
  await requestCode(page, email);
  await getCodeField(page).waitFor();
  await backend.database
    .updateTable('signInCodes')
    .set({ expiresAt: subMinutes(new Date(), 1) })
    .execute();
  await getCodeField(page).fill(backend.mailServer.getSignInCode(email));
  await expect(page.getByRole('alert')).toHaveText('That code has expired. Ask for a new one.');

  await resetSignInLimits(backend.database);
  await page.clock.fastForward('00:30');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText(/^Send a new code in/)).toBeVisible();
  await getCodeField(page).fill(backend.mailServer.getSignInCode(email));
  await expect(getHomeTab(page)).toBeVisible();
});

test('a pasted contact, a restart, Persian digits and a lost response still sign in', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember({ email: "o'brien@example.edu" });
  const page = await openApp();
  await requestCode(page, 'Orla O’Brien <o’brien@example.edu>');
  await getCodeField(page).waitFor();
  await page.reload();
  await page.route('**/auth/verify', (route) => route.fetch().then(() => route.abort('timedout')));

  const code = backend.mailServer.getSignInCode(member.email);
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/verify'),
  );
  await getCodeField(page).fill(code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]));
  await failedRequest;
  await expect(getCodeField(page)).toHaveValue(code);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(getHomeTab(page)).toBeVisible();
});

test("after someone else's wrong guesses, the backup code signs in", async ({
  backend,
  openApp,
}) => {
  await backend.createMember({ email });
  const page = await openApp();
  await requestCode(page, email);
  await getCodeField(page).waitFor();
  const { signInCode, backupCode } = backend.mailServer.messages.at(-1);
  await exhaustGuessLimit(backend, email);

  await getCodeField(page).fill(signInCode);
  await expect(getField(page, 'Backup code')).toBeFocused();
  await page.keyboard.type(`${backupCode.toLowerCase()}\n`);
  await expect(getHomeTab(page)).toBeVisible();
});

test('offline, Sign-in shows the banner, keeps the address and recovers', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText(/^What's happening at/)).toBeVisible();
  await goOffline(page);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await requestCode(page, email);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeEnabled();

  await goOnline(page);
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(getField(page, 'University e-mail')).toHaveValue(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(getCodeField(page)).toBeVisible();
});

test('an ended session returns to Sign-in and says why', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  await expect(page.getByText(/^No posts yet/)).toBeVisible();
  await backend.database.deleteFrom('sessions').execute();
  await getHomeTab(page).click();

  await expect(page.getByRole('alert')).toHaveText('Your session has ended. Sign in again.');
  await expect(getField(page, 'University e-mail')).toBeVisible();
});
